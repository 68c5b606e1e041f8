import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Spinner } from '../../components/Spinner';
import { Words } from '../../components/Words';
import { DEFAULT_RELAY_PORT } from '../../constants/relay';
import { checkRelay, retryCalls, type RelayCheck } from '../../services/connection';
import { useRelayUrl } from '../../services/relayAddress';
import { trustRelay } from '../../services/relayTrust';
import { setPreferences } from '../../store/usePreferencesStore';
import { settings } from '../../styles/settings.styles';
import { palette } from '../../styles/tokens';
import { parseRelayOrigin } from '../../utils/relayOrigin';
import { SettingsCard } from './SettingsCard';

/** A page may only call the relay that served it. */
const FIXED = Platform.OS === 'web' && !__DEV__;
const EXAMPLE = `192.168.1.20:${DEFAULT_RELAY_PORT}`;

/** An address is saved only once a relay has answered there, so a slip never cuts off a working one. */
async function connect(typed: string): Promise<RelayCheck | 'invalid' | 'saved'> {
  const origin = parseRelayOrigin(typed);
  if (!origin) return 'invalid';
  const result = await checkRelay(origin);
  if (result !== 'ok') return result;
  await trustRelay(origin);
  if (!FIXED) setPreferences({ relayAddress: origin });
  retryCalls();
  return FIXED ? 'ok' : 'saved';
}

export function RelayCard(): ReactElement {
  const { t } = useTranslation('settings');
  const [typed, setTyped] = useState(useRelayUrl() ?? '');
  const check = useMutation({ mutationFn: connect, networkMode: 'always' });
  const result = check.isError ? 'notSaved' : check.data;

  return (
    <SettingsCard icon="server-outline" title={t('relay.title')} hint={t('relay.hint')}>
      <View style={settings.field}>
        <Words size="caption" tone="ash" caps>
          {t('relay.address')}
        </Words>
        <TextInput
          testID="relay-address"
          aria-label={t('relay.address')}
          value={typed}
          readOnly={FIXED}
          onChangeText={(text) => {
            setTyped(text);
            check.reset();
          }}
          onSubmitEditing={() => check.mutate(typed)}
          placeholder={EXAMPLE}
          placeholderTextColor={palette.ash}
          inputMode="url"
          enterKeyHint="done"
          autoCapitalize="none"
          autoCorrect={false}
          style={[settings.input, FIXED && settings.fixedInput]}
        />
        {FIXED && <Words tone="ash">{t('relay.served')}</Words>}
        {result && (
          <Words role="alert" testID="relay-result" bold tone={result === 'ok' || result === 'saved' ? 'lime' : 'stop'}>
            {t(`relay.result.${result}`, { example: EXAMPLE })}
          </Words>
        )}
      </View>
      <View style={settings.line}>
        <ActionButton
          testID="check-relay"
          accent="lime"
          label={t(FIXED ? 'relay.check' : 'relay.save')}
          disabled={check.isPending}
          onPress={() => check.mutate(typed)}
        />
        {check.isPending && <Spinner />}
      </View>
    </SettingsCard>
  );
}
