import FlatQueue from 'flatqueue';

import { appendValue, findMinBy } from '@/domain/collections';
import {
  fromLngLat,
  toLatLng,
  type GeoPoint,
  type LatLng,
  type LngLat,
} from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import { runToCompletion } from '@/domain/incrementalTask';
import { buildPlannerIndexes } from '@/domain/indexes/buildIndexes';
import { planTrips } from '@/domain/planner/planTrips';
import type { RouteIndex } from '@/domain/planner/routeIndex';
import { getFeederLegs } from '@/domain/planner/tripOption';
import type { TripOption } from '@/domain/planner/types';
import { bundledDataset } from '@/services/bundledDataset';
import { describeWithSharedData } from '@test/sharedData';
import { createRandom } from '@test/simulation/random';

import { readMapPackFile } from '../../scripts/planCommand/inputFiles';
import { ensureMapPack } from '../../scripts/support/mapPack';
import { readSharedJson, readBarangayCenters } from '../../scripts/support/sharedNetworks';

const BUILD_TIMEOUT_MS = 180_000;

interface RemotePlace extends GeoPoint {
  roadM: number;
}

interface StreetFeature {
  properties: { highway: string };
  geometry: { coordinates: LngLat[] };
}

/** Measures shortest drives on the public street layer, independently of the map pack. */
function createReferenceRouter() {
  const pointsByKey = new Map<string, LatLng>();
  const neighbors = new Map<LatLng, LatLng[]>();
  const { features } = readSharedJson<{ features: StreetFeature[] }>('map/streets.geojson');
  for (const { geometry } of features.filter(({ properties }) => properties.highway !== 'track')) {
    const points = geometry.coordinates.map((position) => {
      const point = pointsByKey.get(position.join()) ?? fromLngLat(position);
      pointsByKey.set(position.join(), point);
      return point;
    });
    points.slice(1).forEach((point, index) => {
      appendValue(neighbors, point, points[index]);
      appendValue(neighbors, points[index], point);
    });
  }
  const vertices = [...neighbors.keys()];

  return function measureRoadM(from: GeoPoint, to: GeoPoint) {
    const [source, target] = [from, to].map(({ lat, lng }) =>
      findMinBy(vertices, (vertex) => (vertex[0] - lat) ** 2 + (vertex[1] - lng) ** 2),
    );
    const settled = new Set<LatLng>();
    const queue = new FlatQueue<{ vertex: LatLng; distanceM: number }>();
    queue.push({ vertex: source, distanceM: 0 }, 0);
    for (let entry = queue.pop(); entry; entry = queue.pop()) {
      if (entry.vertex === target) return entry.distanceM;
      if (settled.has(entry.vertex)) continue;
      settled.add(entry.vertex);
      for (const vertex of neighbors.get(entry.vertex) ?? []) {
        const distanceM = entry.distanceM + measureDistanceM(entry.vertex, vertex);
        queue.push({ vertex, distanceM }, distanceM);
      }
    }
    return NaN;
  };
}

function planBetween(index: RouteIndex, from: GeoPoint, to: GeoPoint) {
  return planTrips(index, {
    from: { ...from, label: 'Origin', source: 'pin' },
    to: { ...to, label: 'Destination', source: 'pin' },
    ridePreference: 'cheapest',
    avoidedRouteIds: [],
    travelDate: '2027-01-09',
    allowsDetour: false,
  });
}

function getLandmark(name: string) {
  return bundledDataset.landmarks.filter((landmark) => landmark.name === name)[0];
}

/** Returns the longest jump in the option's drawn path, from its origin to its destination. */
function measureLargestGapM({ from, to, legs }: TripOption) {
  const starts = [...legs.map(({ geometry }) => geometry[0]), toLatLng(to)];
  const ends = [toLatLng(from), ...legs.map(({ geometry }) => geometry[geometry.length - 1])];
  return Math.max(...starts.map((start, index) => measureDistanceM(ends[index], start)));
}

describeWithSharedData('feeder trips in Bacolod and the towns', () => {
  const indexes: Record<string, RouteIndex> = {};

  beforeAll(async () => {
    const streetMaps = { with: readMapPackFile(await ensureMapPack()), without: null };
    for (const [name, streetMap] of Object.entries(streetMaps)) {
      const sources = { dataset: bundledDataset, streetMap };
      indexes[name] = runToCompletion(buildPlannerIndexes(sources)).routeIndex;
    }
  }, BUILD_TIMEOUT_MS);

  describe.each(['with', 'without'])('%s the map pack', (name) => {
    test('at least 98% of barangay pairs get an unbroken trip between their real endpoints', () => {
      const centers = readBarangayCenters();
      const { pickItem } = createRandom(21);
      const pairs = centers.flatMap((center) => {
        const others = centers.filter((other) => other !== center);
        return [
          [center, pickItem(others)],
          [pickItem(others), center],
        ];
      });

      const answeredPairs = pairs.filter(([from, to]) => {
        const { options, feederOptions } = planBetween(indexes[name], from, to);
        const trips = [...options, ...feederOptions];
        return trips.length > 0 && trips.every((trip) => measureLargestGapM(trip) <= 20);
      });

      expect(answeredPairs.length / pairs.length).toBeGreaterThanOrEqual(0.98);
    });

    test.each(bundledDataset.connections ?? [])('$id is offered both ways', ({ id, place }) => {
      const plaza = getLandmark('Bacolod Public Plaza');
      const listConnectionIds = (from: GeoPoint, to: GeoPoint) =>
        planBetween(indexes[name], from, to)
          .feederOptions.flatMap(getFeederLegs)
          .map((leg) => leg.connection?.id);

      expect(listConnectionIds(plaza, place)).toContain(id);
      expect(listConnectionIds(place, plaza)).toContain(id);
    });
  });

  test('for 95% of remote places, the tricycle is true to the road and not needlessly long', () => {
    const measureRoadM = createReferenceRouter();
    const plaza = getLandmark('Bacolod Public Plaza');
    const rides = readSharedJson<RemotePlace[]>('cases/remote_places.json').flatMap((place) => {
      const legs = planBetween(indexes.with, plaza, place).feederOptions.flatMap(getFeederLegs);
      const leg = legs.find(({ mode }) => mode === 'tricycle');
      return leg ? { leg, maxDistanceM: 1.3 * place.roadM + 2500 } : [];
    });

    const correctRides = rides.filter(({ leg, maxDistanceM }) => {
      const expectedM = measureRoadM(leg.to, leg.from);
      return (
        Math.abs(leg.distanceM - expectedM) <= 0.15 * expectedM && leg.distanceM <= maxDistanceM
      );
    });

    expect(rides.length).toBeGreaterThan(100);
    expect(correctRides.length / rides.length).toBeGreaterThanOrEqual(0.95);
  });
});
