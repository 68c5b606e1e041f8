import { predictChampionship, type Outcome } from '../wire/championship';
import { bestLapField, byNumber } from '../wire/format';
import { Car } from '../world/Car';
import { GATES, type Circuit } from '../world/Circuit';
import type { Entrant } from '../world/entryList';
import { Neutralisation } from './Neutralisation';
import { PitWall } from './PitWall';
import { Racecraft } from './Racecraft';
import { stageIncidents } from './raceIncidents';
import { RunningOrder } from './RunningOrder';
import { deficitOf, LEAD_IN_MS, Simulation, type Setting } from './Simulation';

export const LIGHTS_OUT_MS = 240_000;

const TWO_HOURS_MS = 2 * 3_600_000;
const GRID_SPACING = 8;
const PARADE_PACE = 0.66;
/** The last gate of a lap at which a driver can still be called in. */
const PIT_CALL_GATE = GATES - 3;
const BLUE_FLAG_DISTANCE = 90;
const LAPS_TO_SOAK = 4;

/** What happens in a race. The moments are shares of its distance. */
export interface RaceScript {
  laps: number;
  sprint: boolean;
  safetyCarAt?: number;
  virtualSafetyCarAt?: number;
  /** A car retires to its garage. */
  retirementAt?: number;
  rainAt?: number;
}

interface Runner {
  craft: Racecraft;
  wall: PitWall;
  bestLapMs: number;
  timesLapped: number;
  finished: boolean;
}

const slotOf = (place: number): number => -GRID_SPACING * (place + 1);

/** A Grand Prix or a sprint, from the formation lap to the cars' return to the pits. */
export class Race extends Simulation {
  readonly circuit: Circuit;
  readonly neutralisation = new Neutralisation(this);
  /** From 0, dry, to 1. */
  wetness = 0;
  private leadersLap = 1;
  private readonly running: RunningOrder;
  private readonly runners = new Map<Car, Runner>();

  constructor(
    setting: Setting,
    readonly script: RaceScript,
    grid: readonly Entrant[],
    private readonly earlier: readonly Outcome[],
  ) {
    const { circuit } = setting;
    super(
      setting,
      grid.map(
        (entrant, place) => new Car(entrant, deficitOf(entrant, setting), circuit, slotOf(place) - circuit.length),
      ),
      { GapToLeader: '', IntervalToPositionAhead: { Value: '', Catching: false } },
    );
    this.circuit = circuit;
    this.running = new RunningOrder(this.feed, this.board, this.cars);
    for (const car of this.cars) {
      const crew = { craft: new Racecraft(car, this.random), wall: new PitWall(this, car) };
      this.runners.set(car, { ...crew, bestLapMs: Infinity, timesLapped: 0, finished: false });
    }
    this.prepareGrid();
  }

  get order(): readonly Car[] {
    return this.running.cars;
  }

  pitWallOf(car: Car): PitWall {
    return this.runnerOf(car).wall;
  }

  protected steer(): void {
    if (this.feed.nowMs < LIGHTS_OUT_MS) return;
    this.neutralisation.steerSafetyCar();
    let rival: Racecraft | undefined;
    for (const car of this.order) {
      const { craft, finished } = this.runnerOf(car);
      if (finished || car.brokenDown) continue;
      if (this.neutralisation.active) this.neutralisation.steer(car);
      else craft.steer(rival, this.officials.drsEnabled);
      rival = craft;
    }
  }

  protected gate(car: Car): void {
    const runner = this.runnerOf(car);
    if (car.gate < 1 || runner.finished) return;
    const lap = Math.ceil(car.gate / GATES);
    const atLine = car.gate % GATES === 0;
    const beginsLap = atLine && lap === this.leadersLap && this.officials.phase === 'Started';
    if (beginsLap && lap < this.script.laps) this.beginLap(lap + 1);
    else if (beginsLap) this.waveFlag();

    const gained = this.running.pass(car, this.leadersLap);
    this.timekeeper.pass(car, (timeMs) => this.completeLap(car, lap, timeMs));
    if ((gained || atLine) && this.order.indexOf(car) < 3) this.running.showTopThree();
    if (beginsLap || (gained && this.officials.phase === 'Finished')) this.showChampionship();
    if (car.gate % GATES === PIT_CALL_GATE && !car.brokenDown) runner.wall.decide(lap);
    runner.craft.findPace(1 - car.gate / GATES / this.script.laps, this.wetness);
    this.warnIfLapped(car, runner);
  }

  protected pitEntry(car: Car): void {
    const { finished, wall } = this.runnerOf(car);
    if (finished) this.board.show(car, this.board.mark(car, { InPit: true }));
    else wall.enter(Math.round(car.distance / this.circuit.length));
  }

  protected pitExit(car: Car): void {
    this.showPitExit(car);
    this.pitWallOf(car).exit();
  }

  protected halt(car: Car): void {
    const { finished, wall } = this.runnerOf(car);
    if (car.brokenDown) this.showStopped(car);
    else if (car.inPit && (finished || wall.retiring)) car.engine = 'off';
    else if (car.inPit) wall.service();
    if (!car.inPit || finished || !wall.retiring) return;
    this.feed.after(20_000, () => this.board.show(car, this.board.mark(car, { Stopped: true, Retired: true })));
  }

  private runnerOf(car: Car): Runner {
    const runner = this.runners.get(car);
    if (!runner) throw new RangeError(`Car ${car.number} is not in this race`);
    return runner;
  }

  private prepareGrid(): void {
    const { feed, officials, cars, script } = this;
    const timeLimitMs = script.sprint ? TWO_HOURS_MS / 2 : TWO_HOURS_MS * Math.ceil(script.laps / 75);
    officials.lap = 1;
    officials.setClock(timeLimitMs, false);
    feed.update('LapCount', { CurrentLap: 1, TotalLaps: script.laps });
    feed.update('TimingAppData', { Lines: byNumber(cars, (_car, place) => ({ GridPos: `${place + 1}` })) });
    const gridPlaces = byNumber(cars, ({ number }, place) => ({ RacingNumber: number, LapPosition: [`${place + 1}`] }));
    feed.update('LapSeries', gridPlaces);
    this.running.showTopThree();
    this.showChampionship();
    const risk = script.rainAt === undefined ? 0 : 80;
    feed.at(10_000, () => officials.say(`RISK OF RAIN FOR F1 ${script.sprint ? 'SPRINT' : 'RACE'} IS ${risk}%`));
    feed.at(20_000, () => officials.allowDrs(false));

    cars.forEach((car, place) => {
      car.engine = 'running';
      car.pace = PARADE_PACE;
      feed.at(LEAD_IN_MS + place * 500, () => (car.stopAt = slotOf(place)));
      feed.at(LIGHTS_OUT_MS + this.random.whole(150, 600), () => car.release());
    });
    feed.at(LIGHTS_OUT_MS, () => {
      officials.setPhase('Started');
      officials.setClock(timeLimitMs, true);
      officials.greenLight();
      this.beginLap(1);
    });
  }

  private beginLap(lap: number): void {
    const { feed, officials, script } = this;
    this.leadersLap = lap;
    officials.lap = lap;
    feed.update('LapCount', { CurrentLap: lap });
    feed.append('SessionData', ['Series'], { Utc: feed.utc, Lap: lap });
    const lapsOfRain = lap - Math.round((script.rainAt ?? Infinity) * script.laps);
    this.raining = lapsOfRain >= 0;
    this.wetness = Math.max(0, Math.min(1, lapsOfRain / LAPS_TO_SOAK));
    officials.allowDrs(lap > 1 && this.wetness < 0.5 && !this.neutralisation.active);
    for (const car of this.cars) if (car.engine !== 'running') this.running.showGaps(car, lap);
    stageIncidents(this, lap);
  }

  private waveFlag(): void {
    this.officials.chequeredFlag();
    for (const car of this.order.slice(0, 3))
      this.feed.after(this.random.between(15_000, 50_000), () => this.officials.radio(car));
    this.finalise(3.2 * this.circuit.idealLapMs);
  }

  /** Returns the fields of the car's line that change as it completes a lap. */
  private completeLap(car: Car, lap: number, timeMs: number | null): object {
    const { feed, board, officials, random } = this;
    const runner = this.runnerOf(car);
    runner.finished = officials.phase === 'Finished';
    board.ageTyres(car);
    feed.update('LapSeries', { [car.number]: { LapPosition: { [lap]: `${this.order.indexOf(car) + 1}` } } });
    if (runner.finished && !car.brokenDown) {
      Object.assign(car, { pace: PARADE_PACE, speedCap: Infinity, drs: 'closed' });
      if (!car.inPit) car.comeIn();
    }
    const line = { NumberOfLaps: lap, ...board.mark(car, { outLap: false, tookFlag: runner.finished }) };
    if (timeMs === null) return line;
    if (timeMs >= runner.bestLapMs) {
      const turn = this.circuit.turnAt(random.between(0, this.circuit.length));
      const ranWide = !this.neutralisation.active && !car.inPit && random.chance(0.01);
      if (ranWide) feed.after(25_000, () => officials.deleteLap(car, { timeMs, lap }, turn));
      return line;
    }
    runner.bestLapMs = timeMs;
    this.timekeeper.showBestLap(car, { timeMs, lap });
    return { ...line, BestLapTime: bestLapField({ timeMs, lap }) };
  }

  private warnIfLapped(car: Car, runner: Runner): void {
    const behind = (this.order[0]?.distance ?? 0) - car.distance + BLUE_FLAG_DISTANCE;
    if (behind < (runner.timesLapped + 1) * this.circuit.length) return;
    runner.timesLapped++;
    if (!car.inPit && !this.neutralisation.active && this.officials.phase === 'Started') this.officials.blueFlag(car);
  }

  private showChampionship(): void {
    const order = this.order.map(({ entrant }) => entrant);
    predictChampionship(this.feed, this.earlier, { sprint: this.script.sprint, order });
  }
}
