import { act, fireEvent, screen } from '@testing-library/react-native';

import type { RouteLine } from '@/domain/dataset/types';
import type { AppServices } from '@/services/appServices';
import { createConnectivityStore } from '@/services/connectivity';
import { getMapOverlay } from '@test/fakes/map';
import { createFakeReleaseServer } from '@test/fakes/releaseServer';
import { createDataset } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { openTab, pressButton } from '@test/userActions';

async function openRoute(code: string, overrides?: Partial<AppServices>) {
  await renderApp(overrides);
  await openTab('Routes');
  await pressButton(new RegExp(`^${code},`));
  await screen.findByText('Fares');
}

test("shows each vehicle's fare rule", async () => {
  await openRoute('12B');

  expect(screen.getByText('₱13 for the first 4 km, then ₱1.80 per km.')).toBeOnTheScreen();
  expect(screen.getByText('₱15 for the first 4 km, then ₱2.20 per km.')).toBeOnTheScreen();
});

test('prices an example for both passenger types', async () => {
  await openRoute('18');

  expect(screen.getByLabelText(/^6 km\. Regular: ₱16\.75\. Student.*: ₱13\.50$/)).toBeOnTheScreen();
});

test('dates and credits the fare and the path', async () => {
  await openRoute('18');

  expect(screen.getByText('LTFRB, effective Oct 8, 2023')).toBeOnTheScreen();
  expect(screen.getByText('Route data: Test survey, Dec 1, 2026')).toBeOnTheScreen();
});

test('labels an estimated path and fare', async () => {
  await openRoute('SIL');

  expect(screen.getByText('Estimated path')).toBeOnTheScreen();
  expect(screen.getByText('Estimated fare')).toBeOnTheScreen();
});

test('marks the terminals on the map', async () => {
  await openRoute('12B');

  expect(getMapOverlay('markers').data.features).toMatchObject([
    { properties: { label: 'Downtown' } },
    { properties: { label: 'Bata' } },
  ]);
});

test('draws a bidirectional route once in each direction', async () => {
  await openRoute('12B');

  expect(getMapOverlay('route').data.features).toHaveLength(2);
});

test('a route avoided here is marked in the list', async () => {
  await openRoute('7');

  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^7,.*Avoided$/ })).toBeOnTheScreen();
});

test('says so when an update removes the open route', async () => {
  const server = createFakeReleaseServer();
  const connectivity = createConnectivityStore();
  connectivity.setState({ isOnline: false });
  await openRoute('12B', { connectivity, downloadFile: server.downloadFile });
  server.publishDataset(createDataset({ version: 2, routes: createDataset().routes.slice(1) }));

  act(() => connectivity.setState({ isOnline: true }));

  expect(await screen.findByText('This route is no longer listed')).toBeOnTheScreen();
});

function changeRoute18(fields: Partial<RouteLine>) {
  const routes = createDataset().routes.map((route) =>
    route.code === '18' ? { ...route, ...fields } : route,
  );
  return { bundledDataset: createDataset({ routes }) };
}

test('labels an unconfirmed route', async () => {
  await openRoute('18', changeRoute18({ isUnconfirmed: true }));

  expect(screen.getByText('Unconfirmed route')).toBeOnTheScreen();
});

test('says where the path stops short of the signboard', async () => {
  await openRoute('18', changeRoute18({ unmappedEnd: 'Granada' }));

  expect(screen.getByText('The map stops short of Granada')).toBeOnTheScreen();
});

describe('a published fare change', () => {
  function raiseFare(effectiveDate: string) {
    const rule = { ...createDataset().fareRules[0], baseFare: 14, minFare: 14, effectiveDate };
    return { bundledDataset: createDataset({ upcomingFareRules: [rule] }) };
  }

  test('is announced beside the current fare before its date', async () => {
    await openRoute('18', raiseFare('2099-03-01'));

    expect(screen.getByText('New fare from Mar 1, 2099')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^4 km\. Regular: ₱13\./)).toBeOnTheScreen();
  });

  test('replaces the fare from its date', async () => {
    await openRoute('18', raiseFare('2024-03-01'));

    expect(screen.queryByText(/^New fare/)).toBeNull();
    expect(screen.getByLabelText(/^4 km\. Regular: ₱14\./)).toBeOnTheScreen();
  });
});

describe('Report a mistake', () => {
  const contactEmail = 'routes@pakadto.example';

  test('is hidden in a build without a contact', async () => {
    await openRoute('18');

    expect(screen.queryByText('Report a mistake')).toBeNull();
  });

  test('drafts a mail with the route and the data version', async () => {
    const openUrl = jest.fn((url: string) => Promise.resolve(url));
    await openRoute('18', { contactEmail, openUrl });

    await pressButton('Report a mistake');

    const { pathname, searchParams } = new URL(openUrl.mock.calls[0][0]);
    expect(pathname).toBe(contactEmail);
    expect(searchParams.get('body')).toMatch(/Route: 18 .*\r\nData version: 1$/);
  });

  test('shows the address on a phone without a mail app', async () => {
    await openRoute('18', {
      contactEmail,
      openUrl: () => Promise.reject(new Error('No handler.')),
    });

    await pressButton('Report a mistake');

    expect(
      await screen.findByText(`No mail app found. Write to ${contactEmail}.`),
    ).toBeOnTheScreen();
  });
});
