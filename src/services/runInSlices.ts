import type { IncrementalTask } from '@/domain/incrementalTask';

/** Leaves part of a 16 ms frame for touches and rendering. */
const SLICE_MS = 12;

/** An urgent task gets this multiple of the time that everything else takes. */
const URGENT_WORK_RATIO = 4;
const MAX_URGENT_SLICE_MS = 400;

/** React Native's AbortSignal has no `reason` to reject with. */
export class AbortError extends Error {
  override readonly name = 'AbortError';
}

/** A rejection handler for a caller that aborts a task because it no longer needs the result. */
export function ignoreAbortError(error: unknown): void {
  if (!(error instanceof AbortError)) throw error;
}

async function runTask<Result>(
  task: IncrementalTask<Result>,
  getSliceMs: (pauseMs: number) => number,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    const pauseStartMs = performance.now();
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new AbortError('The task was aborted.');
    const startMs = performance.now();
    const deadlineMs = startMs + getSliceMs(startMs - pauseStartMs);
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() < deadlineMs);
  }
}

/**
 * Runs `task` in short slices, starting on the next turn of the event loop. Once `signal` aborts,
 * no further slice runs and the promise rejects with an `AbortError`.
 */
export function runInSlices<Result>(
  task: IncrementalTask<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return runTask(task, () => SLICE_MS, signal);
}

/**
 * Runs a task that the rider is waiting for. Each slice grows with the pause before it, because
 * slow frames would leave fixed slices almost none of the thread.
 */
export function runUrgently<Result>(task: IncrementalTask<Result>): Promise<Result> {
  return runTask(task, (pauseMs) =>
    Math.min(SLICE_MS + URGENT_WORK_RATIO * pauseMs, MAX_URGENT_SLICE_MS),
  );
}
