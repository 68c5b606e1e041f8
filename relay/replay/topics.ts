import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';
import { formatOffset, parseOffset } from '../../timing/feed/streamLines';
import { SESSION_TOPICS, type SessionTopic } from '../../timing/model/events';
import { Failure } from '../../timing/model/failure';
import type { SessionState } from '../../timing/model/session';
import { dated, describeCar } from '../../timing/replay/describe';
import { Timeline } from '../../timing/replay/Timeline';
import type { PreparedSession } from './PreparedSession';

const DEFAULT_WINDOW_S = 10;
const MAX_WINDOW_S = 120;

export const topicSchema = z.enum(SESSION_TOPICS, `The topics are ${SESSION_TOPICS.join(', ')}.`);

export const topicQuerySchema = z.object({
  at: z.string().transform(parseOffset).pipe(z.number('Give a time such as 00:46:41.')).optional(),
  window: z.coerce.number().positive().max(MAX_WINDOW_S).default(DEFAULT_WINDOW_S),
  driver: z.string().optional(),
});

interface View {
  state: SessionState;
  /** Every driver's samples over the window, or one driver's. */
  samples(kind: 'positions' | 'cars'): object[];
}

const TOPIC_VIEWS: Record<SessionTopic, (view: View) => object> = {
  timing: ({ state }) => ({ drivers: Object.values(state.drivers), lines: state.lines }),
  stints: ({ state }) => ({ stints: state.stints }),
  pitStops: ({ state }) => ({ pitStops: state.pitStops }),
  positions: ({ samples }) => ({ positions: samples('positions') }),
  carData: ({ samples }) => ({ cars: samples('cars') }),
  raceControl: ({ state }) => ({ messages: state.messages }),
  radio: ({ state }) => ({ radio: state.radio }),
  weather: ({ state }) => ({ weather: state.weather }),
  trackStatus: ({ state }) => ({ trackStatus: state.trackStatus }),
  clock: ({ state }) => ({ clock: state.clock }),
  championship: ({ state }) => ({ championship: state.championship }),
};

/** One topic at one moment, in the data model. */
export async function readTopicAt(
  session: PreparedSession,
  topic: SessionTopic,
  query: z.infer<typeof topicQuerySchema>,
): Promise<object> {
  const manifest = session.manifest();
  if (!manifest.topics.includes(topic)) {
    throw new Failure('notPublished', `The topic "${topic}" is not published for this session.`);
  }
  const offsetMs = Math.min(query.at ?? Infinity, manifest.durationMs);
  const sampled = topic === 'positions' || topic === 'carData';
  const fromMs = sampled ? offsetMs - query.window * 1000 : offsetMs;
  const timeline = Timeline.from(manifest);
  for (const index of timeline.missingChunks(fromMs, offsetMs)) {
    timeline.putChunk(session.chunk(index));
    await setImmediate();
  }

  const state = timeline.at(offsetMs);
  const samples: View['samples'] = (kind) =>
    (query.driver ? [query.driver] : Object.keys(state.drivers))
      .flatMap((car): { offsetMs: number }[] =>
        kind === 'cars'
          ? timeline.carSamples(car, fromMs, offsetMs).map(describeCar)
          : timeline.positionSamples(car, fromMs, offsetMs),
      )
      .map((sample) => dated(sample, manifest.zeroUtcMs));
  return { topic, at: formatOffset(offsetMs), offsetMs, ...TOPIC_VIEWS[topic]({ state, samples }) };
}
