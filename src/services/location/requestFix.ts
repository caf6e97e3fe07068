import type { LocationFix } from '@/domain/geo/locationFix';

import type { LocationFailure, LocationService } from './types';

const FIX_TIMEOUT_MS = 10_000;
const MAX_LAST_KNOWN_AGE_MS = 5 * 60_000;

export type FixResult = { fix: LocationFix } | { failure: LocationFailure };

async function findFix(location: LocationService): Promise<LocationFix | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
  });
  // Both requests start now and share the timeout, because either one may never settle.
  const [currentRequest, lastKnownRequest] = [
    location.getCurrentFix(),
    location.getLastKnownFix(),
  ].map((request) => Promise.race([request.catch(() => null), timeout]));

  try {
    const currentFix = await currentRequest;
    if (currentFix) return currentFix;

    const lastKnownFix = await lastKnownRequest;
    const isRecent = lastKnownFix && Date.now() - lastKnownFix.timestampMs < MAX_LAST_KNOWN_AGE_MS;
    return isRecent ? lastKnownFix : null;
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Requests one fix, falling back to a recent last-known fix. The timeout starts after the
 * permission prompt closes. Never rejects.
 */
export async function requestFix(location: LocationService): Promise<FixResult> {
  const access = await location.requestAccess().catch(() => 'noFix' as const);
  if (access !== 'granted') return { failure: access };

  const fix = await findFix(location);
  return fix ? { fix } : { failure: 'noFix' };
}
