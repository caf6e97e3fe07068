import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const WAKE_LOCK_TAG = 'guidance';

/** Keeps the screen on until the returned function is called. */
export type AcquireWakeLock = () => () => void;

export function acquireWakeLock(): () => void {
  // Android rejects both calls once its activity is destroyed, when there is no screen to keep on.
  activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
  return () => {
    deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined);
  };
}
