import { expect, it } from 'vitest';
import { lastAllClearMs, yellowStretches } from './flagStretches';

const layout: any = { marshalSectors: [100, 400, 900] };
const yellow = (offsetMs, sector): any => ({ offsetMs, sector, text: `YELLOW IN TRACK SECTOR ${sector}` });
const status = (offsetMs, label): any => [offsetMs, 'trackStatus', { label }];

it('runs a flag to the start of the next sector, round the lap', () => {
  const stretches = yellowStretches(layout, [yellow(1, 0), yellow(1, 1), yellow(1, 3), yellow(1, 4)], 0);
  expect(stretches.map(({ sector, from, to }) => [sector, from, to])).toEqual([
    [1, 100, 400],
    [3, 900, 100],
    [4, 900, 100],
  ]);
});

it('drops a flag that was never cleared once the track has been clear', () => {
  const journal = [status(9, 'Yellow'), status(20, 'AllClear'), status(30, 'Yellow'), status(50, 'AllClear')];
  const sectorsAt = (offsetMs) =>
    yellowStretches(
      layout,
      [yellow(10, 1), yellow(31, 2)].filter((message) => message.offsetMs <= offsetMs),
      lastAllClearMs(journal, offsetMs),
    ).map(({ sector }) => sector);
  expect([15, 25, 40, 50].map(sectorsAt)).toEqual([[1], [], [2], []]);
});
