import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';

export function LastSeasonLink({ year, onYear }: { year: number; onYear: (year: number) => void }): ReactElement {
  const { t } = useTranslation('standings');
  return (
    <ActionButton
      testID="last-season-races"
      accent="lime"
      outlined
      icon="play-back-outline"
      label={t('lastSeasonRaces', { year })}
      onPress={() => onYear(year)}
    />
  );
}
