import { finalState } from '../feed/decodeSession';
import { fields, gap, items, text } from '../feed/values';
import { isRacing, type SessionType } from '../model/calendar';
import type { Driver, TimingLine } from '../model/session';
import type { Classification, Classified, FlagRecord } from './model';
import { fastestOf, ranEnough } from './points';

const bareRow = (driver: Driver, position: number): Classified => ({
  driver,
  position,
  flagPosition: null,
  penalised: false,
  laps: null,
  gap: '',
  retired: false,
  bestLap: null,
  bestLapNumber: null,
  partBests: [],
  points: null,
});

function rowOf(line: TimingLine, driver: Driver, racing: boolean, winnerLaps: number): Classified {
  const partTimes = line.partBests.flatMap((timeMs) => timeMs ?? []);
  // A car that retires in its garage is not always flagged.
  const out = line.retired || line.stopped || (line.inPit && !ranEnough(line.laps, winnerLaps));
  return {
    ...bareRow(driver, line.position),
    laps: line.laps,
    gap: line.position === 1 ? '' : line.gapToLeader,
    retired: racing && !line.finished && line.laps < winnerLaps && out,
    // The feed blanks the best lap at each new part of qualifying.
    bestLap: partTimes.length > 0 ? Math.min(...partTimes) : line.bestLap,
    bestLapNumber: partTimes.length > 0 ? null : line.bestLapNumber,
    partBests: [...line.partBests],
  };
}

/** Reads a session's keyframe files, by topic. Null when they name nobody. */
export function readFlagRecord(type: SessionType, keyframes: Readonly<Record<string, unknown>>): FlagRecord | null {
  const { lines, drivers, championship, clock } = finalState(type, keyframes);
  const winnerLaps = lines[0]?.laps ?? 0;
  // A session that was called off still has a line for every car.
  const ran = lines.some((line) => line.laps > 0 || line.bestLap !== null);
  const timed = (ran ? lines : []).flatMap((line) => {
    const driver = drivers[line.driverNumber];
    return driver ? [rowOf(line, driver, isRacing(type), winnerLaps)] : [];
  });
  const topThree = items(fields(keyframes.TopThree).Lines).flatMap((line, place) => {
    const driver = drivers[text(line.RacingNumber)];
    return driver ? [{ ...bareRow(driver, place + 1), gap: gap(line.DiffToLeader) }] : [];
  });
  if (Object.keys(drivers).length === 0 && !championship) return null;
  return {
    drivers: Object.values(drivers),
    rows: lines.length > 0 ? timed : topThree,
    wholeField: ran,
    scheduledLaps: clock.totalLaps,
    championship: championship && { drivers: [...championship.drivers], teams: [...championship.teams] },
  };
}

export function classificationOf(rows: Classified[], wholeField: boolean, settled: boolean): Classification {
  const fastest = fastestOf(rows);
  const fastestLap = fastest?.bestLap
    ? { driver: fastest.driver, timeMs: fastest.bestLap, lap: fastest.bestLapNumber }
    : null;
  return { rows, wholeField, settled, fastestLap };
}

/** A gap to the first car over the line, as a gap to the car that was declared the winner. */
function gapBehind(winnerGap: string, written: string): string {
  if (winnerGap === '' || written.includes('LAP')) return written;
  const seconds = Number(written) - Number(winnerGap);
  return seconds > 0 ? `+${seconds.toFixed(3)}` : '';
}

/** Puts `scorers` in the points places. The others follow in the order in which they took the flag. */
export function withPointsPlaces(flagRows: readonly Classified[], scorers: readonly Driver[]): Classified[] {
  const inPoints = scorers.map(
    (driver, place) => flagRows.find((row) => row.driver.number === driver.number) ?? bareRow(driver, place + 1),
  );
  const winnerGap = inPoints[0]?.gap ?? '';
  const moved = (row: Classified, position: number | null): Classified => {
    const penalised = (row.position ?? 0) < (position ?? scorers.length + 1);
    const flagPosition = position === row.position ? null : row.position;
    // A penalised driver's time at the flag is no longer their result.
    return { ...row, position, flagPosition, penalised, gap: penalised ? '' : gapBehind(winnerGap, row.gap) };
  };

  const others = flagRows.filter((row) => !inPoints.includes(row));
  const someoneFell = others.some((row) => (row.position ?? 0) <= scorers.length);
  return [
    ...inPoints.map((row, place) => moved(row, place + 1)),
    ...others.map((row) => moved(row, someoneFell ? null : row.position)),
  ];
}
