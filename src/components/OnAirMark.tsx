import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { palette, space } from '../styles/tokens';
import { Words } from './Words';

/** White, so that red stays a flag. */
export function OnAirMark(): ReactElement {
  const { t } = useTranslation();
  const [pulse] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const beat = Animated.loop(
      Animated.timing(pulse, { toValue: 1, duration: 1400, useNativeDriver: Platform.OS !== 'web' }),
    );
    let mounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => mounted && !still && beat.start());
    return () => {
      mounted = false;
      beat.stop();
    };
  }, [pulse]);

  return (
    <View style={styles.row}>
      <Animated.View
        style={[styles.halo, { opacity: pulse.interpolate({ inputRange: [0, 1], outputRange: [0.4, 0] }) }]}
      />
      <View style={styles.dot} />
      <Words size="caption" bold caps>
        {t('live')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  halo: { position: 'absolute', width: 14, height: 14, borderRadius: 7, backgroundColor: palette.chalk },
  dot: { width: 8, height: 8, marginLeft: 3, borderRadius: 4, backgroundColor: palette.chalk },
});
