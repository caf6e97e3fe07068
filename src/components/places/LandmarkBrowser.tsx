import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { AreaId, LandmarkCategory } from '@/domain/dataset/types';
import { listLandmarks } from '@/domain/places/placeMatch';
import type { PlaceMatch } from '@/domain/places/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

import { categoryIcons } from './categoryIcons';
import { MatchRows } from './PlaceRows';
import type { PlacePicker } from './usePlacePicker';

const PAGE_SIZE = 15;

/** Every landmark by category and area, for a rider who cannot search or has no name to type. */
export function LandmarkBrowser({ picker }: { picker: PlacePicker }): ReactElement | null {
  const t = useTranslate();
  const dataset = useAppStore('dataset', (state) => state.dataset);
  const [selectedCategory, setSelectedCategory] = useState<LandmarkCategory | null>(null);
  const [selectedArea, setSelectedArea] = useState<AreaId | 'all'>('all');

  const usedCategories = new Set<string>(dataset.landmarks.map(({ category }) => category));
  const categories = Object.keys(categoryIcons).filter((category): category is LandmarkCategory =>
    usedCategories.has(category),
  );
  if (categories.length === 0) return null;
  const filter = {
    category: selectedCategory ?? categories[0],
    areaId: selectedArea === 'all' ? undefined : selectedArea,
  };

  return (
    <>
      <SectionHeader title={t(`placeSearch.${picker.origin ? 'nearestLandmarks' : 'landmarks'}`)} />
      <ChipRow>
        {categories.map((category) => (
          <Chip
            key={category}
            label={t(`placeSearch.categories.${category}`)}
            icon={categoryIcons[category]}
            isSelected={category === filter.category}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </ChipRow>
      <SegmentedControl
        accessibilityLabel={t('placeSearch.area')}
        segments={[
          { value: 'all', label: t('placeSearch.allAreas') },
          ...dataset.areas.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        selectedValue={selectedArea}
        onChange={setSelectedArea}
        style={styles.control}
      />
      <PagedMatches
        key={`${filter.category}/${selectedArea}`}
        matches={listLandmarks(dataset, filter, picker.origin)}
        picker={picker}
      />
    </>
  );
}

function PagedMatches({
  matches,
  picker,
}: {
  matches: PlaceMatch[];
  picker: PlacePicker;
}): ReactElement {
  const t = useTranslate();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (matches.length === 0) {
    return (
      <AppText variant="body" color="secondaryText" isCentered style={styles.emptyMessage}>
        {t('placeSearch.noLandmarks')}
      </AppText>
    );
  }
  return (
    <>
      <MatchRows matches={matches.slice(0, rowCount)} picker={picker} />
      {matches.length > rowCount && (
        <Button
          variant="tinted"
          label={t('placeSearch.showMore')}
          onPress={() => setRowCount(rowCount * 2)}
          style={styles.control}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  emptyMessage: { padding: spacing.section },
});
