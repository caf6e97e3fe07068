import { toGeoPoint, type LatLng } from '@/domain/geo/coordinates';
import type { PlaceRef } from '@/domain/places/types';
import { formatAddress } from '@/i18n/format';

import { useStores } from './useAppContext';
import { useTranslate } from './useTranslate';

/**
 * Returns a function that labels a located point with its address: recent searches keep the
 * label, and "Current location" would mean nothing there.
 */
export function useGpsPlace(): (point: LatLng) => PlaceRef {
  const t = useTranslate();
  const { dataset } = useStores();
  return (point) => {
    // Read on demand, because a fix can arrive after the calling screen has closed.
    const address = dataset.getState().addressIndex?.findAddress(point);
    const label = address ? formatAddress(t, address) : t('location.currentLocation');
    return { label, source: 'gps', ...toGeoPoint(point) };
  };
}
