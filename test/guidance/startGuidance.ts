import { act, waitFor } from '@testing-library/react-native';

import type { LocationFix } from '@/domain/geo/locationFix';
import type { AppServices } from '@/services/appServices';
import { createFakeLocation, createFix, type FakeLocation } from '@test/fakes/location';
import { createPoint } from '@test/fixtures/dataset';
import { DRIVING_NORTH } from '@test/fixtures/guidedTrip';
import { renderApp } from '@test/renderApp';
import { openTrip, pressButton } from '@test/userActions';

type Overrides = Partial<Omit<AppServices, 'location'>> & { location?: FakeLocation };

/** The fix filter accepts a sudden move once this many fixes agree. */
const AGREEING_FIX_COUNT = 5;

export function moveRider(
  location: FakeLocation,
  eastM: number,
  northM: number,
  fields: Partial<LocationFix> = {},
) {
  for (let fixIndex = 0; fixIndex < AGREEING_FIX_COUNT; fixIndex++) {
    act(() => location.emitFix(createFix(createPoint(eastM, northM), fields)));
  }
}

export async function endGuidance() {
  await pressButton('End');
  await pressButton('End guidance');
}

/**
 * Starts guidance in the real App: a walk from (-220, 0) to (0, 0), route 12B north to (0, 4000),
 * and a walk to Capitol Park at (-60, 4000).
 */
export async function startGuidance({
  location = createFakeLocation(),
  ...overrides
}: Overrides = {}) {
  const services = await renderApp({ location, ...overrides });
  await openTrip('Libertad Market', 'Capitol Park');
  await pressButton('Start guidance');
  await waitFor(() => expect(location.getWatchCount()).toBe(location.access === 'granted' ? 1 : 0));

  const moveTo = moveRider.bind(null, location);

  function boardJeep() {
    moveTo(0, 0);
    moveTo(0, 100, DRIVING_NORTH);
  }

  function reachDestination() {
    boardJeep();
    moveTo(0, 4000);
    moveTo(-60, 4000);
  }

  return { ...services, location, moveTo, boardJeep, reachDestination };
}
