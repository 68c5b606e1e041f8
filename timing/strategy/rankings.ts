import type { BestSectors, TimingLine, Triple } from '../model/session';

export interface FastestLap {
  driverNumber: string;
  timeMs: number;
  /** Null where the feed no longer names it, as for a lap from an earlier part of qualifying. */
  lap: number | null;
}

/** Each driver's best lap as the feed counts it, so that deleted and impossible laps stay out. Fastest first. */
export function fastestLaps(lines: readonly TimingLine[]): FastestLap[] {
  return lines
    .flatMap(({ driverNumber, bestLap, bestLapNumber, partBests }) => {
      const timeMs = Math.min(...[bestLap, ...partBests].map((time) => time ?? Infinity));
      return timeMs < Infinity ? [{ driverNumber, timeMs, lap: timeMs === bestLap ? bestLapNumber : null }] : [];
    })
    .sort((one, other) => one.timeMs - other.timeMs);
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
