import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { FolderArchive } from '../../relay/archive/FolderArchive';
import { inflateBatch } from '../../relay/archive/inflate';
import { isStream, STREAM_SUFFIX } from '../../relay/archive/paths';
import { savedSessionInfo } from '../../relay/archive/savedSessionInfo';
import { ARCHIVE_TOPICS, interleave } from '../../timing/feed/decodeSession';
import { SPARE_TIMING_TOPIC } from '../../timing/feed/FeedDecoder';
import { readSessionInfo } from '../../timing/feed/sessionInfo';
import { findZeroUtc } from '../../timing/feed/zeroTime';
import type { FeedLine, Recording, Season, SessionInfo } from '../season';

function* linesOf(streams: Record<string, string>): Generator<FeedLine, void> {
  const topics = new Set([...ARCHIVE_TOPICS, ...Object.keys(streams)]);
  for (const [topic, record] of interleave(streams, [...topics])) yield { topic, ...record };
}

/** A file's name may have been saved in another letter case. */
function topicOf(streamFile: string): string {
  const name = streamFile.slice(0, -STREAM_SUFFIX.length);
  return [...ARCHIVE_TOPICS, SPARE_TIMING_TOPIC].find((topic) => topic.toLowerCase() === name.toLowerCase()) ?? name;
}

/** Saved sessions, in a folder laid out as the sport's archive. */
export class FolderSeason implements Season {
  private readonly archive: FolderArchive;

  constructor(private readonly folder: string) {
    this.archive = new FolderArchive(folder);
  }

  async sessions(): Promise<SessionInfo[]> {
    const years = (await readdir(this.folder)).filter((name) => /^\d{4}$/.test(name));
    const paths = await Promise.all(years.map((year) => this.archive.sessionPaths(Number(year))));
    const sessions = await Promise.all(paths.flat().map((path) => this.sessionAt(path)));
    return sessions.flat().sort((a, b) => a.StartDate.localeCompare(b.StartDate));
  }

  read(path: string): Promise<Buffer | null> {
    return this.archive.read(path);
  }

  async topics({ Path = '' }: SessionInfo): Promise<string[]> {
    const files = await readdir(join(this.folder, Path));
    return files.filter(isStream).map(topicOf);
  }

  async recording(session: SessionInfo): Promise<Recording> {
    const streams: Record<string, string> = {};
    for (const topic of await this.topics(session)) streams[topic] = await this.stream(session.Path, topic);
    const zeroUtcMs = findZeroUtc(streams, inflateBatch) ?? Date.parse(readSessionInfo(session).start);
    return { key: session.Key, zeroUtcMs, lines: linesOf(streams) };
  }

  private async stream(sessionPath: string | undefined, topic: string): Promise<string> {
    return (await this.read(`${sessionPath}${topic}${STREAM_SUFFIX}`))?.toString() ?? '';
  }

  /** Nothing for a folder that does not say which session it holds. */
  private async sessionAt(path: string): Promise<SessionInfo[]> {
    try {
      const info = await savedSessionInfo(this.archive, path);
      readSessionInfo(info);
      return [{ ...(info as SessionInfo), Path: path }];
    } catch {
      return [];
    }
  }
}
