import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { clamp } from '../../../timing/circuit/geometry';
import { METRE, type FlatPoint } from '../../../timing/circuit/layout';
import { useFrames } from '../../hooks/useFrames';
import { playhead } from '../../services/playhead';
import { track } from '../../styles/track.styles';
import type { CircuitViewProps, Lens } from '../../types/map';
import { placeCornerBadges } from '../../utils/map/cornerBadges';
import { steadyFitter, toScreen } from '../../utils/map/fitCircuit';
import { dragged, WHOLE_MAP, zoomed } from '../../utils/map/viewport';
import { CarLayer, useCarPainter } from './CarLayer';
import { FlatRoad } from './FlatRoad';
import { MapButton } from './MapButton';
import { MapSurface } from './MapSurface';

const BUTTON_ZOOM = 3;

export function CircuitFlat({ circuit, stage, traffic, flags }: CircuitViewProps): ReactElement {
  const { t } = useTranslation('track');
  const { size } = stage;
  const painter = useCarPainter();
  const [viewport, setViewport] = useState(WHOLE_MAP);
  const { zoom } = viewport;
  const [panX, panY] = [viewport.x * size.width, viewport.y * size.height];

  const fitTo = useMemo(() => steadyFitter(circuit), [circuit]);
  const whole = useMemo(() => fitTo(stage), [fitTo, stage]);
  const road = useMemo(() => {
    const fit = { ...whole, scale: whole.scale * zoom, x: whole.x * zoom, y: whole.y * zoom };
    const width = clamp(7 + 14 * METRE * fit.scale, 9, 30);
    return {
      fit,
      width,
      badges: placeCornerBadges(circuit, (point) => toScreen(fit, point), width, zoom === 1 ? stage : null),
    };
  }, [circuit, stage, whole, zoom]);
  const lens = useMemo((): Lens => {
    const panned = ({ x, y }: FlatPoint) => ({ x: x + panX, y: y + panY, scale: 1 });
    return { ...stage, project: (point) => panned(toScreen(road.fit, point)), badges: road.badges.map(panned) };
  }, [stage, road, panX, panY]);
  useFrames(
    useCallback((offsetMs) => painter.draw(circuit, lens, traffic, offsetMs), [painter, circuit, lens, traffic]),
  );

  const drag = (dx: number, dy: number) => setViewport((from) => dragged(from, dx / size.width, dy / size.height));
  const zoomAt = (factor: number, { x, y }: FlatPoint) =>
    setViewport((from) => zoomed(from, factor, { x: x / size.width, y: y / size.height }));
  const reset = () => setViewport(WHOLE_MAP);
  const zoomToAction = () => {
    const car = traffic.cars.find(({ id }) => id === traffic.selected);
    const { x, y } = toScreen(whole, (car && traffic.fixOf(car, playhead.offsetMs)?.point) ?? circuit.loop.pointAt(0));
    zoomAt(BUTTON_ZOOM, { x, y });
    drag(size.width / 2 - x, size.height / 2 - y);
  };

  return (
    <>
      <MapSurface
        testID="map-2d"
        draggable={zoom > 1}
        onDrag={drag}
        onSecondDrag={drag}
        onZoom={zoomAt}
        onTap={(at) => traffic.select(painter.carAt(at))}
        onDoubleTap={reset}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={size.width} height={size.height}>
            <G transform={`translate(${panX} ${panY})`}>
              <FlatRoad circuit={circuit} flags={flags} {...road} />
            </G>
          </Svg>
        </View>
        <CarLayer painter={painter} traffic={traffic} size={size} />
      </MapSurface>
      <View style={track.viewButtons}>
        {zoom > 1 ? (
          <MapButton testID="map-reset" icon="contract-outline" label={t('resetView')} onPress={reset} />
        ) : (
          <MapButton testID="map-zoom" icon="search-outline" label={t('zoomIn')} onPress={zoomToAction} />
        )}
      </View>
    </>
  );
}
