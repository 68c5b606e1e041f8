import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Compound, Lap, TimeStatus } from '../../../../timing/model/session';
import { Figure } from '../../../components/Figure';
import { TyreMark } from '../../../components/TyreMark';
import { Words } from '../../../components/Words';
import { detail } from '../../../styles/driverDetail.styles';
import { timeColours } from '../../../styles/leaderboard.styles';
import { formatLapTime, formatSectorTime } from '../../../utils/lapTime';

const SECTORS = [0, 1, 2] as const;

/** The best times so far: the lap, then each sector. */
export type Bests = readonly (number | null)[];

export function LapCaptions(): ReactElement {
  const { t } = useTranslation('leaderboard');
  const columns = [
    ['detail.lap', detail.narrowCell],
    ['detail.time', detail.timeCell],
    ['column.sector1', detail.sectorCell],
    ['column.sector2', detail.sectorCell],
    ['column.sector3', detail.sectorCell],
    ['column.tyre', detail.narrowCell],
    ['detail.place', detail.narrowCell],
  ] as const;
  return (
    <View style={detail.lapCaptions}>
      {columns.map(([key, style]) => (
        <View key={key} style={style}>
          <Words size="caption" tone="ash" numberOfLines={1}>
            {t(key)}
          </Words>
        </View>
      ))}
    </View>
  );
}

interface Props {
  lap: Lap;
  compound: Compound;
  deleted: boolean;
  personal: Bests;
  overall: Bests;
}

export const LapRow = memo(function LapRow({ lap, compound, deleted, personal, overall }: Props): ReactElement {
  const { t } = useTranslation('leaderboard');
  const statusOf = (timeMs: number | null, index: number): TimeStatus =>
    timeMs === null
      ? 'none'
      : timeMs === overall[index]
        ? 'overallBest'
        : timeMs === personal[index]
          ? 'personalBest'
          : 'normal';
  const time = formatLapTime(lap.timeMs);
  return (
    <View accessible testID={`driver-lap-${lap.lap}`} style={detail.lapRow}>
      <View style={detail.narrowCell}>
        <Figure tone="ash">{lap.lap}</Figure>
      </View>
      <View
        style={detail.timeCell}
        aria-label={deleted ? t('detail.deleted', { time }) : undefined}
        role={deleted ? 'note' : undefined}
      >
        <Figure
          bold={!lap.pitted}
          tone={deleted || lap.pitted ? 'ash' : 'chalk'}
          style={[detail.time, deleted ? detail.deleted : timeColours[statusOf(lap.timeMs, 0)]]}
        >
          {time || '–'}
        </Figure>
      </View>
      {SECTORS.map((sector) => (
        <View key={sector} style={detail.sectorCell}>
          <Figure
            size="caption"
            tone="mist"
            style={[detail.time, timeColours[statusOf(lap.sectors[sector], sector + 1)]]}
          >
            {formatSectorTime(lap.sectors[sector]) || '–'}
          </Figure>
        </View>
      ))}
      <View style={detail.narrowCell}>
        <TyreMark compound={compound} />
      </View>
      <View style={detail.narrowCell}>
        <Figure tone="mist">{lap.position}</Figure>
      </View>
    </View>
  );
});
