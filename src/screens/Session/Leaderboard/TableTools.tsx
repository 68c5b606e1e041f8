import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph, type GlyphName } from '../../../components/Glyph';
import { IconAction } from '../../../components/IconAction';
import { Touch } from '../../../components/Touch';
import { Words } from '../../../components/Words';
import { useSessionFrame } from '../../../hooks/useSessionFrame';
import { setPreferences, usePreferencesStore } from '../../../store/usePreferencesStore';
import { palette, radii, space, TOUCH_TARGET } from '../../../styles/tokens';

export const TOOLS_HEIGHT = TOUCH_TARGET;

interface ToggleProps {
  icon: GlyphName;
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  testID: string;
}

function Toggle({ icon, label, on, onChange, testID }: ToggleProps): ReactElement {
  return (
    <Touch
      role="switch"
      aria-checked={on}
      aria-label={label}
      testID={testID}
      onPress={() => onChange(!on)}
      style={styles.toggle}
    >
      <View style={[styles.thumb, on && styles.on]}>
        <Glyph name={icon} size={20} tone={on ? 'night' : 'chalk'} />
      </View>
    </Touch>
  );
}

interface Props {
  narrow: boolean;
  countFromDriver: boolean;
  onCountFromDriver: (on: boolean) => void;
  onOpen: (view: 'driver' | 'championship') => void;
}

export const TableTools = memo(function TableTools({
  narrow,
  countFromDriver,
  onCountFromDriver,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation('leaderboard');
  const selected = usePreferencesStore(({ selectedDriver }) => selectedDriver);
  const compact = usePreferencesStore(({ compactRows }) => compactRows);
  const driver = useSessionFrame(({ drivers }) => drivers[selected ?? '']);
  const hasChampionship = useSessionFrame(({ championship }) => championship !== null);
  return (
    <View style={styles.bar}>
      {driver ? (
        <>
          <Touch testID="open-driver-detail" onPress={() => onOpen('driver')} style={styles.driver}>
            <Words bold numberOfLines={1} style={styles.name}>
              {driver.fullName}
            </Words>
            <Words tone="sky">{t('tools.details')}</Words>
            <Glyph name="chevron-forward" size={16} tone="sky" />
          </Touch>
          <View style={styles.spacer} />
          <Toggle
            testID="gaps-from-driver"
            icon="swap-vertical"
            label={t('tools.gapsFrom', { name: driver.fullName })}
            on={countFromDriver}
            onChange={onCountFromDriver}
          />
        </>
      ) : (
        <Words tone="ash" numberOfLines={1} style={styles.hint}>
          {t('tools.hint')}
        </Words>
      )}
      {narrow && (
        <Toggle
          testID="compact-rows"
          icon="reorder-four"
          label={t('tools.compact')}
          on={compact}
          onChange={(compactRows) => setPreferences({ compactRows })}
        />
      )}
      {hasChampionship && (
        <IconAction
          testID="open-championship"
          icon="trophy-outline"
          label={t('tools.championship')}
          onPress={() => onOpen('championship')}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { height: TOOLS_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  driver: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.button,
  },
  name: { flexShrink: 1, marginRight: space.sm },
  hint: { flex: 1, paddingHorizontal: space.sm },
  spacer: { flexGrow: 1 },
  toggle: { alignItems: 'center', justifyContent: 'center', borderRadius: TOUCH_TARGET / 2 },
  thumb: { padding: 5, borderRadius: radii.button },
  on: { backgroundColor: palette.sky },
});
