import type { ReactElement, ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { RecentSearch } from '@/domain/saved/recentSearch';
import { useTranslate } from '@/hooks/useTranslate';

interface RecentSearchRowProps {
  recent: RecentSearch;
  onPress: () => void;
  actions?: ReactNode;
}

export function RecentSearchRow({ recent, ...rowProps }: RecentSearchRowProps): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      leading={<IconTile icon="time-outline" />}
      title={recent.to.label}
      subtitle={t('saved.recentFrom', { from: recent.from.label })}
      {...rowProps}
    />
  );
}
