import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';

interface ResultsHeadingProps {
  optionCount: number;
  isDetour: boolean;
}

/** The option count, and each setting that makes these results differ from the default ones. */
export function ResultsHeading({ optionCount, isDetour }: ResultsHeadingProps): ReactElement {
  const t = useTranslate();
  const { ridePreference, passengerType, avoidedRouteIds } = useAppStore(
    'preferences',
    (state) => state,
  );
  const title = t('results.optionCount', { count: optionCount });
  useAnnouncement(title);

  return (
    <View style={layoutStyles.wrappingRow}>
      <AppText role="heading" variant="header" style={layoutStyles.grow}>
        {title}
      </AppText>
      {isDetour && <Badge tone="accent" icon="sync" label={t('results.longWayRound')} />}
      {ridePreference === 'aircon' && (
        <Badge tone="aircon" icon="snow" label={t('common.ridePreference.aircon')} />
      )}
      {avoidedRouteIds.length > 0 && (
        <Badge
          icon="remove-circle-outline"
          label={t('results.avoidedCount', { count: avoidedRouteIds.length })}
        />
      )}
      {passengerType === 'discounted' && (
        <Badge icon="pricetag-outline" label={t('trip.discountedFare')} />
      )}
    </View>
  );
}
