import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { EDGE_LAG_MS } from '../../timing/live/LiveEdge';
import { chunkIndexAt, emptyChunk, encodeChunk } from '../../timing/replay/chunk';
import { positionReading } from '../../timing/replay/readings';
import { useLiveStore } from '../store/useLiveStore';
import { setPreferences } from '../store/usePreferencesStore';
import { useReplayStore } from '../store/useReplayStore';
import { LiveSession } from './LiveSession';
import { player } from './player';
import { playhead } from './playhead';

const relay = vi.hoisted(() => ({ send: null }));
vi.mock('@react-native-async-storage/async-storage', () => ({ default: { setItem() {} } }));
vi.mock('./subscription', () => ({}));
vi.mock('./relayHttp', () => ({ fetchBytes: async (path) => encodeChunk(emptyChunk(Number(path.split('/').at(-1)))) }));
vi.mock('./FeedSocket', () => ({
  FeedSocket: class {
    constructor(_url, { onMessage }) {
      relay.send = (message) => onMessage(message, null);
    }
    connect() {}
    close() {}
  },
}));

const FRAME_MS = 100;
let session;
let feedMs;
let streaming;
let hidden;
const live = () => useLiveStore.getState();
const shown = () => useReplayStore.getState().state;
const behindS = () => Math.round((feedMs - EDGE_LAG_MS - playhead.offsetMs) / 1000);
const status = () => relay.send({ type: 'status', hub: 'connected', streaming, quietMs: 0 });

function welcome(recording, durationMs, { key = 1, phase = 'Started' } = {}) {
  feedMs = durationMs;
  status();
  const chunks = [Buffer.from(encodeChunk(emptyChunk(chunkIndexAt(durationMs)))).toString('base64')];
  // Years away from this device's clock (pitfall 15).
  const header = { key, start: '2019-09-08T13:00:00Z' };
  const journal = [[0, 'phase', phase]];
  relay.send({ type: 'welcome', recording, session: header, durationMs, nowMs: durationMs, journal, chunks });
}

function feed(happenings = {}, positions = []) {
  const journal = Object.entries(happenings).map((entry) => [feedMs, ...entry]);
  relay.send({ type: 'batches', batches: [{ offsetMs: feedMs, journal, lines: [], positions, cars: [] }] });
  status();
}
const fix = () => [[feedMs, { 1: positionReading(1, 1, 1, false) }]];

async function run(seconds) {
  for (let second = 0; second < seconds; second++) {
    await vi.advanceTimersByTimeAsync(1000);
    feedMs += 1000;
    feed();
  }
}

beforeEach(() => {
  vi.useFakeTimers();
  const requestFrame = (draw) => setTimeout(() => (hidden ? requestFrame(draw) : draw()), FRAME_MS);
  vi.stubGlobal('requestAnimationFrame', requestFrame);
  [streaming, hidden] = [true, false];
  setPreferences({ tvDelayS: 0 });
  session = new LiveSession('real', 'http://relay');
});
afterEach(async () => {
  session.close();
  await vi.advanceTimersByTimeAsync(FRAME_MS);
  vi.useRealTimers();
});

describe('the TV delay', () => {
  it('holds back flags, messages and cars alike, to the second (pitfall 14)', async () => {
    welcome('a', 600_000);
    setPreferences({ tvDelayS: 45 });
    await run(1);
    feed({ trackStatus: { label: 'SCDeployed' }, message: { text: 'SAFETY CAR DEPLOYED' } }, fix());
    const { timeline } = useReplayStore.getState().source;
    const seen = () => [shown().trackStatus, shown().messages[0], timeline.positionAt('1', playhead.offsetMs)];

    await run(44 + EDGE_LAG_MS / 1000);
    player.seek(Infinity);
    expect(seen().map(Boolean)).toEqual([false, false, false]);
    expect(live().carsInS).toBeGreaterThan(0);
    await run(2);
    expect(seen().map(Boolean)).toEqual([true, true, true]);
    expect(live().carsInS).toBe(0);
  });

  it('delays the clock too, and the end of the session (pitfall 13)', async () => {
    setPreferences({ tvDelayS: 30 });
    welcome('a', 600_000);
    feed({ countdown: { remainingMs: 60_000, sinceMs: feedMs, running: true } });
    await run(60);
    streaming = false;
    feed({ phase: 'Ends' });
    await vi.advanceTimersByTimeAsync(EDGE_LAG_MS + 500);
    expect([shown().clock.remaining, live().playedOut]).toEqual([30_000, false]);
    await vi.advanceTimersByTimeAsync(31_000);
    expect([shown().phase, live().playedOut, useReplayStore.getState().playing]).toEqual(['Ends', true, false]);
  });

  it('shows nothing until the TV reaches the start of the recording', async () => {
    setPreferences({ tvDelayS: 60 });
    welcome('a', 40_000 + EDGE_LAG_MS);
    await run(10);
    expect([shown(), live().waitS]).toEqual([null, 10]);
    await run(11);
    expect(behindS()).toBe(60);
  });
});

describe('following live', () => {
  it('pauses, rewinds, goes back to live, and catches up after the background', async () => {
    welcome('a', 600_000);
    await run(1);
    player.pause();
    await run(20);
    player.skip(-200_000);
    player.play();
    await run(5);
    expect([behindS(), live().following]).toEqual([220, false]);

    session.backToLive();
    hidden = true;
    await run(120);
    hidden = false;
    await run(1);
    expect([behindS(), live().following]).toEqual([0, true]);
  });

  it('keeps its place through a reconnection and a restart of the relay', async () => {
    welcome('a', 600_000);
    await run(1);
    player.pause();
    const { offsetMs } = playhead;
    await run(30);
    welcome('a', feedMs);
    welcome('b', 0);
    await run(100);
    expect([playhead.offsetMs, useReplayStore.getState().playing]).toEqual([offsetMs, false]);

    player.play();
    await run(40);
    expect(playhead.offsetMs).toBeLessThan(10_000);
    session.backToLive();
    await run(1);
    expect(behindS()).toBe(0);
  });

  it('takes up the result when the relay restarts after the finish', async () => {
    welcome('a', 600_000);
    await vi.advanceTimersByTimeAsync(10_000);
    streaming = false;
    welcome('b', 0, { phase: 'Finalised' });
    expect(shown().phase).toBe('Finalised');
  });

  it('stays off air while a finished session trickles on, and opens the next by itself', async () => {
    streaming = false;
    welcome('a', 600_000, { phase: 'Finalised' });
    await run(5);
    expect(shown()).toBeNull();
    streaming = true;
    welcome('b', 0, { key: 2 });
    await run(5);
    expect([useReplayStore.getState().source.header.key, behindS()]).toEqual([2, 0]);
  });
});
