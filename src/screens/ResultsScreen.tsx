import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { TripMap } from '@/components/map/TripMap';
import { NoTripState } from '@/components/results/NoTripState';
import { OptionCard } from '@/components/results/OptionCard';
import { OptionsSheet } from '@/components/results/OptionsSheet';
import { ResultsHeading } from '@/components/results/ResultsHeading';
import { TripTitle } from '@/components/trip/TripTitle';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { MapSheetLayout, type MapSheetHandle } from '@/components/ui/MapSheetLayout';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

export function ResultsScreen(): ReactElement | null {
  const t = useTranslate();
  const colors = useColors();
  const navigation = useAppNavigation();
  const layoutRef = useRef<MapSheetHandle>(null);
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const { query, isSearching, options, noTripCause, selectedOptionId, selectOption } = useAppStore(
    'trip',
    (state) => state,
  );
  if (!query) return null;

  function openOption(optionId: string): void {
    selectOption(optionId);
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
            from={query.from}
            to={query.to}
            options={options}
            selectedOptionId={selectedOptionId}
            padding={padding}
            onSelectOption={selectOption}
          />
        )}
        topBar={
          <>
            <TripTitle from={query.from} to={query.to} />
            <IconButton
              icon="options-outline"
              variant="floating"
              accessibilityLabel={t('results.options.title')}
              onPress={() => setIsOptionsSheetOpen(true)}
            />
          </>
        }
      >
        {isSearching && (
          <EmptyState
            illustration={<ActivityIndicator size="large" color={colors.accent} />}
            title={t('results.searching')}
          />
        )}
        {noTripCause && (
          <NoTripState cause={noTripCause} onOpenOptions={() => setIsOptionsSheetOpen(true)} />
        )}
        {options.length > 0 && (
          <View style={styles.list}>
            <ResultsHeading optionCount={options.length} allowsDetour={query.allowsDetour} />
            {options.map((option) => (
              <OptionCard
                key={option.id}
                option={option}
                recommendedOption={options[0]}
                isSelected={option.id === selectedOptionId}
                onOpen={() => openOption(option.id)}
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

const styles = StyleSheet.create({ list: { gap: spacing.sm, paddingHorizontal: spacing.gutter } });
