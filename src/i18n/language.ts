export const LANGUAGES = ['en', 'fil', 'hil'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fil: 'Filipino',
  hil: 'Hiligaynon',
};

const LANGUAGE_BY_CODE: Partial<Record<string, Language>> = {
  en: 'en',
  fil: 'fil',
  tl: 'fil',
  hil: 'hil',
};

/** Returns the first supported language in the device's `languageCodes`, or English. */
export function resolveLanguage(languageCodes: string[]): Language {
  return languageCodes.map((code) => LANGUAGE_BY_CODE[code]).find(Boolean) ?? 'en';
}
