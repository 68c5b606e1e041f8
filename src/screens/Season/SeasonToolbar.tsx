import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { FIRST_YEAR, type SeasonId } from '../../../timing/model/calendar';
import { IconAction } from '../../components/IconAction';
import { Picker } from '../../components/Picker';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { setPreferences, usePreferencesStore } from '../../store/usePreferencesStore';
import { season as styles } from '../../styles/season.styles';

interface Props {
  year: SeasonId;
  onYear: (year: SeasonId) => void;
  refreshing: boolean;
  onRefresh: () => void;
}

export function SeasonToolbar({ year, onYear, refreshing, onRefresh }: Props): ReactElement {
  const { t } = useTranslation(['season', 'common']);
  const hideResults = usePreferencesStore((preferences) => preferences.hideResults);
  const thisYear = new Date().getFullYear();
  const lastYear = year === thisYear + 1 ? year : thisYear;
  const years = Array.from({ length: lastYear - FIRST_YEAR + 1 }, (_, back) => lastYear - back);
  const options = (['demo', ...years] as const).map((value) => ({
    value,
    label: value === 'demo' ? t('common:demo') : String(value),
    testID: `year-${value}`,
  }));

  return (
    <View style={styles.toolbar}>
      <View>
        <Picker<SeasonId> testID="year-picker" label={t('year')} options={options} value={year} onChange={onYear} />
      </View>
      <View style={styles.grow} />
      <Touch
        role="switch"
        aria-checked={hideResults}
        testID="hide-results"
        onPress={() => setPreferences({ hideResults: !hideResults })}
        style={styles.switch}
      >
        <Words size="caption" tone="mist" style={styles.shrink}>
          {t('hideResults')}
        </Words>
        <View style={[styles.switchTrack, hideResults && styles.switchTrackOn]}>
          <View style={[styles.switchThumb, hideResults && styles.switchThumbOn]} />
        </View>
      </Touch>
      {/* Browsers have no pull-to-refresh of ours. */}
      {Platform.OS === 'web' && (
        <IconAction testID="refresh" icon="refresh" label={t('refresh')} disabled={refreshing} onPress={onRefresh} />
      )}
    </View>
  );
}
