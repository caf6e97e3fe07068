import type { ReactElement } from 'react';

import { toLatLng } from '@/domain/geo/coordinates';
import type { Address, PlaceRef } from '@/domain/places/types';
import { suggestLabel, type LabelError } from '@/domain/saved/placeLabel';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatAddress } from '@/i18n/format';
import type { Translate } from '@/i18n/translate';

import { LabelSheet } from './LabelSheet';

interface SavePlaceSheetProps {
  place: PlaceRef;
  onClose: () => void;
}

/** A search match keeps its name in the address, since the user may label it "Work". */
function describeLocation(t: Translate, place: PlaceRef, address: Address): string {
  if (place.source !== 'search') return formatAddress(t, address);
  const parts = new Set([place.label, address.barangay, address.areaName]);
  return [...parts].filter(Boolean).join(', ');
}

export function SavePlaceSheet({ place, onClose }: SavePlaceSheetProps): ReactElement {
  const t = useTranslate();
  const addPlace = useAppStore('saved', (state) => state.addPlace);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const addressIndex = useAppStore('dataset', (state) => state.addressIndex);
  const address = addressIndex?.findAddress(toLatLng(place));
  const addressText = address ? describeLocation(t, place, address) : place.label;

  function savePlace(label: string): LabelError | null {
    const error = addPlace(label, place, addressText);
    if (!error) showToast({ kind: 'success', message: t('saved.placeSaved', { label }) });
    return error;
  }

  return (
    <LabelSheet
      title={t('saved.saveTitle')}
      address={addressText}
      initialLabel={suggestLabel(place)}
      onSubmit={savePlace}
      onClose={onClose}
    />
  );
}
