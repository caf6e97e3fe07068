import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { useColors } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme/metrics';

const RAIL_WIDTH = 16;

export function TimelineRow({
  rail,
  children,
}: {
  rail: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.rail}>{rail}</View>
      <View style={layoutStyles.fill}>{children}</View>
    </View>
  );
}

/** A dotted line. */
export function WalkRail(): ReactElement {
  const stroke = useColors().outline;
  return (
    <View style={styles.walkRail}>
      <Svg width="100%" height="100%">
        <Line
          x1="50%"
          x2="50%"
          y1={3}
          y2="100%"
          stroke={stroke}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
      </Svg>
    </View>
  );
}

/** A bar in the route's colour, with a disc at the boarding and the alighting end. */
export function RideRail({ color }: { color: string }): ReactElement {
  const discStyle = [styles.disc, { backgroundColor: useColors().card }];
  return (
    <View style={[styles.rideRail, { backgroundColor: color }]}>
      <View style={discStyle} />
      <View style={discStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md + 2 },
  rail: { width: RAIL_WIDTH, alignItems: 'center', justifyContent: 'center' },
  walkRail: { position: 'absolute', top: 4, bottom: 2, width: RAIL_WIDTH },
  rideRail: { flex: 1, justifyContent: 'space-between', padding: 4, borderRadius: radii.pill },
  disc: { width: 8, height: 8, marginVertical: 2, borderRadius: radii.pill },
});
