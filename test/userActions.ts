import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function openTab(name: string) {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
}

/** Types `placeName` into the open Place search and presses its first match. */
async function selectMatch(placeName: string) {
  await fireEventAsync.changeText(await screen.findByPlaceholderText(/.+/), placeName);
  const [firstMatch] = await screen.findAllByRole('button', { name: new RegExp(`^${placeName}`) });
  await fireEventAsync.press(firstMatch);
}

/** Fills a Plan field through place search. */
export async function pickPlace(field: 'From' | 'To', placeName: string) {
  await pressButton(new RegExp(`^${field}:`));
  await selectMatch(placeName);
}

/** Saves `placeName` as `label` on the Saved tab, and stays there. */
export async function savePlace(placeName: string, label: string) {
  await openTab('Saved');
  await pressButton('Add a place');
  await selectMatch(placeName);
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), label);
  await pressButton('Save');
}

/** Goes from Plan to Results. */
export async function searchTrip(fromName: string, toName: string) {
  await pickPlace('From', fromName);
  await pickPlace('To', toName);
  await pressButton('Search');
  await screen.findByRole('button', { name: 'Options' });
}

/** Goes from Plan to the recommended option's Trip detail. */
export async function openTrip(fromName: string, toName: string) {
  await searchTrip(fromName, toName);
  await pressButton(/^Recommended/);
  await screen.findByRole('button', { name: 'Start guidance' });
}

export function getRecommendedOption() {
  return screen.getByRole('button', { name: /^Recommended/ });
}
