import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';

test('About @main', async ({ app, page, t, capture }) => {
  await app.open();
  await app.openTab('settings');
  await app.pressButton(matchPrefix(t('settings.about')));
  await capture('about');

  const titlesBySection = {
    'how-to-ride': t('howToRide.title'),
    privacy: t('privacy.title'),
    credits: t('about.credits.title'),
  };
  for (const [section, name] of Object.entries(titlesBySection)) {
    await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
    await capture(`about-${section}`);
  }
});

test('Error screen @main', async ({ app, page, t, capture }) => {
  // Start-up fails without the icon font.
  await page.route(/Ionicons.*\.ttf/, (route) => route.abort());
  await page.goto('/');
  await app.getButton(t('about.error.restart')).waitFor();
  await capture('app-error');
});
