import { scaleLinear } from 'd3-scale';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spanOf } from '../../../timing/circuit/geometry';
import { METRE } from '../../../timing/circuit/layout';
import { useFrames } from '../../hooks/useFrames';
import { useWording } from '../../hooks/useWording';
import { palette, radii, space } from '../../styles/tokens';
import type { CircuitViewProps, Size } from '../../types/map';
import { Sprite } from '../Circuit/Sprite';
import { SpriteSet } from '../Circuit/SpriteSet';
import { Figure } from '../Figure';
import { Words } from '../Words';
import { HeightsChart } from './HeightsChart';

const INSET = { side: space.md, top: 26, bottom: 22 };
/** A flat circuit should look flat. */
const LEAST_RISE = 5 * METRE;

/** The lap unrolled, with its climbs, its corners and each car's place on it. */
export function LapHeights({
  circuit,
  traffic,
  flags,
  size,
}: Omit<CircuitViewProps, 'stage'> & { size: Size }): ReactElement {
  const { t } = useTranslation('track');
  const wording = useWording();
  const [dots] = useState(() => new SpriteSet());
  const { width, height } = size;
  const { rise, x, y } = useMemo(() => {
    const { low, size: rise } = spanOf(circuit.points.map(({ z }) => z));
    return {
      rise,
      x: scaleLinear([0, circuit.length], [INSET.side, width - INSET.side]),
      y: scaleLinear([low, low + Math.max(rise, LEAST_RISE)], [height - INSET.bottom, INSET.top]),
    };
  }, [circuit, width, height]);

  useFrames(
    useCallback(
      (offsetMs) => {
        for (const car of traffic.cars) {
          const fix = car.tagged ? traffic.fixOf(car, offsetMs) : null;
          dots.pose(car.id, fix && { x: x(fix.distance), y: y(fix.point.z), opacity: fix.presence });
        }
      },
      [dots, traffic, x, y],
    ),
  );

  return (
    <View testID="lap-heights" style={[styles.strip, size]}>
      <HeightsChart circuit={circuit} flags={flags} x={x} y={y} width={width} height={height} />
      <View style={styles.captions}>
        <Words size="caption" tone="ash" caps maxFontSizeMultiplier={1.1}>
          {t('heights.title')}
        </Words>
        <Figure size="caption" tone="mist">
          {t('heights.rise', { metres: wording.number(rise / METRE, { maximumFractionDigits: 0 }) })}
        </Figure>
      </View>
      {traffic.cars.map(({ id, colour, out }) => {
        const selected = id === traffic.selected;
        return (
          <Sprite
            key={id}
            ref={dots.refOf(id)}
            testID={`height-${id}`}
            width={selected ? 15 : 9}
            height={selected ? 15 : 9}
            restless
            style={[styles.dot, selected && styles.selected, { backgroundColor: out ? palette.rule : colour }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden', backgroundColor: palette.panel },
  captions: {
    position: 'absolute',
    top: space.xs,
    left: INSET.side,
    right: INSET.side,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  dot: { borderRadius: radii.sheet, borderWidth: 1, borderColor: palette.chalk },
  selected: { zIndex: 1, borderWidth: 2, boxShadow: `0 0 0 2px ${palette.sky}` },
});
