/** The feed's newest position is about a second old, and now and then nearly three: cars run smoothly only behind that. */
export const EDGE_LAG_MS = 3000;
export const LONGEST_DELAY_S = 300;

/** How fast the estimate yields to messages that keep arriving late, as a share of the time that passes. */
const DRIFT = 0.01;

/**
 * Estimates how far a live session has got, between its messages. It takes a steady clock of the device's and compares
 * only durations, since the feed's own timestamps need not be anywhere near the device's time.
 */
export class LiveEdge {
  /** Session offset minus device clock, for the promptest message seen. */
  private skewMs = -Infinity;
  private observedAt = 0;

  observe(offsetMs: number, nowMs: number): void {
    this.skewMs = Math.max(offsetMs - nowMs, this.skewMs - (nowMs - this.observedAt) * DRIFT);
    this.observedAt = nowMs;
  }

  /** The moment to show with no TV delay. It runs on after the last message, so a delayed viewer sees the end. */
  at(nowMs: number): number {
    return nowMs + this.skewMs - EDGE_LAG_MS;
  }
}
