import { decodeSession, type DecodedSession } from '../../timing/feed/decodeSession';
import type { Inflate } from '../../timing/feed/samples';
import { findZeroUtc } from '../../timing/feed/zeroTime';
import { finalisedAt } from '../../timing/live/finalisedAt';
import type { SessionHeader } from '../../timing/model/calendar';
import { SESSION_TOPICS } from '../../timing/model/events';
import { Failure } from '../../timing/model/failure';
import { emptyChunk, encodePart, joinParts, type Chunk, type ChunkPart } from '../../timing/replay/chunk';
import { carryLines } from '../../timing/replay/LineReader';
import { blocksOf } from '../archive/blocks';
import { inflateBatch } from '../archive/inflate';
import { LIMITS } from '../limits';

/** The bytes of each `.jsonStream` file, by topic. */
export type SessionFiles = Record<string, Uint8Array>;

/** All that it takes to decode one of the three parts of a session's chunks. */
export interface PartJob {
  part: ChunkPart;
  header: SessionHeader;
  files: SessionFiles;
  /** The first lines of every file, from which all parts find the same offset 0. */
  openings: SessionFiles;
}

export interface DecodedPart {
  decoded: DecodedSession;
  /** One for each minute of its streams, then one that stands for any later minute. */
  minutes: Uint8Array[];
}

export interface EncodedSession {
  decoded: DecodedSession;
  chunk(index: number): Uint8Array;
}

const OPENING_BYTES = 100_000;
const SAMPLE_PARTS: Record<string, ChunkPart> = { 'Position.z': 'positions', 'CarData.z': 'cars' };

const mapFiles = <T>(files: SessionFiles, change: (bytes: Uint8Array) => T): Record<string, T> =>
  Object.fromEntries(Object.entries(files).map(([topic, bytes]) => [topic, change(bytes)]));

const textOf = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

export const jobFor = (part: ChunkPart, files: SessionFiles, header: SessionHeader): PartJob => ({
  part,
  header,
  files: Object.fromEntries(Object.entries(files).filter(([topic]) => (SAMPLE_PARTS[topic] ?? 'lines') === part)),
  openings: mapFiles(files, (bytes) => new Uint8Array(bytes.subarray(0, OPENING_BYTES))),
});

/** Many small bombs are as bad as one large one. */
function inflateWithinRatio(): Inflate {
  let allowance = LIMITS.batchBytes;
  return (base64) => {
    const text = inflateBatch(base64);
    allowance += base64.length * LIMITS.inflationRatio - text.length;
    if (allowance >= 0) return text;
    throw new Failure('tooLarge', `The session inflates past the limit of ${LIMITS.inflationRatio} times its size.`);
  };
}

export function decodePart({ part, header, files, openings }: PartJob): DecodedPart {
  const zeroUtcMs = findZeroUtc(mapFiles(openings, textOf), inflateBatch) ?? Date.parse(header.start);
  const minutes: Uint8Array[] = [];
  let last = emptyChunk(0);
  const keep = (chunk: Chunk): void => void minutes.push(encodePart((last = chunk), part));
  const decoded = decodeSession(mapFiles(files, blocksOf), inflateWithinRatio(), keep, header, zeroUtcMs);
  keep(carryLines(last, emptyChunk(minutes.length)));
  return { decoded, minutes };
}

/** `parts` are in the order of `CHUNK_PARTS`. */
export function joinSession(parts: DecodedPart[]): EncodedSession {
  const all = parts.map(({ decoded }) => decoded);
  const timed = all[0] as DecodedSession;
  // Samples can run on into the next series' session.
  const over = finalisedAt(timed.journal, null) !== null;
  return {
    decoded: {
      ...timed,
      durationMs: over ? timed.durationMs : Math.max(...all.map(({ durationMs }) => durationMs)),
      topics: SESSION_TOPICS.filter((topic) => all.some(({ topics }) => topics.includes(topic))),
      skippedLines: all.reduce((sum, { skippedLines }) => sum + skippedLines, 0),
    },
    chunk(index) {
      const encoded = parts.map(({ minutes }) => minutes[Math.min(index, minutes.length - 1)] as Uint8Array);
      return joinParts(index, encoded);
    },
  };
}
