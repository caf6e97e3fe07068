import type { ReactElement } from 'react';

import { useCurrentLocation } from '@/components/location/useCurrentLocation';
import { getSavedPlaceIcon } from '@/components/saved/SavedRows';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { toPlaceRef } from '@/domain/saved/savedPlace';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { getNextEndpoint } from '@/store/placeSelectionStore';

/** One-tap ways to fill a field without opening place search. */
export function ShortcutChips(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { requestLocation } = useCurrentLocation('from');
  const savedPlaces = useAppStore('saved', (state) => state.places);
  const nextEndpoint = useAppStore('placeSelection', getNextEndpoint);
  const setPlace = useAppStore('placeSelection', (state) => state.setPlace);

  return (
    <ChipRow>
      <Chip icon="locate" label={t('common.useCurrentLocation')} onPress={requestLocation} />
      {savedPlaces.map((place) => (
        <Chip
          key={place.id}
          icon={getSavedPlaceIcon(place.label)}
          label={place.label}
          onPress={() => setPlace(nextEndpoint, toPlaceRef(place))}
        />
      ))}
      <Chip
        icon="map"
        label={t('common.pickOnMap')}
        onPress={() => navigation.navigate('MapPick', { target: nextEndpoint })}
      />
    </ChipRow>
  );
}
