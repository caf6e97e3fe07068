import { createStore } from 'zustand';

import { getRideLegs } from '@/domain/planner/tripOption';
import type { Endpoint, TripOption } from '@/domain/planner/types';
import type { LocationAccess } from '@/services/location/types';
import { createRandom } from '@test/simulation/random';
import { simulateOverrun } from '@test/simulation/simulateOverrun';
import { simulateTrip, type TripSample } from '@test/simulation/simulateTrip';

export const SIMULATION_SEED = 1;

const SAMPLE_INDEX_KEY = 'scenario.sampleIndex';

export interface ScenarioSettings {
  access: LocationAccess;
  hasSignal: boolean;
  reception: 'exact' | 'jumping' | 'weak' | 'unusable';
  isOffRoute: boolean;
  isPlaying: boolean;
  /** Simulated seconds per real second. */
  playbackRate: number;
}

export interface ScenarioState extends ScenarioSettings {
  option: TripOption | null;
  /** One sample for each second of `option`. */
  samples: TripSample[];
  sampleIndex: number;
  /** A resumed trip continues from where the rider was when the page was reloaded. */
  loadTrip: (option: TripOption, isResumed: boolean) => void;
  /** Plays every sample up to `targetIndex` at once. */
  skipToSample: (targetIndex: number) => void;
  /** Plays at once until the rider is within `remainingM` of the end of a leg. */
  skipToPosition: (legIndex: number, remainingM: number) => void;
  /** Plays the current or next jeep going the wrong way (`from`) or past the drop-off (`to`). */
  playOverrun: (end: Endpoint) => void;
}

/** The simulated rider and phone. The scenario panel and the browser tests both drive it. */
export const scenarioStore = createStore<ScenarioState>((set, get) => ({
  access: 'granted',
  hasSignal: true,
  reception: 'exact',
  isOffRoute: false,
  isPlaying: false,
  playbackRate: 10,
  option: null,
  samples: [],
  sampleIndex: 0,

  loadTrip(option, isResumed) {
    const samples = simulateTrip(option, createRandom(SIMULATION_SEED));
    const storedIndex = isResumed ? Number(sessionStorage.getItem(SAMPLE_INDEX_KEY)) : 0;
    const sampleIndex = Math.min(storedIndex, samples.length - 1);
    set({ option, samples, sampleIndex, isPlaying: false, isOffRoute: false });
  },

  skipToSample(targetIndex) {
    set({ sampleIndex: Math.max(get().sampleIndex, targetIndex) });
  },

  skipToPosition(legIndex, remainingM) {
    const { samples, skipToSample } = get();
    const index = samples.findIndex(
      (sample) => sample.legIndex === legIndex && sample.remainingM <= remainingM,
    );
    skipToSample(index === -1 ? samples.length - 1 : index);
  },

  playOverrun(end) {
    const { option, samples, sampleIndex } = get();
    if (!option) return;
    const ride = getRideLegs(option).find(
      (leg) => option.legs.indexOf(leg) >= samples[sampleIndex].legIndex,
    );
    if (!ride) return;

    // The same seed repeats the trip up to the overrun.
    const overrun = simulateOverrun(option, ride, end, createRandom(SIMULATION_SEED));
    set({
      samples: overrun.samples,
      sampleIndex: Math.min(sampleIndex, overrun.startIndex),
      isPlaying: true,
    });
  },
}));

declare global {
  interface Window {
    scenarioStore: typeof scenarioStore;
  }
}

window.scenarioStore = scenarioStore;
window.addEventListener('pagehide', () =>
  sessionStorage.setItem(SAMPLE_INDEX_KEY, String(scenarioStore.getState().sampleIndex)),
);
