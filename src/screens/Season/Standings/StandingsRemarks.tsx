import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Stage, StandingsReport } from '../../../../timing/results/model';
import { Remark } from '../../../components/Remark';
import { season as styles } from '../../../styles/season.styles';
import { useStandingsWording } from './useStandingsWording';

/** Says what the table rests on, and what it lacks. */
export function StandingsRemarks({ report, stage }: { report: StandingsReport; stage: Stage }): ReactElement {
  const { t } = useTranslation('standings');
  const words = useStandingsWording();
  const isLatest = stage === report.history.stages.at(-1);
  const endsSeason = stage.toCome?.driver === 0 && stage.basis === 'provisional';
  const remarks = [
    endsSeason ? t('remarks.finale') : t(`basis.${stage.basis}.remark`),
    stage.complete && isLatest && !report.complete && t('remarks.mayBeBehind'),
    stage.complete && !stage.everyRaceKnown && t('remarks.someWins'),
    report.missing.length > 0 &&
      t('remarks.missing', { count: report.missing.length, list: report.missing.map(words.event).join(', ') }),
  ];
  return (
    <View testID="standings-remarks" style={styles.tightStack}>
      {remarks.map((text) => text && <Remark key={text} text={text} />)}
    </View>
  );
}
