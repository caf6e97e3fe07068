import type { ReactElement } from 'react';

import { SavedPlaceRow } from '@/components/saved/SavedPlaceRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { PlaceRef } from '@/domain/places/types';
import { toPlaceRef } from '@/domain/saved/savedPlace';
import { listRecentPlaces } from '@/domain/saved/suggestions';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';

import { RowList } from './RowList';

/** The rider's saved places and the places of their recent searches. */
export function PlaceHistory({ onSelect }: { onSelect: (place: PlaceRef) => void }): ReactElement {
  const t = useTranslate();
  const savedPlaces = useAppStore('saved', (state) => state.places);
  const recents = useAppStore('saved', (state) => state.recents);
  const recentPlaces = listRecentPlaces(recents, savedPlaces);
  return (
    <>
      {savedPlaces.length > 0 && <SectionHeader title={t('placeSearch.savedPlaces')} />}
      <RowList>
        {savedPlaces.map((place) => (
          <SavedPlaceRow key={place.id} place={place} onPress={() => onSelect(toPlaceRef(place))} />
        ))}
      </RowList>
      {recentPlaces.length > 0 && <SectionHeader title={t('placeSearch.recentPlaces')} />}
      <RowList>
        {recentPlaces.map((place) => (
          <ListRow
            key={`${place.lat},${place.lng}`}
            title={place.label}
            leading={<IconTile icon="time" shape="disc" />}
            onPress={() => onSelect(place)}
          />
        ))}
      </RowList>
    </>
  );
}
