import { useMemo } from 'react';

import { createNetworkGeometry, type NetworkGeometry } from '@/domain/map/networkGeometry';
import { useAppStore } from '@/hooks/useAppContext';
import { createNetworkLayers, createRouteCodeLayers } from '@/services/map/layers/routeLayers';
import type { MapOverlay } from '@/services/map/types';

import { useOverlays } from './useOverlays';

interface Network extends Pick<NetworkGeometry, 'hub' | 'coreCorners'> {
  overlays: MapOverlay[];
}

export function useNetwork(): Network {
  const routes = useAppStore('dataset', (state) => state.dataset.routes);
  const { hub, coreCorners, lines, codes } = useMemo(() => createNetworkGeometry(routes), [routes]);
  const overlays = [
    ...useOverlays('network', lines, createNetworkLayers, { isBelowBaseLabels: true }),
    ...useOverlays('route-codes', codes, createRouteCodeLayers),
  ];
  return { hub, coreCorners, overlays };
}
