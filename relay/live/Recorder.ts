import { mergeDelta } from '../../timing/feed/merge';
import { readSessionInfo } from '../../timing/feed/sessionInfo';
import type { SessionHeader } from '../../timing/model/calendar';
import type { FeedBatch } from '../../timing/model/events';
import { snapshotUtc } from './FeedClock';
import { Recording } from './Recording';
import { changesNothing } from './Tape';

interface RecorderEvents {
  onRecording(recording: Recording): void;
  onBatch(batch: FeedBatch): void;
  /** What is recorded may be wrong, and a fresh snapshot would settle it. */
  onDoubt(): void;
}

type Topics = Record<string, unknown>;

/** A snapshot's own time is good to one heartbeat; one that is further behind what we have heard is suspect. */
const BEHIND_MS = 20_000;
/** Single timestamps can be minutes stale. This many in a row mean that the hub has started over. */
const STRAY_RUN = 20;
/** Leaves room for a message that is still on its way. */
const TICK_MARGIN_MS = 1000;

/** Decides which session the hub's public messages belong to, and records them. */
export class Recorder {
  recording: Recording | null = null;
  private sessionInfo: unknown;
  private skippedBefore = 0;
  /** Either stale or the start of another recording: the next update tells which. */
  private suspect: Topics | null = null;
  private strayRun = 0;

  constructor(private readonly events: RecorderEvents) {}

  get skipped(): number {
    return this.skippedBefore + (this.recording?.tape.skipped ?? 0);
  }

  skip(): void {
    this.skippedBefore++;
  }

  snapshot(topics: Topics): void {
    const utcMs = snapshotUtc(topics);
    if (!this.isBehind(utcMs)) this.adopt(topics, false);
    this.suspect = this.isAstray(utcMs) ? topics : null;
  }

  update(topic: string, data: unknown, utcMs: number): void {
    this.weigh(utcMs);
    if (topic === 'SessionInfo') {
      const session = this.readHeader(this.sessionInfo, data);
      if (!session || !this.begins(session, utcMs || Date.now(), false)) return;
      this.events.onRecording(this.recording!);
      // The hub may have reset some topics before this one, and does not send them again.
      return this.events.onDoubt();
    }
    const { recording } = this;
    if (!recording) return;
    if (topic !== 'Heartbeat') recording.activeAt = performance.now();
    else if (!recording.streaming) return;
    const batch = recording.tape.read(topic, data, recording.tape.clock.stamp(utcMs));
    if (!changesNothing(batch)) this.events.onBatch(batch);
  }

  /** Moves time on through a quiet spell, so that viewers' clocks keep running. */
  tick(): void {
    if (!this.recording?.streaming) return;
    const { tape } = this.recording;
    this.events.onBatch(tape.read('', null, tape.clock.estimateMs - TICK_MARGIN_MS));
  }

  private adopt(topics: Topics, startOver: boolean): void {
    const session = this.readHeader(undefined, topics.SessionInfo);
    if (!session) return;
    const utcMs = snapshotUtc(topics);
    const isNew = this.begins(session, utcMs, startOver);
    const recording = this.recording!;
    const { tape } = recording;
    const { clock } = tape;
    // Dated by its last heartbeat alone, what a cut hid would reach a delayed viewer up to 15 s ahead of the TV.
    const offsetMs = isNew || !recording.streaming ? clock.offsetMs : Math.max(clock.estimateMs, clock.moveTo(utcMs));
    const batches = tape.readSnapshot(topics, offsetMs);
    if (isNew) this.events.onRecording(recording);
    else batches.forEach((batch) => this.events.onBatch(batch));
  }

  /** Whether this header starts a new recording, which then replaces the last. */
  private begins(session: SessionHeader, utcMs: number, startOver: boolean): boolean {
    if (!startOver && this.recording?.session.key === session.key) {
      this.recording.session = session;
      return false;
    }
    this.skippedBefore = this.skipped;
    this.recording = new Recording(session, utcMs);
    this.recording.tape.read('', null, 0);
    return true;
  }

  private readHeader(known: unknown, delta: unknown): SessionHeader | null {
    try {
      const merged = mergeDelta(structuredClone(known), delta);
      const session = readSessionInfo(merged);
      this.sessionInfo = merged;
      return session;
    } catch {
      this.skip();
      return null;
    }
  }

  private isBehind(utcMs: number): boolean {
    return this.recording !== null && utcMs < this.recording.tape.clock.utcMs - BEHIND_MS;
  }

  /** A session that is put off to the next day keeps its key, but needs another recording. */
  private isAstray(utcMs: number): boolean {
    return this.isBehind(utcMs) || (this.recording?.tape.clock.isOutrunBy(utcMs) ?? false);
  }

  private weigh(utcMs: number): void {
    const { recording, suspect } = this;
    if (!recording || Number.isNaN(utcMs)) return;
    const astray = this.isAstray(utcMs);
    this.strayRun = astray && !suspect ? this.strayRun + 1 : 0;
    this.suspect = null;
    if (suspect && astray) this.adopt(suspect, true);
    else if (suspect || this.strayRun === STRAY_RUN) this.events.onDoubt();
  }
}
