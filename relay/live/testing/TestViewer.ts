import { once } from 'node:events';
import { WebSocket } from 'ws';
import { LiveCopy } from '../../../timing/live/LiveCopy';
import { LIVE_VERSION, relayMessageSchema, type Access, type RelayMessage } from '../../../timing/live/protocol';
import { chunkIndexAt, decodeChunk } from '../../../timing/replay/chunk';

/** Follows a relay as the app does, and keeps all that it is sent. */
export class TestViewer {
  readonly socket: WebSocket;
  readonly closed: Promise<number>;
  readonly messages: RelayMessage[] = [];
  /** Both are set once `welcomed` has resolved. */
  copy!: LiveCopy;
  status!: Extract<RelayMessage, { type: 'status' }>;
  access: Access | undefined;

  constructor(
    private readonly origin: string,
    private readonly token?: string,
  ) {
    this.socket = new WebSocket(`${origin}/api/live`);
    this.closed = new Promise((resolve) => this.socket.on('close', resolve));
    this.socket.on('error', () => {});
    this.socket.on('open', () => this.socket.send(JSON.stringify({ type: 'hello', version: LIVE_VERSION, token })));
    this.socket.on('message', (text) => {
      const message = relayMessageSchema.parse(JSON.parse(String(text)));
      this.messages.push(message);
      if (message.type === 'welcome') this.copy = new LiveCopy(message, 0);
      if (message.type === 'batches') this.copy.append(message.batches, 0);
      if (message.type === 'status') this.status = message;
      if (message.type === 'access') this.access = message.access;
    });
  }

  async welcomed(): Promise<this> {
    while (!this.copy) await once(this.socket, 'message');
    return this;
  }

  get now() {
    return this.copy.timeline.at(this.copy.timeline.endMs);
  }

  async fetchChunk(index: number) {
    const answer = await fetch(`${this.origin}/api/live/recordings/${this.copy.recording}/chunks/${index}`, {
      headers: this.token ? { authorization: `Bearer ${this.token}` } : {},
    });
    return decodeChunk(new Uint8Array(await answer.arrayBuffer()));
  }

  async rewindTo(offsetMs: number) {
    const { timeline } = this.copy;
    for (const index of timeline.missingChunks(offsetMs)) timeline.putChunk(await this.fetchChunk(index));
    return timeline.at(offsetMs);
  }

  /** How much subscribers' data this viewer was sent, or can fetch. */
  async gatedItems(): Promise<number> {
    const minutes = Array.from({ length: chunkIndexAt(this.copy.timeline.endMs) + 1 }, (_, index) => index);
    const welcomes = this.messages.filter((message) => message.type === 'welcome');
    const chunks = [
      ...welcomes.flatMap(({ chunks }) => chunks.map((text) => decodeChunk(Buffer.from(text, 'base64')))),
      ...(await Promise.all(minutes.map((index) => this.fetchChunk(index)))),
    ];
    const batches = this.messages.flatMap((message) => (message.type === 'batches' ? message.batches : []));
    const journal = [...welcomes, ...batches].flatMap(({ journal }) => journal);
    return (
      chunks.flatMap(({ positions, cars }) => [...positions.times, ...cars.times]).length +
      batches.flatMap(({ positions, cars }) => [...positions, ...cars]).length +
      journal.filter(([, kind]) => kind === 'championship').length
    );
  }
}
