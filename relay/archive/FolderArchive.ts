import { readdir, readFile, realpath, stat } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { Failure } from '../../timing/model/failure';
import { LIMITS, type Limits } from '../limits';
import type { Archive } from '../ports';
import { codeOf, SILENT, type Log } from '../runtime/log';
import { keyframeOf } from './keyframe';
import { checkSize, segmentsOf, STREAM_SUFFIX } from './paths';

const ABSENT = ['ENOENT', 'ENOTDIR', 'ENAMETOOLONG', 'ELOOP'];

/** A folder in the official layout, with or without index and keyframe files. */
export class FolderArchive implements Archive {
  constructor(
    private readonly folder: string,
    private readonly limits: Limits = LIMITS,
    private readonly log: Log = SILENT,
  ) {}

  async read(path: string): Promise<Buffer | null> {
    const file = await this.readSaved(path);
    if (file || !path.endsWith('.json')) return file;
    const stream = await this.readSaved(path.replace(/\.json$/, STREAM_SUFFIX));
    return stream && keyframeOf(stream);
  }

  async sessionPaths(year: number): Promise<string[]> {
    const paths: string[] = [];
    for (const meeting of await this.list(`${year}/`)) {
      for (const session of await this.list(`${year}/${meeting}/`)) {
        const path = `${year}/${meeting}/${session}/`;
        if ((await this.list(path)).some((name) => /\.json(Stream)?$/i.test(name))) paths.push(path);
      }
    }
    return paths;
  }

  async stamp(sessionPath: string): Promise<string> {
    const stampOf = (name: string): Promise<string | null> =>
      this.open(sessionPath + name, async (file) => {
        const { size, mtimeMs } = await stat(file);
        return `${name} ${size} ${mtimeMs}`;
      });
    const streams = (await this.list(sessionPath)).filter((name) => /\.jsonStream$/i.test(name));
    return (await Promise.all(streams.map(stampOf))).join();
  }

  /** A file's name may have been saved in another letter case. */
  private async readSaved(path: string): Promise<Buffer | null> {
    const file = await this.readExactly(path);
    if (file) return file;
    const folder = path.slice(0, path.lastIndexOf('/') + 1);
    const saved = (await this.list(folder)).find((name) => (folder + name).toLowerCase() === path.toLowerCase());
    return saved && folder + saved !== path ? this.readExactly(folder + saved) : null;
  }

  private readExactly(path: string): Promise<Buffer | null> {
    return this.open(path, async (file) => {
      const facts = await stat(file);
      if (!facts.isFile()) return null;
      checkSize(path, facts.size, this.limits);
      return readFile(file);
    });
  }

  private async list(path: string): Promise<string[]> {
    const names = (await this.open(path.replace(/\/$/, ''), (folder) => readdir(folder))) ?? [];
    return names.filter((name) => !name.startsWith('.')).sort();
  }

  /** Null when the path is absent, or is a link that leads out of the folder. */
  private async open<T>(path: string, action: (realPath: string) => Promise<T>): Promise<T | null> {
    const segments = path === '' ? [] : segmentsOf(path);
    try {
      const [root, target] = await Promise.all([realpath(this.folder), realpath(join(this.folder, ...segments))]);
      if (join(target, sep).startsWith(join(root, sep))) return await action(target);
      this.log.warn(`Ignoring ${path}: it is a link that leads out of the archive folder.`);
      return null;
    } catch (error) {
      if (error instanceof Failure) throw error;
      if (ABSENT.includes(codeOf(error) ?? '')) return null;
      throw new Failure('upstreamFailed', `${path} cannot be read from the archive folder (${codeOf(error)}).`);
    }
  }
}
