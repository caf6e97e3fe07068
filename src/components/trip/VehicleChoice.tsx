import { useMemo, type ReactElement } from 'react';

import { Hint } from '@/components/ui/Hint';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { VehicleKind } from '@/domain/dataset/types';
import { getRideFare, getRideLegs } from '@/domain/planner/tripOption';
import type { RideLeg, TripOption } from '@/domain/planner/types';
import { useAppStore } from '@/hooks/useAppContext';
import { usePassengerType } from '@/hooks/usePassengerType';
import { useTranslate } from '@/hooks/useTranslate';
import { formatFare, formatRouteName } from '@/i18n/format';
import { applyVehicleOverrides } from '@/store/tripStore';

/** Returns `option` repriced with the vehicles that the rider chose for its rides. */
export function useChosenVehicles(option: TripOption): TripOption {
  const overrides = useAppStore('trip', (state) => state.vehicleOverrides);
  const ridePreference = useAppStore('preferences', (state) => state.ridePreference);
  return useMemo(
    () => applyVehicleOverrides(option, overrides, ridePreference),
    [option, overrides, ridePreference],
  );
}

interface VehicleChoiceProps {
  option: TripOption;
  ride: RideLeg;
  isCompact?: boolean;
}

/** The Traditional/Aircon toggle with both fares, or the reason why the ride has none. */
export function VehicleChoice({
  option,
  ride,
  isCompact,
}: VehicleChoiceProps): ReactElement | null {
  const t = useTranslate();
  const passengerType = usePassengerType();
  const ridePreference = useAppStore('preferences', (state) => state.ridePreference);
  const overrideVehicle = useAppStore('trip', (state) => state.overrideVehicle);

  function chooseVehicle(vehicleKind: VehicleKind): void {
    const rideIndex = getRideLegs(option).indexOf(ride);
    overrideVehicle({ ridePreference, optionId: option.id, rideIndex, vehicleKind });
  }

  function formatVehicleFare(vehicleKind: VehicleKind): string {
    const fare = getRideFare(ride, passengerType, vehicleKind);
    return `${t(`common.vehicle.${vehicleKind}`)} ${formatFare(fare)}`;
  }

  const { traditional, modern } = ride.faresByVehicle;
  if (!modern)
    return ridePreference === 'aircon' ? (
      <Hint text={t(isCompact ? 'results.noAircon' : 'trip.noAircon')} />
    ) : null;
  if (!traditional) return <Hint icon="snow" text={formatVehicleFare('modern')} />;

  return (
    <SegmentedControl<VehicleKind>
      accessibilityLabel={t('trip.vehicleFor', { route: formatRouteName(ride.route) })}
      segments={[
        { value: 'traditional', label: formatVehicleFare('traditional') },
        { value: 'modern', label: formatVehicleFare('modern'), icon: 'snow', iconColor: 'aircon' },
      ]}
      isCompact={isCompact}
      selectedValue={ride.vehicleKind}
      onChange={chooseVehicle}
    />
  );
}
