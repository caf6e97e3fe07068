import { createPlace } from '@test/fixtures/dataset';

import { isSavedAs, refreshSavedLabel, toPlaceRef } from './savedPlace';

function createSavedPlace(label: string, northM: number) {
  const { lat, lng } = createPlace(label, 0, northM);
  return { id: label, label, lat, lng, address: 'Luxur Place, Bacolod', createdAt: '' };
}

const HOME = createSavedPlace('Home', 0);

test.each([
  ['the match that was saved', createPlace('Luxur Place', 0, 0), true],
  ['the same landmark, tapped on the map', createPlace('Luxur Place', 1, 2), true],
  ['another branch of the same name', createPlace('Luxur Place', 0, 20), false],
  ['a reference to the saved place', toPlaceRef(HOME), true],
  ['a neighbour 20 m away', createPlace('Calea', 0, 20), false],
  ['another tenant at the same point', createPlace('Teleperformance', 0, 0), false],
])('isSavedAs classifies %s', (_, place, expected) => {
  expect(isSavedAs(place, HOME)).toBe(expected);
});

describe('refreshSavedLabel', () => {
  const newHome = createSavedPlace('Home', 900);

  test('follows a rename, although another place has the old label', () => {
    const savedPlaces = [newHome, { ...HOME, label: 'Old house' }];

    expect(refreshSavedLabel(toPlaceRef(HOME), savedPlaces).label).toBe('Old house');
  });

  test('turns a deleted place into a pin once its label is reused', () => {
    expect(refreshSavedLabel(toPlaceRef(HOME), [newHome]).source).toBe('pin');
  });
});
