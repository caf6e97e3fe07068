import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { GuardedFlashList } from '@/components/ui/GuardedFlashList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { RouteListItem } from '@/domain/routes/listRoutes';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

import { ROUTE_TITLE_INSET, RouteRow } from './RouteRow';

interface RouteListProps {
  items: RouteListItem[];
  emptyState: ReactElement;
}

function Separator(): ReactElement {
  return <Divider inset={useIsCompactLayout() ? spacing.gutter : ROUTE_TITLE_INSET} />;
}

function renderRow({ item }: { item: RouteListItem }): ReactElement {
  return <RouteRow item={item} />;
}

export function RouteList({ items, emptyState }: RouteListProps): ReactElement {
  const t = useTranslate();
  const routeCount = t('routes.routeCount', { count: items.length });
  useAnnouncement(routeCount);

  const switchColumnTitle = (
    <AppText aria-hidden variant="label" color="secondaryText" style={styles.switchColumnTitle}>
      {t('routes.avoid')}
    </AppText>
  );
  return (
    <GuardedFlashList
      // A new list for each result starts at the top.
      key={items.map(({ route }) => route.id).join()}
      data={items}
      renderItem={renderRow}
      keyExtractor={({ route }) => route.id}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        items.length > 0 ? <SectionHeader title={routeCount} action={switchColumnTitle} /> : null
      }
      ListEmptyComponent={emptyState}
      style={styles.list}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.xs },
  switchColumnTitle: { paddingRight: spacing.gutter + spacing.xxs },
});
