import { translators } from '@/i18n/translate';
import type { UpdateResult } from '@/services/updater/updateCheck';

import { describeUpdateResult } from './describeUpdateResult';

const NO_CHANGES = {
  addedRouteCount: 0,
  changedRouteCount: 0,
  removedRouteCount: 0,
  addedNoticeCount: 0,
  haveFaresChanged: false,
  haveLandmarksChanged: false,
};

test.each<[string, UpdateResult]>([
  ['Routes and fares are up to date', {}],
  [
    '2 new routes, fares updated',
    { datasetChanges: { ...NO_CHANGES, addedRouteCount: 2, haveFaresChanged: true } },
  ],
  [
    '1 route changed, 3 routes removed',
    { datasetChanges: { ...NO_CHANGES, changedRouteCount: 1, removedRouteCount: 3 } },
  ],
  ['Route details updated', { datasetChanges: NO_CHANGES }],
  ['Street map downloaded', { isMapPackInstalled: true }],
])('reports the success "%s"', (message, result) => {
  expect(describeUpdateResult(translators.en, result)).toEqual({ kind: 'success', message });
});

test.each<[string, UpdateResult]>([
  ['Update Pakadto to get the latest data.', { datasetFailure: 'newerSchema' }],
  [
    'Fares updated. The street map wasn’t downloaded. Couldn’t connect. Check your signal and try again.',
    { datasetChanges: { ...NO_CHANGES, haveFaresChanged: true }, mapPackFailure: 'timeout' },
  ],
])('reports the failure "%s"', (message, result) => {
  expect(describeUpdateResult(translators.en, result)).toEqual({ kind: 'error', message });
});
