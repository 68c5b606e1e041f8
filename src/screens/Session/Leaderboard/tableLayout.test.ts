import { describe, expect, it } from 'vitest';
import { tableLayout } from './tableLayout';

const phone = { width: 360, height: 480, rows: 22, compact: false, fontScale: 1 };
const SPEC_FIELDS = ['gap', 'interval', 'lastLap', 'sector1', 'sector2', 'sector3', 'tyre', 'stops', 'activity'];

describe.each(['race', 'practice', 'qualifying'] as const)('the %s table', (kind) => {
  it.each([1, 1.3, 2])('has every field inside 360 points at text size %s', (fontScale) => {
    const { cells } = tableLayout({ ...phone, kind, fontScale });
    expect(cells.map(({ column }) => column)).toEqual(expect.arrayContaining(SPEC_FIELDS));
    cells.forEach(({ band, left, width }, index) => {
      const next = cells[index + 1];
      expect(left + width).toBeLessThan(next?.band === band ? next.left + 1 : 360);
    });
  });

  it('takes a third band rather than ignore a large text size', () => {
    const { bandCount, scale } = tableLayout({ ...phone, kind, fontScale: 1.3 });
    expect([bandCount, scale > 1.2]).toEqual([3, true]);
  });

  it('shows every car on a desktop, in figures that grow with the screen', () => {
    const [laptop, monitor] = [
      [750, 660],
      [1130, 1190],
    ].map(([width, height]) => {
      const layout = tableLayout({ ...phone, kind, width: width!, height: height! });
      expect(layout.captionHeight + 22 * layout.rowHeight).toBeLessThanOrEqual(height!);
      return layout.scale;
    });
    expect(monitor).toBeGreaterThan(laptop! * 1.4);
  });
});
