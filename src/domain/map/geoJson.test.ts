import { createFeatureCollection, createPointFeature, serializeFeatures } from './geoJson';

function createFeatures(featureCount: number) {
  return Array.from({ length: featureCount }, (_, index) =>
    createPointFeature([10, 122], { name: `"Doña" ${index}` }),
  );
}

test.each([0, 1, 2000])('serialises %i features as one collection', (featureCount) => {
  const features = createFeatures(featureCount);

  const text = [...serializeFeatures(features)].join('');

  expect(JSON.parse(text)).toEqual(createFeatureCollection(features));
});

test('yields the first chunk before it has read every feature', () => {
  const features = createFeatures(2000).values();

  serializeFeatures(features).next();

  expect([...features].length).toBeGreaterThan(1000);
});
