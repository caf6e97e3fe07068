import type { ReactElement, ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { RecentSearch } from '@/domain/saved/recentSearch';
import type { SavedPlace } from '@/domain/saved/savedPlace';
import { useTranslate } from '@/hooks/useTranslate';
import { formatSavedAddress } from '@/i18n/describePlace';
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

interface SavedPlaceRowProps {
  place: SavedPlace;
  onPress: () => void;
  actions?: ReactNode;
}

export function SavedPlaceRow({ place, ...rowProps }: SavedPlaceRowProps): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      leading={<IconTile icon={getSavedPlaceIcon(place.label)} tone="accent" />}
      title={place.label}
      subtitle={formatSavedAddress(t, place)}
      {...rowProps}
    />
  );
}

interface RecentSearchRowProps {
  recent: RecentSearch;
  onPress: () => void;
  actions?: ReactNode;
}

export function RecentSearchRow({ recent, ...rowProps }: RecentSearchRowProps): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      leading={<IconTile icon="time-outline" />}
      title={recent.to.label}
      subtitle={t('saved.recentFrom', { from: recent.from.label })}
      {...rowProps}
    />
  );
}
