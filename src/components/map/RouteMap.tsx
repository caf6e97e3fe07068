import { useMemo, type ReactElement } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import type { RouteLine } from '@/domain/dataset/types';
import { createDirectionFeatures, createTerminalFeatures } from '@/domain/map/routeFeatures';
import { useTranslate } from '@/hooks/useTranslate';
import { formatRouteName } from '@/i18n/format';
import { createMarkerLayers } from '@/services/map/layers/markerLayers';
import { createLabelMaskLayers, createRouteLayers } from '@/services/map/layers/routeLayers';

import { MapCanvas } from './MapCanvas';
import { useOverlays } from './useOverlays';

const MAX_FIT_ZOOM = 16;

interface RouteMapProps {
  route: RouteLine;
  padding: EdgeInsets;
}

/** One route, with its direction of travel and its terminals. */
export function RouteMap({ route, padding }: RouteMapProps): ReactElement {
  const t = useTranslate();
  const lines = useMemo(() => createDirectionFeatures(route), [route]);
  const terminals = useMemo(() => createTerminalFeatures(route), [route]);
  const overlays = [
    ...useOverlays('route', lines, createRouteLayers),
    ...useOverlays('markers', terminals, createMarkerLayers),
    ...useOverlays('label-mask', lines, createLabelMaskLayers),
  ];
  return (
    <MapCanvas
      accessibilityLabel={t('map.routeMap', { route: formatRouteName(route) })}
      overlays={overlays}
      target={{ points: route.path, maxZoom: MAX_FIT_ZOOM }}
      padding={padding}
    />
  );
}
