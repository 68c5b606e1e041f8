import { StyleSheet } from 'react-native';
import { palette, radii, space, TOUCH_TARGET } from './tokens';

/** Half the slider's thumb, which is how far its travel stops short of each end. */
const TRACK_INSET = 10;
const HEIGHT = 52;
const overTrack = { position: 'absolute', left: TRACK_INSET, right: TRACK_INSET, pointerEvents: 'none' } as const;

export const transport = StyleSheet.create({
  bar: { paddingHorizontal: space.xs, borderTopWidth: 1, borderTopColor: palette.rule, backgroundColor: palette.panel },
  row: { flexDirection: 'row', alignItems: 'center' },
  options: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.xs },
  play: {
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.sky,
  },
  skip: { borderRadius: TOUCH_TARGET / 2, alignItems: 'center', justifyContent: 'center' },

  scrubber: { flex: 1, height: HEIGHT, marginRight: space.sm, justifyContent: 'center' },
  slider: { height: TOUCH_TARGET },
  track: { ...overTrack, top: HEIGHT / 2 - 2, height: 4, borderRadius: 2, backgroundColor: palette.rule },
  played: { height: '100%', borderRadius: 2, backgroundColor: palette.sky },
  marks: { ...overTrack, top: 0, height: HEIGHT / 2 - 4 },
  period: { position: 'absolute', bottom: 0, height: 5, minWidth: 2, borderRadius: 1 },
  tick: { position: 'absolute', bottom: 0, width: 2, height: 7, backgroundColor: palette.mist },
  markLabel: { position: 'absolute', top: 1, lineHeight: 14 },
  times: { ...overTrack, bottom: 0, flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  time: { lineHeight: 15 },

  chips: { flex: 1 },
  chip: { justifyContent: 'center', paddingHorizontal: 2, borderRadius: radii.segmented },
  chipLabel: { fontWeight: '500' },
  chipFace: {
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    borderRadius: radii.segmented,
    backgroundColor: palette.lifted,
  },
});
