import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, type Tone } from '../styles/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Touch } from './Touch';

interface Props {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  testID?: string;
}

export function IconAction({ icon, label, tone, ...touch }: Props): ReactElement {
  return (
    <Touch aria-label={label} {...touch} style={styles.button}>
      <Glyph name={icon} tone={touch.disabled ? 'rule' : tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: TOUCH_TARGET / 2 },
});
