import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteLabel } from '@/components/trip/RouteLabel';
import { VehicleChoice } from '@/components/trip/VehicleChoice';
import { AppText } from '@/components/ui/AppText';
import type { RouteLine } from '@/domain/dataset/types';
import { getInterchangeableRoutes } from '@/domain/planner/tripOption';
import type { RideLeg, TripOption } from '@/domain/planner/types';
import { useTranslate } from '@/hooks/useTranslate';
import { formatRouteName } from '@/i18n/format';
import type { Translate } from '@/i18n/translate';
import { spacing } from '@/theme/metrics';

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
export function RideSummary({ option, ride }: { option: TripOption; ride: RideLeg }): ReactElement {
  const t = useTranslate();
  const interchangeableRoutes = getInterchangeableRoutes(ride);
  return (
    <View style={styles.ride}>
      <RouteLabel route={ride.route} />
      {interchangeableRoutes.length > 0 && (
        <AppText variant="secondary" color="secondaryText" style={styles.otherRoutes}>
          {describeInterchangeableRoutes(t, interchangeableRoutes)}
        </AppText>
      )}
      <VehicleChoice option={option} ride={ride} />
    </View>
  );
}

const styles = StyleSheet.create({
  ride: { gap: spacing.xs },
  // Aligned with the signboard.
  otherRoutes: { marginLeft: 38 },
});
