import { act, screen } from '@testing-library/react-native';

import { createFakeLocation, createFix } from '@test/fakes/location';
import { createDataset, createLandmark, createPoint } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { getRecommendedOption, pickPlace, pressButton, searchTrip } from '@test/userActions';

async function submitSearch(fromName: string, toName: string) {
  await pickPlace('From', fromName);
  await pickPlace('To', toName);
  await pressButton('Search');
}

test('Search stays disabled with only one field set', async () => {
  await renderApp();

  await pickPlace('To', 'Capitol Park');

  expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
});

test('Search is disabled while a location request is replacing From', async () => {
  await renderApp();
  await pickPlace('From', 'Libertad Market');
  await pickPlace('To', 'Capitol Park');

  await pressButton('Use current location');

  expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
});

test('the swap button exchanges From and To', async () => {
  await renderApp();
  await pickPlace('From', 'Libertad Market');
  await pickPlace('To', 'Capitol Park');

  await pressButton('Swap From and To');

  expect(screen.getByRole('button', { name: 'From: Capitol Park' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To: Libertad Market' })).toBeOnTheScreen();
});

test('a swap carries a pending location request to the other field', async () => {
  const location = createFakeLocation();
  await renderApp({ location });
  await pickPlace('To', 'Libertad Market');
  await pressButton('Use current location');
  await screen.findByText('Finding your location…');

  await pressButton('Swap From and To');
  act(() => location.emitFix(createFix(createPoint(0, 4000))));

  expect(await screen.findByRole('button', { name: /^To: .*Capitol Park/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'From: Libertad Market' })).toBeOnTheScreen();
});

test('points under 50 m apart are refused, and the fields keep their values', async () => {
  await renderApp();

  await submitSearch('Capitol Park', 'Capitol Park');

  expect(screen.getByText('From and To must be more than 50 m apart')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To: Capitol Park' })).toBeOnTheScreen();
});

test('changing a field clears the validation message', async () => {
  await renderApp();
  await submitSearch('Capitol Park', 'Capitol Park');

  await pickPlace('From', 'Libertad Market');

  expect(screen.queryByText(/50 m apart/)).not.toBeOnTheScreen();
});

test('a point outside the covered area is refused by name', async () => {
  const landmarks = [createLandmark('Capitol Park', 0, 0), createLandmark('Bago Plaza', 0, -9000)];
  await renderApp({ bundledDataset: createDataset({ landmarks }) });

  await submitSearch('Capitol Park', 'Bago Plaza');

  expect(screen.getByText('Outside the covered area')).toBeOnTheScreen();
  expect(screen.getByText(/^Bago Plaza is not in Bacolod/)).toBeOnTheScreen();
});

test('a recent trip repeats its search in one tap', async () => {
  await renderApp();
  await searchTrip('Libertad Market', 'Capitol Park');
  await pressButton('Back');
  await pickPlace('To', 'Highland Resort');

  await pressButton(/Capitol Park/);

  expect(getRecommendedOption()).toHaveTextContent(/12B/);
});
