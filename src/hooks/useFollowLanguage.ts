import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { i18next, LANGUAGES } from '../i18n';
import { chooseLocale } from '../i18n/chooseLocale';
import { usePreferencesStore } from '../store/usePreferencesStore';

/** Keeps the interface in the language of the device, or the one chosen in Settings. */
export function useFollowLanguage(): void {
  const deviceTags = useLocales().map(({ languageTag }) => languageTag);
  const chosen = usePreferencesStore(({ language }) => language);
  const locale = chooseLocale(deviceTags, chosen, LANGUAGES);

  useLayoutEffect(() => {
    void i18next.changeLanguage(locale);
    if (Platform.OS === 'web') document.documentElement.lang = i18next.resolvedLanguage ?? locale;
  }, [locale]);
}
