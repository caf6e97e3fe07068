import type { Dataset, Notice } from './types';

function concernsAnyRoute(notice: Notice, routeIds: readonly string[]): boolean {
  return routeIds.some((id) => notice.routeIds.length === 0 || notice.routeIds.includes(id));
}

/**
 * Returns the notices to show on `isoDate`, a date in Asia/Manila. With `routeIds`, returns only
 * those that concern one of these routes, so a trip without a ride has none.
 */
export function findActiveNotices(
  { notices = [] }: Dataset,
  isoDate: string,
  routeIds?: readonly string[],
): Notice[] {
  return notices
    .filter((notice) => notice.startDate <= isoDate && isoDate <= notice.endDate)
    .filter((notice) => !routeIds || concernsAnyRoute(notice, routeIds));
}
