import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { toManilaDate } from '@/domain/dataset/fareRules';
import { isStoredTripExpired, restoreOption, type StoredTrip } from '@/domain/guidance/storedTrip';
import { useAppStore, useStores } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentMinuteMs } from '@/hooks/useClock';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { useTripSearch } from '@/hooks/useTripSearch';
import { formatPlaceLabel } from '@/i18n/describePlace';
import { radii, spacing } from '@/theme/metrics';

function ContinueTripCard({ trip }: { trip: StoredTrip }): ReactElement | null {
  const t = useTranslate();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const navigation = useAppNavigation();
  const searchTrip = useTripSearch();
  const { guidance, preferences, toast } = useStores();
  const routeIndex = useAppStore('dataset', (state) => state.routeIndex);
  const isExpired = isStoredTripExpired(trip, useCurrentMinuteMs());
  const { resumeGuidance, endGuidance } = guidance.getState();
  if (isExpired) return null;

  function continueTrip(): void {
    const { ridePreference, avoidedRouteIds } = preferences.getState();
    const travelDate = toManilaDate(Date.now());
    const option =
      routeIndex &&
      restoreOption(routeIndex, trip, { ridePreference, avoidedRouteIds, travelDate });
    if (option) {
      resumeGuidance(option);
      navigation.navigate('Guidance');
    } else {
      endGuidance();
      searchTrip(trip.from, trip.to);
      toast.getState().showToast({ kind: 'info', message: t('guidance.interrupted.unavailable') });
    }
  }

  return (
    <View style={styles.card}>
      <View style={layoutStyles.row}>
        <View accessible style={layoutStyles.fill}>
          <AppText variant="label" color="accent" maxFontSizeMultiplier={1.5}>
            {t('guidance.interrupted.title')}
          </AppText>
          <AppText variant="header" maxFontSizeMultiplier={1.3} numberOfLines={2}>
            {t('guidance.interrupted.destination', { place: formatPlaceLabel(t, trip.to) })}
          </AppText>
        </View>
        <IconButton
          icon="close"
          accessibilityLabel={t('guidance.interrupted.discard')}
          onPress={endGuidance}
        />
      </View>
      <Button
        isCompact
        icon="navigate"
        label={t(
          isCompact ? 'guidance.interrupted.continueShort' : 'guidance.interrupted.continue',
        )}
        accessibilityLabel={t('guidance.interrupted.continue')}
        isBusy={!routeIndex}
        onPress={continueTrip}
      />
    </View>
  );
}

/** Offers to continue the trip that was being guided when the app was killed. */
export function InterruptedTrip(): ReactElement | null {
  const trip = useAppStore('guidance', (state) => state.interruptedTrip);
  return trip && <ContinueTripCard trip={trip} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.banner,
    backgroundColor: colors.accentTint,
  },
}));
