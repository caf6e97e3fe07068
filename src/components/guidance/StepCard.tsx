import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { getCurrentStep } from '@/domain/guidance/session';
import type { Guidance } from '@/domain/guidance/types';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { describeWaypoint } from '@/i18n/describeLeg';
import { describeUpcomingStep } from '@/i18n/describeStep';
import { capitalizeText } from '@/i18n/format';
import { radii, spacing } from '@/theme/metrics';

import { ACTION_ICON_SIZE, ActionHeader } from './ActionHeader';
import { RideInstruction } from './RideInstruction';
import { WaitInstruction } from './WaitInstruction';
import { WalkInstruction } from './WalkInstruction';

interface StepCardProps {
  guidance: Guidance;
}

function AlightingInstruction({ guidance }: StepCardProps): ReactElement | null {
  const t = useTranslate();
  const { isAlighting, deviation } = guidance.session;
  const { previousRide } = getCurrentStep(guidance);
  if (!previousRide || !isAlighting || deviation) return null;
  return (
    <ActionHeader
      isUrgent
      icon={<Icon name="exit" size={ACTION_ICON_SIZE} color="accent" />}
      headline={t('guidance.getOff')}
      action={capitalizeText(describeWaypoint(t, previousRide.leg.to))}
    />
  );
}

function CurrentInstruction({ guidance }: StepCardProps): ReactElement | null {
  const { session } = guidance;
  const step = getCurrentStep(guidance);
  switch (step.kind) {
    case 'walk':
      return <WalkInstruction step={step} session={session} />;
    case 'wait':
      return <WaitInstruction ride={step.leg} />;
    case 'ride':
      return <RideInstruction step={step} session={session} />;
    case 'arrival':
      // A rider whom the jeep carried past the destination walks back to it.
      return session.deviation && <WalkInstruction step={step} session={session} />;
  }
}

function UpcomingStep({ guidance: { itinerary, session } }: StepCardProps): ReactElement | null {
  const t = useTranslate();
  const styles = useStyles();
  const [step, nextStep] = itinerary.steps.slice(session.stepIndex);
  const isLastWalk = step.kind === 'walk' && nextStep.kind === 'arrival';
  if (step.kind === 'arrival' || isLastWalk) return null;
  return (
    <View accessible style={styles.upcoming}>
      <AppText variant="label" color="secondaryText">
        {t('guidance.then')}
      </AppText>
      <AppText variant="label" style={layoutStyles.fill}>
        {describeUpcomingStep(t, nextStep, itinerary.option)}
      </AppText>
    </View>
  );
}

/** The card above the map. It scrolls when a small screen or large text leaves it too little room. */
export function StepCard({ guidance }: StepCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="floating" style={layoutStyles.shrink}>
      <ScrollView
        key={guidance.session.stepIndex}
        alwaysBounceVertical={false}
        persistentScrollbar
        style={styles.scrollView}
      >
        <AlightingInstruction guidance={guidance} />
        <CurrentInstruction guidance={guidance} />
        <UpcomingStep guidance={guidance} />
      </ScrollView>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { flexGrow: 0, borderRadius: radii.banner },
  upcoming: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inset,
  },
}));
