import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewStyle } from 'react-native';
import { PULSE } from '../../styles/live.styles';

/** A view that fades out, over and over. */
export function Pulse({ style }: { style: ViewStyle }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(PULSE.opacity));
  useEffect(() => {
    const beat = Animated.loop(Animated.timing(opacity, { toValue: 0, duration: PULSE.ms, useNativeDriver: true }));
    beat.start();
    return () => beat.stop();
  }, [opacity]);
  return <Animated.View style={[style, { opacity }]} />;
}
