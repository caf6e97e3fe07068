import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentLocation } from '@/components/location/useCurrentLocation';
import { getSavedPlaceIcon, RecentSearchRow } from '@/components/saved/SavedRows';
import { useRecents } from '@/components/saved/useSavedPlaces';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { toPlaceRef } from '@/domain/saved/savedPlace';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { useTripSearch } from '@/hooks/useTripSearch';
import { getNextEndpoint } from '@/store/placeSelectionStore';
import { spacing } from '@/theme/metrics';

/** One-tap ways to fill a field without opening place search. */
export function ShortcutChips(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { requestLocation } = useCurrentLocation('from');
  const savedPlaces = useAppStore('saved', (state) => state.places);
  const nextEndpoint = useAppStore('placeSelection', getNextEndpoint);
  const fillNextEndpoint = useAppStore('placeSelection', (state) => state.fillNextEndpoint);

  return (
    <ChipRow>
      <Chip icon="locate" label={t('common.useCurrentLocation')} onPress={requestLocation} />
      {savedPlaces.map((place) => (
        <Chip
          key={place.id}
          icon={getSavedPlaceIcon(place.label)}
          label={place.label}
          onPress={() => fillNextEndpoint(toPlaceRef(place))}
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

/** The Saved tab lists the rest. */
const MAX_ROW_COUNT = 2;

/** Until the first search, tells the rider that the map is tappable. */
export function RecentTrips(): ReactElement | null {
  const t = useTranslate();
  const searchTrips = useTripSearch();
  const recents = useRecents(MAX_ROW_COUNT);
  const isCompact = useIsCompactLayout();
  if (recents.length === 0) {
    return isCompact ? null : (
      <AppText variant="caption" color="secondaryText" isCentered style={styles.mapHint}>
        {t('plan.mapHint')}
      </AppText>
    );
  }

  return (
    <View>
      <SectionHeader title={t('plan.recentTrips')} />
      {recents.map((recent) => (
        <RecentSearchRow
          key={recent.id}
          recent={recent}
          onPress={() => searchTrips(recent.from, recent.to)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ mapHint: { marginTop: 4, marginHorizontal: spacing.gutter } });
