import { setTimeout } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { SeasonId } from '../../timing/model/calendar';
import { Failure } from '../../timing/model/failure';
import type { Chunk } from '../../timing/replay/chunk';
import type { ReplayManifest } from '../../timing/replay/manifest';
import { isAboutToken } from '../access/refusal';
import { SharedWork } from '../access/SharedWork';
import { MB, type Limits } from '../limits';
import type { Catalogue, Replays, Sources, ViewerToken } from '../ports';
import { messageOf, type Log } from '../runtime/log';
import type { DiskCache } from '../store/DiskCache';
import { PreparedSession } from './PreparedSession';
import { titleOf, type Preparer } from './Preparer';

const IN_MEMORY_BYTES = 96 * MB;
/** The sport is still adding files for this long after a session. */
const UNSETTLED_MS = 48 * 3_600_000;

const wasSettled = ({ head }: PreparedSession): boolean =>
  head.provenance.preparedAt > Date.parse(head.header.end) + UNSETTLED_MS;

interface Dependencies {
  sources: Sources;
  catalogue: Catalogue;
  preparer: Preparer;
  disk: DiskCache;
  limits: Limits;
  log: Log;
}

/** The sessions that the relay holds. A held session replays without a token, and without the upstream. */
export class ReplayLibrary implements Replays {
  private readonly memory = new LRUCache<string, PreparedSession>({
    maxSize: IN_MEMORY_BYTES,
    sizeCalculation: (session) => session.bytes.length,
  });
  private readonly checkedAt = new WeakMap<PreparedSession, number>();
  private readonly loading = new SharedWork<PreparedSession | null>();
  private readonly preparing = new SharedWork<PreparedSession>();

  constructor(private readonly deps: Dependencies) {}

  async manifest(season: SeasonId, sessionKey: number, token: ViewerToken): Promise<ReplayManifest> {
    return (await this.open(season, sessionKey, token)).manifest();
  }

  async chunk(season: SeasonId, sessionKey: number, index: number, token: ViewerToken): Promise<Chunk> {
    return (await this.obtain(season, sessionKey, token)).chunk(index);
  }

  /** The best version of a session that can be had now. */
  async open(season: SeasonId, sessionKey: number, token: ViewerToken): Promise<PreparedSession> {
    const held = await this.held(season, sessionKey);
    if (!held) return this.obtain(season, sessionKey, token);
    const { limits, disk, log } = this.deps;
    const id = this.idOf(season, sessionKey);
    void disk.markOpened(id);
    const inFolder = held.head.provenance.stamp !== null;
    if (!inFolder && Date.now() - (this.checkedAt.get(held) ?? 0) < limits.recheckMs) return held;

    const renewed = this.preparing
      .run(id, token, () => this.renew(id, held, season, token))
      .catch((error: unknown) => {
        // Someone who is signed in may do better at once.
        if (isAboutToken(error)) this.checkedAt.delete(held);
        else log.warn(`Serving ${titleOf(held.head.header)} as it was kept: ${messageOf(error)}`);
        return held;
      });
    if (inFolder) return renewed;
    this.checkedAt.set(held, Date.now());
    // Nearly every session lacks some topic for good, so nobody waits to hear that an old one still does.
    if (wasSettled(held)) return held;
    return Promise.race([renewed, setTimeout(limits.recheckPatienceMs, held, { ref: false })]);
  }

  /** The version that a viewer is playing, even if it has just been replaced. */
  async revision(season: SeasonId, sessionKey: number, revision: string, token: ViewerToken): Promise<PreparedSession> {
    const replaced = this.memory.get(`${this.idOf(season, sessionKey)}@${revision}`);
    const session = replaced ?? (await this.obtain(season, sessionKey, token));
    if (session.head.revision === revision) return session;
    throw new Failure('unknown', `The session is no longer at revision ${revision}. Fetch its manifest again.`);
  }

  async held(season: SeasonId, sessionKey: number): Promise<PreparedSession | null> {
    const id = this.idOf(season, sessionKey);
    return this.memory.get(id) ?? this.loading.run(id, null, () => this.load(id));
  }

  private async load(id: string): Promise<PreparedSession | null> {
    const file = await this.deps.disk.read(id);
    // A preparation may have ended during the read.
    const session = this.memory.get(id) ?? (file && PreparedSession.unpack(file));
    if (session) this.memory.set(id, session);
    return session;
  }

  private async obtain(season: SeasonId, sessionKey: number, token: ViewerToken): Promise<PreparedSession> {
    const id = this.idOf(season, sessionKey);
    const prepareOnce = async (): Promise<PreparedSession> =>
      this.memory.get(id) ?? this.keep(id, await this.prepare(season, sessionKey, token));
    return (await this.held(season, sessionKey)) ?? this.preparing.run(id, token, prepareOnce);
  }

  private async renew(
    id: string,
    held: PreparedSession,
    season: SeasonId,
    token: ViewerToken,
  ): Promise<PreparedSession> {
    const { preparer, sources } = this.deps;
    const { header, revision, provenance } = held.head;
    if (!(await preparer.isOutdated(held, sources.of(season).archive, token))) return held;
    const renewed = await this.prepare(season, header.key, token);
    // The sport has taken files down before.
    const lost = renewed.head.provenance.missing.filter((topic) => !provenance.missing.includes(topic));
    if (provenance.stamp === null && lost.length > 0) throw new Error(`The archive has lost ${lost.join(', ')}.`);
    if (renewed.head.revision !== revision) this.memory.set(`${id}@${revision}`, held);
    return this.keep(id, renewed);
  }

  private async prepare(season: SeasonId, sessionKey: number, token: ViewerToken): Promise<PreparedSession> {
    const { catalogue, preparer, sources } = this.deps;
    const header = await catalogue.findSession(season, sessionKey, token);
    return preparer.prepare(sources.of(season).archive, header, token);
  }

  private async keep(id: string, session: PreparedSession): Promise<PreparedSession> {
    await this.deps.disk.write(id, session.bytes);
    this.memory.set(id, session);
    this.checkedAt.set(session, Date.now());
    return session;
  }

  private idOf(season: SeasonId, sessionKey: number): string {
    return `${this.deps.sources.of(season).scope} ${season} ${sessionKey} session`;
  }
}
