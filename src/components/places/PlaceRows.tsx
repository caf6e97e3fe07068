import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SavedPlaceRow } from '@/components/saved/SavedRows';
import { useRecents } from '@/components/saved/useSavedPlaces';
import { AppText } from '@/components/ui/AppText';
import { Divider, ROW_TITLE_INSET } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { toLatLng, type GeoPoint } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import { toPlainPlace } from '@/domain/places/placeMatch';
import type { Address, PlaceCategory, PlaceMatch, PlaceRef } from '@/domain/places/types';
import { toPlaceRef, type SavedPlace } from '@/domain/saved/savedPlace';
import { listRecentPlaces } from '@/domain/saved/suggestions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useScheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { createAddressedPlace, formatMatchAddress, formatPlaceAddress } from '@/i18n/describePlace';
import { formatDistance } from '@/i18n/format';
import { mapColorsByScheme, placeColorNames } from '@/theme/mapColors';
import { radii } from '@/theme/metrics';

import { categoryIcons } from './categoryIcons';
import type { PlacePicker } from './usePlacePicker';

interface PickerProps {
  picker: PlacePicker;
}

/** Separates its rows with hairlines. */
function RowList({ children }: PropsWithChildren): ReactNode {
  return Children.map(children, (row, index) => (
    <>
      {index > 0 && <Divider inset={ROW_TITLE_INSET} />}
      {row}
    </>
  ));
}

export function PlaceShortcuts({ picker }: PickerProps): ReactElement {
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

export function SavedPlaceRows({
  places,
  picker,
}: PickerProps & { places: SavedPlace[] }): ReactElement {
  return (
    <RowList>
      {places.map((place) => (
        <SavedPlaceRow
          key={place.id}
          place={place}
          onPress={() => picker.selectPlace(toPlaceRef(place))}
        />
      ))}
    </RowList>
  );
}

/** The rider's saved places and the places of their recent searches. */
export function PlaceHistory({ picker }: PickerProps): ReactElement {
  const t = useTranslate();
  const savedPlaces = useAppStore('saved', (state) => state.places);
  const recentPlaces = listRecentPlaces(useRecents(), savedPlaces);
  return (
    <>
      {savedPlaces.length > 0 && <SectionHeader title={t('placeSearch.savedPlaces')} />}
      <SavedPlaceRows places={savedPlaces} picker={picker} />
      {recentPlaces.length > 0 && <SectionHeader title={t('placeSearch.recentPlaces')} />}
      <RowList>
        {recentPlaces.map((place, index) => (
          <ListRow
            key={index}
            title={place.label}
            leading={<IconTile icon="time" shape="disc" />}
            onPress={() => picker.selectPlace(place)}
          />
        ))}
      </RowList>
    </>
  );
}

/** The disc that the map draws for `category`, at the size of a row's icon. */
export function CategoryDisc({ category }: { category: PlaceCategory }): ReactElement {
  const colorName = category === 'street' ? 'civicPlace' : placeColorNames[category];
  return (
    <View style={[styles.disc, { backgroundColor: mapColorsByScheme[useScheme()][colorName] }]}>
      <Icon name={categoryIcons[category]} color="page" />
    </View>
  );
}

export function MatchRows({
  matches,
  picker,
}: PickerProps & { matches: PlaceMatch[] }): ReactElement {
  return (
    <RowList>
      {matches.map((match, rank) => (
        <MatchRow key={rank} match={match} picker={picker} />
      ))}
    </RowList>
  );
}

interface MatchRowProps extends PickerProps {
  match: PlaceMatch;
}

function useAddress(point: GeoPoint): Address | null {
  const addressIndex = useAppStore('dataset', (state) => state.addressIndex);
  return addressIndex?.findAddress(toLatLng(point)) ?? null;
}

function MatchRow({ match, picker }: MatchRowProps): ReactElement {
  const t = useTranslate();
  const subtitle = formatMatchAddress(t, match, useAddress(match)?.streetName ?? null);
  return (
    <PlaceRow
      place={toPlainPlace(match)}
      category={match.category}
      subtitle={subtitle}
      picker={picker}
    />
  );
}

/** A point without a name is labelled like a pin, with its coordinates underneath. */
export function PastedPlaceRow({ match, picker }: MatchRowProps): ReactElement {
  const t = useTranslate();
  const address = useAddress(match);
  const pin =
    match.source === 'pin' && address && createAddressedPlace(t, toLatLng(match), 'pin', address);
  useAnnouncement(t('placeSearch.pastedLocation'));
  return (
    <PlaceRow
      place={pin || toPlainPlace(match)}
      category={null}
      subtitle={pin ? match.label : formatPlaceAddress(t, match.label, address ?? match)}
      picker={picker}
    />
  );
}

interface PlaceRowProps extends PickerProps {
  place: PlaceRef;
  category: PlaceCategory | null;
  subtitle: string;
}

function PlaceRow({ place, category, subtitle, picker }: PlaceRowProps): ReactElement {
  const { origin, selectPlace } = picker;
  return (
    <ListRow
      title={place.label}
      subtitle={subtitle}
      leading={
        category ? (
          <CategoryDisc category={category} />
        ) : (
          <IconTile icon="location" tone="accent" shape="disc" />
        )
      }
      trailing={
        origin && (
          <AppText variant="secondary" color="secondaryText" isTabular maxFontSizeMultiplier={1.2}>
            {formatDistance(measureDistanceM(toLatLng(origin), toLatLng(place)))}
          </AppText>
        )
      }
      onPress={() => selectPlace(place)}
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
