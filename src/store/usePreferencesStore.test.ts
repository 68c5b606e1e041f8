import { expect, it, vi } from 'vitest';

const { disk, tabs } = vi.hoisted(() => ({ disk: new Map(), tabs: [] }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: (key) => disk.get(key) ?? null,
    setItem(key, newValue) {
      disk.set(key, newValue);
      for (const onStorage of tabs) onStorage({ key, newValue });
    },
  },
}));
vi.stubEnv('EXPO_OS', 'web');
vi.stubGlobal('addEventListener', (_, listener) => tabs.push(listener));

async function openTab() {
  vi.resetModules();
  const { setPreferences, usePreferencesStore } = await import('./usePreferencesStore');
  await usePreferencesStore.persist.rehydrate();
  return { set: setPreferences, read: usePreferencesStore.getState };
}

it("keeps one tab's choices when another saves, and leaves each its own driver", async () => {
  const [playing, browsing] = [await openTab(), await openTab()];
  playing.set({ selectedDriver: '44' });
  browsing.set({ selectedDriver: '16', hideResults: true, language: 'fr' });
  playing.set({ trackMode: '3D' });

  expect(browsing.read()).toMatchObject({ selectedDriver: '16', trackMode: '2D' });
  expect((await openTab()).read()).toMatchObject({ selectedDriver: '44', hideResults: true, language: 'fr' });
});
