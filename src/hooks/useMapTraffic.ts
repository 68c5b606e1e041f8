import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CarFinder } from '../../timing/circuit/CarFinder';
import type { Timeline } from '../../timing/replay/Timeline';
import { setPreferences, usePreferencesStore } from '../store/usePreferencesStore';
import { palette } from '../styles/tokens';
import type { Circuit, MapCar, MapTraffic } from '../types/map';
import { mapCarsOf, SAFETY_CAR } from '../utils/map/mapCars';
import { lastAnswerOf, reused } from '../utils/remembered';
import { useSessionFrame, useSessionSource } from './useSessionFrame';

/** A selector that gives the same list until a car looks different. */
function carsSelector(): typeof mapCarsOf {
  let cars: readonly MapCar[] = [];
  return lastAnswerOf((lines, drivers, type) => {
    const next = mapCarsOf(lines, drivers, type).map((car, index) => reused(cars[index], car));
    if (next.length !== cars.length || next.some((car, index) => car !== cars[index])) cars = next;
    return cars;
  });
}

function fixFinder(circuit: Circuit, timeline: Timeline): MapTraffic['fixOf'] {
  const finder = new CarFinder(circuit, timeline);
  return (car, offsetMs) => {
    const fix = finder.find(car, offsetMs);
    if (fix) fix.point = circuit.pits.spread(fix.point, fix);
    return fix;
  };
}

const select = (car: string | null): void => {
  if (car !== null && car !== SAFETY_CAR) setPreferences({ selectedDriver: car });
};

/** The cars to draw, and where each is at a moment. */
export function useMapTraffic(circuit: Circuit, safetyCarOut: boolean): MapTraffic {
  const { t } = useTranslation('track');
  const { timeline, header, topics } = useSessionSource();
  const [selectCars] = useState(carsSelector);
  const drivers = useSessionFrame((state) => selectCars(state.lines, state.drivers, header.type));
  const selected = usePreferencesStore((preferences) => preferences.selectedDriver);
  const fixOf = useMemo(() => fixFinder(circuit, timeline), [circuit, timeline]);
  const published = topics.includes('positions');

  return useMemo(() => {
    const safetyCar: MapCar = {
      id: SAFETY_CAR,
      code: t('safetyCarCode'),
      name: t('flags.safetyCar'),
      colour: palette.safetyCar,
      hollow: false,
      out: false,
      garage: null,
      gridPosition: null,
      tagged: true,
    };
    const cars = [
      ...drivers.filter(({ id }) => id === selected),
      ...(safetyCarOut ? [safetyCar] : []),
      ...drivers.filter(({ id }) => id !== selected),
    ];
    return { cars: published ? cars : [], selected, select, fixOf };
  }, [drivers, selected, safetyCarOut, published, fixOf, t]);
}
