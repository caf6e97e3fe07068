import { appendValue } from '@/domain/collections';
import type { PlanarPoint } from '@/domain/geo/projection';

const CELL_SIZE_M = 128;
/** Rows beyond this count share cells, which costs time but never a wrong result. */
const ROW_COUNT = 32_768;
const VALUES_PER_SEGMENT = 4;
/** A longer segment is corrupt data, and would fill a vast number of grid cells. */
const MAX_SEGMENT_LENGTH_M = 20_000;

/** The point of a segment that is nearest to a query point. */
export interface SegmentMatch {
  segmentIndex: number;
  /** 0 at the segment's start and 1 at its end. */
  fraction: number;
  distanceM: number;
}

/**
 * A spatial hash of line segments, whose build can be interrupted after any path. Flatbush's
 * cannot: over a map pack's 78,000 segments without a JIT, its `finish()` blocks start-up for
 * 170 ms, or fourteen slices, and its whole build takes about 1.8 times as long as this one.
 */
export class SegmentGrid {
  private readonly cells = new Map<number, number[]>();
  /** Start x, start y, delta x and delta y of each segment. */
  private readonly coordinates: Float32Array;

  /** Segment indexes must be below `capacity`. */
  constructor(capacity: number) {
    this.coordinates = new Float32Array(capacity * VALUES_PER_SEGMENT);
  }

  /** Adds the segments between consecutive `points`, with indexes from `firstSegmentIndex`. */
  addPath(firstSegmentIndex: number, points: PlanarPoint[]): void {
    const { cells, coordinates } = this;
    let startColumn = Math.floor(points[0].x / CELL_SIZE_M);
    let startRow = Math.floor(points[0].y / CELL_SIZE_M);
    for (let index = 1; index < points.length; index++) {
      const { x: startX, y: startY } = points[index - 1];
      const { x, y } = points[index];
      const segmentIndex = firstSegmentIndex + index - 1;
      const deltaX = x - startX;
      const deltaY = y - startY;
      if (deltaX * deltaX + deltaY * deltaY > MAX_SEGMENT_LENGTH_M * MAX_SEGMENT_LENGTH_M) {
        throw new Error(
          `Map pack segment ${segmentIndex} is ${Math.round(Math.hypot(deltaX, deltaY))} m long; the limit is ${MAX_SEGMENT_LENGTH_M} m`,
        );
      }
      const offset = segmentIndex * VALUES_PER_SEGMENT;
      coordinates[offset] = startX;
      coordinates[offset + 1] = startY;
      coordinates[offset + 2] = deltaX;
      coordinates[offset + 3] = deltaY;

      // Written out, because `forEachCellKey` here makes decoding a map pack a quarter slower.
      const endColumn = Math.floor(x / CELL_SIZE_M);
      const endRow = Math.floor(y / CELL_SIZE_M);
      const firstColumn = startColumn < endColumn ? startColumn : endColumn;
      const lastColumn = startColumn < endColumn ? endColumn : startColumn;
      const firstRow = startRow < endRow ? startRow : endRow;
      const lastRow = startRow < endRow ? endRow : startRow;
      for (let column = firstColumn; column <= lastColumn; column++) {
        for (let row = firstRow; row <= lastRow; row++) {
          appendValue(cells, column * ROW_COUNT + row, segmentIndex);
        }
      }
      startColumn = endColumn;
      startRow = endRow;
    }
  }

  /** Returns matches in no particular order. A segment that spans cells may be repeated. */
  findSegmentsWithin({ x, y }: PlanarPoint, radiusM: number): SegmentMatch[] {
    const { cells, coordinates } = this;
    const matches: SegmentMatch[] = [];
    const southwest = { x: x - radiusM, y: y - radiusM };
    const northeast = { x: x + radiusM, y: y + radiusM };
    forEachCellKey(southwest, northeast, (key) => {
      cells.get(key)?.forEach((segmentIndex) => {
        const offset = segmentIndex * VALUES_PER_SEGMENT;
        const pointX = x - coordinates[offset];
        const pointY = y - coordinates[offset + 1];
        const deltaX = coordinates[offset + 2];
        const deltaY = coordinates[offset + 3];
        const ratio = (pointX * deltaX + pointY * deltaY) / (deltaX * deltaX + deltaY * deltaY);
        // The NaN of a zero-length segment fails both comparisons and becomes 0.
        const fraction = ratio >= 1 ? 1 : ratio > 0 ? ratio : 0;
        const gapX = pointX - fraction * deltaX;
        const gapY = pointY - fraction * deltaY;
        const squaredDistance = gapX * gapX + gapY * gapY;
        if (squaredDistance <= radiusM * radiusM) {
          matches.push({ segmentIndex, fraction, distanceM: Math.sqrt(squaredDistance) });
        }
      });
    });
    return matches;
  }

  /** Returns the number of segments that the line between `from` and `to` crosses. */
  countCrossings(from: PlanarPoint, to: PlanarPoint): number {
    const { cells, coordinates } = this;
    const lineX = to.x - from.x;
    const lineY = to.y - from.y;
    const crossedSegments = new Set<number>();
    forEachCellKey(from, to, (key) => {
      cells.get(key)?.forEach((segmentIndex) => {
        const offset = segmentIndex * VALUES_PER_SEGMENT;
        const startX = coordinates[offset] - from.x;
        const startY = coordinates[offset + 1] - from.y;
        const deltaX = coordinates[offset + 2];
        const deltaY = coordinates[offset + 3];
        const determinant = lineX * deltaY - lineY * deltaX;
        const lineFraction = (startX * deltaY - startY * deltaX) / determinant;
        const segmentFraction = (startX * lineY - startY * lineX) / determinant;
        if (lineFraction >= 0 && lineFraction <= 1 && segmentFraction >= 0 && segmentFraction < 1) {
          crossedSegments.add(segmentIndex);
        }
      });
    });
    return crossedSegments.size;
  }
}

/** Visits the cells of the rectangle that has `first` and `second` as opposite corners. */
function forEachCellKey(
  first: PlanarPoint,
  second: PlanarPoint,
  visitKey: (key: number) => void,
): void {
  const firstColumn = Math.floor(Math.min(first.x, second.x) / CELL_SIZE_M);
  const lastColumn = Math.max(first.x, second.x) / CELL_SIZE_M;
  const firstRow = Math.floor(Math.min(first.y, second.y) / CELL_SIZE_M);
  const lastRow = Math.max(first.y, second.y) / CELL_SIZE_M;
  for (let column = firstColumn; column <= lastColumn; column++) {
    for (let row = firstRow; row <= lastRow; row++) visitKey(column * ROW_COUNT + row);
  }
}
