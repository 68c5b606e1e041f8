import { stat } from 'node:fs/promises';
import { FolderArchive } from '../relay/archive/FolderArchive';
import { LIMITS } from '../relay/limits';
import { decodeFiles } from '../relay/replay/decodeFiles';
import { readSessionFiles } from '../relay/replay/sessionFiles';
import { formatOffset, parseOffset } from '../timing/feed/streamLines';
import { decodeChunk } from '../timing/replay/chunk';
import { describeMoment, type Moment } from '../timing/replay/describe';
import { Timeline } from '../timing/replay/Timeline';
import { HELP, readArguments, userPath } from './arguments';
import { LOG } from './console';

const USAGE = `Usage: live-f1-timing inspect SESSION_DIR [--at HH:MM:SS.mmm]

Prints a session's state at one moment as a JSON object, as the app would show it.

  SESSION_DIR          A folder of the archive's .jsonStream files
  --at HH:MM:SS[.mmm]  An offset in its streams (default: the end)
  --help               Show this text`;

async function momentOf(folder: string, atMs: number | undefined): Promise<Moment> {
  if (!(await stat(folder).catch(() => null))?.isDirectory()) throw new Error(`"${folder}" is not a folder.`);
  const archive = new FolderArchive(folder, LIMITS, LOG);
  const { streams } = await readSessionFiles({ archive, path: '', token: null }, LIMITS);
  if (!streams.SessionInfo) {
    throw new Error(`"${folder}" has no SessionInfo.jsonStream. Give one session's folder: YEAR/MEETING/SESSION.`);
  }

  const chunks: Uint8Array[] = [];
  const manifest = decodeFiles(streams, (encoded) => chunks.push(encoded));
  const { durationMs, skippedLines } = manifest;
  if (skippedLines > 0) LOG.warn(`Skipped ${skippedLines} unreadable line${skippedLines === 1 ? '' : 's'}.`);
  if (atMs !== undefined && atMs > durationMs) LOG.warn(`The session ends at ${formatOffset(durationMs)}.`);

  const offsetMs = Math.min(atMs ?? Infinity, durationMs);
  const timeline = Timeline.from(manifest);
  for (const index of timeline.missingChunks(offsetMs)) timeline.putChunk(decodeChunk(chunks[index]!));
  return describeMoment(timeline, manifest, offsetMs);
}

export async function inspect(args: string[]): Promise<null> {
  const options = { at: { type: 'string' }, help: HELP } as const;
  const { values, positionals } = readArguments({ args, options, allowPositionals: true });
  if (values.help) {
    console.log(USAGE);
    return null;
  }
  const [folder, ...others] = positionals;
  if (!folder || others.length > 0) throw new Error('Give one session folder. See --help.');
  const atMs = values.at === undefined ? undefined : parseOffset(values.at);
  if (atMs === null) throw new Error(`--at takes a time such as 00:46:41 or 00:46:41.500, not "${values.at}".`);
  console.log(JSON.stringify(await momentOf(userPath(folder), atMs), null, 2));
  return null;
}
