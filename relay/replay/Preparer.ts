import pLimit, { type LimitFunction } from 'p-limit';
import type { SessionHeader } from '../../timing/model/calendar';
import { Failure } from '../../timing/model/failure';
import type { Limits } from '../limits';
import type { Archive, ViewerToken } from '../ports';
import type { Log } from '../runtime/log';
import { BUILD_ID } from '../runtime/packageFiles';
import { decodeOnThreads } from './decodeOnThreads';
import { compressSession, PreparedSession } from './PreparedSession';
import { isGenerating, readSessionFiles, readTopic } from './sessionFiles';

/** How often a session is fetched again while the sport says that it is still being written. */
const WHILE_GENERATING_MS = 600_000;

export const titleOf = ({ start, meetingName, name }: SessionHeader): string =>
  `${start.slice(0, 4)} ${meetingName}, ${name}`;

export const notYetPublished = (header: SessionHeader): Failure =>
  new Failure('notPublished', `The archive has no files for ${titleOf(header)}.`);

/** Turns official files into prepared sessions, a few at a time. */
export class Preparer {
  private readonly inTurn: LimitFunction;

  constructor(
    private readonly limits: Limits,
    private readonly log: Log,
    private readonly stop: AbortSignal,
  ) {
    this.inTurn = pLimit(limits.preparingAtOnce);
  }

  async prepare(archive: Archive, header: SessionHeader, token: ViewerToken): Promise<PreparedSession> {
    const { waitingToPrepare } = this.limits;
    if (this.inTurn.pendingCount >= waitingToPrepare) {
      throw new Failure('tooManyRequests', `${waitingToPrepare} sessions already wait to be prepared. Try again soon.`);
    }
    return this.inTurn(() => this.prepareNow(archive, header, token));
  }

  /** Whether preparing the session again could give a better one. */
  async isOutdated({ head }: PreparedSession, archive: Archive, token: ViewerToken): Promise<boolean> {
    const { build, stamp, generating, preparedAt, missing } = head.provenance;
    const folder = { archive, path: head.header.archivePath ?? '', token };
    if (build !== BUILD_ID) return true;
    if (archive.stamp) return stamp !== (await archive.stamp(folder.path));
    if (generating) return Date.now() - preparedAt > WHILE_GENERATING_MS || !(await isGenerating(folder));
    return (await Promise.all(missing.map((topic) => readTopic(folder, topic)))).some(Boolean);
  }

  private async prepareNow(archive: Archive, header: SessionHeader, token: ViewerToken): Promise<PreparedSession> {
    this.stop.throwIfAborted();
    if (header.archivePath === null) throw notYetPublished(header);
    const folder = { archive, path: header.archivePath, token };
    const preparedAt = Date.now();
    // Both are read before the streams, so that a change in between shows at the next check.
    const stamp = (await archive.stamp?.(folder.path)) ?? null;
    const generating = stamp === null && (await isGenerating(folder));

    this.log.info(`Preparing ${titleOf(header)}…`);
    const { streams, missing } = await readSessionFiles(folder, this.limits);
    if (Object.keys(streams).length === 0) throw notYetPublished(header);
    const parts = await compressSession(await decodeOnThreads(streams, header, this.limits, this.stop));
    this.log.info(`Prepared ${titleOf(header)} in ${((Date.now() - preparedAt) / 1000).toFixed(1)} s.`);
    return PreparedSession.pack(parts, {
      header,
      provenance: { build: BUILD_ID, preparedAt, stamp, missing, generating },
    });
  }
}
