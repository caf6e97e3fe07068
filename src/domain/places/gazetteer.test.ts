import * as fc from 'fast-check';

import type { Landmark } from '@/domain/dataset/types';
import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import { runToCompletion } from '@/domain/incrementalTask';
import type { StreetMap } from '@/domain/mapPack/types';
import { createDataset, createLandmark, createPlace, createPoint } from '@test/fixtures/dataset';
import { createStreetMap, encodeStreets, type Offset } from '@test/fixtures/mapPack';

import { buildGazetteer } from './gazetteer';

function createNamed(name: string, fields: Partial<Landmark> = {}) {
  return createLandmark(name, 0, 0, { category: 'business', isMajor: false, ...fields });
}

function searchLandmarks(landmarks: Landmark[], query: string) {
  const gazetteer = runToCompletion(buildGazetteer(createDataset({ landmarks, routes: [] }), null));
  return gazetteer.search(query).map((match) => match.label);
}

function searchNames(names: string[], query: string) {
  return searchLandmarks(
    names.map((name) => createNamed(name)),
    query,
  );
}

function searchMap(streetMap: StreetMap | null, query: string, dataset = createDataset()) {
  return runToCompletion(buildGazetteer(dataset, streetMap)).search(query);
}

function createNamesakeStreets(name: string, ...paths: Offset[][]) {
  return createStreetMap(encodeStreets(paths.map((vertices) => ({ name, vertices }))));
}

describe('matching', () => {
  test.each([
    ['a missing accent', 'dona juliana', 'Doña Juliana'],
    ['a decomposed accent', 'Don\u0303a', 'Do\u00f1a Juliana'],
    ['a composed accent', 'DO\u00d1A', 'Don\u0303a Juliana'],
    ['unfinished words', 'lib mar', 'Libertad Market'],
    ['another word order', 'market libertad', 'Libertad Market'],
    ['a missing letter', 'mansiligan', 'Mansilingan'],
    ['a wrong first letter', 'kapitol', 'Capitol'],
    ['two swapped letters', 'palza', 'Plaza'],
    ['an abbreviated query', 'brgy sto nino', 'Barangay Santo Niño'],
    ['an abbreviated name', 'santa fe', 'Sta. Fe'],
    ['"St." as a saint', 'saint', 'St. Jude'],
    ['"St." as a street', 'street', 'Lacson St.'],
    ['a digit for a Roman numeral', '2', 'Zone II'],
    ['a Hiligaynon word', 'simbahan', 'Lupit Church'],
    ['a local word with several meanings', 'botika', 'Mercury Drug'],
    ['an ordinal word', 'sixth street', '6th Street'],
    ['a compound ordinal', 'twenty-first st', '21st Street'],
    ['a numeral for a word', '1st farmers', 'First Farmers'],
    ['a brand in words', 'seven eleven', '7-Eleven'],
    ['a brand in digits', '7/11', '7-Eleven'],
    ['a leading zero', 'brgy 01', 'Barangay 1'],
    ['a formal name', 'brgy hall felisa', 'Bahay Pamahalaan ng Barangay Felisa'],
    ['a Hiligaynon question', 'diin ang sm', 'SM City'],
    ['a Filipino question', 'paano pumunta sa ayala po', 'Ayala Malls'],
    ['an English question', 'how do I get to the ruins please', 'The Ruins'],
    ['a Hiligaynon preposition', 'atubang sang riverside', 'Riverside College'],
    ['an English preposition', 'in front of riverside', 'Riverside College'],
    ['a part of the place', 'riverside gate', 'Riverside College'],
    ["the city's abbreviation", 'ayala bcd', 'Ayala Malls'],
    ['a field label', 'Address: Calea, Bacolod City', 'Calea'],
    ['a name made of filler', 'go hotel', 'Go Hotels'],
    ['a full address', 'Calea, Lacson St, Bacolod, 6100 Negros Occidental, Philippines', 'Calea'],
    ['an address without commas', 'Calea Bacolod City 6100 Neg. Occ.', 'Calea'],
    ['a lot number', 'Blk 5 Lot 3, Villa Angela, Bacolod City', 'Villa Angela'],
    ['a missing space', 'lasalle', 'La Salle'],
    ['an extra space', 'save more', 'Savemore'],
    ['an extra space and a typo', 'magic land', 'Magikland'],
    ['a word that is an Object property', 'constructor', 'Constructor Supply'],
  ])('tolerates %s', (_, query, name) => {
    expect(searchNames([name, 'Highland Resort'], query)).toEqual([name]);
  });

  test('finds a place by its alias, once', () => {
    const landmark = createNamed('Government Center', { aliases: ['NGC', 'NGC Bacolod'] });

    expect(searchLandmarks([landmark], 'ngc')).toEqual(['Government Center']);
  });

  test('does not read a different number as a typo', () => {
    expect(searchNames(['Studio 1077'], '1078')).toEqual([]);
  });

  test('does not match on a common word alone', () => {
    expect(searchNames(['Rizal Street', 'Galo Street'], 'xyzzy street')).toEqual([]);
  });

  test('does not match on the area alone', () => {
    expect(searchNames(['Highland Resort'], 'bacolod')).toEqual([]);
  });

  test.each(['', '   ', '.*(', '🙂'])('finds nothing for %j', (query) => {
    expect(searchNames(['Libertad Market'], query)).toEqual([]);
  });

  test('returns distinct places for any text', () => {
    const gazetteer = runToCompletion(buildGazetteer(createDataset(), createStreetMap()));

    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary', size: 'large' })), (query) => {
        const matches = gazetteer.search(query);
        expect(new Set(matches).size).toBe(matches.length);
      }),
    );
  });
});

describe('weak matches', () => {
  test.each([
    ['concentrix', 'SMX Convention Center'],
    ['flyover', 'Love Radio'],
    ['ayala cebu', 'Ayala Malls'],
    ['SM City, Iloilo City', 'SM City'],
    ['Nena Store, Villa Angela, Bacolod', 'Villa Angela'],
  ])('"%s" only suggests %s', (query, label) => {
    const otherNames = Array.from({ length: 100 }, (_, index) => `Purok ${index}`);
    const dataset = createDataset({
      landmarks: [label, ...otherNames].map((name) => createNamed(name)),
    });
    const { search, suggest } = runToCompletion(buildGazetteer(dataset, null));

    expect(search(query)).toEqual([]);
    expect(suggest(query)).toMatchObject([{ label }]);
  });
});

describe('branches', () => {
  const branches = [
    createLandmark('Jollibee', 900, 900, { category: 'food', isMajor: true }),
    createLandmark('Jollibee', 30, 2500, { category: 'food', isMajor: false }),
    createLandmark('Jollibee East', 2000, 3000, { category: 'food', isMajor: false }),
  ];
  const landmarks = [...branches, createLandmark('Lagoon', 2100, 3000)];
  const { search } = runToCompletion(buildGazetteer(createDataset({ landmarks }), null));

  test.each(['jollibee lacson', 'lacson jollibee', 'Jollibee, Lacson St, Bacolod'])(
    '"%s" finds the branch on that street',
    (query) => {
      expect(search(query)[0]).toMatchObject({ lat: branches[1].lat, streetName: 'Lacson Street' });
    },
  );

  test('finds a branch by the landmark beside it', () => {
    expect(search('jollibee near lagoon')).toMatchObject([{ label: 'Jollibee East' }]);
  });

  test('lists the nearest branch first, whatever its suffix and prominence', () => {
    const matches = search('jollibee', createPlace('Origin', 2000, 9000));

    expect(matches.map(({ lat }) => lat)).toEqual([2, 1, 0].map((index) => branches[index].lat));
  });
});

describe('ranking', () => {
  test('orders an exact word before a completion, and that before a typo', () => {
    expect(searchNames(['Grenada', 'Granadaville', 'Granada'], 'granada')).toEqual([
      'Granada',
      'Granadaville',
      'Grenada',
    ]);
  });

  test('prefers the name that the query spells out in full', () => {
    expect(searchNames(['Bata High School', 'Bata'], 'bata')[0]).toBe('Bata');
  });

  test('prefers a major landmark', () => {
    const landmarks = [createNamed('Ayala Bakery'), createNamed('Ayala Malls', { isMajor: true })];

    expect(searchLandmarks(landmarks, 'ayala')[0]).toBe('Ayala Malls');
  });

  test.each<[string, Partial<Landmark>]>([
    ['rizal silay', { area: 'silay' }],
    ['rizal sumag', { barangay: 'Sum-ag' }],
    ['rizal school', { category: 'school' }],
  ])('"%s" prefers the place with %j', (query, fields) => {
    const landmarks = [
      createNamed('Rizal Hall', { isMajor: true }),
      createNamed('Rizal Annex', fields),
    ];

    expect(searchLandmarks(landmarks, query)[0]).toBe('Rizal Annex');
  });

  test('orders equal matches by their distance from the origin', () => {
    const branches = [3000, 1000, 2000].map((northM) => createLandmark('Jollibee', 0, northM));
    const gazetteer = runToCompletion(buildGazetteer(createDataset({ landmarks: branches }), null));

    const matches = gazetteer.search('jollibee', createPlace('Origin', 0, 0));

    expect(matches.map(({ lat }) => lat)).toEqual([1, 2, 0].map((index) => branches[index].lat));
  });

  test('returns at most 20 places', () => {
    const names = Array.from({ length: 30 }, (_, index) => `Purok ${index}`);

    expect(searchNames(names, 'purok')).toHaveLength(20);
  });
});

describe('entries', () => {
  test("places a route's street at its middle, near a landmark", () => {
    const [match] = searchMap(null, 'lacson st');

    expect(match).toMatchObject({ label: 'Lacson Street', landmarkName: 'Capitol Park' });
    expect(measureDistanceM(toLatLng(match), createPoint(0, 3750))).toBeLessThan(5);
  });

  test('lists a street once when both a route and the map pack have it', () => {
    const labels = searchMap(createStreetMap(), 'lacson').map((match) => match.label);

    expect(labels.filter((label) => label === 'Lacson Street')).toHaveLength(1);
  });

  test('keeps distant streets of one name apart', () => {
    const streetMap = createNamesakeStreets(
      'Rizal Street',
      [
        [0, 0],
        [300, 0],
      ],
      [
        [0, 15_000],
        [300, 15_000],
      ],
    );

    expect(searchMap(streetMap, 'rizal').map((match) => match.areaName)).toEqual([
      'Bacolod',
      'Silay',
    ]);
  });

  test('finds the corner of two streets', () => {
    const [match] = searchMap(createStreetMap(), 'lacson cor rizal');

    expect(match.label).toBe('Lacson Street & Rizal Street');
    expect(measureDistanceM(toLatLng(match), createPoint(0, 200))).toBeLessThan(5);
  });

  test('finds a place of the map pack', () => {
    expect(searchMap(createStreetMap(), 'sunrise')).toMatchObject([{ label: 'Sunrise Bakery' }]);
  });

  test('finds a barangay of the map pack', () => {
    expect(searchMap(createStreetMap(), 'brgy riverside')[0].category).toBe('barangay');
  });

  test('lists a barangay once when both the dataset and the map pack have it', () => {
    const dataset = createDataset({ landmarks: [createNamed('Centro', { category: 'barangay' })] });

    expect(searchMap(createStreetMap(), 'centro', dataset)).toHaveLength(1);
  });

  test('omits a map pack place in an area that the dataset lacks', () => {
    const streetMap = createStreetMap({ places: [createNamed('Mambukal', { area: 'murcia' })] });

    expect(searchMap(streetMap, 'mambukal')).toEqual([]);
  });
});
