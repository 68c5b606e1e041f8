/** Eight times a nine-hour test day. */
const MAX_OFFSET_MS = 72 * 3_600_000;
/** The longest real lines, which state a whole topic, have under 50,000 characters. */
const MAX_LINE_LENGTH = 1_000_000;

const OFFSET = /^(?:(\d)\.)?(\d{1,2}):([0-5]\d):([0-5]\d)(?:\.(\d{1,3}))?/;

function offsetOf([, days, hours, minutes, seconds, fraction]: RegExpExecArray): number {
  const wholeSeconds = ((Number(days ?? 0) * 24 + Number(hours)) * 60 + Number(minutes)) * 60 + Number(seconds);
  return wholeSeconds * 1000 + Number((fraction ?? '').padEnd(3, '0'));
}

/** `HH:MM:SS[.mmm]` in milliseconds, or null for anything else. */
export function parseOffset(written: string): number | null {
  const parts = OFFSET.exec(written);
  return parts?.[0] === written ? offsetOf(parts) : null;
}

/** `HH:MM:SS.mmm`, after `D.` from 24 hours on. */
export function formatOffset(offsetMs: number): string {
  const days = Math.floor(offsetMs / 86_400_000);
  return (days > 0 ? `${days}.` : '') + new Date(offsetMs).toISOString().slice(11, 23);
}

export interface StreamRecord {
  offsetMs: number;
  data: unknown;
}

/** A `.jsonStream` file's text: whole, or in blocks of whole lines. */
export type StreamText = string | Iterable<string>;

/** The records of a stream. `onSkip` hears of each torn or unparsable line. */
export function* readStream(stream: StreamText, onSkip?: () => void): Generator<StreamRecord, void> {
  for (const block of typeof stream === 'string' ? [stream] : stream) {
    for (const [written] of block.matchAll(/[^\r\n]+/g)) {
      // Also drops a byte-order mark.
      const line = written.trim();
      if (line === '') continue;
      const record = readLine(line);
      if (record) yield record;
      else onSkip?.();
    }
  }
}

/** A record stamped later than both its neighbours would hold back all that follow, so it takes the next one's time. */
export function* withoutStrayOffsets(records: Iterable<StreamRecord>): Generator<StreamRecord, void> {
  let held: StreamRecord | undefined;
  let reachedMs = 0;
  for (const next of records) {
    if (held) {
      if (next.offsetMs >= reachedMs) held.offsetMs = Math.min(held.offsetMs, next.offsetMs);
      reachedMs = Math.max(reachedMs, held.offsetMs);
      yield held;
    }
    held = next;
  }
  if (held) yield held;
}

function readLine(line: string): StreamRecord | null {
  const parts = OFFSET.exec(line);
  if (!parts || line.length > MAX_LINE_LENGTH) return null;
  const offsetMs = offsetOf(parts);
  try {
    return offsetMs > MAX_OFFSET_MS ? null : { offsetMs, data: JSON.parse(line.slice(parts[0].length)) };
  } catch {
    return null;
  }
}
