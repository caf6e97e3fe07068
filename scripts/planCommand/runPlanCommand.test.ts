import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createPlace } from '@test/fixtures/dataset';
import { createMapPack } from '@test/fixtures/mapPack';

import { runPlanCommand } from './runPlanCommand';
import type { TripOptionJson } from './serializeOption';

const directory = mkdtempSync(path.join(tmpdir(), 'pakadto-plan-'));
afterAll(() => rmSync(directory, { recursive: true }));

/** Runs the command with one file per option. A string is written as it is. */
function readResults(contentsByOption: Record<string, unknown>) {
  const args = Object.entries(contentsByOption).flatMap(([option, content]) => {
    const filePath = path.join(directory, `${option}.json`);
    writeFileSync(filePath, typeof content === 'string' ? content : JSON.stringify(content));
    return [`--${option}`, filePath];
  });
  return [...runPlanCommand(args)].map(
    (line) => JSON.parse(line) as Record<'options' | 'feederOptions', TripOptionJson[]>,
  );
}

function runWithFiles(contentsByOption: Record<string, unknown>) {
  return readResults(contentsByOption).map((result) => result.options);
}

function createLine(id: string, ...coordinates: number[][]) {
  return { properties: { id }, geometry: { type: 'LineString', coordinates } };
}

const libertad = { lat: 10.6585, lng: 122.948 };
const silay = { lat: 10.8, lng: 122.977 };
const cebuSouth = { lat: 10.3, lng: 123.9 };
const cebuNorth = { lat: 10.32, lng: 123.9 };
const cebuLine = createLine('north', [123.9, 10.3], [123.9, 10.32]);

test('prints the options of a query on the bundled dataset, recommended first', () => {
  const [[option]] = runWithFiles({ queries: [{ from: libertad, to: silay }] });

  expect(option.isRecommended).toBe(true);
  expect(option.legs.find((leg) => leg.routeId === 'bacolod-silay')?.instruction).toMatch(
    /^Ride .* toward Silay/,
  );
});

test.each([
  ['outside the covered area', cebuSouth],
  ['under 50 m away', { ...libertad, lat: libertad.lat + 0.0003 }],
])('prints no option for a destination %s', (_, to) => {
  expect(runWithFiles({ queries: [{ from: libertad, to }] })).toEqual([[]]);
});

test('--routes makes an open line a one-way route, with no coverage check', () => {
  const queries = [
    { from: cebuSouth, to: cebuNorth },
    { from: cebuNorth, to: cebuSouth },
  ];

  expect(runWithFiles({ queries, routes: { features: [cebuLine] } })).toMatchObject([
    [{ fare: 13, legs: [{ kind: 'ride', routeId: 'north', vehicleKind: 'traditional' }] }],
    [],
  ]);
});

test('prints a trip beyond the routes as a feeder option', () => {
  const queries = [cebuNorth, { ...cebuNorth, lng: 123.92 }].map((to) => ({ from: cebuSouth, to }));

  expect(readResults({ queries, routes: { features: [cebuLine] } })).toMatchObject([
    { feederOptions: [] },
    { options: [], feederOptions: [{ fare: 0, legs: [{ kind: 'feeder', mode: 'tricycle' }] }] },
  ]);
});

test('--routes accepts altitudes, point features and a byte order mark', () => {
  const terminal = { properties: {}, geometry: { type: 'Point', coordinates: [123.9, 10.3] } };
  const features = [terminal, createLine('north', [123.9, 10.3, 5], [123.9, 10.32, 9])];
  const routes = `\uFEFF${JSON.stringify({ features })}`;

  expect(runWithFiles({ queries: [{ from: cebuSouth, to: cebuNorth }], routes })).toMatchObject([
    [{ rides: 1 }],
  ]);
});

test('--map-pack measures walks along the streets', () => {
  const queries = [{ from: createPlace('A', 0, 0), to: createPlace('B', 200, 200) }];

  const [[option]] = runWithFiles({ queries, 'map-pack': createMapPack() });

  expect(option.walkM).toBeCloseTo(400, -1);
});

test.each([
  ['no --queries', {}, /--queries is required/],
  ['malformed JSON', { queries: '[{' }, /queries\.json: invalid JSON/],
  [
    'swapped coordinates',
    { queries: [{ from: libertad, to: { lat: 122.9, lng: 10.6 } }] },
    /at \[0\]\.to\.lat/,
  ],
  [
    'a line with no id',
    { queries: [], routes: { features: [{ ...cebuLine, properties: {} }] } },
    /features\[0\]\.properties\.id/,
  ],
  [
    'a repeated id',
    { queries: [], routes: { features: [cebuLine, cebuLine] } },
    /different properties\.id/,
  ],
  [
    'a file that is no map pack',
    { queries: [], 'map-pack': {} },
    /map-pack\.json: invalid content/,
  ],
])('names the cause of %s', (_, files, expectedMessage) => {
  expect(() => runWithFiles(files)).toThrow(expectedMessage);
});

test('npm run plan reports an error in one line and exits with status 1', () => {
  const { status, stdout, stderr } = spawnSync(
    'npm',
    ['run', '--silent', 'plan', '--', '--queries', 'missing.json'],
    { encoding: 'utf8' },
  );

  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toMatch(/^Cannot read missing\.json: .*no such file.*\n$/);
});
