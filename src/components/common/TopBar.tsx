import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, space, TOUCH_TARGET } from '../../styles/tokens';
import { IconAction } from '../IconAction';
import { Words } from '../Words';

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  withSettings?: boolean;
  /** Sits between the title, which then moves to the left, and the settings button. */
  children?: ReactNode;
}

export function TopBar({ title, subtitle, onBack, withSettings, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {!children && (
        <View style={styles.side}>
          {onBack && <IconAction icon="chevron-back" label={t('back')} testID="go-back" onPress={onBack} />}
        </View>
      )}
      <View style={[styles.titles, children ? styles.leading : styles.centred]}>
        <Words role="heading" size={subtitle ? 'body' : 'heading'} bold numberOfLines={1} style={styles.line}>
          {title}
        </Words>
        {subtitle !== undefined && (
          <Words size="caption" tone="ash" numberOfLines={1} style={styles.line}>
            {subtitle}
          </Words>
        )}
      </View>
      {children}
      <View style={styles.side}>
        {withSettings && (
          <IconAction
            icon="settings-outline"
            label={t('settings')}
            testID="open-settings"
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
    backgroundColor: palette.night,
  },
  side: { width: TOUCH_TARGET },
  titles: { flex: 1 },
  centred: { alignItems: 'center' },
  leading: { paddingLeft: space.md },
  line: { maxWidth: '100%' },
});
