import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, space } from '../styles/tokens';
import { Glyph } from './Glyph';
import { Touch } from './Touch';
import { Words } from './Words';

interface Props {
  label: string;
  /** Square, to fill the foot of a card. */
  flush?: boolean;
  onReveal: () => void;
}

/** Stands in for a hidden result until it is tapped. */
export function ResultCover({ label, flush, onReveal }: Props): ReactElement {
  return (
    <Touch testID="result-cover" onPress={onReveal} style={[styles.cover, !flush && styles.rounded]}>
      <Glyph name="eye-outline" size={18} tone="mist" />
      <Words tone="mist">{label}</Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    backgroundColor: palette.lifted,
  },
  rounded: { borderRadius: radii.row },
});
