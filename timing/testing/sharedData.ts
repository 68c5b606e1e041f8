import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { inflateRawSync } from 'node:zlib';
import { decodeSession, type DecodedSession } from '../feed/decodeSession';
import { decodeChunk, encodeChunk } from '../replay/chunk';
import { Timeline } from '../replay/Timeline';

/** Recordings of real sessions, which belong to the sport and are kept beside the checkout. */
export const SHARED_DATA = resolve('../shared/data');
export const SHARED_ARCHIVE = join(SHARED_DATA, 'archive');
/** For `describe.skipIf(!hasSharedData)`. */
export const hasSharedData = existsSync(SHARED_ARCHIVE);

const inArchive = (path: string) => join(SHARED_ARCHIVE, path);
export const REAL_SESSIONS = {
  chinaSprint: inArchive('2026/2026-03-15_Chinese_Grand_Prix/2026-03-14_Sprint'),
  miamiRace: inArchive('2025/2025-05-04_Miami_Grand_Prix/2025-05-04_Race'),
  miamiSprint: inArchive('2025/2025-05-04_Miami_Grand_Prix/2025-05-03_Sprint'),
  miamiQualifying: inArchive('2025/2025-05-04_Miami_Grand_Prix/2025-05-03_Qualifying'),
  miamiPractice: inArchive('2025/2025-05-04_Miami_Grand_Prix/2025-05-02_Practice_1'),
};

/** Every session folder, relative to the archive. */
export function sharedSessionPaths(): string[] {
  if (!hasSharedData) return [];
  const files = readdirSync(SHARED_ARCHIVE, { recursive: true, encoding: 'utf8' });
  return files
    .filter((file) => file.endsWith('SessionInfo.jsonStream'))
    .map((file) => join(file, '..'))
    .sort();
}

export const inflate = (base64: string) => inflateRawSync(Buffer.from(base64, 'base64')).toString();

export function readStreams(sessionDir: string): Record<string, string> {
  const files = readdirSync(sessionDir).filter((file) => file.endsWith('.jsonStream'));
  return Object.fromEntries(
    files.map((file) => [file.replace('.jsonStream', ''), readFileSync(join(sessionDir, file), 'utf8')]),
  );
}

/** A whole session, through the same encoding as the app receives it in. */
export function timelineOf(streams: Record<string, string>): { timeline: Timeline; manifest: DecodedSession } {
  const encoded: Uint8Array[] = [];
  const decoded = decodeSession(streams, inflate, (chunk) => encoded.push(encodeChunk(chunk)));
  const manifest: DecodedSession = JSON.parse(JSON.stringify(decoded));
  const timeline = Timeline.from(manifest);
  for (const bytes of encoded) timeline.putChunk(decodeChunk(bytes));
  return { timeline, manifest };
}

export const loadTimeline = (sessionDir: string) => timelineOf(readStreams(sessionDir));
