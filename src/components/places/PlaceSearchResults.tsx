import { memo, useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { SavedPlaceRow } from '@/components/saved/SavedRows';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { PlaceMatch, PlaceRef } from '@/domain/places/types';
import { toPlaceRef, type SavedPlace } from '@/domain/saved/savedPlace';
import { filterSavedPlaces } from '@/domain/saved/suggestions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { OfflineError } from '@/services/placeSearch';
import type { PlaceTarget } from '@/store/placeSelectionStore';
import { spacing } from '@/theme/metrics';

import { MajorPlaces } from './MajorPlaces';
import { MapPickRow, PlaceHistory, PlaceMatchRow, PlaceShortcuts, RowList } from './PlaceRows';
import { usePlacePicker, type PlacePicker } from './usePlacePicker';

type PlaceSearchResult =
  | { status: 'idle' | 'offline' | 'loading' | 'noMatch' }
  | { status: 'matches'; savedPlaces: SavedPlace[]; matches: PlaceMatch[] };

function usePlaceSearch(query: string, origin: PlaceRef | null): PlaceSearchResult {
  const { createPlaceSearch } = useServices();
  const gazetteer = useAppStore('dataset', (state) => state.gazetteer);
  const allSavedPlaces = useAppStore('saved', (state) => state.places);
  const isOnline = useIsOnline();

  return useMemo(() => {
    let matches: PlaceMatch[];
    try {
      // An empty query is searched too, so that the offline message precedes any typing.
      matches = createPlaceSearch({ gazetteer, isOnline }).search(query, origin);
    } catch (error) {
      if (error instanceof OfflineError) return { status: 'offline' };
      throw error;
    }
    if (query === '') return { status: 'idle' };
    const savedPlaces = filterSavedPlaces(allSavedPlaces, query);
    if (savedPlaces.length + matches.length > 0) return { status: 'matches', savedPlaces, matches };
    return { status: gazetteer ? 'noMatch' : 'loading' };
  }, [createPlaceSearch, gazetteer, isOnline, allSavedPlaces, query, origin]);
}

interface PlaceSearchResultsProps {
  query: string;
  target: PlaceTarget;
}

/** Memoised so that a keystroke renders the field first and the deferred `query` afterwards. */
export const PlaceSearchResults = memo(function PlaceSearchResults({
  query,
  target,
}: PlaceSearchResultsProps): ReactElement {
  const t = useTranslate();
  const colors = useColors();
  const picker = usePlacePicker(target);
  const result = usePlaceSearch(query, picker.otherEndpoint);

  switch (result.status) {
    case 'idle':
      return (
        <>
          <PlaceShortcuts picker={picker} />
          <PlaceHistory onSelect={picker.selectPlace} />
          <MajorPlaces picker={picker} />
        </>
      );
    case 'offline':
      return (
        <>
          <Notice
            icon="cloud-offline"
            tone="warning"
            title={t('placeSearch.offline')}
            style={styles.notice}
          />
          <PlaceShortcuts picker={picker} />
          <PlaceHistory onSelect={picker.selectPlace} />
        </>
      );
    case 'loading':
      return (
        <ActivityIndicator
          accessibilityLabel={t('placeSearch.loading')}
          color={colors.brand}
          style={styles.spinner}
        />
      );
    case 'noMatch':
      return <NoMatch query={query} onMapPick={picker.openMapPick} />;
    case 'matches':
      return (
        <MatchList savedPlaces={result.savedPlaces} matches={result.matches} picker={picker} />
      );
  }
});

interface MatchListProps {
  savedPlaces: SavedPlace[];
  matches: PlaceMatch[];
  picker: PlacePicker;
}

function MatchList({ savedPlaces, matches, picker }: MatchListProps): ReactElement {
  const t = useTranslate();
  useAnnouncement(t('placeSearch.matchCount', { count: savedPlaces.length + matches.length }));
  return (
    <>
      <RowList>
        {savedPlaces.map((place) => (
          <SavedPlaceRow
            key={place.id}
            place={place}
            onPress={() => picker.selectPlace(toPlaceRef(place))}
          />
        ))}
        {matches.map((match, rank) => (
          <PlaceMatchRow key={rank} match={match} picker={picker} />
        ))}
      </RowList>
      <SectionHeader title={t('placeSearch.notListed')} />
      <MapPickRow onPress={picker.openMapPick} />
    </>
  );
}

function NoMatch({ query, onMapPick }: { query: string; onMapPick: () => void }): ReactElement {
  const t = useTranslate();
  useAnnouncement(t('placeSearch.matchCount', { count: 0 }));
  return (
    <EmptyState
      illustration={<Illustration name="noMatch" width={160} />}
      title={t('placeSearch.noMatch', { query })}
      message={t('placeSearch.noMatchHint')}
    >
      <Button label={t('common.pickOnMap')} icon="map" variant="tinted" onPress={onMapPick} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  spinner: { padding: spacing.section },
});
