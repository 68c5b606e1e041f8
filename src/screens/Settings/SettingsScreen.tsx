import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TopBar } from '../../components/common/TopBar';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Segmented } from '../../components/Segmented';
import { Words } from '../../components/Words';
import { usePaneLayout } from '../../hooks/usePaneLayout';
import { LANGUAGES } from '../../i18n';
import { setPreferences, usePreferencesStore } from '../../store/usePreferencesStore';
import { firstHalf, frame } from '../../styles/frame.styles';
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

function AboutCard(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SettingsCard
      icon="information-circle-outline"
      title={t('about.title')}
      hint={t('about.hint', { version: Constants.expoConfig?.version })}
    >
      <Words tone="mist">{t('about.independence')}</Words>
      <Words tone="mist">{t('about.privacy')}</Words>
      <Words tone="ash">{t('about.credits')}</Words>
    </SettingsCard>
  );
}

/** On a foldable the cards are shared between the two sides of the hinge. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const layout = usePaneLayout();
  const halves = 'gap' in layout ? layout : null;
  const deviceCards = (
    <>
      <LanguageCard />
      <CacheCard />
      <AboutCard />
    </>
  );

  return (
    <View testID="settings" style={[frame.fill, layout.kind === 'sideBySide' && frame.row]}>
      <View style={halves ? firstHalf(halves) : frame.fill}>
        <ScreenFrame>
          <TopBar title={t('settings')} onBack={navigation.goBack} />
          <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={frame.fill}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={settings.content}>
              <SubscriptionCard />
              <RelayCard />
              {!halves && deviceCards}
            </ScrollView>
          </KeyboardAvoidingView>
        </ScreenFrame>
      </View>
      {halves && (
        <SafeAreaView style={[frame.fill, halves.kind === 'stacked' ? frame.ruleTop : frame.ruleLeft]}>
          <ScrollView contentContainerStyle={settings.content}>{deviceCards}</ScrollView>
        </SafeAreaView>
      )}
    </View>
  );
}
