import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { openTab } from '@test/userActions';

test('a fresh install has no saved places', async () => {
  await renderApp();
  await openTab('Saved');
  expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();
});

test('a fresh install opens Plan with empty fields and Search disabled', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'From: Choose a starting point' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To: Choose a destination' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
});
