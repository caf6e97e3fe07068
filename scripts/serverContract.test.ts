/** Corrupts each value of a valid document in turn, and validates the result on both sides. */
import { execFileSync } from 'node:child_process';

import { encode } from '@mapbox/polyline';

import { parseDataset } from '@/domain/dataset/parseDataset';
import { runToCompletion } from '@/domain/incrementalTask';
import { decodeMapPack } from '@/domain/mapPack/decodeMapPack';
import { parseMapPack } from '@/domain/mapPack/parseMapPack';
import { createDataset, createPath } from '@test/fixtures/dataset';
import { createMapPack, encodeRectangle, encodeStreets } from '@test/fixtures/mapPack';

import { PYTHON_PATH, SERVER_DIRECTORY } from './support/paths';

interface Mutation {
  description: string;
  value: unknown;
}

const NUMBERS = [-1, 0, 1, 1.5, 2, 3, 4, 91, 181, 2 ** 53];
const STRINGS = ['', '1', 'true', 'murcia', 'modern', '2027-02-30', '2027-01-06T00:00:00'];
const POLYLINES = [createPath([0, 0]), createPath([0, 0], [0, 20_100])].map((path) => encode(path));
const REPLACEMENTS = [undefined, null, true, [], {}, ...NUMBERS, ...STRINGS, ...POLYLINES];

function mutateArray(items: unknown[], path: string): Mutation[] {
  const [first, ...rest] = items;
  return [
    { description: `${path} without its first item`, value: rest },
    { description: `${path} with a duplicate item`, value: [first, ...items] },
    ...listMutations(first, `${path}[0]`).map((mutation) => ({
      ...mutation,
      value: [mutation.value, ...rest],
    })),
  ];
}

function mutateFields(object: object, path: string): Mutation[] {
  return Object.entries(object).flatMap(([key, value]) =>
    listMutations(value, `${path}.${key}`).map((mutation) => ({
      ...mutation,
      value: { ...object, [key]: mutation.value },
    })),
  );
}

function listMutations(original: unknown, path: string): Mutation[] {
  const mutations = REPLACEMENTS.map((value) => ({
    description: `${path} = ${JSON.stringify(value)}`,
    value,
  }));
  if (Array.isArray(original)) return [...mutations, ...mutateArray(original, path)];
  if (original && typeof original === 'object')
    return [...mutations, ...mutateFields(original, path)];
  return mutations;
}

function listPublishable(kind: string, mutations: Mutation[]): Mutation[] {
  const output = execFileSync(PYTHON_PATH, ['-m', 'tests.list_accepted', kind], {
    cwd: SERVER_DIRECTORY,
    input: mutations.map(({ value }) => JSON.stringify(value)).join('\n'),
    encoding: 'utf8',
  });
  return (output.match(/\d+/g) ?? []).map((index) => mutations[Number(index)]);
}

function throwsError(action: () => unknown): boolean {
  try {
    action();
    return false;
  } catch {
    return true;
  }
}

const { routes, fareRules, landmarks } = createDataset();

/** Sets every optional field, so that each is mutated too. */
const DATASET = createDataset({
  routes: [
    {
      ...routes[0],
      terminals: [{ name: 'South', pathIndex: 0, isStand: true }],
      isUnconfirmed: true,
      unmappedEnd: 'North',
    },
  ],
  landmarks: [{ ...landmarks[0], shortName: 'Market' }],
  upcomingFareRules: [{ ...fareRules[0], effectiveDate: '2028-01-01' }],
  notices: [
    {
      id: 'closure',
      routeIds: [routes[0].id],
      startDate: '2027-10-15',
      endDate: '2027-10-17',
      text: 'Closed',
      translations: { fil: 'Sarado', hil: 'Sirado' },
      source: 'Test',
    },
  ],
  connections: [
    {
      id: 'resort',
      mode: 'shuttle',
      place: { name: 'Resort', lat: 10.5, lng: 123.1 },
      pickup: { name: 'Market', lat: 10.66, lng: 122.95 },
      year: 2015,
      source: 'Test',
    },
  ],
});

const MAP_PACK = createMapPack({
  ...encodeStreets([
    {
      name: 'Bridge Street',
      isBridge: true,
      vertices: [
        [0, 0],
        [0, 100],
      ],
    },
    {
      vertices: [
        [-100, 100],
        [0, 100],
        [100, 100],
      ],
    },
  ]),
  compounds: [{ outline: encodeRectangle(10, 10, 90, 90), gates: encode(createPath([0, 50])) }],
});

test.each([
  {
    kind: 'dataset',
    document: DATASET,
    loadDocument: (json: unknown) => runToCompletion(parseDataset(json)),
  },
  {
    kind: 'map-pack',
    document: MAP_PACK,
    loadDocument: (json: unknown) =>
      runToCompletion(decodeMapPack(runToCompletion(parseMapPack(json)))),
  },
])('the publisher refuses every $kind that the app would', ({ kind, document, loadDocument }) => {
  const unchanged = { description: 'unchanged', value: document };
  const publishable = listPublishable(kind, [unchanged, ...mutateFields(document, kind)]);

  const refusedByApp = publishable.filter(({ value }) => throwsError(() => loadDocument(value)));

  expect(publishable).toContain(unchanged);
  expect(refusedByApp.map(({ description }) => description)).toEqual([]);
});
