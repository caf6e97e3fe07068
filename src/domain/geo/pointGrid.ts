import type { PlanarPoint } from './projection';

/** Rows beyond this count share cells, which costs time but never a wrong result. */
const ROW_COUNT = 32_768;

export interface PointGrid<Point extends PlanarPoint> {
  addPoint: (point: Point) => void;
  findPointsWithin: (center: PlanarPoint, radiusM: number) => Point[];
}

/** Creates a spatial hash. Unlike a packed R-tree, it accepts points between queries. */
export function createPointGrid<Point extends PlanarPoint>(cellSizeM: number): PointGrid<Point> {
  const cells = new Map<number, Point[]>();

  return {
    addPoint(point) {
      const key = Math.floor(point.x / cellSizeM) * ROW_COUNT + Math.floor(point.y / cellSizeM);
      const cell = cells.get(key);
      if (cell) cell.push(point);
      else cells.set(key, [point]);
    },

    findPointsWithin({ x, y }, radiusM) {
      const points: Point[] = [];
      const squaredRadius = radiusM * radiusM;
      const lastColumn = (x + radiusM) / cellSizeM;
      const firstRow = Math.floor((y - radiusM) / cellSizeM);
      const lastRow = (y + radiusM) / cellSizeM;
      for (let column = Math.floor((x - radiusM) / cellSizeM); column <= lastColumn; column++) {
        for (let row = firstRow; row <= lastRow; row++) {
          const cell = cells.get(column * ROW_COUNT + row);
          if (!cell) continue;
          for (let index = 0; index < cell.length; index++) {
            const point = cell[index];
            const deltaX = point.x - x;
            const deltaY = point.y - y;
            if (deltaX * deltaX + deltaY * deltaY <= squaredRadius) points.push(point);
          }
        }
      }
      return points;
    },
  };
}
