import type { ReactElement } from 'react';

import { TurnIcon } from '@/components/trip/TurnIcon';
import { Hint } from '@/components/ui/Hint';
import { getDirectionToEnd } from '@/domain/guidance/direction';
import { findNextManeuver, getLegRemainingM } from '@/domain/guidance/tripProgress';
import type { GuidanceSession, Step } from '@/domain/guidance/types';
import { useTranslate } from '@/hooks/useTranslate';
import { describeManeuver, describeWalk, describeWaypoint } from '@/i18n/describeLeg';
import { capitalizeText, formatDistance } from '@/i18n/format';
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

  if (next && step.kind === 'walk') {
    return (
      <ActionHeader
        icon={icon}
        headline={formatDistance(next.distanceM)}
        action={describeManeuver(t, next.maneuver)}
        detail={describeWalk(t, { ...step.leg, distanceM: remainingM })}
      />
    );
  }

  const { streetName, landmarkName: landmark } = step.leg.to;
  const direction = describeDirection(t, step, session);
  return (
    <ActionHeader
      icon={icon}
      headline={formatDistance(remainingM)}
      action={t('guidance.walkTo', { place: streetName ?? describeWaypoint(t, step.leg.to) })}
      detail={streetName && landmark && capitalizeText(t('common.near', { landmark }))}
    >
      {direction && <Hint icon="compass-outline" text={direction} />}
    </ActionHeader>
  );
}
