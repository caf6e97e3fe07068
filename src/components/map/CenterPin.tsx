import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors, useScheme } from '@/hooks/useTheme';
import { mapColorsByScheme } from '@/theme/mapColors';
import { radii } from '@/theme/metrics';
import { pinShape } from '@/theme/pinShape';

const PIN_SCALE = 1.3;
const PIN_WIDTH = pinShape.width * PIN_SCALE;
const PIN_HEIGHT = pinShape.height * PIN_SCALE;
const LIFT_HEIGHT = 14;
const LIFT_SPRING = { duration: 250, dampingRatio: 0.7 };
const DOT_SIZE = 8;

interface CenterPinProps {
  isLifted: boolean;
  isDisabled: boolean;
}

/** A pin whose tip is at the centre of its parent. A dot stays there while the pin is lifted. */
export function CenterPin({ isLifted, isDisabled }: CenterPinProps): ReactElement {
  const colors = useColors();
  const { markerRing, lineCasing } = mapColorsByScheme[useScheme()];
  const { width, height, outlinePath, outlineWidth, hole } = pinShape;
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(isLifted ? -LIFT_HEIGHT : 0, LIFT_SPRING) }],
  }));

  return (
    <View aria-hidden style={styles.anchor}>
      <View style={[styles.dot, { backgroundColor: colors.text, borderColor: lineCasing }]} />
      <Animated.View style={[styles.pin, liftStyle]}>
        <Svg width={PIN_WIDTH} height={PIN_HEIGHT} viewBox={`0 0 ${width} ${height}`}>
          <Path
            d={outlinePath}
            fill={isDisabled ? colors.secondaryText : colors.brand}
            stroke={markerRing}
            strokeWidth={outlineWidth}
          />
          <Circle cx={hole.x} cy={hole.y} r={hole.radius} fill={markerRing} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  pin: { position: 'absolute', top: -PIN_HEIGHT, left: -PIN_WIDTH / 2 },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
});
