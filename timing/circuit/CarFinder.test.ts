import { expect, it } from 'vitest';
import { carReading, positionReading } from '../replay/readings';
import { Timeline } from '../replay/Timeline';
import { CarFinder } from './CarFinder';
import { wrapSigned } from './geometry';
import { METRE } from './layout';
import { Loop } from './Loop';
import { PEANUT } from './testing/simulatedLaps';

const loop = Loop.through(PEANUT);
const pitLane = loop.stretch(-2000, 2000);
const racing = { id: '1', garage: null, gridPosition: null };
const onGrid = { ...racing, gridPosition: 5 };

/** Half a minute with lights out at 10 s. `pointAt` gives the car's fix, if any. */
function finderOf(pointAt, speed = 0) {
  const timeline = new Timeline();
  timeline.addJournal([[10_000, 'phase', 'Started']]);
  for (let offsetMs = 0; offsetMs <= 30_000; offsetMs += 250) {
    const point = pointAt(offsetMs);
    const readings = point ? { 1: positionReading(Math.round(point.x), Math.round(point.y), 9999, false) } : {};
    const cars: any = [
      [offsetMs, { 1: carReading({ speed, gear: 0, rpm: 0, throttle: 0, brake: 0, drs: null } as any) }],
    ];
    timeline.append({ offsetMs, journal: [], lines: [], positions: [[offsetMs, readings]], cars });
  }
  return new CarFinder({ loop, pitLane }, timeline);
}
const metresOf = (fix) => Math.round(wrapSigned(fix.distance, loop.length) / METRE);

it("follows a car round the lap at the road's height, also after a seek", () => {
  const finder = finderOf((offsetMs) => loop.pointAt(offsetMs / 2));
  expect([1000, 1100, 25_000, 2000].map((offsetMs) => metresOf(finder.find(racing, offsetMs)))).toEqual([
    50, 55, 1250, 100,
  ]);
  expect(finder.find(racing, 2000)!.point.z).toBeCloseTo(loop.pointAt(1000).z, 0);
});

it('draws no car that is far from the circuit, or has no fix', () => {
  expect(finderOf(() => ({ x: 90_000, y: 1 })).find(racing, 1000)).toBeNull();
  expect(finderOf(() => null).find(racing, 1000)).toBeNull();
});

it('shows a hidden car faintly at its garage', () => {
  const fix = finderOf(() => null).find({ ...racing, garage: 0.75 }, 1000)!;
  expect(metresOf(fix)).toBe(100);
  expect(fix.presence).toBeLessThan(1);
});

it('takes a hidden car from its grid slot to its first fix', () => {
  const finder = finderOf((offsetMs) => (offsetMs < 18_000 ? null : loop.pointAt(offsetMs / 5)));
  expect([5000, 10_000, 14_000, 18_000].map((offsetMs) => metresOf(finder.find(onGrid, offsetMs)))).toEqual([
    -40, -40, 60, 360,
  ]);
});

it('does not put a car on the grid while it moves, or long after the start', () => {
  expect(finderOf(() => null, 120).find(onGrid, 5000)).toBeNull();
  expect(finderOf(() => null).find(onGrid, 25_000)).toBeNull();
});
