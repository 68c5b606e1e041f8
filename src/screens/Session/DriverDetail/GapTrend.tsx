import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { gapHistory } from '../../../../timing/leaderboard/gaps';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { Glyph } from '../../../components/Glyph';
import { Words } from '../../../components/Words';
import { useSessionFrame } from '../../../hooks/useSessionFrame';
import { detail } from '../../../styles/driverDetail.styles';

const LAPS_SHOWN = 5;

function Rival({ car, place, side }: { car: string; place: number; side: 'ahead' | 'behind' }): ReactElement | null {
  const { t } = useTranslation('leaderboard');
  const rival = useSessionFrame(({ lines, drivers }) => drivers[lines[place - 1]?.driverNumber ?? '']);
  const laps = useSessionFrame((state) => state.laps);
  const history = useMemo(() => (rival ? gapHistory(laps, car, rival.number, LAPS_SHOWN) : []), [laps, car, rival]);
  if (!rival) return null;
  const gaps = history.map(({ lap, ms }) => ({ lap, seconds: ((side === 'ahead' ? -ms : ms) / 1000).toFixed(1) }));
  return (
    <View testID={`gap-trend-${side}`} style={detail.line}>
      <Glyph name={side === 'ahead' ? 'arrow-up' : 'arrow-down'} size={16} tone="ash" />
      <View style={detail.rival}>
        <Words size="caption" tone="ash">
          {t(`detail.${side}`)}
        </Words>
        <Figure bold>{rival.code}</Figure>
      </View>
      {gaps.map(({ lap, seconds }, index) => (
        <View key={lap} accessible style={detail.grow}>
          <Figure size="caption" tone="ash" style={detail.trend}>
            {t('detail.shortLap', { lap })}
          </Figure>
          <Figure
            bold={index === gaps.length - 1}
            tone={index === gaps.length - 1 ? 'chalk' : 'mist'}
            style={detail.trend}
          >
            {seconds}
          </Figure>
        </View>
      ))}
    </View>
  );
}

/** The gap to the cars now ahead and behind, as each of the last laps ended. */
export function GapTrend({ car, position }: { car: string; position: number }): ReactElement {
  const { t } = useTranslation('leaderboard');
  return (
    <Card caption={t('detail.gaps')}>
      <Rival car={car} place={position - 1} side="ahead" />
      <Rival car={car} place={position + 1} side="behind" />
    </Card>
  );
}
