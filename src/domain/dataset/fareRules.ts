import type { Dataset, FareRule, RouteLine, VehicleKind } from './types';

/** Asia/Manila has no daylight saving time. */
const MANILA_UTC_OFFSET_MS = 8 * 60 * 60 * 1000;

/** Returns the ISO date in Asia/Manila, whatever the device's time zone. */
export function toManilaDate(nowMs: number): string {
  return new Date(nowMs + MANILA_UTC_OFFSET_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the time of day in Asia/Manila, on a 24-hour clock. */
export function toManilaTime(nowMs: number): { hour: number; minute: number } {
  const date = new Date(nowMs + MANILA_UTC_OFFSET_MS);
  return { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}

export function findFareRule(
  rules: FareRule[],
  zoneId: string,
  vehicleKind: VehicleKind,
): FareRule | undefined {
  return rules.find((rule) => rule.zoneId === zoneId && rule.vehicleKind === vehicleKind);
}

/** Returns one rule for each vehicle kind of `route`. */
export function findRouteFareRules(rules: FareRule[], route: RouteLine): FareRule[] {
  return route.vehicleKinds.flatMap((kind) => findFareRule(rules, route.fareZoneId, kind) ?? []);
}

/**
 * Returns the rule in effect on `isoDate` for each zone and vehicle kind. A date before all of
 * them, as from a reset clock, gets the oldest, because the dataset holds no earlier price.
 */
export function resolveFareRules(
  dataset: Pick<Dataset, 'fareRules' | 'upcomingFareRules'>,
  isoDate: string,
): FareRule[] {
  const rulesByKey = new Map<string, FareRule>();
  const rulesByDate = dataset.fareRules
    .concat(dataset.upcomingFareRules ?? [])
    .sort((a, b) => Date.parse(a.effectiveDate) - Date.parse(b.effectiveDate));
  for (const rule of rulesByDate) {
    const key = `${rule.zoneId} ${rule.vehicleKind}`;
    if (!rulesByKey.has(key) || rule.effectiveDate <= isoDate) rulesByKey.set(key, rule);
  }
  return [...rulesByKey.values()];
}
