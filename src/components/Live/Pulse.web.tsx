import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { PULSE } from '../../styles/live.styles';

/** In CSS, since `Animated` would render through React at every frame of a whole session. */
export function Pulse({ style }: { style: ViewStyle }): ReactElement {
  return <View style={[style, styles.fading]} />;
}

const styles = StyleSheet.create({
  fading: {
    opacity: 0,
    animationKeyframes: [{ from: { opacity: PULSE.opacity } }],
    animationDuration: `${PULSE.ms}ms`,
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
