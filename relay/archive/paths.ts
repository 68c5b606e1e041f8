import { Failure } from '../../timing/model/failure';
import { LIMITS, megabytes, type Limits } from '../limits';

export const STREAM_SUFFIX = '.jsonStream';

export const isStream = (path: string): boolean => path.toLowerCase().endsWith(STREAM_SUFFIX.toLowerCase());

/** Paths come from viewers and from the sport's indexes, and neither is trusted to stay inside the archive. */
export function segmentsOf(path: string): string[] {
  const segments = path.split('/');
  if (segments.some((segment) => /^\.{0,2}$|[\\\p{Cc}\p{Cs}]/u.test(segment))) {
    throw new Failure('badRequest', `${JSON.stringify(path)} is not a path inside the archive.`);
  }
  return segments;
}

export function checkSize(path: string, bytes: number, limits: Limits = LIMITS): void {
  const limit = isStream(path) ? limits.streamBytes : limits.fileBytes;
  if (bytes > limit) throw new Failure('tooLarge', `${path} is over the limit of ${megabytes(limit)}.`);
}
