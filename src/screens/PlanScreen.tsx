import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Wordmark } from '@/components/illustrations/Wordmark';
import { LocationProblem } from '@/components/location/LocationProblem';
import { NetworkMap } from '@/components/map/NetworkMap';
import { useGeoLinks } from '@/components/places/useGeoLinks';
import { EndpointCard, EndpointErrorNotice, SearchButton } from '@/components/plan/TripForm';
import { RecentTrips, ShortcutChips } from '@/components/plan/TripShortcuts';
import { AppText } from '@/components/ui/AppText';
import { BottomPanel } from '@/components/ui/BottomPanel';
import { useAppStore } from '@/hooks/useAppContext';
import { useLayoutHeight } from '@/hooks/useLayoutHeight';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

const ESTIMATED_PANEL_HEIGHT = 300;
const WORDMARK_HEIGHT = 28;

export function PlanScreen(): ReactElement {
  const t = useTranslate();
  useGeoLinks();
  const from = useAppStore('placeSelection', (state) => state.from);
  const to = useAppStore('placeSelection', (state) => state.to);

  const top = useSafeAreaInsets().top + spacing.sm;
  const [panelHeight, onPanelLayout] = useLayoutHeight(ESTIMATED_PANEL_HEIGHT);
  const mapPadding = { top: top + WORDMARK_HEIGHT, bottom: panelHeight, left: 0, right: 0 };

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <NetworkMap from={from} to={to} padding={mapPadding} />
      </View>
      <View style={[styles.wordmark, { top }]}>
        <Wordmark size="small" />
      </View>
      <BottomPanel onLayout={onPanelLayout} style={styles.panel}>
        <ScrollView bounces={false} contentContainerStyle={styles.panelContent}>
          <View style={styles.form}>
            <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
              {t('plan.title')}
            </AppText>
            <EndpointCard />
            <LocationProblem targets={['from', 'to']} />
            <EndpointErrorNotice />
          </View>
          <ShortcutChips />
          <SearchButton style={styles.searchButton} />
          <RecentTrips />
        </ScrollView>
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  wordmark: { position: 'absolute', left: spacing.gutter, pointerEvents: 'none' },
  panel: {
    maxHeight: '72%',
    paddingTop: spacing.sm,
  },
  panelContent: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  form: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  searchButton: { marginHorizontal: spacing.gutter },
});
