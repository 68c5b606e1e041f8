import { useState } from 'react';
import { usePreferencesStore } from '../store/usePreferencesStore';

/** Whether a result is still hidden. It is covered again when `subject` changes or hiding is switched back on. */
export function useCover(subject: string | number): { covered: boolean; reveal: () => void } {
  const hideResults = usePreferencesStore((preferences) => preferences.hideResults);
  const [revealed, setRevealed] = useState<string | number | null>(null);
  if (!hideResults && revealed !== null) setRevealed(null);
  return { covered: hideResults && revealed !== subject, reveal: () => setRevealed(subject) };
}
