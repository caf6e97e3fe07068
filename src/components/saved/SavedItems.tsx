import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { RecentSearch } from '@/domain/saved/recentSearch';
import type { SavedPlace } from '@/domain/saved/savedPlace';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { iconSizes } from '@/theme/metrics';

import { RecentSearchRow, SavedPlaceRow } from './SavedRows';

interface SavedPlaceItemProps {
  place: SavedPlace;
  onPress: () => void;
  onRename: () => void;
}

/** A `SavedPlaceRow` with rename, and delete with undo. */
export function SavedPlaceItem({ place, onPress, onRename }: SavedPlaceItemProps): ReactElement {
  const t = useTranslate();
  const deletePlace = useAppStore('saved', (state) => state.deletePlace);
  const upsertPlace = useAppStore('saved', (state) => state.upsertPlace);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const { label } = place;

  function restorePlace(): void {
    // Another place can take the label while the undo toast is visible.
    const error = upsertPlace(place);
    if (error) showToast({ kind: 'error', message: t('saved.labelErrors.duplicate') });
  }

  function deleteWithUndo(): void {
    deletePlace(place.id);
    showToast({
      kind: 'info',
      message: t('saved.placeDeleted', { label }),
      action: { label: t('common.undo'), onPress: restorePlace },
    });
  }

  return (
    <SavedPlaceRow
      place={place}
      onPress={onPress}
      actions={
        <>
          <IconButton
            icon="create-outline"
            iconSize={iconSizes.row}
            color="secondaryText"
            accessibilityLabel={t('saved.rename', { label })}
            onPress={onRename}
          />
          <IconButton
            icon="trash-outline"
            iconSize={iconSizes.row}
            color="secondaryText"
            accessibilityLabel={t('saved.delete', { label })}
            onPress={deleteWithUndo}
          />
        </>
      }
    />
  );
}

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
