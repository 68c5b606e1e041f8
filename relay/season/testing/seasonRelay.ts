import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fastify from 'fastify';
import { onTestFinished, vi } from 'vitest';
import type { Files } from '../../../timing/results/testing/madeUpSeason';
import { sendFailure } from '../../http/failures';
import type { Archive, OnAir, Source } from '../../ports';
import { SILENT, type Log } from '../../runtime/log';
import { openSeasons } from '../seasons';

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'season-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

export function saved(text: string): string {
  const file = join(scratchFolder(), 'calendar.ics');
  writeFileSync(file, text);
  return file;
}

/** Each event is its lines, parted by `|`. */
export const icalendar = (...events: string[]) =>
  ['BEGIN:VCALENDAR|VERSION:2.0', ...events.map((event) => `BEGIN:VEVENT|${event}|END:VEVENT`), 'END:VCALENDAR|']
    .join('|')
    .replaceAll('|', '\r\n');

export function setToday(when: string): void {
  vi.setSystemTime(when);
  onTestFinished(() => void vi.useRealTimers());
}

export const archiveOf = (files: Files): Archive => ({
  read: async (path) => (path in files ? Buffer.from(JSON.stringify(files[path])) : null),
});

/** The season calls alone, on a cold start. Returns a function that gets a path under `/api/seasons/`. */
export async function seasonRelay(
  archive: Archive,
  {
    dataDir = scratchFolder(),
    calendar,
    current = () => null,
    log = SILENT,
  }: { dataDir?: string; calendar?: string; log?: Log } & Partial<OnAir> = {},
) {
  const source: Source = { id: 'real', scope: 'test', archive, hubOrigin: null };
  const sources = { real: source, demo: source, of: () => source };
  const { routes } = await openSeasons({ sources, onAir: { current }, dataDir, calendar, log });
  const app = fastify().setErrorHandler((error, _request, reply) => sendFailure(reply, error, SILENT));
  await app.register(routes);
  return async (path: string | number): Promise<any> => (await app.inject(`/api/seasons/${path}`)).json();
}
