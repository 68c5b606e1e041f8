import type { SessionHeader, SessionStatus } from '../../timing/model/calendar';
import type { OnAir } from '../ports';
import { HOUR_MS, MINUTE_MS } from './dates';

/** Publication takes up to an hour, the index can be an hour stale, and a red flag can add hours. */
export const FINALISING_MS = 6 * HOUR_MS;

/** The feed moves to a race an hour early, with nothing to follow yet. */
const LIVE_BEFORE_MS = 15 * MINUTE_MS;

export type Broadcast = ReturnType<OnAir['current']>;

export function liveSession(broadcast: Broadcast, nowMs: number): SessionHeader | null {
  if (!broadcast?.streaming) return null;
  return nowMs >= Date.parse(broadcast.session.start) - LIVE_BEFORE_MS ? broadcast.session : null;
}

/** A session that is due but not yet on the feed stays upcoming, as there is nothing to follow. */
export function sessionStatus(session: SessionHeader, broadcast: Broadcast, nowMs: number): SessionStatus {
  const onFeed = broadcast?.session.key === session.key;
  if (liveSession(broadcast, nowMs)?.key === session.key) return 'live';
  const [startMs, endMs] = [Date.parse(session.start), Date.parse(session.end)];
  if (nowMs < startMs) return 'upcoming';
  if (session.archivePath !== null) return 'archived';
  if (nowMs < endMs && !onFeed) return 'upcoming';
  return nowMs < endMs + FINALISING_MS ? 'finalising' : 'unavailable';
}
