import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mono } from '../styles/tokens';
import { Words, type WordsProps } from './Words';

/** One line of monospaced text, so that changing figures hold still. */
export function Figure({ bold, style, ...rest }: WordsProps): ReactElement {
  return (
    <Words
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      {...rest}
      style={[bold ? styles.bold : styles.regular, style]}
    />
  );
}

const styles = StyleSheet.create({
  regular: { fontFamily: mono.regular },
  bold: { fontFamily: mono.bold },
});
