import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteChip } from '@/components/trip/RouteChip';
import { RouteLabel } from '@/components/trip/RouteLabel';
import { Signboard } from '@/components/trip/Signboard';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { getInterchangeableRoutes, getRideFare } from '@/domain/planner/tripOption';
import type { RideLeg } from '@/domain/planner/types';
import { usePassengerType } from '@/hooks/usePassengerType';
import { useTranslate } from '@/hooks/useTranslate';
import { describeBoarding, describeRideDirection } from '@/i18n/describeStep';
import { formatFare } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

/** The fare to have ready, with the vehicle and passenger type that it applies to. */
function FareLine({ ride }: { ride: RideLeg }): ReactElement {
  const t = useTranslate();
  const passengerType = usePassengerType();
  const vehicleName = t(`common.vehicle.${ride.vehicleKind}`);
  return (
    <View style={[layoutStyles.wrappingRow, layoutStyles.fill]}>
      <AppText isTabular>
        {t('guidance.fareReady', { fare: formatFare(getRideFare(ride, passengerType)) })}
      </AppText>
      {ride.vehicleKind === 'modern' ? (
        <Badge label={vehicleName} tone="aircon" icon="snow" />
      ) : (
        <Badge label={vehicleName} />
      )}
      {passengerType !== 'regular' && <Badge label={t('trip.discountedFare')} />}
      {ride.isFareEstimated && <Badge label={t('trip.estimatedFare')} />}
    </View>
  );
}

/** What to look for at the kerb. */
export function WaitInstruction({ ride }: { ride: RideLeg }): ReactElement {
  const t = useTranslate();
  const otherRoutes = getInterchangeableRoutes(ride);
  return (
    <View style={styles.content}>
      <View style={layoutStyles.row}>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1.2}
          style={layoutStyles.fill}
        >
          {t('guidance.wait')}
        </AppText>
        <RouteChip route={ride.route} />
      </View>
      <Signboard route={ride.route} size="large" />
      <View style={layoutStyles.row}>
        <Icon name="compass-outline" color="accent" />
        <AppText style={layoutStyles.fill}>{describeRideDirection(t, ride)}</AppText>
      </View>
      <View style={layoutStyles.row}>
        <Icon name="cash-outline" color="accent" />
        <FareLine ride={ride} />
      </View>
      <View style={layoutStyles.row}>
        <Icon name="hand-left-outline" color="accent" />
        <AppText style={layoutStyles.fill}>{describeBoarding(t, ride)}</AppText>
      </View>
      {otherRoutes.length > 0 && (
        <>
          <Divider />
          <AppText variant="label" color="secondaryText">
            {t('trip.alsoWorks')}
          </AppText>
          <View style={styles.routes}>
            {otherRoutes.map((route) => (
              <RouteLabel key={route.id} route={route} />
            ))}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.gutter },
  routes: { gap: spacing.xs },
});
