import type { IncrementalTask } from '@/domain/incrementalTask';

/** Leaves part of a 16 ms frame for touches and rendering. */
const SLICE_MS = 12;

/** React Native's AbortSignal has no `reason` to reject with. */
export class AbortError extends Error {
  override readonly name = 'AbortError';
}

/** A rejection handler for a caller that aborts a task because it no longer needs the result. */
export function ignoreAbortError(error: unknown): void {
  if (!(error instanceof AbortError)) throw error;
}

/**
 * Runs `task` in short slices, starting on the next turn of the event loop. Once `signal` aborts,
 * no further slice runs and the promise rejects with an `AbortError`.
 */
export async function runInSlices<Result>(
  task: IncrementalTask<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new AbortError('The task was aborted.');
    const deadlineMs = performance.now() + SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() < deadlineMs);
  }
}
