import type { Page } from '@playwright/test';

/** Postpones toast dismissal and request timeouts, so that a slow machine can capture both themes. */
export async function postponeLongTimers(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        startTimer(handler, delayMs >= 3000 ? 600_000 : delayMs, ...args),
    });
  });
}
