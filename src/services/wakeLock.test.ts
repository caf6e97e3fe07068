import * as KeepAwake from 'expo-keep-awake';

import { acquireWakeLock } from './wakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

const { activateKeepAwakeAsync, deactivateKeepAwake } = jest.mocked(KeepAwake);

beforeEach(() => jest.clearAllMocks());

test('keeps the screen on until it is released', () => {
  acquireWakeLock();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('releases the tag that it activated', () => {
  const releaseWakeLock = acquireWakeLock();
  releaseWakeLock();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
});
