import { memo, useMemo, type ReactElement } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { toLatLng } from '@/domain/geo/coordinates';
import { findPressedOptionId, type MapPress } from '@/domain/map/mapPress';
import { createNetworkGeometry } from '@/domain/map/routeFeatures';
import { createAlternativeFeatures } from '@/domain/map/tripFeatures';
import type { PlaceRef } from '@/domain/places/types';
import type { Leg, TripOption } from '@/domain/planner/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatPlaceLabel } from '@/i18n/describePlace';
import { createAlternativeLayers } from '@/services/map/layers/legLayers';

import { MapCanvas, PIN_CLEARANCE } from './MapCanvas';
import { useNetworkOverlays } from './useNetwork';
import { useOverlays } from './useOverlays';
import { useTripOverlays } from './useTripOverlays';

const MAX_FIT_ZOOM = 17;
const NO_LEGS: Leg[] = [];

export interface TripMapProps {
  from: PlaceRef;
  to: PlaceRef;
  options: TripOption[];
  selectedOptionId: string | null;
  /** Adds every route, muted under a selected option. */
  showsNetwork?: boolean;
  padding: EdgeInsets;
  onSelectOption?: (optionId: string) => void;
}

/** The selected option over the faded rides of the others. */
export const TripMap = memo(function TripMap({
  from,
  to,
  options,
  selectedOptionId,
  showsNetwork = false,
  padding,
  onSelectOption,
}: TripMapProps): ReactElement {
  const t = useTranslate();
  const isPlannerLoading = useAppStore('dataset', (state) => state.routeIndex === null);
  const legs = options.find(({ id }) => id === selectedOptionId)?.legs ?? NO_LEGS;

  const alternatives = useMemo(
    () => createAlternativeFeatures(options.filter(({ id }) => id !== selectedOptionId)),
    [options, selectedOptionId],
  );
  const routes = useAppStore('dataset', (state) =>
    showsNetwork && !isPlannerLoading ? state.dataset.routes : null,
  );
  const network = useMemo(() => routes && createNetworkGeometry(routes), [routes]);
  const overlays = [
    ...useNetworkOverlays(network, { isMuted: legs.length > 0 }),
    ...useOverlays('alternatives', alternatives, createAlternativeLayers, {
      isBelowBaseLabels: true,
    }),
    ...useTripOverlays(from, to, legs),
  ];

  function selectPressedOption(press: MapPress): void {
    const optionId = findPressedOptionId(press);
    if (optionId) onSelectOption?.(optionId);
  }

  const tripPoints = [toLatLng(from), toLatLng(to), ...legs.flatMap((leg) => leg.geometry)];
  return (
    <MapCanvas
      accessibilityLabel={t('map.tripMap', {
        from: formatPlaceLabel(t, from),
        to: formatPlaceLabel(t, to),
      })}
      overlays={overlays}
      target={{ points: tripPoints, maxZoom: MAX_FIT_ZOOM }}
      padding={padding}
      isScreenLoading={isPlannerLoading}
      clearance={{ top: PIN_CLEARANCE }}
      onPress={onSelectOption && selectPressedOption}
    />
  );
});
