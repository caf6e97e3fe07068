import { memo, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { RouteLabel } from '@/components/trip/RouteLabel';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import { getCurrentStep } from '@/domain/guidance/session';
import { getActivity, getReturnTarget, isRideStep, isRidingStep } from '@/domain/guidance/steps';
import { isDropOffNear, isPreviewing, findRideInDoubt } from '@/domain/guidance/tripProgress';
import type { Guidance, Step } from '@/domain/guidance/types';
import { getRouteRides } from '@/domain/planner/tripOption';
import type { TripOption } from '@/domain/planner/types';
import { useAppStore } from '@/hooks/useAppContext';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { describeWaypoint } from '@/i18n/describeWaypoint';
import { radii, spacing } from '@/theme/metrics';

import { ACTION_ICON_SIZE, ActionHeader, useIsCondensed } from './ActionHeader';
import {
  GetReadyInstruction,
  FeederInstruction,
  LateTransferInstruction,
  RideInstruction,
  WaitInstruction,
} from './RideInstructions';
import { summarizeStep } from './StepList';
import { DirectWalkInstruction, WalkInstruction } from './WalkInstruction';

interface StepCardProps {
  guidance: Guidance;
  /** False where a warning takes the room of the "Then" line. */
  showsNextStep: boolean;
}

function CurrentInstruction({ guidance }: { guidance: Guidance }): ReactElement {
  const t = useTranslate();
  const { session, itinerary } = guidance;
  const step = getCurrentStep(guidance);
  if (session.deviation && session.fix && !isPreviewing(session) && !isRidingStep(step)) {
    const rideInDoubt = findRideInDoubt(guidance);
    if (rideInDoubt) return <LateTransferInstruction ride={rideInDoubt.leg} />;

    const origin = session.fix.point;
    const target = getReturnTarget(step);
    const distanceM = measureDistanceM(origin, toLatLng(target));
    return <DirectWalkInstruction target={target} distanceM={distanceM} origin={origin} />;
  }

  if (isDropOffNear(step, session) && !session.deviation) {
    return <GetReadyInstruction step={step} session={session} />;
  }
  switch (step.kind) {
    case 'walk':
      return <WalkInstruction step={step} session={session} />;
    case 'wait':
      return (
        <WaitInstruction ride={step.leg} previousLeg={itinerary.option.legs[step.legIndex - 1]} />
      );
    case 'ride':
      return <RideInstruction step={step} session={session} />;
    case 'feeder':
      return <FeederInstruction step={step} session={session} />;
    case 'arrival':
      return (
        <ActionHeader
          icon={<Icon name="flag" size={ACTION_ICON_SIZE} color="onAccent" />}
          headline={t('guidance.lastStep')}
          action={summarizeStep(t, step, itinerary.option)}
        />
      );
  }
}

/** The "Then" line under an instruction. */
const UpcomingStep = memo(function UpcomingStep({
  step,
  option,
}: {
  step: Step;
  option: TripOption;
}): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const ride = isRideStep(step) && getActivity(step) === 'waiting' ? step.leg : null;
  return (
    <View
      accessible
      style={[layoutStyles.wrappingRow, styles.strip, useIsCondensed() && styles.condensedStrip]}
    >
      <AppText variant="label" color="secondaryText" style={layoutStyles.shrink}>
        {t(ride ? 'guidance.thenRide' : 'guidance.then')}
        {!ride && <AppText variant="label">{`  ${summarizeStep(t, step, option)}`}</AppText>}
      </AppText>
      {ride && <RouteLabel route={getRouteRides(ride)[0].route} />}
    </View>
  );
});

function ReturnButton({ stepIndex }: { stepIndex: number }): ReactElement {
  const label = useTranslate()('guidance.backToCurrentStep');
  const dispatchEvent = useAppStore('guidance', (state) => state.dispatchEvent);
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => dispatchEvent({ type: 'showStep', stepIndex })}
      style={[layoutStyles.tightRow, useStyles().returnButton]}
    >
      <Icon name="locate" color="accent" />
      <AppText variant="label" color="accent" style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

function StepCardContent({ guidance, showsNextStep }: StepCardProps): ReactElement {
  const t = useTranslate();
  const colors = useColors();
  const isCondensed = useIsCondensed();
  const { itinerary, session } = guidance;
  const step = getCurrentStep(guidance);

  if (session.isLocating) {
    return (
      <ActionHeader
        icon={<ActivityIndicator color={colors.onAccent} />}
        headline={t('guidance.locating.title')}
        action={t('guidance.locating.advice')}
      />
    );
  }
  if (step.previousRide && session.isAlighting && !session.deviation) {
    return (
      <>
        <ActionHeader
          isUrgent
          icon={<Icon name="exit" size={ACTION_ICON_SIZE} color="accent" />}
          headline={t('guidance.getOff')}
          action={describeWaypoint(t, step.previousRide.leg.to).title}
        />
        {session.state !== 'ended' && <UpcomingStep step={step} option={itinerary.option} />}
      </>
    );
  }

  const nextStep = itinerary.steps.at(step.index + 1);
  const activity = getActivity(step);
  const isCardFull = activity === 'waiting' || (activity === 'takingFeeder' && isCondensed);
  // A last walk or feeder already names the destination.
  const isNextStepUseful =
    isRidingStep(step) || (!isCardFull && nextStep !== itinerary.steps.at(-1));
  return (
    <>
      <CurrentInstruction guidance={guidance} />
      {isPreviewing(session) ? (
        <ReturnButton stepIndex={session.trackedStepIndex} />
      ) : (
        nextStep &&
        isNextStepUseful &&
        showsNextStep &&
        !session.deviation && <UpcomingStep step={nextStep} option={itinerary.option} />
      )}
    </>
  );
}

/** The card above the map. It scrolls if long names outgrow the room that the map leaves it. */
export function StepCard({ guidance, showsNextStep }: StepCardProps): ReactElement {
  return (
    <Card variant="floating" style={layoutStyles.shrink}>
      <ScrollView
        key={guidance.session.stepIndex}
        alwaysBounceVertical={false}
        persistentScrollbar
        style={useStyles().scrollView}
      >
        <StepCardContent guidance={guidance} showsNextStep={showsNextStep} />
      </ScrollView>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { flexGrow: 0, borderRadius: radii.banner },
  strip: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inset,
  },
  condensedStrip: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  returnButton: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.accentTint,
  },
}));
