import { describe, expect, it } from 'vitest';
import type { Lap, TimingLine } from '../model/session';
import { hasSharedData, loadTimeline, REAL_SESSIONS } from '../testing/sharedData';
import { fastestLaps, rankSectors } from './rankings';

const line = (driverNumber: string, bestLap: number | null, partBests: (number | null)[] = []) =>
  ({ driverNumber, bestLap, bestLapNumber: 9, partBests }) as unknown as TimingLine;
const lap = (driverNumber: string, timeMs: number, lap: number) =>
  ({ driverNumber, timeMs, lap, offsetMs: lap * 100_000 }) as Lap;

it('keeps a faster lap from an earlier part of qualifying, and leaves out cars with no time', () => {
  const lines = [line('1', 91_000), line('2', null), line('3', 95_000, [90_000, 95_000, null])];
  expect(fastestLaps({ lines, laps: [lap('3', 90_000, 2)] })).toEqual([
    { driverNumber: '3', timeMs: 90_000, lap: 2 },
    { driverNumber: '1', timeMs: 91_000, lap: 9 },
  ]);
});

it('gives a tie to the lap that was set first', () => {
  const ranked = fastestLaps({
    lines: [line('1', 90_000), line('2', 90_000)],
    laps: [lap('2', 90_000, 3), lap('1', 90_000, 8)],
  });
  expect(ranked.map(({ driverNumber }) => driverNumber)).toEqual(['2', '1']);
});

it('ranks whole laps of sectors above partial ones', () => {
  const { ranked, fastest } = rankSectors([
    { driverNumber: '1', sectors: [20, null, null] },
    { driverNumber: '2', sectors: [null, null, null] },
    { driverNumber: '3', sectors: [25, 30, 35] },
  ]);
  expect(ranked.map(({ driverNumber }) => driverNumber)).toEqual(['3', '1']);
  expect(fastest).toEqual([20, 30, 35]);
});

describe.skipIf(!hasSharedData)('on recordings', () => {
  it("the Miami Race's fastest lap is Norris's", () => {
    const { timeline } = loadTimeline(REAL_SESSIONS.miamiRace);
    expect(fastestLaps(timeline.at(timeline.endMs))[0]).toEqual({ driverNumber: '4', timeMs: 89_746, lap: 36 });
  });
});
