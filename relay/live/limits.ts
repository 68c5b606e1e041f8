import { MAX_TOKEN_LENGTH } from '../../timing/live/token';

export const MAX_HELLO_BYTES = MAX_TOKEN_LENGTH + 1024;

/** Tests shorten these. */
export const LIVE_LIMITS = {
  viewers: 1000,
  /** Each token costs a connection to the sport, which allows personal use only. */
  tokens: 8,
  /** How many such connections viewers can open in a burst. After that, one opens at each tick. */
  tokenBurst: 16,
  /** A viewer this far behind is dropped, and catches up by joining again. A race's welcome is about 1 MB. */
  backlogBytes: 4 * 1024 * 1024,
  helloMs: 10_000,
  pingMs: 20_000,
  tickMs: 1000,
  /** A hub that sends no data for this long is dead, whatever its pings say. */
  silenceMs: 45_000,
  /** Between sessions a sound hub sends nothing but pings, not even a heartbeat. */
  idleSilenceMs: 600_000,
  firstRetryMs: 500,
  longestRetryMs: 30_000,
  /** How long the demo's race goes on for with nobody watching. */
  lingerMs: 60_000,
};
export type LiveLimits = typeof LIVE_LIMITS;
