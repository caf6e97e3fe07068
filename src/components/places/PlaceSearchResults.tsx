import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { Button } from '@/components/ui/Button';
import { Divider, ROW_TITLE_INSET } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { PlaceMatch } from '@/domain/places/types';
import type { SavedPlace } from '@/domain/saved/savedPlace';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import type { PlaceTarget } from '@/store/placeSelectionStore';
import { spacing } from '@/theme/metrics';

import { LandmarkBrowser } from './LandmarkBrowser';
import {
  MapPickRow,
  MatchRows,
  PastedPlaceRow,
  PlaceHistory,
  PlaceShortcuts,
  SavedPlaceRows,
} from './PlaceRows';
import { usePlacePicker, type PlacePicker } from './usePlacePicker';
import { usePlaceSearch, type PlaceSearchResult, type SearchFailure } from './usePlaceSearch';

const MAX_QUOTED_QUERY_LENGTH = 28;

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
  const picker = usePlacePicker(target);
  const { isOffline, result } = usePlaceSearch(query, picker.origin);
  return (
    <>
      {isOffline && (
        <Notice
          icon="cloud-offline"
          tone="warning"
          title={t('placeSearch.offline')}
          style={styles.notice}
        />
      )}
      <ResultContent query={query} result={result} picker={picker} />
    </>
  );
});

interface ResultContentProps {
  query: string;
  result: PlaceSearchResult;
  picker: PlacePicker;
}

function ResultContent({ query, result, picker }: ResultContentProps): ReactElement {
  const t = useTranslate();
  const colors = useColors();
  switch (result.status) {
    case 'idle':
      return (
        <>
          <PlaceShortcuts picker={picker} />
          <PlaceHistory picker={picker} />
          <LandmarkBrowser picker={picker} />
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
    case 'matches':
      return <MatchList {...result} picker={picker} />;
    case 'pasted':
      return (
        <>
          <SectionHeader title={t('placeSearch.pastedLocation')} />
          <PastedPlaceRow match={result.match} picker={picker} />
        </>
      );
    case 'failed':
      return <FailureState {...result} query={query} picker={picker} />;
  }
}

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
      <SavedPlaceRows places={savedPlaces} picker={picker} />
      {savedPlaces.length > 0 && matches.length > 0 && <Divider inset={ROW_TITLE_INSET} />}
      <MatchRows matches={matches} picker={picker} />
      <SectionHeader title={t('placeSearch.notListed')} />
      <MapPickRow onPress={picker.openMapPick} />
    </>
  );
}

interface FailureStateProps {
  failure: SearchFailure;
  suggestions: PlaceMatch[];
  query: string;
  picker: PlacePicker;
}

function truncateQuery(query: string): string {
  const characters = [...query];
  if (characters.length <= MAX_QUOTED_QUERY_LENGTH) return query;
  return `${characters.slice(0, MAX_QUOTED_QUERY_LENGTH).join('').trimEnd()}…`;
}

function FailureState({ failure, suggestions, query, picker }: FailureStateProps): ReactElement {
  const t = useTranslate();
  const areas = useAppStore('dataset', (state) => state.dataset.areas);
  // The drawing would push the button and the suggestions behind the keyboard.
  const hasIllustration = !useIsCompactLayout() && suggestions.length === 0;
  const title = t(`placeSearch.${failure}`, { query: truncateQuery(query) });
  useAnnouncement(failure === 'noMatch' ? t('placeSearch.matchCount', { count: 0 }) : title);
  return (
    <>
      <EmptyState
        illustration={hasIllustration && <Illustration name="noMatch" width={160} />}
        title={title}
        message={t(`placeSearch.${failure}Hint`, {
          areas: areas.map(({ name }) => name).join(', '),
        })}
      >
        <Button
          label={t('common.pickOnMap')}
          icon="map"
          variant="tinted"
          onPress={picker.openMapPick}
        />
      </EmptyState>
      {suggestions.length > 0 && <SectionHeader title={t('placeSearch.suggestions')} />}
      <MatchRows matches={suggestions} picker={picker} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  spinner: { padding: spacing.section },
});
