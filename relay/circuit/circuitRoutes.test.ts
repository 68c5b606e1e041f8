import Fastify from 'fastify';
import { expect, it, vi } from 'vitest';
import { furthestApart } from '../../timing/circuit/testing/reference';
import { PEANUT, simulateLaps } from '../../timing/circuit/testing/simulatedLaps';
import { Failure, FAILURE_STATUS } from '../../timing/model/failure';
import { Timeline } from '../../timing/replay/Timeline';
import { circuitRoutes } from './circuitRoutes';

function recording({ stop = false } = {}) {
  const { laps, samples } = simulateLaps(PEANUT, { laps: 3 });
  const timeline = new Timeline();
  timeline.addJournal(laps.map((lap) => [lap.offsetMs, 'lap', { ...lap, pitted: stop && lap.lap > 1 }]));
  const lastMs = laps[2].offsetMs - laps[2].timeMs!;
  const pitStop: any = { driverNumber: '1', number: 1, offsetMs: lastMs - 5000, durationS: 10 };
  if (stop) timeline.addJournal([[lastMs, 'pitStop', pitStop]]);
  for (const { offsetMs, x, y, z } of samples) {
    const inLane = stop && Math.abs(offsetMs - lastMs) < 4000;
    const readings = { 1: [x + (inLane ? 200 : 0), y, z, 1].map(Math.round) };
    timeline.append({ offsetMs, journal: [], lines: [], cars: [], positions: [[offsetMs, readings]] });
  }
  return timeline;
}

/** Sessions are at circuit 7 unless they say otherwise; one without a timeline has no positions. */
function relayWith(sessions: any[], stored = new Map()) {
  const find = (season, key) => {
    const session = sessions.find((other) => other.season === season && other.key === key);
    if (session?.failure) throw new Failure(session.failure, 'Refused');
    if (!session) throw new Failure('unknown', 'No such session');
    return session;
  };
  const manifest = vi.fn(async (season, key) => {
    const { timeline, circuitKey = 7 } = find(season, key);
    const topics = timeline ? ['positions'] : [];
    return { session: { circuitKey }, topics, journal: timeline?.journal ?? [], durationMs: timeline?.endMs ?? 0 };
  });
  const app = Fastify();
  app.setErrorHandler(({ code, message }: Failure, _request, reply) =>
    reply.code(FAILURE_STATUS[code]).send({ code, message }),
  );
  app.register(circuitRoutes, {
    sources: { of: (season) => ({ scope: season === 'demo' ? 'demo' : 'real' }) },
    catalogue: {
      archivedSessions: async (season) =>
        sessions
          .filter((session) => session.season === season)
          .map((session) => ({ circuitKey: 7, type: 'race', ...session })),
    },
    replays: { manifest, chunk: async (season, key, index) => find(season, key).timeline.getChunk(index) },
    store: { read: async (key) => stored.get(key) ?? null, write: async (key, value) => void stored.set(key, value) },
  } as any);
  const get = async (query) => (await app.inject(`/api/circuits/${query}`)).json();
  return { get, stored, prepared: () => manifest.mock.calls.map(([, key]) => key) };
}

const timeline = recording();

it('draws from the session being opened, once for all who ask, and keeps it', async () => {
  const relay = relayWith([
    { season: 2025, key: 1, type: 'qualifying', timeline },
    { season: 2025, key: 2, timeline },
  ]);
  const [layout] = await Promise.all([relay.get('7?year=2025&session=2'), relay.get('7?year=2025&session=2')]);
  expect(furthestApart(layout.points, PEANUT)).toBeLessThan(8);
  expect(relay.prepared()).toEqual([2]);

  const restarted = relayWith([], relay.stored);
  expect(await restarted.get('7?year=2025&session=2')).toEqual(layout);
  expect(restarted.prepared()).toEqual([]);
});

it('borrows from another session there, qualifying first', async () => {
  const relay = relayWith([
    { season: 2025, key: 1 },
    { season: 2025, key: 2, timeline },
    { season: 2025, key: 3, type: 'qualifying', circuitKey: 8, timeline },
    { season: 2025, key: 4, type: 'qualifying', timeline },
  ]);
  expect(await relay.get('7?year=2025&session=1')).toMatchObject({ circuitKey: 7, borrowed: false });
  expect(relay.prepared()).toEqual([1, 4]);
});

it("borrows from the nearest year, until the year's own laps exist", async () => {
  const sessions = [
    { season: 2019, key: 1, timeline },
    { season: 2024, key: 2, timeline },
  ];
  const relay = relayWith(sessions);
  expect(await relay.get('7?year=2025')).toMatchObject({ borrowed: true });
  sessions.push({ season: 2025, key: 3, timeline });
  expect(await relay.get('7?year=2025')).toMatchObject({ borrowed: false });
  expect(relay.prepared()).toEqual([2, 3]);
});

it('borrows nothing for a year that has no season', async () => {
  const relay = relayWith([{ season: 2025, key: 1, timeline }]);
  expect(await relay.get('7?year=1950')).toEqual({ code: 'unknown', message: expect.stringContaining('no 1950') });
});

it('gains a pit lane from a later session', async () => {
  const relay = relayWith([
    { season: 2025, key: 1, timeline },
    { season: 2025, key: 2, timeline: recording({ stop: true }) },
  ]);
  expect(await relay.get('7?year=2025&session=1')).toMatchObject({ pitLane: [] });
  expect(await relay.get('7?year=2025&session=2')).toMatchObject({ pitLaneMeasured: true });
  expect(await relay.get('7?year=2025&session=1')).toMatchObject({ pitLaneMeasured: true });
});

it('never takes a circuit from the wrong place, or mixes the demo with real years', async () => {
  const relay = relayWith([
    { season: 2025, key: 1, circuitKey: 8, timeline },
    { season: 'demo', key: 2, timeline },
  ]);
  expect(await relay.get('7?year=demo')).toMatchObject({ circuitKey: 7 });
  expect(await relay.get('7?year=2025&session=1')).toMatchObject({ code: 'notPublished' });
  expect(await relay.get('8?year=demo')).toMatchObject({ code: 'notPublished' });
});

it('prepares only a few sessions for one request, and not the same ones again', async () => {
  const relay = relayWith(Array.from({ length: 8 }, (_, key) => ({ season: 2025, key })));
  await relay.get('7?year=2025');
  expect(relay.prepared()).toHaveLength(6);
  await relay.get('7?year=2025');
  expect(relay.prepared()).toHaveLength(8);
});

it('passes on a refusal, unless another year is already stored', async () => {
  const relay = relayWith([
    { season: 2025, key: 1, failure: 'signInNeeded' },
    { season: 2024, key: 2, timeline },
  ]);
  expect(await relay.get('7?year=2025')).toMatchObject({ code: 'signInNeeded' });
  await relay.get('7?year=2024');
  expect(await relay.get('7?year=2025')).toMatchObject({ borrowed: true });
});

it.each([
  ['monza?year=2025', 'circuit'],
  ['7?year=last', 'season'],
  ['7?year=2025&session=x', 'session'],
])('refuses %s', async (query, cause) => {
  expect(await relayWith([]).get(query)).toEqual({ code: 'badRequest', message: expect.stringContaining(cause) });
});
