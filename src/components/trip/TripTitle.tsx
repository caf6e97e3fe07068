import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { PlaceRef } from '@/domain/places/types';
import type { Endpoint } from '@/domain/planner/types';
import { useTranslate } from '@/hooks/useTranslate';
import { formatPlaceLabel } from '@/i18n/describePlace';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/metrics';

import { EndpointMarker } from './EndpointMarker';

function EndpointLine({ endpoint, label }: { endpoint: Endpoint; label: string }): ReactElement {
  return (
    <View style={layoutStyles.tightRow}>
      <EndpointMarker endpoint={endpoint} size={8} />
      <AppText
        variant={endpoint === 'to' ? 'label' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={layoutStyles.fill}
      >
        {label}
      </AppText>
    </View>
  );
}

/** Names the trip in the bar over the map. */
export function TripTitle({ from, to }: { from: PlaceRef; to: PlaceRef }): ReactElement {
  const t = useTranslate();
  const labels = { from: formatPlaceLabel(t, from), to: formatPlaceLabel(t, to) };
  return (
    <Card
      accessible
      role="heading"
      accessibilityLabel={t('trip.endpoints', labels)}
      variant="floating"
      style={styles.pill}
    >
      <EndpointLine endpoint="from" label={labels.from} />
      <EndpointLine endpoint="to" label={labels.to} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
});
