import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { RecentSearch } from '@/domain/saved/recentSearch';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { iconSizes } from '@/theme/metrics';

import { RecentSearchRow } from './RecentSearchRow';

interface RecentSearchItemProps {
  recent: RecentSearch;
  onPress: () => void;
}

/** A `RecentSearchRow` with delete and undo. */
export function RecentSearchItem({ recent, onPress }: RecentSearchItemProps): ReactElement {
  const t = useTranslate();
  const deleteRecent = useAppStore('saved', (state) => state.deleteRecent);
  const restoreRecent = useAppStore('saved', (state) => state.restoreRecent);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const deleteLabel = t('saved.deleteRecent', { from: recent.from.label, to: recent.to.label });

  function deleteWithUndo(): void {
    deleteRecent(recent.id);
    showToast({
      kind: 'info',
      message: t('saved.recentDeleted'),
      action: { label: t('common.undo'), onPress: () => restoreRecent(recent) },
    });
  }

  return (
    <RecentSearchRow
      recent={recent}
      onPress={onPress}
      actions={
        <IconButton
          icon="close"
          iconSize={iconSizes.row}
          color="secondaryText"
          accessibilityLabel={deleteLabel}
          onPress={deleteWithUndo}
        />
      }
    />
  );
}
