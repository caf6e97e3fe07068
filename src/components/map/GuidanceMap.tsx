import { useCallback, useMemo, type ReactElement } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { createPositionFeature, type UserPosition } from '@/domain/map/markerFeatures';
import type { TripOption } from '@/domain/planner/types';
import { useTranslate } from '@/hooks/useTranslate';
import { formatPlaceLabel } from '@/i18n/describePlace';
import { createPositionLayers } from '@/services/map/layers/markerLayers';
import type { CameraChange } from '@/services/map/types';

import { MapCanvas, PIN_CLEARANCE } from './MapCanvas';
import { useOverlays } from './useOverlays';
import { useTripOverlays } from './useTripOverlays';

const FOLLOW_ZOOM_BY_LEG_KIND = { walk: 16.5, ride: 15, feeder: 15 };

interface GuidanceMapProps {
  option: TripOption;
  /** Earlier legs fade. The leg count means that the trip is over. */
  currentLegIndex: number;
  position: UserPosition | null;
  /** The nearest point of the leg while the rider is off it. The camera keeps it in view. */
  rejoinPoint?: LatLng | null;
  isFollowing: boolean;
  onUserPan: () => void;
  padding: EdgeInsets;
  /** The height of the buttons over the bottom of the visible map. */
  controlsHeight: number;
}

/** Follows the rider along the trip. Without a position it shows the whole current leg. */
export function GuidanceMap({
  option: { from, to, legs },
  currentLegIndex,
  position,
  rejoinPoint,
  isFollowing,
  onUserPan,
  padding,
  controlsHeight,
}: GuidanceMapProps): ReactElement {
  const t = useTranslate();
  const isLegFaded = useCallback(
    (legIndex: number) => legIndex < currentLegIndex,
    [currentLegIndex],
  );
  const positions = useMemo(() => (position ? [createPositionFeature(position)] : []), [position]);
  const overlays = [
    ...useTripOverlays(from, to, legs, isLegFaded),
    ...useOverlays('position', positions, createPositionLayers),
  ];

  const detectPan = useCallback(
    ({ isGesture }: CameraChange) => {
      if (isGesture) onUserPan();
    },
    [onUserPan],
  );

  const leg = legs.at(currentLegIndex);
  const legPoints = leg?.geometry ?? [toLatLng(to)];
  const isCentredOnRider = position !== null && !rejoinPoint;
  return (
    <MapCanvas
      accessibilityLabel={t('map.tripMap', {
        from: formatPlaceLabel(t, from),
        to: formatPlaceLabel(t, to),
      })}
      overlays={overlays}
      target={{
        points: position ? [position.point, rejoinPoint ?? position.point] : legPoints,
        maxZoom: FOLLOW_ZOOM_BY_LEG_KIND[leg?.kind ?? 'walk'],
      }}
      padding={padding}
      clearance={isCentredOnRider ? undefined : { top: PIN_CLEARANCE, bottom: controlsHeight }}
      followsRider
      isCameraPaused={!isFollowing}
      onCameraChange={isFollowing ? detectPan : undefined}
    />
  );
}
