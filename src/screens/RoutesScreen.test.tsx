import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AppServices } from '@/services/appServices';
import { createFakeLocation, createFix } from '@test/fakes/location';
import { createPoint } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { openTab, pressButton } from '@test/userActions';

async function openRoutes(overrides?: Partial<AppServices>) {
  await renderApp(overrides);
  await openTab('Routes');
}

async function typeQuery(query: string) {
  fireEvent.changeText(await screen.findByPlaceholderText('Route, street or landmark'), query);
}

/** The list recycles its rows, so their order in the tree is not their order on screen. */
async function expectListedCodes(...expectedCodes: string[]) {
  await waitFor(() => {
    const labels = screen
      .queryAllByRole('button', { name: /Traditional/ })
      .map(({ props }) => String(props.accessibilityLabel));
    expect(new Set(labels.map((label) => label.split(',')[0]))).toEqual(new Set(expectedCodes));
  });
}

function createLocationAt(eastM: number, northM: number) {
  return createFakeLocation({ currentFix: createFix(createPoint(eastM, northM)) });
}

test('a row has the code, name, area and vehicle kinds', async () => {
  await openRoutes();

  const name = '12B, Bata – Downtown, City, Traditional, Aircon';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a landmark search says why each route matched', async () => {
  await openRoutes();

  await typeQuery('capitol');

  await expectListedCodes('12B');
  expect(screen.getByText('Passes Capitol Park')).toBeOnTheScreen();
});

test('"Show all routes" leaves the empty state', async () => {
  await openRoutes();
  await typeQuery('Boracay');
  await screen.findByText('No route found');

  await pressButton('Show all routes');

  await expectListedCodes('7', '12B', '18', 'SIL');
});

test.each([
  ['Silay', 'SIL'],
  ['Aircon', '12B'],
])('the %s chip keeps route %s', async (chipLabel, expectedCode) => {
  await openRoutes();

  fireEvent.press(screen.getByLabelText(chipLabel));

  await expectListedCodes(expectedCode);
});

test('the avoid switch marks its row', async () => {
  await openRoutes();

  fireEvent(await screen.findByRole('switch', { name: /^Avoid 7/ }), 'valueChange', true);

  expect(await screen.findByRole('button', { name: /^7,.*Avoided$/ })).toBeOnTheScreen();
});

describe('Near me', () => {
  test('keeps the routes within walking distance', async () => {
    await openRoutes({ location: createLocationAt(100, 500) });

    await pressButton('Near me');

    await expectListedCodes('12B', '7');
    expect(screen.getByText('100 m away')).toBeOnTheScreen();
  });

  test('names the walking limit when no route is near', async () => {
    await openRoutes({ location: createLocationAt(5000, 7000) });

    await pressButton('Near me');

    expect(await screen.findByText(/within 800 m of you/)).toBeOnTheScreen();
  });

  test('offers system settings when permission is denied', async () => {
    await openRoutes({ location: createFakeLocation({ access: 'permissionDenied' }) });

    await pressButton('Near me');

    expect(await screen.findByRole('button', { name: /^Open settings/i })).toBeOnTheScreen();
  });
});
