import { readSessionInfo } from '../../timing/feed/sessionInfo';
import { fields, items } from '../../timing/feed/values';
import type { SessionHeader } from '../../timing/model/calendar';
import { Failure } from '../../timing/model/failure';

/** Null for the placeholders and half-filled entries that real indexes hold. */
export function headerOrNull(sessionInfo: unknown): SessionHeader | null {
  try {
    const header = readSessionInfo(sessionInfo);
    return header.key > 0 && !header.archivePath?.includes('../') ? header : null;
  } catch {
    return null;
  }
}

/** The sessions of a season's `Index.json`. */
export function readSeasonIndex(index: unknown, path: string): SessionHeader[] {
  const { Meetings } = fields(index);
  if (!Array.isArray(Meetings)) throw new Failure('upstreamFailed', `${path} has no list of meetings.`);
  return items(Meetings).flatMap((Meeting) =>
    items(Meeting.Sessions).flatMap((session) => headerOrNull({ ...session, Meeting }) ?? []),
  );
}
