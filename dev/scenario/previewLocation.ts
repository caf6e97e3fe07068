import { fromLngLat, toLngLat, type LatLng, type LngLat } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';
import type { TripOption } from '@/domain/planner/types';
import { createFakeLocation, createFix } from '@test/fakes/location';

import { scenarioStore, type ScenarioState } from './scenarioStore';

const PUBLIC_PLAZA: LatLng = [10.6696, 122.9463];
const OFF_ROUTE_OFFSET_M = 220;
const BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

const IDLE_FIX_INTERVAL_MS = 5000;
const MIN_FIX_INTERVAL_MS = 200;

/** Reports the position of the scenario's rider. */
export const previewLocation = createFakeLocation();

/** Displaces `point` in the direction that leads furthest from the trip. */
function moveOffRoute(point: LatLng, option: TripOption): LatLng {
  const ruler = createRuler(point);
  const line = option.legs.flatMap((leg) => leg.geometry).map(toLngLat);
  const measureClearanceM = (candidate: LngLat): number =>
    ruler.distance(candidate, ruler.pointOnLine(line, candidate).point);
  const [furthestPoint] = BEARINGS_DEG.map((bearingDeg) =>
    ruler.destination(toLngLat(point), OFF_ROUTE_OFFSET_M, bearingDeg),
  ).sort((a, b) => measureClearanceM(b) - measureClearanceM(a));
  return fromLngLat(furthestPoint);
}

function getRiderFix({ option, samples, sampleIndex, isOffRoute }: ScenarioState): LocationFix {
  if (!option) return createFix(PUBLIC_PLAZA);
  const { point, speedMps, headingDeg } = samples[sampleIndex];
  return isOffRoute
    ? createFix(moveOffRoute(point, option))
    : createFix(point, { speedMps, headingDeg });
}

function advancePlayback(elapsedMs: number): void {
  const { samples, sampleIndex, isPlaying, playbackRate } = scenarioStore.getState();
  const lastIndex = Math.max(0, samples.length - 1);
  const sampleCount = isPlaying ? Math.round((elapsedMs / 1000) * playbackRate) : 0;
  const nextIndex = Math.min(sampleIndex + sampleCount, lastIndex);
  scenarioStore.setState({ sampleIndex: nextIndex, isPlaying: isPlaying && nextIndex < lastIndex });
}

let timer: ReturnType<typeof setTimeout> | undefined;

/** Emits the fix for `state`, and schedules the state change that emits the next one. */
function publishScenario(state: ScenarioState): void {
  previewLocation.access = state.access;
  previewLocation.currentFix = state.hasSignal ? getRiderFix(state) : null;
  if (previewLocation.currentFix) previewLocation.emitFix(previewLocation.currentFix);

  const intervalMs = state.isPlaying
    ? Math.max(MIN_FIX_INTERVAL_MS, 1000 / state.playbackRate)
    : IDLE_FIX_INTERVAL_MS;
  clearTimeout(timer);
  timer = setTimeout(() => advancePlayback(intervalMs), intervalMs);
}

scenarioStore.subscribe(publishScenario);
publishScenario(scenarioStore.getState());
