import pLimit from 'p-limit';
import { HEARTBEAT_MS, type LineListener, type Playback } from './Playback';

/** A looping programme starts over when nobody has listened for this long. */
const DESERTED_MS = 120_000;

export interface Programme {
  open(): Promise<Playback>;
  loops: boolean;
}

export interface Listener {
  snapshot(topics: Record<string, unknown>): void;
  /** `args` is the JSON of `[topic, data, utc]`, made once for all listeners. */
  feed(topic: string, args: string): void;
}

/** What the hub carries. It has no timer while nobody listens, and catches up when someone comes back. */
export class Broadcast {
  private playback: Playback | null = null;
  private readonly listeners = new Set<Listener>();
  /** Catching up yields to the event loop, so every change waits its turn. */
  private readonly inTurn = pLimit(1);
  private timer: NodeJS.Timeout | undefined;
  private desertedAtMs = 0;
  private staleSnapshot: Record<string, unknown> | null = null;

  constructor(
    private programme: Programme,
    private readonly onError: (error: unknown) => void,
  ) {}

  get current(): Playback | null {
    return this.playback;
  }

  join(listener: Listener): Promise<void> {
    return this.inTurn(async () => {
      const deserted = this.listeners.size === 0 && Date.now() - this.desertedAtMs > DESERTED_MS;
      if (this.programme.loops && deserted) this.playback = null;
      const playback = await this.catchUp();
      listener.snapshot(this.staleSnapshot ?? playback.snapshot());
      this.listeners.add(listener);
      this.schedule();
    });
  }

  leave(listener: Listener): Promise<void> {
    return this.inTurn(() => {
      if (this.listeners.delete(listener)) this.desertedAtMs = Date.now();
      if (this.listeners.size === 0) clearTimeout(this.timer);
    });
  }

  /** Moves to another session on the open connections. */
  switchTo(programme: Programme): Promise<void> {
    return this.inTurn(async () => {
      await this.open(programme);
      this.schedule();
    });
  }

  /** While on, those who join get the state as it was when this was switched on. */
  setStale(stale: boolean): Promise<void> {
    return this.inTurn(async () => {
      this.staleSnapshot = stale ? (this.staleSnapshot ?? (await this.catchUp()).snapshot()) : null;
    });
  }

  private readonly send: LineListener = (topic, data, utc) => {
    if (this.listeners.size === 0) return;
    const args = JSON.stringify([topic, data, utc]);
    for (const listener of this.listeners) listener.feed(topic, args);
  };

  private async open(programme: Programme): Promise<Playback> {
    const playback = await programme.open();
    await playback.advance();
    this.programme = programme;
    this.playback = playback;
    const utc = playback.heartbeat().Utc;
    for (const [topic, state] of Object.entries(playback.snapshot())) this.send(topic, state, utc);
    return playback;
  }

  private async catchUp(): Promise<Playback> {
    const { playback, programme } = this;
    if (!playback || (playback.ended && programme.loops)) return this.open(programme);
    if (playback.ended) this.send('Heartbeat', playback.heartbeat(), playback.heartbeat().Utc);
    await playback.advance(this.send);
    return playback;
  }

  private schedule(): void {
    clearTimeout(this.timer);
    if (this.listeners.size === 0) return;
    const waitMs = Math.max(0, this.playback?.waitMs ?? HEARTBEAT_MS);
    this.timer = setTimeout(() => this.inTurn(() => this.tick()).catch(this.onError), waitMs);
  }

  private async tick(): Promise<void> {
    if (this.listeners.size > 0) await this.catchUp();
    this.schedule();
  }
}
