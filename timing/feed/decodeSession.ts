import type { SessionHeader, SessionType } from '../model/calendar';
import { SESSION_TOPICS, type SessionTopic } from '../model/events';
import type { SessionState } from '../model/session';
import { CHUNK_MS, chunkIndexAt, type Chunk } from '../replay/chunk';
import { REPLAY_VERSION, type ReplayManifest } from '../replay/manifest';
import { Timeline } from '../replay/Timeline';
import { FEED_TOPICS, FeedDecoder, MAX_SAMPLE_SKEW_MS, SPARE_TIMING_TOPIC, TOPIC_PROVIDES } from './FeedDecoder';
import type { Inflate } from './samples';
import { firstSessionInfo, readSessionInfo } from './sessionInfo';
import { readStream, withoutStrayOffsets, type StreamRecord, type StreamText } from './streamLines';
import { fields } from './values';
import { findZeroUtc } from './zeroTime';

/** The text of each `.jsonStream` file that a session has, by topic. */
export type SessionStreams = Readonly<Record<string, StreamText | undefined>>;

export type DecodedSession = Omit<ReplayManifest, 'revision'>;

/** The files that `decodeSession` reads; `SPARE_TIMING_TOPIC` too where `TimingData` is missing. */
export const ARCHIVE_TOPICS = ['SessionInfo', ...FEED_TOPICS];

const TEST_DAY_MS = 4 * 3_600_000;

export const lastsAllDay = ({ start, end }: SessionHeader): boolean =>
  Date.parse(end) - Date.parse(start) >= TEST_DAY_MS;

/** Every record of these topics' streams, in order of time. */
export function* interleave<Topic extends string>(
  streams: SessionStreams,
  topics: readonly Topic[],
  onSkip?: () => void,
): Generator<[Topic, StreamRecord], void> {
  const readers = topics.map((topic) => {
    const stream = streams[topic] || (topic === 'TimingData' ? streams[SPARE_TIMING_TOPIC] : '');
    const records = withoutStrayOffsets(readStream(stream ?? '', onSkip));
    return { topic, records, next: records.next().value };
  });
  for (;;) {
    let first: (typeof readers)[number] | undefined;
    for (const reader of readers) {
      if (reader.next && reader.next.offsetMs < (first?.next?.offsetMs ?? Infinity)) first = reader;
    }
    if (!first?.next) return;
    yield [first.topic, first.next];
    first.next = first.records.next().value;
  }
}

/**
 * Decodes a session's streams, handing each chunk to `onChunk` once it is complete and keeping none.
 * The header and the UTC time of offset 0 are read from the streams, unless the caller knows them.
 */
export function decodeSession(
  streams: SessionStreams,
  inflate: Inflate,
  onChunk: (chunk: Chunk) => void,
  session: SessionHeader = readSessionInfo(firstSessionInfo(streams.SessionInfo ?? '')),
  zeroUtcMs: number = findZeroUtc(streams, inflate) ?? Date.parse(session.start),
): DecodedSession {
  const decoder = new FeedDecoder({ type: session.type, zeroUtcMs, inflate, allDay: lastsAllDay(session) });
  const timeline = new Timeline();
  const published = new Set<SessionTopic | null>();
  let tornLines = 0;
  let sealed = 0;
  const sealUpTo = (end: number): void => {
    for (; sealed < end; sealed++) {
      const chunk = timeline.getChunk(sealed);
      if (chunk) onChunk(chunk);
      timeline.dropChunk(sealed);
    }
  };

  timeline.append(decoder.read('', null, 0));
  for (const [topic, { offsetMs, data }] of interleave(streams, FEED_TOPICS, () => tornLines++)) {
    const batch = decoder.read(topic, data, offsetMs);
    if (decoder.refusal) throw decoder.refusal;
    timeline.append(batch);
    if (decoder.closed) break;
    const hollow = topic === 'Position.z' && !batch.positions.some(([, cars]) => Object.keys(cars).length > 0);
    if (!hollow) published.add(TOPIC_PROVIDES[topic]);
    sealUpTo(Math.floor((batch.offsetMs - MAX_SAMPLE_SKEW_MS) / CHUNK_MS));
  }
  timeline.append(decoder.finish());
  sealUpTo(chunkIndexAt(timeline.endMs) + 1);
  if (published.has('timing')) published.add('pitStops');

  return {
    version: REPLAY_VERSION,
    session,
    zeroUtcMs,
    durationMs: timeline.endMs,
    topics: SESSION_TOPICS.filter((topic) => published.has(topic)),
    skippedLines: tornLines + decoder.skipped,
    journal: [...timeline.journal],
  };
}

/** The state that a session ended in, from its parsed keyframe files by topic. It has no laps, stops or passes. */
export function finalState(type: SessionType, keyframes: Readonly<Record<string, unknown>>): SessionState {
  const decoder = new FeedDecoder({ type, zeroUtcMs: 0, inflate: () => '{}' });
  const timeline = new Timeline();
  for (const topic of FEED_TOPICS) {
    const keyframe = keyframes[topic] ?? (topic === 'TimingData' ? keyframes[SPARE_TIMING_TOPIC] : undefined);
    if (keyframe) timeline.append(decoder.read(topic, { ...fields(keyframe), _kf: true }, 0));
  }
  return timeline.at(0);
}
