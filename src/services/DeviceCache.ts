import type { CacheStorage, FolderUsage } from '../types/cache';
import { seal, unseal } from '../utils/sealedBytes';

/** Holds calendars, standings and circuits. They are small, and are what leads to a saved session, so they stay. */
export const SHARED_FOLDER = 'shared';

const sum = (folders: FolderUsage[]): number => folders.reduce((total, { bytes }) => total + bytes, 0);

/** A folder for each session, under one limit. A failing disk only ever looks like a miss. */
export class DeviceCache {
  /** At least what is stored; it spares a walk of the disk at every write. */
  private estimate: number | null = null;
  private openFolder: string | null = null;
  private lastChange: Promise<unknown> = Promise.resolve();
  /** Counts the times that the cache was cleared. */
  clears = 0;

  constructor(
    private readonly storage: CacheStorage,
    private readonly limitBytes: number,
  ) {}

  /** Null when the file is missing or damaged, or `parse` throws. */
  async read<Value>(folder: string, name: string, parse: (bytes: Uint8Array) => Value): Promise<Value | null> {
    try {
      const sealed = await this.storage.read(folder, name);
      return sealed && parse(unseal(sealed));
    } catch {
      return null;
    }
  }

  has(folder: string, name: string): Promise<boolean> {
    return this.storage.has(folder, name).catch(() => false);
  }

  /** False when the file could not be kept. A full disk costs no other session its place. */
  write(folder: string, name: string, bytes: Uint8Array): Promise<boolean> {
    return this.inTurn(async () => {
      const sealed = seal(bytes);
      if (!(await this.makeRoom(folder, sealed.byteLength))) return false;
      await this.storage.write(folder, name, sealed);
      return true;
    }).catch(() => false);
  }

  markOpened(folder: string): Promise<void> {
    this.openFolder = folder;
    return this.inTurn(() => {
      // Another tab may have saved sessions meanwhile.
      this.estimate = null;
      return this.storage.markOpened(folder, Date.now());
    }).catch(() => {});
  }

  remove(folder: string): Promise<void> {
    return this.inTurn(() => this.storage.remove(folder)).catch(() => {});
  }

  async usage(): Promise<{ bytes: number; sessions: number }> {
    const folders = await this.storage.usage().catch(() => []);
    return { bytes: sum(folders), sessions: folders.filter(({ openedAt }) => openedAt > 0).length };
  }

  /** Rejects if something could not be removed. */
  clear(): Promise<void> {
    this.clears++;
    return this.inTurn(async () => {
      this.estimate = null;
      for (const { folder } of await this.storage.usage()) await this.storage.remove(folder);
    });
  }

  /** One change at a time, or two writes would both count on the same free space. */
  private inTurn<Result>(change: () => Promise<Result>): Promise<Result> {
    const result = this.lastChange.then(change);
    this.lastChange = result.catch(() => {});
    return result;
  }

  private async makeRoom(forFolder: string, bytes: number): Promise<boolean> {
    if (this.estimate === null || this.estimate + bytes > this.limitBytes) {
      const folders = await this.storage.usage();
      const kept = [SHARED_FOLDER, forFolder, this.openFolder];
      const evictable = folders.filter(({ folder }) => !kept.includes(folder)).sort((a, b) => a.openedAt - b.openedAt);
      let total = sum(folders);
      if (total - sum(evictable) + bytes > this.limitBytes) return false;
      for (const oldest of evictable) {
        if (total + bytes <= this.limitBytes) break;
        await this.storage.remove(oldest.folder);
        total -= oldest.bytes;
      }
      this.estimate = total;
    }
    this.estimate += bytes;
    return true;
  }
}
