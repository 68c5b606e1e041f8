import { findFeatures } from './features';
import { fitLine } from './fitLine';
import type { LapSource } from './lapSource';
import { traceCleanLaps } from './lapTraces';
import type { CircuitLayout, Point } from './layout';
import { tracePitLane } from './pitLane';
import { findSectorLines, findStartLine } from './timingLines';

/** Heights keep more digits, since the 3D view multiplies them. */
const roundPoint = ({ x, y, z }: Point): Point => ({ x: Math.round(x), y: Math.round(y), z: Math.round(z * 20) / 20 });

/** Draws a circuit from the laps of one session. Null where they are too few or too rough to trust. */
export async function buildCircuit(circuitKey: number, source: LapSource): Promise<CircuitLayout | null> {
  const fitted = await fitLine(await traceCleanLaps(source));
  if (!fitted) return null;
  const features = findFeatures(circuitKey, fitted.loop, findStartLine(fitted.loop, fitted.traces));
  const loop = fitted.loop.startingAt(features.start);
  const { pitLane, pitLaneMeasured } = await tracePitLane(loop, source);
  return {
    circuitKey,
    points: loop.points.map(roundPoint),
    corners: features.corners.map(({ number, letter, distance }) => {
      const { x, y } = roundPoint(loop.pointAt(distance));
      return { number, letter, x, y, distance: Math.round(distance) };
    }),
    rotation: features.rotation,
    length: Math.round(loop.length),
    estimated: features.estimated,
    sectorLines: findSectorLines(loop, fitted.traces).map(Math.round),
    marshalSectors: features.marshalSectors.map(Math.round),
    pitLane: pitLane.map(roundPoint),
    pitLaneMeasured,
    borrowed: false,
  };
}
