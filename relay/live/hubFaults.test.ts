import { setTimeout as sleep } from 'node:timers/promises';
import fastify from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';
import { FEATURED } from '../../stand-in/demo/identity';
import { issueToken } from '../../stand-in/tokens';
import { startLiveRelay, startRig, until } from './testing/liveRig';

const lapsRun = ({ now }) => now.lines.reduce((sum, { laps }) => sum + laps, 0);
function countNegotiations() {
  const seen = { count: 0, onRequest: ({ url }) => (seen.count += Number(url.includes('negotiate'))) };
  return seen;
}

describe('when the hub misbehaves, the relay', () => {
  it('notices a silence, says how old the data is, and catches up from a new snapshot (pitfall 16)', async () => {
    const { hub, fan, pass, logged } = await startRig({ silenceMs: 500 });
    const { recording } = fan.copy;
    await hub.setFaults({ hub: 'silence' });
    pass(300);
    await until(() => fan.status.hub === 'upstreamTimeout' && fan.status.quietMs >= 500);
    expect(lapsRun(fan)).toBe(0);

    await hub.setFaults({ hub: 'none' });
    await until(() => lapsRun(fan) > 0);
    expect(fan.copy.recording).toBe(recording);
    expect(logged).toContain('The live feed has gone silent. Connecting again.');
  });

  it('mends a routine cut without a word', async () => {
    const negotiations = countNegotiations();
    const { hub, play, logged } = await startRig({}, { onRequest: negotiations.onRequest });
    await sleep(50);
    await hub.setFaults({ hub: 'cut' });
    await play(60);
    expect(negotiations.count).toBe(2);
    expect(logged).toEqual(['Connected to the live feed.']);
  });

  it('takes the silence between sessions for neither a fault nor a live session', async () => {
    const negotiations = countNegotiations();
    const live = { key: FEATURED.practice, fromMs: 86_400_000 };
    const limits = { silenceMs: 100, idleSilenceMs: 500 };
    const { fan, logged } = await startRig(limits, { live, onRequest: negotiations.onRequest });
    const [before, lines] = [negotiations.count, logged.length];
    await until(() => negotiations.count > before);
    expect(Math.max(...fan.messages.map(({ quietMs }) => quietMs ?? 0))).toBeGreaterThan(200);
    expect(fan.status).toMatchObject({ hub: 'connected', streaming: false });
    expect(logged).toHaveLength(lines);
  });

  it('skips and counts malformed frames, and loses nothing else', async () => {
    const negotiations = countNegotiations();
    const { hub, fan, play } = await startRig({}, { onRequest: negotiations.onRequest });
    await hub.setFaults({ hub: 'garbage' });
    await play(300);
    await until(() => fan.status.skipped > 100);
    expect(lapsRun(fan)).toBeGreaterThan(0);
    expect(negotiations.count).toBe(1);
  });

  it('follows no redirect', async () => {
    const asked: string[] = [];
    const hub = fastify({ forceCloseConnections: true });
    hub.addHook('onRequest', async ({ url }, reply) => asked.push(url) && reply.redirect('/elsewhere', 307));
    onTestFinished(() => hub.close());
    await startLiveRelay(await hub.listen({ host: '127.0.0.1', port: 0 }));
    await until(() => asked.length > 1);
    expect(asked).not.toContain('/elsewhere');
  });

  it('does not go back to a stale snapshot', async () => {
    const { hub, fan, play, pass } = await startRig({ firstRetryMs: 50 });
    const { recording } = fan.copy;
    await hub.setFaults({ hub: 'staleSnapshot' });
    await play(300);
    const [laps, endMs] = [lapsRun(fan), fan.copy.timeline.endMs];
    await hub.setFaults({ hub: 'cut' });
    await until(() => pass(1) ?? fan.copy.timeline.endMs > endMs + 30_000);
    expect(lapsRun(fan)).toBeGreaterThanOrEqual(laps);
    expect(fan.copy.recording).toBe(recording);
  });

  it('starts afresh when the session changes on one connection, for subscribers too (pitfall 13)', async () => {
    const { hub, play, pass, watch } = await startRig();
    const subscriber = await watch(issueToken({ plan: 'paid' }));
    await play(300);
    await hub.play({ key: FEATURED.qualifying, speed: 1000 });
    await until(() => subscriber.copy.session.key === FEATURED.qualifying && subscriber.now.lines.length > 0);
    expect(lapsRun(subscriber)).toBe(0);
    expect(subscriber.now.offsetMs).toBeLessThan(60_000);
    await until(() => pass(1) ?? subscriber.copy.timeline.positionedCars(subscriber.now.offsetMs).length > 0);
  });

  it('reports a blocked address, keeps the token and still serves the history (pitfall 22)', async () => {
    const { hub, fan, play, watch } = await startRig();
    const subscriber = await watch(issueToken({ plan: 'paid' }));
    await play(300);
    await until(() => subscriber.access === 'granted');
    await hub.setFaults({ hub: '403' });
    await hub.setFaults({ hub: 'cut' });
    await until(() => fan.status.hub === 'addressBlocked');
    await sleep(100);
    expect(subscriber.access).toBe('granted');
    expect((await (await watch()).rewindTo(30_000)).lines).toEqual(fan.copy.timeline.at(30_000).lines);
  });
});
