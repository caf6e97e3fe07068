import type { ReactElement } from 'react';

import { useLocationRequest } from '@/components/location/useCurrentLocation';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { RouteFilter } from '@/domain/routes/listRoutes';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';

import { formatAreaName } from './RouteFacts';

interface RouteFilterChipsProps {
  filter: RouteFilter;
  onChange: (changes: Partial<RouteFilter>) => void;
}

export function RouteFilterChips({ filter, onChange }: RouteFilterChipsProps): ReactElement {
  const t = useTranslate();
  const { playHaptic } = useServices();
  const areas = useAppStore('dataset', (state) => state.dataset.areas);
  const { isLocating, requestLocation, cancelRequest } = useLocationRequest('nearbyRoutes', (fix) =>
    onChange({ nearPoint: fix.point }),
  );

  function changeFilter(changes: Partial<RouteFilter>): void {
    playHaptic('selection');
    onChange(changes);
  }

  function toggleNearMe(): void {
    if (isLocating) cancelRequest();
    else if (filter.nearPoint === null) requestLocation();
    changeFilter({ nearPoint: null });
  }

  return (
    <ChipRow>
      <Chip
        icon="navigate"
        label={t(isLocating ? 'routes.locating' : 'routes.nearMe')}
        isSelected={filter.nearPoint !== null}
        onPress={toggleNearMe}
      />
      <Chip
        icon="snow"
        iconColor="aircon"
        label={t('common.vehicle.modern')}
        isSelected={filter.isAirconOnly}
        onPress={() => changeFilter({ isAirconOnly: !filter.isAirconOnly })}
      />
      {areas.map(({ id }) => (
        <Chip
          key={id}
          label={formatAreaName(t, areas, id)}
          isSelected={filter.areaId === id}
          onPress={() => changeFilter({ areaId: filter.areaId === id ? null : id })}
        />
      ))}
    </ChipRow>
  );
}
