import type { ReactElement } from 'react';

import { Hint } from '@/components/ui/Hint';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { VehicleKind } from '@/domain/dataset/types';
import { getRideFare } from '@/domain/planner/tripOption';
import type { RideLeg, TripOption } from '@/domain/planner/types';
import { useAppStore } from '@/hooks/useAppContext';
import { usePassengerType } from '@/hooks/usePassengerType';
import { useTranslate } from '@/hooks/useTranslate';
import { formatFare, formatRouteName } from '@/i18n/format';

interface VehicleChoiceProps {
  option: TripOption;
  ride: RideLeg;
}

/** The Traditional/Aircon toggle with both fares, or the reason why the ride has none. */
export function VehicleChoice({ option, ride }: VehicleChoiceProps): ReactElement | null {
  const t = useTranslate();
  const passengerType = usePassengerType();
  const prefersAircon = useAppStore('preferences', (state) => state.ridePreference === 'aircon');
  const setRideVehicle = useAppStore('trip', (state) => state.setRideVehicle);

  function formatVehicleFare(vehicleKind: VehicleKind): string {
    const fare = getRideFare(ride, passengerType, vehicleKind);
    return `${t(`common.vehicle.${vehicleKind}`)} ${formatFare(fare)}`;
  }

  const { traditional, modern } = ride.faresByVehicle;
  if (!modern) return prefersAircon ? <Hint text={t('trip.noAircon')} /> : null;
  if (!traditional) return <Hint icon="snow" text={formatVehicleFare('modern')} />;

  return (
    <SegmentedControl<VehicleKind>
      accessibilityLabel={t('trip.vehicleFor', { route: formatRouteName(ride.route) })}
      segments={[
        { value: 'traditional', label: formatVehicleFare('traditional') },
        { value: 'modern', label: formatVehicleFare('modern'), icon: 'snow', iconColor: 'aircon' },
      ]}
      selectedValue={ride.vehicleKind}
      onChange={(vehicleKind) => setRideVehicle(option.id, option.legs.indexOf(ride), vehicleKind)}
    />
  );
}
