import type { BestSectors, Lap, SessionState, Triple } from '../model/session';

export interface FastestLap {
  driverNumber: string;
  timeMs: number;
  lap: number | null;
}

/**
 * Each driver's best lap as the feed counts it, so that deleted and impossible laps stay out.
 * Fastest first; of two equal times, the one that was set first.
 */
export function fastestLaps({ lines, laps }: Pick<SessionState, 'lines' | 'laps'>): FastestLap[] {
  const driven = ({ driverNumber, timeMs }: Omit<FastestLap, 'lap'>): Lap | undefined =>
    laps.find((lap) => lap.timeMs === timeMs && lap.driverNumber === driverNumber);
  return lines
    .flatMap(({ driverNumber, bestLap, bestLapNumber, partBests }) => {
      const timeMs = Math.min(...[bestLap, ...partBests].map((time) => time ?? Infinity));
      if (timeMs === Infinity) return [];
      // The feed no longer names a lap from an earlier part of qualifying.
      const lap = timeMs === bestLap ? bestLapNumber : (driven({ driverNumber, timeMs })?.lap ?? null);
      return [{ driverNumber, timeMs, lap }];
    })
    .sort((one, other) => one.timeMs - other.timeMs || (driven(one)?.offsetMs ?? 0) - (driven(other)?.offsetMs ?? 0));
}

/** Longer than any sector, so that a driver with all three ranks above one with two. */
const MISSING_SECTOR_MS = 3_600_000;

/** The drivers by the sum of their best sectors, and the best time of each sector. */
export function rankSectors(bests: readonly BestSectors[]): { ranked: BestSectors[]; fastest: Triple<number> } {
  const sum = ({ sectors }: BestSectors): number =>
    sectors.reduce<number>((total, time) => total + (time ?? MISSING_SECTOR_MS), 0);
  const fastestIn = (sector: number): number => Math.min(...bests.map(({ sectors }) => sectors[sector] ?? Infinity));
  return {
    ranked: bests.filter(({ sectors }) => sectors.some((time) => time !== null)).sort((a, b) => sum(a) - sum(b)),
    fastest: [fastestIn(0), fastestIn(1), fastestIn(2)],
  };
}
