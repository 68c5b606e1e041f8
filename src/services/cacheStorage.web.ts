import { createStore, get, promisifyRequest } from 'idb-keyval';
import { z } from 'zod';
import type { CacheStorage } from '../types/cache';

// IndexedDB, unlike the Cache API and OPFS, also works on a relay's plain-HTTP home address.
const store = createStore('sessions-v1', 'entries');

const fileKey = (folder: string, name: string) => ['file', folder, name];
const usageKey = (folder: string) => ['usage', folder];
/** An array sorts after every string, so this spans all keys that begin with the prefix. */
const under = (...prefix: string[]) => IDBKeyRange.bound(prefix, [...prefix, []]);

/** A damaged total counts as nothing, so that it never pushes other sessions out. */
const amount = z.number().nonnegative().catch(0);
const totalsSchema = z.object({ bytes: amount, openedAt: amount }).catch({ bytes: 0, openedAt: 0 });
type Totals = z.infer<typeof totalsSchema>;

/** A folder's files and its total change in one transaction, so that they agree even with several tabs open. */
const change = (edit: (entries: IDBObjectStore) => void): Promise<void> =>
  store('readwrite', (entries) => {
    edit(entries);
    return promisifyRequest(entries.transaction);
  });

function updateUsage(entries: IDBObjectStore, folder: string, update: (usage: Totals) => Totals): void {
  const request = entries.get(usageKey(folder));
  request.onsuccess = () => entries.put(update(totalsSchema.parse(request.result)), usageKey(folder));
}

export const cacheStorage: CacheStorage = {
  read: async (folder, name) => (await get<Uint8Array>(fileKey(folder, name), store)) ?? null,
  has: async (folder, name) =>
    (await store('readonly', (entries) => promisifyRequest(entries.count(fileKey(folder, name))))) > 0,
  write: (folder, name, bytes) =>
    change((entries) => {
      const replaced = entries.get(fileKey(folder, name));
      entries.put(bytes, fileKey(folder, name));
      updateUsage(entries, folder, (usage) => ({
        ...usage,
        bytes: usage.bytes + bytes.byteLength - (replaced.result?.byteLength ?? 0),
      }));
    }),
  markOpened: (folder, openedAt) =>
    change((entries) => updateUsage(entries, folder, (usage) => ({ ...usage, openedAt }))),
  remove: (folder) =>
    change((entries) => {
      entries.delete(under('file', folder));
      entries.delete(usageKey(folder));
    }),
  usage: () =>
    store('readonly', async (entries) => {
      const keys = entries.getAllKeys(under('usage'));
      const totals = await promisifyRequest<unknown[]>(entries.getAll(under('usage')));
      return (keys.result as [string, string][]).map(([, folder], at) => ({
        folder,
        ...totalsSchema.parse(totals[at]),
      }));
    }),
};
