import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeederIcon } from '@/components/trip/FeederIcon';
import { RouteChip } from '@/components/trip/RouteChip';
import { OfferedRoute, RouteLabel } from '@/components/trip/RouteLabel';
import { Signboard } from '@/components/trip/Signboard';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import {
  findRideLandmarks,
  getLegRemainingM,
  getPossibleRoutes,
  hasDeparted,
} from '@/domain/guidance/tripProgress';
import type { FeederStep, GuidanceSession, RideStep, Step } from '@/domain/guidance/types';
import { getRideFare, getRouteRides } from '@/domain/planner/tripOption';
import type { Leg, RideLeg } from '@/domain/planner/types';
import { usePassengerType } from '@/hooks/usePassengerType';
import { useTranslate } from '@/hooks/useTranslate';
import { describeFeeder, describePickup } from '@/i18n/describeFeeder';
import { listEstimateLabels } from '@/i18n/describeLeg';
import { describeDropOff, describeRideDirection, describeWhereToWait } from '@/i18n/describeStep';
import { formatDistance, formatFare } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

import { ACTION_ICON_SIZE, ActionHeader, AdviceLine, useIsCondensed } from './ActionHeader';

/** The fare to have ready, with the vehicle and passenger type that it applies to. */
function FareLine({ ride }: { ride: RideLeg }): ReactElement {
  const t = useTranslate();
  const passengerType = usePassengerType();
  const parts = [t('guidance.fareReady', { fare: formatFare(getRideFare(ride, passengerType)) })];
  if (ride.vehicleKind === 'modern') parts.push(t('common.vehicle.modern'));
  if (passengerType !== 'regular') parts.push(t('trip.discountedFare'));
  if (getRouteRides(ride)[0].isFareEstimated) parts.push(t('trip.estimatedFare'));
  return <AdviceLine icon="cash-outline" text={parts.join(' · ')} />;
}

interface WaitInstructionProps {
  ride: RideLeg;
  previousLeg: Leg | undefined;
}

/** What to look for at the kerb. */
export function WaitInstruction({ ride, previousLeg }: WaitInstructionProps): ReactElement {
  const t = useTranslate();
  const isCondensed = useIsCondensed();
  const [route, ...otherRoutes] = getRouteRides(ride).map((routeRide) => routeRide.route);
  return (
    <View style={isCondensed ? styles.condensedContent : styles.content}>
      <View style={layoutStyles.row}>
        <AppText
          role="heading"
          variant={isCondensed ? 'button' : 'title'}
          style={layoutStyles.fill}
        >
          {t('guidance.wait')}
        </AppText>
        {!isCondensed && <RouteChip route={route} />}
      </View>
      {isCondensed ? <RouteLabel route={route} /> : <Signboard route={route} />}
      <AdviceLine icon="compass-outline" text={describeRideDirection(t, ride)} />
      <AdviceLine icon="hand-left-outline" text={describeWhereToWait(t, ride, previousLeg)} />
      <FareLine ride={ride} />
      {route.isUnconfirmed && (
        <AdviceLine icon="help-circle-outline" text={t('trip.unconfirmedRoute')} />
      )}
      {otherRoutes.length > 0 && !isCondensed && (
        <View style={layoutStyles.wrappingRow}>
          <AppText variant="label" color="secondaryText">
            {t('trip.alsoWorks')}
          </AppText>
          {otherRoutes.map((otherRoute) => (
            <OfferedRoute key={otherRoute.id} route={otherRoute} />
          ))}
        </View>
      )}
    </View>
  );
}

/** For a rider who is past a transfer, on a street that `ride` also takes. */
export function LateTransferInstruction({ ride }: { ride: RideLeg }): ReactElement {
  const t = useTranslate();
  return (
    <ActionHeader
      icon={<Icon name="swap-horizontal" size={ACTION_ICON_SIZE} color="onAccent" />}
      headline={t('guidance.missedTransfer.headline')}
      action={describeRideDirection(t, ride)}
    >
      <RouteLabel route={getRouteRides(ride)[0].route} />
    </ActionHeader>
  );
}

interface RideInstructionProps {
  step: RideStep;
  session: GuidanceSession;
}

/** What to look for through the window. */
function RideLandmarks({ step, session }: RideInstructionProps): ReactElement {
  const t = useTranslate();
  const { next, beforeDropOff } = findRideLandmarks(step, session);
  return (
    <>
      {next && next.name !== beforeDropOff?.name && (
        <AdviceLine icon="eye-outline" text={t('guidance.nextLandmark', { name: next.name })} />
      )}
      {beforeDropOff ? (
        <AdviceLine
          icon="flag-outline"
          text={t('guidance.lastLandmark', { name: beforeDropOff.name })}
        />
      ) : (
        <AdviceLine icon="megaphone-outline" text={t('guidance.stopHint')} />
      )}
    </>
  );
}

export function RideInstruction({ step, session }: RideInstructionProps): ReactElement {
  const t = useTranslate();
  const isCondensed = useIsCondensed();
  const passengerType = usePassengerType();
  const ride = step.leg;

  return (
    <ActionHeader
      icon={<Icon name="bus" size={ACTION_ICON_SIZE} color="onAccent" />}
      headline={formatDistance(getLegRemainingM(step, session))}
      action={describeDropOff(t, ride)}
    >
      {!isCondensed && (
        <View style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <RouteLabel route={getPossibleRoutes(step, session)[0]} />
          </View>
          <AppText variant="fare" isTabular>
            {formatFare(getRideFare(ride, passengerType))}
          </AppText>
        </View>
      )}
      {!session.deviation && <RideLandmarks step={step} session={session} />}
    </ActionHeader>
  );
}

/** Replaces the instruction of a jeep or a shuttle shortly before the drop-off. */
export function GetReadyInstruction({
  step,
  session,
}: {
  step: Step;
  session: GuidanceSession;
}): ReactElement {
  const t = useTranslate();
  return (
    <ActionHeader
      isUrgent
      icon={<Icon name="megaphone" size={ACTION_ICON_SIZE} color="accent" />}
      headline={formatDistance(getLegRemainingM(step, session))}
      action={t('guidance.getReady')}
      detail={describeDropOff(t, step.leg)}
    />
  );
}

interface FeederInstructionProps {
  step: FeederStep;
  session: GuidanceSession;
}

/** A tricycle or shuttle. The advice on finding it goes once the ride is under way. */
export function FeederInstruction({ step, session }: FeederInstructionProps): ReactElement {
  const t = useTranslate();
  const isCondensed = useIsCondensed();
  const feeder = step.leg;
  const isUnderWay = hasDeparted(step, session);
  return (
    <ActionHeader
      icon={<FeederIcon mode={feeder.mode} size={ACTION_ICON_SIZE} color="onAccent" />}
      headline={formatDistance(getLegRemainingM(step, session))}
      action={isUnderWay ? describeDropOff(t, feeder) : describeFeeder(t, feeder)}
      detail={listEstimateLabels(t, feeder).at(0)}
    >
      {!isUnderWay && (
        <>
          <AdviceLine icon="eye-outline" text={describePickup(t, feeder)} />
          <AdviceLine icon="cash-outline" text={t(`feeder.fareAdvice.${feeder.mode}`)} />
        </>
      )}
      {feeder.needsReturnArrangement && (!isCondensed || isUnderWay) && (
        <AdviceLine icon="repeat" text={t('feeder.arrangeReturn')} />
      )}
    </ActionHeader>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.gutter },
  condensedContent: { gap: spacing.xs, padding: spacing.sm },
});
