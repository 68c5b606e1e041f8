import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { RaceControlMessage } from '../../model/session';
import { SHARED_ARCHIVE, sharedSessionPaths } from '../../testing/sharedData';

/** Messages a second apart. */
export const said = (...texts: string[]): RaceControlMessage[] =>
  texts.map((text, index) => ({
    at: new Date(index * 1000).toISOString(),
    offsetMs: index * 1000,
    category: 'Other',
    flag: null,
    scope: null,
    sector: null,
    lap: null,
    text,
  }));

export function recordedTexts(sessionDir: string): string[] {
  const stream = readFileSync(join(sessionDir, 'RaceControlMessages.jsonStream'), 'utf8');
  return [...stream.matchAll(/"Message":\s*("(?:[^"\\]|\\.)*")/g)].map(([, text]) => JSON.parse(text!));
}

export const everyRecordedText = () =>
  sharedSessionPaths()
    .map((path) => join(SHARED_ARCHIVE, path))
    .filter((dir) => existsSync(join(dir, 'RaceControlMessages.jsonStream')))
    .flatMap(recordedTexts);
