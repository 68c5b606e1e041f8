import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TopicGate } from '../../components/TopicGate';
import { setPreferences, usePreferencesStore } from '../../store/usePreferencesStore';
import { frame } from '../../styles/frame.styles';
import { DriverDetail } from './DriverDetail/DriverDetail';
import { SubviewBar } from './Leaderboard/SubviewBar';
import { TableTools, TOOLS_HEIGHT } from './Leaderboard/TableTools';
import { TimingTable, useTableLayout } from './Leaderboard/TimingTable';

function Leaderboard({ width, height }: { width: number; height: number }): ReactElement {
  const selected = usePreferencesStore(({ selectedDriver }) => selectedDriver);
  const [view, setView] = useState<'table' | 'driver' | 'championship'>('table');
  const [countFromDriver, setCountFromDriver] = useState(false);
  const layout = useTableLayout(width, height - TOOLS_HEIGHT);

  const pressRow = useCallback((selectedDriver: string) => {
    if (usePreferencesStore.getState().selectedDriver === selectedDriver) setView('driver');
    else setPreferences({ selectedDriver });
  }, []);

  if (view !== 'table') {
    const driverNumber = view === 'driver' ? selected : null;
    return (
      <>
        <SubviewBar driverNumber={driverNumber} onClose={() => setView('table')} />
        {driverNumber !== null && <DriverDetail driverNumber={driverNumber} />}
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
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  return (
    <View style={frame.fill} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      <TopicGate topic="timing">{size && <Leaderboard width={size.width} height={size.height} />}</TopicGate>
    </View>
  );
}
