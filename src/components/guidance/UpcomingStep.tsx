import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RouteLabel } from '@/components/trip/RouteLabel';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { getActivity } from '@/domain/guidance/steps';
import type { Guidance, Step } from '@/domain/guidance/types';
import type { TripOption } from '@/domain/planner/types';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { describeLeg, describeWalk } from '@/i18n/describeLeg';
import { describeDropOff } from '@/i18n/describeStep';
import { spacing } from '@/theme/metrics';

function StepSummary({ step, option }: { step: Step; option: TripOption }): ReactElement {
  const t = useTranslate();
  switch (step.kind) {
    case 'feeder':
      return <AppText variant="label">{describeLeg(t, step.leg, 'regular')}</AppText>;
    case 'walk':
      return <AppText variant="label">{describeWalk(t, step.leg)}</AppText>;
    case 'wait':
      return <RouteLabel route={step.leg.route} />;
    case 'ride':
      return <AppText variant="label">{describeDropOff(t, step.leg)}</AppText>;
    case 'arrival':
      return (
        <AppText variant="label">{t('guidance.arriveAt', { place: option.to.label })}</AppText>
      );
  }
}

/** The "Then" line under the current instruction. */
export function UpcomingStep({ guidance }: { guidance: Guidance }): ReactElement | null {
  const t = useTranslate();
  const styles = useStyles();
  const { steps, option } = guidance.itinerary;
  const { stepIndex, state } = guidance.session;
  const step = steps[stepIndex];
  // A rider who has left the boarding point walks back to it first.
  const nextStep =
    getActivity(step) === 'waiting' && state === 'offRoute' ? step : steps.at(stepIndex + 1);
  const isLastWalk = getActivity(step) === 'walking' && nextStep === steps.at(-1);
  if (!nextStep || isLastWalk) return null;

  return (
    <View accessible style={[layoutStyles.row, styles.strip]}>
      <AppText variant="label" color="secondaryText">
        {t(getActivity(nextStep) === 'waiting' ? 'guidance.thenRide' : 'guidance.then')}
      </AppText>
      <View style={layoutStyles.shrink}>
        <StepSummary step={nextStep} option={option} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    flexWrap: 'wrap',
    rowGap: spacing.xxs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inset,
  },
}));
