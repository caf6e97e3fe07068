import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';

export function RecentsHeader(): ReactElement {
  const t = useTranslate();
  const recentCount = useAppStore('saved', (state) => state.recents.length);
  const clearRecents = useAppStore('saved', (state) => state.clearRecents);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClear(): void {
    setIsConfirming(false);
    clearRecents();
  }

  return (
    <>
      <SectionHeader
        title={t('saved.recents')}
        action={
          <Button
            variant="plain"
            isCompact
            label={t('saved.clearAll')}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('saved.clearTitle')}
          message={t('saved.clearMessage')}
          confirmLabel={t('saved.clearConfirm', { count: recentCount })}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmClear}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
