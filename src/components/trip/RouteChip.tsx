import { readableColor } from 'color2k';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { RouteLine } from '@/domain/dataset/types';
import { radii, spacing } from '@/theme/metrics';

interface RouteChipProps {
  route: RouteLine;
  style?: StyleProp<ViewStyle>;
}

/** The route's code on its colour. */
export function RouteChip({ route, style }: RouteChipProps): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: route.color }, style]}>
      <AppText variant="label" isTabular style={{ color: readableColor(route.color) }}>
        {route.code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 30,
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radii.chip,
  },
});
