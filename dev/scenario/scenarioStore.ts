import { createStore } from 'zustand';

import { getRideLegs } from '@/domain/planner/tripOption';
import type { Endpoint, TripOption } from '@/domain/planner/types';
import type { LocationAccess } from '@/services/location/types';
import { createRandom } from '@test/simulation/random';
import { simulateOverrun } from '@test/simulation/simulateOverrun';
import { simulateTrip, type TripSample } from '@test/simulation/simulateTrip';

const SIMULATION_SEED = 1;

export interface ScenarioSettings {
  access: LocationAccess;
  hasSignal: boolean;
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
  loadTrip: (option: TripOption) => void;
  /** Plays every sample up to `targetIndex` at once. */
  skipToSample: (targetIndex: number) => void;
  /** Plays at once until the rider is within `remainingM` of the end of a leg. */
  skipToPosition: (legIndex: number, remainingM: number) => void;
  /** Plays the current or next jeep going the wrong way (`from`) or past the drop-off (`to`). */
  playOverrun: (end: Endpoint) => void;
}

/** Returns the index of the first sample within `remainingM` of the end of a leg. */
function findSampleIndex(samples: TripSample[], legIndex: number, remainingM: number): number {
  const index = samples.findIndex(
    (sample) => sample.legIndex === legIndex && sample.remainingM <= remainingM,
  );
  return index === -1 ? samples.length - 1 : index;
}

/** The simulated rider and phone. The scenario panel and the browser tests both drive it. */
export const scenarioStore = createStore<ScenarioState>((set, get) => ({
  access: 'granted',
  hasSignal: true,
  isOffRoute: false,
  isPlaying: false,
  playbackRate: 10,
  option: null,
  samples: [],
  sampleIndex: 0,

  loadTrip(option) {
    const samples = simulateTrip(option, createRandom(SIMULATION_SEED));
    set({ option, samples, sampleIndex: 0, isPlaying: false, isOffRoute: false });
  },

  skipToSample(targetIndex) {
    while (get().sampleIndex < targetIndex) set({ sampleIndex: get().sampleIndex + 1 });
  },

  skipToPosition(legIndex, remainingM) {
    get().skipToSample(findSampleIndex(get().samples, legIndex, remainingM));
  },

  playOverrun(end) {
    const { option, samples, sampleIndex } = get();
    if (!option) return;
    const ride = getRideLegs(option).find(
      (leg) => option.legs.indexOf(leg) >= samples[sampleIndex].legIndex,
    );
    if (!ride) return;

    const legIndex = option.legs.indexOf(ride);
    const endIndex = findSampleIndex(samples, legIndex, end === 'from' ? Infinity : 0);
    const branchIndex = Math.max(sampleIndex, endIndex);
    const overrun = simulateOverrun(ride, end).map((motion) => ({
      ...samples[endIndex],
      ...motion,
    }));
    set({ samples: [...samples.slice(0, branchIndex + 1), ...overrun], isPlaying: true });
  },
}));

declare global {
  interface Window {
    scenarioStore: typeof scenarioStore;
  }
}

window.scenarioStore = scenarioStore;
