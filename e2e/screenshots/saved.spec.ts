import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';
import { PLACES_AND_RECENTS, seedStorage } from '../support/storedData';
import { postponeLongTimers } from '../support/timers';

test.beforeEach(({ page }) => postponeLongTimers(page));

test('Saved, first place @main', async ({ app, capture, page, t }) => {
  await app.open();
  await app.openTab('saved');
  await capture('saved-empty');

  await app.pressButton(t('saved.addPlace'));
  await page.getByPlaceholder(/.+/).fill('University of St. La Salle');
  await app.pressButton(matchPrefix('University of St. La Salle,'));
  await capture('saved-naming');

  await app.pressButton(t('saved.suggestions.school'));
  await app.pressButton(t('common.close'));
  await capture('saved-confirm-discard');

  await app.pressButton(t('saved.keepEditing'));
  await app.pressButton(t('saved.save'));
  await capture('saved-first-place');
});

test('Saved, places and recents @main', async ({ app, capture, page, t }) => {
  await seedStorage(page, PLACES_AND_RECENTS);
  await app.open();
  await app.openTab('saved');
  await capture('saved-filled');

  await app.pressButton(t('saved.clearAll'));
  await capture('saved-confirm-clear');

  await app.pressButton(t('common.cancel'));
  for (const label of ['Lola’s house', 'Work', 'Home']) {
    await app.pressButton(t('saved.delete', { label }));
  }
  await capture('saved-undo');
});

test('Saved, invalid labels', async ({ app, capture, page, t }) => {
  await seedStorage(page, PLACES_AND_RECENTS);
  await app.open();
  await app.openTab('saved');
  await app.pressButton(t('saved.rename', { label: 'Lola’s house' }));

  for (const [name, label] of Object.entries({ duplicate: 'home', empty: '' })) {
    await page.getByRole('textbox', { name: t('saved.label') }).fill(label);
    await app.pressButton(t('saved.save'));
    await capture(`saved-${name}-label`);
  }
});

test('Saved, unreadable record', async ({ app, capture, page }) => {
  await seedStorage(page, [...PLACES_AND_RECENTS, ['savedPlace/newer', '{"formatVersion":2}']]);
  await app.open();
  await app.openTab('saved');
  await capture('saved-unreadable');
});
