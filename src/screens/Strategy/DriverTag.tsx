import { memo } from 'react';
import { View } from 'react-native';
import { Figure } from '../../components/Figure';
import { TeamStripe } from '../../components/TeamStripe';
import { useSessionFrame } from '../../hooks/useSessionFrame';
import { strategy as styles } from '../../styles/strategy.styles';
import { palette } from '../../styles/tokens';

export const DriverTag = memo(function DriverTag({ car }: { car: string }) {
  const driver = useSessionFrame((state) => state.drivers[car]);
  return (
    <View style={styles.driver}>
      <TeamStripe colour={driver?.teamColour ?? palette.ash} />
      <Figure bold>{driver?.code ?? car}</Figure>
    </View>
  );
});
