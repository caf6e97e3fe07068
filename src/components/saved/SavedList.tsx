import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { Button } from '@/components/ui/Button';
import { Divider, ROW_TITLE_INSET } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { GuardedFlashList } from '@/components/ui/GuardedFlashList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { RecentSearch } from '@/domain/saved/recentSearch';
import type { SavedPlace } from '@/domain/saved/savedPlace';
import { useAppStore } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

import { RecentSearchItem, RecentsHeader, SavedPlaceItem, useUndoableDelete } from './SavedItems';
import { useRecents } from './useSavedPlaces';

type Entry =
  | { type: 'place'; key: string; place: SavedPlace }
  | { type: 'recentsHeader'; key: string }
  | { type: 'recent'; key: string; recent: RecentSearch };

interface SavedListProps {
  onAddPlace: () => void;
  onPressPlace: (place: SavedPlace) => void;
  onRenamePlace: (place: SavedPlace) => void;
  onPressRecent: (recent: RecentSearch) => void;
}

function listEntries(places: SavedPlace[], recents: RecentSearch[]): Entry[] {
  const placeEntries = places.map((place): Entry => ({ type: 'place', key: place.id, place }));
  if (recents.length === 0) return placeEntries;
  return [
    ...placeEntries,
    { type: 'recentsHeader', key: 'recentsHeader' },
    ...recents.map((recent): Entry => ({ type: 'recent', key: recent.id, recent })),
  ];
}

function Separator({
  leadingItem,
  trailingItem,
}: Record<'leadingItem' | 'trailingItem', Entry>): ReactElement | null {
  // A compact row has no icon.
  const inset = useIsCompactLayout() ? spacing.gutter : ROW_TITLE_INSET;
  if (trailingItem.type === 'recentsHeader') return <View style={styles.sectionGap} />;
  return leadingItem.type === trailingItem.type ? <Divider inset={inset} /> : null;
}

export function SavedList({
  onAddPlace,
  onPressPlace,
  onRenamePlace,
  onPressRecent,
}: SavedListProps): ReactElement {
  const t = useTranslate();
  const places = useAppStore('saved', (state) => state.places);
  const recents = useRecents();
  const deleteItems = useUndoableDelete();

  function renderEntry({ item }: { item: Entry }): ReactElement {
    switch (item.type) {
      case 'place':
        return (
          <SavedPlaceItem
            place={item.place}
            onPress={() => onPressPlace(item.place)}
            onRename={() => onRenamePlace(item.place)}
            onDelete={() => deleteItems({ places: [item.place] })}
          />
        );
      case 'recentsHeader':
        return <RecentsHeader />;
      case 'recent':
        return (
          <RecentSearchItem
            recent={item.recent}
            onPress={() => onPressRecent(item.recent)}
            onDelete={() => deleteItems({ recents: [item.recent] })}
          />
        );
    }
  }

  const emptyState = <NoSavedPlaces onAddPlace={onAddPlace} />;
  if (places.length === 0 && recents.length === 0) {
    return <ScrollView contentContainerStyle={styles.emptyContent}>{emptyState}</ScrollView>;
  }

  return (
    <GuardedFlashList
      data={listEntries(places, recents)}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        places.length > 0 ? <SectionHeader title={t('saved.places')} /> : emptyState
      }
      // The default would scroll a restored first row out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function NoSavedPlaces({ onAddPlace }: { onAddPlace: () => void }): ReactElement {
  const t = useTranslate();
  return (
    <EmptyState
      illustration={<Illustration name="saved" />}
      title={t('saved.emptyTitle')}
      message={t('saved.emptyMessage')}
    >
      <Button
        icon="add"
        label={t('saved.addPlace')}
        onPress={onAddPlace}
        style={styles.addButton}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'center', maxWidth: '100%' },
  content: { paddingBottom: spacing.section },
  emptyContent: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.section },
  sectionGap: { height: spacing.md },
});
