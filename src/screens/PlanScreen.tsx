import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InterruptedTrip } from '@/components/guidance/InterruptedTrip';
import { Wordmark } from '@/components/illustrations/Wordmark';
import { NetworkMap } from '@/components/map/NetworkMap';
import { ServiceNotices } from '@/components/notices/TravelNotices';
import { useGeoLinks } from '@/components/places/useGeoLinks';
import { SelectionPanel } from '@/components/plan/SelectionPanel';
import { EndpointCard, EndpointProblems, SearchButton } from '@/components/plan/TripForm';
import { RecentTrips, ShortcutChips } from '@/components/plan/TripShortcuts';
import { AppText } from '@/components/ui/AppText';
import { BottomPanel } from '@/components/ui/BottomPanel';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { MapSelection } from '@/domain/map/mapPress';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useLayoutHeight } from '@/hooks/useLayoutHeight';
import { useTranslate } from '@/hooks/useTranslate';
import type { PlaceSelectionState } from '@/store/placeSelectionStore';
import { spacing } from '@/theme/metrics';

const ESTIMATED_PANEL_HEIGHT = 318;

/** A selection lasts until a field is filled, from the map, from Saved or by a link. */
interface Press {
  selection: MapSelection | null;
  places: PlaceSelectionState;
}

function PlanForm(): ReactElement {
  const t = useTranslate();
  const isCompact = useIsCompactLayout();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.panelContent}>
      <View style={styles.form}>
        <InterruptedTrip />
        <View style={layoutStyles.tightRow}>
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.3}
            style={layoutStyles.fill}
          >
            {t('plan.title')}
          </AppText>
          {!isCompact && <Wordmark size="small" />}
        </View>
        <ServiceNotices />
        <EndpointCard />
        <EndpointProblems />
      </View>
      <ShortcutChips />
      <SearchButton style={styles.searchButton} />
      <RecentTrips />
    </ScrollView>
  );
}

export function PlanScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { playHaptic } = useServices();
  useGeoLinks();

  const places = useAppStore('placeSelection', (state) => state);
  const [press, setPress] = useState<Press | null>(null);
  const selection = press?.places === places ? press.selection : null;
  const clearSelection = useCallback(() => setPress(null), []);

  const { top } = useSafeAreaInsets();
  const [panelHeight, onPanelLayout] = useLayoutHeight(ESTIMATED_PANEL_HEIGHT);
  const mapPadding = { top, bottom: panelHeight, left: 0, right: 0 };

  function applySelection(pressedSelection: MapSelection | null): void {
    if (pressedSelection) playHaptic('selection');
    if (pressedSelection?.kind === 'routes' && pressedSelection.routeIds.length === 1) {
      navigation.navigate('RouteDetail', { routeId: pressedSelection.routeIds[0] });
    } else {
      setPress({ selection: pressedSelection, places });
    }
  }

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <NetworkMap
          from={places.from}
          to={places.to}
          selection={selection}
          padding={mapPadding}
          onSelect={applySelection}
        />
      </View>
      {/* A selection keeps the form's height, so that the panel never covers the pressed point. */}
      <BottomPanel
        onLayout={onPanelLayout}
        style={[styles.panel, selection && { height: panelHeight }]}
      >
        {selection ? (
          <SelectionPanel selection={selection} onClose={clearSelection} />
        ) : (
          <PlanForm />
        )}
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    maxHeight: '72%',
    paddingTop: spacing.sm,
  },
  panelContent: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  form: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  searchButton: { marginHorizontal: spacing.gutter },
});
