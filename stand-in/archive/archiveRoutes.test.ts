import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { SESSION_PATH, SMALL_RACE, smallArchive } from '../../relay/testing/smallArchive';
import { startStandIn, type StandIn } from '../server';

let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn({ archive: smallArchive().archive })));
afterAll(() => standIn.close());

const get = (path: string, headers = {}) => fetch(`${standIn.origin}/static/${path}`, { headers });
const control = (what: string, order: object) =>
  fetch(`${standIn.origin}/control/${what}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(order),
  });

it.each<[string, object]>([
  ['Index.json', { Years: [{ Year: 2026, Path: '2026/' }] }],
  ['2026/Index.json', { Year: 2026, Meetings: [{ Key: 1, Sessions: [{ Key: 2, Name: 'Race', Path: SESSION_PATH }] }] }],
  ['SessionInfo.json', { Key: 2 }],
  ['StreamingStatus.json', { Status: 'Offline' }],
  [
    `${SESSION_PATH}Index.json`,
    { Feeds: { LapCount: { KeyFramePath: 'LapCount.json', StreamPath: 'LapCount.jsonStream' } } },
  ],
  [`${SESSION_PATH}ArchiveStatus.json`, { Status: 'Complete' }],
  [`${SESSION_PATH}TimingData.json`, { Lines: { 3: { Position: '2', NumberOfLaps: 2 } } }],
])('makes up the missing %s, with a byte-order mark', async (path, expected) => {
  const file = Buffer.from(await (await get(path)).arrayBuffer()).toString();
  expect(file[0]).toBe('\uFEFF');
  expect(JSON.parse(file.slice(1))).toMatchObject(expected);
});

it('answers as the real host does: 403 AccessDenied for a missing file, tags and ranges', async () => {
  const missing = await get('2022/Index.json');
  expect([missing.status, await missing.text()]).toEqual([403, expect.stringContaining('<Code>AccessDenied</Code>')]);
  const etag = (await get('Index.json')).headers.get('etag');
  expect((await get('Index.json', { 'if-none-match': etag })).status).toBe(304);
  expect(await (await get('Index.json', { range: 'bytes=3-10' })).text()).toBe('{"Years"');
});

it('switches faults and the need for a token while it runs', async () => {
  const status = async (headers = {}) => (await get('Index.json', headers)).status;
  for (const archive of ['401', '403', '404', '500']) {
    await control('faults', { archive });
    expect(await status()).toBe(Number(archive));
  }
  expect((await control('faults', { archive: 'teapot' })).status).toBe(400);
  await control('faults', { archive: 'none', archiveNeedsToken: true });
  const { token }: any = await (await control('tokens', { plan: 'free' })).json();
  expect([await status(), await status({ authorization: `Bearer ${token}` })]).toEqual([401, 200]);
});

it('reads a folder as the relay does: by a keyframe alone, and with names in another letter case', async () => {
  const { archive, save } = smallArchive({});
  save('SessionInfo.json', SMALL_RACE.SessionInfo.slice('00:00:00.000'.length));
  save('timingdata.jsonstream', SMALL_RACE.TimingData);
  const { origin, close } = await startStandIn({ archive });
  onTestFinished(close);
  const { Feeds }: any = await (await fetch(`${origin}/static/${SESSION_PATH}Index.json`)).json();
  expect(Object.keys(Feeds)).toEqual(['TimingData']);
  expect(await (await fetch(`${origin}/calendar.ics`)).text()).toContain('TEST GRAND PRIX 2026 - Race');
});
