import { fireEvent, screen } from '@testing-library/react-native';
import type { FeatureCollection } from 'geojson';

import { openTrip, pressButton, searchTrip } from '../userActions';
import {
  cameraModule,
  emitMapEvent,
  getNativeMap,
  getNativeStyle,
  getNativeViews,
  layOutMap,
  renderAppOnMapbox,
} from './mapbox';

function getSource(sourceId: string) {
  return getNativeViews('RNMBXShapeSource').filter(({ props }) => props.id === sourceId)[0];
}

function getFeatures(sourceId: string) {
  return (JSON.parse(getSource(sourceId).props.shape as string) as FeatureCollection).features;
}

function listValues(sourceId: string, propertyName: string) {
  return getFeatures(sourceId).map(({ properties }) => properties?.[propertyName] as unknown);
}

async function showResults(accessToken?: string) {
  await renderAppOnMapbox(accessToken);
  await searchTrip('Libertad Market', 'Capitol Park');
  await screen.findByText('Recommended');
  await layOutMap();
}

function pressFirstAlternative() {
  const payload = JSON.stringify({ features: getFeatures('alternatives').slice(0, 1) });
  fireEvent(getSource('alternatives'), 'mapboxShapeSourcePress', { nativeEvent: { payload } });
}

function emitCameraChange(isGestureActive: boolean) {
  const payload = { properties: { center: [122.95, 10.66] }, gestures: { isGestureActive } };
  fireEvent(getNativeMap(), 'cameraChanged', { nativeEvent: { payload } });
}

test('the first launch in airplane mode draws the legs', async () => {
  await showResults('pk.test');

  emitMapEvent('MapLoadingError');
  await layOutMap();

  expect(getNativeStyle()).not.toContain('mapbox://');
  expect(listValues('legs', 'kind')).toEqual(['walk', 'ride', 'walk']);
});

describe('Results', () => {
  beforeEach(() => showResults());

  test('no line shares a source with a symbol layer, which could wait for glyphs', () => {
    const listSourceIds = (typeName: string) =>
      getNativeViews(typeName).map(({ props }) => props.sourceID as string);
    const symbolSourceIds = listSourceIds('RNMBXSymbolLayer');

    expect(symbolSourceIds).toContain('legs-symbols');
    expect(listSourceIds('RNMBXLineLayer').filter((id) => symbolSourceIds.includes(id))).toEqual(
      [],
    );
  });

  test("pressing an alternative's line selects it", () => {
    const [alternativeColor] = listValues('alternatives', 'color');

    pressFirstAlternative();

    expect(listValues('legs', 'color')).toContain(alternativeColor);
  });

  test('selecting an option does not reload the style', () => {
    const initialStyle = getNativeStyle();

    pressFirstAlternative();

    expect(getNativeStyle()).toBe(initialStyle);
  });

  test.each(['logoPosition', 'attributionPosition'])('%s is above the sheet', (propName) => {
    const { bottom } = getNativeMap().props[propName] as { bottom: number };

    expect(bottom).toBeGreaterThan(250);
  });
});

describe('Guidance', () => {
  beforeEach(async () => {
    await renderAppOnMapbox();
    await openTrip('Libertad Market', 'Capitol Park');
    await pressButton('Start guidance');
    await screen.findByRole('button', { name: /^Next/ });
    await layOutMap();
  });

  test.each([
    ['follows the next step after its own movement', false, 1],
    ['ignores the next step after a gesture', true, 0],
  ])('the camera %s', async (_, isGestureActive, expectedMoveCount) => {
    emitCameraChange(isGestureActive);
    cameraModule.updateCameraStop.mockClear();

    await pressButton(/^Next/);

    expect(cameraModule.updateCameraStop).toHaveBeenCalledTimes(expectedMoveCount);
  });

  test('Recentre moves the camera back although its target has not changed', async () => {
    emitCameraChange(true);
    cameraModule.updateCameraStop.mockClear();

    await pressButton(/^Recentre/);

    expect(cameraModule.updateCameraStop).toHaveBeenCalledTimes(1);
  });
});
