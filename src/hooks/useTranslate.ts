import { translators, type Translate } from '@/i18n/translate';

import { useAppStore } from './useAppContext';

export function useTranslate(): Translate {
  return translators[useAppStore('preferences', (state) => state.language)];
}
