import type { Car } from '../world/Car';
import { GATES, MINI_SECTORS } from '../world/Circuit';
import { BestsBook, NO_BEST, type BestFlags } from './Bests';
import { BLANK, everyTrap, UNREACHED_SECTORS, type Board } from './Board';
import type { Feed } from './Feed';
import { bestLapField, byNumber, timeText } from './format';

const SEGMENT_STATUS = { normal: 2048, personalBest: 2049, overallBest: 2051, pitLane: 2064 };
const SECTOR_TRAPS = ['I1', 'I2', 'FL'];

/** What each gate of a lap ends, by its count from 0. */
const GATE_ROLES = MINI_SECTORS.flatMap((length, sector) =>
  Array.from({ length }, (_, segment) => ({ sector, segment, endsSector: segment === length - 1 })),
);

/** When a car began its lap, sector and mini-sector; null where it did not begin them at a gate. */
interface Stopwatch {
  lapMs: number | null;
  sectorMs: number | null;
  segmentMs: number | null;
}

/** Times mini-sectors, sectors and laps, and moves the purple and green flags. */
export class Timekeeper {
  /** Starts afresh with each qualifying part. */
  private flags = new BestsBook();
  private readonly stats = new BestsBook();
  private readonly stopwatches = new Map<Car, Stopwatch>();

  constructor(
    private readonly feed: Feed,
    private readonly board: Board,
    cars: readonly Car[],
  ) {
    const none = { Value: '' };
    const blanks = { PersonalBestLapTime: none, BestSectors: [none, none, none], BestSpeeds: everyTrap(none) };
    const Lines = byNumber(cars, ({ number }, index) => ({ Line: index + 1, RacingNumber: number, ...blanks }));
    feed.update('TimingStats', { Withheld: false, Lines });
  }

  forgetBests(): void {
    this.flags = new BestsBook();
  }

  /** For a car that leaves its garage: nothing is timed until it has passed the gate that begins it. */
  reset(car: Car): void {
    this.stopwatches.delete(car);
    const Sectors = UNREACHED_SECTORS.map((segments) => ({ ...BLANK, ...segments }));
    this.board.show(car, { Sectors, Speeds: everyTrap(BLANK) });
  }

  /**
   * Times a car through a gate. `onLap` is called at the line, with the lap's time if it has one,
   * and returns the fields that go out in the same message as the last sector.
   */
  pass(car: Car, onLap: (timeMs: number | null) => object): void {
    const { nowMs } = this.feed;
    const place = (car.gate - 1) % GATES;
    const role = GATE_ROLES[place];
    if (!role) return;
    const watch = this.stopwatches.get(car) ?? { lapMs: null, sectorMs: null, segmentMs: null };
    this.stopwatches.set(car, watch);

    if (place === 0) this.board.show(car, { Sectors: UNREACHED_SECTORS });
    const Status = this.segmentStatus(car, place, watch.segmentMs);
    this.board.show(car, { Status }, 'Sectors', role.sector, 'Segments', role.segment);
    watch.segmentMs = nowMs;
    if (!role.endsSector) {
      if (place + 1 === car.circuit.speedTrap) this.board.show(car, { Speeds: this.speed(car, 'ST') });
      return;
    }

    const { sector } = role;
    const time = watch.sectorMs === null ? BLANK : this.sectorTime(car, sector, nowMs - watch.sectorMs);
    const Sectors = sector === 0 ? [time, BLANK, BLANK] : { [sector]: time };
    const trap = SECTOR_TRAPS[sector] ?? 'FL';
    const Speeds = { ...(sector === 0 && { I2: BLANK, FL: BLANK }), ...(!car.inPit && this.speed(car, trap)) };
    watch.sectorMs = nowMs;
    let lap = {};
    if (sector === 2) {
      const timeMs = watch.lapMs === null ? null : nowMs - watch.lapMs;
      lap = { ...(timeMs !== null && this.lapTime(car, timeMs)), ...onLap(timeMs) };
      watch.lapMs = nowMs;
    }
    this.board.show(car, { Sectors, Speeds, ...lap });
    if (time.Value) this.board.show(car, { PreviousValue: time.Value }, 'Sectors', sector);
  }

  /** Publishes a car's best lap of the session. It can get slower, or go, when a lap is deleted. */
  showBestLap(car: Car, best: { timeMs: number; lap: number } | undefined): void {
    const bests = this.stats.of('lap');
    bests.forget(car);
    if (best) bests.record(car, best.timeMs);
    this.feed.update('TimingStats', { Lines: { [car.number]: { PersonalBestLapTime: bestLapField(best) } } });
    this.showRanks('lap', (Position) => ({ PersonalBestLapTime: { Position } }));
  }

  private segmentStatus(car: Car, place: number, sinceMs: number | null): number {
    if (car.inPit) return SEGMENT_STATUS.pitLane;
    const flags = sinceMs === null ? NO_BEST : this.flags.of(place).record(car, this.feed.nowMs - sinceMs);
    if (flags.OverallFastest) return SEGMENT_STATUS.overallBest;
    return flags.PersonalFastest ? SEGMENT_STATUS.personalBest : SEGMENT_STATUS.normal;
  }

  private sectorTime(car: Car, sector: number, timeMs: number): BestFlags & { Value: string } {
    const measure = `sector ${sector}`;
    if (this.stats.of(measure).record(car, timeMs).PersonalFastest) {
      this.showRanks(measure, (Position, best) => ({ BestSectors: { [sector]: { Position, Value: timeText(best) } } }));
    }
    const flags = this.contest(car, measure, timeMs, (lost) => ({ Sectors: { [sector]: lost } }));
    return { Value: timeText(timeMs), ...flags };
  }

  private lapTime(car: Car, timeMs: number): object {
    const flags = this.contest(car, 'lap', timeMs, (lost) => ({ LastLapTime: lost }));
    return { LastLapTime: { Value: timeText(timeMs), ...flags } };
  }

  /** Speeds are ranked by their negatives, since lower is better everywhere else. */
  private speed(car: Car, trap: string): object {
    const kmh = Math.round(car.speed * 3.6);
    if (this.stats.of(trap).record(car, -kmh).PersonalFastest) {
      this.showRanks(trap, (Position, best) => ({ BestSpeeds: { [trap]: { Position, Value: `${-best}` } } }));
    }
    return { [trap]: { Value: `${kmh}`, ...this.contest(car, trap, -kmh, (lost) => ({ Speeds: { [trap]: lost } })) } };
  }

  /** Only one car is purple at a time, so a new best takes the flag from its holder. */
  private contest(car: Car, measure: string, value: number, fieldFor: (lost: object) => object): BestFlags {
    const bests = this.flags.of(measure);
    const { holder } = bests;
    const flags = bests.record(car, value);
    if (flags.OverallFastest && holder && holder !== car) this.board.show(holder, fieldFor({ OverallFastest: false }));
    return flags;
  }

  private showRanks(measure: string, fieldFor: (position: number, best: number) => object): void {
    const ranking = this.stats.of(measure).ranking();
    const Lines = Object.fromEntries(ranking.map(([car, best], index) => [car.number, fieldFor(index + 1, best)]));
    this.feed.update('TimingStats', { Lines });
  }
}
