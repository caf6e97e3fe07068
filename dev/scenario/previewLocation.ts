import { findMinBy } from '@/domain/collections';
import { fromLngLat, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { snapToPath, createRuler } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';
import type { TripOption } from '@/domain/planner/types';
import type { LocationService } from '@/services/location/types';
import { createFakeLocation, createFix } from '@test/fakes/location';
import { createRandom } from '@test/simulation/random';
import { createReceiver, RECEPTIONS } from '@test/simulation/simulateReception';

import { scenarioStore, SIMULATION_SEED, type ScenarioState } from './scenarioStore';

const PUBLIC_PLAZA: LatLng = [10.6696, 122.9463];
const OFF_ROUTE_OFFSET_M = 220;
const BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

/** Below the signal timeout, and long enough for the map to settle before a screenshot. */
const IDLE_FIX_INTERVAL_MS = 20_000;
const MIN_FIX_INTERVAL_MS = 200;

/** Guidance accepts a sudden change of position only when several fixes agree. */
const REPEATED_FIX_COUNT = 5;

const device = createFakeLocation();
const random = createRandom(SIMULATION_SEED);
const receivers = {
  exact: (truth: LocationFix) => truth,
  jumping: createReceiver(RECEPTIONS.jumping, random),
  weak: createReceiver(RECEPTIONS.weak, random),
  unusable: createReceiver(RECEPTIONS.unusable, random),
};

/** Displaces `point` in the direction that leads furthest from the trip. */
function moveOffRoute(point: LatLng, option: TripOption): LatLng {
  const ruler = createRuler(point);
  const path = option.legs.flatMap((leg) => leg.geometry);
  const candidates = BEARINGS_DEG.map((bearingDeg) =>
    fromLngLat(ruler.destination(toLngLat(point), OFF_ROUTE_OFFSET_M, bearingDeg)),
  );
  return findMinBy(candidates, (candidate) => -snapToPath(path, candidate).distanceM);
}

function receiveFix(state: ScenarioState, sampleIndex: number): LocationFix {
  const { option, samples, reception, isOffRoute } = state;
  if (!option) return createFix(PUBLIC_PLAZA);

  const sample = samples[sampleIndex];
  const truth = isOffRoute
    ? { ...sample, point: moveOffRoute(sample.point, option), speedMps: 0, headingDeg: null }
    : sample;
  const { point, accuracyM, speedMps, headingDeg } = receivers[reception](truth, 1);
  return createFix(point, { accuracyM, speedMps, headingDeg });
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

/** Lists one sample for each second that was played, or repeats the current one after a change. */
function listSampleIndexes(
  { samples, sampleIndex }: ScenarioState,
  previous: ScenarioState,
): number[] {
  const playedCount = samples === previous.samples ? sampleIndex - previous.sampleIndex : 0;
  return playedCount > 0
    ? Array.from({ length: playedCount }, (_, index) => previous.sampleIndex + index + 1)
    : Array.from({ length: REPEATED_FIX_COUNT }, () => sampleIndex);
}

function emitCurrentFix(): void {
  if (device.currentFix) device.emitFix(device.currentFix);
}

let timer: ReturnType<typeof setInterval> | undefined;

/** Emits the fixes from `previous` to `state`, and schedules the next ones. */
function publishScenario(state: ScenarioState, previous = state): void {
  device.access = state.access;
  for (const sampleIndex of listSampleIndexes(state, previous)) {
    device.currentFix = state.hasSignal ? receiveFix(state, sampleIndex) : null;
    emitCurrentFix();
  }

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
    const stopWatch = device.watchFixes(onFix);
    publishScenario(scenarioStore.getState());
    return stopWatch;
  },
};
