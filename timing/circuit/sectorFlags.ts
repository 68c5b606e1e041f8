import type { JournalEntry } from '../model/events';
import type { Flag } from '../model/session';
import type { CircuitLayout } from './layout';

export interface FlaggedSector {
  sector: number;
  flag: Extract<Flag, 'YELLOW' | 'DOUBLE_YELLOW'>;
}

/**
 * The marshal sectors under a yellow flag at a moment, in order round the lap.
 * Race control does not always clear a sector by name, so the track status going clear lifts every flag too.
 */
export function flaggedSectors(journal: readonly JournalEntry[], untilMs: number): FlaggedSector[] {
  let clearMs = -1;
  for (const [offsetMs, kind, value] of journal) {
    if (kind === 'trackStatus' && offsetMs <= untilMs && value.label === 'AllClear') clearMs = offsetMs;
  }
  const waving = new Map<number, FlaggedSector['flag']>();
  for (const [offsetMs, kind, value] of journal) {
    if (kind !== 'message' || offsetMs < clearMs || offsetMs > untilMs) continue;
    const { flag, scope, sector } = value;
    const isLifted = flag === 'CLEAR' || flag === 'GREEN';
    if (scope === 'Track' && flag === 'CLEAR') waving.clear();
    else if (sector !== null && isLifted) waving.delete(sector);
    else if (sector !== null && (flag === 'YELLOW' || flag === 'DOUBLE_YELLOW')) waving.set(sector, flag);
  }
  return [...waving].map(([sector, flag]) => ({ sector, flag })).sort((a, b) => a.sector - b.sector);
}

/** A sector beyond the known ones is taken for the last, since numbering ends at the start line. */
export function marshalSectorSpan(
  { marshalSectors }: CircuitLayout,
  sector: number,
): { from: number; to: number } | null {
  const index = Math.min(sector, marshalSectors.length) - 1;
  const [from, to] = [marshalSectors[index], marshalSectors[(index + 1) % marshalSectors.length]];
  return from === undefined || to === undefined ? null : { from, to };
}
