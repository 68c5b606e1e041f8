import type { FlatPoint } from '../../../timing/circuit/layout';
import type { Stage } from '../../types/map';

export const TAG = { width: 32, height: 15 } as const;

export interface TagAnchor extends FlatPoint {
  id: string;
  radius: number;
  tagged: boolean;
}

const ROW = TAG.height + 1;
const COLUMN = (TAG.width + 2) / 4;
const CELL = 6;
/** Costs are in points of extra distance from the car. */
const COST = { road: 22, badge: 26, moving: 14, evicting: 16, misleading: 12 };

/** Every place that a tag can take, relative to its car, nearest first. */
const SLOTS = Array.from({ length: 15 * 25 }, (_, index) => {
  const [x, y] = [((index % 25) - 12) * COLUMN, (Math.floor(index / 25) - 7) * ROW * 1.02];
  const [dx, dy] = [Math.max(0, Math.abs(x) - TAG.width / 2), Math.max(0, Math.abs(y) - TAG.height / 2)];
  return { x, y, cost: Math.hypot(dx, dy) + Math.hypot(x, y) / 8 };
}).sort((a, b) => a.cost - b.cost);

const isNear = (a: FlatPoint, x: number, y: number, across: number, down: number) =>
  Math.abs(a.x - x) < across && Math.abs(a.y - y) < down;

function isNearerAnother(x: number, y: number, own: TagAnchor, dots: readonly TagAnchor[]): boolean {
  const reach = (dot: TagAnchor) => Math.hypot(dot.x - x, dot.y - y) - dot.radius;
  const ownReach = reach(own);
  return dots.some((dot) => isNear(dot, x, y, TAG.width, 2 * TAG.height) && reach(dot) < ownReach);
}

/** Finds each car's code a place that covers no other code or car, and keeps it there while it can. */
export class TagPlacer {
  private slots = new Map<string, FlatPoint>();
  private clutter = new Uint8Array(0);
  private columns = 0;
  private stage: Stage = { size: { width: 0, height: 0 }, covered: [] };

  /** Notes what tags should rather not cover. */
  setScene(stage: Stage, road: readonly FlatPoint[], badges: readonly FlatPoint[]): void {
    this.stage = stage;
    this.columns = Math.ceil(stage.size.width / CELL);
    this.clutter = new Uint8Array(this.columns * Math.ceil(stage.size.height / CELL));
    for (const point of road) this.stamp(point, 2, COST.road);
    for (const point of badges) this.stamp(point, 6, COST.badge);
  }

  forget(): void {
    this.slots = new Map();
  }

  /** Each tag's offset from its car. Earlier anchors choose first; one with no room is left out. */
  place(anchors: readonly TagAnchor[]): ReadonlyMap<string, FlatPoint> {
    const before = this.slots;
    const waiting = anchors.filter(({ tagged }) => tagged);
    const taken: FlatPoint[] = [];
    this.slots = new Map();
    for (let anchor = waiting.shift(); anchor; anchor = waiting.shift()) {
      const held = waiting.flatMap(({ id, x, y }) => {
        const slot = before.get(id);
        return slot ? { x: x + slot.x, y: y + slot.y } : [];
      });
      const previous = before.get(anchor.id);
      let best: FlatPoint | null = null;
      let least = Infinity;
      for (const slot of SLOTS) {
        if (slot.cost >= least) break;
        const [x, y] = [anchor.x + slot.x, anchor.y + slot.y];
        let cost = slot.cost + (this.clutter[Math.floor(y / CELL) * this.columns + Math.floor(x / CELL)] ?? 0);
        if (previous && previous !== slot)
          cost += COST.moving + Math.hypot(slot.x - previous.x, slot.y - previous.y) / 8;
        if (cost >= least || !this.isFree(x, y, anchors, taken)) continue;
        if (held.some((tag) => isNear(tag, x, y, TAG.width, TAG.height))) cost += COST.evicting;
        if (isNearerAnother(x, y, anchor, anchors)) cost += COST.misleading;
        if (cost < least) [best, least] = [slot, cost];
      }
      if (!best) continue;
      this.slots.set(anchor.id, best);
      taken.push({ x: anchor.x + best.x, y: anchor.y + best.y });
    }
    return this.slots;
  }

  private isFree(x: number, y: number, dots: readonly TagAnchor[], taken: readonly FlatPoint[]): boolean {
    const [across, down] = [TAG.width / 2, TAG.height / 2];
    const { size, covered } = this.stage;
    if (x < across || y < down || x > size.width - across || y > size.height - down) return false;
    for (const tag of taken) if (isNear(tag, x, y, TAG.width + 1, ROW)) return false;
    for (const dot of dots) if (isNear(dot, x, y, across + dot.radius, down + dot.radius)) return false;
    return !covered.some((box) => isNear(box, x, y, across + box.width / 2, down + box.height / 2));
  }

  private stamp({ x, y }: FlatPoint, radius: number, cost: number): void {
    const { clutter, columns } = this;
    const cell = (value: number) => Math.round(value / CELL);
    const [across, down] = [TAG.width / 2 + radius, TAG.height / 2 + radius];
    for (let row = Math.max(0, cell(y - down)); row < cell(y + down); row++) {
      for (let column = Math.max(0, cell(x - across)); column < Math.min(columns, cell(x + across)); column++) {
        clutter[row * columns + column] = cost;
      }
    }
  }
}
