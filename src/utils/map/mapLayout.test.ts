import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildCircuit } from '../../../timing/circuit/buildCircuit';
import { boundsOf, gapBetween } from '../../../timing/circuit/geometry';
import { Loop } from '../../../timing/circuit/Loop';
import { readReference, referenceKeys } from '../../../timing/circuit/testing/reference';
import { PEANUT, simulateLaps, sourceOf } from '../../../timing/circuit/testing/simulatedLaps';
import { hasSharedData } from '../../../timing/testing/sharedData';
import { contains, isWithin } from './boxes';
import { BADGE_RADIUS, placeCornerBadges } from './cornerBadges';
import { fitCircuit, MAP_MARGIN, steadyFitter, toScreen } from './fitCircuit';
import { mapCarsOf } from './mapCars';
import { TAG, TagPlacer } from './TagPlacer';
import { dragged, WHOLE_MAP, zoomed } from './viewport';

const stageOf = (width, height) => ({ size: { width, height }, covered: [{ x: 140, y: 30, width: 270, height: 46 }] });

async function circuitOf(outline, circuitKey) {
  const layout = (await buildCircuit(circuitKey, sourceOf(simulateLaps(outline, { laps: 1, noiseM: 0 }))))!;
  return { ...layout, loop: new Loop(layout.points, layout.length), pits: { lane: [], spread: (point) => point } };
}

it('fills a pane of any shape, clear of its controls', async () => {
  const circuit = await circuitOf(PEANUT, 9999);
  const side = fc.integer({ min: 280, max: 1400 });
  const fills = fc.property(side, side, (width, height) => {
    const stage = stageOf(width, height);
    const fit = fitCircuit(circuit, stage);
    const points = circuit.points.map((point) => toScreen(fit, point));
    const { x, y } = boundsOf(points);
    expect(
      points.every((point) => isWithin(stage.size, point, MAP_MARGIN - 3) && !contains(stage.covered[0], point)),
    ).toBe(true);
    expect(Math.max(x.size / width, y.size / height)).toBeGreaterThan(0.62);
  });
  fc.assert(fills, { seed: 4, numRuns: 25 });
});

it('keeps its angle when the pane changes a little, and turns for another shape', async () => {
  const circuit = await circuitOf(PEANUT, 9999);
  const angleAt = (height: number) => fitCircuit(circuit, stageOf(390, height)).rotation;
  const heights = Array.from({ length: 30 }, (_, step) => 280 + 20 * step);
  const height = heights.find((height) => angleAt(height) !== angleAt(height + 20))!;
  const fitTo = steadyFitter(circuit);
  const angles = [height, height + 20, 1400].map((height) => fitTo(stageOf(390, height)).rotation);
  expect(angles[1]).toBe(angles[0]);
  expect(angles[2]).not.toBe(angles[0]);
});

describe.skipIf(!hasSharedData)('on a phone', () => {
  it.each(referenceKeys)('numbers every corner of circuit %i, clear of the road and each other', async (key) => {
    const circuit = await circuitOf(readReference(key).outline, key);
    const stage = stageOf(390, 380);
    const fit = fitCircuit(circuit, stage);
    const road = circuit.points.map((point) => toScreen(fit, point));
    const badges = placeCornerBadges(circuit, (point) => toScreen(fit, point), 9, stage);
    expect(badges).toHaveLength(circuit.corners.length);
    for (const [index, badge] of badges.entries()) {
      expect(Math.min(...road.map((point) => gapBetween(point, badge)))).toBeGreaterThan(BADGE_RADIUS + 4.5);
      expect(badges.slice(0, index).every((other) => gapBetween(other, badge) > 2 * BADGE_RADIUS)).toBe(true);
    }
  });
});

describe("the cars' codes", () => {
  const train = (step, shift = 0) =>
    Array.from({ length: 22 }, (_, index) => ({
      id: `${index}`,
      x: 40 + shift + index * step,
      y: 330,
      radius: 6,
      tagged: true,
    }));
  const placerOnPhone = () => {
    const placer = new TagPlacer();
    placer.setScene(stageOf(360, 360), [], []);
    return placer;
  };

  it.each([
    ['on the grid', 1.5],
    ['in a train', 9],
  ])('are all readable %s, near an edge', (_name, step) => {
    const cars = train(step);
    const slots = placerOnPhone().place(cars);
    const tags = cars.map(({ id, x, y }) => ({ ...TAG, x: x + slots.get(id)!.x, y: y + slots.get(id)!.y }));
    for (const [index, tag] of tags.entries()) {
      const overlaps = (other) => Math.abs(other.x - tag.x) < TAG.width && Math.abs(other.y - tag.y) < TAG.height;
      expect(tags.slice(0, index).some(overlaps)).toBe(false);
      expect(cars.some((car) => contains(tag, car, car.radius))).toBe(false);
      expect(tag.x >= TAG.width / 2 && tag.y <= 360 - TAG.height / 2).toBe(true);
    }
  });

  it('hold their places while the train moves', () => {
    const placer = placerOnPhone();
    const before = placer.place(train(9, 40));
    expect(placer.place(train(9, 46))).toEqual(before);
  });
});

it('zooms about the fingers, within limits, and cannot lose the map', () => {
  expect(zoomed(WHOLE_MAP, 2, { x: 0.25, y: 0.5 })).toEqual({ zoom: 2, x: -0.25, y: -0.5 });
  expect(zoomed(WHOLE_MAP, 1000, { x: 0, y: 0 }).zoom).toBe(10);
  expect(dragged({ zoom: 2, x: 0, y: 0 }, 9, -9)).toEqual({ zoom: 2, x: 0.4, y: -1.4 });
  expect(zoomed({ zoom: 2, x: 0.4, y: -1.4 }, 0.1, { x: 0.5, y: 0.5 })).toEqual(WHOLE_MAP);
});

it('tells team-mates apart whatever their order, and leaves cars in the garage untagged', () => {
  const drivers: any = {
    1: { number: '1', teamName: 'A' },
    81: { number: '81', teamName: 'A' },
    9: { number: '9', teamName: 'B' },
  };
  const lines: any = [
    { driverNumber: '81', inPit: true, pitEntryMs: 5 },
    { driverNumber: '9', inPit: false, retired: true },
    { driverNumber: '1', inPit: false },
  ];
  expect(mapCarsOf(lines, drivers, 'race')).toMatchObject([
    { id: '1', hollow: false, garage: null },
    { id: '9', hollow: false, out: true },
    { id: '81', hollow: true, tagged: true },
  ]);
  expect(mapCarsOf(lines, drivers, 'practice').map(({ tagged }) => tagged)).toEqual([true, true, false]);
});
