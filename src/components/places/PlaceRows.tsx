import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { SavedPlaceRow } from '@/components/saved/SavedRows';
import { AppText } from '@/components/ui/AppText';
import { Divider, ROW_TITLE_INSET } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import type { PlaceMatch, PlaceRef } from '@/domain/places/types';
import { toPlaceRef } from '@/domain/saved/savedPlace';
import { listRecentPlaces } from '@/domain/saved/suggestions';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatAddress, formatDistance } from '@/i18n/format';

import { categoryIcons } from './categoryIcons';
import type { PlacePicker } from './usePlacePicker';

/** Separates its rows with hairlines. */
export function RowList({ children }: PropsWithChildren): ReactNode {
  return Children.map(children, (row, index) => (
    <>
      {index > 0 && <Divider inset={ROW_TITLE_INSET} />}
      {row}
    </>
  ));
}

export function PlaceShortcuts({ picker }: { picker: PlacePicker }): ReactElement {
  const t = useTranslate();
  return (
    <RowList>
      <ListRow
        title={t('common.useCurrentLocation')}
        leading={<IconTile icon="navigate" tone="accent" shape="disc" />}
        onPress={picker.selectCurrentLocation}
      />
      <MapPickRow onPress={picker.openMapPick} />
    </RowList>
  );
}

export function MapPickRow({ onPress }: { onPress: () => void }): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      title={t('common.pickOnMap')}
      leading={<IconTile icon="map" tone="accent" shape="disc" />}
      onPress={onPress}
    />
  );
}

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

interface PlaceMatchRowProps {
  match: PlaceMatch;
  picker: PlacePicker;
}

export function PlaceMatchRow({ match, picker }: PlaceMatchRowProps): ReactElement {
  const t = useTranslate();
  const { label, lat, lng, source, category } = match;
  const { otherEndpoint, selectPlace } = picker;
  const subtitle =
    category === 'barangay'
      ? t('placeSearch.barangay', { area: match.areaName })
      : formatAddress(t, { ...match, streetName: null });

  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      leading={<IconTile icon={categoryIcons[category]} shape="disc" />}
      trailing={
        otherEndpoint && (
          <AppText variant="secondary" color="secondaryText" isTabular maxFontSizeMultiplier={1.2}>
            {formatDistance(measureDistanceM(toLatLng(otherEndpoint), toLatLng(match)))}
          </AppText>
        )
      }
      onPress={() => selectPlace({ label, lat, lng, source })}
    />
  );
}
