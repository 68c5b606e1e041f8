const pad = (value: number, digits: number): string => String(value).padStart(digits, '0');

/** `1:29.746`, `29.746` under a minute and `1:28:51.587` over an hour, in every language. Empty for null. */
export function formatLapTime(ms: number | null): string {
  if (ms === null) return '';
  const whole = Math.round(ms);
  const seconds = whole < 60_000 ? String(Math.floor(whole / 1000)) : formatDuration(whole);
  return `${seconds}.${pad(whole % 1000, 3)}`;
}

/** `4:05`, or `1:04:05` from an hour up. */
export function formatDuration(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const minutes = Math.floor(seconds / 60);
  const head = minutes < 60 ? String(minutes) : `${Math.floor(minutes / 60)}:${pad(minutes % 60, 2)}`;
  return `${head}:${pad(seconds % 60, 2)}`;
}

/** In seconds and six characters, however slow the sector was. Empty for null. */
export const formatSectorTime = (ms: number | null): string => (ms === null ? '' : (ms / 1000).toFixed(3).slice(0, 6));
