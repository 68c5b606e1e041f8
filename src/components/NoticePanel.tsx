import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../styles/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Spinner } from './Spinner';
import { Words } from './Words';

interface Props {
  title: string;
  message?: string;
  icon?: GlyphName;
  /** A spinner in place of the icon. */
  busy?: boolean;
  /** Small enough to sit inside a card. */
  compact?: boolean;
  testID?: string;
  /** What to do next: usually an `ActionButton`. */
  children?: ReactNode;
}

/** The empty, loading or failed state of a pane. */
export function NoticePanel({ title, message, icon, busy, compact, testID, children }: Props): ReactElement {
  return (
    <View testID={testID} style={[styles.panel, compact && styles.compact]}>
      {busy && <Spinner size={compact ? 'small' : 'large'} />}
      {icon && !busy && <Glyph name={icon} size={compact ? 24 : 48} tone="ash" />}
      <Words size={compact ? 'detail' : 'heading'} tone={compact ? 'mist' : 'chalk'} bold style={styles.text}>
        {title}
      </Words>
      {message !== undefined && (
        <Words tone="ash" style={styles.text}>
          {message}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  compact: { gap: space.xs, padding: space.md },
  text: { maxWidth: 420, textAlign: 'center' },
});
