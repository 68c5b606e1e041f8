import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Figure } from '../../components/Figure';
import { Spinner } from '../../components/Spinner';
import { Words } from '../../components/Words';
import { CACHE_LIMIT_BYTES } from '../../constants/limits';
import { useWording } from '../../hooks/useWording';
import { sessionCache } from '../../services/sessionCache';
import { settings } from '../../styles/settings.styles';
import { SettingsCard } from './SettingsCard';

/** The open session may still be downloading. */
const REFRESH_MS = 2_000;

export function CacheCard(): ReactElement {
  const { t } = useTranslation('settings');
  const wording = useWording();
  const usage = useQuery({
    queryKey: ['cacheUsage'],
    queryFn: () => sessionCache.usage(),
    gcTime: 0,
    refetchInterval: REFRESH_MS,
  });
  const clearing = useMutation({
    mutationFn: () => sessionCache.clear(),
    onSettled: () => usage.refetch(),
    networkMode: 'always',
  });
  const megabytes = (bytes: number) => wording.number(bytes / 1e6, { maximumFractionDigits: 1 });

  return (
    <SettingsCard icon="download-outline" title={t('cache.title')} hint={t('cache.hint')}>
      <View style={settings.line}>
        {usage.data ? (
          <View testID="cache-size">
            <Figure size="body" bold>
              {t('cache.size', { used: megabytes(usage.data.bytes), limit: megabytes(CACHE_LIMIT_BYTES) })}
            </Figure>
            <Words tone="ash">{t('cache.sessions', { count: usage.data.sessions })}</Words>
          </View>
        ) : (
          <Spinner />
        )}
        <ActionButton
          testID="clear-cache"
          accent="lime"
          outlined
          label={t('cache.clear')}
          disabled={clearing.isPending}
          onPress={() => clearing.mutate()}
        />
      </View>
      {clearing.isError && (
        <Words role="alert" tone="stop">
          {t('cache.failed')}
        </Words>
      )}
    </SettingsCard>
  );
}
