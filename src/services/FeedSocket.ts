import {
  CLOSE_CODES,
  LIVE_VERSION,
  relayMessageSchema,
  type Hello,
  type RelayMessage,
} from '../../timing/live/protocol';

export type LinkState = 'connecting' | 'open' | 'noConnection' | 'noHub' | 'relayFull' | 'otherVersion';

interface FeedEvents {
  /** Asked afresh for each connection. */
  token(): Promise<string | null>;
  onMessage(message: RelayMessage, token: string | null): void;
  onLink(state: LinkState): void;
}

const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = 60_000;
/** The relay sends something every second or two, so this much silence is a dead connection that has not said so. */
const SILENCE_MS = 8000;
/** A connection that lasted this long is retried at once: one cut does not mean that the relay is gone. */
const STEADY_MS = 2000;

const CLOSE_REASONS: Record<number, LinkState | undefined> = {
  [CLOSE_CODES.noHub]: 'noHub',
  [CLOSE_CODES.relayFull]: 'relayFull',
  [CLOSE_CODES.otherVersion]: 'otherVersion',
};

/** The app's connection to the relay's live feed, kept up until it is closed. */
export class FeedSocket {
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Tells the current attempt from those that were given up. */
  private attempt = 0;
  private retryMs = FIRST_RETRY_MS;
  private openedAt: number | null = null;
  private heardAt = -Infinity;

  constructor(
    private readonly url: string,
    private readonly events: FeedEvents,
  ) {}

  /** Drops any connection and makes a new one. */
  connect(): void {
    if (this.steady) this.retryMs = FIRST_RETRY_MS;
    this.close();
    const { attempt } = this;
    this.events.token().then(
      (token) => attempt === this.attempt && this.open(token),
      () => attempt === this.attempt && this.retry('noConnection'),
    );
  }

  /** For when the network or the app comes back: connects now, unless the feed is plainly flowing. */
  wake(): void {
    if (this.openedAt === null || Date.now() - this.heardAt > STEADY_MS) this.connect();
  }

  close(): void {
    this.attempt++;
    this.openedAt = null;
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private get steady(): boolean {
    return this.openedAt !== null && Date.now() - this.openedAt >= STEADY_MS;
  }

  private open(token: string | null): void {
    const socket = (this.socket = new WebSocket(this.url));
    this.expectTraffic();
    socket.onopen = () => socket.send(JSON.stringify({ type: 'hello', version: LIVE_VERSION, token } satisfies Hello));
    socket.onclose = ({ code }) => this.retry(CLOSE_REASONS[code] ?? 'noConnection');
    socket.onmessage = ({ data }) => {
      this.heardAt = Date.now();
      this.expectTraffic();
      try {
        const message = relayMessageSchema.parse(JSON.parse(data));
        if (this.openedAt === null) this.events.onLink('open');
        this.openedAt ??= this.heardAt;
        this.events.onMessage(message, token);
      } catch {
        // Going on without a message would leave the timing wrong; a new connection brings the whole state.
        this.retry('otherVersion');
      }
    };
  }

  private expectTraffic(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.events.onLink('noConnection');
      this.retry('noConnection');
    }, SILENCE_MS);
  }

  private retry(state: LinkState): void {
    if (this.steady) return this.connect();
    this.close();
    this.events.onLink(state);
    this.timer = setTimeout(() => this.connect(), this.retryMs);
    this.retryMs = Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
  }
}
