import { AbortError, ignoreAbortError, runInSlices, runUrgently } from './runInSlices';

const STEP_MS = 5;

let stepCount: number;
let renderingMs: number;

/** Each step advances the mocked clock by `STEP_MS`. */
function* countSteps(totalStepCount: number) {
  while (stepCount < totalStepCount) {
    stepCount++;
    yield;
  }
  return 'done';
}

function waitForNextTurn() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

beforeEach(() => {
  stepCount = 0;
  renderingMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => stepCount * STEP_MS + renderingMs);
});

afterEach(() => jest.restoreAllMocks());

test('resolves to the result of the task', async () => {
  expect(await runInSlices(countSteps(10))).toBe('done');
});

test('yields to the event loop within one frame', async () => {
  const run = runInSlices(countSteps(10));
  await waitForNextTurn();
  expect(stepCount * STEP_MS).toBe(15);
  await run;
});

test('stops the task when the signal aborts', async () => {
  const controller = new AbortController();
  runInSlices(countSteps(10), controller.signal).catch(ignoreAbortError);
  await waitForNextTurn();

  controller.abort();
  await waitForNextTurn();

  expect(stepCount).toBe(3);
});

test('rejects when the signal aborts', async () => {
  const controller = new AbortController();
  const run = runInSlices(countSteps(10), controller.signal);

  controller.abort();

  await expect(run).rejects.toThrow(AbortError);
});

test.each([
  { frameMs: 2, expectedSliceMs: 20 },
  { frameMs: 47, expectedSliceMs: 200 },
  { frameMs: 1000, expectedSliceMs: 400 },
])(
  'an urgent task runs for $expectedSliceMs ms after a frame of $frameMs ms',
  async ({ frameMs, expectedSliceMs }) => {
    const run = runUrgently(countSteps(100));
    renderingMs = frameMs;
    await waitForNextTurn();

    expect(stepCount * STEP_MS).toBe(expectedSliceMs);
    await run;
  },
);
