import { useRef, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { RecentSearch } from '@/domain/saved/recentSearch';
import type { SavedPlace } from '@/domain/saved/savedPlace';
import { useAppStore, useStores } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import type { Translate } from '@/i18n/translate';
import type { SavedItems } from '@/store/savedStore';
import type { Toast } from '@/store/toastStore';
import { iconSizes } from '@/theme/metrics';

import { RecentSearchRow, SavedPlaceRow } from './SavedRows';

function describeDeletion(t: Translate, { places, recents }: SavedItems): string {
  const count = places.length + recents.length;
  if (count > 1) return t('saved.itemsDeleted', { itemCount: count });
  return places.length > 0
    ? t('saved.placeDeleted', { label: places[0].label })
    : t('saved.recentDeleted');
}

/** Returns a delete function. Deletes add up while their toast shows, and Undo reverts them all. */
export function useUndoableDelete(): (items: Partial<SavedItems>) => void {
  const t = useTranslate();
  const stores = useStores();
  const lastDeletion = useRef<SavedItems & { toast: Toast }>(null);

  return ({ places = [], recents = [] }) => {
    const { deleteItems, restoreItems } = stores.saved.getState();
    const { toast: visibleToast, showToast } = stores.toast.getState();
    const earlier = lastDeletion.current?.toast === visibleToast ? lastDeletion.current : null;
    // A second tap can reach a row before it has left the screen.
    const items = {
      places: [...new Set(places.concat(earlier?.places ?? []))],
      recents: [...new Set(recents.concat(earlier?.recents ?? []))],
    };
    const toast: Toast = {
      kind: 'info',
      message: describeDeletion(t, items),
      action: { label: t('common.undo'), onPress: () => restoreItems(items) },
    };
    lastDeletion.current = { ...items, toast };
    deleteItems(items);
    showToast(toast);
  };
}

interface SavedPlaceItemProps {
  place: SavedPlace;
  onPress: () => void;
  onRename: () => void;
  onDelete: () => void;
}

/** A `SavedPlaceRow` with rename and delete. */
export function SavedPlaceItem({
  place,
  onPress,
  onRename,
  onDelete,
}: SavedPlaceItemProps): ReactElement {
  const t = useTranslate();
  const { label } = place;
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
            onPress={onDelete}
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
  onDelete: () => void;
}

/** A `RecentSearchRow` with delete. */
export function RecentSearchItem({
  recent,
  onPress,
  onDelete,
}: RecentSearchItemProps): ReactElement {
  const t = useTranslate();
  const deleteLabel = t('saved.deleteRecent', { from: recent.from.label, to: recent.to.label });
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
          onPress={onDelete}
        />
      }
    />
  );
}
