import { test } from '../support/fixtures';
import { setScenario } from '../support/scenario';
import { postponeLongTimers } from '../support/timers';

const ACCESS_PROBLEMS = [
  ['permissionDenied', 'location-permission-denied'],
  ['servicesOff', 'location-services-off'],
  ['approximate', 'location-approximate'],
] as const;

test('Current location while waiting for a fix', async ({ app, t, page, capture }) => {
  await postponeLongTimers(page);
  await app.open();
  await setScenario(page, { hasSignal: false });
  await app.pressButton(t('common.useCurrentLocation'));
  await capture('location-locating');
});

test('Current location without a fix @main', async ({ app, t, page, capture }) => {
  await app.open();
  await setScenario(page, { hasSignal: false });
  await app.pressButton(t('common.useCurrentLocation'));
  await page.getByText(t('location.noFix')).waitFor();
  await capture('location-failed');

  await setScenario(page, { hasSignal: true });
  await app.pressButton(t('common.retry'));
  await capture('location-found');
});

test('Current location without access @main', async ({ app, t, page, capture }) => {
  await app.open();
  for (const [access, screenshotName] of ACCESS_PROBLEMS) {
    await setScenario(page, { access });
    await app.pressButton(t('common.useCurrentLocation'));
    await page.getByText(t(`location.${access}.reason`)).waitFor();
    await capture(screenshotName);
    await app.pressButton(t('common.close'));
  }
});
