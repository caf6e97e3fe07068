import type { IncrementalTask } from '@/domain/incrementalTask';

/** Leaves part of a 16 ms frame for touches and rendering. */
const SLICE_MS = 12;

function waitForNextTurn(signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(() => {
      if (!signal?.aborted) resolve();
    }, 0);
  });
}

/**
 * Runs `task` in short slices, starting on the next turn of the event loop. Once `signal` aborts,
 * the task stops and the promise never settles, so the caller needs no cancellation branch.
 */
export async function runInSlices<Result>(
  task: IncrementalTask<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    await waitForNextTurn(signal);
    const deadlineMs = performance.now() + SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() < deadlineMs);
  }
}
