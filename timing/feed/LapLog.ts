import type { TimingLine, Triple } from '../model/session';
import type { DecoderContext } from './DecoderContext';

/** A lap's count, time and last sector come in separate messages, in any order, within this time. */
const SETTLE_MS = 2000;
/** How long a lap waits for a part that is still missing. Before 2022, the last sector could be seconds late. */
const PATIENCE_MS = 10_000;
/** Times that come sooner than this after a lap restate it. The quickest lap ever took 53 s. */
const SHORTEST_LAP_MS = 45_000;

interface EndingLap {
  lap: number;
  offsetMs: number;
  timeMs: number | null;
  sectors: Triple<number | null>;
  pitted: boolean;
  /** The car's lap count went up. */
  counted: boolean;
}

const sectorTimes = ({ sectors }: TimingLine): Triple<number | null> => [
  sectors[0].timeMs,
  sectors[1].timeMs,
  sectors[2].timeMs,
];

const fastest = (a: number | null, b: number | null): number | null =>
  a === null || b === null ? (a ?? b) : Math.min(a, b);

/** Writes down each lap as it ends, and stands in for the lap and sector topics where a session lacks them. */
export class LapLog {
  private readonly ending = new Map<string, EndingLap>();
  private readonly bestSectors = new Map<string, Triple<number | null>>();
  private readonly lastEndMs = new Map<string, number>();
  private readonly lapOfTime = new Map<string, number>();

  constructor(private readonly context: DecoderContext) {}

  /** The feed keeps a deleted lap's number, and in qualifying gives that of the fastest lap of any part. */
  bestLapNumber({ driverNumber, bestLap, bestLapNumber }: TimingLine): number | null {
    return bestLapNumber && (this.lapOfTime.get(`${driverNumber} ${bestLap}`) ?? bestLapNumber);
  }

  observe(before: TimingLine, line: TimingLine): void {
    const { context } = this;
    if (line.gridPosition !== null && line.laps === 0) this.placeAfterLap(line.driverNumber, 0, line.gridPosition);
    if (context.snapshot) return;
    // Outside races the count also goes up at the pit exit.
    const counted = line.laps > before.laps && (context.racing || !(before.inPit || line.inPit || line.pitOut));
    const timed = line.lastLap !== null && line.lastLap !== before.lastLap;
    const lastSector = line.sectors[2].timeMs !== null && line.sectors[2].timeMs !== before.sectors[2].timeMs;
    if (!counted && !timed && !lastSector) return;
    const earlier = this.ending.get(line.driverNumber);
    const sinceLapMs = context.now - (this.lastEndMs.get(line.driverNumber) ?? -Infinity);
    if (!counted && !earlier && sinceLapMs < SHORTEST_LAP_MS) return;
    this.ending.set(line.driverNumber, {
      // Races count the laps completed; other sessions count the laps begun.
      lap: counted ? line.laps - (context.racing ? 0 : 1) : (earlier?.lap ?? line.laps),
      offsetMs: earlier?.offsetMs ?? context.now,
      timeMs: timed ? line.lastLap : (earlier?.timeMs ?? null),
      sectors: sectorTimes(line),
      pitted: earlier?.pitted ?? (line.inPit || before.outLap),
      counted: counted || earlier?.counted === true,
    });
  }

  settle(nowMs: number): void {
    for (const [driverNumber, lap] of this.ending) {
      const whole = lap.sectors[2] !== null && (lap.counted || lap.timeMs !== null);
      if (nowMs < lap.offsetMs + (whole ? SETTLE_MS : PATIENCE_MS)) continue;
      this.ending.delete(driverNumber);
      const line = this.context.lines.get(driverNumber);
      // In a race, a time that comes without a new count is the cool-down lap, or a correction.
      if (line && (lap.counted || !this.context.racing)) this.write(line, lap);
    }
  }

  private write(line: TimingLine, { lap, offsetMs, timeMs, sectors, pitted }: EndingLap): void {
    const { context } = this;
    const { driverNumber, position, gapToLeader, qualiPart } = line;
    if (lap < 1) return;
    this.lastEndMs.set(driverNumber, offsetMs);
    // The feed does not repeat a time that equals the one before.
    const repeated = sectors.reduce<number>((sum, sector) => sum + (sector ?? NaN), 0) === line.lastLap;
    const time = timeMs ?? (repeated ? line.lastLap : null);
    const record = { driverNumber, lap, offsetMs, timeMs: time, sectors, position, gapToLeader, pitted, qualiPart };
    context.recordOnce('lap', record, `${driverNumber} ${lap}`);
    const isBest = time === line.bestLap && (context.qualifying || lap === line.bestLapNumber);
    if (isBest) this.lapOfTime.set(`${driverNumber} ${time}`, lap);
    this.placeAfterLap(driverNumber, lap, position);
    this.improveBestSectors(driverNumber, sectors);
  }

  private placeAfterLap(driverNumber: string, lap: number, position: number): void {
    if (!this.context.racing || this.context.topics.has('LapSeries')) return;
    this.context.record('lapPosition', { driverNumber, lap, position }, `${driverNumber} ${lap}`);
  }

  private improveBestSectors(driverNumber: string, times: Triple<number | null>): void {
    if (this.context.topics.has('TimingStats')) return;
    const best = this.bestSectors.get(driverNumber) ?? times;
    const sectors = [fastest(best[0], times[0]), fastest(best[1], times[1]), fastest(best[2], times[2])] as const;
    this.bestSectors.set(driverNumber, sectors);
    this.context.record('bestSectors', { driverNumber, sectors }, driverNumber);
  }
}
