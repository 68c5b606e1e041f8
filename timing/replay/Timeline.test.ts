import { expect, it } from 'vitest';
import { Timeline } from './Timeline';

const message = (offsetMs: number): any => [offsetMs, 'message', { offsetMs, text: `at ${offsetMs}` }];

it("keeps a state's lists while other moments are read, and shares those that are unchanged", () => {
  const timeline = Timeline.from({ journal: [message(1000), message(5000)], durationMs: 9000 });
  const [early, late] = [timeline.at(2000), timeline.at(6000)];
  const [few, all] = [early.messages, late.messages];
  expect([few.length, all.length]).toEqual([1, 2]);
  expect(early.messages).toBe(few);
  expect(late.messages).toBe(all);
  expect(timeline.at(7000).messages).toBe(all);
});
