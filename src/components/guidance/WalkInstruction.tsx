import type { ReactElement } from 'react';

import { TurnIcon } from '@/components/trip/TurnIcon';
import { toLatLng } from '@/domain/geo/coordinates';
import { findNextManeuver } from '@/domain/guidance/tripProgress';
import type { GuidanceSession, WalkStep } from '@/domain/guidance/types';
import { useTranslate } from '@/hooks/useTranslate';
import { describeManeuver, describeWalk } from '@/i18n/describeLeg';
import { formatDistance } from '@/i18n/format';

import { ACTION_ICON_SIZE, ActionHeader } from './ActionHeader';
import { DirectWalkInstruction } from './DirectWalkInstruction';

interface WalkInstructionProps {
  step: WalkStep;
  session: GuidanceSession;
}

export function WalkInstruction({ step, session }: WalkInstructionProps): ReactElement {
  const t = useTranslate();
  const walk = step.leg;
  const { remainingM } = session.progress;
  const next = findNextManeuver(step, session);

  if (!next) {
    const origin = walk.isStraightLine ? (session.fix?.point ?? toLatLng(walk.from)) : null;
    return <DirectWalkInstruction target={walk.to} distanceM={remainingM} origin={origin} />;
  }
  return (
    <ActionHeader
      icon={<TurnIcon turn={next.maneuver.turn} size={ACTION_ICON_SIZE} color="onAccent" />}
      headline={formatDistance(next.distanceM)}
      action={describeManeuver(t, next.maneuver)}
      detail={describeWalk(t, { ...walk, distanceM: remainingM })}
    />
  );
}
