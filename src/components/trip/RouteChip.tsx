import { readableColor } from 'color2k';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { RouteLine } from '@/domain/dataset/types';
import { useColors } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme/metrics';

interface RouteChipProps {
  route: RouteLine;
  /** Adds a snowflake when the route has modernised vehicles. */
  showsAircon?: boolean;
}

/** The route's code on its colour. */
export function RouteChip({ route, showsAircon = false }: RouteChipProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.chip}>
      <View style={[styles.code, { backgroundColor: route.color }]}>
        <AppText variant="label" isTabular style={{ color: readableColor(route.color) }}>
          {route.code}
        </AppText>
      </View>
      {showsAircon && route.vehicleKinds.includes('modern') && (
        <View style={[styles.snowflake, { backgroundColor: colors.airconTint }]}>
          <Icon name="snow" size={13} color="aircon" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', borderRadius: radii.chip, overflow: 'hidden' },
  code: { alignItems: 'center', minWidth: 30, paddingHorizontal: spacing.xs, paddingVertical: 3 },
  snowflake: { justifyContent: 'center', paddingHorizontal: 4 },
});
