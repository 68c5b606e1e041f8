import { Directory, File, Paths } from 'expo-file-system';
import type { CacheStorage, FolderUsage } from '../types/cache';

const OPENED = 'opened';

const root = () => new Directory(Paths.cache, 'sessions-v1');
const fileIn = (folder: string, name: string) => new File(root(), folder, name.replace(/[^\w.-]/g, '_'));
let drafts = 0;
/** Measuring a folder blocks the app while it visits every file, so each is measured once until it changes. */
const measured = new Map<string, FolderUsage>();

async function write(folder: string, name: string, content: Uint8Array | string): Promise<void> {
  new Directory(root(), folder).create({ intermediates: true, idempotent: true });
  // Renamed into place, so that an interrupted write leaves no half file under the real name.
  const draft = fileIn(folder, `draft-${drafts++}`);
  try {
    await draft.write(content);
    await draft.move(fileIn(folder, name), { overwrite: true });
  } catch (error) {
    if (draft.exists) draft.delete();
    throw error;
  } finally {
    measured.delete(folder);
  }
}

function measure(directory: Directory): FolderUsage {
  const opened = fileIn(directory.name, OPENED);
  // On iOS `textSync` throws at bytes that are not UTF-8.
  const openedAt = (opened.exists && Number(new TextDecoder().decode(opened.bytesSync()))) || 0;
  const usage = { folder: directory.name, bytes: directory.size ?? 0, openedAt };
  measured.set(directory.name, usage);
  return usage;
}

export const cacheStorage: CacheStorage = {
  async read(folder, name) {
    const file = fileIn(folder, name);
    return file.exists ? file.bytes() : null;
  },
  has: async (folder, name) => fileIn(folder, name).exists,
  write,
  markOpened: (folder, openedAt) => write(folder, OPENED, String(openedAt)),
  async remove(folder) {
    const directory = new Directory(root(), folder);
    if (directory.exists) directory.delete();
  },
  async usage() {
    if (!root().exists) return [];
    return root()
      .list()
      .filter((entry) => entry instanceof Directory)
      .map((directory) => measured.get(directory.name) ?? measure(directory));
  },
};
