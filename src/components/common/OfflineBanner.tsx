import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnectionStore } from '../../store/useConnectionStore';
import { palette, space } from '../../styles/tokens';
import { Glyph } from '../Glyph';
import { Words } from '../Words';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const offline = useConnectionStore((connection) => connection.offline);
  if (!offline) return null;
  return (
    <View role="alert" testID="offline-banner" style={styles.banner}>
      <Glyph name="cloud-offline-outline" size={14} tone="night" />
      <Words size="caption" tone="night" bold>
        {t('offline')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: 2,
    backgroundColor: palette.mist,
  },
});
