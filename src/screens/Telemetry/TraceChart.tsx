import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Driver } from '../../../timing/model/session';
import { Card } from '../../components/Card';
import { Sprite } from '../../components/Circuit/Sprite';
import type { SpriteHandle } from '../../components/Circuit/spriteTypes';
import { Figure } from '../../components/Figure';
import { Words } from '../../components/Words';
import { useFrames } from '../../hooks/useFrames';
import { useSize } from '../../hooks/useSize';
import { useTraceSpan } from '../../hooks/useTelemetry';
import { TRACE_CAPTION_HEIGHT, telemetry as styles } from '../../styles/telemetry.styles';
import { palette } from '../../styles/tokens';
import { CHANNELS, heightScale, tracePaths, type Channel } from '../../utils/traces';

interface Props {
  driver: Driver;
  windowS: number;
  hasDrs: boolean;
}

const WITHOUT_DRS = CHANNELS.filter(({ name }) => name !== 'drs');
const stackHeight = (channels: readonly Channel[]): number =>
  channels.reduce((sum, { height }) => sum + TRACE_CAPTION_HEIGHT + height, 0);

interface TracesProps {
  car: string;
  channels: readonly Channel[];
  windowMs: number;
  width: number;
}

/** The drawing sits at its own place on a strip as long as the session, so redrawing never moves it. */
const SlidingTraces = memo(function SlidingTraces({ car, channels, windowMs, width }: TracesProps) {
  const { fromMs, toMs, samples } = useTraceSpan(car, windowMs);
  const [strip, setStrip] = useState<SpriteHandle | null>(null);
  const scale = width / windowMs;
  useFrames(useCallback((nowMs) => strip?.pose({ x: width - nowMs * scale, y: 0, opacity: 1 }), [strip, width, scale]));
  const left = Math.floor(fromMs * scale);
  const x = (offsetMs: number) => offsetMs * scale - left;

  return (
    <Sprite ref={setStrip} width={0} height={0} restless>
      <View style={[styles.drawing, { left }]}>
        <Svg width={Math.ceil(x(toMs))} height={stackHeight(channels)}>
          {channels.map((channel, index) => {
            const { outline, fill } = tracePaths(channel, samples, x);
            const top = stackHeight(channels.slice(0, index)) + TRACE_CAPTION_HEIGHT;
            return (
              <G key={channel.name} transform={`translate(0 ${top})`}>
                <Path d={fill} fill={palette.sky} fillOpacity={0.2} />
                <Path
                  testID={`trace-${channel.name}`}
                  d={outline}
                  fill="none"
                  stroke={palette.sky}
                  strokeWidth={channel.name === 'speed' ? 2 : 1.5}
                  strokeLinejoin="round"
                />
              </G>
            );
          })}
        </Svg>
      </View>
    </Sprite>
  );
});

export const TraceChart = memo(function TraceChart({ driver, windowS, hasDrs }: Props) {
  const { t } = useTranslation('telemetry');
  const [{ width }, measuring] = useSize();
  const channels = hasDrs ? CHANNELS : WITHOUT_DRS;

  return (
    <Card
      accessible
      role="img"
      aria-label={t('traces', { name: driver.fullName, seconds: windowS })}
      style={styles.card}
    >
      <View style={styles.chart}>
        {channels.map((channel) => (
          <View key={channel.name}>
            <Words size="caption" tone="ash" caps allowFontScaling={false} style={styles.traceCaption}>
              {t(`channel.${channel.name}`)}
            </Words>
            <View style={[styles.band, { height: channel.height }]}>
              {channel.marks.map((mark) => (
                <View key={mark} style={[styles.mark, { top: heightScale(channel)(mark) }]}>
                  <Figure size="caption" tone="ash" allowFontScaling={false} style={styles.markFigure}>
                    {mark < 1000 ? mark : t('thousands', { thousands: mark / 1000 })}
                  </Figure>
                </View>
              ))}
            </View>
          </View>
        ))}
        <View testID="trace-window" {...measuring} style={styles.window}>
          {width > 0 && (
            <SlidingTraces car={driver.number} channels={channels} windowMs={windowS * 1000} width={width} />
          )}
        </View>
      </View>
      <View style={[styles.chart, styles.timeAxis]}>
        {[windowS, windowS / 2, 0].map((seconds) => (
          <Figure key={seconds} size="caption" tone="ash">
            {t(seconds ? 'window.ago' : 'window.seconds', { seconds })}
          </Figure>
        ))}
      </View>
      <Words size="caption" tone="ash">
        {t('gaps')}
      </Words>
    </Card>
  );
});
