import { clamp } from '../../../timing/circuit/geometry';
import type { FlatPoint } from '../../../timing/circuit/layout';

/** `x` and `y` are shares of the pane, so that the view survives a change of size. */
export interface Viewport extends FlatPoint {
  zoom: number;
}

export const WHOLE_MAP: Viewport = { zoom: 1, x: 0, y: 0 };
const MOST_ZOOM = 10;

/** Once zoomed, the map's edge can be pulled towards the middle of the pane, but never past it. */
export function dragged({ zoom, x, y }: Viewport, dx: number, dy: number): Viewport {
  const slack = Math.min(0.4, zoom - 1);
  const held = (value: number) => clamp(value, 1 - zoom - slack, slack);
  return { zoom, x: held(x + dx), y: held(y + dy) };
}

/** Keeps what is under `focus` there. */
export function zoomed(from: Viewport, factor: number, focus: FlatPoint): Viewport {
  const zoom = clamp(from.zoom * factor, 1, MOST_ZOOM);
  const growth = zoom / from.zoom - 1;
  return dragged({ ...from, zoom }, (from.x - focus.x) * growth, (from.y - focus.y) * growth);
}
