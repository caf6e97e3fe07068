import { getLocales } from 'expo-localization';

import { resolveLanguage, type Language } from '@/i18n/language';

export function getDeviceLanguage(): Language {
  return resolveLanguage(getLocales().flatMap((locale) => locale.languageCode ?? []));
}
