import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { PlaceRef } from '@/domain/places/types';
import { useTranslate } from '@/hooks/useTranslate';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/metrics';

/** Names the trip in the bar over the map. */
export function TripTitle({ from, to }: { from: PlaceRef; to: PlaceRef }): ReactElement {
  const t = useTranslate();
  return (
    <Card
      accessible
      role="heading"
      accessibilityLabel={t('trip.endpoints', { from: from.label, to: to.label })}
      variant="floating"
      style={styles.pill}
    >
      <AppText variant="badge" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {`${t('plan.field.from')} ${from.label}`}
      </AppText>
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {`${t('plan.field.to')} ${to.label}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sheetGutter,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
});
