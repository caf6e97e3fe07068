import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { act } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { GLYPH_RANGE, mapFonts } from '@/services/map/assetTypes';
import { STYLE_TIMEOUT_MS } from '@/services/map/mapbox/MapboxMap';

import {
  emitMapEvent,
  getNativeMap,
  getNativeStyle,
  getNativeViews,
  layOutMap,
  mapboxModule,
  renderAppOnMapbox,
} from './mapbox';

const ACCESS_TOKEN = 'pk.test';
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

    expect(getNativeStyle()).toMatch(/^mapbox:\/\/styles\//);
  });

  test('labels use a font that Mapbox serves', () => {
    const [codeLayer] = getNativeViews('RNMBXSymbolLayer');

    expect(JSON.stringify(codeLayer.props.reactStyle)).toContain('DIN Pro Bold');
  });

  test('a failed style is replaced by the local style', async () => {
    emitMapEvent('MapLoadingError');
    await layOutMap();

    expect(getNativeStyle()).toMatch(LOCAL_STYLE_PATTERN);
  });

  test('a style that never loads is replaced by the local style', async () => {
    await act(() => jest.advanceTimersByTimeAsync(STYLE_TIMEOUT_MS));
    await layOutMap();

    expect(getNativeStyle()).toMatch(LOCAL_STYLE_PATTERN);
  });

  test('a failed tile switches the same native map to the local style', () => {
    emitMapEvent('DidFinishLoadingStyle');
    const nativeMap = getNativeMap();

    emitMapEvent('MapLoadingError');

    expect(nativeMap.props.styleURL).toMatch(LOCAL_STYLE_PATTERN);
  });
});
