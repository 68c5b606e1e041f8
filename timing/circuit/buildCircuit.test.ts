import { describe, expect, it } from 'vitest';
import { hasSharedData, loadTimeline, REAL_SESSIONS } from '../testing/sharedData';
import { buildCircuit } from './buildCircuit';
import { CIRCUIT_FIGURES } from './circuitFigures';
import { rotate, spanOf } from './geometry';
import { lapSourceOf } from './lapSource';
import { circuitLayoutSchema, cornerName, METRE } from './layout';
import { Loop } from './Loop';
import {
  errorsAgainstReference,
  furthestApart,
  metresApart,
  metresFromLine,
  readReference,
  referenceKeys,
} from './testing/reference';
import { PEANUT, simulateLaps, sourceOf } from './testing/simulatedLaps';

const UNLISTED = 9999;
const build = async (session, circuitKey = UNLISTED) => (await buildCircuit(circuitKey, sourceOf(session)))!;

function expectToMatchReference(layout) {
  const errors = errorsAgainstReference(layout);
  expect(layout.estimated).toBe(false);
  expect(errors.line).toBeLessThan(15);
  expect(errors.length).toBeLessThan(1);
  expect(errors.start).toBeLessThan(30);
  expect(errors.corner).toBeLessThan(40);
}

describe('a made-up circuit', () => {
  it('is drawn closed, with its heights, start line and sector lines', async () => {
    const layout = circuitLayoutSchema.parse(await build(simulateLaps(PEANUT)));
    expect(furthestApart(layout.points, PEANUT)).toBeLessThan(4);
    expect(metresApart(layout.points[0], PEANUT[0])).toBeLessThan(20);
    expect(spanOf(layout.points.map(({ z }) => z)).size / METRE).toBeCloseTo(30, 0);
    expect(layout.sectorLines.map((line) => (3 * line) / layout.length)).toEqual([
      expect.closeTo(1, 1),
      expect.closeTo(2, 1),
    ]);
    expect(layout).toMatchObject({ estimated: true, pitLane: [] });
  });

  it('needs only one lap', async () => {
    expect(furthestApart((await build(simulateLaps(PEANUT, { laps: 1 }))).points, PEANUT)).toBeLessThan(8);
  });

  it('ignores stray fixes, repeated points and a lap that leaves the road', async () => {
    const { laps, samples } = simulateLaps(PEANUT);
    const { offsetMs: detourMs } = laps[2];
    const spoiled = samples.map((sample, index) => {
      if (index % 97 === 0) return { ...sample, x: -8325, y: -7058 };
      if (index % 11 === 0) return { ...samples[index - 1], offsetMs: sample.offsetMs };
      const detour = Math.max(0, 1 - Math.abs(sample.offsetMs - detourMs - 30_000) / 6000);
      return { ...sample, x: sample.x + detour * 60 * METRE };
    });
    expect(furthestApart((await build({ laps, samples: spoiled })).points, PEANUT)).toBeLessThan(8);
  });

  it('passes over laps with a hole in them', async () => {
    const { laps, samples } = simulateLaps(PEANUT);
    const inHole = ({ offsetMs }) => laps.slice(1).some((lap) => Math.abs(lap.offsetMs - 30_000 - offsetMs) < 8000);
    const layout = await build({ laps, samples: samples.filter((sample) => !inHole(sample)) });
    expect(furthestApart(layout.points, PEANUT)).toBeLessThan(8);
  });

  it.each([
    ['no positions', { ...simulateLaps(PEANUT), samples: [] }],
    ['no laps', { ...simulateLaps(PEANUT), laps: [] }],
    ['26 points a lap', simulateLaps(PEANUT, { stepMs: 3000 })],
    ['jagged points', simulateLaps(PEANUT, { noiseM: 20 })],
  ])('is not drawn from %s', async (_name, session) => {
    expect(await build(session)).toBeNull();
  });

  it('is not given the corners of the circuit whose key it has', async () => {
    expect(await build(simulateLaps(PEANUT), 15)).toMatchObject({ estimated: true, rotation: 303 });
  });
});

describe.skipIf(!hasSharedData)('the reference circuits', () => {
  it('are all in the table', () => {
    expect(Object.keys(CIRCUIT_FIGURES).map(Number).sort()).toEqual([...referenceKeys].sort());
  });

  it.each(referenceKeys)('circuit %i is found again from noisy laps', async (key) => {
    const reference = readReference(key);
    const layout = await build(simulateLaps(reference.outline, { laps: 4, seed: key }), key);
    expectToMatchReference(layout);
    expect(layout.rotation).toBe(reference.rotation);
    const loop = new Loop(layout.points, layout.length);
    for (const { number, trackPosition } of reference.marshalSectors) {
      expect(metresApart(loop.pointAt(layout.marshalSectors[number - 1]), trackPosition)).toBeLessThan(40);
    }
  });

  it('keeps the letters of corners', async () => {
    const { corners } = await build(simulateLaps(readReference(4).outline, { laps: 1 }), 4);
    expect(corners.map(cornerName).join(' ')).toBe('1 1A 2 3 4 5 6 7 8 9 10 11 12 12A 13 14');
  });

  it('finds the start line although the timing is a second late', async () => {
    const { laps, samples } = simulateLaps(readReference(39).outline, { laps: 2 });
    expectToMatchReference(
      await build({ samples, laps: laps.map((lap) => ({ ...lap, offsetMs: lap.offsetMs + 1000 })) }, 39),
    );
  });

  it('estimates the corners once a chicane is added', async () => {
    const loop = Loop.through(readReference(15).outline);
    const changed = loop.points.map((point, index) => {
      const metres = (index * loop.spacing) / METRE;
      const aside = rotate({ x: 0, y: 60 * METRE * Math.exp(-(((metres - 4130) / 45) ** 2)) }, loop.headingAt(41_300));
      return { ...point, x: point.x + aside.x, y: point.y + aside.y };
    });
    expect((await build(simulateLaps(changed, { laps: 2 }), 15)).estimated).toBe(true);
  });
});

describe.skipIf(!hasSharedData)('real sessions, each taken alone', () => {
  function open(name) {
    const { timeline, manifest } = loadTimeline(REAL_SESSIONS[name]);
    const source = lapSourceOf(timeline, () => Promise.reject(new Error('Every chunk is loaded')));
    return { source, circuitKey: manifest.session.circuitKey };
  }

  it.each([
    ['miamiPractice', true],
    ['miamiQualifying', true],
    ['miamiRace', false],
  ])('%s', async (name, showsPitLane) => {
    const { source, circuitKey } = open(name);
    const layout = (await buildCircuit(circuitKey, source))!;
    expectToMatchReference(layout);
    expect(layout.sectorLines).toEqual([expect.closeTo(18_000, -3), expect.closeTo(36_600, -3)]);
    expect(layout.pitLaneMeasured).toBe(showsPitLane);
    expect(layout.pitLane.some((point) => metresFromLine(point, layout.points) > 10)).toBe(showsPitLane);
  });

  it('chinaSprint, with its figures and without', async () => {
    const { source, circuitKey } = open('chinaSprint');
    const official = (await buildCircuit(circuitKey, source))!;
    expectToMatchReference(official);
    // This feed hides cars that are in the pit lane.
    expect(official.pitLaneMeasured).toBe(false);
    expect(Math.max(...official.pitLane.map((point) => metresFromLine(point, official.points)))).toBeCloseTo(25, -1);

    const guessed = (await buildCircuit(UNLISTED, source))!;
    expect(guessed.estimated).toBe(true);
    expect(guessed.corners.length).toBeGreaterThanOrEqual(12);
    expect(metresApart(guessed.points[0], official.points[0])).toBeLessThan(30);
    for (const corner of guessed.corners) {
      expect(Math.min(...official.corners.map((real) => metresApart(real, corner)))).toBeLessThan(80);
    }
  });
});
