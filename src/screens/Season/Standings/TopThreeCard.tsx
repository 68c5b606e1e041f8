import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { standingsAfter } from '../../../../timing/results/standings';
import { Card } from '../../../components/Card';
import { Glyph } from '../../../components/Glyph';
import { Touch } from '../../../components/Touch';
import { Words } from '../../../components/Words';
import type { StandingsQuery } from '../../../hooks/useSeason';
import { usePreferencesStore } from '../../../store/usePreferencesStore';
import { season as styles } from '../../../styles/season.styles';
import { TopThree } from '../TopThree';
import { useStandingsWording } from './useStandingsWording';

interface Props {
  query: StandingsQuery;
  onOpen: () => void;
}

/** The top of the drivers' table, for a screen too narrow to have it beside the calendar. */
export function TopThreeCard({ query: { data, lastYear }, onOpen }: Props): ReactElement | null {
  const { t } = useTranslation('standings');
  const words = useStandingsWording();
  const hideResults = usePreferencesStore((preferences) => preferences.hideResults);
  const stage = data?.history.stages.at(-1);
  if (!data || !stage?.complete || hideResults) return null;
  const leaders = standingsAfter(data.history, data.history.stages.length - 1, 'driver').slice(0, 3);

  return (
    <Card testID="leaders" style={styles.flushCard}>
      <Touch onPress={onOpen} style={styles.cardBody}>
        <View style={styles.row}>
          <View style={styles.grow}>
            <Words size="caption" tone="ash" caps bold>
              {lastYear === null ? t('leaders') : t('lastSeason', { year: lastYear })}
            </Words>
            <Words size="caption" tone="mist">{`${words.after(stage)} · ${t(`basis.${stage.basis}.label`)}`}</Words>
          </View>
          <Glyph name="chevron-forward" tone="lime" />
        </View>
        <TopThree drivers={leaders.map((row) => ({ ...row, code: row.id, fullName: row.name }))} />
      </Touch>
    </Card>
  );
}
