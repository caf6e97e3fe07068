import type { RouteLine } from '@/domain/dataset/types';
import type { LatLng } from '@/domain/geo/coordinates';
import type { PlanarPoint } from '@/domain/geo/projection';

export interface TrackPoint extends PlanarPoint {
  /** Whole metres from the start of the track. */
  offsetM: number;
  /** The point lies between the vertex at this index and the next one. */
  segmentIndex: number;
}

/** A route's path in one direction of travel. A bidirectional route has two. */
export interface Track {
  path: LatLng[];
  /** `path`, projected. */
  vertices: TrackPoint[];
  lengthM: number;
  isLoop: boolean;
  /** Indexed into `path`, like `streets`. */
  terminals: RouteLine['terminals'];
  streets: RouteLine['streets'];
  /** The terminals at which jeeps wait to fill before they leave along the track. */
  stands: TrackPoint[];
}

/** A sample point of a track, assigned to the stop that it lies at. */
export interface PatternStop extends TrackPoint {
  stopIndex: number;
  patternIndex: number;
  cellIndex: number;
  /** What boarding here adds to the search cost. It is zero except at and around a stand. */
  boardingCost: number;
}

/** A track with its sample points: the unit that the search scans. */
export interface Pattern {
  patternIndex: number;
  route: RouteLine;
  track: Track;
  /** In driving order. */
  stops: PatternStop[];
  cellIndexes: number[];
}

/** A sample location shared by the routes on one street. Riders never see it. */
export interface Stop extends PlanarPoint {
  cellIndex: number;
  patternStops: PatternStop[];
}

/** The centre of a grid square that holds stops. The search keeps its lower bounds by cell. */
export interface Cell extends PlanarPoint {
  /** This cell, then those around it. Together they hold every stop within a transfer walk. */
  neighborIndexes: number[];
}
