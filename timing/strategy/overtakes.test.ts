import { describe, expect, it } from 'vitest';
import { scripted, timing, type Step } from '../testing/feedScript';
import { hasSharedData, loadTimeline, REAL_SESSIONS } from '../testing/sharedData';

const order = (seconds: number, ...cars: number[]): Step => [
  seconds,
  'TimingData',
  { Lines: Object.fromEntries(cars.map((car, index) => [car, { Position: `${index + 1}`, Line: index + 1 }])) },
];
const sector = (seconds: number, car: number) => timing(seconds, car, { Sectors: { 0: { Value: `${seconds}.000` } } });
const lap = (seconds: number, car: number, NumberOfLaps: number) => timing(seconds, car, { NumberOfLaps });
const passes = (steps: Step[]) =>
  scripted('Race', [order(1, 1, 2, 3, 4), ...steps, sector(300, 4)])
    .at()
    .overtakes.map(({ lap, byDriver, onDriver }) => `${byDriver} on ${onDriver}, lap ${lap}`);
const fallsToLast = [order(50, 2, 1, 3, 4), order(52, 2, 3, 1, 4), order(54, 2, 3, 4, 1)];

it('leaves out a crashed car that is only later flagged as stopped', () => {
  expect(passes([order(50, 2, 1), timing(130, 1, { Stopped: true })])).toEqual([]);
  expect(passes([...fallsToLast, sector(56, 1), timing(130, 1, { Stopped: true })])).toEqual([]);
});

it('leaves out a car that the timing misses, but not one that really falls back', () => {
  expect(passes([...fallsToLast, lap(90, 1, 1), order(91, 1, 2, 3, 4)])).toEqual([]);
  expect(passes([...fallsToLast, lap(90, 1, 1)])).toEqual(['2 on 1, lap 1', '3 on 1, lap 1', '4 on 1, lap 1']);
});

it('leaves out places that change behind the Safety Car', () => {
  const swap = [order(50, 2, 1), sector(60, 1)];
  expect(passes(swap)).toHaveLength(1);
  expect(passes([[40, 'TrackStatus', { Status: '4' }], ...swap])).toEqual([]);
});

it('reads places that are only reported at the line', () => {
  const atTheLine = [lap(100, 2, 1), order(100, 2, 1), lap(102, 1, 1)];
  const stop = [timing(30, 1, { InPit: true }), timing(50, 1, { InPit: false, PitOut: true })];
  expect(passes(atTheLine)).toEqual(['2 on 1, lap 1']);
  expect(passes([...stop, timing(60, 1, { PitOut: false }), ...atTheLine])).toEqual([]);
});

describe.skipIf(!hasSharedData)('on recordings', () => {
  const lostBy = (session: string, car: string) =>
    loadTimeline(session)
      .timeline.at(Infinity)
      .overtakes.flatMap(({ lap, byDriver, onDriver }) => (onDriver === car ? [`${byDriver} lap ${lap}`] : []));

  it('Verstappen is passed by the two McLarens in Miami, and by nobody in his stop', () => {
    expect(lostBy(REAL_SESSIONS.miamiRace, '1')).toEqual(['81 lap 14', '4 lap 18']);
  });

  it("nobody passes Alonso's crashed car in the Miami Sprint", () => {
    expect(lostBy(REAL_SESSIONS.miamiSprint, '14')).toEqual([]);
  });
});
