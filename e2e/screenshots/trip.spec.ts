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

  await app.pressButton(new RegExp(t('trip.hideDirections')));
  await app.pressButton(/\d+ landmarks$/);
  await capture('trip-landmarks');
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

test('Trip detail with a tricycle @main', async ({ app, capture, sharedServer }) => {
  await app.open(sharedServer);
  await app.openTrip('SM City Bacolod', 'The Ruins');
  await capture('trip-feeder');

  await app.expandSheet();
  await capture('trip-feeder-expanded');
});

test('Trip detail of a shuttle, without the map pack', async ({ app, capture }) => {
  await app.open();
  await app.openTrip('Libertad Market', 'Mambukal Resort');
  await app.expandSheet();
  await capture('trip-shuttle');
});

test('Trip detail on an unconfirmed route, late at night', async ({ app, page, capture }) => {
  await page.clock.setSystemTime('2027-01-09T22:30:00+08:00');
  await app.open();
  await app.openTrip('BREDCO Port', 'Ceres North Terminal');
  await app.expandSheet();
  await capture('trip-unconfirmed-late-night');
});
