import { test } from '../support/fixtures';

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
