import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { RouteListItem } from '@/domain/routes/listRoutes';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

import { ROUTE_TITLE_INSET, RouteRow } from './RouteRow';

interface RouteListProps {
  items: RouteListItem[];
  emptyState: ReactElement;
  /** The list scrolls to the top when this value changes. */
  scrollResetKey: unknown;
}

function Separator(): ReactElement {
  return <Divider inset={ROUTE_TITLE_INSET} />;
}

function renderRow({ item }: { item: RouteListItem }): ReactElement {
  return <RouteRow item={item} />;
}

export function RouteList({ items, emptyState, scrollResetKey }: RouteListProps): ReactElement {
  const t = useTranslate();
  const listRef = useRef<FlashListRef<RouteListItem>>(null);
  const routeCount = t('routes.routeCount', { count: items.length });
  useAnnouncement(routeCount);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  const switchColumnTitle = (
    <AppText aria-hidden variant="label" color="secondaryText" style={styles.switchColumnTitle}>
      {t('routes.avoid')}
    </AppText>
  );
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderRow}
      keyExtractor={({ route }) => route.id}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        items.length > 0 ? <SectionHeader title={routeCount} action={switchColumnTitle} /> : null
      }
      ListEmptyComponent={emptyState}
      // The default would keep the previous top row in view when better matches go above it.
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  switchColumnTitle: { paddingRight: spacing.gutter + spacing.xxs },
});
