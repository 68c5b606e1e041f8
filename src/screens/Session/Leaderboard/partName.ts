import type { TFunction } from 'i18next';
import type { SessionType } from '../../../../timing/model/calendar';

/** `Q2`, or `SQ2` in sprint qualifying. */
export const partName = (
  { t, type }: { t: TFunction<'leaderboard'>; type: SessionType },
  part: number | null,
): string => t(type === 'sprint_qualifying' ? 'sprintPart' : 'part', { part: part ?? 1 });
