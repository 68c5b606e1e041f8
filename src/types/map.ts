import type { CarFix, Whereabouts } from '../../timing/circuit/CarFinder';
import type { YellowStretch } from '../../timing/circuit/flagStretches';
import type { CircuitLayout, FlatPoint, Point } from '../../timing/circuit/layout';
import type { Loop, Place } from '../../timing/circuit/Loop';

export interface Size {
  width: number;
  height: number;
}

/** A rectangle about its centre. */
export type Box = FlatPoint & Size;

export interface Circuit extends CircuitLayout {
  loop: Loop;
  /** The pit lane and the cars in it are drawn further from the road than they are. */
  pits: { lane: Point[]; spread(point: Point, place: Place): Point };
}

/** The space that a view of the circuit has, and the parts of it that controls cover. */
export interface Stage {
  size: Size;
  covered: readonly Box[];
}

/** `scale` is 1 on a flat map, and grows towards the camera. */
export type ScreenPoint = FlatPoint & { scale: number };

/** One way of looking at the circuit. A new view is a new object. */
export interface Lens extends Stage {
  /** Null behind the camera. */
  project(point: Point): ScreenPoint | null;
  /** The corner numbers, which the cars' tags try to leave readable. */
  badges: readonly FlatPoint[];
}

export interface MapCar extends Whereabouts {
  code: string;
  name: string;
  colour: string;
  /** The second car of a team has a hollow dot. */
  hollow: boolean;
  /** Retired, stopped or knocked out. */
  out: boolean;
  /** False for a car that waits in its garage, where twenty codes would hide the road. */
  tagged: boolean;
}

export interface MapTraffic {
  /** Most important first. */
  cars: readonly MapCar[];
  selected: string | null;
  /** Null, for a tap that met no car, changes nothing. */
  select(car: string | null): void;
  fixOf(car: MapCar, offsetMs: number): CarFix | null;
}

export interface RoadFlags {
  /** Covers the whole lap. */
  neutralised: 'safetyCar' | 'virtualSafetyCar' | 'red' | null;
  yellows: readonly YellowStretch[];
}

export interface CircuitViewProps {
  circuit: Circuit;
  stage: Stage;
  traffic: MapTraffic;
  flags: RoadFlags;
}
