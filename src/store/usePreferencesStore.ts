import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { LONGEST_DELAY_S } from '../../timing/live/LiveEdge';

const bookmarkSchema = z.object({
  year: z.union([z.number(), z.literal('demo')]),
  sessionKey: z.number(),
  meetingName: z.string(),
  sessionName: z.string(),
  offsetMs: z.number().nonnegative(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

/** Each field falls back alone, so that one damaged value does not reset the others. */
const preferencesSchema = z.object({
  selectedDriver: z.string().nullable().catch(null),
  trackMode: z.enum(['2D', '3D']).catch('2D'),
  lapHeights: z.boolean().catch(true),
  traceWindow: z.literal([60, 120]).catch(60),
  tvDelayS: z.int().min(0).max(LONGEST_DELAY_S).catch(0),
  compactRows: z.boolean().catch(false),
  hideResults: z.boolean().catch(false),
  /** Null follows the device. */
  language: z.string().nullable().catch(null),
  /** An origin saved in Settings; null uses the relay that the app finds by itself. */
  relayAddress: z.string().nullable().catch(null),
  /** Where each unfinished replay was left, latest first. */
  bookmarks: z.array(bookmarkSchema).catch([]),
});
type Preferences = z.infer<typeof preferencesSchema>;

const STORED = { name: 'preferences', version: 1 };
const defaults = preferencesSchema.parse({});

/** Once running, a browser tab keeps its own driver and views, and shares the rest with the others. */
function merge(stored: unknown, current: Preferences): Preferences {
  const saved = preferencesSchema.catch(defaults).parse(stored);
  const { tvDelayS, hideResults, language, relayAddress, bookmarks } = saved;
  return current === defaults ? saved : { ...current, tvDelayS, hideResults, language, relayAddress, bookmarks };
}

export const usePreferencesStore = create<Preferences>()(
  persist(() => defaults, {
    ...STORED,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    migrate: (stored) => stored,
    merge,
  }),
);

// Each save writes everything, so a tab that is playing would soon undo what was chosen in another.
if (process.env.EXPO_OS === 'web') {
  addEventListener('storage', ({ key, newValue }) => {
    // Tabs of two versions would migrate each other's saves without end.
    if (key === STORED.name && newValue && JSON.parse(newValue).version === STORED.version)
      void usePreferencesStore.persist.rehydrate();
  });
}

export function setPreferences(change: Partial<Preferences>): void {
  // A full disk must not undo the choice on screen.
  Promise.resolve(usePreferencesStore.setState(change)).catch(() => {});
}
