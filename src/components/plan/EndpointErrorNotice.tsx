import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';

/** Explains why the last search was refused. */
export function EndpointErrorNotice(): ReactElement | null {
  const t = useTranslate();
  const error = useAppStore('trip', (state) => state.endpointError);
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
