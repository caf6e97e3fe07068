import type { Feature } from 'geojson';
import { useMemo } from 'react';

import { createNetworkGeometry, type NetworkGeometry } from '@/domain/map/routeFeatures';
import { useAppStore } from '@/hooks/useAppContext';
import {
  createMutedNetworkLayers,
  createNetworkLayers,
  createRouteCodeLayers,
} from '@/services/map/layers/routeLayers';
import type { MapOverlay } from '@/services/map/types';

import { useOverlays } from './useOverlays';

interface Network extends Pick<NetworkGeometry, 'medianPoint' | 'coreCorners'> {
  overlays: MapOverlay[];
}

const NO_FEATURES: Feature[] = [];

/** A muted network has one colour and no route codes. */
export function useNetwork({ isMuted }: { isMuted: boolean }): Network {
  const routes = useAppStore('dataset', (state) => state.dataset.routes);
  const { medianPoint, coreCorners, lines, codes } = useMemo(
    () => createNetworkGeometry(routes),
    [routes],
  );
  const createLayers = isMuted ? createMutedNetworkLayers : createNetworkLayers;
  const overlays = [
    ...useOverlays('network', lines, createLayers, { isBelowBaseLabels: true }),
    ...useOverlays('route-codes', isMuted ? NO_FEATURES : codes, createRouteCodeLayers),
  ];
  return { medianPoint, coreCorners, overlays };
}
