import { expect, it } from 'vitest';
import { scrubberScale } from './scrubberScale';

it('gives a half-hour sprint most of the track, however long the feed idles around it', () => {
  const scale = scrubberScale(46, 80, 92);
  expect([0, 46, 63, 80, 92].map(scale)).toEqual([0, 0.06, expect.closeTo(0.5), 0.94, 1]);
  expect(scale.invert(scale(10))).toBeCloseTo(10);
});

it.each([
  ['no start yet', 0, Infinity],
  ['a start that is still to come', 200, Infinity],
  ['a short wait', 2, 99],
])('is even with %s', (_name, fromMs, toMs) => {
  expect([0, 25, 100, 500].map(scrubberScale(fromMs, toMs, 100))).toEqual([0, expect.closeTo(0.25), 1, 1]);
});
