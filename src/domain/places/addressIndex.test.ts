import { runToCompletion } from '@/domain/incrementalTask';
import { createDataset, createPoint } from '@test/fixtures/dataset';
import { createStreetMap } from '@test/fixtures/mapPack';

import { buildAddressIndex } from './addressIndex';

describe('from the dataset alone', () => {
  const { findAddress } = runToCompletion(buildAddressIndex(createDataset(), null));

  test("names the route's street, the landmark and the area", () => {
    expect(findAddress(createPoint(20, 4050))).toEqual({
      streetName: 'Lacson Street',
      landmarkName: 'Capitol Park',
      barangay: null,
      areaName: 'Bacolod',
    });
  });

  test('names the nearer street at a crossing', () => {
    expect(findAddress(createPoint(30, 2010))?.streetName).toBe('Burgos Avenue');
  });

  test('does not name a street a block away', () => {
    expect(findAddress(createPoint(100, 4050))?.streetName).toBeNull();
  });

  test('names only the area in open country', () => {
    expect(findAddress(createPoint(6000, 15_000))).toEqual({
      streetName: null,
      landmarkName: null,
      barangay: null,
      areaName: 'Silay',
    });
  });

  test('returns null outside the covered area', () => {
    expect(findAddress(createPoint(-5000, 0))).toBeNull();
  });
});

describe('with a map pack', () => {
  const { findAddress } = runToCompletion(buildAddressIndex(createDataset(), createStreetMap()));

  test('names a street that no route follows', () => {
    expect(findAddress(createPoint(-190, 700))?.streetName).toBe('Gatuslao Street');
  });

  test('prefers a named street to a nearer unnamed one', () => {
    expect(findAddress(createPoint(30, 600))?.streetName).toBe('Lacson Street');
  });

  test("names a route's street outside the pack", () => {
    expect(findAddress(createPoint(80, 12_000))?.streetName).toBe('North Road');
  });

  test('names the barangay that contains the point', () => {
    expect(findAddress(createPoint(100, 3000))?.barangay).toBe('Riverside');
  });

  test('names a place of the pack where the dataset has no landmark', () => {
    expect(findAddress(createPoint(200, 450))?.landmarkName).toBe('Sunrise Bakery');
  });
});
