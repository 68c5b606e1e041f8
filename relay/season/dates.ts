import { localToUtc } from '../../timing/feed/sessionInfo';
import { isoTime } from '../../timing/feed/values';
import type { SessionHeader, SessionType } from '../../timing/model/calendar';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const dayOf = (utcMs: number): string => isoTime(utcMs).slice(0, 10);

export const addDays = (day: string, days: number): string => dayOf(Date.parse(day) + days * DAY_MS);

/** The date at the circuit when a session starts. */
export function localDayOf({ start, gmtOffset }: SessionHeader): string {
  const behindUtcMs = Date.parse(localToUtc('1970-01-01T00:00:00', gmtOffset));
  return dayOf(Date.parse(start) - behindUtcMs);
}

export const plannedEnd = (type: SessionType, start: string): string =>
  isoTime(Date.parse(start) + (type === 'race' ? 2 : 1) * HOUR_MS);

/** Stands for a session until the sport gives it a key. It has eight digits, which no real key has. */
export const sessionKeyByStart = (start: string): number => Math.floor(Date.parse(start) / MINUTE_MS);
