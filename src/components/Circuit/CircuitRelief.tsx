import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFrames } from '../../hooks/useFrames';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { track } from '../../styles/track.styles';
import type { CircuitViewProps } from '../../types/map';
import { CarLayer, useCarPainter } from './CarLayer';
import { MapButton } from './MapButton';
import { MapSurface } from './MapSurface';
import { ReliefCorners } from './relief/ReliefCorners';
import { ReliefDirector } from './relief/ReliefDirector';

/** The 3D view of one circuit; give it a new key for another. */
export default function CircuitRelief({ circuit, stage, traffic, flags }: CircuitViewProps): ReactElement {
  const { t } = useTranslation('track');
  const { showBoundary } = useErrorBoundary();
  const painter = useCarPainter();
  const reducedMotion = useReducedMotion();
  const [director] = useState(() => new ReliefDirector(circuit));
  const [wantsToFollow, setWantsToFollow] = useState(false);
  const selectedCar = traffic.cars.find(({ id }) => id === traffic.selected);
  const followed = wantsToFollow ? selectedCar : undefined;
  const { orbit } = director;

  const redraw = useFrames(
    useCallback(
      (offsetMs) => {
        const fix = followed && traffic.fixOf(followed, offsetMs);
        if (fix) director.follow(fix, !reducedMotion);
        painter.draw(circuit, director.draw(stage, flags), traffic, offsetMs);
      },
      [director, painter, circuit, stage, traffic, flags, followed, reducedMotion],
    ),
  );
  useEffect(() => () => director.detach(), [director]);

  const attach = (gl: ExpoWebGLRenderingContext) => {
    try {
      director.attach(gl);
      redraw();
    } catch (error) {
      showBoundary(error);
    }
  };
  // Browsers can take a context away. expo-gl reports it there only, and leaves it out of its types.
  const webEvents: object = { onContextLost: () => director.detach() };
  const steer = (change: () => void) => {
    change();
    redraw();
  };
  const reset = () => {
    setWantsToFollow(false);
    steer(() => orbit.reset());
  };
  const follow = () => {
    setWantsToFollow(true);
    orbit.startFollowing();
  };

  return (
    <>
      <MapSurface
        testID="map-3d"
        draggable
        onDrag={(dx, dy) => steer(() => orbit.turn(dx, dy))}
        onSecondDrag={(_dx, dy) => steer(() => orbit.turn(0, dy))}
        onZoom={(factor, at) => steer(() => orbit.zoomBy(factor, followed ? null : at))}
        onTap={(at) => traffic.select(painter.carAt(at))}
        onDoubleTap={reset}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <GLView
            style={StyleSheet.absoluteFill}
            onContextCreate={attach}
            {...webEvents}
            onLayout={() => steer(() => director.invalidate())}
          />
          <ReliefCorners corners={circuit.corners} director={director} />
        </View>
        <CarLayer painter={painter} traffic={traffic} size={stage.size} />
      </MapSurface>
      <View style={track.viewButtons}>
        {selectedCar && (
          <MapButton
            testID="map-follow"
            icon="locate-outline"
            label={t('follow', { driver: selectedCar.name })}
            on={wantsToFollow}
            onPress={wantsToFollow ? reset : follow}
          />
        )}
        <MapButton testID="map-reset" icon="contract-outline" label={t('resetView')} onPress={reset} />
      </View>
    </>
  );
}
