import { transparentize } from 'color2k';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useScheme } from '@/hooks/useTheme';
import { mapColorsByScheme } from '@/theme/mapColors';
import { radii, spacing } from '@/theme/metrics';

/** The credit that the ODbL requires on the map. Mapbox's own is at the bottom left. */
export function MapAttribution({ bottomInset }: { bottomInset: number }): ReactElement {
  const backgroundColor = transparentize(mapColorsByScheme[useScheme()].labelHalo, 0.15);
  return (
    <View style={[styles.plate, { bottom: bottomInset + spacing.xs, backgroundColor }]}>
      <AppText
        variant="secondary"
        color="secondaryText"
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        © OpenStreetMap
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    position: 'absolute',
    right: spacing.md,
    paddingHorizontal: 5,
    borderRadius: radii.chip,
    pointerEvents: 'none',
  },
  text: { fontSize: 10, lineHeight: 15 },
});
