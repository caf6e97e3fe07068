import { test } from '../support/fixtures';

test('Place search @main', async ({ app, t, page, capture, sharedServer }) => {
  const field = page.getByPlaceholder(t('placeSearch.placeholder.to'));
  await app.open(sharedServer);
  await app.pickPlace('from', 'Libertad Market');

  await app.openPlaceSearch('to');
  await capture('place-search-idle');

  await field.fill('lacson');
  await app.getButton(/^Lacson Street,/).waitFor();
  await capture('place-search-matches');

  await field.fill('jolibee');
  await app.getButton(/^Jollibee/).waitFor();
  await capture('place-search-branches');

  await field.fill('Boracay');
  await page.getByText(t('placeSearch.noMatchHint')).waitFor();
  await capture('place-search-no-match');
});

test('Place search with history @main', async ({ app, t, capture }) => {
  await app.open();
  await app.savePlace('Fortune Towne', t('saved.suggestions.home'));
  await app.openTab('plan');
  await app.searchTrip('Libertad Market', 'SM City Bacolod');
  await app.pressButton(t('common.back'));

  await app.openPlaceSearch('from');
  await capture('place-search-history');

  await app.open(undefined, { placeSearch: 'offline' });
  await app.openPlaceSearch('to');
  await capture('place-search-offline');
});
