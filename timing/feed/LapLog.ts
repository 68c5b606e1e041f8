import type { TimingLine, Triple } from '../model/session';
import type { DecoderContext } from './DecoderContext';

/** A lap's count, time and last sector come in separate messages, in any order, within this time. */
const SETTLE_MS = 2000;

interface EndingLap {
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
    this.ending.set(line.driverNumber, {
      offsetMs: earlier?.offsetMs ?? context.now,
      timeMs: timed ? line.lastLap : (earlier?.timeMs ?? null),
      sectors: sectorTimes(line),
      pitted: earlier?.pitted ?? (line.inPit || before.outLap),
      counted: counted || earlier?.counted === true,
    });
  }

  settle(nowMs: number): void {
    for (const [driverNumber, lap] of this.ending) {
      if (nowMs < lap.offsetMs + SETTLE_MS) continue;
      this.ending.delete(driverNumber);
      const line = this.context.lines.get(driverNumber);
      // In a race, a time that comes without a new count is the cool-down lap, or a correction.
      if (line && (lap.counted || !this.context.racing)) this.write(line, lap);
    }
  }

  private write(line: TimingLine, { offsetMs, timeMs, sectors, pitted, counted }: EndingLap): void {
    const { context } = this;
    const { driverNumber, position, gapToLeader, qualiPart } = line;
    // Races count the laps completed; other sessions count the laps begun.
    const lap = counted && !context.racing ? line.laps - 1 : line.laps;
    if (lap < 1) return;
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
