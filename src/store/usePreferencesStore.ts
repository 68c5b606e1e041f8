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

const defaults = preferencesSchema.parse({});

export const usePreferencesStore = create<Preferences>()(
  persist(() => defaults, {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    migrate: (stored) => stored,
    merge: (stored) => preferencesSchema.catch(defaults).parse(stored),
  }),
);

export function setPreferences(change: Partial<Preferences>): void {
  // A full disk must not undo the choice on screen.
  Promise.resolve(usePreferencesStore.setState(change)).catch(() => {});
}
