import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import { getCurrentStep } from '@/domain/guidance/session';
import type { Guidance, Step } from '@/domain/guidance/types';
import type { Waypoint } from '@/domain/planner/types';
import { useTranslate } from '@/hooks/useTranslate';
import { describeWaypoint } from '@/i18n/describeWaypoint';
import { radii } from '@/theme/metrics';

import { ACTION_ICON_SIZE, ActionHeader } from './ActionHeader';
import { RideInstruction } from './RideInstruction';
import { UpcomingStep } from './UpcomingStep';
import { WaitInstruction } from './WaitInstruction';
import { DirectWalkInstruction, WalkInstruction } from './WalkInstruction';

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
      action={describeWaypoint(t, previousRide.leg.to).title}
    />
  );
}

/** Returns where a rider who has strayed from `step` walks to, or null if they are in a vehicle. */
function getWalkTarget(step: Step): Waypoint | null {
  switch (step.kind) {
    case 'wait':
      return step.leg.from;
    case 'feeder':
    case 'walk':
    case 'arrival':
      return step.leg.to;
    case 'ride':
      return null;
  }
}

function CurrentInstruction({ guidance }: StepCardProps): ReactElement | null {
  const { session } = guidance;
  const step = getCurrentStep(guidance);
  const target = getWalkTarget(step);
  if (session.deviation && session.fix && target) {
    const origin = session.fix.point;
    const distanceM = measureDistanceM(origin, toLatLng(target));
    return <DirectWalkInstruction target={target} distanceM={distanceM} origin={origin} />;
  }

  switch (step.kind) {
    case 'feeder':
      return null;
    case 'walk':
      return <WalkInstruction step={step} session={session} />;
    case 'wait':
      return <WaitInstruction ride={step.leg} />;
    case 'ride':
      return <RideInstruction step={step} session={session} />;
    case 'arrival':
      return null;
  }
}

/** The card above the map. It scrolls when a small screen or large text leaves it too little room. */
export function StepCard({ guidance }: StepCardProps): ReactElement {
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

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, borderRadius: radii.banner },
});
