import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntrants } from '../hooks/useEntrants';
import { setPreferences } from '../store/usePreferencesStore';
import { Picker } from './Picker';

/** Sets the driver that every pane follows. */
export const DriverPicker = memo(function DriverPicker({ value, testID }: { value: string | null; testID: string }) {
  const { t } = useTranslation();
  const options = useEntrants().map(({ number, fullName }) => ({
    value: number,
    label: `${number} · ${fullName}`,
    testID: `pick-driver-${number}`,
  }));
  return (
    <Picker
      label={t('driver')}
      options={options}
      value={value}
      onChange={(selectedDriver) => setPreferences({ selectedDriver })}
      testID={testID}
    />
  );
});
