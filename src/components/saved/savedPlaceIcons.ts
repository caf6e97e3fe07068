import type { IconName } from '@/components/ui/Icon';
import { translators } from '@/i18n/translate';

/** The labels that the naming sheet offers, as keys of `saved.suggestions`. */
export const LABEL_SUGGESTIONS = [
  { key: 'home', icon: 'home' },
  { key: 'work', icon: 'briefcase' },
  { key: 'school', icon: 'school' },
] as const;

/** Covers every language, so a place keeps its icon when the language changes. */
const ICONS_BY_LABEL = new Map<string, IconName>(
  LABEL_SUGGESTIONS.flatMap(({ key, icon }) =>
    Object.values(translators).map(
      (t) => [t(`saved.suggestions.${key}`).toLowerCase(), icon] as const,
    ),
  ),
);

export function getSavedPlaceIcon(label: string): IconName {
  return ICONS_BY_LABEL.get(label.toLowerCase()) ?? 'bookmark';
}
