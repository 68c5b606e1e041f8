import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, space } from '../styles/tokens';
import { Figure } from './Figure';
import { Words, type WordsProps } from './Words';

interface Props extends Pick<WordsProps, 'size' | 'tone' | 'testID'>, Pick<ViewProps, 'style'> {
  caption: string;
  value: string;
  /** Draws the rule that parts it from the cell on its left. */
  ruled?: boolean;
}

/** A caption over a figure. Cells in a row share its width equally. */
export function FigureCell({ caption, value, ruled, size = 'body', style, ...figure }: Props): ReactElement {
  return (
    <View accessible style={[styles.cell, ruled && styles.ruled, style]}>
      <Words size="caption" tone="ash" caps numberOfLines={1}>
        {caption}
      </Words>
      <Figure size={size} bold {...figure}>
        {value}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: space.xs },
  ruled: { borderLeftWidth: 1, borderLeftColor: palette.rule },
});
