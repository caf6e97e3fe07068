import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import type { GeoPoint } from '@/domain/geo/coordinates';
import { runToCompletion } from '@/domain/incrementalTask';
import { buildPlannerIndexes } from '@/domain/indexes/buildIndexes';
import { decodeMapPack } from '@/domain/mapPack/decodeMapPack';
import { parseMapPack } from '@/domain/mapPack/parseMapPack';
import { planTrips } from '@/domain/planner/planTrips';
import type { RouteIndex } from '@/domain/planner/routeIndex';
import { bundledDataset } from '@/services/bundledDataset';
import { describeWithSharedData } from '@test/sharedData';

import { ensureMapPack } from '../../scripts/support/mapPack';
import { readSharedJson } from '../../scripts/support/sharedNetworks';

const BUILD_TIMEOUT_MS = 180_000;

interface ReferenceWalk {
  from: GeoPoint;
  to: GeoPoint;
  walkM: number;
}

describeWithSharedData('walks on the Bacolod map pack', () => {
  const referenceWalks = readSharedJson<ReferenceWalk[]>('cases/walks.json');
  let packJson: string;
  let routeIndex: RouteIndex;

  beforeAll(async () => {
    packJson = readFileSync(await ensureMapPack(), 'utf8');
    const mapPack = runToCompletion(parseMapPack(JSON.parse(packJson)));
    const streetMap = runToCompletion(decodeMapPack(mapPack));
    ({ routeIndex } = runToCompletion(buildPlannerIndexes({ dataset: bundledDataset, streetMap })));
  }, BUILD_TIMEOUT_MS);

  function findWalkOnlyOption({ from, to }: ReferenceWalk) {
    return planTrips(routeIndex, {
      from: { ...from, label: 'Origin', source: 'pin' },
      to: { ...to, label: 'Destination', source: 'pin' },
      ridePreference: 'cheapest',
      avoidedRouteIds: [],
      travelDate: '2027-01-09',
      allowsDetour: false,
    }).options.find((option) => option.rides === 0);
  }

  test('the pack is at most 1.5 MB gzipped', () => {
    expect(gzipSync(packJson).length).toBeLessThanOrEqual(1_500_000);
  });

  test('walks agree with the reference within 3% or 15 m', () => {
    const shortWalks = referenceWalks.filter(({ walkM }) => walkM <= 800);
    const mismatches = shortWalks.filter((walk) => {
      const errorM = Math.abs((findWalkOnlyOption(walk)?.walkM ?? Infinity) - walk.walkM);
      return errorM > Math.max(15, 0.03 * walk.walkM);
    });
    expect(shortWalks).not.toHaveLength(0);
    expect(mismatches).toEqual([]);
  });

  test('close pairs that are over 1,200 m apart on foot get no shorter walk', () => {
    const longWalks = referenceWalks.filter(({ walkM }) => walkM > 1200);
    const shortcuts = longWalks.filter(
      (walk) => (findWalkOnlyOption(walk)?.walkM ?? Infinity) < 0.97 * walk.walkM,
    );
    expect(longWalks).not.toHaveLength(0);
    expect(shortcuts).toEqual([]);
  });
});
