import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MapView } from '@rnmapbox/maps';
import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Image, Platform } from 'react-native';

import { createConnectivityStore } from '@/services/connectivity';
import { GLYPH_RANGE, mapFonts } from '@/services/map/assetTypes';
import { createMapboxMapView } from '@/services/map/mapbox/createMapboxMapView';
import {
  RETRY_DELAY_MS,
  STYLE_TIMEOUT_MS,
  TILE_TIMEOUT_MS,
} from '@/services/map/mapbox/useHostedStyle';

import { createDevice } from '../fakes/device';
import { createDataset, createPoint } from '../fixtures/dataset';
import { createMapPack } from '../fixtures/mapPack';
import { renderApp } from '../renderApp';
import { advanceTime, emitAppState } from '../systemEvents';
import { openTrip, pressButton, searchTrip } from '../userActions';
import {
  cameraModule,
  emitCameraChange,
  emitMapEvent,
  getNativeMap,
  getNativeStyle,
  getNativeViews,
  layOutMap,
  mapboxModule,
  renderAppOnMapbox,
} from './mapbox';

const ACCESS_TOKEN = 'pk.test';
const HOSTED_STYLE_PATTERN = /^mapbox:\/\/styles\//;
const LOCAL_STYLE_PATTERN = /^\{"version":8/;

function getLocalStyle() {
  return JSON.parse(getNativeStyle()) as StyleSpecification;
}

jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());

test('telemetry is turned off after the token is set', async () => {
  await renderAppOnMapbox(ACCESS_TOKEN);

  const { setAccessToken, setTelemetryEnabled } = mapboxModule;
  expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
  expect(setAccessToken.mock.invocationCallOrder[0]).toBeLessThan(
    setTelemetryEnabled.mock.invocationCallOrder[0],
  );
});

describe('without a token', () => {
  beforeEach(() => renderAppOnMapbox());

  test('the SDK gets a token that is not blank', () => {
    expect(mapboxModule.setAccessToken).toHaveBeenCalledWith(expect.stringMatching(/^pk\./));
  });

  test('the style loads local files only', () => {
    expect(new Set(getNativeStyle().match(/\w+:\/\//g))).toEqual(new Set(['file://']));
  });

  test("the style's source file holds the dataset's streets", async () => {
    const { data: url } = getLocalStyle().sources.streetNames as { data: string };

    expect(await new File(url).text()).toContain('Lacson Street');
  });

  test.each(Object.values(mapFonts))("the style's glyph file for %s exists", (fontName) => {
    const url = String(getLocalStyle().glyphs)
      .replace('{fontstack}', fontName)
      .replace('{range}', GLYPH_RANGE);

    expect(new File(url).size).toBeGreaterThan(0);
  });

  test('the route network is inserted below a layer of the style', () => {
    const [networkLayer] = getNativeViews('RNMBXLineLayer');

    expect(getLocalStyle().layers.map(({ id }) => id)).toContain(networkLayer.props.belowLayerID);
  });
});

describe('with a token', () => {
  beforeEach(() => renderAppOnMapbox(ACCESS_TOKEN));

  test("Mapbox's style is shown", () => {
    emitMapEvent('DidFinishLoadingStyle');

    expect(getNativeStyle()).toMatch(HOSTED_STYLE_PATTERN);
  });

  test('labels use a font that Mapbox serves', () => {
    const [codeLayer] = getNativeViews('RNMBXSymbolLayer');

    expect(JSON.stringify(codeLayer.props.reactStyle)).toContain('DIN Pro Bold');
  });

  test('a style that never loads is replaced by the local style', async () => {
    await advanceTime(STYLE_TIMEOUT_MS);
    await layOutMap();

    expect(getNativeStyle()).toMatch(LOCAL_STYLE_PATTERN);
  });

  test('the camera is set again once the style has loaded', () => {
    cameraModule.updateCameraStop.mockClear();

    emitMapEvent('DidFinishLoadingStyle');

    expect(cameraModule.updateCameraStop).toHaveBeenCalledTimes(1);
  });
});

describe("after Mapbox's style has loaded", () => {
  beforeEach(async () => {
    await renderAppOnMapbox(ACCESS_TOKEN);
    emitMapEvent('DidFinishLoadingStyle');
  });

  async function moveCameraPastTimeout(isGesture: boolean) {
    emitMapEvent('MapIdle');
    for (let elapsedMs = 0; elapsedMs < TILE_TIMEOUT_MS; elapsedMs += 1000) {
      emitCameraChange(createPoint(0, elapsedMs), isGesture);
      await advanceTime(1000);
    }
  }

  test('a map that has drawn its tiles keeps the style', async () => {
    emitMapEvent('MapIdle');

    await advanceTime(TILE_TIMEOUT_MS);

    expect(getNativeStyle()).toMatch(HOSTED_STYLE_PATTERN);
  });

  test('missing tiles switch the same native map to the local style', async () => {
    const nativeMap = getNativeMap();

    await advanceTime(TILE_TIMEOUT_MS);

    expect(nativeMap.props.styleURL).toMatch(LOCAL_STYLE_PATTERN);
  });

  test('a camera that keeps moving over missing tiles gets the local style', async () => {
    await moveCameraPastTimeout(false);

    expect(getNativeStyle()).toMatch(LOCAL_STYLE_PATTERN);
  });

  test('a long pan keeps the style', async () => {
    await moveCameraPastTimeout(true);

    expect(getNativeStyle()).toMatch(HOSTED_STYLE_PATTERN);
  });

  test('a pan that ends on missing tiles gets the local style', async () => {
    await moveCameraPastTimeout(true);

    await advanceTime(TILE_TIMEOUT_MS);

    expect(getNativeStyle()).toMatch(LOCAL_STYLE_PATTERN);
  });

  test('time in the background does not count as missing tiles', async () => {
    await emitAppState('background');

    await advanceTime(TILE_TIMEOUT_MS);

    expect(getNativeStyle()).toMatch(HOSTED_STYLE_PATTERN);
  });

  test.each([
    [0, LOCAL_STYLE_PATTERN],
    [RETRY_DELAY_MS, HOSTED_STYLE_PATTERN],
  ])('a map that opens %d ms after a failure starts with %s', async (delayMs, expectedPattern) => {
    await advanceTime(TILE_TIMEOUT_MS);
    jest.setSystemTime(Date.now() + delayMs);

    await searchTrip('Libertad Market', 'Capitol Park');
    await layOutMap();

    expect(getNativeStyle()).toMatch(expectedPattern);
  });

  if (Platform.OS === 'ios') {
    test('a loading error switches to the local style at once', () => {
      emitMapEvent('MapLoadingError');

      expect(getNativeStyle()).toMatch(LOCAL_STYLE_PATTERN);
    });
  }
});

test("offline without the map pack, Mapbox's cache is tried", async () => {
  const connectivity = createConnectivityStore();
  connectivity.setState({ isOnline: false });

  await renderAppOnMapbox(ACCESS_TOKEN, { connectivity });

  expect(getNativeStyle()).toMatch(HOSTED_STYLE_PATTERN);
});

describe('with the map pack', () => {
  let connectivity: ReturnType<typeof createConnectivityStore>;

  beforeEach(async () => {
    const { server, installDataset, keyValueStorage, fileStorage } = createDevice();
    server.publishMapPack(createMapPack());
    await Promise.all([installDataset(createDataset()), jest.advanceTimersByTimeAsync(1000)]);
    connectivity = createConnectivityStore();
    await renderAppOnMapbox(ACCESS_TOKEN, { keyValueStorage, fileStorage, connectivity });
    emitMapEvent('DidFinishLoadingStyle');
    emitMapEvent('MapIdle');
    await openTrip('Libertad Market', 'Capitol Park');
    await layOutMap();
    emitMapEvent('DidFinishLoadingStyle');
  });

  test("Trip detail shows Mapbox's style", () => {
    expect(getNativeStyle()).toMatch(HOSTED_STYLE_PATTERN);
  });

  test('guidance starts with the local style', async () => {
    await pressButton('Start guidance');
    await screen.findByRole('button', { name: /^Next/ });
    await layOutMap();

    expect(getNativeStyle()).toMatch(LOCAL_STYLE_PATTERN);
  });

  test('losing the connection switches to the local style at once', () => {
    act(() => connectivity.setState({ isOnline: false }));

    expect(getNativeStyle()).toMatch(LOCAL_STYLE_PATTERN);
  });
});

if (Platform.OS === 'ios') {
  test('the map waits until one image has initialised the image loader', async () => {
    const prefetchImage = jest.spyOn(Image, 'prefetch');
    prefetchImage.mockReturnValueOnce(new Promise(() => undefined));

    await renderApp({ MapView: createMapboxMapView(ACCESS_TOKEN) });
    await advanceTime(1000);

    expect(prefetchImage).toHaveBeenCalledTimes(1);
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });
}
