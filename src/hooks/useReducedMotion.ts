import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the viewer has asked the system for less motion. One listener serves every caller. */
export const useReducedMotion: () => boolean = create<boolean>((set) => {
  const take = (reduced: boolean): void => set(reduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(take);
  AccessibilityInfo.addEventListener('reduceMotionChanged', take);
  return false;
});
