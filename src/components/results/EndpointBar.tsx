import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SwapButton, useEndpointField } from '@/components/plan/TripForm';
import { EndpointMarker } from '@/components/trip/EndpointMarker';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import type { Endpoint } from '@/domain/planner/types';
import { radii, spacing } from '@/theme/metrics';

function EndpointButton({ endpoint }: { endpoint: Endpoint }): ReactElement {
  const { value, touchableProps } = useEndpointField(endpoint);
  return (
    <Touchable {...touchableProps} style={[layoutStyles.tightRow, layoutStyles.fill]}>
      <EndpointMarker endpoint={endpoint} size={10} />
      <AppText
        variant="compactLabel"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={layoutStyles.fill}
      >
        {value}
      </AppText>
    </Touchable>
  );
}

/** Edits or reverses the trip from the bar over the map. */
export function EndpointBar(): ReactElement {
  return (
    <Card variant="floating" style={styles.bar}>
      <EndpointButton endpoint="from" />
      <SwapButton icon="swap-horizontal" color="accent" />
      <EndpointButton endpoint="to" />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
  },
});
