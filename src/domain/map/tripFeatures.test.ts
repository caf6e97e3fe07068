import type { LineString } from 'geojson';

import { fromLngLat, type LngLat } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import type { WalkManeuver } from '@/domain/walking/types';
import { createPoint, createRoute } from '@test/fixtures/dataset';
import { createRideLeg, createWalkLeg } from '@test/fixtures/guidedTrip';

import { createLegFeatures, createVehicleFeatures, createWalkStreetFeatures } from './tripFeatures';

const RIDE = createRideLeg([0, 0], [0, 3000]);
const WALK = createWalkLeg([-200, -100], [-200, 0], [0, 0]);

function createManeuver(streetName: string | null, distanceM: number): WalkManeuver {
  return {
    turn: 'right',
    heading: 'east',
    landmarkName: null,
    reference: null,
    streetName,
    distanceM,
  };
}

test("colours a ride with its route's colour and fades a finished walk", () => {
  const features = createLegFeatures([WALK, RIDE], (legIndex) => legIndex < 1);

  expect(features.map(({ properties }) => properties)).toEqual([
    { kind: 'walk', isFaded: true },
    { kind: 'ride', isFaded: false, color: RIDE.route.color },
  ]);
});

test('omits the route code of a faded ride', () => {
  expect(createVehicleFeatures([RIDE, RIDE], (legIndex) => legIndex < 1)).toHaveLength(1);
});

test("starts a walked street's label line at the turn onto that street", () => {
  const maneuvers = [createManeuver(null, 100), createManeuver('Rizal Street', 200)];

  const [{ geometry }] = createWalkStreetFeatures([{ ...WALK, maneuvers }]);

  const start = fromLngLat((geometry as LineString).coordinates[0] as LngLat);
  expect(measureDistanceM(start, createPoint(-200, 0))).toBeLessThan(1);
});

test('labels a ride with both codes when its aircon comes from another route', () => {
  const path = RIDE.geometry;
  const airconRoute = createRoute({ code: '3', path, vehicleKinds: ['traditional', 'modern'] });
  const ride = {
    ...RIDE,
    route: createRoute({ code: '3B', path }),
    interchangeableRides: [{ ...RIDE, route: airconRoute }],
  };

  const [{ properties }] = createVehicleFeatures([ride], () => false);

  expect(properties?.code).toBe('3B/3');
});
