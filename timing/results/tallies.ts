import type { ChampionshipEntry } from '../model/session';
import type { Outing, StandingKind, Tallies, Tally } from './model';
import { sum } from './points';

export const NO_TALLIES: Tallies = { driver: [], constructor: [] };

export const eachKind = (tallyOf: (kind: StandingKind) => Tally): Tallies => ({
  driver: tallyOf('driver'),
  constructor: tallyOf('constructor'),
});

export const idOf = (outing: Outing, kind: StandingKind): string =>
  kind === 'driver' ? outing.driverId : outing.teamId;

export const totalOf = (tally: Tally): number => sum(tally.map(({ points }) => points));

/** Stable, so that ties keep the order that they came in. */
const byPoints = (tally: Tally): Tally => tally.sort((a, b) => b.points - a.points);

/** The feed's table before (`current`) or after (`predicted`) a session. */
export function tallyFromFeed(
  entries: readonly ChampionshipEntry[],
  when: 'current' | 'predicted',
  identify: (entry: ChampionshipEntry) => string,
): Tally {
  const placeOf = (entry: ChampionshipEntry): number => entry[`${when}Position`] ?? entries.length + 1;
  const rows = new Map<string, Tally[number]>();
  for (const entry of [...entries].sort((a, b) => placeOf(a) - placeOf(b))) {
    const id = identify(entry);
    const row = rows.get(id) ?? { id, points: 0, ranked: entry[`${when}Position`] !== null };
    rows.set(id, { ...row, points: row.points + entry[`${when}Points`] });
  }
  return byPoints([...rows.values()]);
}

/** Adds those whom the feed leaves out: anyone in an earlier table keeps their points, and an entrant has none. */
export function withEveryone(tally: Tally, earlier: Tally, entrants: readonly string[]): Tally {
  const rows = new Map(tally.map((row) => [row.id, row]));
  for (const row of [...earlier, ...entrants.map((id) => ({ id, points: 0, ranked: false }))]) {
    if (row.id !== '' && !rows.has(row.id)) rows.set(row.id, row);
  }
  return byPoints([...rows.values()]);
}

export function pointsGained(before: Tally, after: Tally): Map<string, number> {
  const earlier = new Map(before.map(({ id, points }) => [id, points]));
  return new Map(after.map(({ id, points }) => [id, points - (earlier.get(id) ?? 0)]));
}

/** The sport's tie-break: most wins, then most second places, and so on. */
function countback(a: number[], b: number[]): number {
  for (let at = 0; at < Math.max(a.length, b.length); at++) {
    if (a[at] !== b[at]) return (a[at] ?? Infinity) - (b[at] ?? Infinity);
  }
  return 0;
}

/** `before` with a session's points added. `raceOutings` is every Grand Prix so far, for the tie-break. */
export function tallyWith(before: Tally, kind: StandingKind, outings: Outing[], raceOutings: Outing[]): Tally {
  const entrants = outings.map((outing) => idOf(outing, kind));
  const rows = withEveryone(before, [], entrants).map(({ id, points }) => {
    const isTheirs = (outing: Outing): boolean => idOf(outing, kind) === id;
    const finishes = raceOutings.flatMap((outing) => (isTheirs(outing) && !outing.retired && outing.position) || []);
    const scored = sum(outings.filter(isTheirs).map((outing) => outing.points ?? 0));
    return { id, points: points + scored, finishes: finishes.sort((a, b) => a - b) };
  });
  return rows
    .sort((a, b) => b.points - a.points || countback(a.finishes, b.finishes))
    .map(({ id, points }) => ({ id, points, ranked: true }));
}
