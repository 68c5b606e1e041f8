import { expect, it } from 'vitest';
import { chartColumns, type Measure } from './chartLayout';

const stage = (round: number, points: Record<string, number>, complete = true): any => ({
  round,
  meetingKey: round,
  complete,
  beforeRound: { driver: [] },
  after: { driver: Object.entries(points).map(([id, points]) => ({ id, points })) },
});
const line = (stages: any[], measure: Measure) =>
  chartColumns(stages, 'driver', measure)
    .map(({ x, valueFor }) => `${x}:${valueFor('QUI')}`)
    .join(' ');

it('plots each weekend once, in points or behind whoever led it', () => {
  const stages = [stage(1, { MAR: 25 }), stage(2, { MAR: 25, QUI: 8 }), stage(2, { QUI: 33, MAR: 25 })];
  expect(line(stages, 'points')).toBe('0:0 1:0 2:33');
  expect(line(stages, 'gap')).toBe('0:0 1:-25 2:0');
});

it('draws no dip for a table that is unpublished or incomplete', () => {
  const stages = [stage(1, { QUI: 25 }), stage(2, {}), stage(4, { QUI: 18 }, false), stage(5, { QUI: 90 })];
  expect(line(stages, 'points')).toBe('0:0 1:25 5:90');
});
