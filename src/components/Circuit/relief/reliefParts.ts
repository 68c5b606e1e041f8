import { Vector3, type Color } from 'three';
import { toRadians, wrap } from '../../../../timing/circuit/geometry';
import { METRE } from '../../../../timing/circuit/layout';
import { palette } from '../../../styles/tokens';
import { neutralisedTone } from '../../../styles/track.styles';
import type { Circuit, RoadFlags } from '../../../types/map';
import type { ReliefFrame } from './ReliefFrame';
import { colourOf, Strokes, type Drawn, type Vertex } from './Strokes';

/** Half the road with its casing, as a share of the circuit's radius. */
export const HALF_ROAD = 0.021;
const HALF_LINE = HALF_ROAD * 0.45;
const HALF_LANE = HALF_ROAD * 0.2;
const UP = new Vector3(0, 1, 0);
const LIFT = 0.002;
const GROUND_RADIUS = 1.7;
const GRID_STEP = 100 * METRE;
const RIB_EVERY = 8;
const DASH = 40 * METRE;

const [CHALK, MIST, ASH, SKY, RULE, NIGHT, CAUTION] = (
  ['chalk', 'mist', 'ash', 'sky', 'rule', 'night', 'caution'] as const
).map((tone) => colourOf(palette[tone])) as [Color, Color, Color, Color, Color, Color, Color];

const onGround = (point: Vector3) => point.clone().setY(0);

/** A point on the road: `across` is to the driver's left, and `up` above the surface. */
type RoadPoint = (distance: number, across?: number, up?: number) => Vector3;

function roadPoints({ loop }: Circuit, frame: ReliefFrame): RoadPoint {
  return (distance, across = 0, up = 0) => {
    const heading = toRadians(loop.headingAt(distance, 10 * METRE));
    return frame
      .place(loop.pointAt(distance))
      .add({ x: -Math.sin(heading) * across, y: up, z: -Math.cos(heading) * across });
  };
}

/** A grid that fades towards the horizon. */
function groundGrid(frame: ReliefFrame): Drawn {
  const grid = new Strokes();
  const step = GRID_STEP / frame.radius;
  const count = Math.ceil(GROUND_RADIUS / step);
  const node = (column: number, row: number): Vertex => {
    const at = new Vector3(column * step, 0, row * step);
    return [at, RULE, 0.75 * Math.max(0, 1 - at.length() / GROUND_RADIUS)];
  };
  for (let column = -count; column <= count; column++) {
    for (let row = -count; row < count; row++)
      grid.add(node(column, row), node(column, row + 1), node(row, column), node(row + 1, column));
  }
  return grid.lines();
}

/** The start line's chequers under a gantry, and a bar at each sector line. */
function paintTimingLines(solid: Strokes, at: RoadPoint, { sectorLines }: Circuit, frame: ReliefFrame): void {
  const square = HALF_ROAD / 2;
  const length = square * frame.radius;
  const patch = (colour: Color, [from, to]: readonly [number, number], [left, right]: readonly [number, number]) =>
    solid.band(
      [from, to].map((distance) => [
        [at(distance, left, LIFT), colour],
        [at(distance, right, LIFT), colour],
      ]),
    );
  const panel = (colour: Color, [low, high]: readonly [number, number], [left, right]: readonly [number, number]) =>
    solid.band(
      [low, high].map((up) => [
        [at(0, left, up), colour],
        [at(0, right, up), colour],
      ]),
    );

  for (let column = -3; column < 3; column++) {
    const across = [column * square, (column + 1) * square] as const;
    for (const row of [0, 1]) {
      const colour = wrap(column + row, 2) ? CHALK : NIGHT;
      patch(colour, [(row - 1) * length, row * length], across);
      panel(colour, [(4 + row) * square, (5 + row) * square], across);
    }
  }
  for (const side of [-1, 1]) panel(CHALK, [0, 6 * square], [side * 3 * square, side * 3.3 * square]);
  for (const line of sectorLines) patch(SKY, [line - length / 3, line + length / 3], [-3 * square, 3 * square]);
}

/** Everything in the scene. It is small enough to build again when the flags change. */
export function buildRelief(circuit: Circuit, frame: ReliefFrame, flags: RoadFlags): Drawn[] {
  const { loop, length, pits } = circuit;
  const at = roadPoints(circuit, frame);
  const alert = flags.neutralised && colourOf(palette[neutralisedTone[flags.neutralised]]);
  const [solid, glass, wires] = [new Strokes(), new Strokes(), new Strokes()];

  const sections = Array.from({ length: loop.points.length + 1 }, (_, index) => {
    const distance = index * loop.spacing;
    const yellow = flags.yellows.find(({ from, to }) => wrap(distance - from, length) <= wrap(to - from, length));
    const inDashGap = flags.neutralised === 'virtualSafetyCar' && Math.floor(distance / DASH) % 2 === 1;
    return {
      distance,
      top: at(distance),
      line: yellow ? (yellow.double ? NIGHT : CAUTION) : inDashGap ? RULE : (alert ?? MIST),
      casing: yellow ? CAUTION : RULE,
      wall: yellow ? CAUTION : (alert ?? SKY),
    };
  });
  const strip = (left: number, right: number, up: number, part: 'line' | 'casing') =>
    solid.band(
      sections.map((section) => [
        [at(section.distance, left, up), section[part]],
        [at(section.distance, right, up), section[part]],
      ]),
    );
  strip(HALF_ROAD, -HALF_ROAD, 0, 'casing');
  strip(HALF_LINE, -HALF_LINE, LIFT / 2, 'line');
  paintTimingLines(solid, at, circuit, frame);

  glass.band(
    sections.map(({ top, wall }) => [
      [top, wall, 0.6],
      [onGround(top), wall, 0.1],
    ]),
  );
  sections.forEach(({ top, wall }, index) => {
    const before = sections[index - 1];
    if (before) wires.add([onGround(before.top), wall, 0.5], [onGround(top), wall, 0.5]);
    if (index % RIB_EVERY === 0) wires.add([top, wall, 0.4], [onGround(top), wall, 0.1]);
  });
  pits.lane.slice(1).forEach((point, index) => {
    const ends = [frame.place(pits.lane[index]!), frame.place(point)] as const;
    const aside = ends[1].clone().sub(ends[0]).cross(UP).setLength(HALF_LANE);
    const isGap = !circuit.pitLaneMeasured && index % 4 > 1;
    if (!isGap)
      solid.band(
        ends.map((end) => [
          [end.clone().add(aside), ASH],
          [end.clone().sub(aside), ASH],
        ]),
      );
  });

  return [groundGrid(frame), solid.surface({ solid: true }), glass.surface({ solid: false }), wires.lines()];
}
