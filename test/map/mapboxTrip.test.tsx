import { screen } from '@testing-library/react-native';
import type { FeatureCollection } from 'geojson';

import { FOCUS_DELAY_MS, RELEASE_DELAY_MS } from '@/components/map/useMapLifecycle';
import { SETTLE_DELAY_MS } from '@/domain/map/camera';
import { STYLE_TIMEOUT_MS } from '@/services/map/mapbox/useHostedStyle';

import { createPoint } from '../fixtures/dataset';
import { advanceTime } from '../systemEvents';
import { openTrip, pressButton, searchTrip } from '../userActions';
import {
  cameraModule,
  emitCameraChange,
  emitMapEvent,
  emitPress,
  getNativeMap,
  getNativeStyle,
  getNativeViews,
  layOutMap,
  mapViewModule,
  renderAppOnMapbox,
  SNAPSHOT_URI,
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

async function pressFirstAlternative() {
  await emitPress('press', createPoint(400, 0), getFeatures('alternatives').slice(0, 1));
}

jest.useFakeTimers();

test('the first launch in airplane mode draws the legs', async () => {
  await showResults('pk.test');

  await advanceTime(STYLE_TIMEOUT_MS);
  await layOutMap();

  expect(getNativeStyle()).not.toContain('mapbox://');
  expect(listValues('legs', 'kind')).toEqual(['walk', 'ride', 'walk']);
});

describe('Plan', () => {
  beforeEach(() => renderAppOnMapbox());

  test('a tap queries a box in dp, ordered top, left, bottom, right', async () => {
    await emitPress('press', createPoint(0, 0));

    expect(mapViewModule.queryRenderedFeaturesInRect).toHaveBeenLastCalledWith(
      expect.anything(),
      [180, 80, 220, 120],
      expect.anything(),
      [],
    );
  });

  test('a long press selects the point under the finger', async () => {
    await emitPress('longPress', createPoint(0, 4000));

    expect(await screen.findByText(/near Capitol Park/)).toBeOnTheScreen();
  });
});

test("Map pick ignores Android's first camera event, at latitude 0", async () => {
  await renderAppOnMapbox();
  await pressButton(/^To:/);
  await pressButton(/map/i);
  await layOutMap();

  emitCameraChange([0, 122.95], false);
  await advanceTime(SETTLE_DELAY_MS);

  expect(screen.queryByText(/^Outside/)).toBeNull();
});

describe('a map that was released under another', () => {
  beforeEach(async () => {
    await showResults();
    await pressButton(/^Recommended/);
    await layOutMap();
    await advanceTime(RELEASE_DELAY_MS);
    mapViewModule.takeSnap.mockClear();
    await pressButton('Back');
    await layOutMap();
  });

  test('returns behind its snapshot', () => {
    expect(screen.getByTestId('map-snapshot')).toHaveProp('source', { uri: SNAPSHOT_URI });
  });

  test('drops its snapshot once it is drawn', () => {
    emitMapEvent('DidFinishLoadingMap');

    expect(screen.queryByTestId('map-snapshot')).toBeNull();
  });

  test('the popped map takes no snapshot', async () => {
    await advanceTime(FOCUS_DELAY_MS);

    expect(mapViewModule.takeSnap).not.toHaveBeenCalled();
  });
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

  test("pressing an alternative's line selects it", async () => {
    const [alternativeColor] = listValues('alternatives', 'color');

    await pressFirstAlternative();

    expect(listValues('legs', 'color')).toContain(alternativeColor);
  });

  test('selecting an option does not reload the style', async () => {
    const initialStyle = getNativeStyle();

    await pressFirstAlternative();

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
    emitCameraChange(createPoint(0, 0), isGestureActive);
    cameraModule.updateCameraStop.mockClear();

    await pressButton(/^Next/);

    expect(cameraModule.updateCameraStop).toHaveBeenCalledTimes(expectedMoveCount);
  });

  test('Recentre moves the camera back although its target has not changed', async () => {
    emitCameraChange(createPoint(0, 0), true);
    cameraModule.updateCameraStop.mockClear();

    await pressButton(/^Recentre/);

    expect(cameraModule.updateCameraStop).toHaveBeenCalledTimes(1);
  });
});
