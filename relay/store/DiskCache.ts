import { readdir, readFile, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import pLimit from 'p-limit';
import { codeOf, messageOf, type Log } from '../runtime/log';
import { fileNameOf, PARTIAL_SUFFIX, writeAtomically } from './files';

const CHECKSUM_BYTES = 4;
/** Only files with our own kind of name are ever deleted, whatever else shares the folder. */
const OWN_FILE = /\.[\da-f]{16}\.held(\.|$)/;
/** A partial file this old belongs to a relay that was killed, not to one that is still writing. */
const ABANDONED_MS = 60_000;

/** Sessions and radio clips on disk, under a size cap. The least recently opened go first. */
export class DiskCache {
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly folder: string,
    private readonly capBytes: number,
    private readonly log: Log,
  ) {}

  /** Null when the entry is absent or damaged. */
  async read(key: string): Promise<Buffer | null> {
    const file = await readFile(this.fileOf(key)).catch(() => null);
    if (!file || file.length < CHECKSUM_BYTES) return null;
    const content = file.subarray(CHECKSUM_BYTES);
    if (file.readUInt32BE() !== crc32(content)) return null;
    await this.markOpened(key);
    return content;
  }

  async markOpened(key: string): Promise<void> {
    const now = new Date();
    await utimes(this.fileOf(key), now, now).catch(() => {});
  }

  /** Never rejects: a full disk must not stop a replay. */
  async write(key: string, content: Uint8Array): Promise<void> {
    const file = Buffer.concat([Buffer.alloc(CHECKSUM_BYTES), content]);
    if (file.length > this.capBytes) return;
    file.writeUInt32BE(crc32(content));
    await this.change(async () => {
      await writeAtomically(this.fileOf(key), file);
      await this.evict();
    });
  }

  /** Applies the cap, which may have been lowered, and clears up after a crash. */
  tidy(): Promise<void> {
    return this.change(() => this.evict());
  }

  private change(action: () => Promise<void>): Promise<void> {
    return this.inTurn(action).catch((error: unknown) => {
      if (codeOf(error) !== 'ENOENT') this.log.warn(`Could not save to the data directory: ${messageOf(error)}`);
    });
  }

  private async evict(): Promise<void> {
    const paths = (await readdir(this.folder)).flatMap((name) => (OWN_FILE.test(name) ? join(this.folder, name) : []));
    const files = await Promise.all(paths.map(async (path) => ({ path, facts: await stat(path) })));
    let keptBytes = 0;
    for (const { path, facts } of files.sort((a, b) => b.facts.mtimeMs - a.facts.mtimeMs)) {
      const doomed = path.endsWith(PARTIAL_SUFFIX)
        ? Date.now() - facts.mtimeMs > ABANDONED_MS
        : (keptBytes += facts.size) > this.capBytes;
      if (doomed) await rm(path, { force: true });
    }
  }

  private fileOf(key: string): string {
    return join(this.folder, `${fileNameOf(key)}.held`);
  }
}
