import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startStandIn } from '../../stand-in/server';
import { issueToken } from '../../stand-in/tokens';
import { CHUNK_PARTS, decodeChunk } from '../../timing/replay/chunk';
import { describeMoment } from '../../timing/replay/describe';
import { replayManifestSchema } from '../../timing/replay/manifest';
import { packed, scriptedStreams, utcAt } from '../../timing/testing/feedScript';
import { timelineOf } from '../../timing/testing/sharedData';
import { startRelay, type Relay, type RelayOptions } from '../server';
import { CLIP, newFolder, samplesAt, SESSION_CALLS, SMALL_RACE, smallArchive } from '../testing/smallArchive';
import { decodePart, jobFor, joinSession } from './decodeParts';

// Threads that start from source take seconds. The commands' tests run them, from the build.
const decode = vi.hoisted(() => vi.fn());
vi.mock('./decodeOnThreads', () => ({ decodeOnThreads: decode }));
decode.mockImplementation((files, header) =>
  joinSession(CHUNK_PARTS.map((part) => decodePart(jobFor(part, files, header)))),
);

const call = ({ origin }: Relay, path: string, headers = {}) => fetch(`${origin}${SESSION_CALLS}/${path}`, { headers });
const json = async (...args: Parameters<typeof call>): Promise<any> => (await call(...args)).json();

async function open(options: Partial<RelayOptions>) {
  const relay = await startRelay({ dataDir: newFolder(), ...options });
  onTestFinished(relay.close);
  decode.mockClear();
  return relay;
}

describe('a prepared session', () => {
  let relay: Relay;
  beforeAll(async () => void (relay = await startRelay({ archive: smallArchive().archive, dataDir: newFolder() })));
  afterAll(() => relay.close());

  it('is compressed for those who accept it, tagged, and its chunks never change', async () => {
    const manifest = await call(relay, 'replay');
    const { revision } = replayManifestSchema.parse(await manifest.json());
    expect(Object.fromEntries(manifest.headers)).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'no-cache',
    });
    expect((await call(relay, 'replay', { 'if-none-match': manifest.headers.get('etag') })).status).toBe(304);

    const chunk = await call(relay, `replay/${revision}/chunks/1`);
    const plain = await call(relay, `replay/${revision}/chunks/1`, { 'accept-encoding': 'identity' });
    expect(chunk.headers.get('cache-control')).toContain('immutable');
    expect([chunk, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
    expect(new Uint8Array(await plain.arrayBuffer())).toEqual(new Uint8Array(await chunk.arrayBuffer()));
  });

  it.each<[string, object]>([
    ['timing?at=00:00:39', { lines: ['1', '2', '3'].map((driverNumber) => ({ driverNumber })) }],
    ['timing', { lines: ['1', '3', '2'].map((driverNumber) => ({ driverNumber })) }],
    ['stints', { stints: [{ compound: 'SOFT', startLap: 1, isNew: true }] }],
    ['pitStops', { pitStops: [{ driverNumber: '1', lap: 2, durationS: 22 }] }],
    ['positions?at=00:01:00&window=1.5', { positions: [{ x: 59 }, { x: 60, at: '2026-05-03T12:01:00.000Z' }] }],
    ['carData?at=00:02:00&window=0.5&driver=1', { cars: [{ speed: 120, gear: 4 }] }],
    ['raceControl', { messages: [{ flag: 'GREEN', text: 'GO' }] }],
    ['radio', { radio: [{ audioPath: CLIP }] }],
    ['weather', { weather: { airTemp: 21.5 } }],
    ['trackStatus', { trackStatus: { label: 'AllClear' } }],
    ['clock?at=00:01:10', { clock: { remaining: 7_140_000, lap: 1, totalLaps: 2 } }],
  ])('gives the topic %s', async (topic, expected) => {
    expect(await json(relay, `topics/${topic}`)).toMatchObject(expected);
  });

  it('serves radio clips, whole or in ranges', async () => {
    const answers = [{}, { range: 'bytes=2-4' }, { range: 'bytes=50-' }].map(async (headers) => {
      const clip = await call(relay, `radio/${CLIP}`, headers);
      return `${clip.status} ${clip.headers.get('content-type')} ${await clip.text()}`;
    });
    expect(await Promise.all(answers)).toEqual(['200 audio/mpeg 0123456789', '206 audio/mpeg 234', '416 audio/mpeg ']);
  });

  it.each([
    ['/api/seasons/2026/sessions/3/replay', 404, 'unknown', 'no session 3'],
    ['/api/seasons/1950/sessions/2/replay', 404, 'unknown', 'no 1950 season'],
    ['/api/seasons/next/sessions/2/replay', 400, 'badRequest', '"next" is not a season'],
    ['/api/seasons/2026/sessions/two/replay', 400, 'badRequest', 'must be a whole number'],
    ['/api/seasons/%E0%A4', 400, 'badRequest', 'not a valid url'],
    ['/api/nothing', 404, 'unknown', 'no GET /api/nothing'],
    [`${SESSION_CALLS}/replay/old/chunks/0`, 404, 'unknown', 'no longer at revision old'],
    [`${SESSION_CALLS}/topics/championship`, 404, 'notPublished', 'not published for this session'],
    [`${SESSION_CALLS}/topics/gossip`, 400, 'badRequest', 'The topics are timing,'],
    [`${SESSION_CALLS}/topics/clock?at=noon`, 400, 'badRequest', 'at: Give a time'],
    [`${SESSION_CALLS}/topics/carData?window=9999`, 400, 'badRequest', 'window:'],
    [`${SESSION_CALLS}/radio/TeamRadio/none.mp3`, 404, 'notPublished', 'none.mp3'],
    [`${SESSION_CALLS}/radio/SessionInfo.jsonStream`, 400, 'badRequest', 'not an MP3'],
    [`${SESSION_CALLS}/radio/..%2F..%2Fother.mp3`, 400, 'badRequest', 'not a path inside the archive'],
  ])('answers %s with %i %s', async (path, status, code, message) => {
    const answer = await fetch(relay.origin + path);
    expect([answer.status, await answer.json()]).toEqual([status, { code, message: expect.stringContaining(message) }]);
  });
});

it.each([
  ['a whole session', SMALL_RACE],
  ['one whose samples go on after its timing', scriptedStreams('Race', [5, 70, 200].flatMap(samplesAt))],
  ['one without samples', scriptedStreams('Qualifying', [[100, 'TrackStatus', { Status: '5' }]])],
])('decoding the parts apart gives what decoding them together does, for %s', async (_, streams) => {
  const relay = await open({ archive: smallArchive(streams).archive });
  const { manifest, timeline } = timelineOf(streams);
  const { revision, session, ...served } = await json(relay, 'replay');
  expect({ ...served, session: { ...session, archivePath: null } }).toEqual(manifest);
  for (let index = 0; timeline.getChunk(index); index++) {
    const bytes = await (await call(relay, `replay/${revision}/chunks/${index}`)).arrayBuffer();
    expect(decodeChunk(new Uint8Array(bytes))).toEqual(timeline.getChunk(index));
  }
});

it('a pedal that sends nothing keeps its type in a topic and in a moment, and is named', async () => {
  const Cars = { 1: { Channels: { 0: 0, 2: 0, 3: 0, 4: 104, 5: 104 } } };
  const streams = scriptedStreams('Race', [[9, 'CarData.z', packed({ Entries: [{ Utc: utcAt(9), Cars }] })]]);
  const relay = await open({ archive: smallArchive(streams).archive });
  const { cars } = await json(relay, 'topics/carData');
  expect(cars).toMatchObject([{ throttle: 0, brake: false, noReading: ['throttle', 'brake'] }]);
  const { timeline, manifest } = timelineOf(streams);
  expect(describeMoment(timeline, manifest, 10_000).cars).toEqual(cars);
});

it("a folder's session is prepared again when its files change, and those who are playing it go on", async () => {
  const { archive, save } = smallArchive();
  const relay = await open({ archive });
  const before = await json(relay, 'replay');
  save('TrackStatus.jsonStream', '00:00:00.000{"Status":"5"}\n00:00:01.000{"Sta');
  const after = await json(relay, 'replay');
  expect([before.skippedLines, after.skippedLines, before.revision === after.revision]).toEqual([0, 1, false]);
  expect((await call(relay, `replay/${before.revision}/chunks/0`)).status).toBe(200);
});

describe("a host's session", () => {
  async function openHost(archiveNeedsToken: boolean) {
    const saved = smallArchive();
    const standIn = await startStandIn({ archive: saved.archive, archiveNeedsToken });
    onTestFinished(standIn.close);
    return { ...saved, standIn, upstream: standIn.origin };
  }

  it('is prepared once for all who ask, then replays signed out and without the host, and no token is kept', async () => {
    const { standIn, upstream } = await openHost(true);
    const [dataDir, logged, token] = [newFolder(), [] as string[], issueToken({ plan: 'free' })];
    const note = (line: string) => logged.push(line);
    const relay = await open({ upstream, dataDir, log: { info: note, warn: note } });
    const signedIn = { authorization: `Bearer ${token}` };
    expect(await json(relay, 'replay')).toMatchObject({ code: 'signInNeeded' });
    const stale = { authorization: `Bearer ${issueToken({ plan: 'free', lifetimeS: -1 })}` };
    expect(await json(relay, 'replay', stale)).toMatchObject({ code: 'tokenRefused' });

    const crowd = await Promise.all(Array.from({ length: 20 }, () => call(relay, 'replay', signedIn)));
    expect([new Set(crowd.map(({ status }) => status)), decode.mock.calls.length]).toEqual([new Set([200]), 1]);
    await call(relay, `radio/${CLIP}`, signedIn);
    await relay.close();

    await standIn.setFaults({ archive: '403' });
    const restarted = await open({ upstream, dataDir });
    expect(await json(restarted, 'replay')).toEqual(await crowd[0]!.json());
    expect(await (await call(restarted, `radio/${CLIP}`)).text()).toBe('0123456789');
    const files = readdirSync(dataDir, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
    const kept = files.map(({ parentPath, name }) => name + readFileSync(join(parentPath, name), 'latin1'));
    expect([...kept, ...logged].join()).not.toContain(token.split('.')[1]);
  });

  it('gains a topic that is published late, and keeps one that is taken down', async () => {
    vi.setSystemTime('2026-05-03T15:00:00Z');
    onTestFinished(() => void vi.useRealTimers());
    const { upstream, save, remove } = await openHost(false);
    remove('WeatherData.jsonStream');
    save('PitStopSeries.jsonStream', '\uFEFF\r\n');
    const relay = await open({ upstream, limits: { recheckMs: 0, recheckPatienceMs: 60_000 } });
    const topics = async () => (await json(relay, 'replay')).topics;
    expect([...(await topics()), ...(await topics())]).not.toContain('weather');
    expect(decode).toHaveBeenCalledOnce();

    save('WeatherData.jsonStream', SMALL_RACE.WeatherData!);
    expect(await topics()).toContain('weather');
    remove('Position.z.jsonStream');
    save('LapSeries.jsonStream', '00:00:00.000{}');
    expect(await topics()).toContain('positions');
  });

  it('opens without waiting for the host once it is days old, and still gains a late topic', async () => {
    const { upstream, save, remove } = await openHost(false);
    remove('WeatherData.jsonStream');
    const relay = await open({ upstream, limits: { recheckMs: 0, recheckPatienceMs: 60_000 } });
    const topics = async () => (await json(relay, 'replay')).topics;
    await topics();
    save('WeatherData.jsonStream', SMALL_RACE.WeatherData!);
    expect(await topics()).not.toContain('weather');
    await expect.poll(topics, { timeout: 30_000 }).toContain('weather');
  });

  it('is not kept when a download fails, and opens at the next try', async () => {
    const { standIn, upstream } = await openHost(false);
    const relay = await open({ upstream, limits: { upstreamAttempts: 1 } });
    await standIn.setFaults({ archive: 'cut', archivePath: 'CarData' });
    expect(await json(relay, 'replay')).toMatchObject({ code: 'upstreamFailed' });
    await standIn.setFaults({ archive: 'none' });
    expect((await json(relay, 'replay')).topics).toContain('carData');
  });
});
