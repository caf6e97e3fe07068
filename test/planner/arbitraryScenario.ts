import * as fc from 'fast-check';

import type { RouteLine } from '@/domain/dataset/types';
import type { Offset } from '@test/fixtures/mapPack';

import { createLoop, createOneWay, createTwoWay, type Scenario } from './tinyNetwork';

const BLOCK_SIZE_M = 700;

/** Few junctions, so that routes often cross themselves, double back and share streets. */
const junctionCoordinate = fc.integer({ min: 0, max: 7 }).map((block) => block * BLOCK_SIZE_M);
const freeCoordinate = fc.integer({ min: 0, max: 7 * BLOCK_SIZE_M });

function followStreetGrid(junctions: Offset[]): Offset[] {
  return junctions.flatMap((junction, index): Offset[] =>
    index === 0 ? [junction] : [[junction[0], junctions[index - 1][1]], junction],
  );
}

const pathOffsets = fc.oneof(
  fc
    .array(fc.tuple(junctionCoordinate, junctionCoordinate), { minLength: 2, maxLength: 4 })
    .map(followStreetGrid),
  fc.array(fc.tuple(freeCoordinate, freeCoordinate), { minLength: 2, maxLength: 5 }),
);

const routeShape = fc.record({
  offsets: pathOffsets,
  createRoute: fc.constantFrom(createOneWay, createTwoWay, createLoop),
  fields: fc.constantFrom<Partial<RouteLine>>(
    { vehicleKinds: ['traditional'] },
    { vehicleKinds: ['traditional', 'modern'] },
    { vehicleKinds: ['modern'] },
    { fareZoneId: 'silay' },
    { active: false },
    { isUnconfirmed: true },
    { terminals: [{ name: 'Stand', pathIndex: 0, isStand: true }] },
  ),
});

export const arbitraryScenario: fc.Arbitrary<Scenario> = fc.noBias(
  fc
    .record({
      routes: fc.array(routeShape, { minLength: 3, maxLength: 16, size: 'max' }).map((shapes) =>
        shapes.map(({ offsets, createRoute, fields }, index) => ({
          ...createRoute(`R${index}`, ...offsets),
          ...fields,
        })),
      ),
      from: fc.tuple(freeCoordinate, freeCoordinate),
      to: fc.tuple(freeCoordinate, freeCoordinate),
      ridePreference: fc.constantFrom('cheapest' as const, 'aircon' as const),
      avoidedRouteIds: fc.subarray(['R0', 'R1']),
      allowsDetour: fc.boolean(),
    })
    .filter(({ from, to }) => Math.hypot(from[0] - to[0], from[1] - to[1]) > 50),
);
