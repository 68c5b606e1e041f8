import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ZodType } from 'zod';
import type { Store } from '../ports';
import { messageOf, SILENT, type Log } from '../runtime/log';
import { fileNameOf, writeAtomically } from './files';

/** One JSON file for each key, in a folder of the data directory. */
export class JsonStore implements Store {
  constructor(
    private readonly dataDir: string,
    private readonly name: string,
    private readonly version: number,
    private readonly log: Log = SILENT,
  ) {}

  async read<T>(key: string, schema: ZodType<T>): Promise<T | null> {
    try {
      const { version, value } = JSON.parse(await readFile(this.fileOf(key), 'utf8'));
      return version === this.version ? schema.parse(value) : null;
    } catch {
      return null;
    }
  }

  async write(key: string, value: unknown): Promise<void> {
    try {
      await writeAtomically(this.fileOf(key), JSON.stringify({ version: this.version, value }));
    } catch (error) {
      this.log.warn(`Could not save to the data directory: ${messageOf(error)}`);
    }
  }

  private fileOf(key: string): string {
    return join(this.dataDir, this.name, `${fileNameOf(key)}.json`);
  }
}
