import type { ReactElement } from 'react';

import { Illustration } from '@/components/illustrations/Illustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Endpoint, NoTripCause } from '@/domain/planner/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { describeNoTrip } from '@/i18n/describeNoTrip';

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

function RecoveryActions({ cause, onOpenOptions, onAllowDetour }: NoTripStateProps): ReactElement {
  const t = useTranslate();

  switch (cause.kind) {
    case 'tooFarFromRoute':
      return <MovePinButtons endpoints={cause.distantEndpoints.map(({ endpoint }) => endpoint)} />;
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
