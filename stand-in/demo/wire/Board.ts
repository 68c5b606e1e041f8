import { fields, type Fields } from '../../../timing/feed/values';
import type { Car, Compound } from '../world/Car';
import { MINI_SECTORS } from '../world/Circuit';
import type { Entrant } from '../world/entryList';
import { NO_BEST } from './Bests';
import type { Feed } from './Feed';
import { byNumber } from './format';

const STATUS_BITS = { Stopped: 4, Retired: 8, InPit: 16, PitOut: 32, KnockedOut: 128, outLap: 512, tookFlag: 1024 };
const POSITION_SHOWN = 64;
type Conditions = Partial<Record<keyof typeof STATUS_BITS, boolean>>;

export const BLANK = { Value: '', ...NO_BEST };
export const everyTrap = (value: object): object => ({ I1: value, I2: value, FL: value, ST: value });
export const UNREACHED_SECTORS = MINI_SECTORS.map((length) => ({
  Segments: Array.from({ length }, () => ({ Status: 0 })),
}));

const namesOf = ({ number, code, firstName, lastName, team }: Entrant) => ({
  RacingNumber: number,
  BroadcastName: `${firstName[0]} ${lastName.toUpperCase()}`,
  FullName: `${firstName} ${lastName.toUpperCase()}`,
  Tla: code,
  TeamColour: team.colour,
  FirstName: firstName,
  LastName: lastName,
  Reference: `${firstName.slice(0, 3).toUpperCase()}${code}01`,
});

/** The topics that have a line for each car: names, places, state and tyres. */
export class Board {
  private readonly conditions = new Map<Car, Conditions>();

  /** `extras` are the fields that this kind of session adds to each timing line. */
  constructor(
    private readonly feed: Feed,
    cars: readonly Car[],
    extras: object,
  ) {
    const figure = { ...BLANK, Status: 0 };
    const driverList = byNumber(cars, ({ entrant }, index) => ({
      ...namesOf(entrant),
      Line: index + 1,
      TeamName: entrant.team.name,
    }));
    const timingLines = byNumber(cars, (car, index) => ({
      ...extras,
      Line: index + 1,
      Position: `${index + 1}`,
      ShowPosition: true,
      RacingNumber: car.number,
      Retired: false,
      InPit: car.inPit,
      PitOut: false,
      Stopped: false,
      Status: this.statusWith(car, { InPit: car.inPit }),
      Sectors: UNREACHED_SECTORS.map((segments) => ({ Stopped: false, ...figure, ...segments })),
      Speeds: everyTrap(figure),
      BestLapTime: { Value: '' },
      LastLapTime: figure,
    }));
    feed.update('DriverList', driverList);
    feed.update('TimingData', { Lines: timingLines, Withheld: false });
    feed.update('TimingAppData', {
      Lines: byNumber(cars, ({ number }, index) => ({ RacingNumber: number, Line: index + 1, Stints: [] })),
    });
  }

  line(car: Car): Fields {
    return fields(fields(this.feed.read('TimingData').Lines)[car.number]);
  }

  show(car: Car, patch: object, ...path: (string | number)[]): void {
    this.feed.update('TimingData', patch, ['Lines', car.number, ...path]);
  }

  is(car: Car, condition: keyof Conditions): boolean {
    return this.conditions.get(car)?.[condition] === true;
  }

  /** The fields that show a change in a car's state. Two conditions have a `Status` bit and no field. */
  mark(car: Car, change: Conditions): object {
    const { outLap: _outLap, tookFlag: _tookFlag, ...named } = change;
    return { ...named, Status: this.statusWith(car, change) };
  }

  /** New places, with whatever else changes on each line, in one message. */
  showOrder(order: readonly Car[], extrasOf: (car: Car, index: number) => object | undefined): void {
    const rows = byNumber(order, (_car, index) => ({ Line: index + 1 }));
    const lines = byNumber(order, (car, index) => ({
      ...extrasOf(car, index),
      Line: index + 1,
      Position: `${index + 1}`,
    }));
    this.feed.update('TimingData', { Lines: lines });
    this.feed.update('DriverList', rows);
    this.feed.update('TimingAppData', { Lines: rows });
  }

  showTopThree(
    order: readonly Car[],
    figuresOf: (line: Fields) => [lap: unknown, ahead: unknown, leader: unknown],
  ): void {
    const Lines = order.slice(0, 3).map((car, index) => {
      const line = this.line(car);
      const [lap, DiffToAhead, DiffToLeader] = figuresOf(line);
      const { Value: LapTime, OverallFastest = false, PersonalFastest = false } = fields(lap);
      const figures = { LapTime, LapState: line.Status, DiffToAhead, DiffToLeader, OverallFastest, PersonalFastest };
      const Team = car.entrant.team.name;
      return { Position: `${index + 1}`, ShowPosition: true, ...namesOf(car.entrant), Team, ...figures };
    });
    this.feed.update('TopThree', { Withheld: false, Lines });
  }

  fitTyres(car: Car, compound: Compound, age: number): void {
    car.compound = compound;
    car.tyreAge = age;
    const stint = { LapFlags: 0, Compound: compound, New: `${age === 0}`, TyresNotChanged: '0' };
    this.feed.append('TimingAppData', ['Lines', car.number, 'Stints'], { ...stint, TotalLaps: age, StartLaps: age });
  }

  ageTyres(car: Car): void {
    const { Stints } = fields(fields(this.feed.read('TimingAppData').Lines)[car.number]);
    const latest = { [Object.keys(fields(Stints)).length - 1]: { TotalLaps: ++car.tyreAge } };
    this.feed.update('TimingAppData', { Lines: { [car.number]: { Stints: latest } } });
  }

  private statusWith(car: Car, change: Conditions): number {
    const conditions = { ...this.conditions.get(car), ...change };
    this.conditions.set(car, conditions);
    const bits = Object.entries(STATUS_BITS).filter(([name]) => conditions[name as keyof Conditions]);
    return bits.reduce((status, [, bit]) => status | bit, POSITION_SHOWN);
  }
}
