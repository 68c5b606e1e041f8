import { readSamples, type Inflate, type SampleTopicName } from './samples';
import { readStream, type StreamText } from './streamLines';
import { fields, instant, items } from './values';

const VOTES = 9;

/** The median of the first few lines' answers, so that one stale or broken line cannot shift a session. */
function vote(stream: StreamText | undefined, utcOf: (data: unknown) => number | null | undefined): number | undefined {
  const votes: number[] = [];
  for (const { offsetMs, data } of readStream(stream ?? '')) {
    try {
      const utcMs = utcOf(data);
      if (typeof utcMs === 'number' && votes.push(utcMs - offsetMs) === VOTES) break;
    } catch {
      // The decoder meets the same line, and counts it.
    }
  }
  return votes.sort((a, b) => a - b)[votes.length >> 1];
}

/** The UTC time of a session's offset 0. Race control, the last resort, is only good to a second. */
export function findZeroUtc(
  streams: Readonly<Record<string, StreamText | undefined>>,
  inflate: Inflate,
): number | undefined {
  const byLastSample = (topic: SampleTopicName): number | undefined =>
    vote(streams[topic], (data) => readSamples(topic, data, inflate, 0).at(-1)?.[0]);
  return (
    byLastSample('CarData.z') ??
    vote(streams.ExtrapolatedClock, (data) => instant(fields(data).Utc)) ??
    byLastSample('Position.z') ??
    vote(streams.RaceControlMessages, (data) => instant(items(fields(data).Messages).at(-1)?.Utc))
  );
}
