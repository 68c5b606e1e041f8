import type { SeasonId } from '../../timing/model/calendar';
import { chunkIndexAt, decodeChunk, type Chunk } from '../../timing/replay/chunk';
import { replayManifestSchema, type ReplayManifest } from '../../timing/replay/manifest';
import { fetchBytes, parseJsonBytes, RelayError } from './relayHttp';
import { sessionCache } from './sessionCache';

const MANIFEST = 'manifest';

const parseManifest = (bytes: Uint8Array): ReplayManifest => replayManifestSchema.parse(parseJsonBytes(bytes));

/** One session's files: from the device where it has them, else from the relay, and then kept. */
export class ArchivedSession {
  private readonly folder: string;
  private readonly path: string;
  private readonly clearsAtOpening = sessionCache.clears;

  constructor(season: SeasonId, sessionKey: number) {
    this.folder = `${season}-${sessionKey}`;
    this.path = `/api/seasons/${season}/sessions/${sessionKey}`;
  }

  markOpened(): Promise<void> {
    return sessionCache.markOpened(this.folder);
  }

  savedManifest(): Promise<ReplayManifest | null> {
    return sessionCache.read(this.folder, MANIFEST, parseManifest);
  }

  /** Asks the relay. A new revision replaces whatever was kept of the old one. */
  async fetchManifest(saved: ReplayManifest | null, signal: AbortSignal): Promise<ReplayManifest> {
    const bytes = await fetchBytes(`${this.path}/replay`, signal);
    const manifest = parseManifest(bytes);
    if (manifest.revision !== saved?.revision) {
      if (saved) await sessionCache.remove(this.folder);
      void this.keep(MANIFEST, bytes);
    }
    return manifest;
  }

  chunk({ revision }: ReplayManifest, index: number, signal: AbortSignal): Promise<Chunk> {
    return this.load(chunkName(revision, index), decodeChunk, signal);
  }

  radioClip(audioPath: string): Promise<Uint8Array> {
    return this.load(radioName(audioPath), (bytes) => bytes);
  }

  /** Brings the whole session onto the device, one file at a time, from `fromMs` on. Rejects if the relay fails. */
  async download(
    { revision, durationMs, journal }: ReplayManifest,
    fromMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    const count = chunkIndexAt(durationMs) + 1;
    const chunks = Array.from({ length: count }, (_, step) =>
      chunkName(revision, (chunkIndexAt(fromMs) + step) % count),
    );
    const clips = journal.flatMap(([, kind, value]) => (kind === 'radio' ? [radioName(value.audioPath)] : []));

    for (const name of [...chunks, ...clips]) {
      if (await sessionCache.has(this.folder, name)) continue;
      const bytes = await fetchBytes(`${this.path}/${name}`, signal).catch((error: unknown) => {
        if (clips.includes(name) && error instanceof RelayError && error.code === 'notPublished') return null;
        throw error;
      });
      if (bytes && !(await this.keep(name, bytes))) return;
    }
  }

  /** A damaged file on the device is fetched again, and replaced. */
  private async load<Value>(name: string, parse: (bytes: Uint8Array) => Value, signal?: AbortSignal): Promise<Value> {
    const saved = await sessionCache.read(this.folder, name, parse);
    if (saved) return saved;
    const bytes = await fetchBytes(`${this.path}/${name}`, signal);
    const value = parse(bytes);
    void this.keep(name, bytes);
    return value;
  }

  /** Once the viewer has cleared the cache, the session that is open does not fill it again. */
  private async keep(name: string, bytes: Uint8Array): Promise<boolean> {
    return sessionCache.clears === this.clearsAtOpening && sessionCache.write(this.folder, name, bytes);
  }
}

const chunkName = (revision: string, index: number) => `replay/${revision}/chunks/${index}`;
const radioName = (audioPath: string) => `radio/${audioPath.split('/').map(encodeURIComponent).join('/')}`;
