import { zLandmark } from '@/api/zod.gen';
import type { IncrementalTask } from '@/domain/incrementalTask';

import { findFareRule, resolveFareRules } from './fareRules';
import type { Dataset, FareRule, Landmark, RouteLine } from './types';

/** The differences that a rider notices. An inactive route counts as absent. */
export interface DatasetChanges {
  addedRouteCount: number;
  changedRouteCount: number;
  removedRouteCount: number;
  addedNoticeCount: number;
  haveFaresChanged: boolean;
  haveLandmarksChanged: boolean;
}

const ROUTE_FIELDS: (keyof RouteLine)[] = [
  'code',
  'name',
  'signboard',
  'vehicleKinds',
  'path',
  'direction',
  'fareZoneId',
  'isUnconfirmed',
];
const FARE_FIELDS: (keyof FareRule)[] = ['baseFare', 'baseKm', 'perKm', 'minFare'];
const LANDMARK_FIELDS = zLandmark.keyof().options;

function differInFields<Item>(first: Item, second: Item, fields: (keyof Item & string)[]): boolean {
  return JSON.stringify(first, fields) !== JSON.stringify(second, fields);
}

function indexActiveRoutes({ routes }: Dataset): Map<string, RouteLine> {
  return new Map(routes.filter((route) => route.active).map((route) => [route.id, route]));
}

/** Compares the rules in effect on each date, so an announced rate that begins is no change. */
function haveFaresChanged(previous: Dataset, next: Dataset): boolean {
  const laterDates = [previous, next]
    .flatMap(({ upcomingFareRules = [] }) => upcomingFareRules.map((rule) => rule.effectiveDate))
    .filter((isoDate) => isoDate > next.publishedAt);
  return [next.publishedAt, ...laterDates].some((isoDate) => {
    const previousRules = resolveFareRules(previous, isoDate);
    return resolveFareRules(next, isoDate).some((rule) => {
      const previousRule = findFareRule(previousRules, rule.zoneId, rule.vehicleKind);
      return previousRule && differInFields(previousRule, rule, FARE_FIELDS);
    });
  });
}

function countAddedNotices(previous: Dataset, { notices = [], publishedAt }: Dataset): number {
  const previousIds = new Set(previous.notices?.map((notice) => notice.id));
  return notices.filter(({ id, endDate }) => !previousIds.has(id) && endDate >= publishedAt).length;
}

function* areLandmarksEqual(first: Landmark[], second: Landmark[]): IncrementalTask<boolean> {
  if (first.length !== second.length) return false;
  for (const [index, landmark] of first.entries()) {
    if (differInFields(landmark, second[index], LANDMARK_FIELDS)) return false;
    yield;
  }
  return true;
}

export function* diffDatasets(previous: Dataset, next: Dataset): IncrementalTask<DatasetChanges> {
  const previousRoutes = indexActiveRoutes(previous);
  const nextRoutes = indexActiveRoutes(next);

  let changedRouteCount = 0;
  for (const route of nextRoutes.values()) {
    const previousRoute = previousRoutes.get(route.id);
    if (previousRoute && differInFields(previousRoute, route, ROUTE_FIELDS)) changedRouteCount++;
    yield;
  }

  return {
    addedRouteCount: [...nextRoutes.keys()].filter((id) => !previousRoutes.has(id)).length,
    changedRouteCount,
    removedRouteCount: [...previousRoutes.keys()].filter((id) => !nextRoutes.has(id)).length,
    addedNoticeCount: countAddedNotices(previous, next),
    haveFaresChanged: haveFaresChanged(previous, next),
    haveLandmarksChanged: !(yield* areLandmarksEqual(previous.landmarks, next.landmarks)),
  };
}
