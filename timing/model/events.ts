import type {
  BestSectors,
  Championship,
  Driver,
  Lap,
  LapPosition,
  Overtake,
  PitStop,
  QualifyingStage,
  RaceControlMessage,
  SessionPhase,
  Stint,
  TeamRadioClip,
  TimingLine,
  TrackStatus,
  WeatherSample,
} from './session';

/** The parts of a session that the sport may or may not have published. */
export const SESSION_TOPICS = [
  'timing',
  'stints',
  'pitStops',
  'positions',
  'carData',
  'raceControl',
  'radio',
  'weather',
  'trackStatus',
  'clock',
  'championship',
] as const;
export type SessionTopic = (typeof SESSION_TOPICS)[number];

/** Time left at `sinceMs`, and whether it runs down from there. */
export interface Countdown {
  remainingMs: number;
  sinceMs: number;
  running: boolean;
}

/** The slow-moving record of a session, small enough to load whole. */
export interface JournalValues {
  phase: SessionPhase;
  countdown: Countdown;
  lapCount: { lap: number; totalLaps: number | null };
  trackStatus: TrackStatus;
  qualifying: QualifyingStage;
  weather: WeatherSample;
  championship: Championship;
  drivers: Record<string, Driver>;
  message: RaceControlMessage;
  radio: TeamRadioClip;
  lap: Lap;
  stints: { driverNumber: string; stints: Stint[] };
  pitStop: PitStop;
  lapPosition: LapPosition;
  overtake: Overtake;
  bestSectors: BestSectors;
}
export type JournalKind = keyof JournalValues;
export type JournalEntry = { [K in JournalKind]: [offsetMs: number, kind: K, value: JournalValues[K]] }[JournalKind];

/** The fields of a car's line that changed; all of them for a new car, and null for a withdrawn one. */
export type LinePatch = Partial<TimingLine> | null;

/** One instant's readings, by car number. */
export type SampleFrame = [offsetMs: number, readings: Record<string, number[]>];

/** What one message of the feed changed. Plain JSON, so that it can cross a WebSocket. */
export interface FeedBatch {
  offsetMs: number;
  journal: JournalEntry[];
  lines: [driverNumber: string, patch: LinePatch][];
  positions: SampleFrame[];
  cars: SampleFrame[];
}
