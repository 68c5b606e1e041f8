import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../styles/tokens';
import { Words } from '../Words';

export function TitleBand({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.band}>
      <Words role="heading" size="title" tone="night" bold style={styles.title}>
        {title}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: palette.lime },
  title: { textAlign: 'center' },
});
