import { setImmediate } from 'node:timers/promises';
import { mergeOrSkip } from '../../timing/feed/merge';
import { readStream } from '../../timing/feed/streamLines';
import { blocksOf } from './blocks';

const LINES_PER_TURN = 200;

/** The final state of a stream, as its keyframe file would hold it. Null when no line can be read. */
export async function keyframeOf(stream: Buffer): Promise<Buffer | null> {
  let state: unknown;
  let lines = 0;
  for (const { data } of readStream(blocksOf(stream))) {
    state = mergeOrSkip(state, data);
    // Other requests get their turn while a long stream is merged.
    if (++lines % LINES_PER_TURN === 0) await setImmediate();
  }
  return state === undefined ? null : Buffer.from(`\uFEFF${JSON.stringify(state)}`);
}
