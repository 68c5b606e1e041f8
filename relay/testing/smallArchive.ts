import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll } from 'vitest';
import { packed, phase, scriptedStreams, timing, tyres, utcAt, type Step } from '../../timing/testing/feedScript';

export const SESSION_PATH = '2026/2026-05-03_São_Paulo_Grand_Prix/2026-05-03_Race/';
export const SESSION_CALLS = '/api/seasons/2026/sessions/2';
export const CLIP = 'TeamRadio/ONE_1.mp3';

const scratch = mkdtempSync(join(tmpdir(), 'live-timing-test-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));
export const newFolder = () => mkdtempSync(join(scratch, 'folder-'));

export const samplesAt = (seconds: number): Step[] => {
  const Entries = { 1: { Status: 'OnTrack', X: seconds, Y: 5, Z: 5 } };
  const Cars = { 1: { Channels: { 0: 11000, 2: seconds, 3: 4, 4: 100, 5: 0, 45: 0 } } };
  return [
    [seconds, 'Position.z', packed({ Position: [{ Timestamp: utcAt(seconds), Entries }] })],
    [seconds, 'CarData.z', packed({ Entries: [{ Utc: utcAt(seconds), Cars }] })],
  ];
};

/** Three cars for four minutes, with one of everything but the championship. */
export const SMALL_RACE = scriptedStreams('Race', [
  [0, 'DriverList', { 1: { Tla: 'ONE', FullName: 'Zoé One', TeamName: 'Works', TeamColour: 'FF0000' } }],
  [0, 'TrackStatus', { Status: '1' }],
  [0, 'LapCount', { CurrentLap: 1, TotalLaps: 2 }],
  [10, 'ExtrapolatedClock', { Utc: utcAt(10), Remaining: '02:00:00', Extrapolating: true }],
  [10, 'RaceControlMessages', { Messages: [{ Utc: utcAt(10), Category: 'Flag', Flag: 'GREEN', Message: 'GO' }] }],
  [20, 'WeatherData', { AirTemp: '21.5', Rainfall: '0' }],
  [25, 'TeamRadio', { Captures: [{ Utc: utcAt(25), RacingNumber: '1', Path: CLIP }] }],
  tyres(1, 1, [{ Compound: 'SOFT', New: 'true', StartLaps: 0, TotalLaps: 1 }]),
  ...[1, 2, 3].map((car) => timing(30 + car, car, { NumberOfLaps: 1 })),
  [40, 'TimingData', { Lines: { 3: { Position: '2', Line: 2 }, 2: { Position: '3', Line: 3 } } }],
  ...[3, 2].map((car) => timing(70, car, { NumberOfLaps: 2, Sectors: { 2: { Value: '13.000' } } })),
  timing(130, 1, { InPit: true, NumberOfPitStops: 1 }),
  timing(152, 1, { InPit: false }),
  ...Array.from({ length: 200 }, (_, second) => samplesAt(second + 1)).flat(),
  phase(230, 'Finalised'),
]);

/** A folder in the official layout that holds one session's streams, and no index or keyframe. */
export function smallArchive(streams = SMALL_RACE) {
  const archive = newFolder();
  const session = join(archive, SESSION_PATH);
  function save(name: string, content: string | Buffer) {
    mkdirSync(dirname(join(session, name)), { recursive: true });
    writeFileSync(join(session, name), content);
  }
  for (const [topic, stream] of Object.entries(streams)) save(`${topic}.jsonStream`, `\uFEFF${stream}`);
  save(CLIP, '0123456789');
  return { archive, session, save, remove: (name: string) => rmSync(join(session, name)) };
}
