import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, type EdgeInsets } from 'react-native-safe-area-context';

import type { CameraTarget } from '@/domain/map/camera';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useScheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/services/map/types';
import { mapColorsByScheme } from '@/theme/mapColors';

import { MapAttribution } from './MapAttribution';
import { StatusBarScrim } from './StatusBarScrim';
import { useMapCamera } from './useMapCamera';

interface MapCanvasProps extends Pick<MapViewProps, 'overlays' | 'onCameraChange'> {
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
