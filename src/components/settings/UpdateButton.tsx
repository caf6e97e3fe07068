import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';

import { describeUpdateResult } from './describeUpdateResult';

/** Shows progress only for a check that the user asked for: automatic checks are silent. */
export function UpdateButton(): ReactElement {
  const t = useTranslate();
  const phase = useAppStore('update', (state) => state.phase);
  const checkForUpdates = useAppStore('update', (state) => state.checkForUpdates);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const [isBusy, setIsBusy] = useState(false);

  async function runManualCheck(): Promise<void> {
    setIsBusy(true);
    const result = await checkForUpdates();
    setIsBusy(false);
    showToast(describeUpdateResult(t, result));
  }

  const isDownloading = phase === 'downloadingDataset' || phase === 'downloadingMapPack';
  const busyLabel = t(isDownloading ? `settings.${phase}` : 'settings.checking');
  return (
    <Button
      variant="tinted"
      icon="refresh"
      label={isBusy ? busyLabel : t('settings.checkForUpdates')}
      isBusy={isBusy}
      onPress={() => void runManualCheck()}
    />
  );
}
