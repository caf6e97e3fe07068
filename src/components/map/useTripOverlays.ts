import { useMemo } from 'react';

import { usePlaceResolver } from '@/components/saved/useSavedPlaces';
import { createMarkerFeatures } from '@/domain/map/markerFeatures';
import {
  createLegFeatures,
  createVehicleFeatures,
  createWalkStreetFeatures,
  type IsLegFaded,
} from '@/domain/map/tripFeatures';
import type { PlaceRef } from '@/domain/places/types';
import type { Leg } from '@/domain/planner/types';
import {
  createLegLayers,
  createVehicleLayers,
  createWalkStreetLayers,
} from '@/services/map/layers/legLayers';
import { createMarkerLayers } from '@/services/map/layers/markerLayers';
import { createLabelMaskLayers } from '@/services/map/layers/routeLayers';
import type { MapOverlay } from '@/services/map/types';

import { useOverlays } from './useOverlays';

const isNeverFaded: IsLegFaded = () => false;

/** Returns the overlays of one trip. `legs` and `isLegFaded` must be referentially stable. */
export function useTripOverlays(
  from: PlaceRef,
  to: PlaceRef,
  legs: Leg[],
  isLegFaded: IsLegFaded = isNeverFaded,
): MapOverlay[] {
  const resolvePlace = usePlaceResolver();
  const lines = useMemo(() => createLegFeatures(legs, isLegFaded), [legs, isLegFaded]);
  const vehicles = useMemo(() => createVehicleFeatures(legs, isLegFaded), [legs, isLegFaded]);
  const walkStreets = useMemo(() => createWalkStreetFeatures(legs), [legs]);
  const markers = useMemo(
    () => createMarkerFeatures(resolvePlace(from), resolvePlace(to), legs, isLegFaded),
    [resolvePlace, from, to, legs, isLegFaded],
  );
  return [
    ...useOverlays('legs', lines, createLegLayers),
    ...useOverlays('markers', markers, createMarkerLayers),
    ...useOverlays('label-mask', lines, createLabelMaskLayers),
    ...useOverlays('walk-streets', walkStreets, createWalkStreetLayers),
    ...useOverlays('vehicles', vehicles, createVehicleLayers),
  ];
}
