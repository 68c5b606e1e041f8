import { isTesting } from '../../timing/model/calendar';
import type { ListedMeeting } from './assemble';
import { dayOf } from './dates';

const ROUNDS_RUN: Record<number, number> = {
  2018: 21,
  2019: 21,
  2020: 17,
  2021: 22,
  2022: 22,
  2023: 22,
  2024: 24,
  2025: 24,
};

/** How much of a season its list of meetings is known to hold. */
export interface Coverage {
  /** No round is missing before the last one listed. */
  fromStart: boolean;
  /** The last one listed ends the season. */
  toEnd: boolean;
}

export function coverageOf(year: number, meetings: ListedMeeting[], indexed: boolean, nowMs: number): Coverage {
  const rounds = meetings.filter(({ name }) => !isTesting(name));
  const [first, last] = [rounds[0], rounds.at(-1)];
  if (!first || !last) return { fromStart: indexed, toEnd: false };
  const roundsRun = ROUNDS_RUN[year];
  if (roundsRun !== undefined) {
    const whole = rounds.length >= roundsRun;
    return { fromStart: indexed || whole, toEnd: whole };
  }
  // With no count to go by: seasons open by the end of March, and close in Abu Dhabi or in December.
  return {
    fromStart: indexed || (first.endDate >= dayOf(nowMs) && first.startDate < `${year}-04`),
    toEnd: last.name.startsWith('Abu Dhabi') || last.endDate >= `${year}-12`,
  };
}
