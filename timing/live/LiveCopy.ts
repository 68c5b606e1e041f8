import { z } from 'zod';
import type { SessionHeader } from '../model/calendar';
import type { FeedBatch, JournalEntry } from '../model/events';
import { decodeChunk } from '../replay/chunk';
import { Timeline } from '../replay/Timeline';
import { finalisedAt } from './finalisedAt';
import { LiveEdge } from './LiveEdge';
import type { Welcome } from './protocol';

/** A viewer's copy of the relay's recording, kept up to date from its messages. */
export class LiveCopy {
  readonly recording: string;
  readonly session: SessionHeader;
  readonly timeline: Timeline;
  readonly edge = new LiveEdge();
  private readonly clips = new Set<string>();
  private finalisedMs: number | null;
  /** The first position that came after the welcome. */
  private positionsFromMs: number | undefined;

  constructor({ recording, session, durationMs, nowMs, journal, chunks }: Welcome, receivedAt: number) {
    this.recording = recording;
    this.session = session;
    this.timeline = Timeline.from({ journal: journal.filter(this.isNew), durationMs });
    for (const chunk of chunks) this.timeline.putChunk(decodeChunk(z.core.util.base64ToUint8Array(chunk)));
    this.finalisedMs = finalisedAt(journal, null);
    this.edge.observe(nowMs, receivedAt);
  }

  /** Where a session that is over ends. The feed trickles on for some minutes after that. */
  get closingMs(): number {
    return this.finalisedMs ?? this.timeline.endMs;
  }

  append(batches: readonly FeedBatch[], receivedAt: number): void {
    for (const batch of batches) {
      this.timeline.append({ ...batch, journal: batch.journal.filter(this.isNew) });
      this.finalisedMs = finalisedAt(batch.journal, this.finalisedMs);
      this.positionsFromMs ??= batch.positions[0]?.[0];
    }
    this.edge.observe(this.timeline.endMs, receivedAt);
  }

  /** Positions are recorded only while their subscriber is connected, so behind a TV delay they can still lie ahead. */
  waitForCarsMs(offsetMs: number): number {
    const { timeline, positionsFromMs = 0 } = this;
    if (offsetMs >= positionsFromMs) return 0;
    const shown = timeline.positionedCars(offsetMs).some((car) => timeline.positionAt(car, offsetMs));
    return shown ? 0 : positionsFromMs - offsetMs;
  }

  /** Radio is asked for both with and without the token, so a clip can come twice. */
  private readonly isNew = ([, kind, value]: JournalEntry): boolean =>
    kind !== 'radio' || (!this.clips.has(value.audioPath) && Boolean(this.clips.add(value.audioPath)));
}
