import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../styles/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

interface Props {
  text: string;
  icon?: GlyphName;
  testID?: string;
}

/** A quiet line on what the figures beside it lack, or how far they can be trusted. */
export function Remark({ text, icon = 'information-circle-outline', testID }: Props): ReactElement {
  return (
    <View testID={testID} style={styles.row}>
      <Glyph name={icon} size={16} tone="ash" />
      <Words size="caption" tone="mist" style={styles.text}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  text: { flex: 1, lineHeight: 17 },
});
