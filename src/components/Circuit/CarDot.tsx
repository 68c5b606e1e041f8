import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../styles/tokens';
import type { MapCar } from '../../types/map';
import { SAFETY_CAR } from '../../utils/map/mapCars';
import { TAG } from '../../utils/map/TagPlacer';
import { Figure } from '../Figure';
import type { CarPainter } from './CarPainter';
import { Sprite } from './Sprite';
import { Tether } from './Tether';

interface Props {
  car: MapCar;
  painter: CarPainter;
  size: number;
  selected: boolean;
  onSelect: (car: string) => void;
}

/** A car's dot, its code and the line between them. They move as one, which takes a single write a frame. */
export const CarDot = memo(function CarDot({ car, painter, size, selected, onSelect }: Props): ReactElement {
  const { id, colour } = car;
  const isSafetyCar = id === SAFETY_CAR;
  const fill = selected ? palette.sky : isSafetyCar ? colour : null;
  const tint = car.out ? palette.ash : colour;
  const square = { width: size, height: size };
  return (
    <Sprite
      ref={painter.cars.refOf(id)}
      {...square}
      restless
      testID={isSafetyCar ? 'safety-car' : `car-${id}`}
      accessible
      role="option"
      aria-label={`${car.code}, ${car.name}`}
      aria-selected={selected}
      onAccessibilityTap={() => onSelect(id)}
      style={{ zIndex: selected ? 4 : isSafetyCar ? 3 : car.tagged && !car.out ? 2 : 1 }}
    >
      <View aria-hidden style={styles.centre}>
        <Tether ref={painter.tethers.refOf(id)} colour={fill ?? tint} />
        <Sprite
          ref={painter.dots.refOf(id)}
          {...square}
          style={[styles.dot, selected && styles.halo, isSafetyCar && styles.square, { backgroundColor: colour }]}
        >
          {car.hollow && <View style={styles.hollow} />}
        </Sprite>
        <Sprite ref={painter.greys.refOf(id)} testID="greyed" {...square} style={styles.grey} />
        <Sprite
          ref={painter.tags.refOf(id)}
          {...TAG}
          testID={`tag-${id}`}
          style={[styles.tag, { borderLeftColor: tint, backgroundColor: fill ?? palette.lifted }]}
        >
          <Figure bold allowFontScaling={false} tone={fill ? 'night' : car.out ? 'ash' : 'chalk'} style={styles.code}>
            {car.code}
          </Figure>
        </Sprite>
      </View>
    </Sprite>
  );
});

const ring = { borderRadius: radii.sheet, borderWidth: 1.5 };
const styles = StyleSheet.create({
  centre: { position: 'absolute', left: '50%', top: '50%' },
  dot: { ...ring, borderColor: palette.chalk, boxShadow: `0 0 0 1px ${palette.night}` },
  halo: { boxShadow: `0 0 0 3px ${palette.night}, 0 0 0 5px ${palette.sky}` },
  square: { borderRadius: 2 },
  hollow: { position: 'absolute', inset: '30%', borderRadius: radii.sheet, backgroundColor: palette.night },
  grey: { ...ring, borderColor: palette.ash, backgroundColor: palette.rule },
  tag: { alignItems: 'center', justifyContent: 'center', borderRadius: 3, borderLeftWidth: 3 },
  code: { fontSize: 11, lineHeight: TAG.height },
});
