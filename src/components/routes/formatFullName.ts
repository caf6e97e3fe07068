import type { RouteLine } from '@/domain/dataset/types';

/** Formats the route's name, which spells out what its signboard abbreviates. */
export function formatFullName(route: RouteLine): string {
  return route.name.replaceAll(' - ', ' – ');
}
