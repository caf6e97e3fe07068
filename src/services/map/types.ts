import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, Ref } from 'react';

import type { LatLng } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { BaseSourceId } from '@/domain/map/baseFeatures';
import type { CameraPosition } from '@/domain/map/camera';
import type { MapPress } from '@/domain/map/mapPress';
import type { ColorScheme } from '@/theme/colors';

/** The URL of each base source's GeoJSON. A source without a URL is drawn empty. */
export type BaseMap = Partial<Record<BaseSourceId, string>>;

/** Stores GeoJSON text where the renderer can load it, and returns a URL that is new each time. */
export type WriteMapSource = (chunks: Iterable<string>) => IncrementalTask<string>;

type OverlayLayerKey = 'id' | 'type' | 'filter' | 'layout' | 'paint';

export type LineLayer = Pick<LineLayerSpecification, OverlayLayerKey>;
export type CircleLayer = Pick<CircleLayerSpecification, OverlayLayerKey>;
export type SymbolLayer = Pick<SymbolLayerSpecification, OverlayLayerKey>;
export type OverlayLayer = LineLayer | CircleLayer | SymbolLayer;

/** A GeoJSON source over the base map, with the layers that draw it. */
export interface MapOverlay {
  id: string;
  /** Sent to the renderer only when its identity changes. */
  data: FeatureCollection;
  layers: OverlayLayer[];
  isBelowBaseLabels?: boolean;
}

export interface MapCamera extends CameraPosition {
  transitionMs: number;
}

export interface CameraChange extends CameraPosition {
  isGesture: boolean;
}

export interface MapViewHandle {
  /** Resolves with the data URI of what the map shows. */
  takeSnapshot: () => Promise<string | undefined>;
}

export interface MapViewProps {
  scheme: ColorScheme;
  baseMap: BaseMap;
  /** While false, the map uses the local style and requests nothing. */
  allowsTiles: boolean;
  /** False under another screen and in the background, where a native map does not render. */
  isVisible: boolean;
  /** From bottom to top. The list of ids must not change while the map is mounted. */
  overlays: MapOverlay[];
  /** The camera moves when this object's identity changes. */
  camera: MapCamera;
  /** The height at the bottom of the map that other views cover, in dp. */
  bottomInset: number;
  /** Called on every frame in which the camera moves. */
  onCameraChange?: (change: CameraChange) => void;
  /** Called when the map is first fully drawn. */
  onLoad?: () => void;
  onPress?: (press: MapPress) => void;
  onLongPress?: (point: LatLng) => void;
  ref?: Ref<MapViewHandle>;
}

export type MapViewComponent = ComponentType<MapViewProps>;
