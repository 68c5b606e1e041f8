import type { Car } from '../world/Car';

export interface BestFlags {
  OverallFastest: boolean;
  PersonalFastest: boolean;
}

export const NO_BEST: BestFlags = { OverallFastest: false, PersonalFastest: false };

/** Each car's lowest value of one measure, such as a sector's time. */
export class Bests {
  holder: Car | undefined;
  private readonly values = new Map<Car, number>();

  record(car: Car, value: number): BestFlags {
    if (value >= (this.values.get(car) ?? Infinity)) return NO_BEST;
    const OverallFastest = !this.holder || value < (this.values.get(this.holder) ?? Infinity);
    this.values.set(car, value);
    if (OverallFastest) this.holder = car;
    return { OverallFastest, PersonalFastest: true };
  }

  forget(car: Car): void {
    this.values.delete(car);
    this.holder = this.ranking()[0]?.[0];
  }

  ranking(): [Car, number][] {
    return [...this.values].sort(([, a], [, b]) => a - b);
  }
}

/** The bests of many measures, by name. */
export class BestsBook {
  private readonly measures = new Map<string | number, Bests>();

  of(measure: string | number): Bests {
    const bests = this.measures.get(measure) ?? new Bests();
    this.measures.set(measure, bests);
    return bests;
  }
}
