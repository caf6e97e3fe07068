import { createLazyValue, appendValue, forEachInBatches } from '@/domain/collections';
import type { AreaId, Dataset, Landmark, RouteLine } from '@/domain/dataset/types';
import { computeBounds, type Bounds } from '@/domain/geo/bounds';
import { toLatLng, toLngLat, type LatLng, type LngLat } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import { buildSpatialIndex } from '@/domain/geo/spatialIndex';
import type { IncrementalTask } from '@/domain/incrementalTask';
import { createRegionLookup } from '@/domain/places/coverage';
import { getShortName } from '@/domain/places/landmarkIndex';
import { listStreetAliases, tokenizeName } from '@/domain/places/lexicon';
import { listCompounds } from '@/domain/places/nameIndex';
import { buildVocabulary, type Vocabulary } from '@/domain/places/vocabulary';

/** Returns the straight-line distance in metres to each route within `radiusM` of `point`. */
type FindRoutesNear = (point: LatLng, radiusM: number) => Map<RouteLine, number>;

interface Segment {
  route: RouteLine;
  start: LngLat;
  end: LngLat;
}

function* buildRouteProximity(routes: RouteLine[]): IncrementalTask<FindRoutesNear> {
  const segments: Segment[] = [];
  const segmentBounds: Bounds[] = [];
  yield* forEachInBatches(routes, (route) => {
    route.path.slice(1).forEach((end, index) => {
      const start = route.path[index];
      segments.push({ route, start: toLngLat(start), end: toLngLat(end) });
      segmentBounds.push(computeBounds([start, end]));
    });
  });
  const findNearbySegments = buildSpatialIndex(segments, segmentBounds);

  return (point, radiusM) => {
    const ruler = createRuler(point);
    const center = toLngLat(point);
    const distancesM = new Map<RouteLine, number>();
    for (const { route, start, end } of findNearbySegments(point, radiusM)) {
      const distanceM = ruler.pointToSegmentDistance(center, start, end);
      if (distanceM <= (distancesM.get(route) ?? radiusM)) distancesM.set(route, distanceM);
    }
    return distancesM;
  };
}

/** A route within this distance of a landmark passes it. */
export const MAX_PASSING_DISTANCE_M = 150;

/** The search for a landmark's nearest routes widens through these radii. */
const SEARCH_RADII_M = [300, 1500, 20_000];

/** Why a route matches a name that is not its own. */
export type RouteFeature =
  { kind: 'street'; name: string } | { kind: 'landmark'; name: string; distanceM: number };

interface ServingRoute {
  route: RouteLine;
  /** Null for a route's own name, which its row shows anyway. */
  feature: RouteFeature | null;
}

/** One searchable name, and the routes that it stands for. */
export interface SearchEntry {
  kind: 'route' | 'street' | 'majorLandmark' | 'landmark';
  wordCount: number;
  /** Lazy, because measuring every landmark against every route would dominate the build. */
  listRoutes: () => ServingRoute[];
}

export interface RouteSearchIndex {
  routes: RouteLine[];
  entriesByWord: Map<string, SearchEntry[]>;
  vocabulary: Vocabulary;
  findRoutesNear: FindRoutesNear;
  /** The towns that each route's path enters. */
  townIdsByRoute: Map<RouteLine, Set<AreaId>>;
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

/** Returns the route nearest to `landmark`, and those that are almost as near. */
function findNearestRoutes(findRoutesNear: FindRoutesNear, landmark: Landmark): ServingRoute[] {
  for (const radiusM of SEARCH_RADII_M) {
    const distancesM = findRoutesNear(toLatLng(landmark), radiusM + MAX_PASSING_DISTANCE_M);
    const minDistanceM = Math.min(...distancesM.values());
    if (minDistanceM > radiusM) continue;
    return [...distancesM]
      .filter(([, distanceM]) => distanceM <= minDistanceM + MAX_PASSING_DISTANCE_M)
      .map(([route, distanceM]) => ({
        route,
        feature: { kind: 'landmark', name: getShortName(landmark), distanceM },
      }));
  }
  return [];
}

export function* buildRouteSearchIndex(
  routes: RouteLine[],
  { landmarks, areas }: Pick<Dataset, 'landmarks' | 'areas'>,
): IncrementalTask<RouteSearchIndex> {
  const findRoutesNear = yield* buildRouteProximity(routes);
  const findTown = createRegionLookup(areas.filter(({ id }) => id !== 'city'));
  const townIdsByRoute = new Map<RouteLine, Set<AreaId>>();
  const entriesByWord = new Map<string, SearchEntry[]>();

  function addEntry(
    text: string,
    kind: SearchEntry['kind'],
    listRoutes: SearchEntry['listRoutes'],
  ): void {
    const words = tokenizeName(text);
    const entry = { kind, wordCount: words.length, listRoutes };
    for (const word of words.concat(listCompounds(words))) appendValue(entriesByWord, word, entry);
  }

  for (const route of routes) {
    townIdsByRoute.set(route, new Set(route.path.flatMap((point) => findTown(point)?.id ?? [])));
    for (const name of new Set([route.name, route.signboard])) {
      addEntry(`${route.code} ${name}`, 'route', () => [{ route, feature: null }]);
    }
    yield;
  }
  yield* forEachInBatches([...groupRoutesByStreet(routes)], ([streetName, streetRoutes]) => {
    for (const text of [streetName, ...listStreetAliases(streetName)]) {
      const name = text === streetName ? text : `${streetName} (${text})`;
      addEntry(text, 'street', () =>
        streetRoutes.map((route) => ({ route, feature: { kind: 'street', name } })),
      );
    }
  });
  yield* forEachInBatches(landmarks, (landmark) => {
    const kind = landmark.isMajor ? 'majorLandmark' : 'landmark';
    const listRoutes = createLazyValue(() => findNearestRoutes(findRoutesNear, landmark));
    for (const text of [landmark.name, ...landmark.aliases]) addEntry(text, kind, listRoutes);
  });

  const vocabulary = yield* buildVocabulary([...entriesByWord.keys()]);
  return { routes, entriesByWord, vocabulary, findRoutesNear, townIdsByRoute };
}
