import { toGeoPoint, type LatLng } from '@/domain/geo/coordinates';
import type { PlaceRef } from '@/domain/places/types';

import { useTranslate } from './useTranslate';

export function useGpsPlace(): (point: LatLng) => PlaceRef {
  const t = useTranslate();
  return (point) => ({ label: t('location.currentLocation'), source: 'gps', ...toGeoPoint(point) });
}
