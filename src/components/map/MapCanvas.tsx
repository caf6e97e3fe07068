import { transparentize } from 'color2k';
import { useId, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { fitCamera, type CameraTarget, type Viewport } from '@/domain/map/camera';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useScheme } from '@/hooks/useTheme';
import type { MapCamera, MapViewProps } from '@/services/map/types';
import { mapColorsByScheme } from '@/theme/mapColors';
import { radii, spacing } from '@/theme/metrics';

const TRANSITION_MS = 600;

/**
 * Returns a new camera only when the fitted position changes or `isPaused` ends, so that a render
 * with equal values never undoes the user's pan.
 */
function useMapCamera(target: CameraTarget, viewport: Viewport, isPaused: boolean): MapCamera {
  const transitionMs = useReducedMotion() ? 0 : TRANSITION_MS;
  const { center, zoom } = fitCamera(target, viewport);
  const [lat, lng] = center;
  const activeCamera = useMemo<MapCamera | null>(
    () => (isPaused ? null : { center: [lat, lng], zoom, transitionMs }),
    [isPaused, lat, lng, zoom, transitionMs],
  );

  const [lastCamera, setLastCamera] = useState(activeCamera ?? { center, zoom, transitionMs });
  if (activeCamera && activeCamera !== lastCamera) setLastCamera(activeCamera);
  return activeCamera ?? lastCamera;
}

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

interface MapCanvasProps extends Pick<
  MapViewProps,
  'overlays' | 'onCameraChange' | 'onPress' | 'onLongPress'
> {
  accessibilityLabel: string;
  target: CameraTarget;
  /** The part of the map that other views cover. */
  padding: EdgeInsets;
  /** While true, the camera ignores changes of `target` and `padding`. */
  isCameraPaused?: boolean;
}

/** Fills its parent with the base map, `overlays` and the attribution. */
export function MapCanvas({
  accessibilityLabel,
  target,
  padding,
  isCameraPaused = false,
  ...mapViewProps
}: MapCanvasProps): ReactElement {
  const { MapView } = useServices();
  const scheme = useScheme();
  const baseMap = useAppStore('baseMap', (state) => state.baseMap);
  const [{ width, height }, setSize] = useState(useSafeAreaFrame());
  const camera = useMapCamera(target, { width, height, padding }, isCameraPaused);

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
        {baseMap && (
          <MapView
            {...mapViewProps}
            scheme={scheme}
            baseMap={baseMap}
            camera={camera}
            bottomInset={padding.bottom}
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
