import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';
import type { History, Stage } from '../../../../timing/results/model';
import { sum } from '../../../../timing/results/points';
import { driverShares, type Standing } from '../../../../timing/results/standings';
import { ShareBar } from '../../../components/EntrantLine';
import { Figure } from '../../../components/Figure';
import { Remark } from '../../../components/Remark';
import { Words } from '../../../components/Words';
import { useWording } from '../../../hooks/useWording';
import { season } from '../../../styles/season.styles';
import { table } from '../../../styles/standings.styles';
import { StageResult } from './StageResult';
import { useStandingsWording } from './useStandingsWording';

const PERCENT = { style: 'percent' } as const;

interface Props {
  row: Standing;
  stages: Stage[];
  drivers: History['drivers'];
}

function DriverShares({ row, stages, drivers }: Props): ReactElement {
  const { t } = useTranslation('standings');
  const wording = useWording();
  const words = useStandingsWording();
  const shares = driverShares(stages, row.id).map(({ driverId, points }) => ({
    name: drivers[driverId]?.fullName ?? driverId,
    points,
  }));
  const unexplained = row.points - sum(shares.map(({ points }) => points));
  if (unexplained > 0) shares.push({ name: t('detail.unread'), points: unexplained });
  const total = sum(shares.map(({ points }) => points)) || 1;

  return (
    <View testID="driver-shares" style={season.tightStack}>
      <Words role="heading" size="caption" tone="ash" caps bold>
        {t('detail.shares')}
      </Words>
      {shares.map(({ name, points }) => (
        <View key={name} accessible style={table.outing}>
          <View style={season.grow}>
            <Words>{name}</Words>
            <ShareBar share={points / total} colour={row.teamColour} />
          </View>
          <Figure size="caption" tone="mist" style={table.cell}>
            {wording.number(points / total, PERCENT)}
          </Figure>
          <Figure bold style={table.cell}>
            {wording.number(points)}
          </Figure>
        </View>
      ))}
      {unexplained < 0 && <Remark text={t('detail.deducted', { points: words.signed(unexplained) })} />}
    </View>
  );
}

/** What opens under a row: its season so far, latest first. */
export function StandingDetail({ row, stages, drivers, totalCell }: Props & { totalCell: TextStyle }): ReactElement {
  const { t } = useTranslation('standings');
  return (
    <View testID="standing-detail" style={table.detail}>
      {row.kind === 'constructor' && <DriverShares row={row} stages={stages} drivers={drivers} />}
      <View>
        <Words role="heading" size="caption" tone="ash" caps bold>
          {t('detail.rounds')}
        </Words>
        {stages
          .map((stage) => <StageResult key={stage.sessionKey} row={row} stage={stage} totalCell={totalCell} />)
          .reverse()}
      </View>
    </View>
  );
}
