import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import type { PlaceMatch } from '@/domain/places/types';
import type { PlacePicker } from '@/hooks/usePlacePicker';
import { useTranslate } from '@/hooks/useTranslate';
import { formatAddress, formatDistance } from '@/i18n/format';

import { categoryIcons } from './categoryIcons';

interface PlaceMatchRowProps {
  match: PlaceMatch;
  picker: PlacePicker;
}

export function PlaceMatchRow({ match, picker }: PlaceMatchRowProps): ReactElement {
  const t = useTranslate();
  const { label, lat, lng, source, category } = match;
  const { otherEndpoint, selectPlace } = picker;
  const subtitle =
    category === 'barangay'
      ? t('placeSearch.barangay', { area: match.areaName })
      : formatAddress(t, { ...match, streetName: null });

  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      leading={<IconTile icon={categoryIcons[category]} shape="disc" />}
      trailing={
        otherEndpoint && (
          <AppText variant="secondary" color="secondaryText" isTabular maxFontSizeMultiplier={1.2}>
            {formatDistance(measureDistanceM(toLatLng(otherEndpoint), toLatLng(match)))}
          </AppText>
        )
      }
      onPress={() => selectPlace({ label, lat, lng, source })}
    />
  );
}
