import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { palette, radii, space, type Accent } from '../styles/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Touch } from './Touch';
import { Words } from './Words';

interface Props extends Pick<ViewProps, 'style' | 'testID' | 'aria-label'> {
  label: string;
  onPress: () => void;
  icon?: GlyphName;
  accent?: Accent;
  /** For the lesser of two actions. */
  outlined?: boolean;
  disabled?: boolean;
}

export function ActionButton({ label, icon, accent = 'sky', outlined, style, ...touch }: Props): ReactElement {
  const colour = touch.disabled ? 'ash' : accent;
  const filled = !outlined && !touch.disabled;
  const tone = filled ? 'night' : colour;
  return (
    <Touch
      {...touch}
      style={[styles.button, { borderColor: palette[colour] }, filled && { backgroundColor: palette[colour] }, style]}
    >
      {icon && <Glyph name={icon} size={18} tone={tone} />}
      <Words bold tone={tone} style={styles.label}>
        {label}
      </Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
