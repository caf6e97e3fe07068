import type { FareRule, VehicleKind } from './types';

export function findFareRule(
  rules: FareRule[],
  zoneId: string,
  vehicleKind: VehicleKind,
): FareRule | undefined {
  return rules.find((rule) => rule.zoneId === zoneId && rule.vehicleKind === vehicleKind);
}
