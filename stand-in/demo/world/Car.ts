import type { Circuit } from './Circuit';
import type { Entrant } from './entryList';
import { Vehicle } from './Vehicle';

export type Compound = 'SOFT' | 'MEDIUM' | 'HARD' | 'INTERMEDIATE';

/** The metres after the line at which an entrant stops in the pit lane. */
export const boxOf = ({ team }: Entrant): number => 25 + team.garage * 18;

export class Car extends Vehicle {
  readonly number: string;
  drs: 'closed' | 'armed' | 'open' = 'closed';
  engine: 'running' | 'off' | 'dead' = 'off';
  compound: Compound = 'SOFT';
  tyreAge = 0;
  brokenDown = false;

  constructor(
    readonly entrant: Entrant,
    /** How much slower than the ideal car it is this weekend, as a share of lap time. */
    readonly deficit: number,
    circuit: Circuit,
    distance: number,
  ) {
    super(circuit, distance);
    this.number = entrant.number;
  }

  /** As race control writes it. */
  get label(): string {
    return `${this.number} (${this.entrant.code})`;
  }

  comeIn(): void {
    this.callIn(boxOf(this.entrant));
  }

  /** Rolls to a stop beside the track. */
  breakDown(): void {
    this.brokenDown = true;
    this.speedCap = 18;
    this.stopAt = this.distance + 260;
    this.aside = -11;
    this.drs = 'closed';
  }
}
