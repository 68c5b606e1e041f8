import type { Car, Compound } from '../world/Car';
import type { Race } from './Race';

/** The laps that a set lasts in a full-length race. */
const TYRE_LIFE: Record<Compound, number> = { SOFT: 15, MEDIUM: 23, HARD: 34, INTERMEDIATE: 38 };
const FULL_LENGTH_LAPS = 55;
const LANE_TIME_SHOWN_MS = 28_000;

/** One car's tyre strategy and pit stops. */
export class PitWall {
  /** A time penalty to serve at the next stop, with the words in which it was given. */
  penalty: { seconds: number; text: string } | null = null;
  retiring = false;
  private stops = 0;
  private lastLapOfSet = 0;
  private fittedAfterLap = 0;
  private entry = { offsetMs: 0, lap: 0 };
  private stationaryMs = 0;
  /** How wet the track must be before this driver asks for intermediates. */
  private readonly nerve: number;

  constructor(
    private readonly race: Race,
    private readonly car: Car,
  ) {
    const { random } = race;
    this.nerve = random.between(0.2, 0.75);
    this.fit(random.pick<Compound>(['MEDIUM', 'MEDIUM', 'MEDIUM', 'SOFT', race.script.sprint ? 'SOFT' : 'HARD']), 0);
  }

  get willStop(): boolean {
    const { laps, sprint } = this.race.script;
    return !sprint && this.lastLapOfSet < laps - Math.floor(laps / 10);
  }

  /** Called as the car nears the pit entry on `lap`. */
  decide(lap: number): void {
    const { race, car } = this;
    if (lap >= race.script.laps || race.officials.phase === 'Finished') return;
    const used = (lap - this.fittedAfterLap) / (this.lastLapOfSet - this.fittedAfterLap);
    const worn = this.willStop && used >= (race.neutralisation.active ? 0.5 : 1);
    if (this.retiring || worn || (car.compound !== 'INTERMEDIATE' && race.wetness > this.nerve)) car.comeIn();
  }

  enter(lap: number): void {
    const { board, feed } = this.race;
    this.entry = { offsetMs: feed.nowMs, lap };
    board.show(this.car, { ...board.mark(this.car, { InPit: true }), NumberOfPitStops: ++this.stops });
  }

  service(): void {
    const { race, car, penalty } = this;
    const { feed, random } = race;
    const fumbleMs = random.chance(0.07) ? random.whole(1000, 5000) : 0;
    this.stationaryMs = random.whole(2000, 3100) + fumbleMs + (penalty?.seconds ?? 0) * 1000;
    this.penalty = null;
    if (penalty) feed.after(45_000, () => race.officials.say(`FIA STEWARDS: PENALTY SERVED - ${penalty.text}`));
    feed.after(this.stationaryMs, () => {
      this.fit(this.nextCompound(), this.entry.lap);
      car.release();
    });
  }

  /** The lane time is known, and published, only at the exit. */
  exit(): void {
    const { feed } = this.race;
    const RacingNumber = this.car.number;
    const Lap = `${this.entry.lap}`;
    const laneS = (feed.nowMs - this.entry.offsetMs) / 1000;
    const showLaneTime = (time?: object): void =>
      feed.update('PitLaneTimeCollection', { PitTimes: { [RacingNumber]: time } });
    showLaneTime({ RacingNumber, Duration: (Math.floor(laneS * 10) / 10).toFixed(1), Lap });
    feed.after(LANE_TIME_SHOWN_MS, () => showLaneTime(undefined));
    const PitStopTime = (this.stationaryMs / 1000).toFixed(1);
    const PitStop = { RacingNumber, PitStopTime, PitLaneTime: laneS.toFixed(3), Lap };
    feed.append('PitStopSeries', ['PitTimes', RacingNumber], { Timestamp: feed.utc, PitStop });
  }

  private lifeOf(compound: Compound): number {
    return TYRE_LIFE[compound] * Math.min(1, this.race.script.laps / FULL_LENGTH_LAPS);
  }

  /** The softest other compound that reaches the flag, or else one that makes a good middle stint. */
  private nextCompound(): Compound {
    const { race, car } = this;
    if (race.wetness > 0.15) return 'INTERMEDIATE';
    const lapsLeft = race.script.laps - this.entry.lap;
    const others = (['SOFT', 'MEDIUM', 'HARD'] as const).filter((compound) => compound !== car.compound);
    return (
      others.find((compound) => this.lifeOf(compound) >= lapsLeft) ??
      race.random.pick<Compound>(['MEDIUM', 'HARD', 'HARD'])
    );
  }

  private fit(compound: Compound, afterLap: number): void {
    const { board, random } = this.race;
    this.fittedAfterLap = afterLap;
    this.lastLapOfSet = afterLap + Math.max(2, Math.round(this.lifeOf(compound) * random.between(0.85, 1.15)));
    board.fitTyres(this.car, compound, compound === 'SOFT' && random.chance(0.6) ? 3 : 0);
  }
}
