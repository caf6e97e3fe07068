import { act, screen } from '@testing-library/react-native';

import { translators } from '@/i18n/translate';
import { createFakeLocation, createFix, type FakeLocation } from '@test/fakes/location';
import { createPoint } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { advanceTime, emitAppState } from '@test/systemEvents';
import { pressRadio, openTab, pickPlace, pressButton } from '@test/userActions';

const FIX = createFix(createPoint(0, 4000));
const FILLED_FIELD_LABEL = 'From: Lacson Street, near Capitol Park, Bacolod';

let location: FakeLocation;

beforeEach(async () => {
  jest.useFakeTimers();
  location = createFakeLocation();
  await renderApp({ location });
  // Lets the address index build.
  await advanceTime(1000);
});

afterEach(() => jest.useRealTimers());

test('fills the field with the address of the fix', async () => {
  location.currentFix = FIX;
  await pressButton('Use current location');
  expect(await screen.findByLabelText(FILLED_FIELD_LABEL)).toBeOnTheScreen();
});

test('Retry fills the field once a fix is available', async () => {
  await pressButton('Use current location');
  await advanceTime(10_000);

  location.currentFix = FIX;
  await pressButton('Retry');

  expect(await screen.findByLabelText(FILLED_FIELD_LABEL)).toBeOnTheScreen();
});

test('a late fix does not overwrite a place chosen meanwhile', async () => {
  await pressButton('Use current location');
  await pickPlace('From', 'Bata Church');

  act(() => location.emitFix(FIX));
  await advanceTime(10_000);

  expect(screen.getByLabelText('From: Bata Church')).toBeOnTheScreen();
});

test('both spinners stop when both fields request a fix at once', async () => {
  await pressButton('Use current location');
  await pressButton(/^To:/);
  await pressButton('Use current location');
  expect(await screen.findAllByText('Finding your location…')).toHaveLength(2);

  act(() => location.emitFix(FIX));
  await advanceTime(0);

  expect(screen.queryAllByText('Finding your location…')).toHaveLength(0);
});

test.each([
  ['servicesOff', 'Turn on location'],
  ['approximate', 'Turn on precise location'],
] as const)('%s has its own sheet', async (access, title) => {
  location.access = access;
  await pressButton('Use current location');
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('the request resumes when the user returns from settings with access', async () => {
  location.access = 'permissionDenied';
  await pressButton('Use current location');
  await pressButton('Open settings');

  Object.assign(location, { access: 'granted', currentFix: FIX });
  await emitAppState('active');

  expect(await screen.findByLabelText(FILLED_FIELD_LABEL)).toBeOnTheScreen();
});

test('a fix without an address is labelled in the current language', async () => {
  location.currentFix = createFix(createPoint(0, -3000));
  await pressButton('Use current location');
  await advanceTime(0);

  await openTab('Settings');
  await pressRadio('Filipino');
  await openTab(translators.fil('common.tabs.plan'));

  expect(screen.getByText(translators.fil('location.currentLocation'))).toBeOnTheScreen();
});
