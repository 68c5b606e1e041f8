export const CACHE_LIMIT_BYTES = 500_000_000;

/** Long enough for a relay to fetch and prepare a session that it has never seen. */
export const CALL_TIMEOUT_MS = 90_000;
export const HEALTH_TIMEOUT_MS = 5_000;

export const SKIP_MS = 10_000;
