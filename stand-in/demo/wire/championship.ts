import { ENTRANTS, type Entrant } from '../world/entryList';
import type { Feed } from './Feed';

/** The finishing order of a race or a sprint. */
export interface Outcome {
  sprint: boolean;
  order: readonly Entrant[];
}

const RACE_POINTS = [25, 18, 15, 12, 10, 8, 6, 4, 2, 1];
const SPRINT_POINTS = [8, 7, 6, 5, 4, 3, 2, 1];

interface Tally {
  points: number;
  /** How often it finished a race in each place, which parts those level on points. */
  finishes: number[];
}

function byCountback(a: Tally, b: Tally): number {
  const place = a.finishes.findIndex((count, index) => count !== b.finishes[index]);
  return (b.finishes[place] ?? 0) - (a.finishes[place] ?? 0);
}

function standings(outcomes: readonly Outcome[], idOf: (entrant: Entrant) => string): [string, Tally][] {
  const tallies = new Map(ENTRANTS.map((entrant) => [idOf(entrant), { points: 0, finishes: ENTRANTS.map(() => 0) }]));
  for (const { sprint, order } of outcomes) {
    order.forEach((entrant, place) => {
      const tally = tallies.get(idOf(entrant));
      if (!tally) return;
      tally.points += (sprint ? SPRINT_POINTS : RACE_POINTS)[place] ?? 0;
      if (!sprint) tally.finishes[place] = (tally.finishes[place] ?? 0) + 1;
    });
  }
  return [...tallies].sort(([, a], [, b]) => b.points - a.points || byCountback(a, b));
}

/** Publishes the standings before this session, and as they would be if it ended now. */
export function predictChampionship(feed: Feed, earlier: readonly Outcome[], now: Outcome): void {
  const table = (idField: string, idOf: (entrant: Entrant) => string): object => {
    const rows: Record<string, object> = {};
    standings(earlier, idOf).forEach(([id, { points }], index) => {
      rows[id] = { [idField]: id, CurrentPosition: index + 1, CurrentPoints: points };
    });
    standings([...earlier, now], idOf).forEach(([id, { points }], index) => {
      rows[id] = { ...rows[id], PredictedPosition: index + 1, PredictedPoints: points };
    });
    return rows;
  };
  feed.update('ChampionshipPrediction', {
    Drivers: table('RacingNumber', ({ number }) => number),
    Teams: table('TeamName', ({ team }) => team.name),
  });
}
