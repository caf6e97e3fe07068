import type { Dataset } from '@/domain/dataset/types';
import { runToCompletion } from '@/domain/incrementalTask';
import type { PlaceRef } from '@/domain/places/types';
import { MIN_ENDPOINT_DISTANCE_M } from '@/domain/planner/limits';
import { planTrips } from '@/domain/planner/planTrips';
import { buildRouteIndex } from '@/domain/planner/routeIndex';
import type { TripOption } from '@/domain/planner/types';
import type { WalkModel } from '@/domain/walking/walkModel';
import type { Random } from '@test/simulation/random';

/** Plans `tripCount` trips between random landmarks, and picks a random option of each. */
export function planRandomTrips(
  dataset: Dataset,
  walkModel: WalkModel,
  tripCount: number,
  random: Random,
): TripOption[] {
  const index = runToCompletion(buildRouteIndex(dataset, walkModel));

  function pickPlace(): PlaceRef {
    const { name, lat, lng } = random.pickItem(dataset.landmarks);
    return { label: name, lat, lng, source: 'search' };
  }

  const trips: TripOption[] = [];
  while (trips.length < tripCount) {
    const options = planTrips(index, {
      from: pickPlace(),
      to: pickPlace(),
      ridePreference: 'cheapest',
      avoidedRouteIds: [],
      travelDate: '2027-01-09',
      allowsDetour: true,
    }).options.filter((option) => option.totalKm * 1000 > MIN_ENDPOINT_DISTANCE_M);
    if (options.length > 0) trips.push(random.pickItem(options));
  }
  return trips;
}
