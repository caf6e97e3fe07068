import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { RouteChip } from '@/components/trip/RouteChip';
import { RouteLabel } from '@/components/trip/RouteLabel';
import { useChosenVehicles, VehicleChoice } from '@/components/trip/VehicleChoice';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import type { RouteLine } from '@/domain/dataset/types';
import { compareOptions } from '@/domain/planner/compareOptions';
import { getInterchangeableRoutes, getRideLegs } from '@/domain/planner/tripOption';
import type { Leg, RideLeg, TripOption } from '@/domain/planner/types';
import { usePassengerType } from '@/hooks/usePassengerType';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { describeTradeOffs } from '@/i18n/describeTradeOffs';
import { summarizeTrip } from '@/i18n/describeTrip';
import { formatRouteName } from '@/i18n/format';
import type { Translate } from '@/i18n/translate';
import { iconSizes, radii, spacing } from '@/theme/metrics';

function LegIcon({ leg }: { leg: Leg }): ReactElement {
  switch (leg.kind) {
    case 'feeder':
      return <Icon name="bicycle" />;
    case 'walk':
      return <Icon name="walk" />;
    case 'ride':
      return <RouteChip route={leg.route} />;
  }
}

/** The trip at a glance: walk › route › route › walk. */
function LegStrip({ option: { legs, rides } }: { option: TripOption }): ReactElement {
  const t = useTranslate();
  const isWalkOnly = rides === 0;
  return (
    <View style={styles.strip}>
      {legs.map((leg, index) => (
        <View key={index} style={styles.leg}>
          {index > 0 && <Icon name="chevron-forward" size={11} color="secondaryText" />}
          <LegIcon leg={leg} />
        </View>
      ))}
      {isWalkOnly && <AppText>{t('results.walkThere')}</AppText>}
    </View>
  );
}

/** Trip detail lists the rest. */
const MAX_NAMED_ROUTE_COUNT = 2;

function describeInterchangeableRoutes(t: Translate, routes: RouteLine[]): string {
  const names = routes.slice(0, MAX_NAMED_ROUTE_COUNT).map(formatRouteName).join(', ');
  const count = routes.length - MAX_NAMED_ROUTE_COUNT;
  return t('results.orTake', {
    routes: count > 0 ? t('results.moreRoutes', { routes: names, count }) : names,
  });
}

/** One ride on an option card: the signboard, the other jeeps that work, and the vehicle choice. */
function RideSummary({ option, ride }: { option: TripOption; ride: RideLeg }): ReactElement {
  const t = useTranslate();
  const interchangeableRoutes = getInterchangeableRoutes(ride);
  return (
    <View style={styles.ride}>
      <RouteLabel route={ride.route} showsAircon />
      {interchangeableRoutes.length > 0 && (
        <AppText variant="secondary" color="secondaryText" style={styles.otherRoutes}>
          {describeInterchangeableRoutes(t, interchangeableRoutes)}
        </AppText>
      )}
      <VehicleChoice option={option} ride={ride} />
    </View>
  );
}

interface OptionCardProps {
  option: TripOption;
  recommendedOption: TripOption;
  isSelected: boolean;
  onOpen: () => void;
  onShowOnMap: () => void;
}

export function OptionCard({
  option: plannedOption,
  recommendedOption: plannedRecommendedOption,
  isSelected,
  onOpen,
  onShowOnMap,
}: OptionCardProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const passengerType = usePassengerType();
  const option = useChosenVehicles(plannedOption);
  const recommendedOption = useChosenVehicles(plannedRecommendedOption);

  const rides = getRideLegs(option);
  const { fare, duration, totals } = summarizeTrip(t, option, passengerType);
  const tradeOffs = option.isRecommended
    ? []
    : describeTradeOffs(t, compareOptions(option, recommendedOption, passengerType));
  const accessibilityLabel = [
    t(option.isRecommended ? 'results.recommended' : 'results.alternative'),
    ...rides.map((ride) => formatRouteName(ride.route)),
    fare,
    duration,
    ...tradeOffs.map((tradeOff) => tradeOff.text),
  ].join(', ');

  return (
    // The whole card opens the trip; a screen reader gets that action once, from the summary.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onOpen}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Touchable accessibilityLabel={accessibilityLabel} onPress={onOpen} style={styles.summary}>
        <View style={styles.overview}>
          <LegStrip option={option} />
          <View style={styles.badges}>
            {option.isRecommended && (
              <Badge tone="accent" icon="star" label={t('results.recommended')} />
            )}
            {tradeOffs.map(({ text, isGain }) => (
              <Badge key={text} label={text} tone={isGain ? 'success' : 'neutral'} />
            ))}
          </View>
        </View>
        <View style={styles.price}>
          <AppText variant="fare" isTabular>
            {fare}
          </AppText>
          <AppText
            variant="secondary"
            color="secondaryText"
            maxFontSizeMultiplier={1.3}
            style={styles.duration}
          >
            {duration}
          </AppText>
        </View>
      </Touchable>
      {rides.map((ride) => (
        <RideSummary key={ride.route.id} option={option} ride={ride} />
      ))}
      <View>
        <Divider />
        <View style={layoutStyles.row}>
          <AppText variant="secondary" color="secondaryText" style={styles.totals}>
            {totals}
          </AppText>
          <IconButton
            icon={isSelected ? 'map' : 'map-outline'}
            iconSize={iconSizes.row}
            color={isSelected ? 'accent' : 'secondaryText'}
            accessibilityLabel={t('results.showOnMap')}
            onPress={onShowOnMap}
            style={styles.mapButton}
          />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 2, rowGap: 4 },
  leg: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 24 },
  ride: { gap: spacing.xs },
  // Aligned with the signboard.
  otherRoutes: { marginLeft: 38 },
});

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selectedCard: { borderColor: colors.brand },
  summary: { flexDirection: 'row', gap: spacing.xs },
  overview: { flex: 1, gap: 8 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  price: { alignItems: 'flex-end', maxWidth: '40%' },
  duration: { textAlign: 'right' },
  totals: { flex: 1, paddingVertical: spacing.xs },
  mapButton: { marginRight: -spacing.md },
}));
