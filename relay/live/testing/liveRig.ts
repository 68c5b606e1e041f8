import { tmpdir } from 'node:os';
import { onTestFinished, vi } from 'vitest';
import { FEATURED } from '../../../stand-in/demo/identity';
import { startStandIn, type StandInOptions } from '../../../stand-in/server';
import { createApp } from '../../http/createApp';
import { LIMITS } from '../../limits';
import type { LiveLimits } from '../limits';
import { createLiveRelay } from '../liveRelay';
import { TestViewer } from './TestViewer';

export const until = (check: () => unknown) => vi.waitUntil(check, { interval: 2, timeout: 60_000 });

/** The relay's live side alone, following the hub at `hubOrigin` until the test ends. */
export async function startLiveRelay(hubOrigin: string, limits: Partial<LiveLimits> = {}) {
  const logged: string[] = [];
  const log = { info: (line) => logged.push(line), warn: (line) => logged.push(line) };
  const app = await createApp([], LIMITS, log);
  const { routes } = createLiveRelay({
    sources: { real: { hubOrigin }, demo: { hubOrigin: null } },
    dataDir: tmpdir(),
    log,
    limits: { tickMs: 20, firstRetryMs: 2, longestRetryMs: 10, ...limits },
  });
  await app.register(routes);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return { origin, logged, watch: (token?: string) => new TestViewer(origin, token).welcomed() };
}

/** A stand-in whose session moves only with the fake clock: by `pass`, and by two seconds at each poll of `until`. */
export async function startHeldHub({ live, ...options }: StandInOptions = {}) {
  // Just short of a whole second, at which a token can expire.
  vi.useFakeTimers({ toFake: ['Date'], now: new Date().setMilliseconds(900) });
  onTestFinished(() => void vi.useRealTimers());
  const hub = await startStandIn({ ...options, live: { key: FEATURED.practice, ...live, speed: 1000 } });
  onTestFinished(() => hub.close());
  return { hub, pass: (seconds: number) => void vi.setSystemTime(Date.now() + seconds) };
}

/** A relay on a held hub, and a signed-out `fan` who has been there from the start. */
export async function startRig(limits: Partial<LiveLimits> = {}, options: StandInOptions = {}) {
  const { hub, pass } = await startHeldHub(options);
  const relay = await startLiveRelay(hub.origin, limits);
  const fan = await relay.watch();
  async function play(seconds: number) {
    pass(seconds);
    const reachedMs = hub.status().offsetMs - (options.live?.fromMs ?? 0);
    // The last message can be as old as a heartbeat.
    await until(() => fan.copy.timeline.endMs >= reachedMs - 15_000);
  }
  return { ...relay, hub, fan, pass, play };
}
