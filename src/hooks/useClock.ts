import { useSyncExternalStore } from 'react';

import { toManilaDate } from '@/domain/dataset/fareRules';

const MINUTE_MS = 60_000;
const TICK_INTERVAL_MS = 30_000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Subscribes to the primitive value that `selector` derives from the current time. */
function useClock<Value extends string | number | boolean>(
  selector: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () => selector(Date.now()));
}

/** Returns today's ISO date in Asia/Manila. */
export function useToday(): string {
  return useClock(toManilaDate);
}

/** Returns the start of the current minute. */
export function useCurrentMinuteMs(): number {
  return useClock((nowMs) => nowMs - (nowMs % MINUTE_MS));
}
