import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { TripMap } from '@/components/map/TripMap';
import { NoTripState } from '@/components/results/NoTripState';
import { OptionCard } from '@/components/results/OptionCard';
import { OptionsSheet } from '@/components/results/OptionsSheet';
import { useTripResults } from '@/components/results/useTripResults';
import { TripTitle } from '@/components/trip/TripTitle';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { MapSheetLayout, type MapSheetHandle } from '@/components/ui/MapSheetLayout';
import type { PlaceRef } from '@/domain/places/types';
import type { TripOption } from '@/domain/planner/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

interface ResultsHeadingProps {
  optionCount: number;
  isDetour: boolean;
}

/** The option count, and each setting that makes these results differ from the default ones. */
function ResultsHeading({ optionCount, isDetour }: ResultsHeadingProps): ReactElement {
  const t = useTranslate();
  const { ridePreference, passengerType, avoidedRouteIds } = useAppStore(
    'preferences',
    (state) => state,
  );
  const title = t('results.optionCount', { count: optionCount });
  useAnnouncement(title);

  return (
    <View style={layoutStyles.wrappingRow}>
      <AppText role="heading" variant="header" style={layoutStyles.grow}>
        {title}
      </AppText>
      {isDetour && <Badge tone="accent" icon="sync" label={t('results.longWayRound')} />}
      {ridePreference === 'aircon' && (
        <Badge tone="aircon" icon="snow" label={t('common.ridePreference.aircon')} />
      )}
      {avoidedRouteIds.length > 0 && (
        <Badge
          icon="remove-circle-outline"
          label={t('results.avoidedCount', { count: avoidedRouteIds.length })}
        />
      )}
      {passengerType === 'discounted' && (
        <Badge icon="pricetag-outline" label={t('trip.discountedFare')} />
      )}
    </View>
  );
}

const NO_OPTIONS: TripOption[] = [];

function Results({ from, to }: { from: PlaceRef; to: PlaceRef }): ReactElement {
  const t = useTranslate();
  const colors = useColors();
  const navigation = useAppNavigation();
  const layoutRef = useRef<MapSheetHandle>(null);
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const [allowsDetour, setAllowsDetour] = useState(false);
  const [chosenOption, setChosenOption] = useState<TripOption>();
  const openOption = useAppStore('trip', (state) => state.openOption);
  const results = useTripResults(from, to, allowsDetour);
  const options = results?.options ?? NO_OPTIONS;
  // A new search returns new objects, so its selection starts at the recommended option.
  const selectedOption = options.find((option) => option === chosenOption) ?? options.at(0);

  function selectOption(optionId: string): void {
    setChosenOption(options.find(({ id }) => id === optionId));
  }

  function openTripDetail(option: TripOption): void {
    setChosenOption(option);
    openOption(option);
    navigation.navigate('TripDetail');
  }

  function showOptionOnMap(optionId: string): void {
    selectOption(optionId);
    layoutRef.current?.collapseSheet();
  }

  return (
    <>
      <MapSheetLayout
        ref={layoutRef}
        collapsedFraction={0.54}
        renderMap={(padding) => (
          <TripMap
            from={from}
            to={to}
            options={options}
            selectedOptionId={selectedOption?.id ?? null}
            padding={padding}
            onSelectOption={selectOption}
          />
        )}
        topBar={
          <>
            <TripTitle from={from} to={to} />
            <IconButton
              icon="options-outline"
              variant="floating"
              accessibilityLabel={t('results.options.title')}
              onPress={() => setIsOptionsSheetOpen(true)}
            />
          </>
        }
      >
        {!results && (
          <EmptyState
            illustration={<ActivityIndicator size="large" color={colors.accent} />}
            title={t('results.searching')}
          />
        )}
        {results?.noTripCause && (
          <NoTripState
            cause={results.noTripCause}
            onAllowDetour={() => setAllowsDetour(true)}
            onOpenOptions={() => setIsOptionsSheetOpen(true)}
          />
        )}
        {results && options.length > 0 && (
          <View style={styles.list}>
            <ResultsHeading optionCount={options.length} isDetour={results.isDetour} />
            {options.map((option) => (
              <OptionCard
                key={option.id}
                option={option}
                recommendedOption={options[0]}
                isSelected={option === selectedOption}
                onOpen={() => openTripDetail(option)}
                onShowOnMap={() => showOptionOnMap(option.id)}
              />
            ))}
          </View>
        )}
      </MapSheetLayout>
      {isOptionsSheetOpen && <OptionsSheet onClose={() => setIsOptionsSheetOpen(false)} />}
    </>
  );
}

export function ResultsScreen(): ReactElement | null {
  const from = useAppStore('placeSelection', (state) => state.from);
  const to = useAppStore('placeSelection', (state) => state.to);
  return from && to && <Results from={from} to={to} />;
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
