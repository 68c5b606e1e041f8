import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { Faults } from '../faults';
import type { Account } from '../tokens';
import type { Broadcast, Listener } from './Broadcast';

const END_OF_MESSAGE = '\x1e';
const PING_MS = 15_000;
const TYPE = { invocation: 1, completion: 3, ping: 6, close: 7 } as const;

const PAID_TOPICS = ['CarData.z', 'Position.z', 'ChampionshipPrediction', 'DriverRaceInfo', 'PitStopSeries', 'PitStop'];
const SIGNED_IN_TOPICS = ['TeamRadio'];

const handshakeSchema = z.object({ protocol: z.literal('json'), version: z.number() });
const messageSchema = z.looseObject({ type: z.number(), invocationId: z.string().optional() });
const callSchema = z.object({
  target: z.enum(['Subscribe', 'Unsubscribe']),
  arguments: z.tuple([z.array(z.string())]),
});

/** One client of the hub, speaking SignalR Core's JSON protocol. */
export class Connection implements Listener {
  private readonly topics = new Set<string>();
  /** The calls to `Subscribe` that await their snapshot. */
  private readonly calls: { invocationId?: string; topics: string[] }[] = [];
  private greeted = false;

  constructor(
    private readonly socket: WebSocket,
    private readonly account: Account | null,
    private readonly broadcast: Broadcast,
    private readonly faults: Faults,
  ) {
    const pings = setInterval(() => this.greeted && this.send({ type: TYPE.ping }), PING_MS);
    socket.on('message', (frame) => {
      try {
        for (const text of frame.toString().split(END_OF_MESSAGE)) if (text) this.receive(JSON.parse(text));
      } catch {
        this.closeWith('The message is not one of the JSON protocol.');
      }
    });
    socket.on('close', () => {
      clearInterval(pings);
      void broadcast.leave(this);
    });
  }

  /** A token that runs out on an open connection leaves it anonymous. */
  get plan(): Account['plan'] | 'anonymous' {
    return this.account && this.account.expiresAtMs > Date.now() ? this.account.plan : 'anonymous';
  }

  snapshot(state: Record<string, unknown>): void {
    const { invocationId, topics = [] } = this.calls.shift() ?? {};
    for (const topic of topics) this.topics.add(topic);
    const visible = Object.entries(state).filter(([topic]) => topics.includes(topic) && this.mayRead(topic));
    this.send({ type: TYPE.completion, invocationId, result: Object.fromEntries(visible) });
  }

  feed(topic: string, args: string): void {
    if (!this.topics.has(topic) || !this.mayRead(topic)) return;
    const message = `{"type":${TYPE.invocation},"target":"feed","arguments":${args}}`;
    if (this.faults.hub === 'garbage') this.write(message.slice(0, message.length / 2));
    this.write(message);
  }

  /** Drops the connection with no close frame. */
  cut(): void {
    this.socket.terminate();
  }

  private mayRead(topic: string): boolean {
    if (PAID_TOPICS.includes(topic)) return this.plan === 'paid';
    return !SIGNED_IN_TOPICS.includes(topic) || this.plan !== 'anonymous';
  }

  private receive(raw: unknown): void {
    if (!this.greeted) {
      this.greeted = handshakeSchema.safeParse(raw).success;
      this.send(this.greeted ? {} : { error: 'The requested protocol is not available.' });
      if (!this.greeted) this.socket.close();
      return;
    }
    const { type, invocationId } = messageSchema.parse(raw);
    if (type === TYPE.close) this.socket.close();
    if (type !== TYPE.invocation) return;

    const call = callSchema.safeParse(raw).data;
    if (!call) return this.send({ type: TYPE.completion, invocationId, error: 'No such method, or wrong arguments.' });
    const [topics] = call.arguments;
    if (call.target === 'Subscribe') {
      this.calls.push({ invocationId, topics });
      this.broadcast.join(this).catch((error: Error) => this.closeWith(error.message));
    } else {
      for (const topic of topics) this.topics.delete(topic);
      this.send({ type: TYPE.completion, invocationId, result: null });
    }
  }

  private closeWith(error: string): void {
    this.send({ type: TYPE.close, error });
    this.socket.close();
  }

  private send(message: object): void {
    this.write(JSON.stringify(message));
  }

  private write(text: string): void {
    if (this.faults.hub !== 'silence') this.socket.send(text + END_OF_MESSAGE);
  }
}
