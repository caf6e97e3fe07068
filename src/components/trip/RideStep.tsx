import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryIcons } from '@/components/places/categoryIcons';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';
import type { RouteLine } from '@/domain/dataset/types';
import type { PassedLandmark } from '@/domain/planner/options/waypointTypes';
import { getInterchangeableRoutes, getRideFare, getRouteRides } from '@/domain/planner/tripOption';
import type { Leg, RideLeg, TripOption } from '@/domain/planner/types';
import { usePassengerType } from '@/hooks/usePassengerType';
import { useTranslate } from '@/hooks/useTranslate';
import { describeLeg, describeLegLength } from '@/i18n/describeLeg';
import { describeWhereToWait, formatRideDirection } from '@/i18n/describeStep';
import { describeWaypoint } from '@/i18n/describeWaypoint';
import { formatFare, formatKilometres } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

import { OfferedRoute, RouteLabel } from './RouteLabel';
import { BarTick, Disclosure, EstimateBadges, VehicleRow } from './TimelineRow';
import { VehicleChoice } from './VehicleChoice';

function LandmarkRow({ landmark }: { landmark: PassedLandmark }): ReactElement {
  return (
    <View accessible style={layoutStyles.row}>
      <BarTick />
      <Icon name={categoryIcons[landmark.category]} size={16} color="secondaryText" />
      <AppText variant={landmark.isMajor ? 'label' : 'secondary'} style={layoutStyles.fill}>
        {landmark.name}
      </AppText>
      <AppText variant="secondary" color="secondaryText" isTabular>
        {formatKilometres(landmark.offsetM / 1000)}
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
        <OfferedRoute key={route.id} route={route} showsAircon />
      ))}
    </View>
  );
}

interface RideStepProps {
  option: TripOption;
  ride: RideLeg;
  previousLeg: Leg | undefined;
  onAvoidRoute: (route: RouteLine) => void;
}

export function RideStep({ option, ride, previousLeg, onAvoidRoute }: RideStepProps): ReactElement {
  const t = useTranslate();
  const passengerType = usePassengerType();
  const [{ route, viaTerminalNames }] = getRouteRides(ride);
  const { passedLandmarks } = ride;
  const interchangeableRoutes = getInterchangeableRoutes(ride);
  const { location, detail } = describeWaypoint(t, ride.from);

  return (
    <VehicleRow
      leg={ride}
      color={ride.route.color}
      title={t('steps.board', { location })}
      detail={detail}
    >
      <Hint icon="hand-left-outline" text={describeWhereToWait(t, ride, previousLeg)} />
      <View accessible aria-label={describeLeg(t, ride, passengerType)} style={styles.signboardRow}>
        <RouteLabel route={route} showsAircon />
        <AppText variant="fare" isTabular>
          {formatFare(getRideFare(ride, passengerType))}
        </AppText>
      </View>
      {route.isUnconfirmed && (
        <Notice
          icon="help-circle-outline"
          tone="warning"
          title={t('trip.unconfirmedRoute')}
          message={t('trip.mayNotRun')}
        />
      )}
      <Disclosure
        title={t('trip.ride', { code: route.code, direction: formatRideDirection(t, ride) })}
        detail={describeLegLength(t, ride)}
        expandLabel={t('trip.showLandmarks', { count: passedLandmarks.length })}
        collapseLabel={t('trip.hideLandmarks')}
        rows={passedLandmarks.map((landmark) => (
          <LandmarkRow key={landmark.name} landmark={landmark} />
        ))}
      />
      <EstimateBadges leg={ride} />
      {viaTerminalNames.map((terminal) => (
        <Hint key={terminal} text={t('trip.viaTerminal', { terminal })} />
      ))}
      <VehicleChoice option={option} ride={ride} />
      {interchangeableRoutes.length > 0 && <InterchangeableRoutes routes={interchangeableRoutes} />}
      <Button
        isCompact
        variant="plain"
        icon="remove-circle-outline"
        label={t('trip.avoidRoute')}
        accessibilityLabel={`${t('trip.avoidRoute')}: ${route.code}`}
        onPress={() => onAvoidRoute(route)}
        style={styles.avoidButton}
      />
    </VehicleRow>
  );
}

const styles = StyleSheet.create({
  signboardRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.xxs,
  },
  interchangeableRoutes: { gap: spacing.xs },
  // The button's touch target already has space above and below its label.
  avoidButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: -spacing.xs,
    paddingHorizontal: 0,
  },
});
