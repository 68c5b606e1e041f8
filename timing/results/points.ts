import type { SessionType } from '../model/calendar';
import type { Classified, StandingKind } from './model';

interface PointsScale {
  places: readonly number[];
  /** For the fastest lap, if its driver finishes in the points. */
  bonus: number;
  /** The share of the race distance from which this scale applies. */
  fromShare: number;
}

const FULL = [25, 18, 15, 12, 10, 8, 6, 4, 2, 1];
/** A car is classified when it has run this share of the winner's laps. */
const CLASSIFIED_SHARE = 0.9;

export const ranEnough = (laps: number, winnerLaps: number): boolean =>
  laps >= Math.floor(winnerLaps * CLASSIFIED_SHARE);

export const sum = (values: Iterable<number>): number => [...values].reduce((total, value) => total + value, 0);

/** The scale for a full distance first, then those for shortened races. */
function pointsScales(year: number, type: SessionType): [PointsScale, ...PointsScale[]] {
  if (type === 'sprint') {
    return [{ places: year === 2021 ? [3, 2, 1] : [8, 7, 6, 5, 4, 3, 2, 1], bonus: 0, fromShare: 0.5 }];
  }
  const bonus = year >= 2019 && year <= 2024 ? 1 : 0;
  const full = { places: FULL, bonus, fromShare: 0.75 };
  if (year < 2022) {
    const places = FULL.map((points) => points / 2);
    return [full, { places, bonus: bonus / 2, fromShare: 0.5 }, { places, bonus: 0, fromShare: 0 }];
  }
  // In 2022 a race that reached the flag paid in full, however short, and all did.
  if (year === 2022) return [{ ...full, fromShare: 0 }];
  return [
    full,
    { places: [19, 14, 12, 10, 8, 6, 4, 3, 2, 1], bonus, fromShare: 0.5 },
    { places: [13, 10, 8, 6, 5, 4, 3, 2, 1], bonus: 0, fromShare: 0.25 },
    { places: [6, 4, 3, 2, 1], bonus: 0, fromShare: 0 },
  ];
}

/** The most that one driver, one team or the whole field can score in a session. */
export function mostPoints(year: number, type: SessionType, who: StandingKind | 'field'): number {
  const [{ places, bonus }] = pointsScales(year, type);
  return sum(places.slice(0, { driver: 1, constructor: 2, field: places.length }[who])) + bonus;
}

export function fastestOf(rows: readonly Classified[]): Classified | undefined {
  const timed = rows.filter((row) => row.bestLap !== null);
  return timed.sort((a, b) => (a.bestLap ?? 0) - (b.bestLap ?? 0))[0];
}

/** What each row of a classification earns by that year's rules. */
export function pointsByRules(
  year: number,
  type: SessionType,
  rows: readonly Classified[],
  scheduledLaps: number | null,
): number[] {
  const winnerLaps = rows[0]?.laps ?? 0;
  const share = scheduledLaps ? winnerLaps / scheduledLaps : 1;
  const scale = pointsScales(year, type).find(({ fromShare }) => share >= fromShare);
  const fastest = fastestOf(rows);
  return rows.map((row, place) => {
    const points = scale?.places[place];
    if (!scale || !points || !ranEnough(row.laps ?? 0, winnerLaps)) return 0;
    return points + (row === fastest ? scale.bonus : 0);
  });
}

function orderOnScale(awarded: [string, number][], { places }: PointsScale): string[] | null {
  const scorers = awarded.filter(([, points]) => points !== 0).sort((a, b) => b[1] - a[1]);
  const fits = scorers.length === places.length && scorers.every(([, points], place) => points === places[place]);
  return fits ? scorers.map(([id]) => id) : null;
}

/**
 * The points places that the awarded points imply, or null unless they fit the year's scales in exactly
 * one way. Tenth place with the fastest lap, for one, cannot be told from ninth.
 */
export function placesFromPoints(
  year: number,
  type: SessionType,
  awarded: ReadonlyMap<string, number>,
): string[] | null {
  const entries = [...awarded];
  const orders = new Map<string, string[]>();
  for (const scale of pointsScales(year, type)) {
    const holders = scale.bonus > 0 ? entries.filter(([, points]) => points > scale.bonus) : [];
    for (const holder of [undefined, ...holders]) {
      const withoutBonus = entries.map((entry): [string, number] =>
        entry === holder ? [entry[0], entry[1] - scale.bonus] : entry,
      );
      const order = orderOnScale(withoutBonus, scale);
      if (order) orders.set(order.join(), order);
    }
  }
  const [only] = orders.values();
  return only && orders.size === 1 ? only : null;
}
