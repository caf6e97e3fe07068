/**
 * Score = 10 per ride + fare + 1 per 100 m walked, less 8 per modern ride under the aircon
 * preference. Search cost = score + 0.5 per km ridden.
 *
 * A `cost` is an integer count of 1/100,000 points, which makes every per-metre rate an integer.
 */
import { memoize } from '@/domain/collections';
import { findRouteFareRules, resolveFareRules } from '@/domain/dataset/fareRules';
import type { Dataset, FareRule, RouteLine } from '@/domain/dataset/types';

import type { RidePreference } from './types';

export const COST_PER_POINT = 100_000;
export const WALK_COST_PER_M = COST_PER_POINT / 100;
export const RIDE_COST_PER_M = (0.5 * COST_PER_POINT) / 1000;

/** Above the cost of any trip; a sum of two still fits a 32-bit integer. */
export const UNREACHABLE_COST = 5000 * COST_PER_POINT;

const POINTS_PER_RIDE = 10;
const AIRCON_BONUS_POINTS = 8;

/** Breaks a near tie in favour of a route on which the rider can choose the vehicle. */
const SINGLE_VEHICLE_PENALTY = 0.3 * COST_PER_POINT;

/** A route that may not run loses to a confirmed one that scores up to this much more. */
export const UNCONFIRMED_ROUTE_POINTS = 2;

/** The search cost of a ride as a function of its length. */
export interface CostCurve {
  baseCost: number;
  /** The distance that the lowest fare covers. */
  baseDistanceM: number;
  /** The fare rate beyond `baseDistanceM`. */
  fareCostPerM: number;
}

/** How a route is priced under one ride preference. */
export interface Pricing extends CostCurve {
  /** One rule for each vehicle kind of the route. */
  fareRules: FareRule[];
  /** The rule of the default vehicle kind. */
  fareRule: FareRule;
  /** What a ride adds to the score besides its fare. */
  ridePoints: number;
  /** The part of `baseCost` that is not in the score. */
  penalty: number;
}

function computeRidePoints({ vehicleKind }: FareRule, preference: RidePreference): number {
  const hasBonus = preference === 'aircon' && vehicleKind === 'modern';
  return POINTS_PER_RIDE - (hasBonus ? AIRCON_BONUS_POINTS : 0);
}

function buildCostCurve(rule: FareRule, preference: RidePreference): CostCurve {
  const { baseFare, baseKm, perKm, minFare } = rule;
  const lowestFare = Math.max(minFare, baseFare);
  const lowestFareKm = baseKm + (perKm > 0 ? (lowestFare - baseFare) / perKm : 0);
  return {
    baseCost: Math.round((computeRidePoints(rule, preference) + lowestFare) * COST_PER_POINT),
    baseDistanceM: Math.round(lowestFareKm * 1000),
    fareCostPerM: Math.round((perKm * COST_PER_POINT) / 1000),
  };
}

function buildPricing(route: RouteLine, rules: FareRule[], preference: RidePreference): Pricing {
  const fareRules = findRouteFareRules(rules, route);
  const preferredKind = preference === 'aircon' ? 'modern' : 'traditional';
  const fareRule = fareRules.find((rule) => rule.vehicleKind === preferredKind) ?? fareRules[0];
  const { baseCost, baseDistanceM, fareCostPerM } = buildCostCurve(fareRule, preference);
  const penalty =
    (fareRules.length === 1 ? SINGLE_VEHICLE_PENALTY : 0) +
    (route.isUnconfirmed ? UNCONFIRMED_ROUTE_POINTS * COST_PER_POINT : 0);
  const ridePoints = computeRidePoints(fareRule, preference);
  return {
    baseCost: baseCost + penalty,
    baseDistanceM,
    fareCostPerM,
    fareRules,
    fareRule,
    ridePoints,
    penalty,
  };
}

/** The prices of one query. */
export interface FareTable {
  getPricing: (route: RouteLine) => Pricing;
  /** No ride costs less than this curve. */
  lowestCurve: CostCurve;
}

export function resolveFareTable(
  dataset: Dataset,
  travelDate: string,
  preference: RidePreference,
): FareTable {
  const rules = resolveFareRules(dataset, travelDate);
  const curves = rules.map((rule) => buildCostCurve(rule, preference));
  return {
    getPricing: memoize((route) => buildPricing(route, rules, preference)),
    lowestCurve: {
      baseCost: Math.min(...curves.map((curve) => curve.baseCost)),
      baseDistanceM: Math.max(...curves.map((curve) => curve.baseDistanceM)),
      fareCostPerM: Math.min(...curves.map((curve) => curve.fareCostPerM)),
    },
  };
}

/** The fare is unrounded, so that a ₱0.25 step never justifies a longer walk. */
export function computeRideCost(curve: CostCurve, distanceM: number): number {
  const extraDistanceM = distanceM - curve.baseDistanceM;
  const extraCost = extraDistanceM > 0 ? extraDistanceM * curve.fareCostPerM : 0;
  return curve.baseCost + distanceM * RIDE_COST_PER_M + extraCost;
}
