import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, TOUCH_TARGET } from '../../styles/tokens';
import { Glyph, type GlyphName } from '../Glyph';
import { Touch } from '../Touch';

interface Props {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  /** For a button that stays on. */
  on?: boolean;
  testID: string;
}

/** A round button that floats over the map. */
export function MapButton({ icon, label, on, ...touch }: Props): ReactElement {
  const toggle = on === undefined ? {} : ({ role: 'switch', 'aria-checked': on } as const);
  return (
    <Touch aria-label={label} {...toggle} {...touch} style={styles.target}>
      <View style={[styles.disc, on && styles.on]}>
        <Glyph name={icon} size={18} tone={on ? 'sky' : 'mist'} />
      </View>
    </Touch>
  );
}

const round = { alignItems: 'center', justifyContent: 'center', borderRadius: TOUCH_TARGET / 2 } as const;
const styles = StyleSheet.create({
  target: round,
  disc: { ...round, width: 34, height: 34, borderWidth: 1, borderColor: palette.rule, backgroundColor: palette.panel },
  on: { borderWidth: 2, borderColor: palette.sky, backgroundColor: palette.lifted },
});
