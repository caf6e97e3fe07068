import type { Feature } from 'geojson';
import { useMemo } from 'react';

import { createNetworkGeometry, type NetworkGeometry } from '@/domain/map/routeFeatures';
import { useAppStore } from '@/hooks/useAppContext';
import {
  createMutedNetworkLayers,
  createNetworkCodeLayers,
  createNetworkLayers,
} from '@/services/map/layers/routeLayers';
import type { MapOverlay } from '@/services/map/types';

import { useOverlays } from './useOverlays';

const NO_FEATURES: Feature[] = [];

export function useNetwork(): NetworkGeometry {
  const routes = useAppStore('dataset', (state) => state.dataset.routes);
  return useMemo(() => createNetworkGeometry(routes), [routes]);
}

/** A muted network has one colour and no route codes. A null `network` gives empty overlays. */
export function useNetworkOverlays(
  network: NetworkGeometry | null,
  { isMuted }: { isMuted: boolean },
): MapOverlay[] {
  const createLayers = isMuted ? createMutedNetworkLayers : createNetworkLayers;
  const codes = network && !isMuted ? network.codes : NO_FEATURES;
  return [
    ...useOverlays('network', network?.lines ?? NO_FEATURES, createLayers, {
      isBelowBaseLabels: true,
    }),
    ...useOverlays('route-codes', codes, createNetworkCodeLayers),
  ];
}
