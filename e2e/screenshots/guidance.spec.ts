import { test } from '../support/fixtures';
import { moveRider, playOverrun, setScenario } from '../support/scenario';

const [ACCESS_WALK, RIDE, EGRESS_WALK] = [0, 1, 2];

test.describe(() => {
  test.beforeEach(async ({ app, sharedServer }) => {
    await app.open(sharedServer);
    await app.openTrip('SM City Bacolod', 'Robinsons Place Bacolod');
    await app.startGuidance();
  });

  test('Guidance to the jeep @main', async ({ page, capture }) => {
    await moveRider(page, ACCESS_WALK, 200);
    await capture('guidance-walking');

    await moveRider(page, RIDE, Infinity);
    await capture('guidance-waiting');
  });

  test('Guidance on the jeep @main', async ({ app, t, page, capture }) => {
    await moveRider(page, RIDE, 1500);
    await capture('guidance-riding');

    await app.pressButton(t('guidance.driver.show'));
    await capture('guidance-driver-card');
  });

  test('Guidance to the destination @main', async ({ page, capture }) => {
    await moveRider(page, RIDE, 250);
    await capture('guidance-get-ready');

    // The instruction to get off expires, so the clock stops for both captures.
    const nowMs = await page.evaluate(() => Date.now());
    await page.clock.setFixedTime(nowMs);
    await moveRider(page, RIDE, 20);
    await capture('guidance-get-off');

    await page.clock.setFixedTime(nowMs + 120_000);
    await moveRider(page, EGRESS_WALK, 10);
    await capture('guidance-arrived');
  });

  test('Guidance off the route @main', async ({ t, page, capture }) => {
    await setScenario(page, { isOffRoute: true });
    await capture('guidance-off-route');

    await setScenario(page, { isOffRoute: false });
    await moveRider(page, RIDE, Infinity);
    await playOverrun(page, 'from');
    await page.getByText(t('guidance.wrongWay.title')).waitFor();
    await capture('guidance-wrong-way');
  });

  test('Guidance past the drop-off', async ({ t, page, capture }) => {
    await moveRider(page, RIDE, 100);
    await playOverrun(page, 'to');
    await page.getByText(t('guidance.pastDropOff.title')).waitFor();
    await capture('guidance-past-drop-off');
  });

  test('Guidance without a location @main', async ({ t, page, capture }) => {
    await moveRider(page, RIDE, 1500);
    await setScenario(page, { hasSignal: false });
    await page.getByText(t('guidance.signalLost')).waitFor({ timeout: 60_000 });
    await capture('guidance-signal-lost');

    await setScenario(page, { access: 'permissionDenied' });
    await page.getByText(t('guidance.noAccess')).waitFor();
    await capture('guidance-no-permission');
  });

  test('Guidance by hand @main', async ({ app, t, page, capture }) => {
    await moveRider(page, ACCESS_WALK, 200);
    await app.pressButton(t('guidance.next'));
    await capture('guidance-looking-ahead');

    await app.pressButton(t('guidance.allSteps'));
    await capture('guidance-all-steps');
  });

  test('Guidance with unusable fixes', async ({ t, page, capture }) => {
    await moveRider(page, RIDE, 1500);
    await setScenario(page, { reception: 'unusable' });
    await page.getByText(t('guidance.weakSignal')).waitFor({ timeout: 60_000 });
    await capture('guidance-weak-signal');
  });

  test('Guidance after the app is killed @main', async ({ app, t, page, capture }) => {
    await moveRider(page, RIDE, 1500);
    await page.reload();
    await app.getButton(t('guidance.interrupted.continue')).waitFor();
    await capture('plan-trip-to-continue');

    await app.pressButton(t('guidance.interrupted.continue'));
    await app.getButton(t('guidance.driver.show')).waitFor();
    await capture('guidance-continued');
  });
});

test('Guidance on a tricycle @main', async ({ app, t, capture, sharedServer }) => {
  await app.open(sharedServer);
  await app.openTrip('Bacolod-Silay Airport', 'Talisay Public Plaza');
  await app.pressButton(t('trip.startGuidance'));
  await capture('guidance-first-trip');

  await app.pressButton(t('guidance.foregroundHint.dismiss'));
  await capture('guidance-feeder');

  await app.pressButton(t('guidance.driver.show'));
  await capture('guidance-feeder-driver-card');
});

test('Guidance on a shuttle, without the map pack', async ({ app, page, capture }) => {
  await app.open();
  await app.openTrip('Bacolod-Silay Airport', 'SM City Bacolod');
  await app.startGuidance();
  await moveRider(page, 0, 150);
  await capture('guidance-shuttle-get-ready');
});

test('Guidance on an unconfirmed route', async ({ app, t, capture }) => {
  await app.open();
  await app.openTrip('BREDCO Port', 'Ceres North Terminal');
  await app.startGuidance();
  await app.pressButton(t('guidance.next'));
  await capture('guidance-unconfirmed');
});

test('Guidance past a transfer, on a street that both jeeps share @main', async ({
  app,
  t,
  page,
  capture,
}) => {
  await app.open();
  await app.openTrip('Panaad Park and Stadium', 'Provincial Capitol');
  await app.startGuidance();
  await moveRider(page, RIDE, 100);
  await playOverrun(page, 'to');
  await page.getByText(t('guidance.pastDropOff.title')).waitFor();
  await capture('guidance-missed-transfer');
});
