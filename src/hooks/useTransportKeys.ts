import { useEffect } from 'react';
import { Platform } from 'react-native';
import { SKIP_MS } from '../constants/limits';
import { player } from '../services/player';
import { useReplayStore } from '../store/useReplayStore';
import { SPEEDS } from '../types/player';
import { usePaneVisible } from './usePaneVisible';

const LONG_SKIP_MS = 60_000;
const TYPING = 'input, textarea, select, [aria-modal]';

export function useTransportKeys(): void {
  const visible = usePaneVisible();

  useEffect(() => {
    if (Platform.OS !== 'web' || !visible) return;
    // Space presses a control that was reached with Tab. One that merely kept the focus after a click lets it through.
    let tabbing = false;
    const onPointer = () => (tabbing = false);

    const actionFor = ({ key, shiftKey, repeat, target }: KeyboardEvent): (() => void) | null => {
      const stepMs = shiftKey ? LONG_SKIP_MS : SKIP_MS;
      const speed = SPEEDS.find((candidate) => String(candidate) === key);
      if (speed) return () => player.setSpeed(speed);
      if (key === 'ArrowLeft') return () => player.skip(-stepMs);
      if (key === 'ArrowRight') return () => player.skip(stepMs);
      const pressesControl = tabbing && (target as Element).matches('button, [role=tab], [role=radio], [role=switch]');
      return key === ' ' && !pressesControl ? () => !repeat && player.toggle() : null;
    };
    const onKey = (event: KeyboardEvent) => {
      if (event.key === 'Tab') tabbing = true;
      if (event.ctrlKey || event.metaKey || event.altKey || (event.target as Element).closest(TYPING)) return;
      const action = useReplayStore.getState().source && actionFor(event);
      if (!action) return;
      event.preventDefault();
      event.stopPropagation();
      action();
    };

    addEventListener('keydown', onKey, true);
    addEventListener('pointerdown', onPointer, true);
    return () => {
      removeEventListener('keydown', onKey, true);
      removeEventListener('pointerdown', onPointer, true);
    };
  }, [visible]);
}
