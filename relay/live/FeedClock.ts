import { fields, instant } from '../../timing/feed/values';

/** Longer than a day of testing. */
const LONGEST_SESSION_MS = 16 * 3_600_000;
/** A timestamp this far ahead of the clock is believed only once the next one agrees. */
const LEAP_MS = 60_000;
const HEARTBEAT_LEAD_MS = 2000;

/** When a snapshot was taken. It has no timestamp of its own, but the hub keeps these two fresh. */
export function snapshotUtc(topics: Record<string, unknown>): number {
  const heartbeat = instant(fields(topics.Heartbeat).Utc);
  const clock = instant(fields(topics.ExtrapolatedClock).Utc);
  return Math.max((heartbeat ?? Date.now()) - HEARTBEAT_LEAD_MS, clock ?? 0);
}

/** Turns the hub's timestamps into session offsets that never step back, and that one wild timestamp cannot move. */
export class FeedClock {
  offsetMs = 0;
  private movedAt = performance.now();
  private doubtedMs = NaN;

  constructor(readonly zeroUtcMs: number) {}

  get utcMs(): number {
    return this.zeroUtcMs + this.offsetMs;
  }

  /** The offset that a message sent now would have. */
  get estimateMs(): number {
    return this.offsetMs + Math.round(performance.now() - this.movedAt);
  }

  /** Whether that moment is too late for this recording. */
  isOutrunBy(utcMs: number): boolean {
    return utcMs - this.zeroUtcMs > LONGEST_SESSION_MS;
  }

  /** The offset of an update. */
  stamp(utcMs: number): number {
    const claimedMs = utcMs - this.zeroUtcMs;
    const believed = claimedMs < this.estimateMs + LEAP_MS || Math.abs(claimedMs - this.doubtedMs) < LEAP_MS;
    this.doubtedMs = believed ? NaN : claimedMs;
    return believed ? this.moveTo(utcMs) : this.offsetMs;
  }

  /** The offset of a snapshot, which may follow a gap of any length. */
  moveTo(utcMs: number): number {
    const offsetMs = utcMs - this.zeroUtcMs;
    if (offsetMs > this.offsetMs && !this.isOutrunBy(utcMs)) {
      this.offsetMs = offsetMs;
      this.movedAt = performance.now();
    }
    return this.offsetMs;
  }
}
