import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function MapPickScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="MapPick" />
    </Screen>
  );
}
