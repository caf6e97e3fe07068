import type { ReactElement } from 'react';

import type { Guidance } from '@/domain/guidance/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGpsPlace } from '@/hooks/useGpsPlace';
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
  const { state, deviation, fix } = session;
  useAnnouncement(accessProblem && t('guidance.noAccess'));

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
        onPress: () => searchTrip(createGpsPlace(fix.point), itinerary.option.to),
      }}
    />
  );
}
