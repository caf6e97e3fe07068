/**
 * A long computation that yields between small units of work, so that the caller can
 * interleave it with rendering. Tasks compose with `yield*`.
 */
export type IncrementalTask<Result> = Generator<void, Result, void>;

/** Runs `task` synchronously and returns its result. */
export function runToCompletion<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
