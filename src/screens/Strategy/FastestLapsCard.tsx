import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { fastestLaps, type FastestLap } from '../../../timing/strategy/rankings';
import { useSessionFrame } from '../../hooks/useSessionFrame';
import { formatLapTime } from '../../utils/lapTime';
import { FigureTable } from './FigureTable';
import { StrategyCard } from './StrategyCard';

export const FastestLapsCard = memo(function FastestLapsCard() {
  const { t } = useTranslation('strategy');
  // The lines change many times a second and the best laps seldom; as text, the store can tell them apart.
  const laps: FastestLap[] = JSON.parse(useSessionFrame((state) => JSON.stringify(fastestLaps(state))));
  const bestMs = laps[0]?.timeMs ?? 0;

  const columns = [
    { title: t('column.rank'), share: 4, left: true },
    { title: t('column.driver'), share: 5, left: true },
    { title: t('column.time'), share: 10 },
    { title: t('column.gap'), share: 10 },
    { title: t('column.lap'), share: 4 },
  ];
  const rows = laps.map(({ driverNumber, timeMs, lap }, index) => ({
    key: driverNumber,
    cells: [
      String(index + 1),
      { car: driverNumber },
      index === 0 ? { best: formatLapTime(timeMs) } : formatLapTime(timeMs),
      index === 0 ? null : `+${formatLapTime(timeMs - bestMs)}`,
      lap === null ? null : String(lap),
    ],
  }));

  return (
    <StrategyCard name="laps" topic="timing" empty={rows.length === 0}>
      <FigureTable columns={columns} rows={rows} />
    </StrategyCard>
  );
});
