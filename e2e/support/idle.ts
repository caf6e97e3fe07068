import { expect, type Page } from '@playwright/test';

const SAMPLE_INTERVAL_MS = 200;
const MAX_IDLE_SCRIPT_MS = 2;
const RENDER_TIMEOUT_MS = 60_000;
/** Bounds the wait on a screen that never stops, such as one with a moving simulated rider. */
const MAX_SAMPLE_COUNT = 50;

/** Waits until the page stops running scripts (animations, indexing) and its maps are drawn. */
export async function waitUntilIdle(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable');

  let previousScriptMs = 0;
  for (let sampleIndex = 0; sampleIndex < MAX_SAMPLE_COUNT; sampleIndex += 1) {
    // Waiting in the page ensures that its due frames and timers have run, even on a busy machine.
    await page.evaluate(
      (delayMs) =>
        new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, delayMs))),
      SAMPLE_INTERVAL_MS,
    );
    const { metrics } = await session.send('Performance.getMetrics');
    const scriptMs = 1000 * (metrics.find(({ name }) => name === 'ScriptDuration')?.value ?? 0);
    if (scriptMs - previousScriptMs < MAX_IDLE_SCRIPT_MS) break;
    previousScriptMs = scriptMs;
  }
  await session.detach();

  await expect(page.locator('[data-rendering="true"]:visible')).toHaveCount(0, {
    timeout: RENDER_TIMEOUT_MS,
  });
}
