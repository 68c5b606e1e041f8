import type { Random } from '../Random';
import type { Car, Compound } from '../world/Car';

/** What a compound costs when new and with each lap, as a share of lap time. */
const TYRE_COST: Record<Compound, [fresh: number, perLap: number]> = {
  SOFT: [0, 0.0011],
  MEDIUM: [0.005, 0.0006],
  HARD: [0.009, 0.00035],
  INTERMEDIATE: [0.09, 0.0005],
};
const RACE_TRIM_COST = 0.02;
const FULL_TANK_COST = 0.03;
/** The seconds behind a rival at which its wake stops a quicker car from closing. */
const WAKE_S = 0.45;
const DRS_RANGE_S = 1;
const ATTACK_LENGTH = 850;
/** Nobody is held up in the scramble to the first corners. */
const OPENING_GATES = 4;

/** The share of lap time lost to tyres. `wetness` runs from 0 to 1. */
export function tyreCost({ compound, tyreAge }: Car, wetness: number): number {
  const [fresh, perLap] = TYRE_COST[compound];
  return fresh + perLap * tyreAge + wetness * (compound === 'INTERMEDIATE' ? 0.03 : 0.24);
}

/** How one driver races: pace in clear air, following in a rival's wake, and passing with DRS. */
export class Racecraft {
  private clearPace = 0.95;
  private attackUntil = -Infinity;
  private inZone = false;

  constructor(
    private readonly car: Car,
    private readonly random: Random,
  ) {}

  /** Called at each gate. `fuel` runs from 1 down to 0. */
  findPace(fuel: number, wetness: number): void {
    const { car } = this;
    const scatter = this.random.jitter(car.gate < OPENING_GATES ? 0.07 : 0.012 + 0.02 * wetness);
    this.clearPace = 1 / (1 + RACE_TRIM_COST + car.deficit + FULL_TANK_COST * fuel + tyreCost(car, wetness) + scatter);
  }

  /** `rival` drives the car one place ahead. */
  steer(rival: Racecraft | undefined, drsEnabled: boolean): void {
    const { car } = this;
    const gapS = rival && !rival.car.inPit ? (rival.car.distance - car.distance) / Math.max(car.speed, 1) : Infinity;
    const close = gapS > 0 && gapS < DRS_RANGE_S;
    const inZone = (close || car.drs === 'open') && car.circuit.inDrsZone(car.distance);
    if (rival && inZone && !this.inZone) this.considerAttack(rival, drsEnabled);
    this.inZone = inZone;
    car.drs = !drsEnabled || car.pitting || !(close || inZone) ? 'closed' : inZone ? 'open' : 'armed';
    car.speedCap = Infinity;

    if (car.distance < this.attackUntil) {
      car.pace = this.clearPace * 1.075;
      return;
    }
    const heldUp = rival && close && car.gate >= OPENING_GATES && rival.car.speedCap === Infinity;
    const inWake = heldUp ? rival.car.pace * (1 + (gapS - WAKE_S) * 0.12) : Infinity;
    // A car that is far slower, on the wrong tyres say, is simply driven round.
    car.pace = inWake < this.clearPace * 0.92 ? this.clearPace : Math.min(this.clearPace, inWake);
  }

  private considerAttack(rival: Racecraft, drsEnabled: boolean): void {
    const edge = rival.car.deficit + tyreCost(rival.car, 0) - this.car.deficit - tyreCost(this.car, 0);
    const likelihood = Math.max(0.01, edge * (drsEnabled ? 36 : 18));
    if (this.random.chance(likelihood)) this.attackUntil = this.car.distance + ATTACK_LENGTH;
  }
}
