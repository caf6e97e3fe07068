import type { Page } from '@playwright/test';

import type { Endpoint } from '@/domain/planner/types';

import type { ScenarioSettings } from '../../dev/scenario/scenarioStore';

export async function setScenario(page: Page, settings: Partial<ScenarioSettings>): Promise<void> {
  await page.evaluate((value) => window.scenarioStore.setState(value), settings);
}

/** Moves the rider along the trip to `remainingM` before the end of a leg. */
export async function moveRider(page: Page, legIndex: number, remainingM: number): Promise<void> {
  await page.evaluate(
    (target) => window.scenarioStore.getState().skipToPosition(target.legIndex, target.remainingM),
    { legIndex, remainingM },
  );
}

/** Carries the rider the wrong way (`from`) or past the drop-off (`to`). */
export async function playOverrun(page: Page, end: Endpoint): Promise<void> {
  await page.evaluate((value) => {
    const scenario = window.scenarioStore.getState();
    scenario.playOverrun(value);
    scenario.skipToSample(window.scenarioStore.getState().samples.length - 1);
  }, end);
}
