import { fields } from '../../../timing/feed/values';
import type { Board } from '../wire/Board';
import type { Feed } from '../wire/Feed';
import { gapText } from '../wire/format';
import type { Car } from '../world/Car';
import { GATES } from '../world/Circuit';

/** Gaps are sent at every second gate, which is about as often as the real feed sends them. */
const GAP_EVERY_GATES = 2;

/** A race's order and gaps, from the moments at which the cars pass the gates. */
export class RunningOrder {
  readonly cars: Car[];
  /** When each car passed each gate since the start. */
  private readonly passes = new Map<Car, number[]>();
  private readonly intervals = new Map<Car, number>();

  constructor(
    private readonly feed: Feed,
    private readonly board: Board,
    grid: readonly Car[],
  ) {
    this.cars = [...grid];
    for (const car of grid) this.passes.set(car, []);
  }

  /** Returns whether the car gained a place. */
  pass(car: Car, leadersLap: number): boolean {
    const { cars } = this;
    const gates = this.passesOf(car).push(this.feed.nowMs);
    const was = cars.indexOf(car);
    const place = cars.findIndex((other) => other === car || this.passesOf(other).length < gates);
    if (place < was) {
      cars.splice(place, 0, ...cars.splice(was, 1));
      // The cars that were passed have no gap to this one until they reach the gate too.
      this.board.showOrder(cars, (_other, index) => {
        if (index === place) return this.gaps(car, leadersLap);
        if (index !== place + 1) return undefined;
        return { IntervalToPositionAhead: { Value: '' }, ...(place === 0 && { GapToLeader: '' }) };
      });
    } else if (gates % GAP_EVERY_GATES === 0) this.showGaps(car, leadersLap);
    return place < was;
  }

  showGaps(car: Car, leadersLap: number): void {
    this.board.show(car, this.gaps(car, leadersLap));
  }

  showTopThree(): void {
    this.board.showTopThree(this.cars, (line) => [
      line.LastLapTime,
      fields(line.IntervalToPositionAhead).Value,
      line.GapToLeader,
    ]);
  }

  private passesOf(car: Car): number[] {
    return this.passes.get(car) ?? [];
  }

  private gaps(car: Car, leadersLap: number): object {
    const [leader] = this.cars;
    const ahead = this.cars[this.cars.indexOf(car) - 1];
    if (!leader || !ahead) {
      const count = `LAP ${leadersLap}`;
      return { GapToLeader: count, IntervalToPositionAhead: { Value: count, Catching: false } };
    }
    const intervalMs = this.msBehind(car, ahead);
    const Catching = intervalMs < (this.intervals.get(car) ?? 0);
    this.intervals.set(car, intervalMs);
    return { GapToLeader: this.gap(car, leader), IntervalToPositionAhead: { Value: this.gap(car, ahead), Catching } };
  }

  private msBehind(car: Car, other: Car): number {
    const gate = this.passesOf(car).length - 1;
    return (this.passesOf(car)[gate] ?? 0) - (this.passesOf(other)[gate] ?? 0);
  }

  private gap(car: Car, other: Car): string {
    const laps = Math.floor((this.passesOf(other).length - this.passesOf(car).length) / GATES);
    if (laps > 0) return `${laps}L`;
    const behindMs = this.msBehind(car, other);
    // It was still in front at its last gate.
    return behindMs < 0 ? '' : gapText(behindMs);
  }
}
