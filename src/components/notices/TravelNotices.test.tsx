import { screen } from '@testing-library/react-native';

import type { AppServices } from '@/services/appServices';
import { createDataset, createLandmark } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { advanceTime } from '@test/systemEvents';
import { pressButton, searchTrip } from '@test/userActions';

const DATASET = createDataset({
  landmarks: [createLandmark('South School', 150, 0), createLandmark('North School', 150, 3500)],
  notices: [
    {
      id: 'closure',
      routeIds: ['7'],
      startDate: '2027-10-15',
      endDate: '2027-10-17',
      text: 'Hilado Street is closed.',
      translations: { hil: 'Sirado ang Hilado Street.' },
      source: 'City Hall',
    },
  ],
});

const BANNER_NAME = 'Route notice: Hilado Street is closed.';

async function renderAppAt(manilaTime: string, overrides: Partial<AppServices> = {}) {
  jest.useFakeTimers({ advanceTimers: true, now: Date.parse(`${manilaTime}+08:00`) });
  await renderApp({ bundledDataset: DATASET, ...overrides });
}

afterEach(() => jest.useRealTimers());

test("Plan's banner opens the notice with its routes, last day and source", async () => {
  await renderAppAt('2027-10-16T12:00');

  await pressButton(BANNER_NAME);

  expect(await screen.findByText('Until Oct 17, 2027 · Source: City Hall')).toBeOnTheScreen();
  expect(screen.getByText('Shopping – Downtown')).toBeOnTheScreen();
});

test('a notice leaves an open screen at the end of its last day', async () => {
  await renderAppAt('2027-10-17T23:59');
  expect(screen.getByRole('button', { name: BANNER_NAME })).toBeOnTheScreen();

  await advanceTime(90_000);

  expect(screen.queryByRole('button', { name: BANNER_NAME })).not.toBeOnTheScreen();
});

test.each([
  ['hil', 'Sirado ang Hilado Street.'],
  ['fil', 'Hilado Street is closed.'],
] as const)(
  'in %s, a notice has its translation or else its text',
  async (deviceLanguage, expectedText) => {
    await renderAppAt('2027-10-16T12:00', { deviceLanguage });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('of two options, only the one on the affected route has the notice', async () => {
  await renderAppAt('2027-10-16T12:00');

  await searchTrip('South School', 'North School');

  expect(screen.getByText('2 ways to get there')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: BANNER_NAME })).toHaveLength(1);
});

test.each([
  ['12:00', 0],
  ['22:30', 1],
])('Results at %s has %i late-night lines', async (time, expectedCount) => {
  await renderAppAt(`2027-01-09T${time}`);

  await searchTrip('South School', 'North School');

  expect(screen.queryAllByText('Jeeps may have stopped running')).toHaveLength(expectedCount);
});
