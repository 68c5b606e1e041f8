import type { Bend, Layout } from './layouts';

export interface Waypoint {
  x: number;
  y: number;
  /** The direction of travel, in radians. */
  heading: number;
  /** Infinity on a straight. */
  radius: number;
}

/** A straight or an arc, and the waypoint at any distance along it. */
interface Piece {
  length: number;
  at(along: number): Waypoint;
}

function straight(from: Pick<Waypoint, 'x' | 'y'>, to: Pick<Waypoint, 'x' | 'y'>): Piece {
  const heading = Math.atan2(to.y - from.y, to.x - from.x);
  return {
    length: Math.hypot(to.x - from.x, to.y - from.y),
    at: (along) => ({
      x: from.x + along * Math.cos(heading),
      y: from.y + along * Math.sin(heading),
      heading,
      radius: Infinity,
    }),
  };
}

/** The arc that rounds off a bend, tangent to the straights on both sides. */
function arc([fromX, fromY]: Bend, [x, y, radius]: Bend, [toX, toY]: Bend): Piece {
  const entry = Math.atan2(y - fromY, x - fromX);
  const exit = Math.atan2(toY - y, toX - x);
  const turn = Math.atan2(Math.sin(exit - entry), Math.cos(exit - entry));
  const setBack = radius * Math.tan(Math.abs(turn) / 2);
  const arm = Math.sign(turn) * radius;
  const centreX = x - setBack * Math.cos(entry) - arm * Math.sin(entry);
  const centreY = y - setBack * Math.sin(entry) + arm * Math.cos(entry);
  return {
    length: Math.abs(turn) * radius,
    at(along) {
      const heading = entry + along / arm;
      return { x: centreX + arm * Math.sin(heading), y: centreY - arm * Math.cos(heading), heading, radius };
    },
  };
}

/** One lap as evenly spaced waypoints, and how far round it each corner's apex lies. */
export function traceOutline(
  { bends }: Layout,
  count: number,
): { waypoints: Waypoint[]; length: number; apexes: number[] } {
  const line: Bend = [0, 0, 0];
  const pieces: Piece[] = [];
  const apexes: number[] = [];
  let length = 0;
  let end = { x: 0, y: 0 };
  const lay = (piece: Piece): void => {
    pieces.push(piece);
    length += piece.length;
    end = piece.at(piece.length);
  };
  bends.forEach((bend, index) => {
    const corner = arc(bends[index - 1] ?? line, bend, bends[index + 1] ?? line);
    lay(straight(end, corner.at(0)));
    apexes.push(length + corner.length / 2);
    lay(corner);
  });
  lay(straight(end, { x: 0, y: 0 }));

  const waypoints: Waypoint[] = [];
  let along = 0;
  for (const piece of pieces) {
    for (; along < piece.length && waypoints.length < count; along += length / count) waypoints.push(piece.at(along));
    along -= piece.length;
  }
  return { waypoints, length, apexes };
}
