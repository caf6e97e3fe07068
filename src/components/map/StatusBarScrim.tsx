import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useScheme } from '@/hooks/useTheme';
import { mapColorsByScheme } from '@/theme/mapColors';
import { spacing } from '@/theme/metrics';

/** Fades the top of the map, so that its labels and lines do not cross the status bar's text. */
export function StatusBarScrim(): ReactElement {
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

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
