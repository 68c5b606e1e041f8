import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import { usePreferencesStore } from '../../store/usePreferencesStore';
import { DelayPanel } from './DelayPanel';

test('a drag sets the delay on release, and a screen reader sets it at once', async () => {
  await render(<DelayPanel />);
  const slider = screen.getByTestId('delay-slider');
  const delays = [];
  for (const [event, value] of [
    ['SlidingStart', 0],
    ['ValueChange', 20],
    ['SlidingComplete', 30],
    ['ValueChange', 45],
  ]) {
    await fireEvent(slider, `RNCSlider${event}`, { nativeEvent: { value } });
    delays.push(usePreferencesStore.getState().tvDelayS);
  }
  expect(delays).toEqual([0, 0, 30, 45]);
  expect(slider.props).toMatchObject({ accessibilityLabel: 'TV delay', accessibilityValue: { text: '0:45' } });
});
