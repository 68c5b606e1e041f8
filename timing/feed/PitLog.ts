import type { TimingLine } from '../model/session';
import type { DecoderContext } from './DecoderContext';
import { duration, fields, instant, items, positive, type Fields } from './values';

/** The feed keeps a lane time for about half a minute after the exit. */
const REPORT_WINDOW_MS = 60_000;
/** Beyond this, the entry that we saw was not the real one: the connection was down at the time. */
const ENTRY_TOLERANCE_MS = 5000;

interface Visit {
  entryMs: number;
  lap: number;
  exitMs: number | null;
  /** A broken connection hid the entry or the exit, so only the feed's own report can time this visit. */
  missed: 'entry' | 'exit' | null;
  /** Which of the driver's stops this was; null until the car is out again. */
  number: number | null;
  laneMs: number | null;
  /** Only the topic with the exact lane time has this. */
  stationaryMs: number | null;
}

/** Builds stops from pit entries and exits, since the feed's own lists of them can be absent or incomplete. */
export class PitLog {
  private readonly visits = new Map<string, Visit[]>();

  constructor(private readonly context: DecoderContext) {}

  /** The in-lap of a driver's nth stop, if it was seen. */
  inLap(driverNumber: string, stop: number): number | undefined {
    const visit = this.visits.get(driverNumber)?.find(({ number }) => number === stop);
    return visit?.missed === 'entry' && visit.laneMs === null ? undefined : visit?.lap;
  }

  observe(before: TimingLine, line: TimingLine): void {
    const { now, racing, snapshot } = this.context;
    const { driverNumber } = line;
    const cameOut = before.inPit && !line.inPit;
    const stoppedUnseen = snapshot && line.stops > before.stops + Number(cameOut);
    if ((line.inPit && !before.inPit) || stoppedUnseen) {
      const visits = this.visits.get(driverNumber) ?? [];
      const lap = racing ? before.laps + 1 : before.laps;
      const missed = snapshot ? 'entry' : null;
      visits.push({ entryMs: now, lap, exitMs: null, missed, number: null, laneMs: null, stationaryMs: null });
      this.visits.set(driverNumber, visits);
    }
    const visit = this.visits.get(driverNumber)?.at(-1);
    if (!visit) return;
    if (cameOut || (stoppedUnseen && !line.inPit)) {
      visit.exitMs = now;
      if (snapshot) visit.missed ??= 'exit';
    }
    if (line.stops > before.stops && visit.number === null && !line.inPit) {
      visit.number = line.stops;
      this.write(driverNumber, visit);
    }
  }

  /** `PitLaneTimeCollection`: to a tenth of a second, sent at the exit. */
  readLaneTimes(delta: Fields): void {
    const merged = fields(this.context.topic('PitLaneTimeCollection').PitTimes);
    for (const driverNumber of Object.keys(fields(delta.PitTimes))) {
      const report = fields(merged[driverNumber]);
      this.report(driverNumber, this.context.now, report.Lap, duration(report.Duration), null);
    }
  }

  /** `PitStopSeries`: to the millisecond, with the time at a standstill. */
  readStopSeries(delta: Fields): void {
    const { context } = this;
    const merged = fields(context.topic('PitStopSeries').PitTimes);
    for (const driverNumber of Object.keys(fields(delta.PitTimes))) {
      for (const entry of items(merged[driverNumber])) {
        const stop = fields(entry.PitStop);
        const utcMs = instant(entry.Timestamp);
        if (utcMs === null) continue;
        const stationaryMs = duration(stop.PitStopTime) ?? 0;
        this.report(driverNumber, utcMs - context.zeroUtcMs, stop.Lap, duration(stop.PitLaneTime), stationaryMs);
      }
    }
  }

  private report(car: string, exitMs: number, lap: unknown, laneMs: number | null, stationaryMs: number | null): void {
    const visit = this.visits
      .get(car)
      ?.findLast(({ entryMs, missed }) => entryMs < exitMs || (missed === 'entry' && entryMs === exitMs));
    if (!visit || !laneMs || exitMs > (visit.exitMs ?? exitMs) + REPORT_WINDOW_MS) return;
    if (stationaryMs === null && visit.stationaryMs !== null) return;
    visit.laneMs = laneMs;
    visit.stationaryMs = stationaryMs;
    // Outside races the feed gives the out-lap.
    if (this.context.racing) visit.lap = positive(lap) ?? visit.lap;
    this.write(car, visit);
  }

  private write(driverNumber: string, { entryMs, exitMs, missed, lap, number, laneMs, stationaryMs }: Visit): void {
    if (number === null || exitMs === null || (missed && laneMs === null)) return;
    const durationMs = laneMs ?? exitMs - entryMs;
    const offsetMs = exitMs - durationMs < entryMs - ENTRY_TOLERANCE_MS ? Math.max(0, exitMs - durationMs) : entryMs;
    const stop = {
      driverNumber,
      number,
      lap,
      durationS: durationMs / 1000,
      stationaryS: stationaryMs ? stationaryMs / 1000 : null,
      at: this.context.timeAt(offsetMs),
      offsetMs,
    };
    this.context.record('pitStop', stop, `${driverNumber} ${number}`);
  }
}
