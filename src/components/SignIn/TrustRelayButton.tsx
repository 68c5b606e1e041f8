import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { retryCalls } from '../../services/connection';
import { relayUrl } from '../../services/relayAddress';
import { trustRelay } from '../../services/relayTrust';
import type { Accent } from '../../styles/tokens';
import { ActionButton } from '../ActionButton';
import { Words } from '../Words';

export function TrustRelayButton({ accent }: { accent?: Accent }): ReactElement {
  const { t } = useTranslation('live');
  const trusting = useMutation({
    mutationFn: async () => trustRelay(relayUrl() ?? ''),
    onSuccess: (trusted) => trusted && retryCalls(),
    networkMode: 'always',
  });
  return (
    <>
      <ActionButton
        testID="trust-relay"
        outlined
        accent={accent}
        icon="shield-checkmark-outline"
        label={t('trust.action')}
        disabled={trusting.isPending}
        onPress={() => trusting.mutate()}
      />
      {(trusting.isError || trusting.data === false) && (
        <Words role="alert" tone="stop">
          {t('trust.failed')}
        </Words>
      )}
    </>
  );
}
