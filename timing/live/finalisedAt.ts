import type { JournalEntry } from '../model/events';
import { isFinalised } from '../model/session';

/** When the session was declared over, or null while it goes on. `earlier` is the answer before these entries. */
export function finalisedAt(entries: readonly JournalEntry[], earlier: number | null): number | null {
  let sinceMs = earlier;
  for (const [offsetMs, kind, value] of entries) {
    if (kind === 'phase') sinceMs = isFinalised(value) ? (sinceMs ?? offsetMs) : null;
  }
  return sinceMs;
}
