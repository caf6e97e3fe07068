import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { SavedPlace } from '@/domain/saved/savedPlace';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { iconSizes } from '@/theme/metrics';

import { SavedPlaceRow } from './SavedPlaceRow';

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
