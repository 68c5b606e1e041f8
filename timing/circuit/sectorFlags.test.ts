import { expect, it } from 'vitest';
import { flaggedSectors, marshalSectorSpan } from './sectorFlags';

const said = (offsetMs, flag, sector): any => [
  offsetMs,
  'message',
  { flag, sector, scope: sector ? 'Sector' : 'Track' },
];
const status = (offsetMs, label): any => [offsetMs, 'trackStatus', { label }];

it('follows each sector from its flag to its clearing, and shows nothing early', () => {
  const journal = [said(10, 'YELLOW', 8), said(20, 'DOUBLE_YELLOW', 8), said(30, 'YELLOW', 6), said(40, 'CLEAR', 8)];
  expect(flaggedSectors(journal, 9)).toEqual([]);
  expect(flaggedSectors(journal, 10)).toEqual([{ sector: 8, flag: 'YELLOW' }]);
  expect(flaggedSectors(journal, 30)).toEqual([
    { sector: 6, flag: 'YELLOW' },
    { sector: 8, flag: 'DOUBLE_YELLOW' },
  ]);
  expect(flaggedSectors(journal, 40)).toEqual([{ sector: 6, flag: 'YELLOW' }]);
});

it.each([[said(20, 'CLEAR', null)], [status(20, 'AllClear')]])(
  'lifts every flag when the track is clear',
  (cleared) => {
    const journal = [said(10, 'YELLOW', 8), cleared, status(30, 'Yellow'), said(31, 'YELLOW', 2)];
    expect(flaggedSectors(journal, 40)).toEqual([{ sector: 2, flag: 'YELLOW' }]);
  },
);

it('keeps a flag when the pit exit opens', () => {
  expect(flaggedSectors([said(10, 'YELLOW', 8), said(20, 'GREEN', null)], 30)).toHaveLength(1);
});

it('runs a sector to the start of the next, round the lap', () => {
  const layout: any = { marshalSectors: [100, 400, 900] };
  expect([0, 1, 3, 4].map((sector) => marshalSectorSpan(layout, sector))).toEqual([
    null,
    { from: 100, to: 400 },
    { from: 900, to: 100 },
    { from: 900, to: 100 },
  ]);
});
