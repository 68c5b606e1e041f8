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

const HALO = 5;

/** A car's three moving parts: its dot, its code, and the line between them. */
export const CarDot = memo(function CarDot({ car, painter, size, selected, onSelect }: Props): ReactElement {
  const { id, colour } = car;
  const isSafetyCar = id === SAFETY_CAR;
  const fill = selected ? palette.sky : isSafetyCar ? colour : null;
  const tint = car.out ? palette.ash : colour;
  return (
    <>
      <Tether ref={painter.tethers.refOf(id)} colour={fill ?? tint} />
      <Sprite
        ref={painter.dots.refOf(id)}
        width={size}
        height={size}
        testID={isSafetyCar ? 'safety-car' : `car-${id}`}
        accessible
        role="option"
        aria-label={car.name}
        aria-selected={selected}
        onAccessibilityTap={() => onSelect(id)}
        style={{ zIndex: selected ? 5 : isSafetyCar ? 4 : car.tagged && !car.out ? 2 : 1 }}
      >
        {selected && <View style={[styles.round, styles.halo]} />}
        <View style={[styles.round, styles.ring, isSafetyCar && styles.square, { backgroundColor: colour }]} />
        <View style={styles.centre}>
          <Sprite ref={painter.greys.refOf(id)} testID="greyed" width={size} height={size} style={styles.grey} />
        </View>
        {car.hollow && <View style={[styles.round, styles.hollow]} />}
      </Sprite>
      <Sprite
        ref={painter.tags.refOf(id)}
        {...TAG}
        aria-hidden
        testID={`tag-${id}`}
        style={[styles.tag, { borderLeftColor: tint }, fill !== null && { backgroundColor: fill, zIndex: 6 }]}
      >
        <Figure bold allowFontScaling={false} tone={fill ? 'night' : car.out ? 'ash' : 'chalk'} style={styles.code}>
          {car.code}
        </Figure>
      </Sprite>
    </>
  );
});

const styles = StyleSheet.create({
  round: { position: 'absolute', inset: 0, borderRadius: radii.sheet },
  ring: { borderWidth: 1.5, borderColor: palette.chalk, boxShadow: `0 0 0 1px ${palette.night}` },
  square: { borderRadius: 2 },
  halo: {
    inset: -HALO,
    borderWidth: 2,
    borderColor: palette.sky,
    backgroundColor: `${palette.night}99`,
    pointerEvents: 'none',
  },
  hollow: { inset: '34%', backgroundColor: palette.night },
  centre: { position: 'absolute', left: '50%', top: '50%' },
  grey: { borderRadius: radii.sheet, borderWidth: 1.5, borderColor: palette.ash, backgroundColor: palette.rule },
  tag: {
    zIndex: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    borderLeftWidth: 3,
    backgroundColor: palette.lifted,
  },
  code: { fontSize: 11, lineHeight: TAG.height },
});
