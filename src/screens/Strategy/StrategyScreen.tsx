import { useDeferredValue, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { isRacing } from '../../../timing/model/calendar';
import { useSessionSource } from '../../hooks/useSessionFrame';
import { useSize } from '../../hooks/useSize';
import { contentWidth, strategy as styles } from '../../styles/strategy.styles';
import { BestSectorsCard } from './BestSectorsCard';
import { FastestLapsCard } from './FastestLapsCard';
import { LapChart } from './LapChart';
import { OvertakesCard } from './OvertakesCard';
import { PitStopsCard } from './PitStopsCard';
import { StintTimeline } from './StintTimeline';

const TWO_COLUMNS_FROM = 660;

export function StrategyScreen(): ReactElement {
  const racing = isRacing(useSessionSource().header.type);
  const [{ width: paneWidth }, measuring] = useSize();
  const measured = paneWidth > 0;
  // What lies below the fold is drawn once the timeline is on screen.
  const settled = useDeferredValue(measured);
  const width = contentWidth(paneWidth);
  const columns = paneWidth >= TWO_COLUMNS_FROM;

  return (
    <ScrollView testID="strategy" tabIndex={0}>
      <View {...measuring} style={styles.page}>
        {measured && <StintTimeline width={width} racing={racing} />}
        {settled && racing && <LapChart width={width} />}
        {settled && (
          <View style={columns ? styles.columns : styles.stack}>
            <View style={[styles.stack, columns && styles.column]}>
              {racing && <PitStopsCard />}
              <FastestLapsCard />
            </View>
            <View style={[styles.stack, columns && styles.column]}>
              <BestSectorsCard />
              {racing && <OvertakesCard />}
            </View>
          </View>
        )}
      </View>
    </ScrollView>
  );
}
