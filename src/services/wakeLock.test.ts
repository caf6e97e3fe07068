import { acquireWakeLock } from './wakeLock';

/** The native module keeps the screen on while any tag is active. */
const mockWindow = { activeTags: new Set<string>(), isDestroyed: false };

jest.mock('expo-keep-awake', () => {
  function updateTags(update: () => void) {
    if (mockWindow.isDestroyed) return Promise.reject(new Error('The activity is unavailable.'));
    return Promise.resolve(update());
  }
  return {
    activateKeepAwakeAsync: (tag: string) => updateTags(() => mockWindow.activeTags.add(tag)),
    deactivateKeepAwake: (tag: string) => updateTags(() => mockWindow.activeTags.delete(tag)),
  };
});

const isScreenKeptOn = () => mockWindow.activeTags.size > 0;

beforeEach(() => Object.assign(mockWindow, { activeTags: new Set(), isDestroyed: false }));

test('a released lock lets the screen sleep', () => {
  const releaseWakeLock = acquireWakeLock();
  releaseWakeLock();
  expect(isScreenKeptOn()).toBe(false);
});

test('releasing an earlier lock keeps a later one active', () => {
  const releaseFirstLock = acquireWakeLock();
  acquireWakeLock();
  releaseFirstLock();
  expect(isScreenKeptOn()).toBe(true);
});

test('a lock works again after a destroyed activity rejected one', () => {
  mockWindow.isDestroyed = true;
  const releaseRejectedLock = acquireWakeLock();
  releaseRejectedLock();
  mockWindow.isDestroyed = false;
  acquireWakeLock();
  expect(isScreenKeptOn()).toBe(true);
});
