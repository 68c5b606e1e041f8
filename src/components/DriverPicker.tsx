import { memo } from 'react';
import { useEntrants } from '../hooks/useEntrants';
import { setPreferences } from '../store/usePreferencesStore';
import { Picker } from './Picker';

interface Props {
  label: string;
  value: string | null;
  testID: string;
}

/** Sets the driver that every pane follows. */
export const DriverPicker = memo(function DriverPicker({ label, value, testID }: Props) {
  const options = useEntrants().map(({ number, fullName }) => ({
    value: number,
    label: fullName,
    testID: `pick-driver-${number}`,
  }));
  return (
    <Picker
      label={label}
      options={options}
      value={value}
      onChange={(selectedDriver) => setPreferences({ selectedDriver })}
      testID={testID}
    />
  );
});
