import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { isQualifying, isRacing } from '../../../../timing/model/calendar';
import type { TimingLine } from '../../../../timing/model/session';
import { Card } from '../../../components/Card';
import { FigureCell } from '../../../components/FigureCell';
import { Words } from '../../../components/Words';
import { useSessionFrame, useSessionSource } from '../../../hooks/useSessionFrame';
import { useWording } from '../../../hooks/useWording';
import { detail } from '../../../styles/driverDetail.styles';
import { formatLapTime } from '../../../utils/lapTime';
import { GapTrend } from './GapTrend';
import { LapCaptions, LapRow } from './LapRow';
import { StintList } from './StintList';
import { useDriverHistory } from './useDriverHistory';

type Summary = Pick<TimingLine, 'position' | 'gridPosition' | 'bestLap' | 'partBests' | 'laps' | 'stops'>;

function useSummary(car: string): Summary | null {
  return useSessionFrame(
    useShallow(({ lines }) => {
      const line = lines.find(({ driverNumber }) => driverNumber === car);
      if (!line) return null;
      const { position, gridPosition, bestLap, partBests, laps, stops } = line;
      return { position, gridPosition, bestLap, partBests, laps, stops };
    }),
  );
}

function SummaryCard({ position, gridPosition, bestLap, partBests, laps, stops }: Summary): ReactElement {
  const { t } = useTranslation('leaderboard');
  const wording = useWording();
  const { type } = useSessionSource().header;
  const best: [string, string] = [t('column.bestLap'), formatLapTime(bestLap)];
  const cells: [caption: string, value: string][] = [[t('detail.place'), wording.ordinal(position)]];
  if (isQualifying(type)) {
    partBests.forEach((timeMs, index) => cells.push([wording.part(type, index + 1), formatLapTime(timeMs)]));
  } else if (isRacing(type)) {
    cells.push([t('detail.grid'), gridPosition ? wording.ordinal(gridPosition) : ''], best, [
      t('detail.stops'),
      `${stops}`,
    ]);
  } else {
    cells.push(best, [t('detail.laps'), `${laps}`]);
  }
  return (
    <Card style={detail.summaryCard}>
      {cells.map(([caption, value], index) => (
        <FigureCell key={caption} caption={caption} value={value || '–'} size="detail" ruled={index > 0} />
      ))}
    </Card>
  );
}

/** One driver's session so far. */
export function DriverDetail({ driverNumber }: { driverNumber: string }): ReactElement {
  const { t } = useTranslation('leaderboard');
  const racing = isRacing(useSessionSource().header.type);
  const summary = useSummary(driverNumber);
  const { laps, stints, personal, overall } = useDriverHistory(driverNumber);
  return (
    <FlatList
      testID="driver-detail"
      tabIndex={0}
      data={laps}
      keyExtractor={({ lap }) => `${lap.lap}`}
      renderItem={({ item }) => <LapRow {...item} personal={personal} overall={overall} />}
      initialNumToRender={20}
      contentContainerStyle={detail.content}
      ListHeaderComponent={
        <View style={detail.summary}>
          {summary && <SummaryCard {...summary} />}
          {summary && racing && laps.length > 0 && <GapTrend car={driverNumber} position={summary.position} />}
          {stints.length > 0 && <StintList stints={stints} />}
          {laps.length > 0 ? <LapCaptions /> : <Words tone="ash">{t('detail.noLaps')}</Words>}
        </View>
      }
    />
  );
}
