import { useMemo, type ReactElement } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { toLatLng } from '@/domain/geo/coordinates';
import { createMarkerFeatures } from '@/domain/map/markerFeatures';
import type { PlaceRef } from '@/domain/places/types';
import { useTranslate } from '@/hooks/useTranslate';
import { createMarkerLayers } from '@/services/map/layers/markerLayers';

import { MapCanvas } from './MapCanvas';
import { useNetwork } from './useNetwork';
import { useOverlays } from './useOverlays';

/** The highest zoom at which the routes keep their own colours. */
const MAX_FIT_ZOOM = 14;

interface NetworkMapProps {
  from: PlaceRef | null;
  to: PlaceRef | null;
  padding: EdgeInsets;
}

/** Every active route, with the trip's endpoints once they are chosen. */
export function NetworkMap({ from, to, padding }: NetworkMapProps): ReactElement {
  const t = useTranslate();
  const network = useNetwork();
  const markers = useMemo(() => createMarkerFeatures(from, to, [], () => false), [from, to]);
  const markerOverlays = useOverlays('markers', markers, createMarkerLayers);
  const endpoints = [from, to].filter((place) => place !== null).map(toLatLng);
  const points = endpoints.length > 0 ? endpoints : network.coreCorners;

  return (
    <MapCanvas
      accessibilityLabel={t('map.networkMap')}
      overlays={[...network.overlays, ...markerOverlays]}
      target={{ points, maxZoom: MAX_FIT_ZOOM }}
      padding={padding}
    />
  );
}
