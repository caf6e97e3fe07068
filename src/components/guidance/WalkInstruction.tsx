import type { ReactElement } from 'react';

import { TurnIcon } from '@/components/trip/TurnIcon';
import { getDirectionToEnd } from '@/domain/guidance/direction';
import { findNextManeuver, getLegRemainingM } from '@/domain/guidance/tripProgress';
import type { GuidanceSession, Step } from '@/domain/guidance/types';
import { useTranslate } from '@/hooks/useTranslate';
import { describeManeuver, describeWalk } from '@/i18n/describeLeg';
import { describeWalkTarget } from '@/i18n/describeStep';
import { formatDistance } from '@/i18n/format';
import type { Translate } from '@/i18n/translate';

import { ACTION_ICON_SIZE, ActionHeader } from './ActionHeader';

interface WalkInstructionProps {
  step: Step;
  session: GuidanceSession;
}

/** Returns the compass direction wherever the map draws no street path to follow. */
function describeDirection(t: Translate, step: Step, session: GuidanceSession): string | null {
  if (step.kind === 'walk' && !step.leg.isStraightLine && !session.deviation) return null;
  const heading = t(`steps.heading.${getDirectionToEnd(step.leg, session.fix)}`);
  return `${t('steps.turn.depart', { heading })} · ${t('trip.straightLine')}`;
}

export function WalkInstruction({ step, session }: WalkInstructionProps): ReactElement {
  const t = useTranslate();
  const remainingM = getLegRemainingM(step, session);
  const next = findNextManeuver(step, session);
  const icon = (
    <TurnIcon turn={next?.maneuver.turn ?? 'depart'} size={ACTION_ICON_SIZE} color="onAccent" />
  );

  return next && step.kind === 'walk' ? (
    <ActionHeader
      icon={icon}
      headline={formatDistance(next.distanceM)}
      action={describeManeuver(t, next.maneuver)}
      detail={describeWalk(t, { ...step.leg, distanceM: remainingM })}
    />
  ) : (
    <ActionHeader
      icon={icon}
      headline={formatDistance(remainingM)}
      action={describeWalkTarget(t, step.leg)}
      detail={describeDirection(t, step, session)}
    />
  );
}
