import { useState, type ComponentProps, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { toLatLng } from '@/domain/geo/coordinates';
import type { Address, PlaceRef } from '@/domain/places/types';
import { suggestLabel, type LabelError } from '@/domain/saved/placeLabel';
import type { SavedAddress } from '@/domain/saved/savedPlace';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatAddress } from '@/i18n/format';
import type { Translate } from '@/i18n/translate';

import { LabelSheet } from './LabelSheet';
import { useIsPlaceSaved } from './useSavedPlaces';

interface SavePlaceSheetProps {
  place: PlaceRef;
  onClose: () => void;
}

/** A search match keeps its name in the address, since the user may label it "Work". */
function createSavedAddress(t: Translate, place: PlaceRef, parts?: Address): SavedAddress {
  if (!parts) return { address: place.label };
  if (place.source !== 'search') return { address: formatAddress(t, parts), addressParts: parts };
  const names = new Set([place.label, parts.barangay, parts.areaName]);
  return { address: [...names].filter(Boolean).join(', ') };
}

export function SavePlaceSheet({ place, onClose }: SavePlaceSheetProps): ReactElement {
  const t = useTranslate();
  const addPlace = useAppStore('saved', (state) => state.addPlace);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const addressIndex = useAppStore('dataset', (state) => state.addressIndex);
  const addressParts = addressIndex?.findAddress(toLatLng(place)) ?? place.address;
  const savedAddress = createSavedAddress(t, place, addressParts);

  function savePlace(label: string): LabelError | null {
    const error = addPlace(label, place, savedAddress);
    if (!error) showToast({ kind: 'success', message: t('saved.placeSaved', { label }) });
    return error;
  }

  return (
    <LabelSheet
      title={t('saved.saveTitle')}
      address={savedAddress.address}
      initialLabel={suggestLabel(place)}
      onSubmit={savePlace}
      onClose={onClose}
    />
  );
}

interface SavePlaceButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'style'> {
  place: PlaceRef;
  /** Applies until `place` is saved. */
  accessibilityLabel: string;
}

export function SavePlaceButton({
  place,
  accessibilityLabel,
  ...buttonProps
}: SavePlaceButtonProps): ReactElement {
  const t = useTranslate();
  const isSaved = useIsPlaceSaved(place);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        {...buttonProps}
        isCompact
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'trip.saved' : 'trip.save')}
        accessibilityLabel={isSaved ? t('trip.saved') : accessibilityLabel}
        isDisabled={isSaved}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SavePlaceSheet place={place} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
