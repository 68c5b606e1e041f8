import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, radii, space, TOUCH_TARGET } from '../styles/tokens';
import type { ChoiceProps } from '../types/choice';
import { Glyph } from './Glyph';
import { Touch } from './Touch';
import { Words } from './Words';

const MENU_WIDTH = 290;
const MENU_ROWS = 8.5;
/** Left alone, a modal turns an iPhone's screen upright. */
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;

type Props<Value> = ChoiceProps<Value> & {
  testID?: string;
  /** Shown in place of the chosen option's label, on as many lines as it needs. */
  face?: string;
};

/** Shows the chosen option, or `label` when there is none, and opens a menu under itself. */
export function Picker<Value>({ label, options, value, onChange, testID, face }: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const anchor = useRef<ComponentRef<typeof View>>(null);
  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const [open, setOpen] = useState(false);
  const [corner, setCorner] = useState({ x: 0, y: 0 });
  const chosenIndex = options.findIndex((option) => option.value === value);
  const chosenLabel = options[chosenIndex]?.label;

  const show = () => {
    anchor.current?.measureInWindow((x, y, _width, height) => setCorner({ x, y: y + height }));
    setOpen(true);
  };
  const close = () => setOpen(false);
  const height = Math.min(Math.min(options.length, MENU_ROWS) * TOUCH_TARGET + 2, window.height - 2 * space.section);
  const place = {
    maxHeight: height,
    left: Math.min(corner.x, window.width - MENU_WIDTH - space.sm),
    top: Math.min(corner.y + space.xs, window.height - height - space.section),
  };

  return (
    <View ref={anchor} collapsable={false} style={styles.anchor}>
      <Touch
        aria-label={chosenLabel ? t('labelled', { label, value: face ?? chosenLabel }) : label}
        aria-expanded={open}
        testID={testID}
        onPress={show}
        style={styles.button}
      >
        <Words size={face ? 'detail' : 'body'} bold numberOfLines={face ? undefined : 1} style={styles.label}>
          {face ?? chosenLabel ?? label}
        </Words>
        <Glyph name="chevron-down" size={18} tone="sky" />
      </Touch>
      <Modal transparent visible={open} supportedOrientations={ORIENTATIONS} onRequestClose={close} aria-label={label}>
        <Pressable role="button" aria-label={t('close')} onPress={close} style={StyleSheet.absoluteFill} />
        <ScrollView
          ref={list}
          role="menu"
          onLayout={() => list.current?.scrollTo({ y: (chosenIndex - 3) * TOUCH_TARGET, animated: false })}
          style={[styles.menu, place]}
        >
          {options.map((option, index) => (
            <Touch
              key={String(option.value)}
              role="menuitem"
              testID={option.testID}
              onPress={() => {
                close();
                onChange(option.value);
              }}
              style={styles.item}
            >
              <Words size="body" bold={index === chosenIndex} numberOfLines={1} style={styles.label}>
                {option.label}
              </Words>
              {index === chosenIndex && <Glyph name="checkmark" size={18} tone="sky" />}
            </Touch>
          ))}
        </ScrollView>
      </Modal>
    </View>
  );
}

const line = { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm } as const;
const styles = StyleSheet.create({
  anchor: { flexShrink: 1 },
  button: { ...line, paddingHorizontal: space.xs, borderBottomWidth: 1.5, borderBottomColor: palette.sky },
  label: { flexShrink: 1 },
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.lifted,
  },
  item: { ...line, paddingHorizontal: space.lg },
});
