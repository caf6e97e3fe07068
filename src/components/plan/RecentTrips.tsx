import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecentSearchRow } from '@/components/saved/SavedRows';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { useTripSearch } from '@/hooks/useTripSearch';

/** The Saved tab lists the rest. */
const MAX_ROW_COUNT = 2;

export function RecentTrips(): ReactElement | null {
  const t = useTranslate();
  const searchTrips = useTripSearch();
  const recents = useAppStore('saved', (state) => state.recents);
  if (recents.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('plan.recentTrips')} />
      {recents.slice(0, MAX_ROW_COUNT).map((recent) => (
        <RecentSearchRow
          key={recent.id}
          recent={recent}
          onPress={() => searchTrips(recent.from, recent.to)}
        />
      ))}
    </View>
  );
}
