import { PixelRatio, Platform } from 'react-native';
import { tableLayout } from '../screens/Session/Leaderboard/tableLayout';
import { tableStyles } from './leaderboard.styles';

/** In pixels. Android rounds the type size up, and then each character's width to the nearest pixel. */
const characterWidth = (pixels) => (Platform.OS === 'android' ? Math.round(0.6 * Math.ceil(pixels)) : 0.6 * pixels);

test.each([2, 2.625, 2.75, 3, 3.5])('every figure fits its column at %d pixels to the point', (density) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
  const overflowing = [];
  for (let width = 320; width <= 480; width++) {
    const styles = tableStyles(
      tableLayout({ kind: 'race', width, height: 520, rows: 20, compact: false, fontScale: 1 }),
    );
    for (const [column, shape, text] of [
      ['sector1', styles.figure, '29.746'],
      ['lastLap', styles.lapTime, '1:29.746'],
      ['gap', styles.figure, '+12.345'],
      ['gap', { ...styles.figure, ...styles.squeezed('gap', '+112.345') }, '+112.345'],
    ]) {
      const padding = (shape.paddingLeft ?? shape.paddingHorizontal) + shape.paddingHorizontal;
      const room = Math.floor((styles.boxes[column].width - padding) * density);
      if (text.length * characterWidth(shape.fontSize * density) > room) overflowing.push(`${text} at ${width}`);
    }
  }
  expect(overflowing).toEqual([]);
});
