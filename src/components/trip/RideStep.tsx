import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { RouteLine } from '@/domain/dataset/types';
import { getInterchangeableRoutes, getRideFare } from '@/domain/planner/tripOption';
import type { RideLeg, TripOption } from '@/domain/planner/types';
import { usePassengerType } from '@/hooks/usePassengerType';
import { useTranslate } from '@/hooks/useTranslate';
import { describeLeg, describeWaypoint, describeWaypointAddress } from '@/i18n/describeLeg';
import { formatDistance, formatDuration, formatFare, formatSignboard } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

import { RouteChip } from './RouteChip';
import { RouteLabel } from './RouteLabel';
import { RideRail, TimelineRow } from './TimelineRow';
import { VehicleChoice } from './VehicleChoice';

function RideHeading({ ride }: { ride: RideLeg }): ReactElement {
  const t = useTranslate();
  const passengerType = usePassengerType();
  const { code } = ride.route;
  const terminal = ride.towardTerminalName;
  const boardingText = t('trip.boardAt', { place: describeWaypointAddress(t, ride.from) });

  return (
    <View accessible accessibilityLabel={`${describeLeg(t, ride, passengerType)}. ${boardingText}`}>
      <View style={styles.titleRow}>
        <AppText variant="button" style={layoutStyles.fill}>
          {terminal ? t('trip.rideToward', { code, terminal }) : t('trip.ride', { code })}
        </AppText>
        <AppText variant="button" isTabular>
          {formatFare(getRideFare(ride, passengerType))}
        </AppText>
      </View>
      <AppText variant="secondary" color="secondaryText">
        {boardingText}
      </AppText>
    </View>
  );
}

function InterchangeableRoutes({ routes }: { routes: RouteLine[] }): ReactElement {
  const t = useTranslate();
  return (
    <View style={styles.interchangeableRoutes}>
      <AppText variant="badge" color="secondaryText">
        {t('trip.alsoWorks')}
      </AppText>
      {routes.map((route) => (
        <View key={route.id} accessible style={layoutStyles.tightRow}>
          <RouteChip route={route} />
          <AppText variant="secondary" style={layoutStyles.fill}>
            {formatSignboard(route)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface RideStepProps {
  option: TripOption;
  ride: RideLeg;
  onAvoidRoute: (route: RouteLine) => void;
}

export function RideStep({ option, ride, onAvoidRoute }: RideStepProps): ReactElement {
  const t = useTranslate();
  const { route, to } = ride;
  const interchangeableRoutes = getInterchangeableRoutes(ride);
  const isPathEstimated = route.pathQuality === 'estimated';
  const duration = t('trip.aboutDuration', { duration: formatDuration(t, ride.durationMin) });

  return (
    <TimelineRow rail={<RideRail color={route.color} />}>
      <View style={styles.details}>
        <RideHeading ride={ride} />
        <RouteLabel route={route} />
        <AppText variant="secondary" color="secondaryText">
          {`${formatDistance(ride.distanceM)} · ${duration}`}
        </AppText>
        {(isPathEstimated || ride.isFareEstimated) && (
          <View style={layoutStyles.wrappingRow}>
            {isPathEstimated && <Badge label={t('trip.estimatedPath')} />}
            {ride.isFareEstimated && <Badge label={t('trip.estimatedFare')} />}
          </View>
        )}
        <VehicleChoice option={option} ride={ride} />
        {interchangeableRoutes.length > 0 && (
          <InterchangeableRoutes routes={interchangeableRoutes} />
        )}
        {ride.viaTerminalNames.map((terminal) => (
          <Hint key={terminal} text={t('trip.viaTerminal', { terminal })} />
        ))}
      </View>
      <Button
        isCompact
        variant="plain"
        icon="remove-circle-outline"
        label={t('trip.avoidRoute')}
        accessibilityLabel={`${t('trip.avoidRoute')}: ${route.code}`}
        onPress={() => onAvoidRoute(route)}
        style={styles.avoidButton}
      />
      <AppText variant="button">{t('trip.getOffAt', { place: describeWaypoint(t, to) })}</AppText>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xxs },
  interchangeableRoutes: { gap: spacing.xs },
  avoidButton: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0 },
});
