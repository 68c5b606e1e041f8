import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../styles/tokens';
import type { ChoiceProps } from '../../types/choice';
import { Touch } from '../Touch';
import { Words } from '../Words';

export function UnderlineTabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.label}
            role="tab"
            aria-selected={chosen}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <Words bold={chosen} tone={chosen ? 'chalk' : 'ash'} numberOfLines={1}>
              {option.label}
            </Words>
            {chosen && <View style={styles.underline} />}
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: palette.rule },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm },
  underline: {
    position: 'absolute',
    bottom: 0,
    width: '60%',
    height: 3,
    borderRadius: 2,
    backgroundColor: palette.sky,
  },
});
