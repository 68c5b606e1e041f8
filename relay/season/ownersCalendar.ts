import { createReadStream } from 'node:fs';
import type { SessionHeader } from '../../timing/model/calendar';
import { LIMITS, MB, megabytes } from '../limits';
import { codeOf, messageOf, type Log } from '../runtime/log';
import { HOUR_MS, MINUTE_MS } from './dates';
import { readCalendar } from './icalendar';

const MAX_BYTES = 5 * MB;

export const isAddress = (written: string): boolean => /^(https?|webcals?):\/\//i.test(written);

class Unreachable extends Error {}

/** Checked here, since `fetch` would quote the whole address in its complaint. */
function calendarUrl(address: string): URL {
  const url = URL.parse(address.replace(/^webcals?:/i, 'https:'));
  if (url && !url.username && !url.password) return url;
  throw new Error("The calendar's address must be whole, with no user name or password.");
}

async function* download(url: URL): AsyncIterable<Uint8Array> {
  try {
    const signal = AbortSignal.timeout(LIMITS.upstreamSilenceMs);
    const response = await fetch(url.href, { signal });
    if (!response.ok) throw new Error(`it answered ${response.status}`);
    yield* response.body ?? [];
  } catch (error) {
    throw new Unreachable(codeOf((error as Error).cause) ?? messageOf(error));
  }
}

async function load(source: URL | string): Promise<SessionHeader[]> {
  const parts: Uint8Array[] = [];
  let bytes = 0;
  for await (const part of source instanceof URL ? download(source) : createReadStream(source)) {
    if ((bytes += part.length) > MAX_BYTES) throw new Error(`it is over the limit of ${megabytes(MAX_BYTES)}`);
    parts.push(part);
  }
  return readCalendar(new TextDecoder().decode(Buffer.concat(parts)));
}

/**
 * The sessions of the `--calendar` file or address, read again in the background as they age.
 * Rejects when it is no calendar. An address that is out of reach is only tried again.
 */
export async function openCalendar(where: string, log: Log): Promise<() => SessionHeader[]> {
  const source = isAddress(where) ? calendarUrl(where) : where;
  // The sport gives each fan an address of their own, so only its host is shown.
  const name = source instanceof URL ? `at ${source.host}` : source;
  const complaint = (error: unknown): string => `The calendar ${name} cannot be read: ${messageOf(error)}.`;
  const warn = (error: unknown): void => log.warn(complaint(error));
  let sessions: SessionHeader[] = [];
  let dueMs = 0;

  async function refresh(): Promise<void> {
    dueMs = Date.now() + 5 * MINUTE_MS;
    sessions = await load(source);
    dueMs = Date.now() + HOUR_MS;
    if (sessions.length === 0) log.warn(`The calendar ${name} has no timed Formula 1 session.`);
  }

  await refresh().catch((error: unknown) => {
    if (!(error instanceof Unreachable)) throw new Error(complaint(error));
    warn(error);
  });
  return () => {
    if (Date.now() >= dueMs) refresh().catch(warn);
    return sessions;
  };
}
