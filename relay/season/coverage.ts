import { isTesting, type SessionHeader } from '../../timing/model/calendar';
import type { ListedMeeting } from './assemble';
import { dayOf } from './dates';

/** What a list of meetings is checked against, since the sport's indexes can begin late, stop early or skip. */
const SEASONS: Record<number, { firstRace: string; rounds?: number }> = {
  2018: { firstRace: '03-25', rounds: 21 },
  2019: { firstRace: '03-17', rounds: 21 },
  2020: { firstRace: '07-05', rounds: 17 },
  2021: { firstRace: '03-28', rounds: 22 },
  2022: { firstRace: '03-20', rounds: 22 },
  2023: { firstRace: '03-05', rounds: 22 },
  2024: { firstRace: '03-02', rounds: 24 },
  2025: { firstRace: '03-16', rounds: 24 },
  2026: { firstRace: '03-08' },
};
const ANY_SEASON: (typeof SEASONS)[number] = { firstRace: '03-31' };

/** How much of a season its list of meetings is known to hold. */
export interface Coverage {
  /** No race is missing before the last one listed. */
  fromStart: boolean;
  /** The last one listed ends the season. */
  toEnd: boolean;
}

export const lacksRace = ({ name, sessions }: { name: string; sessions: SessionHeader[] }): boolean =>
  !isTesting(name) && !sessions.some(({ type }) => type === 'race');

export function coverageOf(year: number, meetings: ListedMeeting[], indexed: boolean, nowMs: number): Coverage {
  const { firstRace, rounds: roundsRun } = SEASONS[year] ?? ANY_SEASON;
  const today = dayOf(nowMs);
  const rounds = meetings.filter(({ name }) => !isTesting(name));
  const [first, last] = [rounds[0], rounds.at(-1)];
  if (!first || !last) return { fromStart: indexed, toEnd: false };

  const whole = roundsRun !== undefined && rounds.length >= roundsRun;
  const closes = last.name.startsWith('Abu Dhabi') || (roundsRun === undefined && last.endDate >= `${year}-12`);
  const lastBegun = rounds.findLastIndex(({ sessions, startDate }) => sessions.length > 0 && startDate <= today);
  const skips =
    first.startDate > `${year}-${firstRace}` ||
    rounds.some((round, at) => at < lastBegun && lacksRace(round)) ||
    (closes && roundsRun !== undefined && !whole);
  return { fromStart: !skips && (indexed || whole || first.endDate >= today), toEnd: whole || closes };
}
