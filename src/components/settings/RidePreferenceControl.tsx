import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';

export function RidePreferenceControl(): ReactElement {
  const t = useTranslate();
  const ridePreference = useAppStore('preferences', (state) => state.ridePreference);
  const setRidePreference = useAppStore('preferences', (state) => state.setRidePreference);
  return (
    <SegmentedControl
      accessibilityLabel={t('common.ridePreference.title')}
      segments={[
        { value: 'cheapest', label: t('common.ridePreference.cheapest'), icon: 'wallet-outline' },
        {
          value: 'aircon',
          label: t('common.ridePreference.aircon'),
          icon: 'snow',
          iconColor: 'aircon',
        },
      ]}
      selectedValue={ridePreference}
      onChange={setRidePreference}
    />
  );
}
