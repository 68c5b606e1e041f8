import { once } from 'node:events';
import { renameSync, symlinkSync, writeFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startStandIn } from '../../stand-in/server';
import { issueToken } from '../../stand-in/tokens';
import { SPORT_ORIGIN } from '../access/refusal';
import { tokenMayGo } from '../access/tokenRoute';
import { LIMITS } from '../limits';
import { newFolder, SESSION_PATH, smallArchive } from '../testing/smallArchive';
import { FolderArchive } from './FolderArchive';
import { HttpArchive } from './HttpArchive';
import { readJson } from './readJson';

const LAP_COUNT = `${SESSION_PATH}LapCount.json`;
const codeOf = (reading: Promise<unknown>) => reading.then(String, (error) => error.code);

describe('a folder', () => {
  it('lists its sessions, and merges a missing keyframe from its stream, anew when that changes', async () => {
    const { archive, save } = smallArchive();
    const folder = new FolderArchive(archive);
    expect([await folder.sessionPaths(2026), await folder.sessionPaths(2025)]).toEqual([[SESSION_PATH], []]);
    expect(await readJson(folder, LAP_COUNT, null)).toEqual({ CurrentLap: 1, TotalLaps: 2 });
    save('LapCount.jsonStream', '00:00:00.000{"CurrentLap":1,"TotalLaps":9}\n00:00:01.000{"CurrentLap":2}\n00:00:0');
    expect(await readJson(folder, LAP_COUNT, null)).toEqual({ CurrentLap: 2, TotalLaps: 9 });
  });

  it('spends nothing on the holes in a list', async () => {
    const { archive, save } = smallArchive();
    save('LapCount.jsonStream', '00:00:00.000{"Laps":["a"]}\n00:00:01.000{"Laps":{"1":"b","900":"c","9000":"d"}}');
    const Laps = { 0: 'a', 1: 'b', 900: 'c', 9000: 'd' };
    expect(await readJson(new FolderArchive(archive), LAP_COUNT, null)).toEqual({ Laps });
  });

  it('finds a file whose name is in another letter case', async () => {
    const { archive, session } = smallArchive();
    renameSync(join(session, 'LapCount.jsonStream'), join(session, 'lapcount.jsonstream'));
    expect(await readJson(new FolderArchive(archive), LAP_COUNT, null)).toMatchObject({ TotalLaps: 2 });
  });

  it('reads nothing outside itself, by path or by link', async () => {
    const { archive, session } = smallArchive();
    const outside = join(newFolder(), 'private.json');
    writeFileSync(outside, '{}');
    symlinkSync(outside, join(session, 'Linked.json'));
    const folder = new FolderArchive(archive);
    expect(await folder.read(`${SESSION_PATH}Linked.json`, null)).toBeNull();
    for (const path of ['../private.json', outside, '2026/../../private.json', '2026\\..\\x', 'a\0b']) {
      expect(await codeOf(folder.read(path, null))).toBe('badRequest');
    }
  });
});

describe('index and keyframe files', () => {
  const read = (text: string) => readJson({ read: async () => Buffer.from(text) }, '2026/Index.json', null);

  it('read the same with a byte-order mark, any line ends and blank lines', async () => {
    const value = fc.oneof(fc.jsonValue({ maxDepth: 5 }), fc.constant(['\\', '"'.concat('['.repeat(50))]));
    const property = fc.asyncProperty(value, fc.constantFrom('\n', '\r\n', '\r', '\n\n'), async (index, lineEnd) => {
      const clean = JSON.stringify(index, null, 1);
      expect(await read(`\uFEFF\n${clean}\n`.replaceAll('\n', lineEnd))).toEqual(JSON.parse(clean));
    });
    await fc.assert(property, { seed: 1 });
  });

  it('are named when they are torn or nest too deep', async () => {
    await expect(read('{"Year":')).rejects.toThrow('2026/Index.json is not valid JSON');
    await expect(read('['.repeat(1e6))).rejects.toThrow('2026/Index.json nests deeper than the limit of 32 levels');
  });
});

describe('a host', () => {
  async function openHost(archiveNeedsToken = false, ownerToken?: string) {
    const tokensSeen: (string | null)[] = [];
    const onRequest = ({ token }: any) => tokensSeen.push(token);
    const standIn = await startStandIn({ archive: smallArchive().archive, archiveNeedsToken, onRequest });
    onTestFinished(standIn.close);
    return { standIn, tokensSeen, host: new HttpArchive(standIn.origin, { ownerToken }) };
  }

  async function serve(listener: RequestListener) {
    const server = createServer(listener).listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => void server.close().closeAllConnections());
    return `http://127.0.0.1:${(server.address() as any).port}`;
  }

  const [valid, owners, expired] = [600, 600, -1].map((lifetimeS) => issueToken({ plan: 'free', lifetimeS }));

  it('gets no token while it asks for none, and its 403 for a missing file means not published', async () => {
    const { host, tokensSeen } = await openHost(false, owners);
    expect(await readJson(host, LAP_COUNT, valid!)).toMatchObject({ TotalLaps: 2 });
    expect(await host.read(`${SESSION_PATH}PitStopSeries.json`, valid!)).toBeNull();
    expect(tokensSeen).toEqual([null, null]);
  });

  it.each([
    ["the viewer's token before the owner's", valid, owners, [null, valid], /TotalLaps/],
    ["the owner's for a viewer with none", null, owners, [null, owners], /TotalLaps/],
    ['nothing when nobody has one', null, undefined, [null], /signInNeeded/],
    ["a viewer's stale token", expired, owners, [null, expired], /tokenRefused/],
    ["the owner's stale token, which is not held against the viewer", null, expired, [null, expired], /signInNeeded/],
  ])('after a 401 gets %s', async (_, token, ownerToken, sent, outcome) => {
    const { host, tokensSeen } = await openHost(true, ownerToken);
    expect(await codeOf(host.read(LAP_COUNT, token ?? null))).toMatch(outcome);
    expect(tokensSeen).toEqual(sent);
  });

  it("never gets a stand-in's token if it is the sport's, nor a real one if it is a stranger's", () => {
    const part = (claims: object) => Buffer.from(JSON.stringify(claims)).toString('base64url');
    const real = `${part({ alg: 'RS256' })}.${part({ exp: 4e9, SubscriptionStatus: 'active' })}.${'a'.repeat(342)}`;
    const origins = [
      SPORT_ORIGIN,
      'http://127.0.0.1:1',
      'https://mirror.invalid',
      SPORT_ORIGIN.replace('https', 'http'),
    ];
    expect(origins.map((origin) => tokenMayGo(real, origin))).toEqual([true, true, false, false]);
    expect(origins.slice(0, 2).map((origin) => tokenMayGo(valid!, origin))).toEqual([false, true]);
  });

  it.each([
    ['403', 'addressBlocked', 1],
    ['404', 'null', 1],
    ['500', 'upstreamFailed', 2],
    ['cut', 'upstreamFailed', 2],
  ] as const)('with the fault %s gives %s after %i attempts', async (fault, outcome, attempts) => {
    const { standIn, tokensSeen } = await openHost();
    await standIn.setFaults({ archive: fault });
    const host = new HttpArchive(standIn.origin, { limits: { ...LIMITS, upstreamAttempts: 2 } });
    expect([await codeOf(host.read(LAP_COUNT, null)), tokensSeen.length]).toEqual([outcome, attempts]);
  });

  it('is given up on when it is silent', async () => {
    const host = new HttpArchive(await serve(() => {}), { limits: { ...LIMITS, upstreamSilenceMs: 30 } });
    expect(await codeOf(host.read(LAP_COUNT, null))).toBe('upstreamTimeout');
  });

  it('is asked again after a passing fault, under the name of the relay', async () => {
    let asked = 0;
    const origin = await serve(({ headers }, reply) => reply.writeHead(asked++ ? 200 : 503).end(headers['user-agent']));
    expect(await codeOf(new HttpArchive(origin).read(LAP_COUNT, null))).toMatch(/^live-f1-timing\/\d/);
  });

  it('cannot redirect the relay', async () => {
    let followed = false;
    const location = await serve((_, reply) => reply.end(`${(followed = true)}`));
    const origin = await serve((_, reply) => reply.writeHead(302, { location }).end());
    expect([await codeOf(new HttpArchive(origin).read(LAP_COUNT, null)), followed]).toEqual(['upstreamFailed', false]);
  });

  it('is cut off when a file never ends', async () => {
    const origin = await serve((_, reply) => {
      const more = () => reply.write(Buffer.alloc(1e6));
      reply.on('drain', more);
      more();
    });
    await expect(new HttpArchive(origin).read(LAP_COUNT, null)).rejects.toThrow('is over the limit of 4 MB');
  });
});
