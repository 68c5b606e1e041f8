import fc from 'fast-check';
import { expect, it } from 'vitest';
import { lapTicks, spreadLabels } from './strategyLayout';

it('centres a label that has room', () => {
  expect(spreadLabels([{ centre: 100, width: 30 }], 260)).toEqual([85]);
});

it('keeps the labels of close stops apart and inside the lane', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(260), { maxLength: 8 }), (centres) => {
      const labels = centres.sort((a, b) => a - b).map((centre) => ({ centre, width: 30 }));
      const edges = [-30, ...spreadLabels(labels, 260), 260];
      edges.slice(1).forEach((left, index) => expect(left - edges[index]!).toBeGreaterThanOrEqual(30));
    }),
    { seed: 7 },
  );
});

it('marks whole laps only', () => {
  expect(lapTicks(2, 600)).toEqual([1, 2]);
  expect(lapTicks(57, 260)).toEqual([10, 20, 30, 40, 50]);
});
