import { StyleSheet } from 'react-native';
import { mono, palette, radii, space, TOUCH_TARGET, typeScale } from './tokens';

export const settings = StyleSheet.create({
  content: { width: '100%', maxWidth: 680, alignSelf: 'center', gap: space.md, padding: space.lg },
  card: { gap: space.md, paddingVertical: space.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
  },
  tile: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: palette.lifted,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.ash,
    color: palette.chalk,
    backgroundColor: palette.night,
    fontFamily: mono.regular,
    fontSize: typeScale.body,
  },
  fixedInput: { borderColor: palette.rule, color: palette.mist },
});
