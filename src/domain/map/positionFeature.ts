import type { Feature } from 'geojson';

import type { LatLng } from '@/domain/geo/coordinates';

import { computeMetresPerDp, MAX_ZOOM } from './camera';
import { createPointFeature } from './geoJson';

export interface UserPosition {
  point: LatLng;
  /** Degrees clockwise from north; null while the direction of travel is unknown. */
  headingDeg: number | null;
  accuracyM: number;
}

export function createPositionFeature({ point, headingDeg, accuracyM }: UserPosition): Feature {
  return createPointFeature(point, {
    kind: 'position',
    accuracyRadiusAtMaxZoom: accuracyM / computeMetresPerDp(point[0], MAX_ZOOM),
    ...(headingDeg !== null && { headingDeg }),
  });
}
