import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { localToUtc } from '../../timing/feed/sessionInfo';
import { formatOffset } from '../../timing/feed/streamLines';
import { isQualifying, isRacing } from '../../timing/model/calendar';
import { BYTE_ORDER_MARK, jsonFile } from '../archive/indexFiles';
import type { FeedLine, Recording, Season, SessionInfo } from '../season';
import { inSlices } from '../slices';
import { DEFAULT_SEED, DEMO_YEAR, FEATURED, MAX_RACE_LAPS, MIN_RACE_LAPS } from './identity';
import { radioClip } from './radioClip';
import { FIXTURES, liveFixture, upcomingSessions, type Fixture } from './schedule';
import { Practice } from './sessions/Practice';
import { Qualifying } from './sessions/Qualifying';
import { LIGHTS_OUT_MS, Race } from './sessions/Race';
import { LEAD_IN_MS, type Simulation } from './sessions/Simulation';
import type { Outcome } from './wire/championship';
import { SAMPLE_TOPICS } from './wire/Sampler';
import { Circuit } from './world/Circuit';
import type { Entrant } from './world/entryList';

const optionsSchema = z.object({
  seed: z.int().default(DEFAULT_SEED),
  /** The length of the featured race and of the live one; by default, a full Grand Prix. */
  raceLaps: z.int().min(MIN_RACE_LAPS).max(MAX_RACE_LAPS).optional(),
});
export type DemoOptions = z.input<typeof optionsSchema>;

/** Where the live race is when its first viewer arrives. */
export const LIVE_FROM_MS = LIGHTS_OUT_MS - 20_000;

const RACE_DISTANCE = 305_000;
const SPRINT_DISTANCE = 100_000;
/** A full race's streams take about 20 MB. */
const SESSIONS_KEPT = 2;
const RADIO_CLIP = new RegExp(`^${DEMO_YEAR}/[^/]+/[^/]+/TeamRadio/([A-Z]{3}_\\d+_\\d{8}_\\d{6})\\.wav$`);

/** What is left of a session once it has been run: small enough to keep for all of them. */
interface Summary {
  order: Entrant[];
  keyframes: Map<string, Buffer>;
}

async function runThrough(simulation: Simulation, onLine?: (line: FeedLine) => void): Promise<void> {
  const steps = simulation.run(onLine !== undefined);
  await inSlices(() => {
    const step = steps.next();
    if (onLine) step.value?.forEach(onLine);
    return !step.done;
  });
}

function* linesOf(simulation: Simulation): Generator<FeedLine, void> {
  for (const lines of simulation.run(true)) yield* lines;
}

/** An invented season in the official wire format. Each session is simulated when it is first asked for. */
export class DemoSeason implements Season {
  private readonly options: z.output<typeof optionsSchema>;
  private liveRunnings = 0;
  private readonly summaries = new LRUCache<Fixture, Promise<Summary>>({
    max: FIXTURES.length,
    memoMethod: (fixture) => this.summarise(fixture),
  });
  private readonly streams = new LRUCache<Fixture, Promise<Map<string, Buffer>>>({
    max: SESSIONS_KEPT,
    memoMethod: (fixture) => this.writeStreams(fixture),
  });

  constructor(options: DemoOptions = {}) {
    this.options = optionsSchema.parse(options);
  }

  async sessions(): Promise<SessionInfo[]> {
    return [...FIXTURES.map(({ info }) => info), ...upcomingSessions(Date.now())];
  }

  async read(path: string): Promise<Buffer | null> {
    const clipName = RADIO_CLIP.exec(path)?.[1];
    if (clipName) return radioClip(clipName);
    const [, folder, topic = '', stream] = /^(.+\/)([\w.]+)\.json(Stream)?$/.exec(path) ?? [];
    const fixture = FIXTURES.find(({ info }) => info.Path === folder);
    if (!fixture || topic === 'Index' || topic === 'ArchiveStatus') return null;
    if (stream) return (await this.streams.memo(fixture)).get(topic) ?? null;
    if (!SAMPLE_TOPICS.includes(topic)) return (await this.summaries.memo(fixture)).keyframes.get(topic) ?? null;
    // A compressed topic's keyframe is its last batch.
    const batches = (await this.streams.memo(fixture)).get(topic) ?? Buffer.alloc(0);
    return jsonFile(batches.toString('utf8', batches.lastIndexOf('"', -4) + 1, batches.length - 3));
  }

  async topics(session: SessionInfo): Promise<string[]> {
    if (!session.Path) return [];
    return [...(await this.summaries.memo(this.fixtureOf(session.Key))).keyframes.keys(), ...SAMPLE_TOPICS];
  }

  recording(session: SessionInfo): Promise<Recording> {
    return this.record(this.fixtureOf(session.Key));
  }

  /** A new race, stamped so that `LIVE_FROM_MS` is now. */
  liveRecording(): Promise<Recording> {
    return this.record(liveFixture(++this.liveRunnings, Date.now() - LIVE_FROM_MS + LEAD_IN_MS));
  }

  private fixtureOf(key: number): Fixture {
    const fixture = FIXTURES.find(({ info }) => info.Key === key);
    if (!fixture) throw new RangeError(`The demo has no session ${key}`);
    return fixture;
  }

  private async record(fixture: Fixture): Promise<Recording> {
    const simulation = await this.simulate(fixture);
    return { key: fixture.info.Key, zeroUtcMs: simulation.feed.zeroUtcMs, lines: linesOf(simulation) };
  }

  private async summarise(fixture: Fixture): Promise<Summary> {
    const simulation = await this.simulate(fixture);
    await runThrough(simulation);
    return {
      order: simulation.order.map(({ entrant }) => entrant),
      keyframes: new Map(Object.entries(simulation.feed.topics).map(([topic, state]) => [topic, jsonFile(state)])),
    };
  }

  private async writeStreams(fixture: Fixture): Promise<Map<string, Buffer>> {
    const streams = new Map<string, string[]>();
    await runThrough(await this.simulate(fixture), ({ topic, offsetMs, data }) => {
      const lines = streams.get(topic) ?? [BYTE_ORDER_MARK];
      lines.push(`${formatOffset(offsetMs)}${JSON.stringify(data)}\r\n`);
      streams.set(topic, lines);
    });
    return new Map([...streams].map(([topic, lines]) => [topic, Buffer.from(lines.join(''))]));
  }

  /** A race needs the sessions before it: the last qualifying for its grid, and the races for the standings. */
  private async simulate(fixture: Fixture): Promise<Simulation> {
    const { info, type, story } = fixture;
    const circuit = new Circuit(fixture.layout);
    const zeroUtcMs = Date.parse(localToUtc(info.StartDate, info.GmtOffset)) - LEAD_IN_MS;
    const setting = { seed: this.options.seed, info, circuit, zeroUtcMs };
    if (type === 'practice') return new Practice(setting, info.Key === FEATURED.practice);
    if (isQualifying(type)) return new Qualifying(setting, type === 'sprint_qualifying');

    const before = FIXTURES.includes(fixture) ? FIXTURES.slice(0, FIXTURES.indexOf(fixture)) : FIXTURES;
    const orderIn = async (session: Fixture): Promise<Entrant[]> => (await this.summaries.memo(session)).order;
    const outcomes: Outcome[] = [];
    for (const session of before.filter((earlier) => isRacing(earlier.type))) {
      outcomes.push({ sprint: session.type === 'sprint', order: await orderIn(session) });
    }
    const grid = await orderIn(before.findLast((earlier) => isQualifying(earlier.type)) ?? fixture);
    if (type === 'sprint') {
      return new Race(setting, { sprint: true, laps: Math.ceil(SPRINT_DISTANCE / circuit.length) }, grid, outcomes);
    }
    const chosenLaps = info.Meeting.Circuit.Key === FEATURED.circuitKey ? this.options.raceLaps : undefined;
    const laps = chosenLaps ?? Math.ceil(RACE_DISTANCE / circuit.length);
    return new Race(setting, { ...story, sprint: false, laps }, grid, outcomes);
  }
}
