import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionFrame } from '../../hooks/useSessionFrame';
import { useStopTime } from '../../hooks/useStopTime';
import { FigureTable } from './FigureTable';
import { StrategyCard } from './StrategyCard';

export const PitStopsCard = memo(function PitStopsCard() {
  const { t } = useTranslation('strategy');
  const stopTime = useStopTime();
  const stops = useSessionFrame((state) => state.pitStops);
  const anyStationary = stops.some(({ stationaryS }) => stationaryS !== null);

  const columns = [
    { title: t('column.lap'), share: 4, left: true },
    { title: t('column.driver'), share: 6, left: true },
    { title: t('column.lane'), share: 9 },
    ...(anyStationary ? [{ title: t('column.stationary'), share: 8 }] : []),
  ];
  const rows = [...stops]
    .sort((one, other) => other.offsetMs - one.offsetMs)
    .map(({ driverNumber, number, lap, durationS, stationaryS }) => ({
      key: `${driverNumber}-${number}`,
      cells: [
        String(lap),
        { car: driverNumber },
        // The topic that has the standstill also has the lane time to the millisecond.
        stopTime.withUnit(durationS, stationaryS === null ? 1 : 3),
        ...(anyStationary ? [stationaryS === null ? null : stopTime.withUnit(stationaryS)] : []),
      ],
    }));

  return (
    <StrategyCard name="stops" topic="pitStops" empty={rows.length === 0} total={rows.length}>
      <FigureTable columns={columns} rows={rows} />
    </StrategyCard>
  );
});
