import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslate } from '@/hooks/useTranslate';

export function NoSavedPlaces({ onAddPlace }: { onAddPlace: () => void }): ReactElement {
  const t = useTranslate();
  return (
    <EmptyState
      illustration={<Illustration name="saved" />}
      title={t('saved.emptyTitle')}
      message={t('saved.emptyMessage')}
    >
      <Button icon="add" label={t('saved.addPlace')} onPress={onAddPlace} style={styles.button} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', maxWidth: '100%' },
});
