/** Tolerant readers for the feed's JSON, in which any field can be absent or of another type. */

export type Fields = Readonly<Record<string, unknown>>;

const NO_FIELDS: Fields = Object.freeze({});

/** Lists come as arrays or as objects keyed by index; both are read by key. */
export const fields = (value: unknown): Fields =>
  typeof value === 'object' && value !== null ? (value as Fields) : NO_FIELDS;

export const items = (value: unknown): Fields[] => Object.values(fields(value)).map(fields);

export const text = (value: unknown): string =>
  typeof value === 'string' ? value : typeof value === 'number' ? String(value) : '';

export function numeric(value: unknown): number | null {
  const parsed = typeof value === 'number' ? value : typeof value === 'string' && value !== '' ? Number(value) : NaN;
  return Number.isFinite(parsed) ? parsed : null;
}

/** A count or a place, for which the feed writes 0 when it has none. */
export function positive(value: unknown): number | null {
  const parsed = numeric(value);
  return parsed !== null && parsed > 0 ? parsed : null;
}

export const truthy = (value: unknown): boolean => value === true || value === 'true' || value === '1' || value === 1;

export const isCarNumber = (key: string): boolean => /^\d{1,3}$/.test(key);

const DURATION = /^(?:(?:(\d{1,2}):)?(\d{1,3}):)?(\d{1,5}(?:\.\d{1,7})?)$/;

/** `25.644`, `1:20.366` or `01:00:00`, in milliseconds. */
export function duration(value: unknown): number | null {
  const parts = typeof value === 'string' && value !== '' ? DURATION.exec(value) : null;
  if (!parts) return null;
  return Math.round((Number(parts[1] ?? 0) * 3600 + Number(parts[2] ?? 0) * 60 + Number(parts[3])) * 1000);
}

/** The feed's timestamps are UTC with or without a `Z`, and have up to seven fraction digits. */
export function instant(value: unknown): number | null {
  const parts = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(\.\d{1,9})?Z?$/.exec(text(value));
  const whole = parts ? Date.parse(`${parts[1]}Z`) : NaN;
  return Number.isNaN(whole) ? null : whole + Math.round(Number(parts?.[2] ?? 0) * 1000);
}

export const isoTime = (utcMs: number): string => new Date(utcMs).toISOString();

/** The leader's gap names the lap that the race is on. */
export const leadersLap = (value: unknown): number | null => positive(/^LAP (\d+)$/.exec(text(value))?.[1]);

/** `+s.sss`, `+n LAP(S)` or empty, whichever way the feed spells a gap. */
export function gap(value: unknown): string {
  const written = text(value);
  if (written === '' || /^\+\d+\.\d{3}$/.test(written)) return written;
  const laps = /^\+?(\d{1,3}) ?L(?:APS?)?$/i.exec(written)?.[1];
  if (laps) return `+${laps} ${laps === '1' ? 'LAP' : 'LAPS'}`;
  const gapMs = duration(written.replace(/^[+-]/, ''));
  return gapMs === null ? '' : `${written.startsWith('-') ? '-' : '+'}${(gapMs / 1000).toFixed(3)}`;
}
