export const MB = 1_000_000;

export const LIMITS = {
  /** A nine-hour test day's largest stream is about 30 MB. */
  streamBytes: 200 * MB,
  sessionBytes: 400 * MB,
  /** Indexes, keyframes and radio clips; real ones are under 1 MB. */
  fileBytes: 4 * MB,
  /** One `.z` batch once inflated; real ones are under 0.1 MB. */
  batchBytes: 4 * MB,
  /** How many times its own size a session may inflate to; real ones stay under 15. */
  inflationRatio: 100,
  /** Prepared sessions and radio clips in the data directory. */
  cacheBytes: 2000 * MB,
  bodyBytes: 16_384,
  connections: 2000,
  /** From one address, in each `rateWindowMs`. */
  requests: 3000,
  rateWindowMs: 10_000,
  /** For a request to arrive whole. */
  requestMs: 15_000,
  /** How long the upstream may say nothing. */
  upstreamSilenceMs: 10_000,
  downloadMs: 300_000,
  upstreamAttempts: 3,
  preparingAtOnce: 2,
  waitingToPrepare: 64,
  /** How often a session with a missing topic is checked against the archive, and how long a recent one's viewer waits. */
  recheckMs: 60_000,
  recheckPatienceMs: 2000,
  /** For each of the three threads that prepare a session. */
  workerHeapMb: 256,
  prepareMs: 300_000,
};

export type Limits = typeof LIMITS;

export const megabytes = (bytes: number): string => `${bytes / MB} MB`;
