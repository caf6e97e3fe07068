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

  await field.fill('concentrix');
  await page.getByText(t('placeSearch.suggestions')).waitFor();
  await capture('place-search-suggestions');

  await field.fill('w'.repeat(200));
  await capture('place-search-long-query');
});

test('Place search with pasted text @main', async ({ app, t, page, capture }) => {
  const field = page.getByPlaceholder(t('placeSearch.placeholder.to'));
  await app.open(undefined, { link: 'geo:0,0?q=Libertad+Market' });
  await app.getButton(/^Libertad Market,/).waitFor();

  for (const [name, text] of Object.entries({
    pasted: 'Diri ko https://maps.google.com/?q=10.682671,122.957384',
    'short-link': 'Calea https://maps.app.goo.gl/AbC123',
    'outside-area': '14.5995, 120.9842',
    'too-long': 'lorem '.repeat(400),
  })) {
    await field.fill(text);
    await capture(`place-search-${name}`);
  }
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
