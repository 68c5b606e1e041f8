import { mergeOrSkip } from '../../timing/feed/merge';
import { fields } from '../../timing/feed/values';
import type { FeedLine, Recording } from '../season';
import { inSlices } from '../slices';

export type LineListener = (topic: string, data: unknown, utc: string) => void;

export const HEARTBEAT_MS = 15_000;

const utcOf = ({ zeroUtcMs }: Recording, offsetMs: number): string => new Date(zeroUtcMs + offsetMs).toISOString();

/** A saved session may lack the heartbeats with which the hub fills its quiet spells. */
function* withHeartbeats(recording: Recording): Generator<FeedLine, void> {
  let dueMs = HEARTBEAT_MS;
  for (let line; (line = recording.lines.next().value); dueMs = line.offsetMs + HEARTBEAT_MS) {
    for (; dueMs < line.offsetMs; dueMs += HEARTBEAT_MS) {
      yield { topic: 'Heartbeat', offsetMs: dueMs, data: { Utc: utcOf(recording, dueMs) } };
    }
    yield line;
  }
}

/** A recording on a clock. The clock is only read, so nothing runs between calls to `advance`. */
export class Playback {
  private readonly state = new Map<string, unknown>();
  private readonly lines: Iterator<FeedLine, void>;
  private upcoming: FeedLine | void;
  private lastOffsetMs = 0;
  private startedAtMs: number | null = null;
  private endedAtMs: number | null = null;

  constructor(
    readonly recording: Recording,
    private readonly fromMs: number,
    private readonly speed: number,
  ) {
    this.lines = withHeartbeats(recording);
    this.upcoming = this.lines.next().value;
  }

  get ended(): boolean {
    return this.endedAtMs !== null;
  }

  /** After the last line, time passes at its usual pace. */
  get offsetMs(): number {
    const now = Date.now();
    if (this.endedAtMs !== null) return this.lastOffsetMs + now - this.endedAtMs;
    return this.fromMs + (now - (this.startedAtMs ?? now)) * this.speed;
  }

  /** Real time until the next line is due, or null after the last. */
  get waitMs(): number | null {
    return this.upcoming ? (this.upcoming.offsetMs - this.offsetMs) / this.speed : null;
  }

  /** Takes in every line that is due. The clock starts once the first call has reached `fromMs`. */
  async advance(onLine?: LineListener): Promise<void> {
    const targetMs = this.offsetMs;
    await inSlices(() => {
      if (!this.upcoming || this.upcoming.offsetMs > targetMs) return false;
      const { topic, data, offsetMs } = this.upcoming;
      onLine?.(topic, data, utcOf(this.recording, offsetMs));
      this.state.set(topic, mergeOrSkip(this.state.get(topic), data));
      this.lastOffsetMs = offsetMs;
      this.upcoming = this.lines.next().value;
      return true;
    });
    this.startedAtMs ??= Date.now();
    if (!this.upcoming) this.endedAtMs ??= Date.now();
  }

  heartbeat(): { Utc: string } {
    return { Utc: utcOf(this.recording, this.offsetMs) };
  }

  /** Every topic's whole state, `SessionInfo` first. A compressed topic gives only its last batch. */
  snapshot(): Record<string, unknown> {
    const topics = { SessionInfo: {}, ...Object.fromEntries(this.state), Heartbeat: this.heartbeat() };
    return Object.fromEntries(
      Object.entries(topics).map(([topic, state]) => [
        topic,
        typeof state === 'string' ? state : { ...structuredClone(fields(state)), _kf: true },
      ]),
    );
  }
}
