import { describe, expect, it } from 'vitest';
import { findLandmarks } from '../replay/landmarks';
import { phase, scripted, timing, tyres, utcAt, type Step } from '../testing/feedScript';

const set = (Compound: string, TotalLaps: number, more = {}) => ({
  Compound,
  New: 'true',
  StartLaps: 0,
  TotalLaps,
  ...more,
});
const stop = (seconds: number, car: number, number: number, lap: number): Step[] => [
  timing(seconds - 1, car, { NumberOfLaps: lap - 1 }),
  timing(seconds, car, { InPit: true, NumberOfPitStops: number }),
  timing(seconds + 5, car, { NumberOfLaps: lap }),
  timing(seconds + 22, car, { InPit: false, PitOut: true }),
  timing(seconds + 40, car, { PitOut: false }),
];
const finish = (seconds: number, laps: number): Step[] => [
  timing(seconds, 1, { NumberOfLaps: laps }),
  phase(seconds + 5, 'Finalised'),
];
const ranges = (session: ReturnType<typeof scripted>, seconds?: number) =>
  session.at(seconds).stints.map(({ compound, startLap, endLap }) => `${compound} ${startLap}-${endLap}`);

describe('stints', () => {
  it('folds passes through the pit lane into the stint before', () => {
    const kept = { TyresNotChanged: '1', New: 'false' };
    const session = scripted('Race', [
      ...stop(100, 1, 1, 2),
      ...stop(200, 1, 2, 3),
      tyres(300, 1, [
        set('SOFT', 2),
        set('SOFT', 3, { ...kept, StartLaps: 2 }),
        set('SOFT', 9, { ...kept, StartLaps: 3 }),
      ]),
      ...finish(400, 9),
    ]);
    expect(ranges(session)).toEqual(['SOFT 1-9']);
  });

  it('repaints a corrected stint, and hides one announced after the finish', () => {
    const session = scripted('Race', [
      tyres(5, 1, [set('SOFT', 4)]),
      ...stop(100, 1, 1, 4),
      tyres(125, 1, { 1: set('UNKNOWN', 0) }),
      tyres(200, 1, { 1: { Compound: 'HARD', TotalLaps: 6 } }),
      ...finish(400, 10),
      tyres(410, 1, { 2: set('SOFT', 0) }),
    ]);
    expect(ranges(session, 150)).toEqual(['SOFT 1-4', 'UNKNOWN 5-null']);
    expect(ranges(session)).toEqual(['SOFT 1-4', 'HARD 5-10']);
  });

  it('keeps a first-lap stop when several stints arrive as one array', () => {
    const session = scripted('Race', [...stop(60, 1, 1, 1), tyres(200, 1, [set('SOFT', 1), set('HARD', 1)])]);
    expect(ranges(session)).toEqual(['SOFT 1-1', 'HARD 2-null']);
  });

  it("adds up to the driver's laps when the feed's counts do not", () => {
    const session = scripted('Race', [
      ...stop(100, 1, 1, 30),
      tyres(300, 1, [set('SOFT', 31), set('HARD', 40)]),
      ...finish(400, 70),
    ]);
    expect(ranges(session)).toEqual(['SOFT 1-30', 'HARD 31-70']);
  });

  it('keeps a new compound that the feed still calls unchanged, and ages it by the laps run', () => {
    const session = scripted('Race', [
      ...stop(100, 1, 1, 13),
      tyres(130, 1, [set('MEDIUM', 13), set('SOFT', 0, { TyresNotChanged: '1' })]),
      ...finish(400, 19),
    ]);
    expect(ranges(session)).toEqual(['MEDIUM 1-13', 'SOFT 14-19']);
    expect(session.line(1).tyreAge).toBe(6);
  });
});

describe('stops', () => {
  it('counts a stop at the exit and dates it at the entry', () => {
    const session = scripted('Race', [
      ...stop(100, 1, 1, 4),
      [122.1, 'PitLaneTimeCollection', { PitTimes: { 1: { Duration: '21.9', Lap: '4' } } }],
      [150, 'PitLaneTimeCollection', { PitTimes: { _deleted: ['1'] } }],
    ]);
    expect(session.line(1, 110)).toMatchObject({ inPit: true, stops: 0, pitEntryMs: 100_000 });
    expect(session.at(110).pitStops).toEqual([]);
    expect(session.at().pitStops).toMatchObject([{ lap: 4, durationS: 21.9, offsetMs: 100_000, at: utcAt(100) }]);
  });

  it('does not count retiring to the garage', () => {
    const session = scripted('Race', [
      timing(100, 1, { InPit: true, NumberOfPitStops: 1 }),
      timing(200, 1, { Retired: true }),
    ]);
    expect([session.line(1).stops, session.at().pitStops]).toEqual([0, []]);
  });
});

describe('laps', () => {
  const lap = (seconds: number, count: number, Value: string, more = {}) =>
    timing(seconds, 1, { NumberOfLaps: count, LastLapTime: { Value }, ...more });

  it('lets a deleted lap go, and keeps an earlier part that was faster', () => {
    const session = scripted('Qualifying', [
      [1, 'TimingData', { SessionPart: 2 }],
      timing(100, 1, { BestLapTimes: [{}, { Value: '1:20.000' }, {}] }),
      [200, 'TimingData', { SessionPart: 3 }],
      timing(300, 1, { BestLapTime: { Value: '1:21.000' }, BestLapTimes: { 2: { Value: '1:21.000' } } }),
      timing(320, 1, { BestLapTime: { Value: '' }, BestLapTimes: { 2: { Value: '' } } }),
    ]);
    expect(session.line(1, 310).partBests).toEqual([null, 80_000, 81_000]);
    expect(session.line(1)).toMatchObject({ bestLap: null, partBests: [null, 80_000, null] });
  });

  it("goes back to the earlier lap's number when a best lap is deleted", () => {
    const session = scripted('Practice 1', [
      lap(100, 3, '1:25.935', { BestLapTime: { Value: '1:25.935', Lap: 2 } }),
      lap(200, 4, '1:25.486', { BestLapTime: { Value: '1:25.486', Lap: 3 } }),
      timing(230, 1, { BestLapTime: { Value: '1:25.935' } }),
    ]);
    expect(session.line(1)).toMatchObject({ bestLap: 85_935, bestLapNumber: 2 });
  });

  it('does not take an impossible lap for the best one', () => {
    const session = scripted('Race', [
      lap(100, 2, '1:30.000', { BestLapTime: { Value: '1:30.000', Lap: 2 } }),
      lap(200, 3, '1:01.000'),
    ]);
    expect(session.line(1)).toMatchObject({ lastLap: 61_000, bestLap: 90_000 });
  });

  it('allows laps with no time or a very long one, and holes in the count', () => {
    const session = scripted('Race', [
      timing(100, 1, { NumberOfLaps: 1 }),
      lap(2000, 2, '31:40.000'),
      lap(2500, 7, '1:30.000'),
    ]);
    expect(session.at().laps.map((row) => [row.lap, row.timeMs])).toEqual([
      [1, null],
      [2, 1_900_000],
      [7, 90_000],
    ]);
    expect(session.line(1).position).toBe(1);
  });

  it('invents no lap after the last, and finds the final lap of a shortened race', () => {
    const count = (seconds: number, CurrentLap: number): Step => [seconds, 'LapCount', { CurrentLap, TotalLaps: 5 }];
    const session = scripted('Race', [
      count(100, 2),
      count(200, 3),
      lap(300, 3, '1:30.000'),
      phase(300.5, 'Finished'),
      timing(420, 1, { LastLapTime: { Value: '2:00.000' } }),
    ]);
    expect(session.at().laps.map((row) => row.lap)).toEqual([3]);
    expect(findLandmarks(session.manifest.journal).finalLapMs).toBe(200_000);
  });

  it('counts laps that end after the flag', () => {
    const session = scripted('Qualifying', [
      phase(100, 'Finished'),
      timing(150, 3, { BestLapTime: { Value: '1:19.000' } }),
    ]);
    expect(session.line(3).bestLap).toBe(79_000);
  });
});

describe('order', () => {
  const order = (session: ReturnType<typeof scripted>, seconds?: number) =>
    session.at(seconds).lines.map((row) => `${row.position}:${row.driverNumber}`);
  const swap = (seconds: number, ahead: number, behind: number): Step => [
    seconds,
    'TimingData',
    { Lines: { [ahead]: { Position: '1', Line: 1 }, [behind]: { Position: '2', Line: 2 } } },
  ];

  it('never gives two cars one place', () => {
    const session = scripted('Race', [timing(50, 3, { Position: '2' }), timing(51, 2, { Position: '3' })]);
    expect(order(session, 50)).toEqual(['1:1', '2:2', '3:3']);
    expect(order(session)).toEqual(['1:1', '2:3', '3:2']);
  });

  it('comes from the timing, whatever the coordinates say', () => {
    const Entries = { 1: { X: 1, Y: 1, Z: 1 }, 3: { X: 900, Y: 1, Z: 1 } };
    const session = scripted('Race', [[50, 'Position.z', { Position: [{ Timestamp: utcAt(50), Entries }] }]]);
    expect(session.timeline.positionAt('3', 50_000)?.x).toBe(900);
    expect(order(session)).toEqual(['1:1', '2:2', '3:3']);
  });

  it('lists a pass that lasts, but not a flicker or a car that pits', () => {
    const session = scripted('Race', [
      swap(50, 2, 1),
      swap(52, 1, 2),
      swap(100, 2, 1),
      timing(110, 1, { Sectors: { 0: { Value: '30.000' } } }),
      timing(199, 2, { InPit: true }),
      swap(200, 1, 2),
    ]);
    expect(session.at().overtakes).toEqual([
      { lap: 1, byDriver: '2', onDriver: '1', newPosition: 1, offsetMs: 100_000 },
    ]);
  });

  it.each([
    ['+0.725', '+0.725'],
    ['+79.556', '+79.556'],
    ['+1:19.5', '+79.500'],
    ['1L', '+1 LAP'],
    ['12 L', '+12 LAPS'],
    ['+1 LAP', '+1 LAP'],
    ['', ''],
  ])('writes the gap %j as %j', (GapToLeader, expected) => {
    expect(scripted('Race', [timing(50, 2, { GapToLeader })]).line(2).gapToLeader).toBe(expected);
  });
});

describe('the session', () => {
  it('names the qualifying part before its first timed lap, and assumes twenty cars', () => {
    const session = scripted('Qualifying', [
      [1, 'TimingData', { SessionPart: 1 }],
      [100, 'SessionData', { Series: { 1: { QualifyingPart: 2 } } }],
    ]);
    expect(session.at(50).qualifying).toEqual({ part: 1, dropZone: { from: 16, to: 20 } });
    expect(session.at().qualifying).toEqual({ part: 2, dropZone: { from: 11, to: 15 } });
  });

  it('stops the clock at the flag, and reads 0 of 0 as the first lap', () => {
    const session = scripted('Race', [
      [1, 'LapCount', { CurrentLap: 0, TotalLaps: 0 }],
      [10, 'ExtrapolatedClock', { Utc: utcAt(10), Remaining: '02:00:00', Extrapolating: true }],
      phase(610, 'Finished'),
      phase(900, 'Finalised'),
    ]);
    expect(session.at(70).clock).toEqual({ remaining: 7_140_000, lap: 1, totalLaps: null });
    expect(session.at().clock.remaining).toBe(6_600_000);
    expect(session.line(1, 70).gapToLeader).toBe('LAP 1');
  });

  it('shows the number for a driver with no name or colour', () => {
    const { drivers } = scripted('Practice 1', [[1, 'DriverList', { 2: { RacingNumber: '2' } }]]).at();
    expect(drivers['2']).toEqual({ number: '2', code: '2', fullName: '2', teamName: '', teamColour: '#9CA3AF' });
  });

  it('ignores the series that runs next', () => {
    const session = scripted('Practice 1', [
      [1, 'DriverList', { 1: { Tla: 'ONE' }, 29: { Tla: 'FTH' } }],
      phase(100, 'Finalised'),
      [150, 'DriverList', { 1: { Tla: 'JUN' } }],
      timing(160, 29, { Position: '4' }),
      phase(200, 'Started'),
      timing(300, 1, { BestLapTime: { Value: '1:50.000' } }),
    ]);
    expect(Object.values(session.at().drivers).map((driver) => driver.code)).toEqual(['ONE', '2', '3']);
    expect([session.at().phase, session.line(1).bestLap]).toEqual(['Finalised', null]);
  });
});
