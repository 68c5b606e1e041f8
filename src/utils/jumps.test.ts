import { expect, it } from 'vitest';
import { listJumps } from './jumps';

const stop = (driverNumber, number, offsetMs) => ({ driverNumber, number, lap: 10 * number, offsetMs });
const RACE: any = {
  startMs: 60_000,
  finalLapMs: 900_000,
  finishMs: null,
  parts: [],
  pitStops: [stop('7', 1, 300_000), stop('8', 1, 310_000), stop('7', 2, 600_000)],
};
const chips = (landmarks, viewer) =>
  listJumps(landmarks, { type: 'race', live: false, driverNumber: '7', stopsUntilMs: Infinity, ...viewer }).map(
    ({ kind, toMs }) => `${kind} ${toMs / 1000}`,
  );

it("offers the start, the final lap and 5 s before each of the driver's stops", () => {
  expect(chips(RACE, {})).toEqual(['start 0', 'lights-out 50', 'final-lap 900', 'stop 295', 'stop 595']);
});

it('gives away no later stop while results are hidden', () => {
  expect(chips(RACE, { stopsUntilMs: 400_000 }).at(-1)).toBe('stop 295');
});

it('offers no moment that a live session does not hold', () => {
  expect(chips({ ...RACE, startMs: 0 }, { live: true, driverNumber: null })).toEqual(['start 0']);
});
