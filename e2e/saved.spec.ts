import { expect, test } from './support/fixtures';
import { waitUntilIdle } from './support/idle';
import { PLACES_AND_RECENTS, seedStorage } from './support/storedData';

test('a tap on the backdrop asks before it discards a typed name', async ({ app, page }) => {
  await seedStorage(page, PLACES_AND_RECENTS);
  await app.open();
  await app.openTab('saved');
  await app.pressButton(/^Rename/);
  await page.getByRole('textbox').fill('Boarding house');
  await waitUntilIdle(page);

  await page.touchscreen.tap(195, 100);

  await expect(app.getButton('Keep editing')).toBeInViewport({ ratio: 1 });
});
