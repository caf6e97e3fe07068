import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Wordmark } from '@/components/illustrations/Wordmark';
import { LocationProblem } from '@/components/location/LocationProblem';
import { NetworkMap } from '@/components/map/NetworkMap';
import { EndpointCard } from '@/components/plan/EndpointCard';
import { EndpointErrorNotice } from '@/components/plan/EndpointErrorNotice';
import { ShortcutChips } from '@/components/plan/ShortcutChips';
import { RecentTrips } from '@/components/plan/RecentTrips';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useAppContext';
import { useLayoutHeight } from '@/hooks/useLayoutHeight';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { useTripSearch } from '@/hooks/useTripSearch';
import { radii, shadows, spacing } from '@/theme/metrics';

const ESTIMATED_PANEL_HEIGHT = 300;

export function PlanScreen(): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const searchTrips = useTripSearch();
  const from = useAppStore('placeSelection', (state) => state.from);
  const to = useAppStore('placeSelection', (state) => state.to);

  const top = useSafeAreaInsets().top + spacing.sm;
  const [panelHeight, onPanelLayout] = useLayoutHeight(ESTIMATED_PANEL_HEIGHT);
  const mapPadding = useMemo(
    () => ({ top, bottom: panelHeight, left: 0, right: 0 }),
    [top, panelHeight],
  );

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <NetworkMap from={from} to={to} padding={mapPadding} />
      </View>
      <View style={[styles.wordmark, { top }]}>
        <Wordmark size="small" />
      </View>
      <View onLayout={onPanelLayout} style={styles.panel}>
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
          <Button
            icon="search"
            label={t('plan.search')}
            isDisabled={!from || !to}
            onPress={() => from && to && searchTrips(from, to)}
            style={styles.searchButton}
          />
          <RecentTrips />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, justifyContent: 'flex-end' },
  wordmark: { position: 'absolute', left: spacing.gutter, pointerEvents: 'none' },
  panel: {
    maxHeight: '76%',
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.overMap,
  },
  panelContent: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  form: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  searchButton: { marginHorizontal: spacing.gutter },
}));
