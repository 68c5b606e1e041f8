import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { instant } from '../../timing/feed/values';
import { admitsAnonymous, hubSocket } from './hubSocket';
import type { LiveLimits } from './limits';

type LinkFault = 'tokenRefused' | 'addressBlocked' | 'upstreamTimeout' | 'upstreamFailed';

interface LinkEvents {
  /** Every topic's whole state, after each connection. */
  onSnapshot(topics: Record<string, unknown>): void;
  /** `utcMs` is NaN where the timestamp cannot be read. */
  onUpdate(topic: string, data: unknown, utcMs: number): void;
  onMalformed(): void;
  /** The link tries again by itself, until it is closed. A routine cut that it mends at once is no fault. */
  onFault(fault: LinkFault): void;
}

interface LinkOptions {
  origin: string;
  token: string | null;
  topics: readonly string[];
  limits: LiveLimits;
  /** False between sessions, when silence is to be expected. */
  expectsData(): boolean;
}

/** A connection that lasted this many first waits was sound, so the next one need not wait. */
const STEADY_RETRIES = 10;
/** SignalR's own limit, 30 s, is shorter than the hub's quiet spells. */
const NO_PING_MS = 90_000;

const snapshotSchema = z.record(z.string(), z.unknown());

/** A subscription to the hub that outlives its connections: it negotiates afresh after a cut or a silence. */
export class HubLink {
  private readonly closing = new AbortController();
  private hangUp = (): void => {};
  private renewal: NodeJS.Timeout | undefined;
  private wasSingledOut = false;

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
    this.renewal ??= setTimeout(this.hangUp, this.options.limits.firstRetryMs * (STEADY_RETRIES + 1));
  }

  private async run(): Promise<void> {
    const { signal } = this.closing;
    const { firstRetryMs, longestRetryMs } = this.options.limits;
    let waitMs = firstRetryMs;
    while (!signal.aborted) {
      const { ending, steady } = await this.listen();
      const fault = await this.blame(ending);
      if (signal.aborted) return;
      if (steady) waitMs = firstRetryMs;
      if (steady && fault === 'upstreamFailed') continue;
      this.events.onFault(fault);
      await sleep(waitMs, undefined, { signal }).catch(() => {});
      waitMs = Math.min(waitMs * 2, longestRetryMs);
    }
  }

  /** A 403 means a blocked address, unless the hub twice turns the token away while it lets others in. */
  private async blame(ending: LinkFault): Promise<LinkFault> {
    const { origin, token } = this.options;
    const singledOut = ending === 'addressBlocked' && token !== null && (await admitsAnonymous(origin));
    const again = singledOut && this.wasSingledOut;
    this.wasSingledOut = singledOut;
    return again ? 'tokenRefused' : ending;
  }

  /** Follows one connection to its end. */
  private listen(): Promise<{ ending: LinkFault; steady: boolean }> {
    const { origin, token, topics, limits, expectsData } = this.options;
    const { events } = this;
    return new Promise((resolve) => {
      let subscribedAt: number | null = null;
      let heardAt = 0;
      let ended = false;
      // An update in the snapshot's own frame is handed over before the snapshot's promise settles.
      const early: unknown[][] = [];

      const end = (ending: LinkFault = 'upstreamFailed') => {
        if (ended) return;
        ended = true;
        clearTimeout(silence);
        clearTimeout(this.renewal);
        const steady = subscribedAt !== null && performance.now() - subscribedAt > limits.firstRetryMs * STEADY_RETRIES;
        resolve({ ending, steady });
        this.renewal = undefined;
        socket.stop().catch(() => {});
      };
      const hangUp = () => end();
      const deliver = ([topic, data, utc]: unknown[]) => {
        if (typeof topic !== 'string' || data === undefined) return events.onMalformed();
        heardAt = performance.now();
        silence.refresh();
        if (topics.includes(topic)) events.onUpdate(topic, data, instant(utc) ?? NaN);
      };

      const silence = setTimeout(() => {
        if (subscribedAt === null || expectsData()) end('upstreamTimeout');
        else if (performance.now() - heardAt > limits.idleSilenceMs) end();
        else silence.refresh();
      }, limits.silenceMs);
      const socket = hubSocket(origin, token, {
        onMalformed: () => events.onMalformed(),
        onRefusal: (status) => end(faultOf(status, token)),
      });
      socket.serverTimeoutInMilliseconds = NO_PING_MS;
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
        subscribedAt = heardAt = performance.now();
        early.splice(0).forEach(deliver);
      };
      subscribe().catch(hangUp);
    });
  }
}

/** The sport answers 403 to a blocked address before it looks at the token. */
function faultOf(status: number, token: string | null): LinkFault {
  if (status === 401 && token !== null) return 'tokenRefused';
  return status === 403 ? 'addressBlocked' : 'upstreamFailed';
}
