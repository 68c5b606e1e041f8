import { readdir, readFile, realpath, stat } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { LRUCache } from 'lru-cache';
import { Failure } from '../../timing/model/failure';
import { LIMITS, MB, type Limits } from '../limits';
import type { Archive } from '../ports';
import { codeOf, SILENT, type Log } from '../runtime/log';
import { digestOf } from '../store/files';
import { keyframeOf } from './keyframe';
import { checkSize, isStream, segmentsOf, STREAM_SUFFIX } from './paths';

const KEYFRAME_BYTES = 20 * MB;
const ABSENT = ['ENOENT', 'ENOTDIR', 'ENAMETOOLONG', 'ELOOP'];

interface SavedFile {
  path: string;
  size: number;
  /** Changes when the file does. */
  stamp: string;
}

/** A folder in the official layout, with or without index and keyframe files. */
export class FolderArchive implements Archive {
  /** Keyframes merged from their streams. */
  private readonly keyframes = new LRUCache<string, { merged: Buffer | null }, SavedFile>({
    maxSize: KEYFRAME_BYTES,
    sizeCalculation: ({ merged }) => merged?.length ?? 1,
    ignoreFetchAbort: true,
    fetchMethod: async (_stamp, _stale, { context }) => {
      const stream = await this.contentOf(context);
      return { merged: stream && (await keyframeOf(stream)) };
    },
  });

  constructor(
    private readonly folder: string,
    private readonly limits: Limits = LIMITS,
    private readonly log: Log = SILENT,
  ) {}

  async read(path: string): Promise<Buffer | null> {
    const file = await this.find(path);
    if (file) return this.contentOf(file);
    const stream = path.endsWith('.json') && (await this.find(path.replace(/\.json$/, STREAM_SUFFIX)));
    return stream ? (await this.keyframes.forceFetch(stream.stamp, { context: stream })).merged : null;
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
    const streams = (await this.list(sessionPath)).filter(isStream);
    const files = await Promise.all(streams.map((name) => this.fileAt(sessionPath + name)));
    return files.map((file) => file?.stamp).join();
  }

  /** A file's name may have been saved in another letter case. */
  private async find(path: string): Promise<SavedFile | null> {
    const folder = path.slice(0, path.lastIndexOf('/') + 1);
    let file = await this.fileAt(path);
    for (const name of file ? [] : await this.list(folder)) {
      if ((folder + name).toLowerCase() === path.toLowerCase()) file ??= await this.fileAt(folder + name);
    }
    if (file) checkSize(path, file.size, this.limits);
    return file;
  }

  private async fileAt(path: string): Promise<SavedFile | null> {
    const facts = await this.open(path, (file) => stat(file));
    return facts?.isFile()
      ? { path, size: facts.size, stamp: digestOf(`${path} ${facts.size} ${facts.mtimeMs}`) }
      : null;
  }

  private contentOf({ path }: SavedFile): Promise<Buffer | null> {
    return this.open(path, (file) => readFile(file));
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
