import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Compound } from '../../timing/model/session';
import { compoundTone, palette } from '../styles/tokens';
import { Figure } from './Figure';

interface Props {
  compound: Compound;
  /** The ring's diameter. */
  size?: number;
  testID?: string;
}

/** A ring in the compound's colour, around its letter. */
export function TyreMark({ compound, size = 22, testID }: Props): ReactElement {
  const { t } = useTranslation('names');
  const tone = compoundTone[compound];
  const letters = t(`compoundLetter.${compound}`);
  return (
    <View
      role="img"
      aria-label={t(`compound.${compound}`)}
      testID={testID}
      style={[
        styles.ring,
        { width: size, height: size, borderRadius: size / 2, borderWidth: size / 11, borderColor: palette[tone] },
      ]}
    >
      <Figure bold tone={tone} allowFontScaling={false} style={{ fontSize: size * (letters.length > 1 ? 0.48 : 0.58) }}>
        {letters}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
