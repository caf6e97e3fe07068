import { test } from '../support/fixtures';

test('Results with alternatives @main', async ({ app, capture, sharedServer }) => {
  await app.open(sharedServer);
  await app.searchTrip('Libertad Market', 'Colegio San Agustin');
  await capture('results-options');

  await app.expandSheet();
  await capture('results-expanded');
});

test('Results under the aircon preference', async ({ app, t, capture }) => {
  await app.open();
  await app.searchTrip('Libertad Market', 'San Diego Pro-Cathedral');
  await app.pressButton(t('results.options.title'));
  await app.pressRadio(t('common.ridePreference.aircon'));
  await capture('options-none-avoided');

  await app.pressButton(t('common.close'));
  await capture('results-no-aircon');
});

test('Results of a short walk', async ({ app, capture, sharedServer }) => {
  await app.open(sharedServer);
  await app.searchTrip('888 Chinatown Square', 'Ayala Malls Capitol Central');
  await capture('results-walk-only');
});

test('Results for a destination far from any route', async ({ app, capture }) => {
  await app.open();
  await app.searchTrip('Libertad Market', 'Bacolod-Silay Airport');
  await capture('results-too-far');
});

test('Results with the only route avoided', async ({ app, t, capture }) => {
  await app.open();
  await app.openTrip('Libertad Market', 'Murcia Town Plaza');
  await app.expandSheet();
  await app.pressButton(`${t('trip.avoidRoute')}: MUR`);
  await capture('results-all-avoided');

  await app.pressButton(t('results.options.title'));
  await capture('options-avoided');
});

test('Results with only a detour', async ({ app, t, capture }) => {
  await app.open();
  await app.searchTrip('Taculing Barangay Hall', 'Tangub Parish Church');
  await capture('results-detour-only');

  await app.pressButton(t('results.noTrip.showLongWayRound'));
  await capture('results-long-way-round');
});
