import pLimit from 'p-limit';
import { ARCHIVE_TOPICS } from '../../timing/feed/decodeSession';
import { SPARE_TIMING_TOPIC } from '../../timing/feed/FeedDecoder';
import { Failure } from '../../timing/model/failure';
import { STREAM_SUFFIX } from '../archive/paths';
import { megabytes, type Limits } from '../limits';
import type { Archive, ViewerToken } from '../ports';

const DOWNLOADS_AT_ONCE = 4;

/** A session's folder in an archive, as one viewer may read it. */
export interface SessionFolder {
  archive: Pick<Archive, 'read'>;
  path: string;
  token: ViewerToken;
}

/** Null for a stream that is not published, or is blank. */
export async function readTopic({ archive, path, token }: SessionFolder, topic: string): Promise<Buffer | null> {
  const file = await archive.read(path + topic + STREAM_SUFFIX, token);
  return file && file.length < 100 && file.toString().trim() === '' ? null : file;
}

export async function isGenerating({ archive, path, token }: SessionFolder): Promise<boolean> {
  return (await archive.read(`${path}ArchiveStatus.json`, token))?.includes('"Generating"') ?? false;
}

/** The streams that the decoder reads, by topic, and the topics that are not published. */
export async function readSessionFiles(
  folder: SessionFolder,
  limits: Limits,
): Promise<{ streams: Record<string, Buffer>; missing: string[] }> {
  const streams: Record<string, Buffer> = {};
  let bytes = 0;
  async function take(topic: string): Promise<void> {
    const file = await readTopic(folder, topic);
    if (!file) return topic === 'TimingData' ? take(SPARE_TIMING_TOPIC) : undefined;
    streams[topic] = file;
    if ((bytes += file.length) > limits.sessionBytes) {
      throw new Failure('tooLarge', `The session's files are over the limit of ${megabytes(limits.sessionBytes)}.`);
    }
  }

  const inTurn = pLimit(DOWNLOADS_AT_ONCE);
  await inTurn.map(ARCHIVE_TOPICS, take).finally(inTurn.clearQueue);
  return { streams, missing: ARCHIVE_TOPICS.filter((topic) => !streams[topic]) };
}
