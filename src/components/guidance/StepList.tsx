import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { FeederIcon } from '@/components/trip/FeederIcon';
import { OfferedRoute } from '@/components/trip/RouteLabel';
import { renderManeuverRows } from '@/components/trip/WalkStep';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Touchable } from '@/components/ui/Touchable';
import type { PassengerType } from '@/domain/fares/types';
import { getActivity, getManeuvers, isRideStep } from '@/domain/guidance/steps';
import type { Itinerary, Step } from '@/domain/guidance/types';
import { getRideFare, getRouteRides } from '@/domain/planner/tripOption';
import type { TripOption } from '@/domain/planner/types';
import { useAppStore } from '@/hooks/useAppContext';
import { usePassengerType } from '@/hooks/usePassengerType';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { describeFeeder, describePickup, listFeederAdvice } from '@/i18n/describeFeeder';
import { describeLegLength, describeWalk, listEstimateLabels } from '@/i18n/describeLeg';
import { formatPlaceLabel } from '@/i18n/describePlace';
import {
  describeBoarding,
  describeCrossing,
  describeDropOff,
  describeRideDirection,
  describeWhereToWait,
} from '@/i18n/describeStep';
import { capitalizeText, formatFare } from '@/i18n/format';
import type { Translate } from '@/i18n/translate';
import type { ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

const TILE_SIZE = 32;

export function summarizeStep(t: Translate, step: Step, option: TripOption): string {
  switch (step.kind) {
    case 'walk':
      return describeWalk(t, step.leg);
    case 'wait':
      return describeBoarding(t, step.leg);
    case 'ride':
      return describeDropOff(t, step.leg);
    case 'feeder':
      return describeFeeder(t, step.leg);
    case 'arrival':
      return t('guidance.arriveAt', { place: formatPlaceLabel(t, option.to) });
  }
}

function listStepDetails(
  t: Translate,
  step: Step,
  option: TripOption,
  passengerType: PassengerType,
): string[] {
  const estimateLabels = listEstimateLabels(t, step.leg);
  switch (step.kind) {
    case 'walk':
      return [describeCrossing(t, step.leg) ?? [], estimateLabels].flat();
    case 'wait':
      return [
        describeRideDirection(t, step.leg),
        describeWhereToWait(t, step.leg, option.legs[step.legIndex - 1]),
      ];
    case 'ride': {
      const fare = formatFare(getRideFare(step.leg, passengerType));
      return [[fare, describeLegLength(t, step.leg), ...estimateLabels].join(' · ')];
    }
    case 'feeder':
      return [
        [describeLegLength(t, step.leg), ...estimateLabels].join(' · '),
        describePickup(t, step.leg),
        ...listFeederAdvice(t, step.leg),
      ];
    case 'arrival':
      return [];
  }
}

function StepIcon({ step, color }: { step: Step; color: ColorName }): ReactElement {
  switch (step.kind) {
    case 'walk':
      return <Icon name="walk" color={color} />;
    case 'wait':
      return <Icon name="hand-left" color={color} />;
    case 'ride':
      return <Icon name="bus" color={color} />;
    case 'feeder':
      return <FeederIcon mode={step.leg.mode} color={color} />;
    case 'arrival':
      return <Icon name="flag" color={color} />;
  }
}

function StepDetails({ step, option }: { step: Step; option: TripOption }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const details = listStepDetails(t, step, option, usePassengerType());
  const rides = isRideStep(step) && getActivity(step) === 'waiting' ? getRouteRides(step.leg) : [];
  return (
    <View style={styles.details}>
      {rides.map(({ route }) => (
        <OfferedRoute key={route.id} route={route} />
      ))}
      {details.map((detail) => (
        <AppText key={detail} variant="secondary" color="secondaryText">
          {capitalizeText(detail)}
        </AppText>
      ))}
      {renderManeuverRows(getManeuvers(step), step.leg.distanceM)}
    </View>
  );
}

interface StepListProps {
  itinerary: Itinerary;
  shownStepIndex: number;
  onClose: () => void;
}

/** Every step and turn of the trip. Pressing a step shows it on the card and the map. */
export const StepList = memo(function StepList({
  itinerary: { steps, option },
  shownStepIndex,
  onClose,
}: StepListProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const dispatchEvent = useAppStore('guidance', (state) => state.dispatchEvent);

  function showStep(stepIndex: number): void {
    dispatchEvent({ type: 'showStep', stepIndex });
    onClose();
  }

  return (
    <ModalSheet title={t('guidance.allSteps')} onClose={onClose}>
      {steps.map((step) => {
        const summary = summarizeStep(t, step, option);
        const isShown = step.index === shownStepIndex;
        return (
          <View key={step.index}>
            <Touchable
              accessibilityLabel={summary}
              aria-selected={isShown}
              onPress={() => showStep(step.index)}
              style={[layoutStyles.row, styles.summary]}
            >
              <View style={[styles.tile, isShown && styles.shownTile]}>
                <StepIcon step={step} color={isShown ? 'onAccent' : 'secondaryText'} />
              </View>
              <AppText color={isShown ? 'accent' : 'text'} style={layoutStyles.fill}>
                {summary}
              </AppText>
            </Touchable>
            <StepDetails step={step} option={option} />
          </View>
        );
      })}
    </ModalSheet>
  );
});

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  shownTile: { backgroundColor: colors.accent },
  summary: { paddingVertical: spacing.xs },
  details: { gap: spacing.xs, marginTop: -spacing.xs, marginLeft: TILE_SIZE + spacing.sm },
}));
