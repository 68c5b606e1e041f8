import { useTranslation } from 'react-i18next';
import { createWording, type Wording } from '../i18n/wording';

const wordings = new Map<string, Wording>();

/** Dates, numbers and the sport's names in the current language. The same object until the language changes. */
export function useWording(): Wording {
  const { i18n } = useTranslation();
  const locale = i18n.language;
  if (!wordings.has(locale)) wordings.set(locale, createWording(i18n.getFixedT(locale, 'names'), locale));
  return wordings.get(locale)!;
}
