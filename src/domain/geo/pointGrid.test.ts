import * as fc from 'fast-check';

import { createPointGrid } from './pointGrid';
import { measurePlanarDistanceM } from './projection';

const coordinate = fc.integer({ min: -500, max: 500 });
const point = fc.record({ x: coordinate, y: coordinate });

test('finds the same points as a linear scan', () => {
  const property = fc.property(fc.array(point), point, fc.nat(600), (points, center, radiusM) => {
    const grid = createPointGrid(100);
    points.forEach(grid.addPoint);
    const expectedIndexes = [...points.keys()].filter(
      (index) => measurePlanarDistanceM(points[index], center) <= radiusM,
    );

    expect(grid.findPointsWithin(center, radiusM).indexes.sort((a, b) => a - b)).toEqual(
      expectedIndexes,
    );
  });

  fc.assert(property, { seed: 1 });
});
