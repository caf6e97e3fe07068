import type { ReactElement } from 'react';

import { TurnIcon } from '@/components/trip/TurnIcon';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { toCompassDirection } from '@/domain/geo/compass';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureBearingDeg } from '@/domain/geo/distance';
import { findNextManeuver, getLegRemainingM } from '@/domain/guidance/tripProgress';
import type { GuidanceSession, WalkStep } from '@/domain/guidance/types';
import type { Waypoint } from '@/domain/planner/types';
import { useTranslate } from '@/hooks/useTranslate';
import { describeWalk, describeWalkTarget } from '@/i18n/describeLeg';
import { describeManeuver } from '@/i18n/describeManeuver';
import { describeCrossing } from '@/i18n/describeStep';
import { describeWaypoint } from '@/i18n/describeWaypoint';
import { capitalizeText, formatDistance } from '@/i18n/format';
import type { Translate } from '@/i18n/translate';

import { ACTION_ICON_SIZE, ActionHeader, AdviceLine, useIsCondensed } from './ActionHeader';

interface DirectWalkInstructionProps {
  target: Waypoint;
  distanceM: number;
  /** Adds the compass direction from this point, where there is no street path to follow. */
  origin: LatLng | null;
}

function describeDirection(t: Translate, origin: LatLng, target: Waypoint): string {
  const direction = toCompassDirection(measureBearingDeg(origin, toLatLng(target)));
  const heading = t(`steps.heading.${direction}`);
  return `${t('maneuvers.turn.depart', { heading })} · ${t('trip.straightLine')}`;
}

/** A walk with no turn ahead. */
export function DirectWalkInstruction({
  target,
  distanceM,
  origin,
}: DirectWalkInstructionProps): ReactElement {
  const t = useTranslate();
  const hasDetail = !useIsCondensed() && target.roadside?.streetName;
  return (
    <ActionHeader
      icon={<Icon name="walk" size={ACTION_ICON_SIZE} color="onAccent" />}
      headline={formatDistance(distanceM)}
      action={t('guidance.walkTo', { place: describeWalkTarget(t, target) })}
      detail={hasDetail ? capitalizeText(describeWaypoint(t, target).location) : null}
    >
      {origin && <Hint icon="compass-outline" text={describeDirection(t, origin, target)} />}
    </ActionHeader>
  );
}

interface WalkInstructionProps {
  step: WalkStep;
  session: GuidanceSession;
}

export function WalkInstruction({ step, session }: WalkInstructionProps): ReactElement {
  const t = useTranslate();
  const walk = step.leg;
  const isCondensed = useIsCondensed();
  const remainingM = getLegRemainingM(step, session);
  const next = findNextManeuver(step, session);

  if (!next) {
    const origin = walk.isStraightLine ? (session.fix?.point ?? toLatLng(walk.from)) : null;
    return <DirectWalkInstruction target={walk.to} distanceM={remainingM} origin={origin} />;
  }
  const crossing = next.maneuver.turn === 'depart' ? describeCrossing(t, walk) : null;
  return (
    <ActionHeader
      icon={<TurnIcon turn={next.maneuver.turn} size={ACTION_ICON_SIZE} color="onAccent" />}
      headline={formatDistance(next.distanceM)}
      action={describeManeuver(t, next.maneuver)}
      detail={isCondensed ? null : describeWalk(t, { ...walk, distanceM: remainingM })}
    >
      {crossing && <AdviceLine icon="swap-horizontal" text={crossing} />}
    </ActionHeader>
  );
}
