import type { HubState } from '../../timing/live/protocol';
import type { Realm } from '../../timing/live/realm';
import type { OnAir, Source, Sources } from '../ports';
import type { Log } from '../runtime/log';
import { Channel } from './Channel';
import type { LiveLimits } from './limits';

const TROUBLES: Partial<Record<HubState, string>> = {
  addressBlocked: "The live feed refuses this relay's address. It blocks most cloud and VPN addresses.",
  upstreamTimeout: 'The live feed has gone silent. Connecting again.',
  upstreamFailed: 'The live feed is out of reach. Trying again.',
};

/** The real hub is followed all the time, so that a late joiner can rewind; the demo's only while it is watched. */
export class Channels implements OnAir {
  private readonly running = new Map<Realm, Channel>();
  private demoWatch: NodeJS.Timeout | undefined;

  constructor(
    private readonly sources: Sources,
    private readonly limits: LiveLimits,
    private readonly log: Log,
  ) {}

  current({ id }: Source): ReturnType<OnAir['current']> {
    return this.get(id)?.onAir ?? null;
  }

  get(realm: Realm): Channel | undefined {
    return this.running.get(realm);
  }

  /** Undefined for a source that has no hub. */
  open(realm: Realm): Channel | undefined {
    const { hubOrigin } = this.sources[realm];
    if (hubOrigin !== null && !this.running.has(realm)) {
      this.running.set(realm, new Channel(hubOrigin, this.limits, (state) => realm === 'real' && this.report(state)));
    }
    if (realm === 'demo') this.watchDemo();
    return this.get(realm);
  }

  close(): void {
    clearTimeout(this.demoWatch);
    for (const channel of this.running.values()) channel.close();
    this.running.clear();
  }

  private report(state: HubState): void {
    const trouble = TROUBLES[state];
    if (trouble) this.log.warn(trouble);
    else this.log.info('Connected to the live feed.');
  }

  private watchDemo(): void {
    clearTimeout(this.demoWatch);
    this.demoWatch = setTimeout(() => {
      if (this.get('demo')?.watchedWithin(this.limits.lingerMs)) return this.watchDemo();
      this.get('demo')?.close();
      this.running.delete('demo');
    }, this.limits.lingerMs);
  }
}
