import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LocationProblem } from '@/components/location/LocationProblem';
import { useCurrentLocation } from '@/components/location/useCurrentLocation';
import { LabelSheet } from '@/components/saved/LabelSheet';
import { SavedList } from '@/components/saved/SavedList';
import { SavePlaceSheet } from '@/components/saved/SavePlaceSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RecentSearch } from '@/domain/saved/recentSearch';
import { toPlaceRef, type SavedPlace } from '@/domain/saved/savedPlace';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { formatSavedAddress } from '@/i18n/describePlace';
import { spacing } from '@/theme/metrics';

export function SavedScreen(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const hasPlaces = useAppStore('saved', (state) => state.places.length > 0);
  const upsertPlace = useAppStore('saved', (state) => state.upsertPlace);
  const setPlace = useAppStore('placeSelection', (state) => state.setPlace);
  const fillNextEndpoint = useAppStore('placeSelection', (state) => state.fillNextEndpoint);
  const placeToSave = useAppStore('placeSelection', (state) => state.savedPlace);
  const [placeToRename, setPlaceToRename] = useState<SavedPlace | null>(null);

  function openPlaceSearch(): void {
    navigation.navigate('PlaceSearch', { target: 'savedPlace' });
  }

  function openPlan(): void {
    navigation.navigate('PlanTab', { screen: 'Plan', pop: true });
  }

  function fillPlanWithPlace(place: SavedPlace): void {
    fillNextEndpoint(toPlaceRef(place));
    openPlan();
  }

  function fillPlanWithRecent({ from, to }: RecentSearch): void {
    setPlace('from', from);
    setPlace('to', to);
    openPlan();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.saved')}
        action={
          hasPlaces && (
            <IconButton
              icon="add"
              variant="inset"
              color="accent"
              accessibilityLabel={t('saved.addPlace')}
              onPress={openPlaceSearch}
            />
          )
        }
      />
      <SavedNotices />
      <SavedList
        onAddPlace={openPlaceSearch}
        onPressPlace={fillPlanWithPlace}
        onRenamePlace={setPlaceToRename}
        onPressRecent={fillPlanWithRecent}
      />
      {placeToSave && isFocused && (
        <SavePlaceSheet place={placeToSave} onClose={() => setPlace('savedPlace', null)} />
      )}
      {placeToRename && (
        <LabelSheet
          title={t('saved.renameTitle')}
          address={formatSavedAddress(t, placeToRename)}
          initialLabel={placeToRename.label}
          onSubmit={(label) => upsertPlace({ ...placeToRename, label })}
          onClose={() => setPlaceToRename(null)}
        />
      )}
    </Screen>
  );
}

function SavedNotices(): ReactElement {
  const t = useTranslate();
  const hasUnreadableRecords = useAppStore('saved', (state) => state.hasUnreadableRecords);
  const { isLocating, cancelRequest } = useCurrentLocation('savedPlace');
  return (
    <>
      {hasUnreadableRecords && (
        <Notice
          icon="alert-circle"
          tone="warning"
          title={t('saved.unreadableTitle')}
          message={t('saved.unreadableMessage')}
          style={styles.notice}
        />
      )}
      {isLocating && (
        <Notice
          icon="locate"
          title={t('plan.locating')}
          action={{ label: t('common.cancel'), onPress: cancelRequest }}
          style={styles.notice}
        />
      )}
      <LocationProblem targets={['savedPlace']} style={styles.notice} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
