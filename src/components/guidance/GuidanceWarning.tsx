import type { ReactElement } from 'react';

import { useGpsPlace } from '@/components/location/useCurrentLocation';
import type { LatLng } from '@/domain/geo/coordinates';
import type { Guidance } from '@/domain/guidance/types';
import { validateEndpoints } from '@/domain/planner/validateEndpoints';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { useTripSearch } from '@/hooks/useTripSearch';
import type { AccessProblem } from '@/services/location/types';

import { WarningBanner } from './WarningBanner';

interface GuidanceWarningProps {
  guidance: Guidance;
  accessProblem: AccessProblem | null;
  onResolveAccess: () => void;
}

/** Shows what keeps guidance from following the rider, if anything does. */
export function GuidanceWarning({
  guidance: { itinerary, session },
  accessProblem,
  onResolveAccess,
}: GuidanceWarningProps): ReactElement | null {
  const t = useTranslate();
  const searchTrip = useTripSearch();
  const createGpsPlace = useGpsPlace();
  const areas = useAppStore('dataset', ({ dataset }) => dataset.areas);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const { state, deviation, fix } = session;
  useAnnouncement(accessProblem && t('guidance.noAccess'));

  function planFromPoint(point: LatLng): void {
    const from = createGpsPlace(point);
    const { to } = itinerary.option;
    const error = validateEndpoints(areas, from, to);
    // A refused search would leave guidance, and the rider would lose the map back to the route.
    if (error) {
      const message = t(error.kind === 'tooClose' ? 'plan.tooClose' : 'common.outsideArea');
      showToast({ kind: 'error', message });
    } else {
      searchTrip(from, to);
    }
  }

  if (accessProblem) {
    return (
      <WarningBanner
        severity="notice"
        icon="location-outline"
        title={t('guidance.noAccess')}
        advice={t('guidance.manualHint')}
        action={{ label: t(`location.${accessProblem}.title`), onPress: onResolveAccess }}
      />
    );
  }
  if (state === 'signalLost') {
    return (
      <WarningBanner
        severity="notice"
        icon="locate-outline"
        title={t('guidance.signalLost')}
        advice={t('guidance.manualHint')}
      />
    );
  }
  if (!deviation || !fix) return null;
  return (
    <WarningBanner
      severity="error"
      icon="warning"
      title={t(`guidance.${deviation}.title`)}
      advice={t(`guidance.${deviation}.advice`)}
      action={{
        label: t('guidance.planAgain'),
        onPress: () => planFromPoint(fix.point),
      }}
    />
  );
}
