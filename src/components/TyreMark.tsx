import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Compound } from '../../timing/model/session';
import { compoundTone, palette } from '../styles/tokens';
import { Figure } from './Figure';

/** A ring in the compound's colour, around its letter. */
export function TyreMark({ compound, testID }: { compound: Compound; testID?: string }): ReactElement {
  const { t } = useTranslation('names');
  const tone = compoundTone[compound];
  return (
    <View
      role="img"
      aria-label={t(`compound.${compound}`)}
      testID={testID}
      style={[styles.ring, { borderColor: palette[tone] }]}
    >
      <Figure size="caption" bold tone={tone} allowFontScaling={false}>
        {t(`compoundLetter.${compound}`)}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: 22, height: 22, borderRadius: 11, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
});
