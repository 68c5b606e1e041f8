import { z } from 'zod';
import { sessionHeaderSchema } from '../model/calendar';
import type { FeedBatch, SessionTopic } from '../model/events';
import { journalSchema } from '../replay/manifest';
import type { Realm } from './realm';

export const LIVE_VERSION = 1;

/** What the sport sends only to paying subscribers. */
export const GATED_TOPICS: readonly SessionTopic[] = ['positions', 'carData', 'championship'];

/** The hub's heartbeat comes every 15 s, so a longer quiet is a fault. */
export const STALE_AFTER_MS = 20_000;

export const CLOSE_CODES = { badMessage: 4400, noHub: 4404, otherVersion: 4426, relayFull: 4429 } as const;

export const livePath = (realm: Realm): string => (realm === 'demo' ? '/api/live/demo' : '/api/live');
export const LIVE_OFFER_PATH = '/api/live-offer';
export const STAND_IN_SIGN_IN_PREFIX = '/api/demo';

/** Whose hub the relay follows outside the demo, and so whose sign-in opens it. */
export const liveOfferSchema = z.object({ hub: z.enum(['sport', 'standIn', 'none']) });
export type LiveOffer = z.infer<typeof liveOfferSchema>;

/** The only message that an app sends. It carries the token, since browsers cannot put a header on a WebSocket. */
export const helloSchema = z.object({ type: z.literal('hello'), version: z.number(), token: z.string().nullish() });
export type Hello = z.infer<typeof helloSchema>;

const hubStateSchema = z.enum(['connecting', 'connected', 'addressBlocked', 'upstreamTimeout', 'upstreamFailed']);
export type HubState = z.infer<typeof hubStateSchema>;

const accessSchema = z.enum(['pending', 'granted', 'withheld', 'refused', 'misplaced', 'tooManyAccounts']);
export type Access = z.infer<typeof accessSchema>;

const batchOutline = z.object({
  offsetMs: z.number(),
  journal: journalSchema,
  lines: z.array(z.unknown()),
  positions: z.array(z.unknown()),
  cars: z.array(z.unknown()),
});

/** Everything needed to start watching. It is sent on joining and whenever a new recording begins. */
const welcomeSchema = z.object({
  type: z.literal('welcome'),
  /** Offsets and chunks mean something only within one recording. */
  recording: z.string(),
  session: sessionHeaderSchema,
  durationMs: z.number().nonnegative(),
  /** The session's time as this is sent; past `durationMs` when the feed is quiet or over. */
  nowMs: z.number(),
  journal: journalSchema,
  /** The chunks that are still growing, in base64. */
  chunks: z.array(z.string()),
});
export type Welcome = z.infer<typeof welcomeSchema>;

export const relayMessageSchema = z.discriminatedUnion('type', [
  welcomeSchema,
  z.object({
    type: z.literal('batches'),
    batches: z.array(z.custom<FeedBatch>((batch) => batchOutline.safeParse(batch).success)),
  }),
  z.object({ type: z.literal('access'), access: accessSchema }),
  z.object({
    type: z.literal('status'),
    hub: hubStateSchema,
    streaming: z.boolean(),
    /** Since the hub last sent anything; null if it never has. */
    quietMs: z.number().nullable(),
    /** Messages of the hub that could not be read. */
    skipped: z.number(),
  }),
]);
export type RelayMessage = z.infer<typeof relayMessageSchema>;
