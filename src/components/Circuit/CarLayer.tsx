import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { MapTraffic, Size } from '../../types/map';
import { CarDot } from './CarDot';
import { CarPainter, dotSize } from './CarPainter';

/** Phones have no `listbox` role. */
const LIST_ROLE = Platform.select({ web: 'listbox', default: 'list' }) as 'list';

export function useCarPainter(): CarPainter {
  const reducedMotion = useReducedMotion();
  return useMemo(() => new CarPainter(reducedMotion), [reducedMotion]);
}

interface Props {
  painter: CarPainter;
  traffic: MapTraffic;
  size: Size;
}

export function CarLayer({ painter, traffic: { cars, selected, select }, size }: Props): ReactElement | null {
  const { t } = useTranslation('track');
  if (cars.length === 0) return null;
  // The last cars get the furthest codes, whose lines should pass under the nearer ones.
  const backToFront = [...cars].reverse();
  return (
    <View role={LIST_ROLE} aria-label={t('cars')} style={StyleSheet.absoluteFill}>
      {backToFront.map((car) => (
        <CarDot
          key={car.id}
          car={car}
          painter={painter}
          size={dotSize(size, car.id === selected)}
          selected={car.id === selected}
          onSelect={select}
        />
      ))}
    </View>
  );
}
