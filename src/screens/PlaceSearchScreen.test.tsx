import { act, fireEventAsync, screen } from '@testing-library/react-native';

import type { AppServices } from '@/services/appServices';
import { createConnectivityStore } from '@/services/connectivity';
import { createFakeLocation, createFix } from '@test/fakes/location';
import { createFixedPlaceSearch, createOfflinePlaceSearch } from '@test/fakes/placeSearch';
import { createDataset, createLandmark, createPoint } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import {
  openTab,
  pickPlace,
  pressButton,
  pressRadio,
  savePlace,
  searchTrip,
} from '@test/userActions';

const OFFLINE_MESSAGE = /^Search needs a connection/;

async function openPlaceSearch(services: Partial<AppServices> = {}) {
  await renderApp(services);
  await pressButton(/^To:/);
}

async function typeQuery(query: string) {
  await fireEventAsync.changeText(await screen.findByPlaceholderText('Where to?'), query);
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('before typing', () => {
  test('lists the landmarks of the chosen category', async () => {
    await openPlaceSearch();

    await pressButton('Plazas and parks');

    expect(await findButton(/^Capitol Park,/)).toBeOnTheScreen();
    expect(screen.queryByText('Libertad Market')).toBeNull();
  });

  test('lists the places of a recent search', async () => {
    await renderApp();
    await searchTrip('Capitol Park', 'Bata Church');
    await pressButton('Back');

    await pressButton(/^From:/);
    await pressButton('Bata Church');

    expect(await findButton('From: Bata Church')).toBeOnTheScreen();
  });

  test('fills the field with the current location', async () => {
    await openPlaceSearch({
      location: createFakeLocation({ currentFix: createFix(createPoint(0, 0)) }),
    });

    await pressButton('Use current location');

    expect(await findButton(/^To: Lacson Street/)).toBeOnTheScreen();
  });
});

describe('with a query', () => {
  test('a match shows its barangay and area, and fills the field', async () => {
    await openPlaceSearch();

    await typeQuery('silay catedral');
    await pressButton('Silay Cathedral, Centro, Silay');

    expect(await findButton('To: Silay Cathedral')).toBeOnTheScreen();
  });

  test("a match shows its distance from the trip's other end", async () => {
    await renderApp();
    await pickPlace('From', 'Libertad Market');
    await pressButton(/^To:/);

    await typeQuery('capitol');

    expect(await findButton(/^Capitol Park,/)).toHaveTextContent(/4\.0 km/);
  });

  test('shows whatever the PlaceSearch service returns', async () => {
    await openPlaceSearch({ createPlaceSearch: createFixedPlaceSearch });

    await typeQuery('xyzzy');

    expect(await findButton(/^Granada Market,/)).toBeOnTheScreen();
  });

  test('finds a saved place by its label', async () => {
    await renderApp();
    await savePlace('Bata Church', 'Balay ni Lola');
    await openTab('Plan');
    await pressButton(/^To:/);

    await typeQuery('lola');

    expect(await findButton(/^Balay ni Lola,/)).toBeOnTheScreen();
  });

  test.each(['xyzzy', '%{query} $&'])('quotes "%s" when nothing matches', async (query) => {
    await openPlaceSearch();

    await typeQuery(query);

    expect(await screen.findByText(`No place found for “${query}”`)).toBeOnTheScreen();
  });

  test('shortens a long query in the message', async () => {
    await openPlaceSearch();

    await typeQuery('x'.repeat(300));

    expect(await screen.findByText(/^No place found for “x{1,30}…”$/)).toBeOnTheScreen();
  });

  test('shows a weak match as a suggestion under the no-match message', async () => {
    await openPlaceSearch();

    await typeQuery('Capitol Park, Cebu City');

    expect(await findButton(/^Capitol Park,/)).toBeOnTheScreen();
    expect(screen.getByText(/^No place found/)).toBeOnTheScreen();
  });

  test.each([
    ['a shortened link', 'https://maps.app.goo.gl/AbC', /address, plus code or coordinates/],
    ['a point in Manila', '14.5995, 120.9842', 'Outside the covered area'],
    ['a very long text', 'lacson '.repeat(400), 'That text is too long'],
  ])('explains why %s gives no place', async (_, query, expectedText) => {
    await openPlaceSearch();

    await typeQuery(query);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('offers the map when nothing matches', async () => {
    await openPlaceSearch();
    await typeQuery('xyzzy');

    await pressButton('Pick on the map');

    expect(await findButton('Confirm')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  function createOfflineConnectivity() {
    const connectivity = createConnectivityStore();
    connectivity.setState({ isOnline: false });
    return connectivity;
  }

  test('shows the message and the map pick instead of matches', async () => {
    await openPlaceSearch({ createPlaceSearch: createOfflinePlaceSearch });

    await typeQuery('bata');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(await findButton('Pick on the map')).toBeOnTheScreen();
    expect(screen.queryByText('Bata Church')).toBeNull();
  });

  test.each([
    [createPoint(0, 0).join(', '), 'Lacson Street'],
    ['Bata Church, Bacolod, 6100 Negros Occidental', 'Bata Church'],
  ])('accepts the pasted text "%s"', async (text, expectedLabel) => {
    await openPlaceSearch({ connectivity: createOfflineConnectivity() });

    await typeQuery(text);
    await pressButton(new RegExp(`^${expectedLabel}`));

    expect(await findButton(new RegExp(`^To: ${expectedLabel}`))).toBeOnTheScreen();
  });

  test('lists every landmark of a category, nearest to the last known position first', async () => {
    const landmarks = Array.from({ length: 20 }, (_, index) =>
      createLandmark(`School ${index}`, 0, index * 100, { category: 'school', isMajor: false }),
    );
    await openPlaceSearch({
      connectivity: createOfflineConnectivity(),
      bundledDataset: createDataset({ landmarks }),
      location: createFakeLocation({ lastKnownFix: createFix(createPoint(0, 2000)) }),
    });

    await pressButton('Show more');

    expect(screen.getAllByText(/^School \d/).map(({ children }) => children[0])).toEqual(
      landmarks.map(({ name }) => name).reverse(),
    );
  });

  test('lists only the landmarks of the chosen area', async () => {
    await openPlaceSearch({ connectivity: createOfflineConnectivity() });

    await pressButton('Churches');
    await pressRadio('Silay');

    expect(await findButton(/^Silay Cathedral,/)).toBeOnTheScreen();
    expect(screen.queryByText('Bata Church')).toBeNull();
  });

  test('searches the typed text as soon as the connection returns', async () => {
    const connectivity = createOfflineConnectivity();
    await openPlaceSearch({ connectivity });
    await typeQuery('bata');

    act(() => connectivity.setState({ isOnline: true }));

    expect(await findButton(/^Bata Church,/)).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });
});
