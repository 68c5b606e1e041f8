import { boundsOf, rotate } from '../../../timing/circuit/geometry';
import type { CircuitLayout, FlatPoint } from '../../../timing/circuit/layout';
import type { Stage } from '../../types/map';
import { contains, thinned } from './boxes';

/** Turns the feed's frame into the screen's: rotate, flip y, scale, then move the origin to `x`, `y`. */
export interface MapFit extends FlatPoint {
  rotation: number;
  scale: number;
}

/** Room for the corner numbers outside the road. */
export const MAP_MARGIN = 26;
const TURNS = [90, -15, 15, -30, 30, -45, 45, -60, 60, -75, 75];
/** Fans know a circuit one way up, so another way must draw it this much larger. */
const WORTH_TURNING = 1.15;
const WORTH_TURNING_ON_SCREEN = 1.35;
const OUTLINE_POINTS = 100;
const SHRINKS = Array.from({ length: 25 }, (_, step) => 0.97 ** step);
const NUDGES = [0, 0.5, -0.5, 1, -1];

export function toScreen({ rotation, scale, x, y }: MapFit, point: FlatPoint): FlatPoint {
  const turned = rotate(point, rotation);
  return { x: x + turned.x * scale, y: y - turned.y * scale };
}

/** The largest drawing of the circuit that stays in the pane and out from under its controls. */
export function fitCircuit(layout: CircuitLayout, stage: Stage): MapFit {
  const outline = thinned(layout.points, OUTLINE_POINTS);
  let best = fitAtRotation(outline, layout.rotation, stage, 0);
  let toBeat = best.scale * WORTH_TURNING;
  for (const turn of TURNS) {
    const fit = fitAtRotation(outline, layout.rotation + turn, stage, toBeat);
    if (fit.scale > toBeat) [best, toBeat] = [fit, fit.scale * 1.02];
  }
  return best;
}

/** Fits one circuit to a changing pane. Once on screen, the drawing keeps its angle through small changes. */
export function steadyFitter(layout: CircuitLayout): (stage: Stage) => MapFit {
  let shown: MapFit | undefined;
  return (stage) => {
    const fresh = fitCircuit(layout, stage);
    const kept = shown && fitAtRotation(thinned(layout.points, OUTLINE_POINTS), shown.rotation, stage, 0);
    return (shown = kept && kept.scale * WORTH_TURNING_ON_SCREEN > fresh.scale ? kept : fresh);
  };
}

/** Shrinks the drawing until it is clear of the controls, or no larger than `toBeat`. */
function fitAtRotation(
  outline: readonly FlatPoint[],
  rotation: number,
  { size, covered }: Stage,
  toBeat: number,
): MapFit {
  const points = outline.map((point) => toScreen({ rotation, scale: 1, x: 0, y: 0 }, point));
  const bounds = boundsOf(points);
  const [width, height] = [Math.max(1, size.width - 2 * MAP_MARGIN), Math.max(1, size.height - 2 * MAP_MARGIN)];
  const fullScale = Math.min(width / bounds.x.size, height / bounds.y.size);
  const placed = (scale: number, across: number, down: number): MapFit => ({
    rotation,
    scale,
    x: size.width / 2 - bounds.x.middle * scale + (across * (width - bounds.x.size * scale)) / 2,
    y: size.height / 2 - bounds.y.middle * scale + (down * (height - bounds.y.size * scale)) / 2,
  });
  const isClear = ({ scale, x, y }: MapFit) =>
    points.every((point) => {
      const onScreen = { x: x + point.x * scale, y: y + point.y * scale };
      return !covered.some((box) => contains(box, onScreen, MAP_MARGIN / 2));
    });

  for (const shrink of SHRINKS) {
    if (fullScale * shrink <= toBeat) break;
    const fit = NUDGES.flatMap((across) => NUDGES.map((down) => placed(fullScale * shrink, across, down))).find(
      isClear,
    );
    if (fit) return fit;
  }
  return placed(fullScale * SHRINKS.at(-1)!, 0, 0);
}
