import i18next, { type Resource } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { catalogues } from './catalogues';
import { FALLBACK_LANGUAGE } from './chooseLocale';

const resources: Resource = {};
for (const [path, texts] of catalogues) {
  const [namespace, language] = path.slice('./'.length, -'.json'.length).split('/') as [string, string];
  (resources[language] ??= {})[namespace] = texts;
}

export const LANGUAGES = Object.keys(resources).sort();

void i18next.use(initReactI18next).init({
  resources,
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React shows strings as text, so escaping them here would garble names such as O'Ward.
  interpolation: { escapeValue: false },
});

export { i18next };
