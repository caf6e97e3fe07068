import { test } from '../support/fixtures';

test('Trip detail with an estimated town ride @main', async ({ app, capture }) => {
  await app.open();
  await app.openTrip('Libertad Market', 'San Diego Pro-Cathedral');
  await capture('trip-two-rides');

  await app.expandSheet();
  await capture('trip-two-rides-expanded');
});

test('Trip detail with street directions and a saved destination', async ({
  app,
  t,
  capture,
  sharedServer,
}) => {
  await app.open(sharedServer);
  await app.openTrip('SM City Bacolod', 'University of St. La Salle');
  await capture('trip-one-ride');

  await app.pressButton(t('trip.saveDestination'));
  await app.pressButton(t('trip.save'));
  await app.expandSheet();
  await app.pressButton(new RegExp(t('trip.showDirections')));
  await capture('trip-directions-saved');
});

test('Trip detail with three rides', async ({ app, capture }) => {
  await app.open();
  await app.openTrip('Murcia Town Plaza', 'Balay Negrense');
  await capture('trip-three-rides');
});

test('Trip detail of a walk', async ({ app, capture, sharedServer }) => {
  await app.open(sharedServer);
  await app.openTrip('Manokan Country', 'San Sebastian Cathedral');
  await capture('trip-walk-only');
});
