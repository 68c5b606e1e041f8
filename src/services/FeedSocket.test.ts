import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { CLOSE_CODES } from '../../timing/live/protocol';
import { FeedSocket } from './FeedSocket';

const STATUS = { type: 'status', hub: 'connected', streaming: true, quietMs: 0, skipped: 0 };
let sockets;
let links;
let feed;
const last = () => sockets.at(-1);
const hear = (message) => last().onmessage({ data: JSON.stringify(message) });

beforeEach(async () => {
  vi.useFakeTimers({ now: 0 });
  [sockets, links] = [[], []];
  vi.stubGlobal(
    'WebSocket',
    class {
      madeAt = Date.now();
      send = vi.fn();
      close = vi.fn();
      constructor(public url) {
        sockets.push(this);
      }
    },
  );
  feed = new FeedSocket('ws://relay/api/live', {
    token: async () => 'secret',
    onMessage() {},
    onLink: (link) => links.push(link),
  });
  feed.connect();
  await vi.advanceTimersByTimeAsync(0);
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

describe('the live socket', () => {
  it('sends the token in its first message, not in its address', () => {
    last().onopen();
    expect(last().url).toBe('ws://relay/api/live');
    expect(JSON.parse(last().send.mock.calls[0][0])).toEqual({ type: 'hello', version: 1, token: 'secret' });
  });

  it('retries after 10 s, backing off to 60 s', async () => {
    for (let attempt = 0; attempt < 5; attempt++) {
      last().onclose({ code: 1006 });
      await vi.advanceTimersToNextTimerAsync();
    }
    expect(sockets.map(({ madeAt }) => madeAt / 1000)).toEqual([0, 10, 30, 70, 130, 190]);
    expect(new Set(links)).toEqual(new Set(['noConnection']));
  });

  it('connects at once when the network returns, but leaves a flowing feed alone', async () => {
    last().onclose({ code: 1006 });
    feed.wake();
    await vi.advanceTimersByTimeAsync(0);
    hear(STATUS);
    feed.wake();
    await vi.advanceTimersByTimeAsync(0);
    expect(sockets).toHaveLength(2);
    expect(links).toEqual(['noConnection', 'open']);
  });

  it('gives up on a connection that has gone silent', async () => {
    hear(STATUS);
    await vi.advanceTimersByTimeAsync(8001);
    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
  });

  it.each([
    ['relayFull', () => last().onclose({ code: CLOSE_CODES.relayFull })],
    ['otherVersion', () => hear({ type: 'batches', batches: [{}] })],
  ])('reports %s', (link, happen) => {
    happen();
    expect(links).toEqual([link]);
  });

  it('stays closed', async () => {
    feed.connect();
    feed.close();
    await vi.advanceTimersByTimeAsync(120_000);
    expect(sockets).toHaveLength(1);
  });
});
