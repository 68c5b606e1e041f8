import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { instant } from '../../timing/feed/values';
import { hubSocket } from './hubSocket';
import type { LiveLimits } from './limits';

type LinkFault = 'tokenRefused' | 'addressBlocked' | 'upstreamTimeout' | 'upstreamFailed';

interface LinkEvents {
  /** Every topic's whole state, after each connection. */
  onSnapshot(topics: Record<string, unknown>): void;
  /** `utcMs` is NaN where the timestamp cannot be read. */
  onUpdate(topic: string, data: unknown, utcMs: number): void;
  onMalformed(): void;
  /** The link tries again by itself, until it is closed. */
  onFault(fault: LinkFault): void;
}

interface LinkOptions {
  origin: string;
  token: string | null;
  topics: readonly string[];
  limits: LiveLimits;
}

/** A connection that lasted this many first waits was sound, so the next one need not wait long. */
const STEADY_RETRIES = 10;

const snapshotSchema = z.record(z.string(), z.unknown());

/** A subscription to the hub that outlives its connections: it negotiates afresh after a cut or a silence. */
export class HubLink {
  private readonly closing = new AbortController();
  private hangUp = (): void => {};
  private renewal: NodeJS.Timeout | undefined;

  constructor(
    private readonly options: LinkOptions,
    private readonly events: LinkEvents,
  ) {
    void this.run();
  }

  close(): void {
    this.closing.abort();
    this.hangUp();
  }

  /** Connects again shortly, for a fresh snapshot. The wait keeps a hub that stays wrong from being hammered. */
  renew(): void {
    this.renewal ??= setTimeout(this.hangUp, this.options.limits.firstRetryMs * STEADY_RETRIES);
  }

  private async run(): Promise<void> {
    const { signal } = this.closing;
    const { firstRetryMs, longestRetryMs } = this.options.limits;
    for (let waitMs = firstRetryMs; !signal.aborted; waitMs = Math.min(waitMs * 2, longestRetryMs)) {
      const { fault, heardForMs } = await this.listen();
      if (signal.aborted) return;
      if (heardForMs > firstRetryMs * STEADY_RETRIES) waitMs = firstRetryMs;
      this.events.onFault(fault);
      await sleep(waitMs, undefined, { signal }).catch(() => {});
    }
  }

  /** Follows one connection to its end. */
  private listen(): Promise<{ fault: LinkFault; heardForMs: number }> {
    const { origin, token, topics, limits } = this.options;
    const { events } = this;
    return new Promise((resolve) => {
      let subscribedAt: number | null = null;
      let ended = false;
      // An update in the snapshot's own frame is handed over before the snapshot's promise settles.
      const early: unknown[][] = [];

      const end = (fault: LinkFault = 'upstreamFailed') => {
        if (ended) return;
        ended = true;
        clearTimeout(silence);
        clearTimeout(this.renewal);
        this.renewal = undefined;
        socket.stop().catch(() => {});
        resolve({ fault, heardForMs: subscribedAt === null ? 0 : performance.now() - subscribedAt });
      };
      const hangUp = () => end();
      const deliver = ([topic, data, utc]: unknown[]) => {
        if (typeof topic !== 'string' || data === undefined) return events.onMalformed();
        silence.refresh();
        if (topics.includes(topic)) events.onUpdate(topic, data, instant(utc) ?? NaN);
      };

      const silence = setTimeout(() => end('upstreamTimeout'), limits.silenceMs);
      const socket = hubSocket(origin, token, {
        onMalformed: () => events.onMalformed(),
        onRefusal: (status) => end(faultOf(status, token)),
      });
      // The watchdog above decides; SignalR's own limit is shorter than the hub's quiet spells.
      socket.serverTimeoutInMilliseconds = limits.silenceMs * 2;
      socket.on('feed', (...update: unknown[]) => {
        if (ended) return;
        if (subscribedAt === null) early.push(update);
        else deliver(update);
      });
      socket.onclose(hangUp);
      this.hangUp = hangUp;

      const subscribe = async () => {
        await socket.start();
        const snapshot = snapshotSchema.parse(await socket.invoke('Subscribe', topics));
        if (ended) return;
        events.onSnapshot(Object.fromEntries(Object.entries(snapshot).filter(([topic]) => topics.includes(topic))));
        subscribedAt = performance.now();
        early.splice(0).forEach(deliver);
      };
      subscribe().catch(hangUp);
    });
  }
}

/** The sport answers 403 to a blocked address before it looks at the token, so only a 401 condemns one. */
function faultOf(status: number, token: string | null): LinkFault {
  if (status === 401 && token !== null) return 'tokenRefused';
  return status === 403 ? 'addressBlocked' : 'upstreamFailed';
}
