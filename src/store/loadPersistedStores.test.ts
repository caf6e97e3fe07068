import { createDevice, waitForWrites } from '@test/fakes/device';
import { createPlace } from '@test/fixtures/dataset';
import { listFormat1Values, STORAGE_FORMAT_1 } from '@test/fixtures/storageFormat1';

const HOME_KEY = 'savedPlace/b7a1d9c4-2e36-4c1b-8d70-5a9e3c2f6e01';
const AVOIDED_KEY = 'preference/avoidedRouteIds';
const MARKET = createPlace('Market', 0, 0);
const PARK = createPlace('Park', 0, 4000);

function rejectOperation() {
  return Promise.reject(new Error('SQLITE_IOERR'));
}

describe('format version 1 opens whole', () => {
  test('places and recents', async () => {
    const { saved } = await createDevice(STORAGE_FORMAT_1).launchApp();
    expect(saved.getState().places).toEqual(listFormat1Values('savedPlace/').reverse());
    expect(saved.getState().recents).toEqual(listFormat1Values('recentSearch/').reverse());
  });

  test('preferences', async () => {
    const { preferences } = await createDevice(STORAGE_FORMAT_1).launchApp();
    expect(preferences.getState()).toMatchObject({
      ridePreference: 'aircon',
      avoidedRouteIds: ['7', '18'],
      passengerType: 'discounted',
      language: 'hil',
      isVoiceMuted: true,
    });
  });
});

describe('after a restart', () => {
  test('a saved place is unchanged', async () => {
    const { launchApp } = createDevice();
    const { saved } = await launchApp();
    saved.getState().addPlace('"Suki" %{count}', MARKET, { address: 'Bacolod' });

    const { places } = (await launchApp()).saved.getState();
    expect(places).toEqual([{ ...saved.getState().places[0], label: '"Suki" %{count}' }]);
  });

  test('a repeated search is listed once', async () => {
    const { launchApp } = createDevice();
    const { saved } = await launchApp();
    saved.getState().addRecent(MARKET, PARK);
    saved.getState().addRecent(MARKET, PARK);

    expect((await launchApp()).saved.getState().recents).toMatchObject([
      { from: MARKET, to: PARK },
    ]);
  });

  test('the language follows the phone if the user chose none', async () => {
    const { launchApp } = createDevice();
    (await launchApp({ deviceLanguage: 'en' })).preferences.getState().setRidePreference('aircon');

    const { preferences } = await launchApp({ deviceLanguage: 'fil' });
    expect(preferences.getState().language).toBe('fil');
  });

  test('a chosen language overrides the phone’s', async () => {
    const { launchApp } = createDevice();
    (await launchApp()).preferences.getState().setLanguage('hil');

    const { preferences } = await launchApp({ deviceLanguage: 'fil' });
    expect(preferences.getState().language).toBe('hil');
  });
});

test.each([
  ['truncated', STORAGE_FORMAT_1[HOME_KEY].slice(0, 40)],
  ['invalid', STORAGE_FORMAT_1[HOME_KEY].replace('10.66', 'null')],
])('one %s record loses no other', async (_, text) => {
  const { saved } = await createDevice({ ...STORAGE_FORMAT_1, [HOME_KEY]: text }).launchApp();
  expect(saved.getState().places).toMatchObject([{ label: 'Lola’s 🏠' }]);
  expect(saved.getState().recents).toHaveLength(2);
});

test('a corrupt preference can be set again', async () => {
  const { launchApp } = createDevice({ [AVOIDED_KEY]: '{"formatV' });
  (await launchApp()).preferences.getState().setRouteAvoided('7', true);
  expect((await launchApp()).preferences.getState().avoidedRouteIds).toEqual(['7']);
});

test.each(['getAllKeys', 'getItem'])('a record is not overwritten after %s fails', async (name) => {
  const { launchApp, keyValueStorage } = createDevice(STORAGE_FORMAT_1);
  const app = await launchApp({ keyValueStorage: { ...keyValueStorage, [name]: rejectOperation } });

  app.preferences.getState().setRouteAvoided('12b', true);

  expect((await launchApp()).preferences.getState().avoidedRouteIds).toEqual(['7', '18']);
});

test('a record of a newer format is not overwritten', async () => {
  const newerRecord = '{"formatVersion":2,"routes":{"7":"weekdays"}}';
  const { launchApp, keyValueStorage } = createDevice({ [AVOIDED_KEY]: newerRecord });

  (await launchApp()).preferences.getState().setRouteAvoided('12b', true);
  await waitForWrites();

  expect(keyValueStorage.items.get(AVOIDED_KEY)).toBe(newerRecord);
});

test('a launch writes nothing', async () => {
  const { launchApp, keyValueStorage } = createDevice();
  await (await launchApp()).finishLoading();
  expect(keyValueStorage.items.size).toBe(0);
});

test('a slow write does not overtake a later one', async () => {
  const { launchApp, keyValueStorage } = createDevice();
  const setItem = jest.fn(keyValueStorage.setItem).mockImplementationOnce(async (key, value) => {
    await waitForWrites();
    await keyValueStorage.setItem(key, value);
  });
  const { preferences } = await launchApp({ keyValueStorage: { ...keyValueStorage, setItem } });

  preferences.getState().setLanguage('fil');
  preferences.getState().setLanguage('hil');
  await waitForWrites();

  expect((await launchApp()).preferences.getState().language).toBe('hil');
});

describe('a failed write', () => {
  async function failOneWrite() {
    const { launchApp, keyValueStorage } = createDevice();
    const setItem = jest.fn(keyValueStorage.setItem).mockImplementationOnce(rejectOperation);
    const app = await launchApp({ keyValueStorage: { ...keyValueStorage, setItem } });
    app.saved.getState().addPlace('Home', MARKET, { address: 'Bacolod' });
    await waitForWrites();
    return { launchApp, toast: app.toast.getState().toast };
  }

  test('is reported', async () => {
    const { toast } = await failOneWrite();
    expect(toast?.message).toBe('Couldn’t save your change on this phone');
  });

  test('is repeated by Retry', async () => {
    const { launchApp, toast } = await failOneWrite();
    toast?.action?.onPress();
    expect((await launchApp()).saved.getState().places).toMatchObject([{ label: 'Home' }]);
  });
});
