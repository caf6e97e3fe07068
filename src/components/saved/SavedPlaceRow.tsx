import type { ReactElement, ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { SavedPlace } from '@/domain/saved/savedPlace';

import { getSavedPlaceIcon } from './savedPlaceIcons';

interface SavedPlaceRowProps {
  place: SavedPlace;
  onPress: () => void;
  actions?: ReactNode;
}

export function SavedPlaceRow({ place, ...rowProps }: SavedPlaceRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={getSavedPlaceIcon(place.label)} tone="accent" />}
      title={place.label}
      subtitle={place.address}
      {...rowProps}
    />
  );
}
