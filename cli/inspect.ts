import { stat } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { FolderArchive } from '../relay/archive/FolderArchive';
import { savedSessionInfo } from '../relay/archive/savedSessionInfo';
import { LIMITS } from '../relay/limits';
import { decodeOnThreads } from '../relay/replay/decodeOnThreads';
import type { EncodedSession } from '../relay/replay/decodeParts';
import { readSessionFiles } from '../relay/replay/sessionFiles';
import { readSessionInfo } from '../timing/feed/sessionInfo';
import { formatOffset } from '../timing/feed/streamLines';
import type { SessionHeader } from '../timing/model/calendar';
import { decodeChunk } from '../timing/replay/chunk';
import { describeMoment, type Moment } from '../timing/replay/describe';
import { Timeline } from '../timing/replay/Timeline';
import { HELP, readArguments, streamOffset, TEXT, userPath } from './arguments';
import { LOG } from './console';

const USAGE = `Usage: live-f1-timing inspect SESSION_DIR [--at HH:MM:SS.mmm]

Prints a session's state at one moment as a JSON object, as the app would show it.

  SESSION_DIR          A folder of the archive's .jsonStream files
  --at HH:MM:SS[.mmm]  An offset in its streams (default: the end)
  --help               Show this text`;

/** What the archive's folder names tell of a session that has lost its `SessionInfo`. */
function headerByName(folder: string): SessionHeader | null {
  const [meeting, session] = [dirname(folder), folder].map((path) => /^(\d{4}-\d\d-\d\d)_(.+)$/.exec(basename(path)));
  if (!session) return null;
  const nameOf = (parts?: RegExpExecArray | null): string => parts?.[2]?.replaceAll('_', ' ') ?? '';
  const day = `${session[1]}T00:00:00`;
  const dates = { StartDate: day, EndDate: day, GmtOffset: '00:00:00' };
  return readSessionInfo({ Meeting: { Key: 0, Name: nameOf(meeting) }, Key: 0, Name: nameOf(session), ...dates });
}

async function headerIn(folder: string, archive: FolderArchive): Promise<SessionHeader> {
  try {
    return readSessionInfo(await savedSessionInfo(archive, ''));
  } catch (error) {
    const header = headerByName(folder);
    if (!header) throw error;
    LOG.warn("There is no readable SessionInfo, so the session's name and day are its folder's, and it has no keys.");
    return header;
  }
}

async function decodeFolder(folder: string): Promise<EncodedSession> {
  if (!(await stat(folder).catch(() => null))?.isDirectory()) throw new Error(`"${folder}" is not a folder.`);
  const archive = new FolderArchive(folder, LIMITS, LOG);
  const { streams } = await readSessionFiles({ archive, path: '', token: null }, LIMITS);
  if (Object.keys(streams).length === 0) {
    throw new Error(`"${folder}" has no .jsonStream files. Give one session's folder: YEAR/MEETING/SESSION.`);
  }
  return decodeOnThreads(streams, await headerIn(folder, archive), LIMITS);
}

async function momentOf(folder: string, atMs: number | undefined): Promise<Moment> {
  const { decoded: manifest, chunk } = await decodeFolder(folder);
  const { durationMs, skippedLines } = manifest;
  if (skippedLines > 0) LOG.warn(`Skipped ${skippedLines} unreadable line${skippedLines === 1 ? '' : 's'}.`);
  if (atMs !== undefined && atMs > durationMs) LOG.warn(`The session ends at ${formatOffset(durationMs)}.`);

  const offsetMs = Math.min(atMs ?? Infinity, durationMs);
  const timeline = Timeline.from(manifest);
  for (const index of timeline.missingChunks(offsetMs)) timeline.putChunk(decodeChunk(chunk(index)));
  return describeMoment(timeline, manifest, offsetMs);
}

export async function inspect(args: string[]): Promise<null> {
  const options = { at: TEXT, help: HELP } as const;
  const { values, positionals } = readArguments({ args, options, allowPositionals: true });
  if (values.help) {
    console.log(USAGE);
    return null;
  }
  const [folder, ...others] = positionals;
  if (!folder || others.length > 0) throw new Error('Give one session folder. See --help.');
  const atMs = values.at === undefined ? undefined : streamOffset('at', values.at);
  console.log(JSON.stringify(await momentOf(userPath(folder), atMs), null, 2));
  return null;
}
