import { describe, expect, it, vi } from 'vitest';
import { seasonSchema } from '../../timing/model/calendar';
import { Failure, type FailureCode } from '../../timing/model/failure';
import {
  LONG_SEASON,
  madeUpSeason,
  NO_FIGURES,
  UNPUBLISHED,
  type RaceScript,
} from '../../timing/results/testing/madeUpSeason';
import { FolderArchive } from '../archive/FolderArchive';
import { SESSION_PATH, SMALL_RACE, smallArchive } from '../testing/smallArchive';
import { readSeasonIndex } from './seasonIndex';
import type { Broadcast } from './sessionStatus';
import { archiveOf, icalendar, saved, scratchFolder, seasonRelay, setToday } from './testing/seasonRelay';

const podiums = ({ meetings }: any) => meetings.map(({ podium }) => podium?.drivers.map(({ code }) => code).join(' '));
const newLog = () => ({ info: vi.fn(), warn: vi.fn() });
const refusing = (code: FailureCode) => ({ read: vi.fn(() => Promise.reject(new Failure(code, 'Refused'))) });

describe('a cold season', () => {
  it('answers one plain call in full, from keyframes only and a few at a time', async () => {
    const archive = archiveOf(madeUpSeason(2025, LONG_SEASON));
    const asked: string[] = [];
    let [open, mostOpen] = [0, 0];
    const get = await seasonRelay({
      async read(path) {
        asked.push(path);
        mostOpen = Math.max(mostOpen, ++open);
        await new Promise(setImmediate);
        open--;
        return archive.read(path, null);
      },
    });
    const [season, standings] = await Promise.all([get(2025), get('2025/standings')]);
    expect(seasonSchema.parse(season)).toMatchObject({ year: 2025, pending: false, missing: null, failure: null });
    expect(podiums(season).filter(Boolean)).toHaveLength(24);
    expect(standings).toMatchObject({ complete: true, provisional: true, missing: [] });
    expect(standings.drivers[0]).toMatchObject({
      kind: 'driver',
      position: 1,
      name: 'Ilan Marovec',
      points: 580,
      afterMeetingKey: 124,
      title: 'champion',
    });
    expect(standings.constructors[0]).toMatchObject({ kind: 'constructor', name: 'Kestrel' });
    expect(asked.filter((path) => !path.endsWith('.json'))).toEqual([]);
    expect(new Set(asked).size).toBe(asked.length);
    expect(mostOpen).toBeLessThanOrEqual(4);
  });

  it('lists its meetings before any podium is read, when asked for what is ready', async () => {
    const archive = archiveOf(madeUpSeason(2025, [{}, {}]));
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    const get = await seasonRelay({
      read: async (path) => (path.endsWith('Index.json') || (await held), archive.read(path, null)),
    });
    const early = await get('2025?partial');
    expect([early.pending, podiums(early)]).toEqual([true, [undefined, undefined]]);
    release();
    expect(podiums(await get(2025))).toEqual(['MAR QUI DAH', 'MAR QUI DAH']);
  });

  it('names what is wrong with a call', async () => {
    const get = await seasonRelay(archiveOf(madeUpSeason(2025, [UNPUBLISHED])));
    expect((await get(2017)).message).toMatch(/no 2017 season.*from 2018/);
    expect((await get('20x5')).code).toBe('badRequest');
    expect((await get('2025/meetings/7')).message).toBe('The 2025 season has no meeting 7.');
    expect((await get('2025/meetings/101')).sessions).toHaveLength(1);
    expect((await get('2025/sessions/1/result')).code).toBe('notPublished');
  });
});

describe('a season with gaps', () => {
  const summed = () =>
    madeUpSeason(
      2025,
      LONG_SEASON.map((race) => ({ ...race, ...NO_FIGURES })),
    );

  it.each([
    ['begins late', (meetings: any[]) => meetings.splice(0, 4) && meetings.pop()],
    ['skips a meeting', (meetings: any[]) => meetings.splice(9, 1)],
    ['skips a race', (meetings: any[]) => meetings[1].Sessions.pop()],
  ])('passes no sum as complete when the index %s', async (_, spoil) => {
    const files = summed();
    spoil(files['2025/Index.json'].Meetings);
    const get = await seasonRelay(archiveOf(files));
    const [season, { complete, drivers, history }] = [await get(2025), await get('2025/standings')];
    expect([season.missing, season.meetings[0].round]).toEqual(['index', null]);
    expect([complete, history.stages.at(-1).complete, drivers[0].title]).toEqual([false, false, null]);
  });

  it('says that the index stops early, and which race is unpublished or damaged', async () => {
    const archive = archiveOf(madeUpSeason(2025, [{}, UNPUBLISHED, {}]));
    const get = await seasonRelay({
      read: async (path) => (/Australian.*TimingData/.test(path) ? Buffer.from('{"Lines":') : archive.read(path, null)),
    });
    expect(await get(2025)).toMatchObject({
      missing: 'laterRounds',
      failure: { message: expect.stringMatching(/TimingData.json is not valid JSON/) },
    });
    const { complete, missing, drivers } = await get('2025/standings');
    expect([complete, missing.map(({ key }) => key)]).toEqual([false, [2, 3]]);
    expect(drivers[0]).toMatchObject({ points: 25, afterMeetingKey: 101, title: null });
  });

  it.each([
    ['in the index', 1, false],
    ['at the start of the season', 0, false],
    ['only in the owner’s calendar', 1, true],
  ])('counts a cancelled race as no round and no gap, when it is listed %s', async (_, at, inCalendar) => {
    setToday('2025-03-20');
    const scripts: RaceScript[] = [{ disqualified: 'MAR' }, {}];
    scripts.splice(at, 0, { ...UNPUBLISHED, scale: [] });
    const files = madeUpSeason(2025, scripts);
    if (inCalendar) files['2025/Index.json'].Meetings.splice(at, 1);
    const calendar = saved(icalendar('DTSTART:20250308T150000Z|SUMMARY:F1 Saudi Arabian Grand Prix - Race'));
    const get = await seasonRelay(archiveOf(files), { calendar });
    const [{ meetings }, { complete, missing, history }] = [await get(2025), await get('2025/standings')];
    expect(meetings.splice(at, 1)).toMatchObject([{ cancelled: true, round: null, podium: null }]);
    expect(meetings).toMatchObject([{ round: 1, cancelled: false, podium: { settled: true } }, { round: 2 }]);
    expect(podiums({ meetings })[0]).toBe('QUI DAH YUM');
    expect([complete, missing, history.stages.at(-1).everyRaceKnown]).toEqual([true, [], true]);
  });

  it('never takes an unpublished race for a cancelled one', async () => {
    const scripts = [UNPUBLISHED, {}, { ...UNPUBLISHED, scale: [3, 2, 1] }, {}, UNPUBLISHED];
    const { meetings } = await (await seasonRelay(archiveOf(madeUpSeason(2025, scripts))))(2025);
    expect(meetings.map(({ round }) => round)).toEqual([1, 2, 3, 4, 5]);
  });

  it('drops an index’s placeholders, and refuses one with no list', async () => {
    const files = { ...madeUpSeason(2025, [{}]), '2023/Index.json': { Year: 2023 } };
    files['2025/Index.json'].Meetings[0].Sessions.push({ Key: -1 }, null, { Key: 9, Name: 'Race', Path: '../uat/' });
    const log = newLog();
    const get = await seasonRelay(archiveOf(files), { log });
    expect((await get(2025)).meetings[0].sessions).toHaveLength(1);
    expect(log.warn).not.toHaveBeenCalled();
    expect((await get(2023)).message).toBe('2023/Index.json has no list of meetings.');
  });

  it.each([
    [{ Key: '7' }, 'The session has no readable Key.'],
    [{ StartDate: '8 March' }, '"8 March" at'],
  ])('names a sprint that it cannot read from the index, once, and passes no sum as complete', async (odd, cause) => {
    const [files, log] = [summed(), newLog()];
    const entries = files['2025/Index.json'].Meetings.flatMap(({ Sessions }) => Sessions);
    const sprint = entries.find(({ Name }) => Name === 'Sprint');
    Object.assign(sprint, odd);
    const get = await seasonRelay(archiveOf(files), { log });
    setToday('2026-01-01');
    expect((await get(2025)).missing).toBe('index');
    setToday('2026-01-02');
    expect((await get('2025/standings')).complete).toBe(false);
    expect(log.warn.mock.calls).toEqual([[expect.stringContaining(`Sprint in 2025/Index.json. ${cause}`)]]);
  });

  it.each(['2025/archive', '2024/archive', '2024/meetings/1240'])(
    'passes a refusal on for %s, and does not answer that there is nothing',
    async (path) => {
      const get = await seasonRelay(refusing('signInNeeded'));
      expect((await get(path)).code).toBe('signInNeeded');
    },
  );

  it('refuses an index of more sessions than any season has', async () => {
    const get = await seasonRelay(archiveOf({ '2025/Index.json': { Meetings: [{ Sessions: Array(1001).fill({}) }] } }));
    expect(await get(2025)).toEqual({ code: 'tooLarge', message: expect.stringContaining('1000 sessions') });
  });

  it('asks a shut archive once, and does not wait on a silent one for each race', async () => {
    const shut = refusing('signInNeeded');
    const season = await (await seasonRelay(shut))(2022);
    expect([season.meetings.length, season.failure.code, shut.read.mock.calls.length]).toEqual([22, 'signInNeeded', 1]);

    const [archive, silent] = [archiveOf(summed()), refusing('upstreamTimeout')];
    const get = await seasonRelay({
      read: (path) => (path.endsWith('Index.json') ? archive : silent).read(path, null),
    });
    expect(await get('2025/standings')).toMatchObject({ complete: false, failure: { code: 'upstreamTimeout' } });
    expect(silent.read.mock.calls.length).toBeLessThanOrEqual(4);
  });
});

describe("a folder's session", () => {
  it('is listed as itself when its stream runs on into the next', async () => {
    const { archive, save } = smallArchive();
    save('SessionInfo.jsonStream', `${SMALL_RACE.SessionInfo}03:00:00.000{"Key":3,"Name":"Practice 1"}`);
    const get = await seasonRelay(new FolderArchive(archive));
    expect((await get('2026/archive')).sessions).toMatchObject([{ key: 2, type: 'race' }]);
  });

  it('is not left out without a word', async () => {
    const [{ archive, remove }, log] = [smallArchive(), newLog()];
    remove('SessionInfo.jsonStream');
    const get = await seasonRelay(new FolderArchive(archive), { log });
    expect((await get('2026/archive')).sessions).toEqual([]);
    expect(log.warn.mock.calls).toEqual([[expect.stringMatching(`^${SESSION_PATH}.*no readable SessionInfo`)]]);
  });
});

describe('what the relay keeps', () => {
  it('outlives a restart and a shut archive, but is never kept for good', async () => {
    const dataDir = scratchFolder();
    const seasonOn = async (day: string, archive: any) => (
      setToday(day),
      (await seasonRelay(archive, { dataDir }))(2025)
    );
    await seasonOn('2025-03-10', archiveOf(madeUpSeason(2025, [{}, {}])));
    expect(podiums(await seasonOn('2025-04-01', refusing('addressBlocked')))[0]).toBe('MAR QUI DAH');
    const revised = archiveOf(madeUpSeason(2025, [{ disqualified: 'MAR' }, {}]));
    expect(podiums(await seasonOn('2025-06-01', revised))[0]).toBe('QUI DAH YUM');
  });

  it('stays with its Grand Prix when a reinstated race renumbers the rounds', async () => {
    setToday('2025-04-01T12:00Z');
    const files = madeUpSeason(2025, [{}, { flag: 'FEN' }, { flag: 'OKE' }]);
    const { Meetings } = files['2025/Index.json'];
    const [reinstated] = Meetings.splice(1, 1);
    const get = await seasonRelay(archiveOf(files));
    expect((await get(2025)).meetings).toMatchObject([{ podium: { settled: false } }, { key: 103, round: 2 }]);
    Meetings.push(reinstated);
    setToday('2025-04-01T12:02Z');
    const season = await get(2025);
    expect(season.meetings[2]).toMatchObject({ key: 103, round: 3 });
    expect(podiums(season)).toEqual(['MAR QUI DAH', 'FEN MAR QUI', 'OKE MAR QUI']);
  });
});

describe('the coming season', () => {
  it('has the announced dates in January, whatever the archive says', async () => {
    setToday('2027-01-07');
    const get = await seasonRelay(refusing('signInNeeded'));
    const { meetings, missing } = await get(2027);
    expect([meetings.length, missing]).toEqual([24, null]);
    expect(meetings[0]).toMatchObject({ round: 1, name: 'Bahrain Grand Prix', startDate: '2027-03-12', sessions: [] });
    expect((await get('2027/standings')).drivers).toEqual([]);
  });

  it('counts the points left only when every weekend’s timetable is known', async () => {
    setToday('2026-08-05');
    const files = madeUpSeason(2026, LONG_SEASON.slice(0, -1));
    const event = (name: string, day: string) =>
      `DTSTART:202608${day}T130000Z|SUMMARY:F1 Abu Dhabi Grand Prix - ${name}`;
    const toCome = async (...events: string[]) => {
      const get = await seasonRelay(archiveOf(files), { calendar: saved(icalendar(...events)) });
      return (await get('2026/standings')).history.stages.at(-1).toCome?.driver;
    };
    expect(await toCome()).toBeUndefined();
    expect(await toCome(event('Race', '09'))).toBeUndefined();
    expect(await toCome(event('Sprint', '08'), event('Race', '09'))).toBe(33);
  });
});

it('takes a session from upcoming through live and finalising to archived or unavailable', async () => {
  const published = madeUpSeason(2026, [{}]);
  const [session] = readSeasonIndex(published['2026/Index.json'], '').sessions;
  const calendar = saved(icalendar('DTSTART:20260301T150000Z|SUMMARY:FORMULA 1 BAHRAIN GRAND PRIX 2026 - Race'));
  const files = {};
  let broadcast: Broadcast = null;
  const get = await seasonRelay(archiveOf(files), { calendar, current: () => broadcast });
  async function at(time: string, streaming?: boolean) {
    setToday(`2026-03-${time}Z`);
    broadcast = streaming === undefined ? null : { session, streaming };
    const { meetings, onAir } = await get(2026);
    return [...meetings.flatMap(({ sessions }) => sessions.map(({ status }) => status)), onAir?.key];
  }
  expect(await at('01T10:00')).toEqual(['upcoming', undefined]);
  expect(await at('01T14:44', true)).toEqual(['upcoming', undefined]);
  expect(await at('01T14:45', true)).toEqual(['live', 1]);
  expect(await at('01T18:30', true)).toEqual(['live', 1]);
  expect(await at('01T18:40', false)).toEqual(['finalising', undefined]);
  expect(await at('03T12:00', false)).toEqual(['unavailable', undefined]);
  Object.assign(files, published);
  expect(await at('03T12:02', false)).toEqual(['archived', undefined]);
});
