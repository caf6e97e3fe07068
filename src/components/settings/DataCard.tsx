import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider, ROW_TITLE_INSET } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ReleaseInfo } from '@/domain/dataset/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/i18n/format';
import type { Translate } from '@/i18n/translate';
import type { UpdatePhase } from '@/store/updateStore';
import { spacing } from '@/theme/metrics';

import { describeUpdateResult } from './describeUpdateResult';

function describeRelease(
  t: Translate,
  release: Pick<ReleaseInfo, 'version' | 'publishedAt'>,
): string {
  return t('settings.version', {
    version: release.version,
    date: formatDate(t, release.publishedAt),
  });
}

function describeMissingMapPack(t: Translate, phase: UpdatePhase): string {
  if (phase === 'loading') return t('settings.streetMapStatus.loading');
  if (phase === 'downloadingMapPack') return t('settings.streetMapStatus.downloading');
  return t('settings.streetMapStatus.absent');
}

function describeLastCheck(t: Translate, checkedAt: string | null): string {
  if (!checkedAt) return t('settings.neverChecked');
  const time = new Date(checkedAt).toLocaleTimeString('en-US', {
    hour: 'numeric',
    minute: '2-digit',
  });
  return t('settings.lastChecked', { date: formatDate(t, checkedAt), time });
}

/** Shows progress only for a check that the user asked for: automatic checks are silent. */
function UpdateButton(): ReactElement {
  const t = useTranslate();
  const phase = useAppStore('update', (state) => state.phase);
  const checkForUpdates = useAppStore('update', (state) => state.checkForUpdates);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const [isBusy, setIsBusy] = useState(false);

  async function runManualCheck(): Promise<void> {
    setIsBusy(true);
    const result = await checkForUpdates();
    setIsBusy(false);
    showToast(describeUpdateResult(t, result));
  }

  const isDownloading = phase === 'downloadingDataset' || phase === 'downloadingMapPack';
  const busyLabel = t(isDownloading ? `settings.${phase}` : 'settings.checking');
  return (
    <Button
      variant="tinted"
      icon="refresh"
      label={isBusy ? busyLabel : t('settings.checkForUpdates')}
      isBusy={isBusy}
      onPress={() => void runManualCheck()}
    />
  );
}

export function DataCard(): ReactElement {
  const t = useTranslate();
  const dataset = useAppStore('dataset', (state) => state.dataset);
  const mapPackInfo = useAppStore('dataset', (state) => state.mapPackInfo);
  const phase = useAppStore('update', (state) => state.phase);
  const lastCheckedAt = useAppStore('update', (state) => state.lastCheckedAt);

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="bus" tone="accent" />}
        title={t('settings.dataset')}
        subtitle={describeRelease(t, dataset)}
      />
      <Divider inset={ROW_TITLE_INSET} />
      <ListRow
        leading={<IconTile icon="map" tone={mapPackInfo ? 'accent' : 'neutral'} />}
        title={t('settings.streetMap')}
        subtitle={mapPackInfo ? describeRelease(t, mapPackInfo) : describeMissingMapPack(t, phase)}
      />
      <View style={styles.footer}>
        <UpdateButton />
        <AppText variant="secondary" color="secondaryText" isCentered>
          {describeLastCheck(t, lastCheckedAt)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xxs, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
