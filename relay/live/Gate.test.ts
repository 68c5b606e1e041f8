import { once } from 'node:events';
import { describe, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';
import { issueToken } from '../../stand-in/tokens';
import { CLOSE_CODES } from '../../timing/live/protocol';
import { MAX_HELLO_BYTES } from './limits';
import { startRig, until } from './testing/liveRig';
import { TestViewer } from './testing/TestViewer';
import { Viewer } from './Viewer';

const HELLO = JSON.stringify({ type: 'hello', version: 1 });
const TOO_BIG = 1009;
const paid = () => issueToken({ plan: 'paid' });

async function closeCodeAfter(url, messages, options?) {
  const socket = new WebSocket(url, options);
  await once(socket, 'open');
  for (const message of messages) socket.send(message);
  return (await once(socket, 'close'))[0];
}

describe("the live socket's door", () => {
  it('turns away all but one proper hello, and foreign pages, while others watch on', async () => {
    const { origin, play } = await startRig();
    const url = `${origin}/api/live`;
    for (const messages of [['{'], ['null'], ['['.repeat(4000) + ']'.repeat(4000)], Array(1000).fill(HELLO)]) {
      expect(await closeCodeAfter(url, messages)).toBe(CLOSE_CODES.badMessage);
    }
    expect(await closeCodeAfter(url, ['x'.repeat(MAX_HELLO_BYTES + 1)])).toBe(TOO_BIG);
    expect(await closeCodeAfter(url, [HELLO.replace('1', '2')])).toBe(CLOSE_CODES.otherVersion);
    expect(await closeCodeAfter(`${url}/demo`, [HELLO])).toBe(CLOSE_CODES.noHub);
    for (const headers of [
      { origin: 'https://elsewhere.example' },
      { origin: 'null' },
      { host: 'elsewhere.example' },
    ]) {
      await expect(closeCodeAfter(url, [HELLO], { headers })).rejects.toThrow('403');
    }
    await play(30);
  });

  it('lets go of a socket that never says hello, and of one that answers no ping', async () => {
    const { origin } = await startRig({ helloMs: 500, pingMs: 300 });
    const url = `${origin}/api/live`;
    const codes = await Promise.all([closeCodeAfter(url, []), closeCodeAfter(url, [HELLO], { autoPong: false })]);
    expect(codes).toEqual([CLOSE_CODES.badMessage, 1006]);
  });

  it('takes only so many viewers and accounts, and frees their places', async () => {
    const { origin, watch } = await startRig({ viewers: 3, tokens: 1 });
    const first = await watch(paid());
    expect((await watch(paid())).access).toBe('tooManyAccounts');
    expect(await new TestViewer(origin).closed).toBe(CLOSE_CODES.relayFull);
    first.socket.close();
    await first.closed;
    expect((await watch(paid())).access).not.toBe('tooManyAccounts');
  });

  it('does not pass a burst of sign-ins on to the hub', async () => {
    const { hub, watch } = await startRig({ tokenBurst: 2, tickMs: 3_600_000 });
    const viewers = await Promise.all([paid(), paid(), paid(), paid()].map(watch));
    await until(() => viewers.filter(({ access }) => access === 'pending').length <= 2);
    expect(hub.status().connections.paid).toBe(2);
  });

  it('gives those who share a welcome all that has happened since it was made', async () => {
    const { fan, play, watch } = await startRig({ tickMs: 3_600_000 });
    await watch();
    await play(200);
    const latecomer = await watch();
    await vi.waitFor(() => expect({ ...latecomer.now }).toEqual({ ...fan.now }));
  });

  it('drops a viewer who cannot keep up, rather than buffer for it', () => {
    const socket = { bufferedAmount: 0, terminate: vi.fn(), send: (text) => (socket.bufferedAmount += text.length) };
    const viewer = new Viewer(socket, 1000);
    for (let message = 0; message < 100; message++) viewer.write(Buffer.alloc(400));
    expect(socket.bufferedAmount).toBe(1200);
    expect(socket.terminate).toHaveBeenCalled();
  });
});
