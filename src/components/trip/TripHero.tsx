import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Hint } from '@/components/ui/Hint';
import type { TripOption } from '@/domain/planner/types';
import { useCurrentMinuteMs } from '@/hooks/useClock';
import { usePassengerType } from '@/hooks/usePassengerType';
import { useTranslate } from '@/hooks/useTranslate';
import { formatFareParts, summarizeTrip } from '@/i18n/describeTrip';
import { formatArrivalTime, formatDuration } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

/** Keeps the first step in view at the largest text size. */
const MAX_FONT_SCALE = 1.3;

interface FigureProps {
  caption: string;
  value: string;
  children?: ReactNode;
}

function Figure({ caption, value, children }: FigureProps): ReactElement {
  return (
    <View>
      <AppText variant="secondary" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {caption}
      </AppText>
      <AppText variant="title" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {value}
      </AppText>
      {children}
    </View>
  );
}

/** The fare, the travel time and the arrival time of a trip that starts now. */
export function TripHero({ option }: { option: TripOption }): ReactElement {
  const t = useTranslate();
  const passengerType = usePassengerType();
  const time = formatArrivalTime(t, useCurrentMinuteMs(), option.durationMin);
  const { knownFare, unknownFare } = formatFareParts(t, option, passengerType);
  const { fare, duration, totals } = summarizeTrip(t, option, passengerType);

  return (
    <View style={styles.hero}>
      <View
        accessible
        accessibilityLabel={[fare, duration, t('trip.arriveAround', { time })].join(', ')}
        style={styles.figures}
      >
        {knownFare ? (
          <Figure caption={t('trip.hero.fare')} value={knownFare}>
            {unknownFare ? <AppText variant="label">{`+ ${unknownFare}`}</AppText> : null}
          </Figure>
        ) : (
          <Figure caption={fare} value={t('trip.hero.askFare')} />
        )}
        <Figure caption={t('trip.hero.duration')} value={formatDuration(t, option.durationMin)} />
        <Figure caption={t('trip.hero.arrival')} value={time} />
      </View>
      <AppText variant="secondary" color="secondaryText">
        {totals}
      </AppText>
      {passengerType === 'discounted' && option.rides > 0 && (
        <Hint icon="pricetag-outline" text={t('trip.discountedFare')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
