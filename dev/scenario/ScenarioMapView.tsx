import { useEffect, type ReactElement } from 'react';

import { useStores } from '@/hooks/useAppContext';
import type { MapViewProps } from '@/services/map/types';
import type { GuidanceState } from '@/store/guidanceStore';

import { scenarioStore } from './scenarioStore';
import { MapLibreMapView } from '../map/MapLibreMapView';

function loadStartedTrip({ guidance }: GuidanceState, previous: GuidanceState): void {
  if (guidance && guidance.itinerary !== previous.guidance?.itinerary) {
    scenarioStore.getState().loadTrip(guidance.itinerary.option, guidance.session.isLocating);
  }
}

/**
 * The map stand-in, which also passes each started trip to the scenario. It is the only stand-in
 * that renders inside the app, where the stores are available.
 */
export function ScenarioMapView(props: MapViewProps): ReactElement {
  const { guidance } = useStores();
  // The store keeps its listeners in a set, so every map shares this one subscription.
  useEffect(() => void guidance.subscribe(loadStartedTrip), [guidance]);
  return <MapLibreMapView {...props} />;
}
