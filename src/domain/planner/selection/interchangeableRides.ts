import { computeFare } from '@/domain/fares/computeFare';
import { measurePlanarDistanceM, type PlanarPoint } from '@/domain/geo/projection';

import { MAX_STOP_WALK_M } from '../limits';
import { SAMPLE_SPACING_M } from '../network/buildTracks';
import { projectOntoTrack } from '../network/trackGeometry';
import type { PatternStop } from '../network/types';
import type { Query } from '../query';
import { canBoardAt, createRide, isRideAllowed, type Ride } from '../ride';

const MAX_BOARDING_GAP_M = 30;
const MAX_ALIGHTING_GAP_M = 100;
const MAX_FARE_DIFFERENCE = 1;
const MAX_LENGTH_DIFFERENCE_M = 1000;

/** A track has a sample this near any point that it passes within `MAX_BOARDING_GAP_M`. */
const SAMPLE_RADIUS_M = 130;

const HEADING_BASELINE_M = 20;
const MIN_HEADING_COSINE = Math.cos(Math.PI / 4);

interface NearbySample {
  sample: PatternStop;
  gapM: number;
}

/** Between two samples of one pass, a track turns one corner at most and does not double back. */
function isSamePass(first: PatternStop, second: PatternStop): boolean {
  return (
    Math.abs(first.offsetM - second.offsetM) <= Math.SQRT2 * measurePlanarDistanceM(first, second)
  );
}

/** Returns the nearest sample of each pass that a pattern makes by `center`, by pattern index. */
function findPasses({ index }: Query, center: PlanarPoint): NearbySample[][] {
  const passesByPattern: NearbySample[][] = [];
  index
    .findStopIndexes(center, SAMPLE_RADIUS_M)
    .map((stopIndex) => index.stops[stopIndex])
    .map((stop) => ({ stop, gapM: measurePlanarDistanceM(stop, center) }))
    .sort((a, b) => a.gapM - b.gapM)
    .forEach(({ stop, gapM }) => {
      stop.patternStops.forEach((sample) => {
        const passes = (passesByPattern[sample.patternIndex] ??= []);
        if (!passes.some((pass) => isSamePass(pass.sample, sample))) passes.push({ sample, gapM });
      });
    });
  return passesByPattern;
}

/** Returns the ride between samples that is most like `ride`, on each pattern near both its ends. */
function findSimilarRides(query: Query, ride: Ride): Ride<PatternStop>[] {
  const alightingsByPattern = findPasses(query, ride.alight);
  return findPasses(query, ride.board).flatMap((boardings, patternIndex) => {
    const pattern = query.index.patterns[patternIndex];
    const alightings = alightingsByPattern[patternIndex];
    if (!alightings || pattern.route === ride.pattern.route) return [];

    let best: { ride: Ride<PatternStop>; mismatchM: number } | undefined;
    boardings.forEach((board) =>
      alightings.forEach((alight) => {
        const other = createRide(pattern, board.sample, alight.sample);
        const differenceM = Math.abs(other.distanceM - ride.distanceM);
        const mismatchM = board.gapM + alight.gapM + differenceM / 2;
        if (differenceM <= MAX_LENGTH_DIFFERENCE_M && mismatchM < (best?.mismatchM ?? Infinity)) {
          best = { ride: other, mismatchM };
        }
      }),
    );
    return best?.ride ?? [];
  });
}

/** Returns the direction in which a vehicle leaves the boarding point, in radians. */
function measureHeading({ pattern: { track }, board }: Ride): number {
  const { vertices } = track;
  let index = board.segmentIndex + 1;
  while (measurePlanarDistanceM(board, vertices[index % vertices.length]) < HEADING_BASELINE_M) {
    index++;
  }
  const ahead = vertices[index % vertices.length];
  return Math.atan2(ahead.y - board.y, ahead.x - board.x);
}

/** Compares the fares of each vehicle kind that both routes offer. There must be one. */
function hasSimilarFare({ fareTable }: Query, ride: Ride, other: Ride): boolean {
  const otherRules = fareTable.getPricing(other.pattern.route).fareRules;
  const differences = fareTable.getPricing(ride.pattern.route).fareRules.flatMap((rule) => {
    const otherRule = otherRules.find(({ vehicleKind }) => vehicleKind === rule.vehicleKind);
    if (!otherRule) return [];
    const otherFare = computeFare(otherRule, other.distanceM, 'regular');
    return Math.abs(otherFare - computeFare(rule, ride.distanceM, 'regular'));
  });
  return differences.length > 0 && Math.max(...differences) <= MAX_FARE_DIFFERENCE;
}

/** Moves the ends of `similarRide` to the points of its track nearest to the ends of `ride`. */
function alignRide({ pattern, board, alight }: Ride, ride: Ride): Ride | null {
  const projectEnd = (sample: Ride['board'], end: PlanarPoint): Ride['board'] =>
    projectOntoTrack(pattern.track, end, sample, measurePlanarDistanceM(sample, end));
  const nearestBoard = projectEnd(board, ride.board);
  const alignedBoard = [nearestBoard, board].find((point) => canBoardAt(pattern.track, point));
  return alignedBoard && measurePlanarDistanceM(alignedBoard, ride.board) <= MAX_BOARDING_GAP_M
    ? createRide(pattern, alignedBoard, projectEnd(alight, ride.alight))
    : null;
}

function findSubstitutes(query: Query, ride: Ride, { alight }: Ride<PatternStop>): Ride[] {
  const { walkRouter } = query.index;
  const maxStopWalkM = MAX_ALIGHTING_GAP_M + 2 * SAMPLE_SPACING_M;
  return findSimilarRides(query, ride).flatMap((similarRide) => {
    const other = alignRide(similarRide, ride);
    if (!other) return [];
    const gapM = measurePlanarDistanceM(other.alight, ride.alight);
    const isInterchangeable =
      gapM <= MAX_ALIGHTING_GAP_M &&
      isRideAllowed(other.board, other.alight, other.distanceM) &&
      Math.cos(measureHeading(other) - measureHeading(ride)) >= MIN_HEADING_COSINE &&
      hasSimilarFare(query, ride, other) &&
      // A drop-off on another street may be across a river.
      (gapM <= MAX_BOARDING_GAP_M ||
        walkRouter.measureStopWalkM(
          alight.stopIndex,
          similarRide.alight.stopIndex,
          MAX_STOP_WALK_M,
        ) <= maxStopWalkM);
    return isInterchangeable ? other : [];
  });
}

/**
 * For each of `rides`, returns the rides on other routes that can replace it, in route order. No
 * route is listed twice. `stopRides` are `rides` before their refinement.
 */
export function findInterchangeableRides(
  query: Query,
  rides: Ride[],
  stopRides: Ride<PatternStop>[],
): Ride[][] {
  const excludedIds = query.avoidedRouteIds.concat(rides.map((ride) => ride.pattern.route.id));
  return rides.map((ride, index) =>
    findSubstitutes(query, ride, stopRides[index]).filter(({ pattern: { route } }) => {
      if (excludedIds.includes(route.id)) return false;
      excludedIds.push(route.id);
      return true;
    }),
  );
}
