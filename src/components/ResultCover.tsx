import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, space } from '../styles/tokens';
import { Glyph } from './Glyph';
import { Touch } from './Touch';
import { Words } from './Words';

/** Stands in for a hidden result until it is tapped. */
export function ResultCover({ label, onReveal }: { label: string; onReveal: () => void }): ReactElement {
  return (
    <Touch testID="result-cover" onPress={onReveal} style={styles.cover}>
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
    borderRadius: radii.row,
    backgroundColor: palette.lifted,
  },
});
