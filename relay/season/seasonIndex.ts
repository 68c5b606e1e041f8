import { z } from 'zod';
import { readSessionInfo } from '../../timing/feed/sessionInfo';
import { fields, items, text, type Fields } from '../../timing/feed/values';
import { sessionHeaderSchema } from '../../timing/model/calendar';
import { Failure } from '../../timing/model/failure';
import { messageOf } from '../runtime/log';

/** A real season has about 130. Working out its standings costs the square of its races. */
const MOST_SESSIONS = 1000;

export const seasonIndexSchema = z.object({
  sessions: z.array(sessionHeaderSchema),
  unread: z.array(z.object({ meetingName: z.string(), name: z.string(), cause: z.string() })),
});
export type SeasonIndex = z.infer<typeof seasonIndexSchema>;

/** Real indexes hold entries with the key -1, and trials whose paths lead out of the archive. */
const isPlaceholder = ({ Key, Name, Path }: Fields): boolean =>
  Number(Key) <= 0 || (Key === undefined && Name === undefined) || text(Path).includes('../');

/** The sessions of a season's `Index.json`. */
export function readSeasonIndex(index: unknown, path: string): SeasonIndex {
  const { Meetings } = fields(index);
  if (!Array.isArray(Meetings)) throw new Failure('upstreamFailed', `${path} has no list of meetings.`);
  const entries = items(Meetings).flatMap((Meeting) => items(Meeting.Sessions).map((entry) => ({ entry, Meeting })));
  if (entries.length > MOST_SESSIONS)
    throw new Failure('tooLarge', `${path} is over the limit of ${MOST_SESSIONS} sessions.`);
  const read: SeasonIndex = { sessions: [], unread: [] };
  for (const { entry, Meeting } of entries) {
    try {
      if (!isPlaceholder(entry)) read.sessions.push(readSessionInfo({ ...entry, Meeting }));
    } catch (error) {
      read.unread.push({ meetingName: text(Meeting.Name), name: text(entry.Name), cause: messageOf(error) });
    }
  }
  return read;
}
