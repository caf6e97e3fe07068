import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { getRideFare } from '@/domain/planner/tripOption';
import type { RideLeg } from '@/domain/planner/types';
import { usePassengerType } from '@/hooks/usePassengerType';
import { useTranslate } from '@/hooks/useTranslate';
import { formatFare } from '@/i18n/format';

/** The fare to have ready, with the vehicle and passenger type that it applies to. */
export function FareLine({ ride }: { ride: RideLeg }): ReactElement {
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
