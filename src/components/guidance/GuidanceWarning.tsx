import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGpsPlace } from '@/components/location/useCurrentLocation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { LatLng } from '@/domain/geo/coordinates';
import { findRideInDoubt } from '@/domain/guidance/tripProgress';
import type { Guidance } from '@/domain/guidance/types';
import { validateEndpoints } from '@/domain/planner/validateEndpoints';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { useTripSearch } from '@/hooks/useTripSearch';
import { describeDeviationAdvice } from '@/i18n/describeCues';
import type { AccessProblem } from '@/services/location/types';
import { iconSizes, radii, shadows, spacing } from '@/theme/metrics';

import { useIsCondensed } from './ActionHeader';

const COLOR_NAMES_BY_SEVERITY = {
  error: { foreground: 'onAccent', background: 'warning' },
  notice: { foreground: 'onToast', background: 'toast' },
} as const;

const FOREGROUND_HINT_DURATION_MS = 30_000;

/** A condensed banner shows only the icon. */
interface WarningAction {
  label: string;
  shortLabel?: string;
  icon: IconName;
  onPress: () => void;
}

interface WarningBannerProps {
  severity: keyof typeof COLOR_NAMES_BY_SEVERITY;
  icon: IconName;
  title: string;
  advice: string;
  action?: WarningAction;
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
  const isCondensed = useIsCondensed();
  // A notice may stay for the whole trip, so it leaves a small screen's room to the step card.
  const hasAdvice = !isCondensed || severity === 'error';
  return (
    <View
      style={[
        layoutStyles.row,
        styles.banner,
        isCondensed && styles.condensedBanner,
        { backgroundColor: useColors()[background] },
      ]}
    >
      {!(isCondensed && action) && <Icon name={icon} size={iconSizes.control} color={foreground} />}
      <View accessible style={layoutStyles.fill}>
        <AppText variant={isCondensed ? 'label' : 'button'} color={foreground}>
          {title}
        </AppText>
        {hasAdvice && (
          <AppText variant={isCondensed ? 'caption' : 'secondary'} color={foreground}>
            {advice}
          </AppText>
        )}
      </View>
      {action && isCondensed && (
        <IconButton
          variant="inset"
          icon={action.icon}
          accessibilityLabel={action.label}
          onPress={action.onPress}
        />
      )}
      {action && !isCondensed && (
        <Button
          isCompact
          variant="neutral"
          label={action.shortLabel ?? action.label}
          accessibilityLabel={action.label}
          onPress={action.onPress}
        />
      )}
    </View>
  );
}

/** Tells the rider, on their first guided trip, that alerts need the app open. */
function ForegroundHint(): ReactElement | null {
  const t = useTranslate();
  const hasSeenHint = useAppStore('preferences', (state) => state.hasSeenForegroundHint);
  const dismissHint = useAppStore('preferences', (state) => state.dismissForegroundHint);

  useEffect(() => {
    if (hasSeenHint) return;
    const timer = setTimeout(dismissHint, FOREGROUND_HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasSeenHint, dismissHint]);

  if (hasSeenHint) return null;
  return (
    <WarningBanner
      severity="notice"
      icon="phone-portrait-outline"
      title={t('guidance.foregroundHint.title')}
      advice={t('guidance.foregroundHint.advice')}
      action={{
        label: t('guidance.foregroundHint.dismiss'),
        icon: 'checkmark',
        onPress: dismissHint,
      }}
    />
  );
}

interface GuidanceWarningProps {
  guidance: Guidance;
  accessProblem: AccessProblem | null;
  onResolveAccess: () => void;
}

/** Shows what keeps guidance from following the rider, if anything does. */
export function GuidanceWarning({
  guidance,
  accessProblem,
  onResolveAccess,
}: GuidanceWarningProps): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const searchTrip = useTripSearch();
  const createGpsPlace = useGpsPlace();
  const areas = useAppStore('dataset', ({ dataset }) => dataset.areas);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const dispatchEvent = useAppStore('guidance', (state) => state.dispatchEvent);
  const { itinerary, session } = guidance;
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
      // A continued trip has no Results below it, so the search alone would not close guidance.
      navigation.goBack();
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
        action={{
          label: t(`location.${accessProblem}.title`),
          shortLabel: t('guidance.turnOnLocation'),
          icon: 'settings-outline',
          onPress: onResolveAccess,
        }}
      />
    );
  }
  if (state === 'signalLost') {
    return (
      <WarningBanner
        severity="notice"
        icon="locate-outline"
        title={t(session.signalProblem === 'weak' ? 'guidance.weakSignal' : 'guidance.signalLost')}
        advice={t('guidance.manualHint')}
      />
    );
  }
  if (state === 'ended') return null;
  if (!deviation || !fix) return <ForegroundHint />;

  const confirmAction: WarningAction = {
    label: t('guidance.missedTransfer.confirm'),
    shortLabel: t('guidance.missedTransfer.confirmShort'),
    icon: 'checkmark',
    onPress: () => dispatchEvent({ type: 'confirmTransfer' }),
  };
  const planAction: WarningAction = {
    label: t('guidance.planAgain'),
    shortLabel: t('guidance.planAgainShort'),
    icon: 'refresh',
    onPress: () => planFromPoint(fix.point),
  };
  return (
    <WarningBanner
      severity="error"
      icon="warning"
      title={t(`guidance.${deviation}.title`)}
      advice={describeDeviationAdvice(t, deviation, guidance)}
      action={findRideInDoubt(guidance) ? confirmAction : planAction}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    // The bottom panel's rounded corners overlap the banner.
    marginBottom: -radii.sheet,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.sheetGutter,
    paddingBottom: radii.sheet + spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.overMap,
  },
  condensedBanner: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: radii.sheet + spacing.xs,
  },
});
