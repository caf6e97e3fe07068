import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeKeyValueStorage } from '@test/fakes/storage';
import { createPoint } from '@test/fixtures/dataset';
import { STORAGE_FORMAT_1 } from '@test/fixtures/storageFormat1';
import { renderApp } from '@test/renderApp';
import { openTab, pressButton, pressRadio } from '@test/userActions';

/** Opens Saved with the places "Home" and "Lola’s 🏠", and two recent searches. */
async function openSaved(extraItems: Record<string, string> = {}) {
  const keyValueStorage = createFakeKeyValueStorage({ ...STORAGE_FORMAT_1, ...extraItems });
  keyValueStorage.items.delete('preference/language');
  await renderApp({ keyValueStorage });
  await openTab('Saved');
}

async function typeLabel(label: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), label);
}

async function renameHome(label: string) {
  await openSaved();
  await pressButton('Rename Home');
  await typeLabel(label);
  await pressButton('Save');
}

test('saves a place from place search, with its address', async () => {
  await openSaved();
  await pressButton('Add a place');
  await fireEventAsync.changeText(await screen.findByPlaceholderText(/.+/), 'Granada Market');
  await pressButton(/^Granada Market/);
  await pressButton('Work');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Work, .*Granada Market/ })).toBeOnTheScreen();
});

test('renames a place to its own label in another case', async () => {
  await renameHome(' HOME ');
  expect(await screen.findByRole('button', { name: 'Rename HOME' })).toBeOnTheScreen();
});

test.each([
  ['  ', 'Enter a name'],
  ['LOLA’S 🏠 ', 'You already have a place with this name'],
  ['a'.repeat(41), 'Use 40 characters or fewer'],
])('refuses the label "%s" and keeps it in the field', async (label, expectedMessage) => {
  await renameHome(label);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveProp('value', label);
});

test('keeps typed text when the user declines to discard it', async () => {
  await openSaved();
  await pressButton('Rename Home');
  await typeLabel('Boarding house');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Boarding house');
});

test.each([
  ['Delete Home', 'Home'],
  ['Delete search from Home to Bata Church', 'Bata Church'],
])('Undo reverts "%s"', async (buttonName, rowTitle) => {
  await openSaved();
  await pressButton(buttonName);
  expect(screen.queryByText(rowTitle)).toBeNull();

  await pressButton('Undo');

  expect(await screen.findByText(rowTitle)).toBeOnTheScreen();
});

test('Undo restores everything that successive deletes removed', async () => {
  const deleteLabels = [
    'Delete Home',
    'Delete Lola’s 🏠',
    'Delete search from Home to Bata Church',
  ];
  await openSaved();
  for (const label of deleteLabels) await pressButton(label);
  expect(screen.getByText('3 items deleted')).toBeOnTheScreen();

  await pressButton('Undo');

  for (const name of deleteLabels) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

test('a recent search follows the rename of its saved place', async () => {
  await renameHome('Old house');
  expect(await screen.findByText('From Old house')).toBeOnTheScreen();
});

test('a tap on the From place reverses the trip', async () => {
  await openSaved();
  await pressButton(/^Bata Church/);
  await openTab('Saved');

  await pressButton(/^Home,/);

  expect(await screen.findByRole('button', { name: 'To: Home' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'From: Bata Church' })).toBeOnTheScreen();
});

test('the address of a saved pin follows the language', async () => {
  await openSaved();
  await pressButton('Add a place');
  await fireEventAsync.changeText(
    await screen.findByPlaceholderText(/.+/),
    createPoint(0, 0).join(),
  );
  await pressButton(/^Lacson Street/);
  await pressButton('Work');
  await pressButton('Save');

  await openTab('Settings');
  await pressRadio('Filipino');
  await openTab('Naka-save');

  expect(await screen.findByRole('button', { name: /^Work, .*malapit sa/ })).toBeOnTheScreen();
});

test('a confirmed Clear all deletes the recents and keeps the places', async () => {
  await openSaved();
  await pressButton('Clear all');
  await pressButton('Clear 2 searches');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
  expect(screen.queryByText('Recent searches')).toBeNull();
});

test('a cancelled Clear all keeps the recents', async () => {
  await openSaved();
  await pressButton('Clear all');
  await pressButton('Cancel');
  expect(await screen.findByText('Bata Church')).toBeOnTheScreen();
});

test('taps on two places fill To, then From', async () => {
  await openSaved();
  await pressButton(/^Lola’s/);
  await openTab('Saved');
  await pressButton(/^Home,/);

  expect(await screen.findByRole('button', { name: 'From: Home' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To: Lola’s 🏠' })).toBeOnTheScreen();
});

test('a tap on a recent search fills both fields', async () => {
  await openSaved();
  await pressButton(/^Bata Church/);

  expect(await screen.findByRole('button', { name: 'From: Home' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To: Bata Church' })).toBeOnTheScreen();
});

test('explains that a record of a newer app could not be opened', async () => {
  await openSaved({ 'savedPlace/newer': '{"formatVersion":2}' });
  expect(await screen.findByText('Some saved items couldn’t be opened')).toBeOnTheScreen();
});
