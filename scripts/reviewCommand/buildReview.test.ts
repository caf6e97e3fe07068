import type { Dataset } from '@/domain/dataset/types';
import { createDataset, createLandmark, createPath, createRoute } from '@test/fixtures/dataset';

import { buildReview } from './buildReview';
import type { TripChange } from './compareTrips';
import { renderReviewPage } from './ReviewPage';

const TODAY = '2027-01-09';
const LINE = createRoute({ code: 'A', direction: 'oneway', path: createPath([0, 0], [0, 3000]) });
const MARKET = createLandmark('Market', 0, 0);
const PLAZA = createLandmark('Plaza', 0, 3000);
const RELEASED = createDataset({ routes: [LINE], landmarks: [MARKET, PLAZA] });
const [CITY_RULE, ...OTHER_RULES] = RELEASED.fareRules;
const REVERSED_LINE = { ...LINE, path: LINE.path.toReversed() };
const RAISED_RULE = { ...CITY_RULE, baseFare: 14, perKm: 2 };

function reviewEdit(fields: Partial<Dataset>, released = RELEASED) {
  return buildReview(released, { ...released, ...fields }, TODAY);
}

function renderText(fields: Partial<Dataset>) {
  return renderReviewPage(reviewEdit(fields)).replace(/<style>[^]*<\/style>|<[^>]*>/g, '');
}

function formatTrips(trips: TripChange[]) {
  return trips.map(
    (trip) => `${trip.fromName} > ${trip.toName}: ${trip.before?.fare}, ${trip.after?.fare}`,
  );
}

test('unchanged data says so', () => {
  expect(renderText({})).toContain('No changes');
});

describe('paths', () => {
  test('a changed path has its length before and after', () => {
    const text = renderText({ routes: [{ ...LINE, path: createPath([0, 0], [0, 4500]) }] });
    expect(text).toMatch(/\+1\.5 km \(50%\).*before 3\.0 km.*after 4\.5 km/);
  });

  test('a reversed path is flagged', () => {
    expect(renderText({ routes: [REVERSED_LINE] })).toContain('Direction reversed');
  });

  test('a detour is not flagged as a reversal', () => {
    const path = createPath([0, 0], [0, 1000], [500, 1500], [0, 2000], [0, 3000]);
    expect(renderText({ routes: [{ ...LINE, path }] })).not.toContain('Direction reversed');
  });
});

describe('fares', () => {
  test('a changed rule is priced at 2, 6 and 12 km', () => {
    expect(renderText({ fareRules: [RAISED_RULE, ...OTHER_RULES] })).toMatch(
      /₱13 → ₱14.*₱16\.75 → ₱18.*₱27\.50 → ₱30/,
    );
  });

  test('a future rate is listed under its own date', () => {
    const upcomingFareRules = [{ ...RAISED_RULE, effectiveDate: '2028-01-01' }];
    expect(reviewEdit({ upcomingFareRules }).farePeriods.map(({ date }) => date)).toEqual([
      '2028-01-01',
    ]);
  });
});

describe('landmarks', () => {
  test('a moved landmark has its distance and direction', () => {
    const landmarks = [MARKET, createLandmark('Plaza', 600, 3000)];
    expect(renderText({ landmarks })).toContain('Plaza600 m east');
  });

  test('a removed branch of a chain is not taken for a move', () => {
    const branch = createLandmark('Market', 900, 0);
    const released = { ...RELEASED, landmarks: [branch, MARKET] };
    expect(reviewEdit({ landmarks: [MARKET] }, released).landmarks).toEqual([
      { before: branch, latest: branch },
    ]);
  });

  test('a renamed landmark is not taken for a removal', () => {
    expect(renderText({ landmarks: [MARKET, { ...PLAZA, name: 'Park' }] })).toContain(
      'Plaza → Park',
    );
  });
});

describe('trips', () => {
  test('suspending the only route loses its trip', () => {
    const { trips } = reviewEdit({ routes: [{ ...LINE, active: false }] });
    expect(formatTrips(trips.lost)).toEqual(['Market > Plaza: 13, undefined']);
  });

  test('reversing a one-way route gains the opposite trip', () => {
    const { trips } = reviewEdit({ routes: [REVERSED_LINE] });
    expect(formatTrips(trips.gained)).toEqual(['Plaza > Market: undefined, 13']);
  });

  test('a future rate reprices trips', () => {
    const upcomingFareRules = [{ ...RAISED_RULE, effectiveDate: '2028-01-01' }];
    const { trips } = reviewEdit({ upcomingFareRules });
    expect(formatTrips(trips.repriced)).toEqual(['Market > Plaza: 13, 14']);
  });

  test('moving a landmark away from the routes loses its trip', () => {
    const { trips } = reviewEdit({ landmarks: [MARKET, createLandmark('Plaza', 2000, 3000)] });
    expect(trips.lost).toHaveLength(1);
  });
});

test('markup in a name stays text', () => {
  const name = '"><b>Plaza & Co</b>';
  const terminals = [{ name, pathIndex: 0 }];
  const html = renderReviewPage(
    reviewEdit({
      routes: [{ ...REVERSED_LINE, code: name, signboard: name, terminals }],
      landmarks: [MARKET, { ...PLAZA, name }],
      attribution: name,
    }),
  );
  expect(html).toContain('&lt;b&gt;Plaza &amp; Co');
  expect(html).not.toContain('<b>');
});
