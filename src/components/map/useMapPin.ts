import { useCallback, useEffect, useRef, useState } from 'react';

import { toGeoPoint, type LatLng } from '@/domain/geo/coordinates';
import type { AddressIndex, PlaceRef } from '@/domain/places/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatAddress } from '@/i18n/format';
import type { Translate } from '@/i18n/translate';
import type { CameraChange } from '@/services/map/types';

/** Mapbox's idle event also waits for tiles, which on a slow connection takes seconds. */
export const SETTLE_DELAY_MS = 180;

export type PinState =
  { status: 'moving' | 'outsideArea' } | { status: 'settled'; place: PlaceRef };

function resolvePin(
  t: Translate,
  addressIndex: AddressIndex | null,
  point: LatLng | null,
): PinState {
  if (!addressIndex || !point) return { status: 'moving' };
  const address = addressIndex.findAddress(point);
  if (!address) return { status: 'outsideArea' };
  const label = formatAddress(t, address);
  return { status: 'settled', place: { ...toGeoPoint(point), label, source: 'pin' } };
}

/** Tracks the place under a pin at the map's centre. */
export function useMapPin(
  initialPoint: LatLng,
): [pin: PinState, onCameraChange: (change: CameraChange) => void] {
  const t = useTranslate();
  const addressIndex = useAppStore('dataset', (state) => state.addressIndex);
  const [settledPoint, setSettledPoint] = useState<LatLng | null>(initialPoint);
  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const onCameraChange = useCallback(({ center }: CameraChange) => {
    setSettledPoint(null);
    clearTimeout(settleTimer.current);
    settleTimer.current = setTimeout(() => setSettledPoint(center), SETTLE_DELAY_MS);
  }, []);

  useEffect(() => () => clearTimeout(settleTimer.current), []);

  return [resolvePin(t, addressIndex, settledPoint), onCameraChange];
}
