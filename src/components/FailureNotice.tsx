import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RelayFailureCode } from '../services/relayHttp';
import type { Accent } from '../styles/tokens';
import { ActionButton } from './ActionButton';
import { LockPanel } from './LockPanel';
import { NoticePanel } from './NoticePanel';

interface Props {
  code: RelayFailureCode;
  onRetry: () => void;
  accent?: Accent;
  compact?: boolean;
}

function SettingsAction({ accent }: Pick<Props, 'accent'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <ActionButton label={t('openSettings')} accent={accent} onPress={() => navigation.navigate('Settings')} />;
}

/** Says why a call to the relay failed, and offers the way out. */
export function FailureNotice({ code, onRetry, accent, compact }: Props): ReactElement {
  const { t } = useTranslation(['failures', 'common']);
  if (code === 'signInNeeded' || code === 'tokenRefused') return <LockPanel reason="archive" />;
  return (
    <NoticePanel
      testID="failure-notice"
      compact={compact}
      icon={code === 'noConnection' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(`${code}.title`)}
      message={t(`${code}.advice`)}
    >
      {code === 'noRelay' ? (
        <SettingsAction accent={accent} />
      ) : (
        <ActionButton label={t('common:retry')} icon="refresh" accent={accent} onPress={onRetry} />
      )}
    </NoticePanel>
  );
}
