import { render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { createFakeServices } from '@test/fakes/services';
import { renderApp } from '@test/renderApp';
import { openTab, pressButton, pressRadio } from '@test/userActions';

import { App } from './App';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: jest.fn() }));
jest.mock('@/screens/RoutesScreen', () => ({
  RoutesScreen: () => {
    throw new Error('Rendering failed.');
  },
}));

function renderWithStartupFailure(services = createFakeServices()) {
  jest.mocked(loadAsync).mockRejectedValueOnce(new Error('Font loading failed.'));
  render(<App services={services} />);
  return services;
}

beforeEach(() => {
  jest.mocked(hideSplashScreen).mockClear();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

test('a screen that throws is replaced by the error screen', async () => {
  await renderApp();

  await openTab('Routes');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('the error screen uses the language that the user chose', async () => {
  await renderApp();
  await openTab('Settings');
  await pressRadio('Hiligaynon');

  await openTab('Mga ruta');

  expect(await screen.findByText('May problema')).toBeOnTheScreen();
});

test('a start-up failure is reported in the device language', async () => {
  renderWithStartupFailure(createFakeServices({ deviceLanguage: 'fil' }));

  expect(await screen.findByText('Nagkaproblema')).toBeOnTheScreen();
});

test('a start-up failure hides the splash screen', async () => {
  renderWithStartupFailure();

  await screen.findByText('Something went wrong');

  expect(hideSplashScreen).toHaveBeenCalled();
});

test('the restart button restarts the app', async () => {
  const { restartApp } = renderWithStartupFailure();

  await pressButton('Restart Pakadto');

  expect(restartApp).toHaveBeenCalledTimes(1);
});
