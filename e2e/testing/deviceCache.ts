import { expect, type Page } from '@playwright/test';
import { chunkIndexAt } from '../../timing/replay/chunk';

/** Runs `work` in the page, on the store in which the app saves sessions. It cannot see the test's variables. */
export function inCache<Result>(page: Page, work: (entries: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  return page.evaluate(`new Promise((resolve, reject) => {
    const opening = indexedDB.open('sessions-v1');
    opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('entries', 'readwrite');
      const request = (${work})(transaction.objectStore('entries'));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  })`);
}

const keysOf = async (page: Page) => (await inCache(page, (entries) => entries.getAllKeys())) as string[][];

export const savedFolders = async (page: Page) =>
  (await keysOf(page)).flatMap(([kind, folder]) => (kind === 'usage' ? [folder] : []));

/** Waits for a demo session's manifest, every chunk and every clip. */
export async function untilSaved(page: Page, sessionKey: number) {
  const { durationMs, journal } = await (
    await page.request.get(`/api/seasons/demo/sessions/${sessionKey}/replay`)
  ).json();
  const files = 1 + chunkIndexAt(durationMs) + 1 + journal.filter(([, kind]) => kind === 'radio').length;
  const saved = async () =>
    (await keysOf(page)).filter(([kind, folder]) => kind === 'file' && folder === `demo-${sessionKey}`).length;
  await expect.poll(saved, { intervals: [100] }).toBe(files);
}
