import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { RouteLine } from '@/domain/dataset/types';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatRouteName } from '@/i18n/format';

/** RFC 6068 requires CRLF line breaks, and spaces as %20 rather than a query string's "+". */
function buildMailtoUrl(address: string, subject: string, body: string): string {
  const encodedBody = encodeURIComponent(body.replaceAll('\n', '\r\n'));
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}

/** Opens a draft in the rider's mail app. Hidden in a build without a contact address. */
export function ReportMistake({ route }: { route: RouteLine }): ReactElement | null {
  const t = useTranslate();
  const { contactEmail, openUrl } = useServices();
  const version = useAppStore('dataset', (state) => state.dataset.version);
  const showToast = useAppStore('toast', (state) => state.showToast);
  if (!contactEmail) return null;

  function openDraft(address: string): void {
    const values = { route: formatRouteName(route), version };
    const url = buildMailtoUrl(
      address,
      t('routes.report.subject', values),
      t('routes.report.body', values),
    );
    openUrl(url).catch(() =>
      showToast({ kind: 'error', message: t('routes.report.failed', { address }) }),
    );
  }

  return (
    <>
      <Button
        variant="neutral"
        icon="mail-outline"
        label={t('routes.report.button')}
        onPress={() => openDraft(contactEmail)}
      />
      <AppText variant="secondary" color="secondaryText" isCentered>
        {t('routes.report.hint')}
      </AppText>
    </>
  );
}
