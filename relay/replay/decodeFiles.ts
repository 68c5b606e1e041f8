import { decodeSession, type DecodedSession } from '../../timing/feed/decodeSession';
import type { SessionHeader } from '../../timing/model/calendar';
import { Failure } from '../../timing/model/failure';
import { encodeChunk } from '../../timing/replay/chunk';
import { inflateBatch } from '../archive/inflate';
import { LIMITS } from '../limits';

/** Decodes a session's files into encoded chunks, in order. An inflate bomb refuses the whole session. */
export function decodeFiles(
  files: Record<string, Uint8Array>,
  onChunk: (encoded: Uint8Array, index: number) => void,
  header?: SessionHeader,
): DecodedSession {
  let allowance = LIMITS.batchBytes;
  let refusal: Failure | undefined;
  // The decoder skips any line whose reading throws, so a refusal is kept and raised afterwards.
  function inflate(base64: string): string {
    if (refusal) throw refusal;
    try {
      const text = inflateBatch(base64);
      allowance += base64.length * LIMITS.inflationRatio - text.length;
      if (allowance >= 0) return text;
      throw new Failure('tooLarge', `The session inflates past the limit of ${LIMITS.inflationRatio} times its size.`);
    } catch (error) {
      if (error instanceof Failure) refusal = error;
      throw error;
    }
  }

  const streams = Object.fromEntries(
    Object.entries(files).map(([topic, bytes]) => [topic, new TextDecoder().decode(bytes)]),
  );
  const decoded = decodeSession(streams, inflate, (chunk) => onChunk(encodeChunk(chunk), chunk.index), header);
  if (refusal) throw refusal;
  return decoded;
}
