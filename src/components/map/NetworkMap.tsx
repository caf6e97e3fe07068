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

const ENDPOINT_MAX_ZOOM = 15;

/** Further out, the route codes would hide the routes. */
const NETWORK_ZOOM_RANGE = { minZoom: 11, maxZoom: 13 };

interface NetworkMapProps {
  from: PlaceRef | null;
  to: PlaceRef | null;
  padding: EdgeInsets;
}

/** Every active route, with the trip's endpoints once they are chosen. */
export function NetworkMap({ from, to, padding }: NetworkMapProps): ReactElement {
  const t = useTranslate();
  const markers = useMemo(() => createMarkerFeatures(from, to, [], () => false), [from, to]);
  const markerOverlays = useOverlays('markers', markers, createMarkerLayers);
  const endpoints = [from, to].filter((place) => place !== null).map(toLatLng);
  const hasEndpoint = endpoints.length > 0;
  const network = useNetwork({ isMuted: hasEndpoint });
  const target = hasEndpoint
    ? { points: endpoints, maxZoom: ENDPOINT_MAX_ZOOM }
    : { points: network.coreCorners, ...NETWORK_ZOOM_RANGE };

  return (
    <MapCanvas
      accessibilityLabel={t('map.networkMap')}
      overlays={[...network.overlays, ...markerOverlays]}
      target={target}
      padding={padding}
    />
  );
}
