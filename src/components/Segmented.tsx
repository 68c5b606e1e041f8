import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space, type Accent } from '../styles/tokens';
import type { ChoiceProps } from '../types/choice';
import { Touch } from './Touch';
import { Words } from './Words';

type Props<Value> = ChoiceProps<Value> & { accent?: Accent };

export function Segmented<Value>({ label, options, value, onChange, accent = 'sky' }: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.groove} />
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.label}
            role="radio"
            aria-checked={chosen}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, chosen && { backgroundColor: palette[accent] }]}>
              <Words bold tone={chosen ? 'night' : 'mist'} numberOfLines={1}>
                {option.label}
              </Words>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  groove: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: space.xs,
    bottom: space.xs,
    borderRadius: radii.segmented,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.night,
  },
  segment: { flexGrow: 1, paddingHorizontal: space.xs, paddingVertical: space.sm, borderRadius: radii.segmented },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.row,
  },
});
