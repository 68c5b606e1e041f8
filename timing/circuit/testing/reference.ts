import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { hasSharedData, SHARED_DATA } from '../../testing/sharedData';
import { METRE, type CircuitLayout, type FlatPoint } from '../layout';

const FOLDER = join(SHARED_DATA, 'reference/circuits');

export function readReference(circuitKey: number) {
  const file = JSON.parse(readFileSync(join(FOLDER, `${circuitKey}.json`), 'utf8').trim());
  return { ...file, outline: file.x.map((x, index) => ({ x, y: file.y[index], z: 0 })) };
}

export const referenceKeys = hasSharedData ? readdirSync(FOLDER).map((file) => parseInt(file)) : [];

export const metresApart = (a: FlatPoint, b: FlatPoint) => Math.hypot(a.x - b.x, a.y - b.y) / METRE;

/** Worked out apart from the builder's own geometry, so that a fault there cannot hide itself. */
export function metresFromLine(point: FlatPoint, line: FlatPoint[]) {
  let least = Infinity;
  line.forEach((to, index) => {
    const from = line.at(index - 1)!;
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
    const share = Math.max(0, Math.min(1, along));
    least = Math.min(least, (point.x - from.x - dx * share) ** 2 + (point.y - from.y - dy * share) ** 2);
  });
  return Math.sqrt(least) / METRE;
}

export const furthestApart = (a: FlatPoint[], b: FlatPoint[]) =>
  Math.max(...a.map((point) => metresFromLine(point, b)), ...b.map((point) => metresFromLine(point, a)));

const lapMetres = (line: FlatPoint[]) => line.reduce((sum, to, index) => sum + metresApart(line.at(index - 1)!, to), 0);

/** In metres, and the length in per cent. */
export function errorsAgainstReference(layout: CircuitLayout, reference = readReference(layout.circuitKey)) {
  const cornerErrors = reference.corners.map(({ number, letter = '', trackPosition }) => {
    const corner = layout.corners.find((ours) => ours.number === number && ours.letter === letter);
    return corner ? metresApart(corner, trackPosition) : Infinity;
  });
  return {
    line: furthestApart(layout.points, reference.outline),
    length: Math.abs(lapMetres(layout.points) / lapMetres(reference.outline) - 1) * 100,
    start: metresApart(layout.points[0], reference.outline[0]),
    corner: Math.max(...cornerErrors),
  };
}
