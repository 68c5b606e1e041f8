import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { rankSectors } from '../../../timing/strategy/rankings';
import { useSessionFrame } from '../../hooks/useSessionFrame';
import { formatLapTime } from '../../utils/lapTime';
import { FigureTable } from './FigureTable';
import { StrategyCard } from './StrategyCard';

export const BestSectorsCard = memo(function BestSectorsCard() {
  const { t } = useTranslation('strategy');
  const { ranked, fastest } = rankSectors(useSessionFrame((state) => state.bestSectors));

  const columns = [
    { title: t('column.driver'), share: 5, left: true },
    ...fastest.map((_, index) => ({ title: t('column.sector', { number: index + 1 }), share: 9 })),
  ];
  const rows = ranked.map(({ driverNumber, sectors }) => ({
    key: driverNumber,
    cells: [
      { car: driverNumber },
      ...sectors.map((timeMs, index) =>
        timeMs === fastest[index] ? { best: formatLapTime(timeMs) } : formatLapTime(timeMs) || null,
      ),
    ],
  }));

  return (
    <StrategyCard name="sectors" topic="timing" empty={rows.length === 0}>
      <FigureTable columns={columns} rows={rows} />
    </StrategyCard>
  );
});
