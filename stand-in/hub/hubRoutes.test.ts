import { once } from 'node:events';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { readPastedToken } from '../../timing/live/token';
import { startStandIn } from '../server';
import { issueToken } from '../tokens';

let standIn;
const post = (path, headers?) => fetch(standIn.origin + path, { method: 'POST', headers, redirect: 'manual' });
beforeAll(async () => void (standIn = await startStandIn()));
afterAll(() => standIn.close());

describe("the stand-in's hub", () => {
  const NEGOTIATE = '/signalrcore/negotiate?negotiateVersion=1';

  it("lets a socket in only with the load balancer's cookie", async () => {
    const answer = await post(NEGOTIATE);
    const url = `${standIn.origin}/signalrcore?id=${(await answer.json()).connectionToken}`;
    await expect(once(new WebSocket(url), 'open')).rejects.toThrow('404');

    const socket = new WebSocket(url, { headers: { cookie: answer.headers.getSetCookie()[0].split(';')[0] } });
    await once(socket, 'open');
    socket.send('{"protocol":"json","version":1}\x1e');
    expect(String((await once(socket, 'message'))[0])).toBe('{}\x1e');
  });

  it('negotiates by POST only, and not with an expired token', async () => {
    expect((await fetch(standIn.origin + NEGOTIATE)).status).toBe(405);
    const authorization = `Bearer ${issueToken({ plan: 'paid', lifetimeS: -1 })}`;
    expect((await post(NEGOTIATE, { authorization })).status).toBe(401);
  });
});

describe("the stand-in's sign-in", () => {
  it.each([
    ['paid', true, 5760],
    ['free', false, 5760],
    ['short', true, 1],
  ])('hands over a %s token in its cookie', async (account, paid, minutes) => {
    const { headers } = await post(`/sign-in?account=${account}&redirect_uri=/settings`);
    const { token } = readPastedToken(headers.get('set-cookie'), Date.now());
    expect([token.paid, Math.round((token.expiresAt - Date.now()) / 60_000)]).toEqual([paid, minutes]);
    expect(headers.get('location')).toBe('/settings');
  });

  it('returns to no other host', async () => {
    expect((await post('/sign-in?account=paid&redirect_uri=//elsewhere.example')).status).toBe(400);
  });
});
