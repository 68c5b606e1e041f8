import { randomUUID } from 'node:crypto';
import type { Welcome } from '../../timing/live/protocol';
import type { SessionHeader } from '../../timing/model/calendar';
import { chunkIndexAt, encodeChunk } from '../../timing/replay/chunk';
import { Tape } from './Tape';

/** Sessions overrun, but one that is this late and has also gone quiet is over, whatever its status says. */
const OVERRUN_MS = 3_600_000;
/** The hub takes up a race about an hour before its start. Any earlier, a session is live only while it moves. */
const LEAD_IN_MS = 4_500_000;
const GONE_QUIET_MS = 300_000;

/** The public history of the session that the hub is carrying, from when the relay first heard of it. */
export class Recording {
  readonly id = randomUUID();
  readonly tape: Tape;
  /** When an update other than a heartbeat last came. */
  activeAt = -Infinity;

  constructor(
    public session: SessionHeader,
    zeroUtcMs: number,
  ) {
    this.tape = new Tape(session, zeroUtcMs);
  }

  /** False for the final state that the hub goes on serving between sessions. */
  get streaming(): boolean {
    const { clock, finalisedMs } = this.tape;
    if (finalisedMs !== null) return false;
    const utcMs = clock.zeroUtcMs + clock.estimateMs;
    const due =
      utcMs > Date.parse(this.session.start) - LEAD_IN_MS && utcMs < Date.parse(this.session.end) + OVERRUN_MS;
    return due || performance.now() - this.activeAt < GONE_QUIET_MS;
  }

  /** A minute's public lines, with the samples of the viewer's own tape if there is one. */
  chunkFor(own: Tape | undefined, index: number): Uint8Array | undefined {
    const samples = own?.chunk(index);
    if (!samples) return this.tape.encoded(index);
    return encodeChunk({ ...samples, lines: this.tape.chunk(index)?.lines ?? new Map() });
  }

  welcomeFor(own: Tape | undefined): Welcome {
    const { timeline, clock } = this.tape;
    const chunks: string[] = [];
    // Samples can run into a minute that the lines have not reached.
    for (
      let index = Math.max(0, chunkIndexAt(timeline.endMs) - 1), bytes;
      (bytes = this.chunkFor(own, index));
      index++
    ) {
      chunks.push(Buffer.from(bytes).toString('base64'));
    }
    return {
      type: 'welcome',
      recording: this.id,
      session: this.session,
      durationMs: timeline.endMs,
      nowMs: clock.estimateMs,
      journal: [...timeline.journal, ...(own?.timeline.journal ?? [])].sort(([one], [other]) => one - other),
      chunks,
    };
  }
}
