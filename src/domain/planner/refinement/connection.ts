import type { LatLng } from '@/domain/geo/coordinates';
import { measurePlanarDistanceM, type PlanarPoint, type Projection } from '@/domain/geo/projection';
import type { Walk } from '@/domain/walking/walkModel';

import { SAMPLE_SPACING_M } from '../network/sampleTrack';
import { projectOntoTrack } from '../network/trackGeometry';
import type { TrackPoint } from '../network/types';
import { createRide, type Ride } from '../ride';

/** A street vertex this close to a route's path is on the route's street. */
const ROADSIDE_DISTANCE_M = 25;
const CLOSEST_APPROACH_ITERATIONS = 3;

/** The rides on either side of one walk. Null stands for the trip's origin or destination. */
export interface Connection {
  before: Ride | null;
  after: Ride | null;
}

function projectNear(ride: Ride, anchor: TrackPoint, target: PlanarPoint): TrackPoint {
  return projectOntoTrack(ride.pattern.track, target, anchor, SAMPLE_SPACING_M);
}

function moveAlighting(ride: Ride, target: PlanarPoint): Ride {
  return createRide(ride.pattern, ride.board, projectNear(ride, ride.alight, target));
}

function moveBoarding(ride: Ride, target: PlanarPoint): Ride {
  return createRide(ride.pattern, projectNear(ride, ride.board, target), ride.alight);
}

/** Slides the alighting and the boarding along their tracks to the points nearest `target`. */
export function moveToward({ before, after }: Connection, target: PlanarPoint): Connection {
  return {
    before: before && moveAlighting(before, target),
    after: after && moveBoarding(after, target),
  };
}

/** Slides a transfer to where its two tracks come closest, by projecting each onto the other. */
export function moveToClosestApproach(before: Ride, after: Ride): Connection {
  const connection = { before, after };
  for (let iteration = 0; iteration < CLOSEST_APPROACH_ITERATIONS; iteration++) {
    const { board } = connection.after;
    connection.before = moveAlighting(connection.before, board);
    connection.after = moveBoarding(connection.after, connection.before.alight);
    if (connection.after.board === board) break;
  }
  return connection;
}

/** Follows `path` from `anchor` and returns the point where it leaves the ride's street. */
function findTurnOff(
  ride: Ride,
  anchor: TrackPoint,
  path: LatLng[],
  projection: Projection,
): TrackPoint {
  let turnOff = anchor;
  for (let index = 1; index < path.length; index++) {
    const vertex = projection.project(path[index]);
    const trackPoint = projectNear(ride, turnOff, vertex);
    if (measurePlanarDistanceM(vertex, trackPoint) > ROADSIDE_DISTANCE_M) break;
    turnOff = trackPoint;
  }
  return turnOff;
}

/** Removes the parts of a street walk that run alongside the ride before or after it. */
export function trimRoadsideWalk(
  { before, after }: Connection,
  walk: Walk,
  projection: Projection,
): Connection {
  const reversedPath = [...walk.geometry].reverse();
  return {
    before:
      before &&
      createRide(
        before.pattern,
        before.board,
        findTurnOff(before, before.alight, walk.geometry, projection),
      ),
    after:
      after &&
      createRide(
        after.pattern,
        findTurnOff(after, after.board, reversedPath, projection),
        after.alight,
      ),
  };
}
