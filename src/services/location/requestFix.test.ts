import { createFakeLocation, createFix } from '@test/fakes/location';
import { createPoint } from '@test/fixtures/dataset';

import { requestFix } from './requestFix';
import type { LocationService } from './types';

const NO_FIX = { failure: 'noFix' };

function createAgedFix(ageS: number) {
  return createFix(createPoint(0, 0), { timestampMs: Date.now() - ageS * 1000 });
}

/** Returns the result of a request after `elapsedMs`, or "pending". */
async function getResultAfter(elapsedMs: number, location: LocationService) {
  const request = requestFix(location);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return Promise.race([request, Promise.resolve('pending')]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('prefers the current fix to the last known one', async () => {
  const currentFix = createAgedFix(0);
  const location = createFakeLocation({ currentFix, lastKnownFix: createAgedFix(60) });
  expect(await getResultAfter(0, location)).toEqual({ fix: currentFix });
});

test('waits 10 s for the current fix', async () => {
  const location = createFakeLocation({ lastKnownFix: createAgedFix(60) });
  expect(await getResultAfter(9999, location)).toBe('pending');
});

test('falls back to a last-known fix under 5 minutes old', async () => {
  const lastKnownFix = createAgedFix(280);
  expect(await getResultAfter(10_000, createFakeLocation({ lastKnownFix }))).toEqual({
    fix: lastKnownFix,
  });
});

test('rejects a last-known fix that passes 5 minutes during the wait', async () => {
  const location = createFakeLocation({ lastKnownFix: createAgedFix(295) });
  expect(await getResultAfter(10_000, location)).toEqual(NO_FIX);
});

test('fails at 10 s when neither request settles', async () => {
  const location = {
    ...createFakeLocation(),
    getLastKnownFix: () => new Promise<never>(jest.fn()),
  };
  expect(await getResultAfter(10_000, location)).toEqual(NO_FIX);
});

test('falls back at once when the current request is rejected', async () => {
  const lastKnownFix = createAgedFix(60);
  const location = createFakeLocation({ lastKnownFix });
  location.getCurrentFix = () => Promise.reject(new Error('Location unavailable'));
  expect(await getResultAfter(0, location)).toEqual({ fix: lastKnownFix });
});

test('does not count the permission prompt toward the timeout', async () => {
  const location = createFakeLocation();
  location.requestAccess = () =>
    new Promise((resolve) => setTimeout(() => resolve('granted'), 8000));
  expect(await getResultAfter(17_000, location)).toBe('pending');
});
