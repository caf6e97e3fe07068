import type { RouteLine } from '@/domain/dataset/types';
import { measureTurnDeg } from '@/domain/geo/compass';
import type { LatLng } from '@/domain/geo/coordinates';
import { measureBearingDeg, measureDistanceM } from '@/domain/geo/distance';
import { createProjection, measurePlanarDistanceM } from '@/domain/geo/projection';

const MAX_PIECE_LENGTH_M = 40;
const MAX_MATCH_DISTANCE_M = 35;
const MAX_MATCH_ANGLE_DEG = 60;

/** A short, straight part of a path. */
export interface PathPiece {
  start: LatLng;
  end: LatLng;
  bearingDeg: number;
}

function splitPath(path: LatLng[]): PathPiece[] {
  return path.slice(1).flatMap((end, index) => {
    const start = path[index];
    const pieceCount = Math.ceil(measureDistanceM(start, end) / MAX_PIECE_LENGTH_M);
    const getPoint = (pieceIndex: number): LatLng => [
      start[0] + ((end[0] - start[0]) * pieceIndex) / pieceCount,
      start[1] + ((end[1] - start[1]) * pieceIndex) / pieceCount,
    ];
    const bearingDeg = measureBearingDeg(start, end);
    return Array.from({ length: pieceCount }, (_, pieceIndex) => ({
      start: getPoint(pieceIndex),
      end: getPoint(pieceIndex + 1),
      bearingDeg,
    }));
  });
}

/** Returns the pieces of `route` in each direction in which they are driven. */
export function listDrivenPieces({ path, direction }: RouteLine): PathPiece[] {
  return (direction === 'bidirectional' ? [path, path.toReversed()] : [path]).flatMap(splitPath);
}

/** Returns the pieces of `route` that `other` does not drive in the same direction. */
export function findUnsharedPieces(route: RouteLine, other: RouteLine): PathPiece[] {
  const { project } = createProjection(route.path[0]);
  const otherPieces = listDrivenPieces(other);
  const otherPositions = otherPieces.map((piece) => project(piece.start));
  return listDrivenPieces(route).filter(({ start, bearingDeg }) => {
    const position = project(start);
    return !otherPieces.some(
      (piece, index) =>
        measurePlanarDistanceM(position, otherPositions[index]) <= MAX_MATCH_DISTANCE_M &&
        Math.abs(measureTurnDeg(bearingDeg, piece.bearingDeg)) <= MAX_MATCH_ANGLE_DEG,
    );
  });
}

/** Checks whether `after` is much closer to `before` driven backward than to `before` itself. */
export function isPathReversed(before: RouteLine, after: RouteLine): boolean {
  const backward = { ...before, path: before.path.toReversed() };
  return 2 * findUnsharedPieces(after, backward).length < findUnsharedPieces(after, before).length;
}
