import type { SessionType } from '../model/calendar';
import type { FeedBatch, SampleFrame, SessionTopic } from '../model/events';
import { Failure } from '../model/failure';
import { DecoderContext } from './DecoderContext';
import { Field } from './Field';
import { isSnapshot, mergeDelta } from './merge';
import { Placeholders } from './Placeholders';
import * as plain from './plainTopics';
import { Progress } from './progress';
import { readSamples, type Inflate, type SampleTopicName } from './samples';
import { fields, type Fields } from './values';

/** What each of the feed's topics provides, in the order in which a snapshot's topics should be read. */
export const TOPIC_PROVIDES = {
  SessionStatus: null,
  SessionData: null,
  LapCount: null,
  ExtrapolatedClock: 'clock',
  TrackStatus: 'trackStatus',
  DriverList: null,
  LapSeries: null,
  TimingStats: null,
  TimingData: 'timing',
  TimingAppData: 'stints',
  PitLaneTimeCollection: null,
  PitStopSeries: null,
  RaceControlMessages: 'raceControl',
  TeamRadio: 'radio',
  WeatherData: 'weather',
  ChampionshipPrediction: 'championship',
  'Position.z': 'positions',
  'CarData.z': 'carData',
} as const satisfies Record<string, SessionTopic | null>;

export type FeedTopic = keyof typeof TOPIC_PROVIDES;
export const FEED_TOPICS = Object.keys(TOPIC_PROVIDES) as FeedTopic[];

/** Has the shape of `TimingData`, and is read in its place where that is missing. */
export const SPARE_TIMING_TOPIC = 'TimingDataF1';

/** A sample further than this from the message that carries it has a broken timestamp. */
export const MAX_SAMPLE_SKEW_MS = 30_000;

/** Most lists are read whole at each change, so their length is limited. Real ones have under 50 entries. */
const MOST_ENTRIES = 250;
const LONGER_LISTS: Partial<Record<FeedTopic, number>> = {
  SessionData: 2000,
  LapSeries: Infinity,
  RaceControlMessages: Infinity,
  TeamRadio: Infinity,
};

export interface DecoderOptions {
  type: SessionType;
  /** The UTC time of offset 0. */
  zeroUtcMs: number;
  inflate: Inflate;
  /** A test day. */
  allDay?: boolean;
}

/** Turns the feed's messages, archived or live, into changes of the model. The feed's shapes stop here. */
export class FeedDecoder {
  /** Messages that could not be read. */
  skipped = 0;
  /** Why a message was past a limit, if one was. It counts as skipped too. */
  refusal: Failure | null = null;
  private readonly context: DecoderContext;
  private readonly progress: Progress;
  private readonly field: Field;
  private readonly placeholders = new Placeholders();

  constructor(private readonly options: DecoderOptions) {
    this.context = new DecoderContext(options.type, options.zeroUtcMs);
    this.progress = new Progress(this.context, options.allDay);
    this.field = new Field(this.context);
  }

  /** The session is over, and what the feed still sends belongs to the next one. */
  get closed(): boolean {
    return this.progress.closed;
  }

  /** For when no more messages will come: the laps and passes that were still waiting to be confirmed. */
  finish(): FeedBatch {
    this.context.beginBatch(0);
    this.field.settle(Infinity);
    return this.context.batch;
  }

  /** Data with `_kf: true` replaces the topic, and adds only what was not known. Other topics just move time on. */
  read(topic: string, data: unknown, offsetMs: number): FeedBatch {
    const { context } = this;
    context.beginBatch(offsetMs);
    context.snapshot = isSnapshot(data);
    // Samples may be decoded apart from the timing, so they must not decide when its entries are written.
    if (!topic.endsWith('.z')) this.field.settle(context.now);
    // A snapshot after the end can still bring what a broken connection missed.
    if (Object.hasOwn(TOPIC_PROVIDES, topic) && (!this.progress.closed || context.snapshot)) {
      try {
        this.readTopic(topic as FeedTopic, data);
      } catch (error) {
        if (error instanceof Failure) this.refusal = error;
        this.skipped++;
      }
    }
    return context.batch;
  }

  private readTopic(topic: FeedTopic, data: unknown): void {
    const { context } = this;
    if (topic === 'Position.z') context.batch.positions = this.samples(topic, data);
    else if (topic === 'CarData.z') context.batch.cars = this.samples(topic, data);
    else if (typeof data !== 'object' || data === null || Array.isArray(data)) this.skipped++;
    else {
      context.topics.set(topic, mergeDelta(context.topics.get(topic), data, LONGER_LISTS[topic] ?? MOST_ENTRIES));
      this.readMerged(topic, fields(data));
    }
  }

  private samples(topic: SampleTopicName, data: unknown): SampleFrame[] {
    const frames = readSamples(topic, data, this.options.inflate, this.options.zeroUtcMs);
    if (topic === 'Position.z') for (const frame of frames) this.placeholders.strip(frame);
    return frames.filter(([offsetMs]) => offsetMs >= 0 && Math.abs(offsetMs - this.context.now) <= MAX_SAMPLE_SKEW_MS);
  }

  private readMerged(topic: Exclude<FeedTopic, SampleTopicName>, delta: Fields): void {
    const { context, progress, field } = this;
    switch (topic) {
      case 'SessionStatus':
        progress.readPhase();
        return field.readProgress();
      case 'SessionData':
        if (!context.topics.has('SessionStatus')) progress.readPhase();
        progress.readPart();
        return field.readProgress();
      case 'LapCount':
        progress.readLapCount();
        return field.readProgress();
      case 'ExtrapolatedClock':
        return progress.readClock();
      case 'TimingData':
        if (delta.SessionPart !== undefined || delta.NoEntries !== undefined) progress.readPart();
        progress.followLeader(delta);
        return field.readTiming(delta);
      case 'TimingAppData':
        return field.readTyres(delta);
      case 'PitLaneTimeCollection':
        return field.pits.readLaneTimes(delta);
      case 'PitStopSeries':
        return field.pits.readStopSeries(delta);
      case 'DriverList':
        return context.started && context.finalised && !context.snapshot ? undefined : plain.readDrivers(context);
      case 'TrackStatus':
        return plain.readTrackStatus(context);
      case 'LapSeries':
        return plain.readLapSeries(context, delta);
      case 'TimingStats':
        return plain.readBestSectors(context, delta);
      case 'RaceControlMessages':
        return plain.readMessages(context, delta);
      case 'TeamRadio':
        return plain.readRadio(context, delta);
      case 'WeatherData':
        return plain.readWeather(context);
      case 'ChampionshipPrediction':
        return plain.readChampionship(context);
    }
  }
}
