import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { parse } from 'yaml';
import { startStandIn } from '../../stand-in/server';
import { duration } from '../../timing/feed/values';
import { standingsAfter } from '../../timing/results/standings';
import { hasSharedData, SHARED_ARCHIVE, SHARED_DATA } from '../../timing/testing/sharedData';
import { FolderArchive } from '../archive/FolderArchive';
import { HttpArchive } from '../archive/HttpArchive';
import { announcedRaces } from './announcedRaces';
import { seasonRelay } from './testing/seasonRelay';
import { unlistedSessions } from './unlistedSessions';
import { venueByTitle } from './venues';

const reference = (path: string) => readFileSync(join(SHARED_DATA, 'reference', path), 'utf8');
const published = (path: string): any[] => parse(reference(`results/${path}.yml`));
const csv = (path: string) =>
  reference(path)
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(','));
const recorded = () => seasonRelay(new FolderArchive(SHARED_ARCHIVE));
/** The two sources spell first names and teams differently: a driver's last word and a team's first are alike. */
const word = (name: string, at: number) => name.toLowerCase().replace('-jr', '').split(/[ -]/).at(at);

function expectPublishedTables(round: string, drivers: any[], constructors: any[]) {
  expect(drivers.map(({ position, name, points }) => [position, word(name, -1), points])).toEqual(
    published(`${round}/driver-standings`).map(({ position, driverId, points }) => [
      position,
      word(driverId, -1),
      points,
    ]),
  );
  expect(constructors.map(({ position, name, points }) => [position, word(name, 0), points])).toEqual(
    published(`${round}/constructor-standings`).map((row) => [row.position, word(row.constructorId, 0), row.points]),
  );
}

describe.skipIf(!hasSharedData)('the recorded seasons', () => {
  it('2025: has the published tables and results, with the Miami Sprint corrected', async () => {
    const get = await recorded();
    const { drivers, constructors, history, provisional, complete } = await get('2025/standings');
    expectPublishedTables('2025/06-miami', drivers, constructors);
    expectPublishedTables(
      '2025/05-saudi-arabia',
      standingsAfter(history, 0, 'driver'),
      standingsAfter(history, 0, 'constructor'),
    );
    expect([provisional, complete]).toEqual([true, false]);

    const sprint = await get('2025/sessions/10028/result');
    expect(sprint.rows.slice(0, 8).map(({ driver, points }) => [+driver.number, points])).toEqual(
      published('2025/06-miami/sprint-race-results')
        .slice(0, 8)
        .map((row) => [row.driverNumber, row.points]),
    );
    expect([sprint.settled, sprint.rows[3].driver.code]).toEqual([true, 'RUS']);
    expect(sprint.rows.find(({ driver }) => driver.code === 'ALB')).toMatchObject({
      points: 0,
      flagPosition: 4,
      penalised: true,
    });

    const race = await get('2025/sessions/10033/result');
    expect(race.rows.map(({ driver, laps, retired }) => [+driver.number, laps, retired])).toEqual(
      published('2025/06-miami/race-results').map((row) => [row.driverNumber, row.laps, row.reasonRetired !== null]),
    );
    const [{ time, lap, driverNumber }] = published('2025/06-miami/fastest-laps');
    expect(race.fastestLap).toMatchObject({ timeMs: duration(time), lap, driver: { number: `${driverNumber}` } });

    const qualifying = await get('2025/sessions/10029/result');
    expect(qualifying.rows.map(({ driver, partBests }) => [+driver.number, ...partBests])).toEqual(
      published('2025/06-miami/qualifying-results').map((row) => [
        row.driverNumber,
        ...[row.q1, row.q2, row.q3].map(duration),
      ]),
    );
  });

  it('2026: has the published tables with no index, and leaves the China Sprint provisional', async () => {
    const get = await recorded();
    const { drivers, constructors } = await get('2026/standings');
    expectPublishedTables('2026/03-japan', drivers, constructors);

    const sprint = await get('2026/sessions/11240/result');
    const numbers = (round: string) => published(`2026/${round}`).map(({ driverNumber }) => `${driverNumber}`);
    expect(sprint.settled).toBe(false);
    expect(sprint.rows.map(({ driver }) => driver.number)).toEqual(numbers('02-china/sprint-race-results'));

    const { missing, meetings } = await get(2026);
    expect(missing).toBe('index');
    expect(meetings.map(({ podium }) => podium.drivers.map(({ number }) => number))).toEqual(
      ['02-china', '03-japan'].map((round) => numbers(`${round}/race-results`).slice(0, 3)),
    );
  });

  it('2024: lists the meetings that the index lacks, through the stand-in', async () => {
    const standIn = await startStandIn({ archive: SHARED_ARCHIVE });
    onTestFinished(() => standIn.close());
    const get = await seasonRelay(new HttpArchive(standIn.origin), { calendar: `${standIn.origin}/calendar.ics` });
    const { meetings, missing } = await get(2024);
    expect([meetings.length, missing]).toEqual([24, null]);
    expect(meetings[4]).toMatchObject({ key: 1233, round: 5, name: 'Chinese Grand Prix', sessions: { length: 5 } });
    expect(meetings[4].sessions.filter(({ status }) => status === 'archived')).toMatchObject([
      { key: 9668, type: 'sprint_qualifying' },
    ]);
  });

  it('has built-in tables that equal the references', () => {
    expect(
      [2022, 2024].flatMap(unlistedSessions).map(({ start, archivePath }) => [Date.parse(start), archivePath]),
    ).toEqual(csv('unlisted-sessions.csv').map(([, , , , local, zone, path]) => [Date.parse(local + zone), path]));
    expect(announcedRaces(2027)).toEqual(
      csv('calendar-2027.csv').map(([, raceDay, , title]) => ({ raceDay, venue: venueByTitle(title, 2027) })),
    );
  });
});
