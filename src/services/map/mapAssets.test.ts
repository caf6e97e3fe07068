import { bundledDataset } from '../bundledDataset';
import { mapImageNames, PLACE_IMAGE_PREFIX } from './assetTypes';
import { mapAssets } from './mapAssets';

test('has every marker image and an icon for every landmark category', () => {
  const categories = new Set(bundledDataset.landmarks.map(({ category }) => category));
  const expectedNames = [
    ...Object.values(mapImageNames),
    ...[...categories].map((category) => PLACE_IMAGE_PREFIX + category),
  ];

  expect(Object.keys(mapAssets.imagesByName)).toEqual(expect.arrayContaining(expectedNames));
});
