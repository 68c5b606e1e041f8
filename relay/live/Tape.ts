import { lastsAllDay } from '../../timing/feed/decodeSession';
import { FEED_TOPICS, FeedDecoder, MAX_SAMPLE_SKEW_MS, SPARE_TIMING_TOPIC } from '../../timing/feed/FeedDecoder';
import { fields, items } from '../../timing/feed/values';
import { finalisedAt } from '../../timing/live/finalisedAt';
import type { SessionHeader } from '../../timing/model/calendar';
import type { FeedBatch } from '../../timing/model/events';
import { chunkIndexAt, decodeChunk, encodeChunk, type Chunk } from '../../timing/replay/chunk';
import { Timeline } from '../../timing/replay/Timeline';
import { inflateBatch } from '../archive/inflate';
import { FeedClock } from './FeedClock';

/** What one connection to the hub has brought of one session. Finished minutes are kept encoded. */
export class Tape {
  readonly clock: FeedClock;
  readonly timeline = new Timeline();
  finalisedMs: number | null = null;
  /** Nothing has come yet, as with a free account. */
  blank = true;
  private readonly decoder: FeedDecoder;
  private readonly sealed: Uint8Array[] = [];
  private hasTimingData = false;

  constructor(session: SessionHeader, zeroUtcMs: number) {
    this.clock = new FeedClock(zeroUtcMs);
    const allDay = lastsAllDay(session);
    this.decoder = new FeedDecoder({ type: session.type, allDay, zeroUtcMs, inflate: inflateBatch });
  }

  get skipped(): number {
    return this.decoder.skipped;
  }

  read(topic: string, data: unknown, offsetMs: number): FeedBatch {
    this.hasTimingData ||= topic === 'TimingData';
    const readAs = topic === SPARE_TIMING_TOPIC && !this.hasTimingData ? 'TimingData' : topic;
    const batch = this.decoder.read(readAs, data, offsetMs);
    this.timeline.append(batch);
    this.blank &&= changesNothing(batch);
    this.finalisedMs = finalisedAt(batch.journal, this.finalisedMs);
    this.seal();
    return batch;
  }

  /** The decoder reconciles each topic with what it already knows, so nothing is doubled. */
  readSnapshot(topics: Record<string, unknown>, offsetMs: number): FeedBatch[] {
    const whole: Record<string, unknown> = { SessionStatus: lastStatus(topics.SessionData), ...topics };
    return FEED_TOPICS.flatMap((wanted) => {
      const topic = wanted === 'TimingData' && !whole.TimingData ? SPARE_TIMING_TOPIC : wanted;
      const state = whole[topic];
      if (!state) return [];
      return this.read(topic, typeof state === 'object' ? { ...state, _kf: true } : state, offsetMs);
    });
  }

  chunk(index: number): Chunk | undefined {
    const bytes = this.sealed[index];
    return bytes ? decodeChunk(bytes) : this.timeline.getChunk(index);
  }

  encoded(index: number): Uint8Array | undefined {
    const growing = this.timeline.getChunk(index);
    return growing ? encodeChunk(growing) : this.sealed[index];
  }

  private seal(): void {
    const { sealed, timeline } = this;
    for (let index = sealed.length; index < chunkIndexAt(timeline.endMs - MAX_SAMPLE_SKEW_MS); index++) {
      sealed.push(encodeChunk(timeline.getChunk(index) as Chunk));
      timeline.dropChunk(index);
    }
  }
}

/** `SessionData` repeats every status, which serves where a snapshot has no `SessionStatus`. */
function lastStatus(sessionData: unknown): unknown {
  const last = items(fields(sessionData).StatusSeries).findLast((entry) => entry.SessionStatus);
  return last && { Status: last.SessionStatus };
}

export const changesNothing = ({ journal, lines, positions, cars }: FeedBatch): boolean =>
  journal.length + lines.length + positions.length + cars.length === 0;
