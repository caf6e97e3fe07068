import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RouteLabel } from '@/components/trip/RouteLabel';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { Guidance, Step } from '@/domain/guidance/types';
import type { TripOption } from '@/domain/planner/types';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { describeWalk } from '@/i18n/describeLeg';
import { describeDropOff } from '@/i18n/describeStep';
import type { Translate } from '@/i18n/translate';
import { spacing } from '@/theme/metrics';

function summarizeStep(t: Translate, step: Step, option: TripOption): string {
  if (step.kind === 'arrival') return t('guidance.arriveAt', { place: option.to.label });
  return step.kind === 'walk' ? describeWalk(t, step.leg) : describeDropOff(t, step.leg);
}

/** The "Then" line under the current instruction. */
export function UpcomingStep({ guidance }: { guidance: Guidance }): ReactElement | null {
  const t = useTranslate();
  const styles = useStyles();
  const { steps, option } = guidance.itinerary;
  const { stepIndex, state } = guidance.session;
  const step = steps[stepIndex];
  // A rider who has left the boarding point walks back to it first.
  const nextStep = step.kind === 'wait' && state === 'offRoute' ? step : steps[stepIndex + 1];
  const isLastWalk = step.kind === 'walk' && nextStep.kind === 'arrival';
  if (step.kind === 'arrival' || isLastWalk) return null;

  return (
    <View accessible style={[layoutStyles.row, styles.strip]}>
      <AppText variant="label" color="secondaryText">
        {t(nextStep.kind === 'wait' ? 'guidance.thenRide' : 'guidance.then')}
      </AppText>
      <View style={layoutStyles.shrink}>
        {nextStep.kind === 'wait' ? (
          <RouteLabel route={nextStep.leg.route} />
        ) : (
          <AppText variant="label">{summarizeStep(t, nextStep, option)}</AppText>
        )}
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
