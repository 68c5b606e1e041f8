import { gapText } from '../wire/format';
import { Car, boxOf, type Compound } from '../world/Car';
import { GATES, type Circuit } from '../world/Circuit';
import { ENTRANTS } from '../world/entryList';
import { tyreCost } from './Racecraft';
import { deficitOf, Simulation, type Setting } from './Simulation';

export type LapKind = 'out' | 'push' | 'cool' | 'steady' | 'in';

/** What each kind of lap costs, as a share of lap time. */
const LAP_COST: Record<LapKind, number> = { out: 0.36, push: 0, cool: 0.42, steady: 0.05, in: 0.3 };
const GREEN_TRACK_COST = 0.014;
const DELETION_DELAY_MS = 20_000;
const WITHDRAWAL_DELAY_MS = 15_000;

export interface TimedLap {
  timeMs: number;
  lap: number;
}

interface Outing {
  /** The lap being driven, then those to come. */
  plan: LapKind[];
  /** Outside races the feed counts the laps begun. */
  lapsBegun: number;
  returns: number;
  /** How well this lap is going. */
  luck: number;
  /** The laps that count towards the order. */
  laps: TimedLap[];
}

/** A session in which the cars leave their garages for runs, and the best lap decides the order. */
export abstract class TimedSession extends Simulation {
  protected readonly circuit: Circuit;
  protected ranking: Car[];
  private readonly outings = new Map<Car, Outing>();

  /** The track gets quicker over `lengthMs`. */
  constructor(
    setting: Setting,
    lineExtras: object,
    private readonly lengthMs: number,
  ) {
    const cars = ENTRANTS.map(
      (entrant) => new Car(entrant, deficitOf(entrant, setting), setting.circuit, boxOf(entrant)),
    );
    for (const car of cars) car.placeInPit();
    super(setting, cars, lineExtras);
    this.circuit = setting.circuit;
    this.ranking = [...cars];
  }

  get order(): readonly Car[] {
    return this.ranking;
  }

  /** Publishes the order after a car's best lap has changed. */
  protected abstract showRanking(changed: Car): void;

  protected bestOf(car: Car): TimedLap | undefined {
    return this.outingOf(car).laps[0];
  }

  /** How far a car's best lap is off that of the car in a place; empty when either has none. */
  protected gapTo(place: number, car: Car): string {
    const other = this.ranking[place];
    const [best, otherBest] = [this.bestOf(car), other && this.bestOf(other)];
    return best && otherBest && other !== car ? gapText(best.timeMs - otherBest.timeMs) : '';
  }

  protected forgetLaps(car: Car): void {
    this.outingOf(car).laps = [];
  }

  /** The sort is stable, so whoever set a time first stays ahead. */
  protected rank(contenders = this.ranking.length): void {
    const timeOf = (car: Car): number => this.bestOf(car)?.timeMs ?? Number.MAX_SAFE_INTEGER;
    const ranked = this.ranking.slice(0, contenders).sort((a, b) => timeOf(a) - timeOf(b));
    this.ranking = [...ranked, ...this.ranking.slice(contenders)];
  }

  /** Does nothing unless the car is in its garage and the pit exit is open. */
  protected sendOut(car: Car, compound: Compound, laps: LapKind[]): void {
    if (!car.halted || car.brokenDown || this.officials.phase !== 'Started') return;
    this.outingOf(car).plan = ['out', ...laps, 'in'];
    this.board.fitTyres(car, compound, 0);
    this.timekeeper.reset(car);
    car.engine = 'running';
    car.release();
  }

  /** Ends every run at the end of the lap being driven. */
  protected callEveryoneIn(): void {
    for (const car of this.cars) {
      this.outingOf(car).plan = ['in'];
      if (!car.halted && !car.brokenDown && car.stopAt === Infinity) this.findPace(car);
    }
  }

  protected steer(): void {
    for (const car of this.cars) {
      if (car.halted) continue;
      const pushing = this.outingOf(car).plan[0] === 'push' && !car.brokenDown;
      car.drs = pushing && this.circuit.inDrsZone(car.distance) ? 'open' : 'closed';
    }
  }

  protected gate(car: Car): void {
    this.timekeeper.pass(car, (timeMs) => this.completeLap(car, timeMs));
    if (!car.brokenDown) this.findPace(car);
  }

  protected pitEntry(car: Car): void {
    const NumberOfPitStops = ++this.outingOf(car).returns;
    this.board.show(car, { ...this.board.mark(car, { InPit: true, outLap: false }), NumberOfPitStops });
  }

  protected pitExit(car: Car): void {
    this.showPitExit(car, { NumberOfLaps: ++this.outingOf(car).lapsBegun });
  }

  protected halt(car: Car): void {
    if (car.brokenDown) this.showStopped(car);
    else car.engine = 'off';
  }

  private outingOf(car: Car): Outing {
    const outing = this.outings.get(car) ?? { plan: [], lapsBegun: 0, returns: 0, luck: 0, laps: [] };
    this.outings.set(car, outing);
    return outing;
  }

  private findPace(car: Car): void {
    const { plan, luck } = this.outingOf(car);
    const [kind = 'in'] = plan;
    const place = car.gate % GATES;
    // Drivers wind up through the last corner, to cross the line at full speed.
    const windingUp = place >= GATES - 2 && plan[1] === 'push';
    const greenTrack = GREEN_TRACK_COST * (1 - Math.min(1, this.feed.nowMs / this.lengthMs));
    const cost = LAP_COST[windingUp ? 'push' : kind] + car.deficit + tyreCost(car, 0) + greenTrack + luck;
    car.pace = 1 / (1 + cost + this.random.jitter(0.01));
    if (kind === 'in' && place > 2 && car.stopAt === Infinity) car.comeIn();
  }

  private completeLap(car: Car, timeMs: number | null): object {
    const { board, random } = this;
    const outing = this.outingOf(car);
    board.ageTyres(car);
    if (car.inPit) return {};
    const kind = outing.plan.shift();
    const flagIsOut = this.officials.phase !== 'Started';
    if (flagIsOut) outing.plan = ['in'];
    outing.luck = random.between(0, 0.004);
    if (timeMs !== null && kind !== 'in') this.count(car, { timeMs, lap: outing.lapsBegun }, kind === 'push');
    const tookFlag = this.officials.phase === 'Finished';
    return { NumberOfLaps: ++outing.lapsBegun, ...board.mark(car, { outLap: false, tookFlag }) };
  }

  /** The feed withdraws a deleted lap a little after race control's message. */
  private count(car: Car, lap: TimedLap, atTheLimit: boolean): void {
    const { feed, random } = this;
    const outing = this.outingOf(car);
    outing.laps = [...outing.laps, lap].sort((a, b) => a.timeMs - b.timeMs);
    if (this.bestOf(car) === lap) this.showRanking(car);
    if (!atTheLimit || !random.chance(0.04)) return;
    const turn = this.circuit.turnAt(random.between(0, this.circuit.length));
    feed.after(DELETION_DELAY_MS, () => this.officials.deleteLap(car, lap, turn));
    feed.after(DELETION_DELAY_MS + WITHDRAWAL_DELAY_MS, () => {
      outing.laps = outing.laps.filter((other) => other !== lap);
      this.showRanking(car);
    });
  }
}
