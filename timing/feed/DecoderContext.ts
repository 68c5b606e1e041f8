import { isQualifying, isRacing, type SessionType } from '../model/calendar';
import type { FeedBatch, JournalEntry, JournalKind, JournalValues } from '../model/events';
import { isFinalised, type SessionPhase, type TimingLine } from '../model/session';
import { fields, isoTime, type Fields } from './values';

const emptyBatch = (offsetMs: number): FeedBatch => ({ offsetMs, journal: [], lines: [], positions: [], cars: [] });

/** What the decoder's parts share: the merged topics, the session so far, and the batch being written. */
export class DecoderContext {
  readonly racing: boolean;
  readonly qualifying: boolean;
  readonly topics = new Map<string, unknown>();
  readonly lines = new Map<string, TimingLine>();
  batch = emptyBatch(0);
  /** The message being read restates a whole topic, so what differs did not just happen. */
  snapshot = false;
  phase: SessionPhase = 'Inactive';
  /** The phase has been `Started`, in the messages read here. */
  started = false;
  lap: number | null = null;
  totalLaps: number | null = null;
  part: number | null = null;
  /** How many cars take part in each part of qualifying. */
  entries: readonly number[] = [];
  private readonly written = new Map<string, string>();

  constructor(
    type: SessionType,
    readonly zeroUtcMs: number,
  ) {
    this.racing = isRacing(type);
    this.qualifying = isQualifying(type);
  }

  get now(): number {
    return this.batch.offsetMs;
  }

  get finalised(): boolean {
    return isFinalised(this.phase);
  }

  /** The feed's timestamps can step back; the session's clock does not. */
  beginBatch(offsetMs: number): void {
    this.batch = emptyBatch(Math.max(Math.round(offsetMs), this.now));
  }

  topic(name: string): Fields {
    return fields(this.topics.get(name));
  }

  timeAt(offsetMs: number): string {
    return isoTime(this.zeroUtcMs + offsetMs);
  }

  /** Adds to the journal, unless `value` is what was last written for this kind and subject. */
  record<K extends JournalKind>(kind: K, value: JournalValues[K], subject = ''): void {
    const key = `${kind}:${subject}`;
    const serialised = JSON.stringify(value);
    if (this.written.get(key) === serialised) return;
    this.written.set(key, serialised);
    this.batch.journal.push([this.now, kind, value] as JournalEntry);
  }

  /** For entries that happen once, however often a snapshot repeats them. */
  recordOnce<K extends JournalKind>(kind: K, value: JournalValues[K], subject: string): void {
    if (!this.written.has(`${kind}:${subject}`)) this.record(kind, value, subject);
  }
}
