import type { Layout } from './layouts';
import { traceOutline } from './outline';

/** Distances are in metres from the start line and run on from lap to lap. Speeds are in metres a second. */

export const MINI_SECTORS = [7, 9, 8] as const;
/** The timing loops of a lap: one at the end of each mini-sector. */
export const GATES = MINI_SECTORS[0] + MINI_SECTORS[1] + MINI_SECTORS[2];

/** The lane runs beside the main straight. Its ramps lead from and to the track. */
export const PIT_LANE = { entry: -140, exit: 260, ramp: 110, offset: 20, speedLimit: 80 / 3.6 } as const;

const STEPS = 1200;
const TOP_SPEED = 92;
const MARSHAL_SECTOR_LENGTH = 280;
const DRS_ZONE_LENGTH = 620;

/** Downforce adds grip with speed, so wide corners are flat out. */
const cornerSpeed = (radius: number): number =>
  Math.min(TOP_SPEED, Math.sqrt(19 / Math.max(1 / radius - 0.0052, 1e-6)));
export const accelerationAt = (speed: number): number => Math.min(12, 21 * (1 - speed / TOP_SPEED));
const brakingAt = (speed: number): number => 16 + 0.0045 * speed ** 2;

/** The fastest that a car can go at each step: no faster than the corner, the engine and the brakes allow. */
function speedProfile(radii: number[], step: number): number[] {
  const speeds = radii.map(cornerSpeed);
  const limit = (gainAt: (speed: number) => number): void => {
    let speed = TOP_SPEED;
    for (let index = 0; index < 2 * STEPS; index++) {
      speed = Math.min(speeds[index % STEPS] ?? 0, Math.sqrt(speed ** 2 + 2 * gainAt(speed) * step));
      speeds[index % STEPS] = speed;
    }
    speeds.reverse();
  };
  limit(accelerationAt);
  limit(brakingAt);
  return speeds;
}

export class Circuit {
  readonly length: number;
  readonly idealLapMs: number;
  /** The gate with the highest speed, from 1. */
  readonly speedTrap: number;
  private readonly speeds: number[];
  private readonly xs: number[];
  private readonly ys: number[];
  private readonly apexes: number[];
  private readonly drsZoneEnds: number[];

  constructor(private readonly layout: Layout) {
    const { waypoints, length, apexes } = traceOutline(layout, STEPS);
    const step = length / STEPS;
    const radii = waypoints.map(({ radius }) => radius);
    const turn = (layout.headingDegrees * Math.PI) / 180;
    this.length = length;
    this.apexes = apexes;
    this.xs = waypoints.map(({ x, y }) => x * Math.cos(turn) - y * Math.sin(turn));
    this.ys = waypoints.map(({ x, y }) => x * Math.sin(turn) + y * Math.cos(turn));
    this.speeds = speedProfile(radii, step);
    this.idealLapMs = this.speeds.reduce((sum, speed) => sum + (1000 * step) / speed, 0);

    const gateSpeeds = Array.from({ length: GATES - 1 }, (_, gate) => this.speedAt(this.gateAt(gate + 1)));
    this.speedTrap = gateSpeeds.indexOf(Math.max(...gateSpeeds)) + 1;
    const straights = apexes.map((apex, index) => ({ apex, run: this.withinLap(apex - (apexes.at(index - 1) ?? 0)) }));
    const longest = straights.sort((a, b) => b.run - a.run).slice(0, 2);
    this.drsZoneEnds = longest.map(({ apex }) => apex - 120);
  }

  withinLap(distance: number): number {
    return distance - Math.floor(distance / this.length) * this.length;
  }

  /** Gates are counted on from lap to lap, like distances. */
  gateAt(gate: number): number {
    return (gate * this.length) / GATES;
  }

  speedAt(distance: number): number {
    return this.sample(this.speeds, distance);
  }

  /** The point `aside` metres to the left of the racing line. */
  pointAt(distance: number, aside: number): [x: number, y: number, z: number] {
    const x = this.sample(this.xs, distance);
    const y = this.sample(this.ys, distance);
    const forwardX = this.sample(this.xs, distance + 1) - x;
    const forwardY = this.sample(this.ys, distance + 1) - y;
    const z = this.sample(this.layout.heights, distance, (share) => (1 - Math.cos(share * Math.PI)) / 2);
    return [x - aside * forwardY, y + aside * forwardX, z];
  }

  inDrsZone(distance: number): boolean {
    return this.drsZoneEnds.some((end) => this.withinLap(end - distance) < DRS_ZONE_LENGTH);
  }

  /** The number of the corner last passed. */
  turnAt(distance: number): number {
    return this.apexes.findLastIndex((apex) => apex <= this.withinLap(distance)) + 1 || this.apexes.length;
  }

  marshalSectorAt(distance: number): number {
    const sectors = Math.round(this.length / MARSHAL_SECTOR_LENGTH);
    return Math.floor((this.withinLap(distance) / this.length) * sectors) + 1;
  }

  /** Reads between the entries of a table that spans one lap. */
  private sample(table: readonly number[], distance: number, ease?: (share: number) => number): number {
    const place = (this.withinLap(distance) / this.length) * table.length;
    const index = Math.floor(place);
    const from = table[index % table.length] ?? 0;
    const to = table[(index + 1) % table.length] ?? 0;
    return from + (to - from) * (ease ? ease(place - index) : place - index);
  }
}
