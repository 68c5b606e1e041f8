import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { palette, space } from '../styles/tokens';
import { Pulse } from './Live/Pulse';
import { Words } from './Words';

/** White, so that red stays a flag. */
export function OnAirMark(): ReactElement {
  const { t } = useTranslation();
  const still = useReducedMotion();
  return (
    <View style={styles.row}>
      {!still && <Pulse style={styles.halo} />}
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
