import { fireEvent, screen } from '@testing-library/react-native';

import { toGeoPoint } from '@/domain/geo/coordinates';
import { createFakeMap, getMapOverlay, getMapProps } from '@test/fakes/map';
import {
  createDataset,
  createLandmark,
  createPath,
  createPoint,
  createRoute,
} from '@test/fixtures/dataset';
import { listRenderedMessageKeys, renderApp } from '@test/renderApp';
import {
  getRecommendedOption,
  openTrip,
  pickPlace,
  pressButton,
  pressRadio,
  searchTrip,
} from '@test/userActions';

/** Searches between two landmarks that are 150 m from route 12B and 250 m from route 7. */
async function renderTwoOptions({ MapView } = createFakeMap()) {
  const landmarks = [
    createLandmark('South School', 150, 0),
    createLandmark('North School', 150, 3500),
  ];
  await renderApp({ MapView, bundledDataset: createDataset({ landmarks }) });
  await searchTrip('South School', 'North School');
}

function showFirstAlternativeOnMap() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Show on map' })[1]);
}

async function selectAirconPreference() {
  await pressButton('Options');
  await pressRadio('Air-conditioned');
  await pressButton('Close');
}

describe('options', () => {
  test('an alternative states what it costs against the recommended option', async () => {
    await renderTwoOptions();

    expect(screen.getByText(/^200 m more walking/)).toBeOnTheScreen();
  });

  test('showing an alternative on the map does not render the text of any card again', async () => {
    await renderTwoOptions();

    const messageKeys = listRenderedMessageKeys(showFirstAlternativeOnMap);

    expect(messageKeys).toContain('results.showOnMap');
    expect(messageKeys).not.toContain('results.recommended');
  });

  test('an alternative leads with its reason', async () => {
    await renderTwoOptions();

    expect(screen.getByRole('button', { name: /, 7 \(/ })).toHaveTextContent(/^Another jeep/);
  });

  test('a card names its jeep once', async () => {
    await renderTwoOptions();

    expect(screen.getAllByText(/12B/)).toHaveLength(1);
  });

  test('choosing a vehicle with a higher fare does not reorder the options', async () => {
    await renderTwoOptions();

    await pressRadio('Aircon ₱15');

    const [firstOption] = screen.getAllByRole('button', { name: /₱/ });
    expect(firstOption).toHaveAccessibleName(/^Recommended, 12B .*₱15/);
  });

  test('an unconfirmed route is labelled', async () => {
    const routes = createDataset().routes.map((route) => ({ ...route, isUnconfirmed: true }));
    await renderApp({ bundledDataset: createDataset({ routes }) });

    await searchTrip('Libertad Market', 'Bata Church');

    expect(getRecommendedOption()).toHaveTextContent(/Unconfirmed/);
  });

  test('a destination changed on Results is planned at once', async () => {
    await renderApp();
    await searchTrip('Libertad Market', 'Capitol Park');

    await pickPlace('To', 'Bata Church');

    expect(await screen.findByRole('button', { name: /^Recommended.*₱17\.25/ })).toBeOnTheScreen();
  });

  test('a short trip recommends a free walk', async () => {
    await renderApp();

    await searchTrip('Libertad Market', 'Public Plaza');

    expect(getRecommendedOption()).toHaveTextContent(/Free/);
    expect(screen.getByText('Walk only · 280 m')).toBeOnTheScreen();
  });

  test('changing the preference in the Options sheet re-runs the search', async () => {
    await renderTwoOptions();

    await selectAirconPreference();

    expect(getRecommendedOption()).toHaveTextContent(/₱15/);
  });

  test('a ride without a modern vehicle is labelled under the aircon preference', async () => {
    await renderApp();
    await searchTrip('Libertad Market', 'Granada Market');

    await selectAirconPreference();

    expect(screen.getByText(/^No aircon on this ride/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  beforeEach(() => renderTwoOptions());

  test('the swap button plans the reverse trip', async () => {
    await pressButton('Swap From and To');
    await pressButton(/^Recommended/);

    expect(await screen.findByText(/toward Downtown/)).toBeOnTheScreen();
  });

  test('a reversed trip is listed among the recent trips', async () => {
    await pressButton('Swap From and To');

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'South School, From North School' }),
    ).toBeOnTheScreen();
  });

  test('a destination at the start is refused without leaving Results', async () => {
    await pickPlace('To', 'South School');

    expect(await screen.findByText('From and To must be more than 50 m apart')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Options' })).toBeOnTheScreen();
  });
});

describe('map', () => {
  test('selecting an option replaces the legs source and keeps the base map', async () => {
    await renderTwoOptions();
    const previousLegs = getMapOverlay('legs').data;
    const previousBaseMap = getMapProps().baseMap;

    showFirstAlternativeOnMap();

    expect(getMapOverlay('legs').data).not.toEqual(previousLegs);
    expect(getMapProps().baseMap).toBe(previousBaseMap);
  });

  test('a vehicle toggle rebuilds no source', async () => {
    await renderTwoOptions();
    const previousSources = getMapProps().overlays.map(({ data }) => data);

    await pressRadio('Aircon ₱15');

    const rebuiltOverlays = getMapProps().overlays.filter(
      ({ data }) => !previousSources.includes(data),
    );
    expect(getRecommendedOption()).toHaveTextContent(/₱15/);
    expect(rebuiltOverlays).toEqual([]);
  });

  test('a vehicle toggle on Trip detail keeps the legs source', async () => {
    await renderApp();
    await openTrip('Libertad Market', 'Capitol Park');
    const previousLegs = getMapOverlay('legs').data;

    await pressRadio('Aircon ₱15');

    expect(getMapOverlay('legs').data).toBe(previousLegs);
  });

  test('the map is not remounted when the option, vehicle or preference changes', async () => {
    const map = createFakeMap();
    await renderTwoOptions(map);
    const mountCount = map.getMountCount();

    showFirstAlternativeOnMap();
    await pressRadio('Aircon ₱15');
    await selectAirconPreference();

    expect(map.getMountCount()).toBe(mountCount);
  });
});

describe('no trip', () => {
  test('names the pin that is too far from a route, and by how much', async () => {
    await renderApp();

    await searchTrip('Libertad Market', 'Highland Resort');

    expect(screen.getByText('No jeepney trip found')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Your destination is 5\.0 km from .*, 4\.2 km over/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Move the destination pin' })).toBeOnTheScreen();
  });

  test('offers a trip with a tricycle, whose fare is not in the total', async () => {
    const landmarks = [
      createLandmark('Libertad Market', -220, 0),
      createLandmark('Beach', -1900, 6000),
    ];
    await renderApp({ bundledDataset: createDataset({ landmarks }) });

    await searchTrip('Libertad Market', 'Beach');

    expect(getRecommendedOption()).toHaveAccessibleName(
      /12B .*Tricycle · 2\.5 km, ₱[\d.]+ \+ tricycle fare/,
    );
    expect(screen.getByRole('button', { name: 'To: Beach' })).toBeOnTheScreen();
  });

  test("shows the year of a connection's account", async () => {
    const createNamedPoint = (name: string, eastM: number) => ({
      name,
      ...toGeoPoint(createPoint(eastM, 7000)),
    });
    const connection = {
      id: 'resort',
      mode: 'shuttle',
      place: createNamedPoint('Highland Resort', 5000),
      pickup: createNamedPoint('Bata Crossing', 0),
      year: 2015,
      source: 'A travel blog',
    } as const;
    await renderApp({ bundledDataset: createDataset({ connections: [connection] }) });

    await searchTrip('Libertad Market', 'Highland Resort');

    expect(screen.getByRole('button', { name: /Shuttle · / })).toHaveTextContent(/2015/);
  });

  test('keeps the route network on the map', async () => {
    await renderApp();

    await searchTrip('Libertad Market', 'Highland Resort');

    expect(getMapOverlay('network').data.features).toHaveLength(4);
  });

  test('names how many routes are avoided', async () => {
    await renderApp();
    await openTrip('Libertad Market', 'Bata Church');

    await pressButton('Avoid this route: 12B');

    expect(screen.getByText(/^You are avoiding 1 route\./)).toBeOnTheScreen();
  });

  test('removing the avoided route restores the options', async () => {
    await renderApp();
    await openTrip('Libertad Market', 'Bata Church');
    await pressButton('Avoid this route: 12B');

    await pressButton('Review avoided routes');
    await pressButton(/^Stop avoiding 12B/);
    await pressButton('Close');

    expect(getRecommendedOption()).toHaveTextContent(/12B/);
  });

  async function showDetour() {
    await renderApp({
      bundledDataset: createDataset({
        routes: [
          createRoute({ code: 'A', path: createPath([0, 0], [0, 6000]) }),
          createRoute({ code: 'B', path: createPath([0, 6000], [2500, 6000], [2500, 0]) }),
        ],
        landmarks: [
          createLandmark('West School', 0, 0),
          createLandmark('East School', 2500, 0),
          createLandmark('East Market', 2500, 200),
        ],
      }),
    });
    await searchTrip('West School', 'East School');

    await pressButton('Show the long way round');
  }

  test('a detour is shown on request', async () => {
    await showDetour();

    expect(getRecommendedOption()).toHaveAccessibleName(/A \(Route A\), B \(Route B\)/);
  });

  test('the request for a detour does not apply to other endpoints', async () => {
    await showDetour();

    await pickPlace('To', 'East Market');

    expect(screen.getByRole('button', { name: 'Show the long way round' })).toBeOnTheScreen();
  });
});
