import { isDeepStrictEqual } from 'node:util';

import { findMinBy } from '@/domain/collections';
import { resolveFareRules } from '@/domain/dataset/fareRules';
import type {
  Connection,
  Dataset,
  FareRule,
  Landmark,
  Notice,
  RouteLine,
} from '@/domain/dataset/types';
import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';

import { compareTrips, type TripChanges } from './compareTrips';

/** An item in the release and in the working data. It is absent from at most one of them. */
export interface Change<Item> {
  before?: Item;
  after?: Item;
  /** `after`, or `before` for a removed item. */
  latest: Item;
}

/** The rules that differ from `date` on. */
export interface FarePeriod {
  date: string;
  rules: Change<FareRule>[];
}

export interface Review {
  released: Dataset;
  working: Dataset;
  today: string;
  routes: Change<RouteLine>[];
  farePeriods: FarePeriod[];
  landmarks: Change<Landmark>[];
  notices: Change<Notice>[];
  connections: Change<Connection>[];
  changedFields: (typeof OTHER_FIELDS)[number][];
  trips: TripChanges;
}

const OTHER_FIELDS = ['areas', 'seaOutline', 'attribution'] as const;

export function buildReview(released: Dataset, working: Dataset, today: string): Review {
  const farePeriods = compareFares(released, working, today);
  const landmarks = pairLandmarks(released.landmarks, working.landmarks);
  const majorLandmarks = landmarks
    .filter(({ before, after }) => before?.isMajor || after?.isMajor)
    .map(({ latest, before = latest }) => ({ before, after: latest }));
  // A rate that is published in advance reprices trips from its own date.
  const travelDate = farePeriods[0]?.date ?? today;
  return {
    released,
    working,
    today,
    routes: listChanges(released.routes, working.routes, getId),
    farePeriods,
    landmarks: landmarks.filter(isChanged),
    notices: listChanges(released.notices ?? [], working.notices ?? [], getId),
    connections: listChanges(released.connections ?? [], working.connections ?? [], getId),
    changedFields: OTHER_FIELDS.filter((key) => !isDeepStrictEqual(released[key], working[key])),
    trips: compareTrips(released, working, majorLandmarks, travelDate),
  };
}

function getId({ id }: { id: string }): string {
  return id;
}

function isChanged({ before, after }: Change<unknown>): boolean {
  return !isDeepStrictEqual(before, after);
}

function listChanges<Item>(
  itemsBefore: Item[],
  itemsAfter: Item[],
  getKey: (item: Item) => string,
): Change<Item>[] {
  const changesByKey = new Map<string, Change<Item>>();
  for (const before of itemsBefore) changesByKey.set(getKey(before), { before, latest: before });
  for (const after of itemsAfter) {
    changesByKey.set(getKey(after), { ...changesByKey.get(getKey(after)), after, latest: after });
  }
  return [...changesByKey.values()].filter(isChanged);
}

/** Compares the rules of today, and of each later date on which one of them begins. */
function compareFares(released: Dataset, working: Dataset, today: string): FarePeriod[] {
  const laterDates = [released, working]
    .flatMap((dataset) => dataset.upcomingFareRules ?? [])
    .map((rule) => rule.effectiveDate)
    .filter((date) => date > today);
  return [today, ...new Set(laterDates.sort())]
    .map((date) => {
      const rules = listChanges(
        resolveFareRules(released, date),
        resolveFareRules(working, date),
        (rule) => `${rule.zoneId} ${rule.vehicleKind}`,
      );
      const beginsOnDate = ({ before, after }: Change<FareRule>): boolean =>
        [today, before?.effectiveDate, after?.effectiveDate].includes(date);
      return { date, rules: rules.filter(beginsOnDate) };
    })
    .filter(({ rules }) => rules.length > 0);
}

export function measureShiftM(before: Landmark, after: Landmark): number {
  return measureDistanceM(toLatLng(before), toLatLng(after));
}

/** Landmarks have no id, and branches share a name, so the strictest match is taken first. */
const LANDMARK_MATCHERS: ((before: Landmark, after: Landmark) => boolean)[] = [
  (before, after) => before.name === after.name && measureShiftM(before, after) === 0,
  (before, after) => before.name === after.name,
  (before, after) => measureShiftM(before, after) === 0,
];

function pairLandmarks(itemsBefore: Landmark[], itemsAfter: Landmark[]): Change<Landmark>[] {
  const pairs: Change<Landmark>[] = [];
  const removed = new Set(itemsBefore);
  const added = new Set(itemsAfter);
  for (const isMatch of LANDMARK_MATCHERS) {
    for (const before of removed) {
      const candidates = [...added].filter((after) => isMatch(before, after));
      if (candidates.length === 0) continue;
      const after = findMinBy(candidates, (candidate) => measureShiftM(before, candidate));
      pairs.push({ before, after, latest: after });
      removed.delete(before);
      added.delete(after);
    }
  }
  return [
    ...pairs,
    ...Array.from(removed, (before) => ({ before, latest: before })),
    ...Array.from(added, (after) => ({ after, latest: after })),
  ];
}
