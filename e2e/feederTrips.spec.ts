import type { Page } from '@playwright/test';

import { matchPrefix } from './support/AppPage';
import { expect, test } from './support/fixtures';
import { moveRider } from './support/scenario';
import { HAS_SHARED_DATA, SHARED_DATA_SKIP_REASON } from '../scripts/support/paths';

const VISITOR_TRIPS = [
  {
    from: 'Bacolod-Silay Airport',
    to: 'SM City Bacolod',
    expectedFare: /shuttle fare/i,
    expectedSpeech: /Take the shuttle to SM.*Ask the fare.*Walk .* to SM City.*You have arrived/,
  },
  {
    from: 'SM City Bacolod',
    to: 'The Ruins',
    expectedFare: /₱[\d.]+ \+ tricycle fare/,
    expectedSpeech:
      /Wait for.*Get ready.*Get off here.*Take a tricycle to The Ruins.*Agree the fare.*You have arrived/,
  },
];

/** Plays the trip, and pauses 200 m and 20 m before the end of each leg. */
async function playEveryLeg(page: Page) {
  const legCount = await page.evaluate(
    () => window.scenarioStore.getState().option?.legs.length ?? 0,
  );
  for (let legIndex = 0; legIndex < legCount; legIndex++) {
    for (const remainingM of [200, 20]) {
      await moveRider(page, legIndex, remainingM);
      // Cues are spoken after a render.
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 200))),
      );
    }
  }
}

for (const hasMapPack of [true, false]) {
  const title = `${hasMapPack ? 'with' : 'without'} the map pack`;

  for (const { from, to, expectedFare, expectedSpeech } of VISITOR_TRIPS) {
    test(`a visitor is guided from ${from} to ${to}, ${title}`, async ({
      app,
      page,
      sharedServer,
    }) => {
      test.skip(hasMapPack && !HAS_SHARED_DATA, SHARED_DATA_SKIP_REASON);
      const spokenTexts: string[] = [];
      await page.exposeFunction('recordSpeech', (text: string) => spokenTexts.push(text));
      await page.addInitScript('speechSynthesis.speak = ({ text }) => recordSpeech(text);');
      await app.open(hasMapPack ? sharedServer : undefined);

      await app.searchTrip(from, to);
      await expect(page.getByText('No jeepney trip found')).toBeVisible();
      const card = app.getButton(matchPrefix('Recommended'));
      await expect(card).toHaveAccessibleName(expectedFare);
      await card.click();
      await app.getButton('Start guidance').waitFor();
      await expect(
        page
          .getByText(/Estimated distance/)
          .filter({ visible: true })
          .first(),
      ).toBeVisible({ visible: !hasMapPack });

      await app.pressButton('Start guidance');
      await app.getButton('End').waitFor();
      await playEveryLeg(page);

      await expect(page.getByText('You have arrived')).toBeVisible();
      await expect.poll(() => spokenTexts.join(' ')).toMatch(expectedSpeech);
    });
  }
}
