import type { ReactElement } from 'react';

import { Illustration } from '@/components/illustrations/Illustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';

/** The heading of the saved places, or their empty state. */
export function PlacesHeader({ onAddPlace }: { onAddPlace: () => void }): ReactElement {
  const t = useTranslate();
  const hasPlaces = useAppStore('saved', (state) => state.places.length > 0);
  if (hasPlaces) return <SectionHeader title={t('saved.places')} />;

  return (
    <EmptyState
      illustration={<Illustration name="saved" />}
      title={t('saved.emptyTitle')}
      message={t('saved.emptyMessage')}
    >
      <Button icon="add" label={t('saved.addPlace')} onPress={onAddPlace} />
    </EmptyState>
  );
}
