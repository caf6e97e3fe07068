import type { DatasetChanges } from '@/domain/dataset/diffDatasets';
import { capitalizeText } from '@/i18n/format';
import type { MessageKey, Translate } from '@/i18n/translate';
import type { UpdateResult } from '@/services/updater/updateCheck';
import type { UpdateFailure } from '@/services/updater/updateError';
import type { Toast } from '@/store/toastStore';

const MESSAGE_KEYS_BY_FAILURE: Record<UpdateFailure, MessageKey> = {
  notConfigured: 'settings.failure.unavailable',
  offline: 'settings.failure.offline',
  unreachable: 'settings.failure.network',
  timeout: 'settings.failure.network',
  serverError: 'settings.failure.server',
  invalidManifest: 'settings.failure.portal',
  forbiddenUrl: 'settings.failure.verification',
  tooLarge: 'settings.failure.verification',
  checksumMismatch: 'settings.failure.verification',
  invalidContent: 'settings.failure.verification',
  newerSchema: 'settings.failure.newerSchema',
  storageError: 'settings.failure.storage',
};

function listChanges(t: Translate, changes: DatasetChanges): string[] {
  const { addedRouteCount, changedRouteCount, removedRouteCount, addedNoticeCount } = changes;
  const phrases = [
    addedRouteCount > 0 && t('settings.result.addedRoutes', { count: addedRouteCount }),
    changedRouteCount > 0 && t('settings.result.changedRoutes', { count: changedRouteCount }),
    removedRouteCount > 0 && t('settings.result.removedRoutes', { count: removedRouteCount }),
    addedNoticeCount > 0 && t('settings.result.addedNotices', { count: addedNoticeCount }),
    changes.haveFaresChanged && t('settings.result.faresUpdated'),
    changes.haveLandmarksChanged && t('settings.result.placesUpdated'),
  ].filter((phrase) => phrase !== false);
  return phrases.length > 0 ? phrases : [t('settings.result.datasetUpdated')];
}

export function describeUpdateResult(t: Translate, result: UpdateResult): Toast {
  const { datasetChanges, datasetFailure, isMapPackInstalled, mapPackFailure } = result;
  if (datasetFailure) return { kind: 'error', message: t(MESSAGE_KEYS_BY_FAILURE[datasetFailure]) };

  const phrases = datasetChanges ? listChanges(t, datasetChanges) : [];
  if (isMapPackInstalled) phrases.push(t('settings.result.mapPackInstalled'));
  const summary = capitalizeText(phrases.join(', '));
  if (!mapPackFailure)
    return { kind: 'success', message: summary || t('settings.result.upToDate') };

  const reason = t(MESSAGE_KEYS_BY_FAILURE[mapPackFailure]);
  const sentences = [summary, t('settings.result.mapPackFailed'), reason];
  return { kind: 'error', message: sentences.filter(Boolean).join('. ') };
}
