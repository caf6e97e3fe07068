import { screen } from '@testing-library/react-native';

import { translators } from '@/i18n/translate';
import type { AppServices } from '@/services/appServices';
import { createDataset } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { openTab, pressButton } from '@test/userActions';

async function openAbout(overrides: Partial<AppServices> = {}) {
  const { deviceLanguage } = await renderApp(overrides);
  const t = translators[deviceLanguage];
  await openTab(t('common.tabs.settings'));
  await pressButton(new RegExp(`^${t('settings.about')}`));
}

test('shows the version of the app', async () => {
  await openAbout({ appVersion: '2.3.4' });

  expect(await screen.findByText('Version 2.3.4')).toBeOnTheScreen();
});

test('says what Mapbox learns from tile requests', async () => {
  await openAbout();

  const notice = await screen.findByText(/^Map images come from Mapbox/);
  expect(notice).toHaveTextContent(/your internet address and the area on your screen/);
});

test('shows the licence notice of the active dataset', async () => {
  await openAbout({ bundledDataset: createDataset({ attribution: 'Routes from a survey.' }) });

  expect(await screen.findByText('Routes from a survey.')).toBeOnTheScreen();
});

test.each([
  ['en', 'Pull over, please'],
  ['fil', 'Para po'],
  ['hil', 'Kung manaog na'],
] as const)('explains the Hiligaynon call to stop in %s', async (deviceLanguage, meaning) => {
  await openAbout({ deviceLanguage });

  expect(await screen.findByText('Lugar lang!')).toBeOnTheScreen();
  expect(screen.getByText(meaning)).toBeOnTheScreen();
});
