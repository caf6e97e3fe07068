import { fromLngLat, toLngLat, type LatLng, type LngLat } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';
import type { TripOption } from '@/domain/planner/types';
import type { LocationService } from '@/services/location/types';
import { createFakeLocation, createFix } from '@test/fakes/location';

import { scenarioStore, type ScenarioState } from './scenarioStore';

const PUBLIC_PLAZA: LatLng = [10.6696, 122.9463];
const OFF_ROUTE_OFFSET_M = 220;
const BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

/** Below the signal timeout, and long enough for the map to settle before a screenshot. */
const IDLE_FIX_INTERVAL_MS = 20_000;
const MIN_FIX_INTERVAL_MS = 200;

const device = createFakeLocation();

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
  const { samples, sampleIndex, playbackRate } = scenarioStore.getState();
  const lastIndex = samples.length - 1;
  const nextIndex = Math.min(
    sampleIndex + Math.round((elapsedMs / 1000) * playbackRate),
    lastIndex,
  );
  scenarioStore.setState({ sampleIndex: nextIndex, isPlaying: nextIndex < lastIndex });
}

function emitCurrentFix(): void {
  if (device.currentFix) device.emitFix(device.currentFix);
}

let timer: ReturnType<typeof setInterval> | undefined;

/** Emits the fix for `state`, and schedules the next one. */
function publishScenario(state: ScenarioState): void {
  device.access = state.access;
  device.currentFix = state.hasSignal ? getRiderFix(state) : null;
  emitCurrentFix();

  const playbackIntervalMs = Math.max(MIN_FIX_INTERVAL_MS, 1000 / state.playbackRate);
  clearInterval(timer);
  timer = state.isPlaying
    ? setInterval(() => advancePlayback(playbackIntervalMs), playbackIntervalMs)
    : setInterval(emitCurrentFix, IDLE_FIX_INTERVAL_MS);
}

scenarioStore.subscribe(publishScenario);
publishScenario(scenarioStore.getState());

/** Reports the position of the scenario's rider. */
export const previewLocation: LocationService = {
  ...device,
  watchFixes(onFix) {
    if (device.currentFix) onFix(device.currentFix);
    return device.watchFixes(onFix);
  },
};
