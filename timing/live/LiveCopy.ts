import { z } from 'zod';
import type { SessionHeader } from '../model/calendar';
import type { FeedBatch, JournalEntry } from '../model/events';
import { decodeChunk } from '../replay/chunk';
import { Timeline } from '../replay/Timeline';
import { LiveEdge } from './LiveEdge';
import type { Welcome } from './protocol';

/** A viewer's copy of the relay's recording, kept up to date from its messages. */
export class LiveCopy {
  readonly recording: string;
  readonly session: SessionHeader;
  readonly timeline: Timeline;
  readonly edge = new LiveEdge();
  private readonly clips = new Set<string>();

  constructor({ recording, session, durationMs, nowMs, journal, chunks }: Welcome, receivedAt: number) {
    this.recording = recording;
    this.session = session;
    this.timeline = Timeline.from({ journal: journal.filter(this.isNew), durationMs });
    for (const chunk of chunks) this.timeline.putChunk(decodeChunk(z.core.util.base64ToUint8Array(chunk)));
    this.edge.observe(nowMs, receivedAt);
  }

  append(batches: readonly FeedBatch[], receivedAt: number): void {
    for (const batch of batches) this.timeline.append({ ...batch, journal: batch.journal.filter(this.isNew) });
    this.edge.observe(this.timeline.endMs, receivedAt);
  }

  /** Radio is asked for both with and without the token, so a clip can come twice. */
  private readonly isNew = ([, kind, value]: JournalEntry): boolean =>
    kind !== 'radio' || (!this.clips.has(value.audioPath) && Boolean(this.clips.add(value.audioPath)));
}
