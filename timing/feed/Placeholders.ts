import type { SampleFrame } from '../model/events';

const MAX_PLACEHOLDERS = 1000;

/** One small integer for a point. No circuit is 6.5 km across, which is where two would get the same. */
const pointOf = (reading: number[]): number => ((reading[0] ?? 0) << 16) | ((reading[1] ?? 0) & 0xffff);

/** Since 2026 the feed parks every car that it has lost at one made-up point, as it used to at 0,0,0. */
export class Placeholders {
  private readonly points = new Set<number>();

  /** Removes such readings from the frame. */
  strip(frame: SampleFrame): void {
    const readings = Object.values(frame[1]);
    const points = readings.map(pointOf);
    const fixes = points.map((point, index) => {
      if (this.points.has(point)) return false;
      // Two cars may touch, but three never stand on the same tenth of a metre.
      const second = points.indexOf(point, index + 1);
      if (second < 0 || !points.includes(point, second + 1) || this.points.size >= MAX_PLACEHOLDERS) return true;
      this.points.add(point);
      return false;
    });
    if (!fixes.includes(false)) return;
    const kept: SampleFrame[1] = {};
    Object.keys(frame[1]).forEach((car, index) => fixes[index] && (kept[car] = readings[index] as number[]));
    frame[1] = kept;
  }
}
