import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DEMO_YEAR, FEATURED } from '../../stand-in/demo/identity';
import { issueToken } from '../../stand-in/tokens';
import { chunkIndexAt } from '../../timing/replay/chunk';
import { startRelay } from '../server';
import { HubLink } from './HubLink';
import { LIVE_LIMITS } from './limits';
import { startHeldHub, startRig, until } from './testing/liveRig';
import { TestViewer } from './testing/TestViewer';

const paid = (lifetimeS?) => issueToken({ plan: 'paid', lifetimeS });
const RUNNING = { live: { key: FEATURED.practice, fromMs: 60_000 } };
const settled = (...viewers) => until(() => viewers.every(({ access }) => access !== 'pending'));

describe("a subscriber's data", () => {
  it('reaches nobody else, live or as history, and each lock has its reason (pitfall 21)', async () => {
    const { hub, fan, play, watch } = await startRig({}, RUNNING);
    const token = paid();
    const [phone, tablet, free] = await Promise.all([token, token, issueToken({ plan: 'free' })].map(watch));
    await settled(phone, tablet, free);
    expect(hub.status().connections).toEqual({ anonymous: 1, free: 1, paid: 1 });
    await play(200);

    const [lateFan, forger, neighbour] = await Promise.all([undefined, `${token}x`, paid()].map(watch));
    await settled(forger, neighbour);
    const access = [phone, tablet, neighbour, free, forger, fan].map((viewer) => viewer.access);
    expect(access).toEqual(['granted', 'granted', 'granted', 'withheld', 'refused', undefined]);
    for (const viewer of [fan, lateFan, free, forger]) expect(await viewer.gatedItems()).toBe(0);
    expect((await tablet.fetchChunk(1)).positions.times.length).toBeGreaterThan(100);
    expect((await neighbour.fetchChunk(1)).positions.times).toEqual([]);
    expect(await phone.gatedItems()).toBeGreaterThan(1000);
  });

  it('is in the welcome that viewers with its token share, and in no other', async () => {
    const { play, watch } = await startRig({ tickMs: 3_600_000 }, RUNNING);
    const token = paid();
    const phone = await watch(token);
    await settled(phone);
    await until(() => phone.copy.timeline.positionedCars(0).length > 0);
    const welcomeOf = ({ messages }) => messages.find(({ type }) => type === 'welcome');
    const welcome = welcomeOf(await watch(token));
    const nextMinute = chunkIndexAt(welcome.durationMs) + 1;
    const samples = ({ copy }, minute = nextMinute) => copy.timeline.getChunk(minute)?.positions.times;
    await play(150);
    await until(() => samples(phone, nextMinute + 1)?.length);

    const [tablet, lateFan] = [await watch(token), await watch()];
    await until(() => samples(tablet) && samples(lateFan));
    expect(welcomeOf(tablet)).toEqual(welcome);
    expect(samples(tablet).length).toBeGreaterThan(100);
    expect(samples(tablet)).toEqual(samples(phone));
    expect(await lateFan.gatedItems()).toBe(0);
  });

  it('stops coming when its last viewer leaves, and is still there on return', async () => {
    const { hub, play, watch } = await startRig({}, RUNNING);
    const token = paid();
    const [phone, tablet] = await Promise.all([token, token].map(watch));
    await settled(phone, tablet);
    phone.socket.close();
    await phone.closed;
    await play(100);
    await until(() => tablet.copy.timeline.positionedCars(70_000).length > 0);
    tablet.socket.close();
    await until(() => hub.status().connections.paid === 0);
    expect((await (await watch(token)).fetchChunk(0)).cars.times.length).toBeGreaterThan(100);
  });

  it.each([
    ['expires', 1, () => vi.setSystemTime(Date.now() + 100)],
    ['is refused', 60, (hub) => hub.setFaults({ hub: '401' }).then(() => hub.setFaults({ hub: 'cut' }))],
  ])('goes when the token %s mid-session, while timing goes on', async (_, lifetimeS, endToken) => {
    const { hub, play, watch } = await startRig({}, RUNNING);
    const viewer = await watch(paid(lifetimeS));
    await settled(viewer);
    await endToken(hub);
    await until(() => viewer.access === 'refused' && hub.status().connections.paid === 0);
    expect((await viewer.fetchChunk(0)).positions.times).toEqual([]);
    const { endMs } = viewer.copy.timeline;
    await play(60);
    await until(() => viewer.copy.timeline.endMs > endMs + 30_000);
  });

  it('is reported as withheld when the hub silently ignores the token', async () => {
    const { hub, watch } = await startRig({}, RUNNING);
    await hub.setFaults({ hub: 'ignoreTokens' });
    const viewer = await watch(paid());
    await settled(viewer);
    expect(viewer.access).toBe('withheld');
  });
});

describe('a token', () => {
  it('is refused by a 403 that spares anonymous callers', async () => {
    const agents = new Set();
    const hub = createServer(({ headers }, response) => {
      agents.add(headers['user-agent']);
      response.writeHead(headers.authorization ? 403 : 200).end();
    });
    await once(hub.listen(0, '127.0.0.1'), 'listening');
    const faults = [];
    const limits = { ...LIVE_LIMITS, firstRetryMs: 1 };
    const options = { origin: `http://127.0.0.1:${hub.address().port}`, token: paid(), topics: [], limits };
    const link = new HubLink(options, { onFault: (fault) => faults.push(fault) });
    await until(() => faults.length >= 2);
    link.close();
    hub.close();
    expect(faults.slice(0, 2)).toEqual(['addressBlocked', 'tokenRefused']);
    expect([...agents]).toEqual([expect.stringMatching(/^live-f1-timing\//)]);
  });

  it("goes upstream as a header, and into no address, message, log or file of the relay's", async () => {
    const [requests, logged] = [[], []];
    const keep = (line) => logged.push(line);
    for (const method of ['log', 'info', 'warn', 'error']) vi.spyOn(console, method).mockImplementation(keep);
    onTestFinished(() => void vi.restoreAllMocks());
    const { hub } = await startHeldHub({ ...RUNNING, archiveNeedsToken: true, onRequest: (one) => requests.push(one) });
    const dataDir = await mkdtemp(join(tmpdir(), 'live-token-'));
    onTestFinished(() => rm(dataDir, { recursive: true }));
    const log = { info: keep, warn: keep };
    const relay = await startRelay({ dataDir, upstream: hub.origin, log, liveLimits: { firstRetryMs: 2 } });
    const token = paid();
    const viewer = await new TestViewer(relay.origin, token).welcomed();
    await settled(viewer);
    const ask = async (path) => {
      const headers = { authorization: `Bearer ${token}` };
      return (await fetch(`${relay.origin}/api/seasons/${DEMO_YEAR}/${path}`, { headers })).json();
    };
    expect((await ask('archive')).sessions).not.toEqual([]);
    // The host answers 403 for a clip that is not there yet, which is neither a ban nor a refusal (pitfall 23).
    expect((await ask(`sessions/${FEATURED.practice}/radio/TeamRadio/late.mp3`)).code).toBe('notPublished');
    await hub.setFaults({ hub: '401' });
    await hub.setFaults({ hub: 'cut' });
    await until(() => viewer.access === 'refused');
    await relay.close();

    const entries = await readdir(dataDir, { recursive: true, withFileTypes: true });
    const files = entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => join(parentPath, name));
    const contents = await Promise.all(files.map((file) => readFile(file, 'latin1')));
    const carriers = requests.filter((request) => request.token === token).map(({ url }) => url.split('?')[0]);
    expect(carriers).toEqual(expect.arrayContaining(['/signalrcore/negotiate', '/signalrcore']));
    expect(Math.min(files.length, logged.length)).toBeGreaterThan(0);
    const everything = JSON.stringify([files, contents, logged, viewer.messages, requests.map(({ url }) => url)]);
    for (const part of token.split('.').slice(1)) expect(everything).not.toContain(part);
  });
});
