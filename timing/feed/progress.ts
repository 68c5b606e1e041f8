import { isFinalised, PHASES } from '../model/session';
import type { DecoderContext } from './DecoderContext';
import { duration, fields, instant, items, leadersLap, positive, truthy, type Fields } from './values';

const TWENTY_CAR_ENTRIES = [20, 15, 10];

/** Follows how far the session has got: its phase, clock, lap and part. */
export class Progress {
  private closedAtMs = Infinity;
  private clockStoppedMs: number | null = null;

  /** A session that lasts `allDay` can be ended for lunch, and started again. */
  constructor(
    private readonly context: DecoderContext,
    private readonly allDay = false,
  ) {}

  /** The session is over, and what the feed still sends belongs to the next one on the bill. */
  get closed(): boolean {
    return this.context.now > this.closedAtMs;
  }

  readPhase(): void {
    const { context } = this;
    const status =
      context.topic('SessionStatus').Status ??
      items(context.topic('SessionData').StatusSeries).findLast((entry) => entry.SessionStatus)?.SessionStatus;
    const phase = PHASES.find((known) => known === status);
    if (!phase) return;
    const moreToCome = this.allDay || (context.qualifying && (context.part ?? 1) < context.entries.length);
    if (context.started && context.finalised && !isFinalised(phase) && !moreToCome) {
      this.closedAtMs = -Infinity;
      return;
    }
    context.phase = phase;
    context.started ||= phase === 'Started';
    this.closedAtMs = context.started && phase === 'Ends' && !this.allDay ? context.now : Infinity;
    context.record('phase', phase);

    // A race's clock is its time limit, which the feed lets run on past the flag.
    const over = context.finalised || (context.racing && phase === 'Finished');
    this.clockStoppedMs = over ? (this.clockStoppedMs ?? context.now) : null;
    this.readClock();
    this.readLapCount();
  }

  readClock(): void {
    const { context, clockStoppedMs } = this;
    const clock = context.topic('ExtrapolatedClock');
    const remainingMs = duration(clock.Remaining);
    if (remainingMs === null) return;
    const utcMs = instant(clock.Utc);
    const sinceMs = utcMs === null ? context.now : utcMs - context.zeroUtcMs;
    const running = truthy(clock.Extrapolating);
    if (running && clockStoppedMs !== null) {
      const leftMs = Math.max(0, remainingMs - Math.max(0, clockStoppedMs - sinceMs));
      context.record('countdown', { remainingMs: leftMs, sinceMs: clockStoppedMs, running: false });
    } else {
      context.record('countdown', { remainingMs, sinceMs, running });
    }
  }

  readLapCount(): void {
    const { context } = this;
    if (!context.racing) return;
    const count = context.topic('LapCount');
    // The count can read 0 of 0, even for a whole first lap.
    context.lap = positive(count.CurrentLap) ?? context.lap ?? (context.started ? 1 : null);
    context.totalLaps = positive(count.TotalLaps) ?? context.totalLaps;
    if (context.lap !== null) context.record('lapCount', { lap: context.lap, totalLaps: context.totalLaps });
  }

  /** Counts laps by a change of the timing, for as long as the lap count is missing or reads 0. */
  followLeader(delta: Fields): void {
    const { context } = this;
    if (!context.racing || !context.started || positive(context.topic('LapCount').CurrentLap)) return;
    for (const { GapToLeader } of items(delta.Lines)) {
      const lap = leadersLap(GapToLeader) ?? 0;
      if (lap <= (context.lap ?? 0)) continue;
      context.lap = lap;
      this.readLapCount();
    }
  }

  readPart(): void {
    const { context } = this;
    if (!context.qualifying) return;
    const timing = context.topic('TimingData');
    const announced = items(context.topic('SessionData').Series).map((entry) => positive(entry.QualifyingPart) ?? 0);
    const part = Math.max(positive(timing.SessionPart) ?? 0, announced.findLast((value) => value > 0) ?? 0);
    const entries = Object.values(fields(timing.NoEntries)).flatMap((count) => positive(count) ?? []);
    context.entries = entries.length > 1 ? entries : TWENTY_CAR_ENTRIES;
    if (part === 0) return;
    context.part = part;
    const [running, goingThrough] = [context.entries[part - 1], context.entries[part]];
    const dropZone = running && goingThrough ? { from: goingThrough + 1, to: running } : null;
    context.record('qualifying', { part, dropZone });
  }
}
