import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { useEndpointError } from '@/hooks/useTripSearch';

/** Explains why the selected From and To cannot be searched. */
export function EndpointErrorNotice(): ReactElement | null {
  const t = useTranslate();
  const error = useEndpointError();
  const selection = useAppStore('placeSelection', (state) => state);

  if (!error) return null;
  if (error.kind === 'tooClose') {
    return <Notice tone="warning" icon="alert-circle" title={t('plan.tooClose')} />;
  }
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={t('common.outsideArea')}
      message={t('plan.outsideArea', { place: selection[error.endpoint]?.label ?? '' })}
    />
  );
}
