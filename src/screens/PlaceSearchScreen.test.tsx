import { act, fireEvent, screen } from '@testing-library/react-native';

import type { AppServices } from '@/services/appServices';
import { createConnectivityStore } from '@/services/connectivity';
import { createFakeLocation, createFix } from '@test/fakes/location';
import { createFixedPlaceSearch, createOfflinePlaceSearch } from '@test/fakes/placeSearch';
import { createPoint } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { openTab, pickPlace, pressButton, savePlace, searchTrip } from '@test/userActions';

const OFFLINE_MESSAGE = /^Search needs a connection/;

async function openPlaceSearch(services: Partial<AppServices> = {}) {
  await renderApp(services);
  await pressButton(/^To:/);
}

async function typeQuery(query: string) {
  fireEvent.changeText(await screen.findByPlaceholderText('Where to?'), query);
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('before typing', () => {
  test('lists the major landmarks of the chosen category', async () => {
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

  test('offers the map when nothing matches', async () => {
    await openPlaceSearch();
    await typeQuery('xyzzy');

    await pressButton('Pick on the map');

    expect(await findButton('Confirm')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('shows the message and the map pick instead of matches', async () => {
    await openPlaceSearch({ createPlaceSearch: createOfflinePlaceSearch });

    await typeQuery('libertad');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(await findButton('Pick on the map')).toBeOnTheScreen();
    expect(screen.queryByText('Libertad Market')).toBeNull();
  });

  test('searches the typed text as soon as the connection returns', async () => {
    const connectivity = createConnectivityStore();
    connectivity.setState({ isOnline: false });
    await openPlaceSearch({ connectivity });
    await typeQuery('bata');

    act(() => connectivity.setState({ isOnline: true }));

    expect(await findButton(/^Bata Church,/)).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });
});
