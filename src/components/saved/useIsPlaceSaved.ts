import type { PlaceRef } from '@/domain/places/types';
import { isSavedAs } from '@/domain/saved/savedPlace';
import { useAppStore } from '@/hooks/useAppContext';

export function useIsPlaceSaved(place: PlaceRef): boolean {
  return useAppStore('saved', ({ places }) =>
    places.some((savedPlace) => isSavedAs(place, savedPlace)),
  );
}
