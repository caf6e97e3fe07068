import type { ReactElement } from 'react';

import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { toCompassDirection } from '@/domain/geo/compass';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureBearingDeg } from '@/domain/geo/distance';
import type { Waypoint } from '@/domain/planner/types';
import { useTranslate } from '@/hooks/useTranslate';
import { describeWaypoint } from '@/i18n/describeLeg';
import { capitalizeText, formatDistance } from '@/i18n/format';
import type { Translate } from '@/i18n/translate';

import { ACTION_ICON_SIZE, ActionHeader } from './ActionHeader';

interface DirectWalkInstructionProps {
  target: Waypoint;
  distanceM: number;
  /** Adds the compass direction from this point, where there is no street path to follow. */
  origin: LatLng | null;
}

function describeDirection(t: Translate, origin: LatLng, target: Waypoint): string {
  const direction = toCompassDirection(measureBearingDeg(origin, toLatLng(target)));
  const heading = t(`steps.heading.${direction}`);
  return `${t('steps.turn.depart', { heading })} · ${t('trip.straightLine')}`;
}

/** A walk with no turn ahead. */
export function DirectWalkInstruction({
  target,
  distanceM,
  origin,
}: DirectWalkInstructionProps): ReactElement {
  const t = useTranslate();
  const { streetName, landmarkName: landmark } = target;
  return (
    <ActionHeader
      icon={<Icon name="walk" size={ACTION_ICON_SIZE} color="onAccent" />}
      headline={formatDistance(distanceM)}
      action={t('guidance.walkTo', { place: streetName ?? describeWaypoint(t, target) })}
      detail={streetName && landmark && capitalizeText(t('common.near', { landmark }))}
    >
      {origin && <Hint icon="compass-outline" text={describeDirection(t, origin, target)} />}
    </ActionHeader>
  );
}
