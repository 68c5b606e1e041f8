import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionFrame } from '../../hooks/useSessionFrame';
import { FigureTable } from './FigureTable';
import { StrategyCard } from './StrategyCard';

export const OvertakesCard = memo(function OvertakesCard() {
  const { t } = useTranslation('strategy');
  const overtakes = useSessionFrame((state) => state.overtakes);

  const columns = [
    { title: t('column.lap'), share: 4, left: true },
    { title: t('column.driver'), share: 8, left: true },
    { title: t('column.passed'), share: 8, left: true },
    { title: t('column.place'), share: 7 },
  ];
  // They are logged as each is confirmed, which is not always the order in which they were made.
  const rows = [...overtakes]
    .sort((one, other) => other.offsetMs - one.offsetMs)
    .map(({ lap, byDriver, onDriver, newPosition, offsetMs }) => ({
      key: `${offsetMs} ${byDriver} ${onDriver}`,
      cells: [String(lap), { car: byDriver }, { car: onDriver }, t('place', { place: newPosition })],
    }));

  return (
    <StrategyCard name="overtakes" topic="timing" empty={rows.length === 0} total={rows.length}>
      <FigureTable columns={columns} rows={rows} />
    </StrategyCard>
  );
});
