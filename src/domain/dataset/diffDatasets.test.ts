import { runToCompletion } from '@/domain/incrementalTask';
import { createDataset } from '@test/fixtures/dataset';

import { diffDatasets } from './diffDatasets';
import type { Dataset } from './types';

const { routes, fareRules, landmarks } = createDataset();
const [route, ...otherRoutes] = routes;

const UPCOMING_RULE = { ...fareRules[0], perKm: 3, effectiveDate: '2028-01-01' };
const NOTICE = { id: 'strike', routeIds: [], startDate: '2020-01-01', text: 'Strike', source: '' };

const NO_CHANGES = {
  addedRouteCount: 0,
  changedRouteCount: 0,
  removedRouteCount: 0,
  addedNoticeCount: 0,
  haveFaresChanged: false,
  haveLandmarksChanged: false,
};

test.each<[string, Partial<Dataset>, object]>([
  ['a new route', { routes: [...routes, { ...route, id: 'new' }] }, { addedRouteCount: 1 }],
  ['a deleted route', { routes: otherRoutes }, { removedRouteCount: 1 }],
  [
    'a deactivated route',
    { routes: [{ ...route, active: false }, ...otherRoutes] },
    { removedRouteCount: 1 },
  ],
  [
    'a new path',
    { routes: [{ ...route, path: otherRoutes[0].path }, ...otherRoutes] },
    { changedRouteCount: 1 },
  ],
  ['a new survey date', { routes: [{ ...route, sourceDate: '2027-02-01' }, ...otherRoutes] }, {}],
  [
    'a new rate',
    { fareRules: fareRules.map((rule) => ({ ...rule, perKm: 3 })) },
    { haveFaresChanged: true },
  ],
  ['an upcoming rate', { upcomingFareRules: [UPCOMING_RULE] }, { haveFaresChanged: true }],
  ['a new notice', { notices: [{ ...NOTICE, endDate: '2028-01-01' }] }, { addedNoticeCount: 1 }],
  ['an expired notice', { notices: [{ ...NOTICE, endDate: '2020-01-01' }] }, {}],
  ['reordered fare rules', { fareRules: [...fareRules].reverse() }, {}],
  [
    'moved landmarks',
    { landmarks: landmarks.map((landmark) => ({ ...landmark, lat: 10.7 })) },
    { haveLandmarksChanged: true },
  ],
])('classifies %s', (_, fields, expectedChanges) => {
  const changes = runToCompletion(diffDatasets(createDataset(), createDataset(fields)));
  expect(changes).toEqual({ ...NO_CHANGES, ...expectedChanges });
});

test.each<[string, boolean, Partial<Dataset>]>([
  ['is withdrawn', true, {}],
  [
    'has begun',
    false,
    { publishedAt: '2028-01-02', fareRules: [UPCOMING_RULE, ...fareRules.slice(1)] },
  ],
])('when an upcoming rate %s, haveFaresChanged is %s', (_, expected, fields) => {
  const previous = createDataset({ upcomingFareRules: [UPCOMING_RULE] });
  const changes = runToCompletion(diffDatasets(previous, createDataset(fields)));
  expect(changes.haveFaresChanged).toBe(expected);
});
