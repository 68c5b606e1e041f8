import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnectionStore } from '../../store/useConnectionStore';
import { palette, space } from '../../styles/tokens';
import { Glyph } from '../Glyph';
import { Spinner } from '../Spinner';
import { Words } from '../Words';

/** Says why what is on screen may be out of date: the relay is out of reach, or slow. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation(['common', 'failures']);
  const offline = useConnectionStore((connection) => connection.offline);
  const slow = useConnectionStore((connection) => connection.slowCalls > 0);
  if (!offline && !slow) return null;
  if (!offline) {
    return (
      <View role="status" testID="slow-banner" style={[styles.banner, styles.slow]}>
        <Spinner />
        <Words size="caption" tone="mist">
          {t('failures:slow')}
        </Words>
      </View>
    );
  }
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
  slow: { backgroundColor: palette.lifted },
});
