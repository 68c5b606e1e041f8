import { describe, expect, it } from 'vitest';
import { tableLayout } from './tableLayout';

const phone = { width: 360, height: 480, rows: 22, compact: false, fontScale: 1 };
const SPEC_FIELDS = ['gap', 'interval', 'lastLap', 'sector1', 'sector2', 'sector3', 'tyre', 'stops', 'activity'];

describe.each(['race', 'practice', 'qualifying'] as const)('the %s table', (kind) => {
  it.each([1, 1.3, 2])('has every field inside 360 points at text size %s', (fontScale) => {
    const { bands } = tableLayout({ ...phone, kind, fontScale });
    expect(bands.flat().map(({ column }) => column)).toEqual(expect.arrayContaining(SPEC_FIELDS));
    for (const band of bands) expect(band.reduce((sum, { width }) => sum + width, 0)).toBeLessThan(330);
  });

  it('takes a third band rather than ignore a large text size', () => {
    const { bands, scale } = tableLayout({ ...phone, kind, fontScale: 1.3 });
    expect([bands.length, scale > 1.2]).toEqual([3, true]);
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
