import { useMemo, useState, type ReactElement } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { usePlaceResolver } from '@/components/saved/useSavedPlaces';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { createPointFeature } from '@/domain/map/geoJson';
import { resolveMapPress, type MapSelection } from '@/domain/map/mapPress';
import { createMarkerFeatures } from '@/domain/map/markerFeatures';
import type { PlaceRef } from '@/domain/places/types';
import { useTranslate } from '@/hooks/useTranslate';
import { createMarkerLayers, createSelectionLayers } from '@/services/map/layers/markerLayers';
import type { CameraChange } from '@/services/map/types';

import { MapCanvas } from './MapCanvas';
import { useNetwork, useNetworkOverlays } from './useNetwork';
import { useOverlays } from './useOverlays';

const ENDPOINT_MAX_ZOOM = 15;

/** Further out, the route codes would hide the routes. */
const NETWORK_ZOOM_RANGE = { minZoom: 11, maxZoom: 13 };

interface NetworkMapProps {
  from: PlaceRef | null;
  to: PlaceRef | null;
  selection: MapSelection | null;
  padding: EdgeInsets;
  /** Receives null for a tap on empty ground. */
  onSelect: (selection: MapSelection | null) => void;
}

/** Every active route, with the trip's endpoints once they are chosen. */
export function NetworkMap({
  from,
  to,
  selection,
  padding,
  onSelect,
}: NetworkMapProps): ReactElement {
  const t = useTranslate();
  const network = useNetwork();
  const endpoints = useMemo(
    () => [from, to].filter((place) => place !== null).map(toLatLng),
    [from, to],
  );
  const resolvePlace = usePlaceResolver();
  const markers = useMemo(
    () => createMarkerFeatures(from && resolvePlace(from), to && resolvePlace(to), [], () => false),
    [from, to, resolvePlace],
  );
  const selections = useMemo(
    () => (selection ? [createPointFeature(selection.point, {})] : []),
    [selection],
  );
  const hasEndpoint = endpoints.length > 0;
  const overlays = [
    ...useNetworkOverlays(network, { isMuted: hasEndpoint }),
    ...useOverlays('markers', markers, createMarkerLayers),
    ...useOverlays('selection', selections, createSelectionLayers),
  ];

  // After a pan, the camera stays where the rider left it until an endpoint changes.
  const [pannedEndpoints, setPannedEndpoints] = useState<LatLng[] | null>(null);
  const isPanned = pannedEndpoints === endpoints;
  function detectPan({ isGesture }: CameraChange): void {
    if (isGesture) setPannedEndpoints(endpoints);
  }

  return (
    <MapCanvas
      accessibilityLabel={t('map.networkMap')}
      overlays={overlays}
      target={
        hasEndpoint
          ? { points: endpoints, maxZoom: ENDPOINT_MAX_ZOOM }
          : { points: network.coreCorners, ...NETWORK_ZOOM_RANGE }
      }
      padding={padding}
      isCameraPaused={isPanned}
      onCameraChange={isPanned ? undefined : detectPan}
      onPress={(press) => onSelect(resolveMapPress(press))}
      onLongPress={(point) => onSelect({ kind: 'place', point, name: null, category: null })}
    />
  );
}
