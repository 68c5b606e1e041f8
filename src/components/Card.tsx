import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, radii, space } from '../styles/tokens';
import { Words } from './Words';

export function Card({ caption, style, children, ...rest }: ViewProps & { caption?: string }): ReactElement {
  return (
    <View {...rest} style={[styles.card, style]}>
      {caption !== undefined && (
        <Words role="heading" size="caption" tone="ash" caps bold>
          {caption}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.panel,
  },
});
