import { Directory, File, Paths } from 'expo-file-system';
import type { CacheStorage } from '../types/cache';

const OPENED = 'opened';

const root = () => new Directory(Paths.cache, 'sessions-v1');
const fileIn = (folder: string, name: string) => new File(root(), folder, name.replace(/[^\w.-]/g, '_'));
let drafts = 0;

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
  }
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
      .map(({ name, size }) => {
        const opened = fileIn(name, OPENED);
        return { folder: name, bytes: size ?? 0, openedAt: (opened.exists && Number(opened.textSync())) || 0 };
      });
  },
};
