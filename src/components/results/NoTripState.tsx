import type { ReactElement } from 'react';

import { Illustration } from '@/components/illustrations/Illustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { DistantEndpoint, Endpoint, NoTripCause } from '@/domain/planner/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { useTripSearch } from '@/hooks/useTripSearch';
import { describeWaypointAddress } from '@/i18n/describeLeg';
import { describeNoTrip } from '@/i18n/describeNoTrip';
import { capitalizeText } from '@/i18n/format';

interface NoTripStateProps {
  cause: NoTripCause;
  onOpenOptions: () => void;
  onAllowDetour: () => void;
}

function MovePinButtons({ endpoints }: { endpoints: Endpoint[] }): ReactElement[] {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return endpoints.map((endpoint) => (
    <Button
      key={endpoint}
      variant="tinted"
      label={t(`results.noTrip.movePin.${endpoint}`)}
      onPress={() => navigation.navigate('MapPick', { target: endpoint })}
    />
  ));
}

/** Repeats the search with each distant endpoint moved to the nearest point on a route. */
function NearestRouteButton({
  distantEndpoints,
}: {
  distantEndpoints: DistantEndpoint[];
}): ReactElement | null {
  const t = useTranslate();
  const searchTrips = useTripSearch();
  const { from, to } = useAppStore('placeSelection', (state) => state);
  if (!from || !to) return null;

  const places = { from, to };
  for (const { endpoint, nearestRoutePoint } of distantEndpoints) {
    const { lat, lng } = nearestRoutePoint;
    const label = capitalizeText(describeWaypointAddress(t, nearestRoutePoint));
    places[endpoint] = { label, lat, lng, source: 'pin' };
  }
  return (
    <Button
      label={t('results.noTrip.useNearestRoute')}
      onPress={() => searchTrips(places.from, places.to)}
    />
  );
}

function RecoveryActions({ cause, onOpenOptions, onAllowDetour }: NoTripStateProps): ReactElement {
  const t = useTranslate();

  switch (cause.kind) {
    case 'tooFarFromRoute':
      return (
        <>
          <NearestRouteButton distantEndpoints={cause.distantEndpoints} />
          <MovePinButtons endpoints={cause.distantEndpoints.map(({ endpoint }) => endpoint)} />
        </>
      );
    case 'noConnection':
      return <MovePinButtons endpoints={['from', 'to']} />;
    case 'avoidedRoutes':
      return <Button label={t('results.noTrip.reviewAvoided')} onPress={onOpenOptions} />;
    case 'detourOnly':
      return <Button label={t('results.noTrip.showLongWayRound')} onPress={onAllowDetour} />;
  }
}

/** Names why the search found nothing, and offers the action that resolves it. */
export function NoTripState(props: NoTripStateProps): ReactElement {
  const t = useTranslate();
  return (
    <EmptyState
      illustration={<Illustration name="noTrip" width={150} />}
      title={t('results.noTrip.title')}
      message={describeNoTrip(t, props.cause)}
    >
      <RecoveryActions {...props} />
    </EmptyState>
  );
}
