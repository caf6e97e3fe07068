import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { listMajorPlaces } from '@/domain/saved/suggestions';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';

import { categoryIcons } from './categoryIcons';
import { PlaceMatchRow, RowList } from './PlaceRows';
import type { PlacePicker } from './usePlacePicker';

const CATEGORIES = [
  'mall',
  'market',
  'terminal',
  'school',
  'hospital',
  'park',
  'attraction',
] as const;

/** The major landmarks by category, for a rider who does not know what to type. */
export function MajorPlaces({ picker }: { picker: PlacePicker }): ReactElement | null {
  const t = useTranslate();
  const dataset = useAppStore('dataset', (state) => state.dataset);
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null);

  const groups = CATEGORIES.map((category) => ({
    category,
    matches: listMajorPlaces(dataset, category),
  })).filter(({ matches }) => matches.length > 0);
  if (groups.length === 0) return null;
  const selectedGroup = groups.find(({ category }) => category === selectedCategory) ?? groups[0];

  return (
    <>
      <SectionHeader title={t('placeSearch.majorPlaces')} />
      <ChipRow>
        {groups.map(({ category }) => (
          <Chip
            key={category}
            label={t(`placeSearch.categories.${category}`)}
            icon={categoryIcons[category]}
            isSelected={category === selectedGroup.category}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </ChipRow>
      <RowList>
        {selectedGroup.matches.map((match, index) => (
          <PlaceMatchRow key={index} match={match} picker={picker} />
        ))}
      </RowList>
    </>
  );
}
