import { useMemo, type ReactElement } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { toLatLng } from '@/domain/geo/coordinates';
import { findPressedOptionId, type MapPress } from '@/domain/map/mapPress';
import { createAlternativeFeatures } from '@/domain/map/tripFeatures';
import type { PlaceRef } from '@/domain/places/types';
import type { Leg, TripOption } from '@/domain/planner/types';
import { useTranslate } from '@/hooks/useTranslate';
import { createAlternativeLayers } from '@/services/map/layers/legLayers';

import { MapCanvas } from './MapCanvas';
import { useOverlays } from './useOverlays';
import { useTripOverlays } from './useTripOverlays';

const MAX_FIT_ZOOM = 17;
const NO_LEGS: Leg[] = [];

interface TripMapProps {
  from: PlaceRef;
  to: PlaceRef;
  options: TripOption[];
  selectedOptionId: string | null;
  padding: EdgeInsets;
  onSelectOption?: (optionId: string) => void;
}

/** The selected option over the faded rides of the others. */
export function TripMap({
  from,
  to,
  options,
  selectedOptionId,
  padding,
  onSelectOption,
}: TripMapProps): ReactElement {
  const t = useTranslate();
  const legs = options.find(({ id }) => id === selectedOptionId)?.legs ?? NO_LEGS;

  const alternatives = useMemo(
    () => createAlternativeFeatures(options.filter(({ id }) => id !== selectedOptionId)),
    [options, selectedOptionId],
  );
  const overlays = [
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
      accessibilityLabel={t('map.tripMap', { from: from.label, to: to.label })}
      overlays={overlays}
      target={{ points: tripPoints, maxZoom: MAX_FIT_ZOOM }}
      padding={padding}
      onPress={onSelectOption && selectPressedOption}
    />
  );
}
