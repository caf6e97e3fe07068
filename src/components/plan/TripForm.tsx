import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { useCurrentLocation } from '@/components/location/useCurrentLocation';
import { EndpointMarker } from '@/components/trip/EndpointMarker';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import type { PlaceRef } from '@/domain/places/types';
import type { Endpoint } from '@/domain/planner/types';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { useEndpointError, useTripSearch } from '@/hooks/useTripSearch';
import { radii, spacing } from '@/theme/metrics';

const RAIL_WIDTH = 44;

function EndpointField({ endpoint }: { endpoint: Endpoint }): ReactElement {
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

/** The From and To fields with their swap button. */
export function EndpointCard(): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { playHaptic } = useServices();
  const isEmpty = useAppStore('placeSelection', (state) => !state.from && !state.to);
  const swapEndpoints = useAppStore('placeSelection', (state) => state.swapEndpoints);

  return (
    <Card style={[layoutStyles.row, styles.card]}>
      <View style={layoutStyles.fill}>
        <EndpointField endpoint="from" />
        <Divider inset={RAIL_WIDTH} />
        <EndpointField endpoint="to" />
      </View>
      <IconButton
        icon="swap-vertical"
        variant="inset"
        iconSize={20}
        accessibilityLabel={t('plan.swap')}
        isDisabled={isEmpty}
        onPress={() => {
          playHaptic('selection');
          swapEndpoints();
        }}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.banner,
  },
  field: { flexDirection: 'row' },
  rail: { width: RAIL_WIDTH, alignItems: 'center', gap: 4, marginVertical: -1 },
  line: { flex: 1, width: 2 },
  visibleLine: { backgroundColor: colors.outline },
  text: { flex: 1, paddingVertical: spacing.sm },
}));

/** Explains why the selected From and To cannot be searched. */
export function EndpointErrorNotice(): ReactElement | null {
  const t = useTranslate();
  const error = useEndpointError();
  const selection = useAppStore('placeSelection', (state) => state);

  if (!error) return null;
  if (error.kind === 'tooClose') {
    return <Notice tone="warning" icon="alert-circle" title={t('plan.tooClose')} />;
  }
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={t('common.outsideArea')}
      message={t('plan.outsideArea', { place: selection[error.endpoint]?.label ?? '' })}
    />
  );
}

/** Returns null while a location request is about to replace the endpoint's place. */
function useSettledPlace(endpoint: Endpoint): PlaceRef | null {
  const place = useAppStore('placeSelection', (state) => state[endpoint]);
  return useCurrentLocation(endpoint).isLocating ? null : place;
}

export function SearchButton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const t = useTranslate();
  const searchTrips = useTripSearch();
  const from = useSettledPlace('from');
  const to = useSettledPlace('to');
  return (
    <Button
      icon="search"
      label={t('plan.search')}
      isDisabled={!from || !to}
      onPress={() => from && to && searchTrips(from, to)}
      style={style}
    />
  );
}
