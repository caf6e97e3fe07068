import type { Dataset, Landmark } from '@/domain/dataset/types';
import { runToCompletion } from '@/domain/incrementalTask';
import type { PlaceRef } from '@/domain/places/types';
import { MIN_ENDPOINT_DISTANCE_M } from '@/domain/planner/limits';
import { planTrips } from '@/domain/planner/planTrips';
import { buildRouteIndex } from '@/domain/planner/routeIndex';
import type { TripOption } from '@/domain/planner/types';
import type { WalkModel } from '@/domain/walking/walkModel';
import type { Random } from '@test/simulation/random';

function toPlace({ name, lat, lng }: Landmark): PlaceRef {
  return { label: name, lat, lng, source: 'search' };
}

/** Returns a function that lists the options, or else the feeder trips, between two landmarks. */
function createPlanner(dataset: Dataset, walkModel: WalkModel) {
  const index = runToCompletion(buildRouteIndex(dataset, walkModel));
  return (from: Landmark, to: Landmark): TripOption[] => {
    const { options, feederOptions } = planTrips(index, {
      from: toPlace(from),
      to: toPlace(to),
      ridePreference: 'cheapest',
      avoidedRouteIds: [],
      travelDate: '2027-01-09',
      allowsDetour: true,
    });
    return [...options, ...feederOptions].filter(
      (option) => option.totalKm * 1000 > MIN_ENDPOINT_DISTANCE_M,
    );
  };
}

export function planLandmarkTrip(
  dataset: Dataset,
  walkModel: WalkModel,
  ...names: [from: string, to: string]
): TripOption[] {
  const [from, to] = names.map((name) => {
    const landmark = dataset.landmarks.find((candidate) => candidate.name === name);
    if (!landmark) throw new Error(`dataset has no landmark named "${name}"`);
    return landmark;
  });
  return createPlanner(dataset, walkModel)(from, to);
}

/** Plans `tripCount` trips between random landmarks, and picks a random option of each. */
export function planRandomTrips(
  dataset: Dataset,
  walkModel: WalkModel,
  tripCount: number,
  random: Random,
): TripOption[] {
  const listOptions = createPlanner(dataset, walkModel);
  const trips: TripOption[] = [];
  while (trips.length < tripCount) {
    const options = listOptions(
      random.pickItem(dataset.landmarks),
      random.pickItem(dataset.landmarks),
    );
    if (options.length > 0) trips.push(random.pickItem(options));
  }
  return trips;
}
