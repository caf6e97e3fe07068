import type { GeoPoint } from '@/domain/geo/coordinates';
import { isSameLocation } from '@/domain/saved/savedPlace';
import { useAppStore } from '@/hooks/useAppContext';

export function useIsPlaceSaved(point: GeoPoint): boolean {
  return useAppStore('saved', ({ places }) => places.some((place) => isSameLocation(place, point)));
}
