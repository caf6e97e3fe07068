import { transparentize } from 'color2k';
import { useDeferredValue, useId, useRef, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import type { CameraTarget } from '@/domain/map/camera';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useScheme } from '@/hooks/useTheme';
import type { MapViewHandle, MapViewProps } from '@/services/map/types';
import { mapColorsByScheme } from '@/theme/mapColors';
import { radii, spacing } from '@/theme/metrics';

import { useMapCamera, usePanMemory } from './useMapCamera';
import { useMapLifecycle, useMapSnapshot } from './useMapLifecycle';

/** Fades the top of the map, so that its labels and lines do not cross the status bar's text. */
function StatusBarScrim(): ReactElement {
  const gradientId = useId();
  const height = useSafeAreaInsets().top + spacing.section;
  const { land } = mapColorsByScheme[useScheme()];
  return (
    <View aria-hidden style={[styles.scrim, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={land} stopOpacity={0.95} />
            <Stop offset={0.5} stopColor={land} stopOpacity={0.75} />
            <Stop offset={1} stopColor={land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The credit that the ODbL requires on the map. Mapbox's own is at the bottom left. */
function MapAttribution({ bottomInset }: { bottomInset: number }): ReactElement {
  const backgroundColor = transparentize(mapColorsByScheme[useScheme()].labelHalo, 0.15);
  return (
    <View style={[styles.attribution, { bottom: bottomInset + spacing.xs, backgroundColor }]}>
      <AppText variant="mapCredit" color="secondaryText" maxFontSizeMultiplier={1.2}>
        © OpenStreetMap
      </AppText>
    </View>
  );
}

/** On a small map, the destination's pin rises this far beyond the camera's margin, in dp. */
export const PIN_CLEARANCE = 16;

interface MapCanvasProps extends Pick<
  MapViewProps,
  'overlays' | 'onCameraChange' | 'onPress' | 'onLongPress'
> {
  accessibilityLabel: string;
  target: CameraTarget;
  /** The part of the map that other views cover. */
  padding: EdgeInsets;
  /** How far inside `padding` the camera keeps `target`, to clear buttons and show tall markers. */
  clearance?: { top?: number; bottom?: number };
  /** While true, the camera ignores changes of `target` and `padding`. */
  isCameraPaused?: boolean;
  /** Tile requests would then tell Mapbox where the rider is. */
  followsRider?: boolean;
  /** While true, the map does not mount. */
  isScreenLoading?: boolean;
}

/** Fills its parent with the base map, `overlays` and the attribution. */
export function MapCanvas({
  accessibilityLabel,
  target,
  padding,
  clearance: { top = 0, bottom = 0 } = {},
  isCameraPaused = false,
  followsRider = false,
  isScreenLoading = false,
  onCameraChange,
  ...mapViewProps
}: MapCanvasProps): ReactElement {
  const { MapView } = useServices();
  const scheme = useScheme();
  const baseMap = useAppStore('baseMap', (state) => state.baseMap);
  const [{ width, height }, setSize] = useState(useSafeAreaFrame());
  const hasMapPack = useAppStore('dataset', (state) => state.mapPackInfo !== null);
  const prefersLocalStyle = !useIsOnline() || followsRider;

  const mapRef = useRef<MapViewHandle>(null);
  const { status, isVisible } = useMapLifecycle();
  const isMounted = status !== 'released';
  // The rider waits for the rest of the screen, so the map mounts in a second render.
  const isScreenRendered = useDeferredValue(!isScreenLoading, false);
  const [snapshotUri, clearSnapshot] = useMapSnapshot(mapRef, status);

  const cameraPadding = { ...padding, top: padding.top + top, bottom: padding.bottom + bottom };
  // iOS drops a camera move that is sent to a hidden map.
  const fittedCamera = useMapCamera(
    target,
    { width, height, padding: cameraPadding },
    { isPaused: isCameraPaused, isDeferred: isMounted && !isVisible },
  );
  const [camera, recordCameraChange] = usePanMemory(fittedCamera, isMounted, onCameraChange);

  function measureSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures zero; its last visible size still applies.
    if (layout.height > 0) setSize(layout);
  }

  return (
    <View
      onLayout={measureSize}
      style={[StyleSheet.absoluteFill, { backgroundColor: mapColorsByScheme[scheme].land }]}
    >
      <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill}>
        {baseMap && isMounted && isScreenRendered && (
          <MapView
            {...mapViewProps}
            ref={mapRef}
            scheme={scheme}
            baseMap={baseMap}
            allowsTiles={!(hasMapPack && prefersLocalStyle)}
            isVisible={isVisible}
            camera={camera}
            bottomInset={padding.bottom}
            onCameraChange={recordCameraChange}
            onLoad={clearSnapshot}
          />
        )}
        {snapshotUri && (
          <Image
            testID="map-snapshot"
            source={{ uri: snapshotUri }}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <StatusBarScrim />
      <MapAttribution bottomInset={padding.bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
  attribution: {
    position: 'absolute',
    right: spacing.md,
    paddingHorizontal: 5,
    borderRadius: radii.chip,
    pointerEvents: 'none',
  },
});
