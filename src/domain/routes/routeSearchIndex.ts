import { appendValue, forEachInBatches } from '@/domain/collections';
import type { Landmark, RouteLine } from '@/domain/dataset/types';
import { toLatLng } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';
import { tokenizeName } from '@/domain/places/lexicon';
import { listCompounds } from '@/domain/places/nameIndex';
import { buildVocabulary, type Vocabulary } from '@/domain/places/vocabulary';

import { buildRouteProximity, type FindRoutesNear } from './routeProximity';

const MAX_PASSING_DISTANCE_M = 150;

/** A landmark's point is its centre, which for a mall or a campus is up to this far from a road. */
const MAX_SETBACK_M = 350;

/** Added to a match's score, so that equally good matches rank in this order. */
const BONUSES = { route: 0.4, majorLandmark: 0.2, street: 0.1, landmark: 0 };

/** A street that a route follows, or a landmark that it passes. */
export interface RouteFeature {
  kind: 'street' | 'landmark';
  name: string;
}

/** One searchable name, and the routes that it stands for. */
export interface SearchEntry {
  wordCount: number;
  bonus: number;
  routes: RouteLine[];
  /** Null for a route's own name, which its row shows anyway. */
  feature: RouteFeature | null;
}

export interface RouteSearchIndex {
  routes: RouteLine[];
  entriesByWord: Map<string, SearchEntry[]>;
  vocabulary: Vocabulary;
  findRoutesNear: FindRoutesNear;
}

function groupRoutesByStreet(routes: RouteLine[]): Map<string, RouteLine[]> {
  const routesByStreet = new Map<string, RouteLine[]>();
  for (const route of routes) {
    for (const name of new Set(route.streets.map((street) => street.name))) {
      if (name !== null) appendValue(routesByStreet, name, route);
    }
  }
  return routesByStreet;
}

function findPassingRoutes(findRoutesNear: FindRoutesNear, landmark: Landmark): RouteLine[] {
  const isLarge = landmark.isMajor || ['barangay', 'subdivision'].includes(landmark.category);
  const maxSetbackM = isLarge ? MAX_SETBACK_M : 0;
  const distancesM = findRoutesNear(toLatLng(landmark), maxSetbackM + MAX_PASSING_DISTANCE_M);
  const setbackM = Math.min(...distancesM.values());
  return [...distancesM]
    .filter(([, distanceM]) => distanceM <= setbackM + MAX_PASSING_DISTANCE_M)
    .map(([route]) => route);
}

export function* buildRouteSearchIndex(
  routes: RouteLine[],
  landmarks: Landmark[],
): IncrementalTask<RouteSearchIndex> {
  const findRoutesNear = yield* buildRouteProximity(routes);
  const entriesByWord = new Map<string, SearchEntry[]>();

  function addEntry(text: string, fields: Omit<SearchEntry, 'wordCount'>): void {
    const words = tokenizeName(text);
    const entry = { ...fields, wordCount: words.length };
    for (const word of words.concat(listCompounds(words))) appendValue(entriesByWord, word, entry);
  }

  yield* forEachInBatches(routes, (route) => {
    for (const name of new Set([route.name, route.signboard])) {
      addEntry(`${route.code} ${name}`, { routes: [route], feature: null, bonus: BONUSES.route });
    }
  });
  yield* forEachInBatches([...groupRoutesByStreet(routes)], ([name, streetRoutes]) => {
    addEntry(name, {
      routes: streetRoutes,
      feature: { kind: 'street', name },
      bonus: BONUSES.street,
    });
  });
  for (const landmark of landmarks) {
    const { name, aliases, isMajor } = landmark;
    const passingRoutes = findPassingRoutes(findRoutesNear, landmark);
    const bonus = isMajor ? BONUSES.majorLandmark : BONUSES.landmark;
    for (const text of [name, ...aliases]) {
      addEntry(text, { routes: passingRoutes, feature: { kind: 'landmark', name }, bonus });
    }
    yield;
  }

  const vocabulary = yield* buildVocabulary([...entriesByWord.keys()]);
  return { routes, entriesByWord, vocabulary, findRoutesNear };
}
