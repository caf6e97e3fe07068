import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useCurrentLocation } from '@/components/location/useCurrentLocation';
import { EndpointMarker } from '@/components/trip/EndpointMarker';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { Endpoint } from '@/domain/planner/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

export const RAIL_WIDTH = 44;

export function EndpointField({ endpoint }: { endpoint: Endpoint }): ReactElement {
  const t = useTranslate();
  const colors = useColors();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const place = useAppStore('placeSelection', (state) => state[endpoint]);
  const { isLocating } = useCurrentLocation(endpoint);

  const name = t(`plan.field.${endpoint}`);
  const value = isLocating
    ? t('plan.locating')
    : (place?.label ?? t(`plan.placeholder.${endpoint}`));

  return (
    <Touchable
      accessibilityLabel={`${name}: ${value}`}
      aria-busy={isLocating}
      onPress={() => navigation.navigate('PlaceSearch', { target: endpoint })}
      style={styles.field}
    >
      <View style={styles.rail}>
        <View style={[styles.line, endpoint === 'to' && styles.visibleLine]} />
        <EndpointMarker endpoint={endpoint} />
        <View style={[styles.line, endpoint === 'from' && styles.visibleLine]} />
      </View>
      <View style={styles.text}>
        <AppText variant="badge" color="secondaryText">
          {name}
        </AppText>
        <AppText color={place && !isLocating ? 'text' : 'secondaryText'} numberOfLines={2}>
          {value}
        </AppText>
      </View>
      {isLocating && <ActivityIndicator color={colors.accent} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { flexDirection: 'row' },
  rail: { width: RAIL_WIDTH, alignItems: 'center', gap: 4, marginVertical: -1 },
  line: { flex: 1, width: 2 },
  visibleLine: { backgroundColor: colors.outline },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
