import { inflateRawSync } from 'node:zlib';
import { Failure } from '../../timing/model/failure';
import { LIMITS, megabytes } from '../limits';
import { codeOf } from '../runtime/log';

/** Pieces this small come from Node's pool of buffers, which spares an allocation for each line. */
const OPTIONS = { maxOutputLength: LIMITS.batchBytes, chunkSize: 4000 };

/** One line's value in a `.z` topic: base64 around raw deflate. */
export function inflateBatch(base64: string): string {
  try {
    return inflateRawSync(Buffer.from(base64, 'base64'), OPTIONS).toString();
  } catch (error) {
    if (codeOf(error) !== 'ERR_BUFFER_TOO_LARGE') throw error;
    throw new Failure('tooLarge', `A compressed line inflates past the limit of ${megabytes(LIMITS.batchBytes)}.`);
  }
}
