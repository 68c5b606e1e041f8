import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { TopBar } from '../../components/common/TopBar';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Segmented } from '../../components/Segmented';
import { Words } from '../../components/Words';
import { LANGUAGES } from '../../i18n';
import { setPreferences, usePreferencesStore } from '../../store/usePreferencesStore';
import { frame } from '../../styles/frame.styles';
import { settings } from '../../styles/settings.styles';
import { CacheCard } from './CacheCard';
import { RelayCard } from './RelayCard';
import { SettingsCard } from './SettingsCard';
import { SubscriptionCard } from './SubscriptionCard';

function LanguageCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const chosen = usePreferencesStore(({ language }) => language);
  const options = [null, ...LANGUAGES].map((lng) => ({
    value: lng,
    label: lng ? t('common:languageName', { lng }) : t('language.device'),
    testID: `language-${lng ?? 'device'}`,
  }));
  return (
    <SettingsCard icon="language-outline" title={t('language.title')} hint={t('language.hint')}>
      <Segmented
        accent="lime"
        label={t('language.title')}
        options={options}
        value={chosen}
        onChange={(language) => setPreferences({ language })}
      />
    </SettingsCard>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <TopBar title={t('common:settings')} onBack={navigation.goBack} />
      <KeyboardAvoidingView behavior="padding" style={frame.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={settings.content}>
          <SubscriptionCard />
          <RelayCard />
          <LanguageCard />
          <CacheCard />
          <SettingsCard
            icon="information-circle-outline"
            title={t('about.title')}
            hint={t('about.hint', { version: Constants.expoConfig?.version })}
          >
            <Words tone="mist">{t('about.independence')}</Words>
            <Words tone="mist">{t('about.privacy')}</Words>
            <Words tone="ash">{t('about.credits')}</Words>
          </SettingsCard>
        </ScrollView>
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}
