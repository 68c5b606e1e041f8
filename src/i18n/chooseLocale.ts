export const FALLBACK_LANGUAGE = 'en';

const languageOf = (tag: string) => tag.split(/[-_]/)[0]!.toLowerCase();

/**
 * The locale to speak in: the viewer's choice, else the first of the device's languages that the app has. It keeps the
 * device's region for that language, so that dates are written the local way.
 */
export function chooseLocale(deviceTags: string[], chosen: string | null, available: string[]): string {
  const language =
    [chosen ?? '', ...deviceTags].map(languageOf).find((candidate) => available.includes(candidate)) ??
    FALLBACK_LANGUAGE;
  const region = deviceTags.find((tag) => languageOf(tag) === language)?.match(/[-_]([A-Z]{2})\b/)?.[1];
  return region ? `${language}-${region}` : language;
}
