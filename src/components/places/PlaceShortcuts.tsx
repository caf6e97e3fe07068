import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { PlacePicker } from '@/hooks/usePlacePicker';
import { useTranslate } from '@/hooks/useTranslate';

import { RowList } from './RowList';

export function PlaceShortcuts({ picker }: { picker: PlacePicker }): ReactElement {
  const t = useTranslate();
  return (
    <RowList>
      <ListRow
        title={t('common.useCurrentLocation')}
        leading={<IconTile icon="navigate" tone="accent" shape="disc" />}
        onPress={picker.selectCurrentLocation}
      />
      <MapPickRow onPress={picker.openMapPick} />
    </RowList>
  );
}

export function MapPickRow({ onPress }: { onPress: () => void }): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      title={t('common.pickOnMap')}
      leading={<IconTile icon="map" tone="accent" shape="disc" />}
      onPress={onPress}
    />
  );
}
