import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useCurrentLocation } from '@/components/location/useCurrentLocation';
import { Button } from '@/components/ui/Button';
import type { PlaceRef } from '@/domain/places/types';
import type { Endpoint } from '@/domain/planner/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { useTripSearch } from '@/hooks/useTripSearch';

/** Returns null while a location request is about to replace the endpoint's place. */
function useSettledPlace(endpoint: Endpoint): PlaceRef | null {
  const place = useAppStore('placeSelection', (state) => state[endpoint]);
  return useCurrentLocation(endpoint).isLocating ? null : place;
}

export function SearchButton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const t = useTranslate();
  const searchTrips = useTripSearch();
  const from = useSettledPlace('from');
  const to = useSettledPlace('to');
  return (
    <Button
      icon="search"
      label={t('plan.search')}
      isDisabled={!from || !to}
      onPress={() => from && to && searchTrips(from, to)}
      style={style}
    />
  );
}
