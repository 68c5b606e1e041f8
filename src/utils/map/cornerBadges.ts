import { gapBetween, rotate } from '../../../timing/circuit/geometry';
import { cornerName, METRE, type FlatPoint } from '../../../timing/circuit/layout';
import type { Circuit, Stage } from '../../types/map';
import { contains, isWithin, thinned } from './boxes';

export const BADGE_RADIUS = 8;

export interface CornerBadge extends FlatPoint {
  name: string;
  distance: number;
  apex: FlatPoint;
}

/** Directions from the outside of the bend, and steps away from the road, with the best first. */
const SPOTS = [0, 1, 2, 3, 4, 5]
  .flatMap((step) => Array.from({ length: 18 }, (_, index) => ({ step, turn: index * 20 - 160 })))
  .sort((a, b) => a.step * 70 + Math.abs(a.turn) - (b.step * 70 + Math.abs(b.turn)));

/** Puts each corner's number beside it, clear of the road and of the other numbers. */
export function placeCornerBadges(
  { corners, points, pits, loop }: Circuit,
  project: (point: FlatPoint) => FlatPoint,
  roadWidth: number,
  stage: Stage | null,
): CornerBadge[] {
  const clearance = roadWidth / 2 + BADGE_RADIUS + 1;
  const roads = [...thinned(points, 400), ...pits.lane].map(project);
  const badges: CornerBadge[] = [];
  for (const corner of corners) {
    const apex = project(corner);
    const [before, after] = [-1, 1].map((way) => project(loop.pointAt(corner.distance + way * 40 * METRE)));
    const outward = Math.atan2(2 * apex.y - before!.y - after!.y, 2 * apex.x - before!.x - after!.x);
    const nearby = roads.filter((point) => gapBetween(point, apex) < 2 * clearance + 40);
    const spots = SPOTS.map(({ step, turn }) => {
      const away = rotate({ x: clearance + 2 + step * 7, y: 0 }, (outward * 180) / Math.PI + turn);
      return { x: apex.x + away.x, y: apex.y + away.y };
    });
    const isFree = (spot: FlatPoint) =>
      badges.every((other) => gapBetween(other, spot) > 2 * BADGE_RADIUS + 1) &&
      nearby.every((point) => gapBetween(point, spot) > clearance) &&
      (!stage ||
        (isWithin(stage.size, spot, BADGE_RADIUS) && !stage.covered.some((box) => contains(box, spot, BADGE_RADIUS))));
    const isBesideApex = (spot: FlatPoint) =>
      nearby.every((point) => gapBetween(point, spot) > gapBetween(apex, spot) - 3);
    // A number with no room waits for a closer zoom.
    const spot = spots.find((at) => isFree(at) && isBesideApex(at)) ?? spots.find(isFree);
    if (spot) badges.push({ ...spot, apex, name: cornerName(corner), distance: corner.distance });
  }
  return badges;
}
