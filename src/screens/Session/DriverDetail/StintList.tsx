import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Stint } from '../../../../timing/model/session';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { TyreMark } from '../../../components/TyreMark';
import { Words } from '../../../components/Words';
import { useWording } from '../../../hooks/useWording';
import { detail } from '../../../styles/driverDetail.styles';

export function StintList({ stints }: { stints: readonly Stint[] }): ReactElement {
  const { t } = useTranslation('leaderboard');
  const wording = useWording();
  return (
    <Card testID="driver-stints" caption={t('detail.stints')}>
      {stints.map(({ index, compound, isNew, startLap, endLap }) => (
        <View key={index} accessible style={detail.line}>
          <TyreMark compound={compound} />
          <Words numberOfLines={1} style={detail.grow}>
            {t(isNew ? 'detail.newSet' : 'detail.usedSet', { compound: wording.compound(compound) })}
          </Words>
          <Figure tone="mist">
            {endLap === null
              ? t('detail.sinceLap', { lap: startLap })
              : t('detail.lapRange', { from: startLap, to: endLap })}
          </Figure>
        </View>
      ))}
    </Card>
  );
}
