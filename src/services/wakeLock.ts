import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on until the returned function is called. */
export type AcquireWakeLock = () => () => void;

export function acquireWakeLock(): () => void {
  const tag = randomUUID();
  // Android rejects both calls once its activity is destroyed, when there is no screen to keep on.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => {
    deactivateKeepAwake(tag).catch(() => undefined);
  };
}
