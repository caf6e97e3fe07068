import type { Page } from '@playwright/test';

import type { Endpoint } from '@/domain/planner/types';

import type { ScenarioSettings } from '../../dev/scenario/scenarioStore';

export async function setScenario(page: Page, settings: Partial<ScenarioSettings>): Promise<void> {
  await page.evaluate((value) => window.scenarioStore.setState(value), settings);
}

/** Moves the rider along the trip to `remainingM` before the end of a leg. */
export async function moveRider(page: Page, legIndex: number, remainingM: number): Promise<void> {
  await page.evaluate(
    (target) => window.scenarioStore.getState().skipTo(target.legIndex, target.remainingM),
    { legIndex, remainingM },
  );
}

export async function playOverrun(page: Page, end: Endpoint): Promise<void> {
  await page.evaluate((value) => window.scenarioStore.getState().playOverrun(value), end);
  await page.waitForFunction(() => !window.scenarioStore.getState().isPlaying);
}
