import type { VehicleKind } from '@/domain/dataset/types';
import { toPlainPlace } from '@/domain/places/placeMatch';
import type { PlaceRef } from '@/domain/places/types';
import type { FeederLeg, Leg, TripOption } from '@/domain/planner/types';
import { describeLeg } from '@/i18n/describeLeg';
import { translators } from '@/i18n/translate';

interface LegJson extends Pick<Leg, 'kind' | 'distanceM' | 'geometry'> {
  routeId?: string;
  interchangeableRouteIds?: string[];
  vehicleKind?: VehicleKind;
  fare?: number;
  mode?: FeederLeg['mode'];
  isStraightLine?: boolean;
  connectionId?: string;
  from: PlaceRef;
  to: PlaceRef;
  instruction: string;
}

export interface TripOptionJson extends Omit<TripOption, 'from' | 'to' | 'legs' | 'durationMin'> {
  legs: LegJson[];
}

function serializeVehicle(leg: Leg): Partial<LegJson> {
  switch (leg.kind) {
    case 'feeder':
      return {
        mode: leg.mode,
        isStraightLine: leg.isStraightLine,
        connectionId: leg.connection?.id,
      };
    case 'walk':
      return {};
    case 'ride':
      return {
        routeId: leg.route.id,
        interchangeableRouteIds: leg.interchangeableRides.map((ride) => ride.route.id),
        vehicleKind: leg.vehicleKind,
        fare: leg.fare,
      };
  }
}

function serializeLeg(leg: Leg): LegJson {
  return {
    kind: leg.kind,
    ...serializeVehicle(leg),
    from: toPlainPlace(leg.from),
    to: toPlainPlace(leg.to),
    distanceM: leg.distanceM,
    instruction: describeLeg(translators.en, leg, 'regular'),
    geometry: leg.geometry,
  };
}

export function serializeOption(option: TripOption): TripOptionJson {
  const { id, rides, totalKm, walkM, fare, score, isRecommended, reason, isDetour, legs } = option;
  return {
    id,
    rides,
    totalKm,
    walkM,
    fare,
    score,
    isRecommended,
    reason,
    isDetour,
    legs: legs.map(serializeLeg),
  };
}
