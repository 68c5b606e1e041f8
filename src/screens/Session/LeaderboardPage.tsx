import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoticePanel } from '../../components/NoticePanel';
import { TopicGate } from '../../components/TopicGate';
import { useSessionFrame } from '../../hooks/useSessionFrame';
import { useSize } from '../../hooks/useSize';
import { setPreferences, usePreferencesStore } from '../../store/usePreferencesStore';
import { frame } from '../../styles/frame.styles';
import type { Size } from '../../types/map';
import { ChampionshipNow } from './ChampionshipNow';
import { DriverDetail } from './DriverDetail/DriverDetail';
import { SubviewBar } from './Leaderboard/SubviewBar';
import { TableTools, TOOLS_HEIGHT } from './Leaderboard/TableTools';
import { TimingTable, useTableLayout } from './Leaderboard/TimingTable';

function Leaderboard({ width, height }: Size): ReactElement {
  const { t } = useTranslation('leaderboard');
  const empty = useSessionFrame(({ lines }) => lines.length === 0);
  const selected = usePreferencesStore(({ selectedDriver }) => selectedDriver);
  const [view, setView] = useState<'table' | 'driver' | 'championship'>('table');
  const [countFromDriver, setCountFromDriver] = useState(false);
  const layout = useTableLayout(width, height - TOOLS_HEIGHT);

  const pressRow = useCallback((selectedDriver: string) => {
    if (usePreferencesStore.getState().selectedDriver === selectedDriver) setView('driver');
    else setPreferences({ selectedDriver });
  }, []);

  if (empty) return <NoticePanel icon="hourglass-outline" title={t('empty.title')} message={t('empty.advice')} />;
  if (view !== 'table') {
    const driverNumber = view === 'driver' ? selected : null;
    return (
      <>
        <SubviewBar driverNumber={driverNumber} onClose={() => setView('table')} />
        {driverNumber === null ? <ChampionshipNow /> : <DriverDetail driverNumber={driverNumber} />}
      </>
    );
  }
  return (
    <>
      <TableTools
        narrow={layout.narrow}
        countFromDriver={countFromDriver}
        onCountFromDriver={setCountFromDriver}
        onOpen={setView}
      />
      <TimingTable layout={layout} gapsFrom={countFromDriver ? selected : null} onPressRow={pressRow} />
    </>
  );
}

export function LeaderboardPage(): ReactElement {
  const [size, measuring] = useSize();
  return (
    <View style={frame.fill} {...measuring}>
      <TopicGate topic="timing">{size.width > 0 && <Leaderboard {...size} />}</TopicGate>
    </View>
  );
}
