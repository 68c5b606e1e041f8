/** What happens during a session. Every `offsetMs` counts from the first frame of its feed. */

export interface Driver {
  number: string;
  /** Three letters, or the car number where the feed gives none. */
  code: string;
  fullName: string;
  teamName: string;
  /** `#RRGGBB`; grey where the feed gives none. */
  teamColour: string;
}

export type TimeStatus = 'none' | 'normal' | 'personalBest' | 'overallBest';

/** The last three compounds were raced in 2018 only. */
export const COMPOUNDS = [
  'SOFT',
  'MEDIUM',
  'HARD',
  'INTERMEDIATE',
  'WET',
  'UNKNOWN',
  'SUPERSOFT',
  'ULTRASOFT',
  'HYPERSOFT',
] as const;
export type Compound = (typeof COMPOUNDS)[number];

export interface SectorTime {
  timeMs: number | null;
  status: TimeStatus;
}

export type Triple<T> = readonly [T, T, T];

/** The letters of `TimingLine.miniSectors`. */
export const MINI_SECTOR = {
  notReached: '.',
  normal: 'n',
  personalBest: 'p',
  overallBest: 'o',
  pitLane: 'l',
  divider: '|',
} as const;

export interface TimingLine {
  driverNumber: string;
  /** Unique, and without holes from 1. */
  position: number;
  gridPosition: number | null;
  /** `+1.234`, `+1 LAP`, `+2 LAPS`, `LAP 12` for a race's leader, or empty. */
  gapToLeader: string;
  interval: string;
  laps: number;
  lastLap: number | null;
  lastLapStatus: TimeStatus;
  /** The last lap's while the third has a time; otherwise those of the lap being driven. */
  sectors: Triple<SectorTime>;
  /** One letter for each mini-sector, with a divider between sectors. */
  miniSectors: string;
  bestLap: number | null;
  bestLapNumber: number | null;
  /** Each qualifying part's best lap; empty in other sessions. */
  partBests: readonly (number | null)[];
  compound: Compound;
  /** Laps on this set, with those from earlier sessions. */
  tyreAge: number | null;
  /** A stop counts once the car leaves the pit lane again. */
  stops: number;
  inPit: boolean;
  /** When the car came in, while it is in the lane after running. */
  pitEntryMs: number | null;
  pitOut: boolean;
  /** From the pit exit to the line. */
  outLap: boolean;
  stopped: boolean;
  retired: boolean;
  /** Has taken the chequered flag. */
  finished: boolean;
  knockedOut: boolean;
  /** The part that the driver is in, or left in. */
  qualiPart: number | null;
}

export interface Lap {
  driverNumber: string;
  lap: number;
  /** When the lap ended. */
  offsetMs: number;
  timeMs: number | null;
  sectors: Triple<number | null>;
  position: number;
  gapToLeader: string;
  /** Began or ended in the pit lane. */
  pitted: boolean;
  qualiPart: number | null;
}

export interface Stint {
  driverNumber: string;
  index: number;
  compound: Compound;
  startLap: number;
  /** Null while the car still runs on this set. */
  endLap: number | null;
  isNew: boolean;
}

export interface PitStop {
  driverNumber: string;
  /** 1 for the driver's first stop. */
  number: number;
  /** The in-lap. */
  lap: number;
  /** Time in the lane. */
  durationS: number;
  /** Time at a standstill, where published. */
  stationaryS: number | null;
  /** Pit entry. */
  at: string;
  offsetMs: number;
}

/** Lap 0 is the grid. */
export interface LapPosition {
  driverNumber: string;
  lap: number;
  position: number;
}

export interface Overtake {
  lap: number;
  byDriver: string;
  onDriver: string;
  newPosition: number;
  offsetMs: number;
}

export interface BestSectors {
  driverNumber: string;
  sectors: Triple<number | null>;
}

export const FLAGS = ['GREEN', 'YELLOW', 'DOUBLE_YELLOW', 'RED', 'CHEQUERED', 'BLUE', 'CLEAR'] as const;
export type Flag = (typeof FLAGS)[number];

export interface RaceControlMessage {
  at: string;
  offsetMs: number;
  category: string;
  flag: Flag | null;
  scope: string | null;
  /** A marshal sector, not a timing sector. */
  sector: number | null;
  lap: number | null;
  text: string;
}

export interface TeamRadioClip {
  at: string;
  offsetMs: number;
  driverNumber: string;
  /** Relative to the session's archive folder. */
  audioPath: string;
}

export interface CarSample {
  offsetMs: number;
  driverNumber: string;
  speed: number;
  gear: number;
  rpm: number;
  /** Null where the car sent no reading. */
  throttle: number | null;
  brake: boolean | null;
  /** The feed's code (10 and above is open); null in seasons without DRS. */
  drs: number | null;
}

/** In tenths of a metre, in the circuit's own frame. */
export interface PositionSample {
  offsetMs: number;
  driverNumber: string;
  x: number;
  y: number;
  z: number;
  status: 'OnTrack' | 'OffTrack';
}

export interface CarPosition extends PositionSample {
  /** 1 between samples, falling to 0 once they stop coming. */
  presence: number;
}

export interface WeatherSample {
  at: string;
  airTemp: number | null;
  trackTemp: number | null;
  humidity: number | null;
  pressure: number | null;
  /** Metres a second. */
  windSpeed: number | null;
  windDirection: number | null;
  rainfall: boolean;
}

export interface TrackStatus {
  code: string;
  label: 'AllClear' | 'Yellow' | 'SCDeployed' | 'Red' | 'VSCDeployed' | 'VSCEnding';
}

export const PHASES = ['Inactive', 'Started', 'Aborted', 'Finished', 'Finalised', 'Ends'] as const;
/** Qualifying passes through `Started`, `Finished` and `Inactive` once for each part. */
export type SessionPhase = (typeof PHASES)[number];

export const isFinalised = (phase: SessionPhase): boolean => phase === 'Finalised' || phase === 'Ends';

export interface SessionClock {
  /** Milliseconds, in whole seconds. */
  remaining: number | null;
  lap: number | null;
  totalLaps: number | null;
}

export interface QualifyingStage {
  part: number;
  /** The places that go out at the end of this part. */
  dropZone: { from: number; to: number } | null;
}

export interface ChampionshipEntry {
  /** A car number, or a team's entrant name. */
  id: string;
  /** Teams only. */
  teamName: string | null;
  /** Before this session. */
  currentPosition: number | null;
  currentPoints: number;
  /** If this session ended now. */
  predictedPosition: number | null;
  predictedPoints: number;
}

export interface Championship {
  drivers: readonly ChampionshipEntry[];
  teams: readonly ChampionshipEntry[];
}

/** Everything known at one moment. A part that has not changed keeps its identity between moments. */
export interface SessionState {
  readonly offsetMs: number;
  readonly phase: SessionPhase;
  readonly clock: SessionClock;
  readonly trackStatus: TrackStatus | null;
  readonly qualifying: QualifyingStage | null;
  readonly weather: WeatherSample | null;
  readonly championship: Championship | null;
  /** By car number; has an entry for every line. */
  readonly drivers: Readonly<Record<string, Driver>>;
  /** In running order. */
  readonly lines: readonly TimingLine[];
  /** The lists below are oldest first. */
  readonly messages: readonly RaceControlMessage[];
  readonly radio: readonly TeamRadioClip[];
  readonly laps: readonly Lap[];
  readonly stints: readonly Stint[];
  readonly pitStops: readonly PitStop[];
  readonly lapPositions: readonly LapPosition[];
  readonly overtakes: readonly Overtake[];
  readonly bestSectors: readonly BestSectors[];
}
