import { accelerationAt, GATES, PIT_LANE, type Circuit } from './Circuit';

export type Passage = 'gate' | 'pitEntry' | 'pitExit' | 'halt';
export type PassageListener = (passage: Passage, offsetMs: number) => void;

const GENTLE_BRAKING = 14;
const PIT_BRAKING = 26;
/** Lets a car with a tow, or a better one than the ideal, keep up with its speed profile. */
const POWER_MARGIN = 1.5;
const CRAWL = 3;
const SIDEWAYS_SPEED = 3;

/** The speed from which a vehicle can still slow to `speed` within `room`. */
const approach = (speed: number, room: number, braking: number): number =>
  Math.sqrt(speed ** 2 + 2 * braking * Math.max(0, room));

/** Anything that drives round the circuit. Whoever runs the session steers it through its public fields. */
export class Vehicle {
  speed = 0;
  acceleration = 0;
  /** Its share of the circuit's ideal speed. */
  pace = 1;
  speedCap = Infinity;
  stopAt: number;
  /** Where it wants to be, in metres left of the racing line. */
  aside = 0;
  inPit = false;
  /** The last gate passed. */
  gate: number;
  /** Where the start line is for the pit visit under way or coming up. */
  private pitLine: number | null = null;
  private asideNow = 0;

  /** It starts at a standstill. */
  constructor(
    readonly circuit: Circuit,
    public distance: number,
  ) {
    this.stopAt = distance;
    this.gate = Math.floor((distance / circuit.length) * GATES);
  }

  get halted(): boolean {
    return this.distance >= this.stopAt;
  }

  get pitting(): boolean {
    return this.pitLine !== null;
  }

  get point(): [x: number, y: number, z: number] {
    return this.circuit.pointAt(this.distance, this.asideNow + this.laneShare() * PIT_LANE.offset);
  }

  /** For a vehicle that starts in the lane, just after the line. */
  placeInPit(): void {
    this.pitLine = this.distance - this.circuit.withinLap(this.distance);
    this.inPit = true;
  }

  /** Takes the next pit entry that it can still make, and stops `box` metres after the line. */
  callIn(box: number): void {
    const { length } = this.circuit;
    this.pitLine = Math.ceil((this.distance - PIT_LANE.entry + PIT_LANE.ramp) / length) * length;
    this.stopAt = this.pitLine + box;
  }

  release(): void {
    this.stopAt = Infinity;
  }

  drive(fromMs: number, toMs: number, onPassage?: PassageListener): void {
    if (this.halted) return;
    const seconds = (toMs - fromMs) / 1000;
    const from = this.distance;
    const speed = this.nextSpeed(seconds);
    const to = Math.min(this.stopAt, from + ((this.speed + speed) / 2) * seconds);
    this.acceleration = (speed - this.speed) / seconds;
    this.speed = to < this.stopAt ? speed : 0;
    this.distance = to;
    const sidestep = SIDEWAYS_SPEED * seconds;
    this.asideNow += Math.max(-sidestep, Math.min(sidestep, this.aside - this.asideNow));

    const passes = (mark: number, passage: Passage): boolean => {
      if (mark <= from || mark > to) return false;
      onPassage?.(passage, Math.round(fromMs + ((mark - from) / (to - from)) * (toMs - fromMs)));
      return true;
    };
    if (passes(this.circuit.gateAt(this.gate + 1), 'gate')) this.gate++;
    passes(this.stopAt, 'halt');
    if (this.pitLine === null) return;
    if (passes(this.pitLine + PIT_LANE.entry, 'pitEntry')) this.inPit = true;
    if (passes(this.pitLine + PIT_LANE.exit, 'pitExit')) this.inPit = false;
    if (to > this.pitLine + PIT_LANE.exit + PIT_LANE.ramp) this.pitLine = null;
  }

  private nextSpeed(seconds: number): number {
    const ahead = this.distance + this.speed * seconds;
    const pitRoom = this.pitLine === null ? Infinity : this.pitLine + PIT_LANE.entry - ahead;
    const wanted = Math.min(this.circuit.speedAt(ahead) * this.pace, this.speed + this.surge() * seconds);
    return Math.min(
      wanted,
      Math.max(0, this.speedCap, this.speed - GENTLE_BRAKING * seconds),
      approach(CRAWL, this.stopAt - ahead, GENTLE_BRAKING),
      this.inPit || pitRoom > PIT_LANE.entry ? approach(PIT_LANE.speedLimit, pitRoom, PIT_BRAKING) : Infinity,
    );
  }

  private surge(): number {
    return Math.max(0, accelerationAt(this.speed)) + POWER_MARGIN;
  }

  /** 0 on the track and 1 in the lane. */
  private laneShare(): number {
    if (this.pitLine === null) return 0;
    const along = this.distance - this.pitLine;
    const outside = Math.max(0, PIT_LANE.entry - along, along - PIT_LANE.exit);
    return (1 + Math.cos(Math.min(1, outside / PIT_LANE.ramp) * Math.PI)) / 2;
  }
}
