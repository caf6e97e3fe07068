import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function RoutesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Routes" />
    </Screen>
  );
}
