import { useState } from 'react';
import { usePreferencesStore } from '../store/usePreferencesStore';

/** Whether a result is still hidden. Switching hiding back on covers it again, as does a subject not yet shown. */
export function useCover<Subject>(
  subject: Subject,
  shownWith = (revealed: Subject): boolean => revealed === subject,
): { covered: boolean; reveal: () => void } {
  const hideResults = usePreferencesStore((preferences) => preferences.hideResults);
  const [revealed, setRevealed] = useState<Subject | null>(null);
  if (!hideResults && revealed !== null) setRevealed(null);
  return { covered: hideResults && (revealed === null || !shownWith(revealed)), reveal: () => setRevealed(subject) };
}
