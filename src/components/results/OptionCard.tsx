import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ServiceNotices } from '@/components/notices/TravelNotices';
import { DetailText } from '@/components/trip/TimelineRow';
import { VehicleChoice } from '@/components/trip/VehicleChoice';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { compareOptions } from '@/domain/planner/compareOptions';
import { getFeederLegs, getOfferedRouteIds, getRideLegs } from '@/domain/planner/tripOption';
import type { RideLeg, TripOption } from '@/domain/planner/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useCurrentMinuteMs } from '@/hooks/useClock';
import { usePassengerType } from '@/hooks/usePassengerType';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { describeHeadline, describeTradeOffs, describeVehicles } from '@/i18n/describeOption';
import { formatFareParts, summarizeTrip } from '@/i18n/describeTrip';
import { formatArrivalTime, formatDuration } from '@/i18n/format';
import { iconSizes, radii, spacing } from '@/theme/metrics';

import { OptionLegs } from './OptionLegs';
import { useIsSelected, type OptionSelection } from './useOptionSelection';

const RIDE_ORDINALS = ['first', 'second', 'third'] as const;

/** On a narrower screen, a labelled map button does not fit beside a vehicle toggle. */
const MIN_MAP_LABEL_SCREEN_WIDTH = 385;

interface OptionProps {
  option: TripOption;
  /** The whole list, which starts with the recommended option. */
  options: TripOption[];
}

/** The only part of a card that follows the clock. */
function Timing({
  option,
  showsDuration = false,
}: {
  option: TripOption;
  showsDuration?: boolean;
}): ReactElement {
  const t = useTranslate();
  const time = formatArrivalTime(t, useCurrentMinuteMs(), option.durationMin);
  const duration = formatDuration(t, option.durationMin);
  return (
    <DetailText
      text={t(showsDuration ? 'results.durationAndArrival' : 'results.arrival', { time, duration })}
    />
  );
}

function OptionSummary({
  option,
  options,
  onPress,
}: OptionProps & { onPress: () => void }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const passengerType = usePassengerType();
  const { knownFare, unknownFare } = formatFareParts(t, option, passengerType);
  const headline = describeHeadline(t, option, options, passengerType);
  const { fare, duration, totals } = summarizeTrip(t, option, passengerType);
  const label = [headline, ...describeVehicles(t, option), fare, duration, totals].join(', ');

  return (
    <Touchable accessibilityLabel={label} onPress={onPress}>
      <View style={[styles.line, styles.header]}>
        {option.isRecommended ? (
          <Badge tone="accent" icon="star" label={headline} />
        ) : (
          <AppText variant="headline">{headline}</AppText>
        )}
        <View style={styles.price}>
          {unknownFare === null && <DetailText text={duration} />}
          {knownFare !== null && (
            <AppText variant="fare" isTabular>
              {knownFare}
            </AppText>
          )}
          {unknownFare !== null && (
            <AppText variant="label">
              {knownFare ? `+ ${unknownFare}` : t('results.askFare')}
            </AppText>
          )}
        </View>
      </View>
      <OptionLegs legs={option.legs} />
      <View style={styles.line}>
        <DetailText text={totals} />
        {unknownFare === null && <Timing option={option} />}
      </View>
    </Touchable>
  );
}

function TradeOffs({ option, options: [recommended] }: OptionProps): ReactElement {
  const t = useTranslate();
  const tradeOffs = describeTradeOffs(t, compareOptions(option, recommended, usePassengerType()));
  return (
    <AppText variant="secondary" style={layoutStyles.shrink}>
      {tradeOffs.map(({ text, isGain }, index) => (
        <AppText
          key={text}
          variant={isGain ? 'label' : 'secondary'}
          color={isGain ? 'success' : 'text'}
        >
          {index < tradeOffs.length - 1 ? `${text}, ` : text}
        </AppText>
      ))}
    </AppText>
  );
}

function RideVehicleChoice({ option, ride }: { option: TripOption; ride: RideLeg }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View style={styles.vehicleChoice}>
      {option.rides > 1 && (
        <AppText variant="compactLabel" color="secondaryText" style={styles.ordinal}>
          {t(`results.rideOrdinal.${RIDE_ORDINALS[getRideLegs(option).indexOf(ride)]}`)}
        </AppText>
      )}
      <View style={layoutStyles.shrink}>
        <VehicleChoice option={option} ride={ride} isCompact />
      </View>
    </View>
  );
}

interface SelectableProps {
  selection: OptionSelection;
  optionId: string;
  onPress: () => void;
}

function MapButton({ selection, optionId, onPress }: SelectableProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const isSelected = useIsSelected(selection, optionId);
  const hasLabel = useSafeAreaFrame().width >= MIN_MAP_LABEL_SCREEN_WIDTH;
  const color = isSelected ? 'onAccent' : 'accent';
  return (
    <Touchable
      accessibilityLabel={t('results.showOnMap')}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.mapButton}
    >
      <View style={[styles.mapPill, isSelected && styles.selectedMapPill]}>
        <Icon name={isSelected ? 'map' : 'map-outline'} size={iconSizes.inline} color={color} />
        {hasLabel && (
          <AppText variant="compactLabel" color={color}>
            {t('results.map')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

interface CardFrameProps extends SelectableProps {
  children: ReactNode;
}

/** The whole card opens the trip; a screen reader gets that action once, from the summary. */
function CardFrame({ selection, optionId, onPress, children }: CardFrameProps): ReactElement {
  const styles = useStyles();
  const isSelected = useIsSelected(selection, optionId);
  return (
    <Touchable
      accessible={false}
      accessibilityLabel=""
      role="none"
      tabIndex={-1}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {children}
    </Touchable>
  );
}

interface OptionCardProps extends OptionProps {
  selection: OptionSelection;
  onOpen: (optionId: string) => void;
  onShowOnMap: (optionId: string) => void;
}

export function OptionCard({
  option,
  options,
  selection,
  onOpen,
  onShowOnMap,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const prefersAircon = useAppStore('preferences', (state) => state.ridePreference === 'aircon');
  const openOption = (): void => onOpen(option.id);

  // The last row shares its line with the map button.
  const rows = getRideLegs(option)
    .filter((ride) => prefersAircon || ride.faresByVehicle.modern)
    .map((ride) => <RideVehicleChoice key={ride.route.id} option={option} ride={ride} />);
  if (getFeederLegs(option).length > 0) {
    rows.unshift(<Timing key="timing" option={option} showsDuration />);
  } else if (option.reason !== null && !option.isRecommended) {
    rows.unshift(<TradeOffs key="trade-offs" option={option} options={options} />);
  }

  return (
    <CardFrame selection={selection} optionId={option.id} onPress={openOption}>
      <OptionSummary option={option} options={options} onPress={openOption} />
      <ServiceNotices routeIds={getOfferedRouteIds(option)} style={styles.notices} />
      {rows.slice(0, -1)}
      <View style={[styles.line, styles.footer, rows.length > 0 && styles.filledFooter]}>
        {rows.at(-1)}
        {options.length > 1 && (
          <MapButton
            selection={selection}
            optionId={option.id}
            onPress={() => onShowOnMap(option.id)}
          />
        )}
      </View>
    </CardFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingTop: 8,
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selectedCard: { borderColor: colors.brand },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  header: { marginBottom: 4 },
  price: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  notices: { marginTop: spacing.xs, marginBottom: spacing.xxs },
  footer: { alignContent: 'center', columnGap: 0, minHeight: spacing.sm, marginTop: -spacing.xxs },
  filledFooter: { minHeight: 32 },
  vehicleChoice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minHeight: 28,
  },
  ordinal: { minWidth: 24 },
  mapButton: { alignItems: 'flex-end', justifyContent: 'center', marginLeft: 'auto' },
  mapPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  selectedMapPill: { backgroundColor: colors.accent },
}));
