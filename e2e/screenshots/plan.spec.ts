import { test } from '../support/fixtures';
import { createRecord, PLACES_AND_RECENTS, seedStorage } from '../support/storedData';

test('Plan on first run and after a search @main', async ({ app, t, capture }) => {
  await app.open();
  await capture('plan-first-run');

  await app.searchTrip('Libertad Market', 'SM City Bacolod');
  await app.pressButton(t('common.back'));
  await capture('plan-filled');
});

test('Plan with points under 50 m apart', async ({ app, t, capture }) => {
  await app.open();
  await app.pickPlace('from', 'Libertad Market');
  await app.pickPlace('to', 'Libertad Market');
  await app.pressButton(t('plan.search'));
  await capture('plan-too-close');
});

test('Plan with saved places and recent trips', async ({ app, page, capture, sharedServer }) => {
  await seedStorage(page, PLACES_AND_RECENTS);
  await app.open(sharedServer);
  await capture('plan-returning');
});

test('Plan with a point outside the covered area @main', async ({ app, t, page, capture }) => {
  const place = { label: 'Bago Plaza', address: 'Bago', lat: 10.538, lng: 122.836 };
  await seedStorage(page, [createRecord('savedPlace', 0, place)]);
  await app.open();
  await app.pickPlace('from', 'Libertad Market');
  await app.pressButton(place.label);
  await app.pressButton(t('plan.search'));
  await capture('plan-outside-area');
});
