import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LocationProblem } from '@/components/location/LocationProblem';
import { Notice } from '@/components/ui/Notice';
import { useAppStore } from '@/hooks/useAppContext';
import { useCurrentLocation } from '@/hooks/useCurrentLocation';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

export function SavedNotices(): ReactElement {
  const t = useTranslate();
  const hasUnreadableRecords = useAppStore('saved', (state) => state.hasUnreadableRecords);
  const { isLocating, cancelRequest } = useCurrentLocation('savedPlace');
  return (
    <>
      {hasUnreadableRecords && (
        <Notice
          icon="alert-circle"
          tone="warning"
          title={t('saved.unreadableTitle')}
          message={t('saved.unreadableMessage')}
          style={styles.notice}
        />
      )}
      {isLocating && (
        <Notice
          icon="locate"
          title={t('plan.locating')}
          action={{ label: t('common.cancel'), onPress: cancelRequest }}
          style={styles.notice}
        />
      )}
      <LocationProblem targets={['savedPlace']} style={styles.notice} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
