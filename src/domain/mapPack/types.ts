import type { RoadClass } from '@/api/types.gen';
import type { AreaId, Landmark } from '@/domain/dataset/types';
import type { LatLng } from '@/domain/geo/coordinates';
import type { Projection } from '@/domain/geo/projection';

import type { SegmentGrid } from './segmentGrid';

export type { MapPack, RoadClass } from '@/api/types.gen';

export interface StreetLabel {
  name: string | null;
  roadClass: RoadClass;
  /** A farm track. */
  isTrack: boolean;
  /** Closed to the public, by its own access rule or by a gate. */
  isPrivate: boolean;
}

export interface Street extends Pick<StreetLabel, 'name' | 'roadClass'> {
  path: LatLng[];
}

export interface NearestStreet extends StreetLabel {
  distanceM: number;
}

/** An outer ring followed by its holes. */
export type PolygonRings = LatLng[][];

export interface Barangay {
  name: string;
  area: AreaId;
  outline: LatLng[];
}

/** The grounds of a campus, mall, hospital, market or park. */
export interface Compound {
  /** Inset, so that it excludes the streets around the compound. */
  outline: LatLng[];
  /** Points on the surrounding streets where an entrance is assumed. */
  gates: LatLng[];
}

/** The vertices of all streets, concatenated. Segment `i` joins vertices `i` and `i + 1`. */
export interface VertexTable {
  lats: Float64Array;
  lngs: Float64Array;
  /** Distance from the first vertex of the street. */
  offsetsM: Float64Array;
  /** The edge of the segment that starts at the vertex. */
  edgeIndexes: Int32Array;
}

/** An edge is the part of a street between two consecutive nodes. */
export interface EdgeTable {
  streetIndexes: Int32Array;
  startVertices: Int32Array;
  endVertices: Int32Array;
  startNodes: Int32Array;
  endNodes: Int32Array;
}

/** The geometry and topology of the streets, in typed arrays that add no work for the collector. */
export interface StreetNetwork {
  nodeCount: number;
  vertices: VertexTable;
  edges: EdgeTable;
  /** Edges on a bridge or in a tunnel. */
  gradeSeparatedEdges: Set<number>;
  /** Edges of the private streets. */
  privateEdges: Set<number>;
  projection: Projection;
  segmentGrid: SegmentGrid;
}

export interface StreetLayer {
  streetCount: number;
  /** Allocates the street on each call, so that the heap holds no object per vertex. */
  getStreet: (streetIndex: number) => Street;
  getStreetLabel: (streetIndex: number) => StreetLabel;
  findNearestStreet: (
    point: LatLng,
    maxDistanceM: number,
    isEligible?: (street: StreetLabel) => boolean,
  ) => NearestStreet | null;
  network: StreetNetwork;
}

/** A decoded map pack. */
export interface StreetMap extends StreetLayer {
  compounds: Compound[];
  places: Landmark[];
  barangays: Barangay[];
  waterPolygons: PolygonRings[];
  parkPolygons: PolygonRings[];
}
