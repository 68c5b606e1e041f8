import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { palette } from '../styles/tokens';

export function Spinner({ size = 'small' }: { size?: 'small' | 'large' }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator accessibilityLabel={t('loading')} size={size} color={palette.sky} />;
}
