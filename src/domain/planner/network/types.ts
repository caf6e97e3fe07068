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
}

/** A sample point of a track, assigned to the stop that it lies at. */
export interface PatternStop extends TrackPoint {
  stopIndex: number;
  patternIndex: number;
}

/** A track with its sample points: the unit that the search scans. */
export interface Pattern {
  route: RouteLine;
  track: Track;
  /** In driving order. */
  stops: PatternStop[];
}

/** A sample location shared by the routes on one street. Riders never see it. */
export interface Stop extends PlanarPoint {
  patternStops: PatternStop[];
}
