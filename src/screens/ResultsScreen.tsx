import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TripMap, type TripMapProps } from '@/components/map/TripMap';
import { EndpointProblems } from '@/components/plan/TripForm';
import { EndpointBar } from '@/components/results/EndpointBar';
import { NoTripState } from '@/components/results/NoTripState';
import { OptionCard } from '@/components/results/OptionCard';
import { OptionsSheet } from '@/components/results/OptionsSheet';
import { ResultsHeader } from '@/components/results/ResultsHeader';
import { useOptionSelection, type OptionSelection } from '@/components/results/useOptionSelection';
import { useTripResults, type TripResults } from '@/components/results/useTripResults';
import { MapSheetLayout, type MapSheetHandle } from '@/components/ui/MapSheetLayout';
import { sumBy } from '@/domain/collections';
import type { PlaceRef } from '@/domain/places/types';
import type { TripOption } from '@/domain/planner/types';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import type { Translate } from '@/i18n/translate';
import { applyVehicleOverrides } from '@/store/tripStore';
import { spacing } from '@/theme/metrics';

/** The collapsed sheet's share of the screen for one, two and three one-ride cards. */
const SHEET_FRACTIONS = [0.42, 0.53, 0.645];

function getSheetFraction({ options, feederOptions }: TripResults): number {
  const lastIndex = SHEET_FRACTIONS.length - 1;
  if (feederOptions.length > 0) return SHEET_FRACTIONS[Math.min(feederOptions.length, lastIndex)];
  const rideCount = sumBy(options, (option) => Math.max(option.rides, 1));
  return SHEET_FRACTIONS[Math.max(0, Math.min(rideCount - 1, lastIndex))];
}

function describeResults(t: Translate, { status, options }: TripResults): string {
  if (status !== 'planned') return t(`results.${status}`);
  if (options.length === 0) return t('results.noTrip.title');
  return t('results.optionCount', { count: options.length });
}

interface OptionListProps {
  options: TripOption[];
  selection: OptionSelection;
  onOpen: (optionId: string) => void;
  onShowOnMap: (optionId: string) => void;
}

/** Applies the rider's vehicle choices below the screen, so that a toggle does not reach the map. */
function OptionList({ options, ...cardProps }: OptionListProps): ReactElement[] {
  const overrides = useAppStore('trip', (state) => state.vehicleOverrides);
  const ridePreference = useAppStore('preferences', (state) => state.ridePreference);
  const pricedOptions = useMemo(
    () => options.map((option) => applyVehicleOverrides(option, overrides, ridePreference)),
    [options, overrides, ridePreference],
  );
  return pricedOptions.map((option) => (
    <OptionCard key={option.id} option={option} options={pricedOptions} {...cardProps} />
  ));
}

interface ResultsMapProps extends Omit<TripMapProps, 'selectedOptionId'> {
  selection: OptionSelection;
}

/** Follows the selection after the cards have shown it, because naming a trip's stops takes time. */
function ResultsMap({ selection, ...mapProps }: ResultsMapProps): ReactElement {
  const selectedOption = useStore(selection, (state) => state.selectedOption);
  const deferredOption = useDeferredValue(selectedOption);
  // After a new search, the deferred option still belongs to the previous list.
  const shownOption =
    mapProps.options.find((option) => option === deferredOption) ?? selectedOption;
  return <TripMap {...mapProps} selectedOptionId={shownOption?.id ?? null} />;
}

interface Endpoints {
  from: PlaceRef;
  to: PlaceRef;
}

function Results({ from, to }: Endpoints): ReactElement {
  const t = useTranslate();
  const colors = useColors();
  const navigation = useAppNavigation();
  const { playHaptic } = useServices();
  const layoutRef = useRef<MapSheetHandle>(null);
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const [detourEndpoints, setDetourEndpoints] = useState<Endpoints>();
  const openOption = useAppStore('trip', (state) => state.openOption);

  const results = useTripResults(detourEndpoints?.from === from && detourEndpoints.to === to);
  const { noTripCause } = results;
  const options = noTripCause ? results.feederOptions : results.options;
  const selection = useOptionSelection(options);

  function showOnMap(optionId: string): void {
    playHaptic('selection');
    selection.getState().selectOption(optionId);
    layoutRef.current?.collapseSheet();
  }

  function openTripDetail(optionId: string): void {
    const option = options.find(({ id }) => id === optionId);
    if (!option) return;
    selection.getState().selectOption(optionId);
    openOption(option);
    navigation.navigate('TripDetail');
  }

  const openOptionsSheet = (): void => setIsOptionsSheetOpen(true);

  return (
    <>
      <MapSheetLayout
        ref={layoutRef}
        collapsedFraction={getSheetFraction(results)}
        renderMap={(padding) => (
          <ResultsMap
            from={from}
            to={to}
            options={options}
            selection={selection}
            showsNetwork={results.options.length === 0}
            padding={padding}
            onSelectOption={showOnMap}
          />
        )}
        topBar={<EndpointBar />}
      >
        <ResultsHeader
          title={describeResults(t, results)}
          selection={selection}
          onOpenOptions={openOptionsSheet}
        />
        {noTripCause && (
          <NoTripState
            cause={noTripCause}
            hasFeederOptions={options.length > 0}
            onAllowDetour={() => setDetourEndpoints({ from, to })}
            onOpenOptions={openOptionsSheet}
          />
        )}
        <View style={styles.list}>
          <EndpointProblems />
          {results.status === 'pending' && (
            <ActivityIndicator size="large" color={colors.accent} style={styles.spinner} />
          )}
          <OptionList
            options={options}
            selection={selection}
            onOpen={openTripDetail}
            onShowOnMap={showOnMap}
          />
        </View>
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
  list: { gap: 8, paddingHorizontal: spacing.md },
  spinner: { marginTop: 2 * spacing.section },
});
