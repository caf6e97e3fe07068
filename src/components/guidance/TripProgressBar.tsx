import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Leg } from '@/domain/planner/types';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import type { Colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

const THUMB_SIZE = 16;

interface TripProgressBarProps {
  legs: Leg[];
  completedFraction: number;
  accessibilityLabel: string;
}

function getLegColor(leg: Leg, colors: Colors): string {
  switch (leg.kind) {
    case 'feeder':
      return colors.secondaryText;
    case 'walk':
      return colors.outline;
    case 'ride':
      return leg.route.color;
  }
}

/** The trip to scale, with each ride in its route's colour and the travelled part faded. */
export function TripProgressBar({
  legs,
  completedFraction,
  accessibilityLabel,
}: TripProgressBarProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const percent = completedFraction * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      {legs.map((leg, legIndex) => {
        const backgroundColor = getLegColor(leg, colors);
        return (
          <View key={legIndex} style={[styles.leg, { flex: leg.distanceM, backgroundColor }]} />
        );
      })}
      <View style={[styles.completed, { width: `${percent}%` }]} />
      <View style={[styles.thumb, { left: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    height: THUMB_SIZE,
    marginHorizontal: spacing.xs,
  },
  leg: { height: 6, borderRadius: radii.pill },
  completed: { position: 'absolute', height: '100%', opacity: 0.7, backgroundColor: colors.card },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
}));
