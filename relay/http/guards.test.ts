import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import type { Limits } from '../limits';
import { startRelay, type Relay } from '../server';
import { newFolder } from '../testing/smallArchive';

const SCRIPT = `index-${'a'.repeat(32)}.js`;
const webDir = newFolder();
writeFileSync(join(webDir, 'index.html'), 'the app');
writeFileSync(join(webDir, SCRIPT), 'run()');
writeFileSync(join(webDir, `${SCRIPT}.gz`), gzipSync('run()'));
writeFileSync(join(webDir, '../private.txt'), 'private');

const start = (limits?: Partial<Limits>) =>
  startRelay({ demo: true, dataDir: newFolder(), webDir, allowedHosts: ['timing.test'], limits });

let relay: Relay;
beforeAll(async () => void (relay = await start()));
afterAll(() => relay.close());

/** Unlike `fetch`, it sends any header and path as they are. */
async function ask(path: string, headers = {}, { origin } = relay, method = 'GET', body?: string) {
  const [answer] = await once(request(origin, { path, headers, method, agent: false }).end(body), 'response');
  return { status: answer.statusCode, headers: answer.headers, body: await text(answer) };
}

async function limitedTo(limits: Partial<Limits>) {
  const limited = await start(limits);
  onTestFinished(limited.close);
  return { ...limited, connect: () => connect(Number(new URL(limited.origin).port), '127.0.0.1') };
}

it.each<[object, number]>([
  [{ host: 'localhost:8080' }, 200],
  [{ host: '192.168.1.20:8080', origin: 'http://192.168.1.20:8080' }, 200],
  [{ host: 'Timing.Test' }, 200],
  [{ origin: 'http://localhost:8081' }, 200],
  [{ 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'document', referer: 'https://forum.test/' }, 200],
  [{ host: 'foreign.test' }, 403],
  [{ host: '127.0.0.1.foreign.test' }, 403],
  [{ host: 'foreign.test@localhost' }, 403],
  [{ origin: 'https://foreign.test' }, 403],
  [{ origin: 'http://localhost.foreign.test' }, 403],
  [{ origin: 'null' }, 403],
  [{ host: '192.168.1.20', origin: 'http://192.168.1.99' }, 403],
  [{ 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'audio' }, 403],
])('a request with %j gets %i', async (headers, status) => {
  for (const path of ['/healthz', '/']) {
    const answer = await ask(path, headers);
    expect(answer.status).toBe(status);
    if (status === 200) continue;
    expect(JSON.parse(answer.body).code).toBe('foreignOrigin');
    expect(answer.headers).not.toHaveProperty('access-control-allow-origin');
  }
});

it.each(['/', '/healthz', '/api/nothing'])('%s has the security headers', async (path) => {
  const { headers } = await ask(path);
  const policy = headers['content-security-policy'].split(';');
  expect(policy).toEqual(expect.arrayContaining(["script-src 'self'", "connect-src 'self'", "frame-ancestors 'none'"]));
  expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
});

it('the web app answers its links, keeps hashed files for good, and serves nothing outside its folder', async () => {
  const page = await ask('/replay/2026/11240?at=00:46:41.500');
  expect([page.body, page.headers['cache-control']]).toEqual(['the app', 'no-cache']);
  const { headers } = await ask(`/${SCRIPT}`, { 'accept-encoding': 'gzip' });
  expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': expect.stringContaining('immutable') });
  const missing = await ask(`/gone-${SCRIPT}`);
  expect([missing.status, missing.headers['cache-control']]).toEqual([404, 'no-store']);
  for (const path of ['/../private.txt', '/..%2Fprivate.txt', '/%2e%2e/private.txt']) {
    expect((await ask(path)).status).toBeOneOf([400, 404]);
  }
});

it('requests past the limits of rate and size are refused', async () => {
  const limited = await limitedTo({ requests: 2, rateWindowMs: 600_000 });
  const large = await ask('/healthz', { 'content-type': 'text/plain' }, limited, 'POST', 'x'.repeat(20_000));
  const [second, third] = [await ask('/healthz', {}, limited), await ask('/healthz', {}, limited)];
  expect([large.status, second.status, third.status]).toEqual([413, 200, 429]);
  expect([third.headers['retry-after'], third.body]).toEqual([
    expect.any(String),
    expect.stringContaining('limit of 2'),
  ]);
});

it('a connection past the limit is dropped', async () => {
  const limited = await limitedTo({ connections: 1 });
  const first = limited.connect();
  first.write('GET /healthz HTTP/1.1\r\nHost: localhost\r\n\r\n');
  await once(first, 'data');
  await expect(ask('/healthz', {}, limited)).rejects.toMatchObject({ code: expect.stringMatching(/ECONNRESET|EPIPE/) });
});

it('a request that never arrives whole is dropped', async () => {
  const slow = (await limitedTo({ requestMs: 90 })).connect();
  slow.write('GET /healthz HTTP/1.1\r\n');
  expect(await text(slow)).toContain('408');
});

it('lets no cache keep a request that holds a token', async () => {
  expect((await ask('/healthz')).headers['cache-control']).toBe('no-cache');
  expect((await ask(`/${SCRIPT}`, { authorization: 'Bearer a.b.c' })).headers['cache-control']).toBe('no-store');
});
