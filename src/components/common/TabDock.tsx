import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, space } from '../../styles/tokens';
import type { TabName } from '../../types/routes';
import { Glyph, type GlyphName } from '../Glyph';
import { Touch } from '../Touch';
import { Words } from '../Words';

const TABS: [TabName, GlyphName][] = [
  ['season', 'calendar-outline'],
  ['session', 'stopwatch-outline'],
  ['strategy', 'git-compare-outline'],
  ['telemetry', 'pulse-outline'],
];

/** In a narrower top bar, the icons would take the title's room. */
const ROOMY_WIDTH = 900;

interface Props {
  current: TabName;
  onSelect: (tab: TabName) => void;
  /** In the top bar, with each icon beside its label. */
  inline?: boolean;
}

export function TabDock({ current, onSelect, inline }: Props): ReactElement {
  const { t } = useTranslation();
  const tight = useWindowDimensions().width < ROOMY_WIDTH && inline;
  return (
    <View role="tablist" style={[styles.row, !inline && styles.dock]}>
      {TABS.map(([name, icon]) => {
        const chosen = name === current;
        return (
          <Touch
            key={name}
            role="tab"
            aria-selected={chosen}
            testID={`tab-${name}`}
            onPress={() => onSelect(name)}
            style={inline ? [styles.inlineTab, tight && styles.tightTab, chosen && styles.inlineChosen] : styles.tab}
          >
            {!tight && <Glyph name={icon} size={inline ? 18 : 24} tone={chosen ? 'sky' : 'ash'} />}
            <Words
              size={inline ? 'detail' : 'caption'}
              tone={chosen ? 'sky' : 'ash'}
              bold={chosen || inline}
              numberOfLines={1}
            >
              {t(`tabs.${name}`)}
            </Words>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  dock: { borderTopWidth: 1, borderTopColor: palette.rule, backgroundColor: palette.panel },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.xs },
  inlineTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  tightTab: { paddingHorizontal: space.sm },
  inlineChosen: { borderBottomColor: palette.sky },
});
