import { StyleSheet } from 'react-native';
import { palette, radii, space, TOUCH_TARGET } from './tokens';

const overTransport = { borderTopWidth: 1, borderTopColor: palette.rule, backgroundColor: palette.lifted } as const;

export const PULSE = { opacity: 0.4, ms: 1400 } as const;

export const liveControls = StyleSheet.create({
  mark: { paddingHorizontal: space.xs },
  face: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  back: { backgroundColor: palette.sky },
});

export const liveTray = StyleSheet.create({
  strip: {
    ...overTransport,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  words: { flex: 1, paddingVertical: space.xs },
});

export const delayPanel = StyleSheet.create({
  panel: {
    ...overTransport,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.section,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  part: { flexGrow: 1, flexShrink: 1, flexBasis: 300, maxWidth: 560 },
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: TOUCH_TARGET },
  close: { position: 'absolute', top: 0, right: space.xs },
  prompt: { paddingRight: TOUCH_TARGET - space.sm },
  title: { flex: 1 },
  slider: { height: TOUCH_TARGET },
  cues: { gap: space.sm, paddingTop: space.xs },
});

export const offAir = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, gap: space.md },
  card: { gap: space.md, paddingVertical: space.lg },
  billing: { gap: 2 },
});

export const signInSheet = StyleSheet.create({
  surface: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.panel,
  },
  scrim: { backgroundColor: `${palette.night}B3` },
  docked: {
    flexGrow: 0,
    marginTop: 'auto',
    paddingTop: space.lg,
  },
  handle: { width: 40, height: 4, backgroundColor: palette.ash },
  form: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.xxl },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  field: { flex: 1, minWidth: 0 },
  page: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: palette.night },
});

export const account = StyleSheet.create({
  status: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
  second: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.rule },
});
