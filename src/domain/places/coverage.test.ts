import { createDataset, createPath, createPoint } from '@test/fixtures/dataset';

import { createRegionLookup, findArea } from './coverage';

const { areas } = createDataset();

test('findArea returns the area that contains the point', () => {
  expect(findArea(areas, createPoint(0, 15_000))?.id).toBe('silay');
});

test('findArea returns undefined outside every area', () => {
  expect(findArea(areas, createPoint(9000, 0))).toBeUndefined();
});

test('findArea covers a point on a shared border', () => {
  expect(findArea(areas, createPoint(0, 10_000))).toBeDefined();
});

test('a region look-up tests the outline, not only its bounding box', () => {
  const triangle = { outline: createPath([0, 0], [1000, 0], [0, 1000], [0, 0]) };
  const findRegion = createRegionLookup([triangle]);

  expect(findRegion(createPoint(100, 100))).toBe(triangle);
  expect(findRegion(createPoint(900, 900))).toBeUndefined();
});
