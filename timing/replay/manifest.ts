import { z } from 'zod';
import { sessionHeaderSchema } from '../model/calendar';
import { SESSION_TOPICS, type JournalEntry } from '../model/events';

/** The format of manifests and chunks, on the wire, in the relay's store and in the device's cache. */
export const REPLAY_VERSION = 1;

const isJournalEntry = (entry: unknown): boolean =>
  Array.isArray(entry) && typeof entry[0] === 'number' && typeof entry[1] === 'string' && Boolean(entry[2]);

/** Checked by outline only: a race has thousands of entries, and playback waits for them. */
export const journalSchema = z.custom<JournalEntry[]>(
  (entries) => Array.isArray(entries) && entries.every(isJournalEntry),
);

export const replayManifestSchema = z.object({
  version: z.literal(REPLAY_VERSION),
  /** Names this preparation of the session; a chunk never changes under one revision. */
  revision: z.string(),
  session: sessionHeaderSchema,
  zeroUtcMs: z.number(),
  durationMs: z.number().nonnegative(),
  /** What the sport published for this session. */
  topics: z.array(z.enum(SESSION_TOPICS)),
  /** Torn or unreadable lines in the official files. */
  skippedLines: z.number(),
  journal: journalSchema,
});
export type ReplayManifest = z.infer<typeof replayManifestSchema>;
