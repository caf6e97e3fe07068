import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeMap, getMapOverlay, getMapProps } from '@test/fakes/map';
import { createDataset, createLandmark, createPath, createRoute } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import {
  getRecommendedOption,
  openTrip,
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

    expect(screen.getByRole('button', { name: /^Alternative, 7 / })).toHaveTextContent(
      /200 m more walking/,
    );
  });

  test('choosing a dearer vehicle does not reorder the options', async () => {
    await renderTwoOptions();

    await pressRadio('Aircon ₱15');

    const [firstOption] = screen.getAllByRole('button', { name: /₱/ });
    expect(firstOption).toHaveAccessibleName(/^Recommended, 12B .*₱15/);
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

describe('map', () => {
  test('selecting an option replaces the legs source and keeps the base map', async () => {
    await renderTwoOptions();
    const previousLegs = getMapOverlay('legs').data;
    const previousBaseMap = getMapProps().baseMap;

    showFirstAlternativeOnMap();

    expect(getMapOverlay('legs').data).not.toEqual(previousLegs);
    expect(getMapProps().baseMap).toBe(previousBaseMap);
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

  test('"Use the nearest jeep route" plans as far as a jeep goes', async () => {
    const landmarks = [
      createLandmark('Libertad Market', -220, 0),
      createLandmark('Beach', -1500, 6000),
    ];
    await renderApp({ bundledDataset: createDataset({ landmarks }) });
    await searchTrip('Libertad Market', 'Beach');

    await pressButton('Use the nearest jeep route');

    expect(
      screen.getByRole('heading', { name: 'Libertad Market to Lacson Street' }),
    ).toBeOnTheScreen();
    expect(getRecommendedOption()).toHaveTextContent(/12B/);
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

  test('a detour is shown on request', async () => {
    await renderApp({
      bundledDataset: createDataset({
        routes: [
          createRoute({ code: 'A', path: createPath([0, 0], [0, 6000]) }),
          createRoute({ code: 'B', path: createPath([0, 6000], [2500, 6000], [2500, 0]) }),
        ],
        landmarks: [createLandmark('West School', 0, 0), createLandmark('East School', 2500, 0)],
      }),
    });
    await searchTrip('West School', 'East School');

    await pressButton('Show the long way round');

    expect(getRecommendedOption()).toHaveAccessibleName(/A \(Route A\), B \(Route B\)/);
  });
});
