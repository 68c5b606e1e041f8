import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '../../../components/IconAction';
import { TeamStripe } from '../../../components/TeamStripe';
import { Words } from '../../../components/Words';
import { useBackButton } from '../../../hooks/useBackButton';
import { useSessionFrame } from '../../../hooks/useSessionFrame';
import { space } from '../../../styles/tokens';

interface Props {
  /** The driver whose detail is open; null for the championship. */
  driverNumber: string | null;
  onClose: () => void;
}

/** Heads what opens in the table's place, and leads back to it. */
export function SubviewBar({ driverNumber, onClose }: Props): ReactElement {
  const { t } = useTranslation('leaderboard');
  const driver = useSessionFrame(({ drivers }) => drivers[driverNumber ?? '']);
  useBackButton(onClose);
  return (
    <View style={styles.bar}>
      <IconAction testID="back-to-leaderboard" icon="chevron-back" label={t('tools.back')} onPress={onClose} />
      {driver && <TeamStripe colour={driver.teamColour} style={styles.stripe} />}
      <Words role="heading" size="body" bold numberOfLines={1}>
        {driverNumber === null ? t('tools.championship') : (driver?.fullName ?? driverNumber)}
      </Words>
      <Words tone="ash" numberOfLines={1} style={styles.team}>
        {driver?.teamName}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.sm },
  stripe: { marginVertical: space.md },
  team: { flex: 1 },
});
