import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { advanceTime } from '@test/systemEvents';
import { pickPlace, pressButton } from '@test/userActions';

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await renderApp();
  await pressButton('Use current location');
});

afterEach(() => jest.useRealTimers());

test('after 10 s without a fix, the error with Retry appears', async () => {
  await advanceTime(10_000);

  expect(screen.getByText("Couldn't get your location")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('the app stays responsive while it waits for a fix', async () => {
  await pickPlace('To', 'Capitol Park');

  expect(await screen.findByRole('button', { name: 'To: Capitol Park' })).toBeOnTheScreen();
});
