import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { LocationProblem } from '@/components/location/LocationProblem';
import { useCurrentLocation } from '@/components/location/useCurrentLocation';
import { usePlaceResolver } from '@/components/saved/useSavedPlaces';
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
import type { EndpointError } from '@/domain/planner/validateEndpoints';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { useEndpointError, useTripSearch } from '@/hooks/useTripSearch';
import { radii, spacing } from '@/theme/metrics';

const RAIL_WIDTH = 44;

interface EndpointFieldState {
  /** The place's name, or the text that stands in for it. */
  value: string;
  isFilled: boolean;
  isLocating: boolean;
  touchableProps: ComponentProps<typeof Touchable>;
}

/** The content and behaviour of a From or To field, on Plan or on Results. */
export function useEndpointField(endpoint: Endpoint): EndpointFieldState {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const resolvePlace = usePlaceResolver();
  const place = useAppStore('placeSelection', (state) => state[endpoint]);
  const { isLocating } = useCurrentLocation(endpoint);

  const label = place ? resolvePlace(place).label : t(`plan.placeholder.${endpoint}`);
  const value = isLocating ? t('plan.locating') : label;
  return {
    value,
    isFilled: place !== null && !isLocating,
    isLocating,
    touchableProps: {
      accessibilityLabel: `${t(`plan.field.${endpoint}`)}: ${value}`,
      'aria-busy': isLocating,
      onPress: () => navigation.navigate('PlaceSearch', { target: endpoint }),
    },
  };
}

function EndpointField({ endpoint }: { endpoint: Endpoint }): ReactElement {
  const t = useTranslate();
  const colors = useColors();
  const styles = useStyles();
  const { value, isFilled, isLocating, touchableProps } = useEndpointField(endpoint);

  return (
    <Touchable {...touchableProps} style={styles.field}>
      <View style={styles.rail}>
        <View style={[styles.line, endpoint === 'to' && styles.visibleLine]} />
        <EndpointMarker endpoint={endpoint} />
        <View style={[styles.line, endpoint === 'from' && styles.visibleLine]} />
      </View>
      <View style={styles.text}>
        <AppText variant="badge" color="secondaryText">
          {t(`plan.field.${endpoint}`)}
        </AppText>
        <AppText color={isFilled ? 'text' : 'secondaryText'} numberOfLines={2}>
          {value}
        </AppText>
      </View>
      {isLocating && <ActivityIndicator color={colors.accent} />}
    </Touchable>
  );
}

type SwapButtonProps = Omit<ComponentProps<typeof IconButton>, 'accessibilityLabel' | 'onPress'>;

export function SwapButton(props: SwapButtonProps): ReactElement {
  const t = useTranslate();
  const { playHaptic } = useServices();
  const hasPlace = useAppStore('placeSelection', ({ from, to }) => Boolean(from ?? to));
  const hasRequest = useAppStore('locationRequest', ({ from, to }) => Boolean(from ?? to));
  const swapEndpoints = useAppStore('placeSelection', (state) => state.swapEndpoints);
  return (
    <IconButton
      iconSize={20}
      accessibilityLabel={t('plan.swap')}
      isDisabled={!hasPlace && !hasRequest}
      onPress={() => {
        playHaptic('selection');
        swapEndpoints();
      }}
      {...props}
    />
  );
}

/** The From and To fields with their swap button. */
export function EndpointCard(): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[layoutStyles.row, styles.card]}>
      <View style={layoutStyles.fill}>
        <EndpointField endpoint="from" />
        <Divider inset={RAIL_WIDTH} />
        <EndpointField endpoint="to" />
      </View>
      <SwapButton icon="swap-vertical" variant="inset" />
    </Card>
  );
}

function EndpointErrorNotice({ error }: { error: EndpointError }): ReactElement {
  const t = useTranslate();
  const resolvePlace = usePlaceResolver();
  const outsidePlace = useAppStore('placeSelection', (state) =>
    error.kind === 'outsideArea' ? state[error.endpoint] : null,
  );
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={t(outsidePlace ? 'common.outsideArea' : 'plan.tooClose')}
      message={
        outsidePlace
          ? t('plan.outsideArea', { place: resolvePlace(outsidePlace).label })
          : undefined
      }
    />
  );
}

/** Explains why From and To cannot be searched. Plan and Results both hold one. */
export function EndpointProblems(): ReactElement {
  const isFocused = useIsFocused();
  const error = useEndpointError();
  return (
    <>
      {isFocused && <LocationProblem targets={['from', 'to']} />}
      {isFocused && error && <EndpointErrorNotice error={error} />}
    </>
  );
}

/** Returns null while a location request is about to replace the endpoint's place. */
export function useSettledPlace(endpoint: Endpoint): PlaceRef | null {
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
