import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGpsPlace } from '@/components/location/useCurrentLocation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { LatLng } from '@/domain/geo/coordinates';
import type { Guidance } from '@/domain/guidance/types';
import { validateEndpoints } from '@/domain/planner/validateEndpoints';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { useTripSearch } from '@/hooks/useTripSearch';
import type { AccessProblem } from '@/services/location/types';
import { radii, shadows, spacing } from '@/theme/metrics';

const COLOR_NAMES_BY_SEVERITY = {
  error: { foreground: 'onAccent', background: 'warning' },
  notice: { foreground: 'onToast', background: 'toast' },
} as const;

interface WarningBannerProps {
  severity: keyof typeof COLOR_NAMES_BY_SEVERITY;
  icon: IconName;
  title: string;
  advice: string;
  action?: { label: string; onPress: () => void };
}

/** A solid banner: a tinted one does not stand out from the map in sunlight. */
function WarningBanner({
  severity,
  icon,
  title,
  advice,
  action,
}: WarningBannerProps): ReactElement {
  const { foreground, background } = COLOR_NAMES_BY_SEVERITY[severity];
  // A notice may stay for the whole trip, so it leaves a compact layout's room to the step card.
  const isCondensed = useIsCompactLayout() && severity === 'notice';
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[background] }]}>
      <View style={layoutStyles.row}>
        <Icon name={icon} size={28} color={foreground} />
        <View accessible style={layoutStyles.fill}>
          <AppText
            variant={isCondensed ? 'label' : 'header'}
            color={foreground}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
          {!isCondensed && (
            <AppText variant="secondary" color={foreground} maxFontSizeMultiplier={1.3}>
              {advice}
            </AppText>
          )}
        </View>
        {action && isCondensed && (
          <IconButton
            variant="inset"
            icon="settings-outline"
            accessibilityLabel={action.label}
            onPress={action.onPress}
          />
        )}
      </View>
      {action && !isCondensed && <Button isCompact variant="neutral" {...action} />}
    </View>
  );
}

interface GuidanceWarningProps {
  guidance: Guidance;
  accessProblem: AccessProblem | null;
  onResolveAccess: () => void;
}

/** Shows what keeps guidance from following the rider, if anything does. */
export function GuidanceWarning({
  guidance: { itinerary, session },
  accessProblem,
  onResolveAccess,
}: GuidanceWarningProps): ReactElement | null {
  const t = useTranslate();
  const searchTrip = useTripSearch();
  const createGpsPlace = useGpsPlace();
  const areas = useAppStore('dataset', ({ dataset }) => dataset.areas);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const { state, deviation, fix } = session;
  useAnnouncement(accessProblem && t('guidance.noAccess'));

  function planFromPoint(point: LatLng): void {
    const from = createGpsPlace(point);
    const { to } = itinerary.option;
    const error = validateEndpoints(areas, from, to);
    // A refused search would leave guidance, and the rider would lose the map back to the route.
    if (error) {
      const message = t(error.kind === 'tooClose' ? 'plan.tooClose' : 'common.outsideArea');
      showToast({ kind: 'error', message });
    } else {
      searchTrip(from, to);
    }
  }

  if (accessProblem) {
    return (
      <WarningBanner
        severity="notice"
        icon="location-outline"
        title={t('guidance.noAccess')}
        advice={t('guidance.manualHint')}
        action={{ label: t(`location.${accessProblem}.title`), onPress: onResolveAccess }}
      />
    );
  }
  if (state === 'signalLost') {
    return (
      <WarningBanner
        severity="notice"
        icon="locate-outline"
        title={t('guidance.signalLost')}
        advice={t('guidance.manualHint')}
      />
    );
  }
  if (!deviation || !fix) return null;
  return (
    <WarningBanner
      severity="error"
      icon="warning"
      title={t(`guidance.${deviation}.title`)}
      advice={t(`guidance.${deviation}.advice`)}
      action={{
        label: t('guidance.planAgain'),
        onPress: () => planFromPoint(fix.point),
      }}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    // The bottom panel's rounded corners overlap the banner.
    marginBottom: -radii.sheet,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.sheetGutter,
    paddingBottom: radii.sheet + spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.overMap,
  },
});
