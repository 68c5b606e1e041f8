import { inflateRawSync } from 'node:zlib';
import { Failure } from '../../timing/model/failure';
import { LIMITS, megabytes } from '../limits';
import { codeOf } from '../runtime/log';

/** One line's value in a `.z` topic: base64 around raw deflate. */
export function inflateBatch(base64: string): string {
  try {
    return inflateRawSync(Buffer.from(base64, 'base64'), { maxOutputLength: LIMITS.batchBytes }).toString();
  } catch (error) {
    if (codeOf(error) !== 'ERR_BUFFER_TOO_LARGE') throw error;
    throw new Failure('tooLarge', `A compressed line inflates past the limit of ${megabytes(LIMITS.batchBytes)}.`);
  }
}
