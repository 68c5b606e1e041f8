import type { FeedLine, SessionInfo } from '../../season';
import { Random } from '../Random';
import { Board } from '../wire/Board';
import { Feed } from '../wire/Feed';
import { Officials } from '../wire/Officials';
import { Sampler } from '../wire/Sampler';
import { Timekeeper } from '../wire/Timekeeper';
import { reportWeather } from '../wire/weather';
import type { Car } from '../world/Car';
import type { Circuit } from '../world/Circuit';
import type { Entrant } from '../world/entryList';
import type { Passage, Vehicle } from '../world/Vehicle';

/** The streams begin this long before the scheduled start. */
export const LEAD_IN_MS = 45_000;

const HEARTBEAT_MS = 15_000;
const PIT_OUT_MS = 25_000;

export interface Setting {
  seed: number;
  info: SessionInfo;
  circuit: Circuit;
  zeroUtcMs: number;
}

/** How much slower than the ideal an entrant is: the car, the driver's season, and this weekend. */
export function deficitOf({ number, team }: Entrant, { seed, info }: Setting): number {
  const season = new Random(seed, 'driver', number).between(0, 0.003);
  const weekend = new Random(seed, info.Meeting.Key, team.name).jitter(0.005);
  return team.deficit + season + weekend + new Random(seed, info.Meeting.Key, number).jitter(0.003);
}

/** Drives the cars in short uneven steps. A subclass steers them, and reports what passes the timing loops. */
export abstract class Simulation {
  readonly feed: Feed;
  readonly random: Random;
  readonly officials: Officials;
  readonly board: Board;
  protected readonly timekeeper: Timekeeper;
  /** The Safety Car, while it is out. */
  safetyCar: Vehicle | null = null;
  raining = false;
  private over = false;

  constructor(
    { seed, info, zeroUtcMs }: Setting,
    readonly cars: readonly Car[],
    lineExtras: object,
  ) {
    const feed = new Feed(zeroUtcMs);
    this.feed = feed;
    this.random = new Random(seed, info.Key);
    this.officials = new Officials(feed, info);
    this.board = new Board(feed, cars, lineExtras);
    this.timekeeper = new Timekeeper(feed, this.board, cars);
    feed.every(HEARTBEAT_MS, () => feed.replace('Heartbeat', { Utc: feed.utc }));
    reportWeather(feed, new Random(seed, info.Key, 'weather'), () => this.raining);
  }

  /** The cars as they now stand. */
  abstract get order(): readonly Car[];

  /** Yields the lines of each step. If they are not `heard`, most are spared, and the outcome is the same. */
  *run(heard: boolean): Generator<FeedLine[], void> {
    const { feed, cars } = this;
    feed.heard = heard;
    const sampler = heard ? new Sampler(feed) : null;
    const passages: [offsetMs: number, car: Car, passage: Passage][] = [];
    const listeners = cars.map((car) => (passage: Passage, at: number) => void passages.push([at, car, passage]));
    while (!this.over) {
      const fromMs = feed.nowMs;
      const toMs = fromMs + 20 * this.random.whole(9, 16);
      this.steer();
      cars.forEach((car, index) => car.drive(fromMs, toMs, listeners[index]));
      this.safetyCar?.drive(fromMs, toMs);
      for (const [offsetMs, car, passage] of passages.splice(0).sort(([a], [b]) => a - b)) {
        feed.advanceTo(offsetMs);
        this[passage](car);
      }
      feed.advanceTo(toMs);
      sampler?.sample(cars, this.safetyCar);
      yield feed.take();
    }
  }

  protected abstract steer(): void;
  protected abstract gate(car: Car): void;
  protected abstract pitEntry(car: Car): void;
  protected abstract pitExit(car: Car): void;
  protected abstract halt(car: Car): void;

  protected showPitExit(car: Car, extras?: object): void {
    const { board } = this;
    board.show(car, { ...board.mark(car, { InPit: false, PitOut: true, outLap: true }), ...extras });
    this.feed.after(PIT_OUT_MS, () => board.show(car, board.mark(car, { PitOut: false })));
  }

  protected showStopped(car: Car): void {
    car.engine = 'dead';
    this.board.show(car, this.board.mark(car, { Stopped: true }));
  }

  protected finalise(delayMs: number): void {
    this.feed.after(delayMs, () => this.officials.setPhase('Finalised'));
    this.feed.after(delayMs + 20_000, () => {
      this.officials.setPhase('Ends');
      this.over = true;
    });
  }
}
