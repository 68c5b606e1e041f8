import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette, typeScale, type Tone } from '../styles/tokens';

export interface WordsProps extends TextProps {
  size?: keyof typeof typeScale;
  tone?: Tone;
  bold?: boolean;
  /** Tracked capitals, for captions. */
  caps?: boolean;
}

export function Words({ size = 'detail', tone = 'chalk', bold, caps, style, ...rest }: WordsProps): ReactElement {
  const chosen = { fontSize: typeScale[size], color: palette[tone] };
  return (
    <Text maxFontSizeMultiplier={1.5} {...rest} style={[chosen, bold && styles.bold, caps && styles.caps, style]} />
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  caps: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
