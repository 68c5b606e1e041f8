import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, type Tone } from '../styles/tokens';
import { Figure } from './Figure';

interface Props {
  /** Null for an unranked entry. */
  rank: number | null;
  tone?: Tone;
  /** Fills the plate with `tone`. */
  filled?: boolean;
  testID?: string;
}

export function RankPlate({ rank, tone = 'chalk', filled, testID }: Props): ReactElement {
  return (
    <View style={[styles.plate, filled && { backgroundColor: palette[tone] }]}>
      <Figure bold tone={filled ? 'night' : tone} testID={testID}>
        {rank ?? '–'}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    minWidth: 26,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    backgroundColor: palette.night,
  },
});
