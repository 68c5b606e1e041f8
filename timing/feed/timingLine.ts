import { MINI_SECTOR, type Compound, type SectorTime, type TimeStatus, type TimingLine } from '../model/session';
import type { DecoderContext } from './DecoderContext';
import { duration, fields, gap, leadersLap, numeric, positive, type Fields } from './values';

const TOOK_THE_FLAG = 1024;
const MAX_MINI_SECTORS = 40;

const MINI_SECTOR_LETTERS = new Map<unknown, string>([
  [0, MINI_SECTOR.notReached],
  [undefined, MINI_SECTOR.notReached],
  [2049, MINI_SECTOR.personalBest],
  [2051, MINI_SECTOR.overallBest],
  [2064, MINI_SECTOR.pitLane],
]);

export interface FittedTyre {
  compound: Compound;
  tyreAge: number | null;
}

export const NO_TYRE: FittedTyre = { compound: 'UNKNOWN', tyreAge: null };

function timed(entry: Fields): SectorTime {
  const timeMs = duration(entry.Value);
  // An empty time can still carry a best flag.
  let status: TimeStatus = 'none';
  if (timeMs !== null) {
    status = entry.OverallFastest === true ? 'overallBest' : entry.PersonalFastest === true ? 'personalBest' : 'normal';
  }
  return { timeMs, status };
}

function sectorTimes(sectors: Fields, before: TimingLine['sectors'] | undefined): TimingLine['sectors'] {
  const now = [timed(fields(sectors[0])), timed(fields(sectors[1])), timed(fields(sectors[2]))] as const;
  const same = before?.every(
    ({ timeMs, status }, index) => timeMs === now[index]?.timeMs && status === now[index].status,
  );
  return before && same ? before : now;
}

function miniSectorLetters(sectors: Fields): string {
  const letters = [0, 1, 2].map((sector) => {
    const segments = fields(fields(sectors[sector]).Segments);
    const count = Array.isArray(segments) ? segments.length : Number(Object.keys(segments).at(-1) ?? -1) + 1;
    let row = '';
    for (let index = 0; index < Math.min(count, MAX_MINI_SECTORS); index++) {
      row += MINI_SECTOR_LETTERS.get(fields(segments[index]).Status) ?? MINI_SECTOR.normal;
    }
    return row;
  });
  return letters.some(Boolean) ? letters.join(MINI_SECTOR.divider) : '';
}

function partBests(
  raw: Fields,
  context: DecoderContext,
  before: TimingLine['partBests'] = [],
): TimingLine['partBests'] {
  if (!context.qualifying) return before;
  const now = [0, 1, 2].map((part) => duration(fields(fields(raw.BestLapTimes)[part]).Value));
  return now.every((timeMs, part) => timeMs === before[part]) ? before : now;
}

function qualiPart(raw: Fields, position: number, { part, entries }: DecoderContext): number | null {
  if (part === null || raw.KnockedOut !== true) return part;
  const lastReached = entries.findLastIndex((count) => position <= count) + 1;
  return Math.max(1, Math.min(lastReached, part - 1));
}

function gaps(raw: Fields, position: number, part: number | null, context: DecoderContext): [string, string] {
  if (!context.racing) {
    const stats = part !== null && raw.Stats ? fields(fields(raw.Stats)[part - 1]) : raw;
    return [gap(stats.TimeDiffToFastest), gap(stats.TimeDifftoPositionAhead ?? stats.TimeDiffToPositionAhead)];
  }
  if (position > 1) return [gap(raw.GapToLeader), gap(fields(raw.IntervalToPositionAhead).Value)];
  const lap = leadersLap(raw.GapToLeader) ?? (context.phase === 'Inactive' && !context.started ? null : context.lap);
  const count = lap === null ? '' : `LAP ${lap}`;
  return [count, count];
}

/** The feed counts a stop on entry, even when the car is coming in for good. */
function completedStops(raw: Fields, before: TimingLine | undefined): number {
  const entered = positive(raw.NumberOfPitStops) ?? 0;
  return raw.InPit === true ? Math.min(entered, Math.max(before?.stops ?? 0, entered - 1)) : entered;
}

/** One car's merged `TimingData` as a line. Lists that have not changed keep their identity. */
export function timingLineFrom(
  driverNumber: string,
  position: number,
  tyre: FittedTyre,
  context: DecoderContext,
): TimingLine {
  const raw = fields(fields(context.topic('TimingData').Lines)[driverNumber]);
  const before = context.lines.get(driverNumber);
  const rawSectors = fields(raw.Sectors);
  const sectors = sectorTimes(rawSectors, before?.sectors);
  const lastLap = timed(fields(raw.LastLapTime));
  const best = fields(raw.BestLapTime);
  const bestLap = duration(best.Value);
  const part = qualiPart(raw, position, context);
  const [gapToLeader, interval] = gaps(raw, position, part, context);
  const laps = positive(raw.NumberOfLaps) ?? 0;
  const inPit = raw.InPit === true;
  const pitOut = raw.PitOut === true;
  const crossedLine = before !== undefined && laps > before.laps;
  const endedLap = crossedLine || (sectors[2].timeMs !== null && before?.sectors[2].timeMs === null);
  const status = numeric(raw.Status);
  // Older feeds have no status bits.
  const finished =
    status !== null && (status & TOOK_THE_FLAG) !== 0
      ? true
      : context.racing &&
        (before?.finished === true ||
          laps >= (context.totalLaps ?? Infinity) ||
          (status === null && crossedLine && context.phase === 'Finished'));
  const cameIn = before?.inPit === false && context.started && !finished ? context.now : null;

  return {
    driverNumber,
    position,
    gridPosition: positive(fields(fields(context.topic('TimingAppData').Lines)[driverNumber]).GridPos),
    gapToLeader,
    interval,
    laps,
    lastLap: lastLap.timeMs,
    lastLapStatus: lastLap.status,
    sectors,
    miniSectors: miniSectorLetters(rawSectors),
    bestLap,
    bestLapNumber: bestLap === null ? null : positive(best.Lap),
    partBests: partBests(raw, context, before?.partBests),
    compound: tyre.compound,
    tyreAge: tyre.tyreAge,
    stops: completedStops(raw, before),
    inPit,
    pitEntryMs: inPit ? (before?.pitEntryMs ?? cameIn) : null,
    pitOut,
    outLap: !inPit && (pitOut || (before?.outLap === true && !endedLap)),
    stopped: raw.Stopped === true,
    retired: raw.Retired === true,
    finished,
    knockedOut: raw.KnockedOut === true,
    qualiPart: part,
  };
}
