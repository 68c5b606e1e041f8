import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { standingsAfter } from '../../../../timing/results/standings';
import { Card } from '../../../components/Card';
import { FigureCell } from '../../../components/FigureCell';
import { Glyph } from '../../../components/Glyph';
import { Touch } from '../../../components/Touch';
import { Words } from '../../../components/Words';
import type { StandingsQuery } from '../../../hooks/useSeason';
import { useWording } from '../../../hooks/useWording';
import { usePreferencesStore } from '../../../store/usePreferencesStore';
import { season as styles } from '../../../styles/season.styles';
import { LastSeasonLink } from './LastSeasonLink';
import { useStandingsWording } from './useStandingsWording';

interface Props {
  query: StandingsQuery;
  onOpen: () => void;
  onYear: (year: number) => void;
}

/** The top of the drivers' table, for a screen too narrow to have it beside the calendar. */
export function LeadersCard({ query: { data, lastYear }, onOpen, onYear }: Props): ReactElement {
  const { t } = useTranslation('standings');
  const wording = useWording();
  const words = useStandingsWording();
  const hideResults = usePreferencesStore((preferences) => preferences.hideResults);
  const stage = data?.history.stages.at(-1);
  const leaders =
    data && stage ? standingsAfter(data.history, data.history.stages.length - 1, 'driver').slice(0, 3) : [];

  return (
    <>
      {stage?.complete && !hideResults && (
        <Card testID="leaders" style={styles.flushCard}>
          <Touch onPress={onOpen} style={styles.cardBody}>
            <View style={styles.row}>
              <View style={styles.grow}>
                <Words size="caption" tone="ash" caps bold>
                  {lastYear === null ? t('leaders') : t('lastSeason', { year: lastYear })}
                </Words>
                <Words tone="mist">{`${words.after(stage)} · ${t(`basis.${stage.basis}.label`)}`}</Words>
              </View>
              <Glyph name="chevron-forward" tone="lime" />
            </View>
            <View style={styles.cells}>
              {leaders.map(({ id, position, points }) => (
                <FigureCell
                  key={id}
                  ruled={position > 1}
                  caption={`${position} · ${id}`}
                  value={wording.number(points)}
                />
              ))}
            </View>
          </Touch>
        </Card>
      )}
      {lastYear !== null && <LastSeasonLink year={lastYear} onYear={onYear} />}
    </>
  );
}
