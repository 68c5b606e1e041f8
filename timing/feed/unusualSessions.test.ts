import { expect, it } from 'vitest';
import { findLandmarks } from '../replay/landmarks';
import { phase, scripted, scriptedStreams, timing, tyres, utcAt, type Step } from '../testing/feedScript';
import { timelineOf } from '../testing/sharedData';

const flag = (seconds: number, Status: string): Step => [seconds, 'TrackStatus', { Status }];
const count = (seconds: number, change: object): Step => [seconds, 'LapCount', change];

it('a race that is stopped, restarted and shortened keeps its start, its tyres and its real last lap', () => {
  const session = scripted('Race', [
    count(1, { CurrentLap: 1, TotalLaps: 50 }),
    tyres(1, 1, [{ Compound: 'SOFT', TotalLaps: 0, StartLaps: 0 }]),
    [10, 'ExtrapolatedClock', { Utc: utcAt(10), Remaining: '02:00:00', Extrapolating: true }],
    timing(100, 1, { NumberOfLaps: 1 }),
    count(100, { CurrentLap: 2 }),
    flag(130, '5'),
    phase(130, 'Aborted'),
    [130, 'ExtrapolatedClock', { Utc: utcAt(130), Remaining: '01:58:00', Extrapolating: false }],
    timing(220, 1, { InPit: true, NumberOfPitStops: 1 }),
    timing(230, 1, { NumberOfLaps: 2 }),
    count(230, { CurrentLap: 3 }),
    [600, 'TimingData', { Lines: { 3: { Position: '2', Line: 2 }, 2: { Position: '3', Line: 3 } } }],
    tyres(900, 1, { 0: { TotalLaps: 2 }, 1: { Compound: 'WET', TotalLaps: 0, StartLaps: 0 } }),
    tyres(1200, 1, { 2: { Compound: 'INTERMEDIATE', TotalLaps: 0, StartLaps: 0 } }),
    phase(1700, 'Inactive'),
    flag(1790, '1'),
    phase(1800, 'Started'),
    [1800, 'ExtrapolatedClock', { Utc: utcAt(1800), Extrapolating: true }],
    timing(1805, 1, { InPit: false }),
    timing(1900, 1, { NumberOfLaps: 3 }),
    count(1900, { CurrentLap: 4, TotalLaps: 4 }),
    phase(1980, 'Finished'),
    timing(1980, 1, { NumberOfLaps: 4 }),
  ]);
  expect(session.at(1000)).toMatchObject({ phase: 'Aborted', clock: { remaining: 7_080_000 } });
  const { clock, stints, overtakes } = session.at();
  expect(clock).toEqual({ remaining: 6_900_000, lap: 4, totalLaps: 4 });
  const ranges = stints.map(({ compound, startLap, endLap }) => `${compound} ${startLap}-${endLap}`);
  expect([ranges, overtakes, session.line(1).finished]).toEqual([['SOFT 1-2', 'INTERMEDIATE 3-4'], [], true]);
  expect(findLandmarks(session.manifest.journal)).toMatchObject({
    startMs: 10_000,
    finalLapMs: 1_900_000,
    flags: [{ kind: 'red', fromMs: 130_000, toMs: 1_790_000 }],
  });
});

it('a race that is never restarted ends on the last lap that was run', () => {
  const { manifest } = scripted('Race', [
    count(100, { CurrentLap: 2, TotalLaps: 44 }),
    phase(150, 'Aborted'),
    count(250, { CurrentLap: 3 }),
    phase(4000, 'Finalised'),
  ]);
  expect(findLandmarks(manifest.journal).finalLapMs).toBe(100_000);
});

it('a test day goes on after lunch, with its afternoon drivers', () => {
  const streams = scriptedStreams('Day 1', [
    phase(14_400, 'Finalised'),
    phase(14_700, 'Ends'),
    phase(18_000, 'Started'),
    [18_000, 'DriverList', { 4: { Tla: 'AFT' } }],
    timing(32_000, 4, { Position: '4', BestLapTime: { Value: '1:30.000' } }),
  ]);
  const { timeline } = timelineOf({ ...streams, SessionInfo: streams.SessionInfo!.replace('T14:', 'T21:') });
  const { lines, drivers } = timeline.at(Infinity);
  expect([lines[3]?.bestLap, drivers['4']?.code]).toEqual([90_000, 'AFT']);
});

it('a recording that breaks off at the line keeps that lap', () => {
  const streams = scriptedStreams('Race', [timing(100, 1, { NumberOfLaps: 1, LastLapTime: { Value: '1:30.000' } })]);
  expect(timelineOf(streams).timeline.at(Infinity).laps).toMatchObject([{ lap: 1, timeMs: 90_000 }]);
});

it('a session ends where the next series begins, and keeps what came with its last status', () => {
  const streams = scriptedStreams('Practice 1', [
    phase(100, 'Ends'),
    [100, 'RaceControlMessages', { Messages: [{ Message: 'OURS' }] }],
    [110, 'RaceControlMessages', { Messages: { 1: { Message: 'THEIRS' } } }],
    timing(4000, 1, { NumberOfLaps: 20 }),
  ]);
  const { timeline, manifest } = timelineOf(streams);
  expect([manifest.durationMs, timeline.at(Infinity).messages.map(({ text }) => text)]).toEqual([110_000, ['OURS']]);
});

it('a last sector that comes late, or comes again, belongs to its lap and costs the next one nothing', () => {
  const sectors = (...times: string[]) => ({ Sectors: times.map((Value) => ({ Value })) });
  const { laps } = scripted('Practice 2', [
    timing(20, 1, { NumberOfLaps: 1 }),
    timing(100, 1, { NumberOfLaps: 2, LastLapTime: { Value: '1:30.000' } }),
    timing(102.5, 1, sectors('30.000', '30.000', '30.000')),
    timing(129, 1, sectors('29.000', '', '')),
    timing(129.1, 1, sectors('30.000', '30.000', '30.000')),
    timing(129.2, 1, sectors('29.000', '', '')),
    timing(187, 1, { NumberOfLaps: 3, LastLapTime: { Value: '1:27.000' }, ...sectors('29.000', '29.000', '29.000') }),
  ]).at();
  expect(laps.map(({ lap, timeMs, sectors }) => [lap, timeMs, sectors[2]])).toEqual([
    [1, 90_000, 30_000],
    [2, 87_000, 29_000],
  ]);
});

it("a race without a lap count goes by its leader's", () => {
  const session = scripted('Race', [timing(100, 1, { GapToLeader: 'LAP 2' }), timing(190, 1, { GapToLeader: '' })]);
  expect([session.at(50).clock.lap, session.at().clock.lap]).toEqual([1, 2]);
  expect(findLandmarks(session.manifest.journal).finalLapMs).toBe(100_000);
});

it('a session without its status starts when its list of statuses says', () => {
  const streams = scriptedStreams('Race', [
    [40, 'SessionData', { StatusSeries: [{ SessionStatus: 'Started' }] }],
    [50, 'SessionData', { StatusSeries: { 1: { TrackStatus: 'Yellow' } } }],
    [90, 'SessionData', { StatusSeries: { 2: { SessionStatus: 'Finished' } } }],
  ]);
  const { manifest } = timelineOf({ ...streams, SessionStatus: '' });
  expect(findLandmarks(manifest.journal)).toMatchObject({ startMs: 40_000, finishMs: 90_000 });
});
