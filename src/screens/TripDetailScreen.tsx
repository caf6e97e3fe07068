import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function TripDetailScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="TripDetail" />
    </Screen>
  );
}
