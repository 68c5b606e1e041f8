import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Driver } from '../../../timing/model/session';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { FigureCell } from '../../components/FigureCell';
import { TeamStripe } from '../../components/TeamStripe';
import { Words } from '../../components/Words';
import { useCarSample } from '../../hooks/useTelemetry';
import { useWording } from '../../hooks/useWording';
import { telemetry as styles } from '../../styles/telemetry.styles';
import { isDrsOpen, isStale, NO_READING } from '../../utils/traces';

const PERCENT = { style: 'percent' } as const;

export const DriverReadout = memo(function DriverReadout({ driver, hasDrs }: { driver: Driver; hasDrs: boolean }) {
  const { t } = useTranslation('telemetry');
  const wording = useWording();
  const sample = useCarSample(driver.number);
  const { throttle = null, brake = null, drs = null } = sample ?? {};
  const tone = sample && !isStale(sample) ? 'chalk' : 'ash';
  const drsOpen = drs !== null && isDrsOpen(drs);

  return (
    <Card style={styles.card}>
      <View style={styles.cells}>
        <View accessible style={styles.speed}>
          <TeamStripe colour={driver.teamColour} />
          <Figure testID="telemetry-speed" size="hero" tone={tone} bold style={styles.speedFigure}>
            {sample?.speed ?? NO_READING}
          </Figure>
          <Words tone="ash" style={styles.unit}>
            {t('kmh')}
          </Words>
        </View>
        <FigureCell
          testID="telemetry-gear"
          ruled
          size="title"
          tone={tone}
          caption={t('channel.gear')}
          value={sample ? String(sample.gear || t('neutral')) : NO_READING}
        />
        <FigureCell
          testID="telemetry-rpm"
          ruled
          size="title"
          tone={tone}
          caption={t('channel.rpm')}
          value={sample ? String(sample.rpm) : NO_READING}
        />
      </View>
      <View style={[styles.cells, styles.pedals]}>
        {sample ? (
          <>
            <FigureCell
              testID="telemetry-throttle"
              caption={t('channel.throttle')}
              value={throttle === null ? NO_READING : wording.number(throttle / 100, PERCENT)}
              style={styles.wideCell}
            />
            <FigureCell
              testID="telemetry-brake"
              ruled
              caption={t('channel.brake')}
              tone={brake ? 'sky' : 'mist'}
              value={brake === null ? NO_READING : t(brake ? 'brake.on' : 'brake.off')}
            />
            {hasDrs && (
              <FigureCell
                testID="telemetry-drs"
                ruled
                caption={t('channel.drs')}
                tone={drsOpen ? 'sky' : 'mist'}
                value={drs === null ? NO_READING : t(drsOpen ? 'drs.open' : 'drs.closed')}
              />
            )}
          </>
        ) : (
          <Words tone="ash">{t('noSignal')}</Words>
        )}
      </View>
    </Card>
  );
});
