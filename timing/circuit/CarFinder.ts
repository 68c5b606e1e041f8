import type { Timeline } from '../replay/Timeline';
import { gapBetween, wrapSigned } from './geometry';
import { METRE, type CircuitLayout, type FlatPoint, type Point } from './layout';
import type { Loop, Place } from './Loop';

/** What the timing knows of a car's place, for when the position feed says nothing. */
export interface Whereabouts {
  id: string;
  /** How far down the pit lane its garage is, from 0 to 1; null unless it is in the pits. */
  garage: number | null;
  /** Null once it has completed a lap. */
  gridPosition: number | null;
}

/** Where a car is to be drawn. */
export interface CarFix extends Place {
  point: Point;
  presence: number;
  offTrack: boolean;
}

const ON_ITS_ROAD = 40 * METRE;
const SEARCH = 30 * METRE;
/** No run-off area or paddock is this far from the road: such a fix is wrong. */
const FAR_OFF = 250 * METRE;
const PARKED_PRESENCE = 0.6;
const GRID_SLOT = 8 * METRE;
/** How long after lights out a feed that hides the grid takes to pick the cars up. */
const GETAWAY_MS = 12_000;

/** Finds each car on a circuit, cheaply enough to ask at every frame. */
export class CarFinder {
  private readonly last = new Map<string, { point: FlatPoint; place: Place }>();

  constructor(
    private readonly circuit: Pick<CircuitLayout, 'pitLane'> & { loop: Loop },
    private readonly timeline: Timeline,
  ) {}

  find({ id, garage, gridPosition }: Whereabouts, offsetMs: number): CarFix | null {
    const { loop, pitLane } = this.circuit;
    const sent = this.timeline.positionAt(id, offsetMs);
    // From 2026 the feed hides a car that is in the pits or on the grid.
    const inGarage = garage === null ? undefined : pitLane[Math.floor(garage * pitLane.length)];
    const point = sent ?? inGarage ?? (gridPosition === null ? null : this.fromGrid(id, gridPosition, offsetMs));
    if (!point) return null;
    const { distance, offset } = this.locate(id, point);
    if (offset > FAR_OFF) return null;
    return {
      // The road's height, since each session measures its own from a different base.
      point: { x: point.x, y: point.y, z: loop.pointAt(distance).z },
      distance,
      offset,
      presence: sent?.presence ?? (inGarage ? PARKED_PRESENCE : 1),
      offTrack: sent?.status === 'OffTrack',
    };
  }

  /** A car at a standstill before the start is in its slot, and then speeds up along the road to its first fix. */
  private fromGrid(car: string, gridPosition: number, offsetMs: number): Point | null {
    const { timeline } = this;
    const { loop } = this.circuit;
    const slot = -gridPosition * GRID_SLOT;
    const [startMs = Infinity] =
      timeline.journal.find(([, kind, value]) => kind === 'phase' && value === 'Started') ?? [];
    if (offsetMs > startMs + GETAWAY_MS || timeline.carAt(car, Math.min(offsetMs, startMs))?.speed !== 0) return null;
    if (offsetMs <= startMs) return loop.pointAt(slot);

    const [first] = timeline.positionSamples(car, startMs, startMs + GETAWAY_MS);
    if (!first) return loop.pointAt(slot);
    if (first.offsetMs < offsetMs) return null;
    const run = wrapSigned(loop.locate(first).distance - slot, loop.length);
    return loop.pointAt(slot + run * ((offsetMs - startMs) / (first.offsetMs - startMs)) ** 2);
  }

  private locate(car: string, point: FlatPoint): Place {
    const { loop } = this.circuit;
    const last = this.last.get(car);
    const moved = last ? gapBetween(last.point, point) : Infinity;
    if (last && moved === 0) return last.place;
    const nearby = last && moved < SEARCH ? loop.locate(point, last.place.distance, SEARCH) : null;
    const place = nearby && nearby.offset < ON_ITS_ROAD ? nearby : loop.locate(point);
    this.last.set(car, { point, place });
    return place;
  }
}
