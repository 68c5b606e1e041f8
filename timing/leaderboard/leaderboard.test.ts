import { describe, expect, it } from 'vitest';
import { phase, scripted, timing, type Step } from '../testing/feedScript';
import { activityOf, trackConditionOf } from './activity';
import { gapFrom, gapHistory, isCloseBehind } from './gaps';
import { fastestLapHolder, isInDropZone, lapDelta, timeToBeat } from './timedLaps';

const gaps = (seconds: number, car: number, GapToLeader: string, Value: string, more = {}) =>
  timing(seconds, car, { GapToLeader, IntervalToPositionAhead: { Value }, ...more });

describe('gaps', () => {
  const fromCar = (car: number, steps: Step[]) => {
    const { lines } = scripted('Race', steps).at();
    return lines.map((line) => gapFrom(lines, lines[car - 1]!, line, true));
  };

  it('are counted from a chosen driver', () => {
    expect(fromCar(2, [gaps(50, 2, '+2.500', '+2.500'), gaps(50, 3, '+3.100', '+0.600')])).toEqual([
      '-2.500',
      '',
      '+0.600',
    ]);
  });

  it('use intervals between lapped cars, and laps where there is no time', () => {
    expect(fromCar(3, [gaps(50, 2, '1L', '1L'), gaps(50, 3, '1L', '+4.000')])).toEqual(['-1 LAP', '-4.000', '']);
  });

  it('mark a car within a second', () => {
    const intervals = ['+0.999', '+1.000', '+1 LAP', ''];
    expect(intervals.map((interval) => isCloseBehind({ position: 2, interval }))).toEqual([true, false, false, false]);
    expect(isCloseBehind({ position: 1, interval: 'LAP 3' })).toBe(false);
  });

  it('are followed lap by lap', () => {
    const { laps } = scripted('Race', [
      gaps(100, 1, 'LAP 2', 'LAP 2', { NumberOfLaps: 1 }),
      gaps(102, 2, '+2.100', '+2.100', { NumberOfLaps: 1 }),
      gaps(190, 1, 'LAP 3', 'LAP 3', { NumberOfLaps: 2 }),
      gaps(191, 2, '+1.400', '+1.400', { NumberOfLaps: 2 }),
    ]).at();
    expect(gapHistory(laps, '2', '1', 5)).toEqual([
      { lap: 1, ms: -2100 },
      { lap: 2, ms: -1400 },
    ]);
  });
});

describe('qualifying', () => {
  const lap = (seconds: number, car: number, first: number) =>
    timing(seconds, car, {
      NumberOfLaps: 2,
      Sectors: [{ Value: `${first}.000` }, { Value: '30.000' }, { Value: '30.000' }],
      LastLapTime: { Value: `1:${first}.000` },
      BestLapTime: { Value: `1:${first}.000` },
    });
  const firstSector = (seconds: number, car: number, Value: string) =>
    timing(seconds, car, { Sectors: [{ Value }, {}, {}] });
  const session = scripted('Qualifying', [
    [1, 'TimingData', { SessionPart: 1, NoEntries: [3, 2, 1] }],
    lap(100, 1, 20),
    lap(110, 2, 21),
    firstSector(150, 1, '35.000'),
    firstSector(150, 2, '20.300'),
    firstSector(150, 3, '20.800'),
  ]);

  it('has the last safe lap as the time to beat', () => {
    const state = session.at();
    expect([timeToBeat(state), fastestLapHolder(state.lines)]).toEqual([81_000, '1']);
    expect(state.lines.map((line) => isInDropZone(line, state.qualifying))).toEqual([false, false, true]);
  });

  it('compares a lap with the cut in the drop zone, and with the fastest elsewhere', () => {
    expect(session.at().lines.map((line) => lapDelta(session.at(), line))).toEqual(['slow', 300, -200]);
  });
});

it('follows a practice run from the garage to a timed lap', () => {
  const session = scripted('Practice 1', [
    timing(5, 1, { InPit: true }),
    timing(20, 1, { InPit: false, PitOut: true, NumberOfLaps: 1 }),
    timing(50, 1, { PitOut: false }),
    timing(120, 1, { NumberOfLaps: 2 }),
  ]);
  const activities = [15, 30, 60, 130].map((seconds) => activityOf(session.line(1, seconds), false, 'Started'));
  expect(activities).toEqual(['inPit', 'pitOut', 'outLap', 'timedLap']);
});

it('shows one flag through a race', () => {
  const flag = (seconds: number, Status: string): Step => [seconds, 'TrackStatus', { Status }];
  const session = scripted('Race', [flag(20, '6'), flag(30, '7'), flag(40, '5'), flag(50, '4'), phase(60, 'Finished')]);
  expect([5, 15, 25, 35, 45, 55, 65].map((seconds) => trackConditionOf(session.at(seconds), true, false))).toEqual([
    'waiting',
    'green',
    'virtualSafetyCar',
    'virtualSafetyCarEnding',
    'red',
    'safetyCar',
    'chequered',
  ]);
  expect(trackConditionOf(session.at(55), true, true)).toBe('safetyCarEnding');
});
