import * as fc from 'fast-check';

import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import { bundledDataset } from '@/services/bundledDataset';

import { MAX_LOCATION_TEXT_LENGTH, parseLocationText } from './locationText';

const POINT: LatLng = [10.678945, 122.951921];
const GOOGLE_MAPS = 'https://www.google.com/maps';

function parseText(text: string) {
  return parseLocationText(text, bundledDataset.areas);
}

function parseMatch(text: string) {
  const location = parseText(text);
  if (location.kind !== 'point') throw new Error(`Expected a point, received "${location.kind}".`);
  return location.match;
}

test.each([
  '10.678945, 122.951921',
  '10.678945 122.951921',
  '122.951921, 10.678945',
  '10,678945 122,951921',
  '10.678945° N, 122.951921° E',
  'Lat: 10.678945 Long: 122.951921',
  `10°40'44.2"N 122°57'06.9"E`,
  '10° 40′ 44″ N, 122° 57′ 7″ E',
  "N 10°40.737' E 122°57.115'",
  '7Q24MXH2+HQ',
  'mxh2+hq',
  'MXH2+HQC Bacolod, Negros Occidental',
  'Cafe, MXH2+HQC, Lacson St, Bacolod, 6100 Negros Occidental',
  'https://plus.codes/7Q24MXH2+HQ',
  'geo:10.678945,122.951921;u=35',
  'geo:0,0?q=10.678945,122.951921(Meeting%20point)',
  'https://maps.google.com/?q=10.678945,122.951921',
  'maps.google.com/maps?saddr=10.6,122.92&daddr=10.678945,122.951921',
  `${GOOGLE_MAPS}/search/?api=1&query=10.678945%2C122.951921`,
  `${GOOGLE_MAPS}/search/10.678945,+122.951921?entry=tts`,
  `${GOOGLE_MAPS}/@10.678945,122.951921,17z`,
  `${GOOGLE_MAPS}/place/Cafe/@10.67,122.94,16z/data=!4m2!8m2!3d10.678945!4d122.951921!16s`,
  `${GOOGLE_MAPS}/dir/Plaza/10.678945,122.951921/@10.67,122.94,16z/data=!2m2!1d122.94!2d10.66`,
  `${GOOGLE_MAPS}/dir//Cafe/@10.67,122.94,16z/data=!2m2!1d122.951921!2d10.678945`,
  'https://maps.apple.com/?ll=10.678945,122.951921&q=Cafe',
  'https://maps.apple.com/place?coordinate=10.678945,122.951921&name=Cafe',
  'https://waze.com/ul?ll=10.678945%2C122.951921&navigate=yes',
  'https://www.waze.com/live-map/directions?to=ll.10.678945%2C122.951921',
  'https://waze.com/ul/hw9zkvb4c7',
  'https://www.openstreetmap.org/?mlat=10.678945&mlon=122.951921#map=16/10.67/122.94',
  'openstreetmap.org/#map=19/10.678945/122.951921&layers=T',
  'https://l.facebook.com/l.php?u=https%3A%2F%2Fmaps.google.com%2F%3Fq%3D10.678945%2C122.951921',
])('reads the point of %s, alone and inside a message', (text) => {
  for (const message of [text, `Kita ta 5.30 diri (${text}). Salamat!`]) {
    expect(measureDistanceM(toLatLng(parseMatch(message)), POINT)).toBeLessThan(10);
  }
});

test.each([
  ['geo:0,0?q=10.678945, 122.951921 (Meeting point)', 'Meeting point'],
  [`${GOOGLE_MAPS}/place/Bob's+Caf%C3%A9,+Lacson+St/data=!3d10.678945!4d122.951921`, "Bob's Café"],
])('takes the label from %s', (text, expectedLabel) => {
  expect(parseMatch(text)).toMatchObject({ label: expectedLabel, source: 'search' });
});

test.each([
  'geo:0,0?q=Libertad+Market',
  'geo:0,0?q=Libertad Market',
  'geo:0.0,0.0?q=Libertad%20Market',
  `${GOOGLE_MAPS}/search/Libertad+Market/@10.67,122.94,13z`,
])('reads the name of %s', (text) => {
  expect(parseText(text)).toEqual({ kind: 'address', words: 'Libertad Market' });
});

test.each(['https://maps.app.goo.gl/AbC123', 'goo.gl/maps/AbC123', `${GOOGLE_MAPS}/place/%E0%A4`])(
  'keeps the message around the unreadable link %s',
  (link) => {
    expect(parseText(`Calea ${link}`)).toEqual({ kind: 'unreadableLink', words: 'Calea' });
  },
);

test.each([
  '14.5995, 120.9842',
  '10.678945 S, 122.951921 E',
  '7Q63HX2M+5P',
  'MXH2+HQ Quezon City, Metro Manila',
])('%s is outside the area', (text) => {
  expect(parseText(text).kind).toBe('outsideArea');
});

test.each(['7/11 110', '888', 'Barangay LS 107.1', 'zone 12, 14', `10°75'N 122°80'E`])(
  'reads no point in "%s"',
  (text) => {
    expect(parseText(text).kind).toBe('typed');
  },
);

test('refuses text over the length limit', () => {
  expect(parseText('1'.repeat(MAX_LOCATION_TEXT_LENGTH + 1)).kind).toBe('tooLong');
});

test('never throws on a damaged link', () => {
  const prefixes = fc.constantFrom('geo:', 'https://', `${GOOGLE_MAPS}/place/`, '10°');
  fc.assert(
    fc.property(prefixes, fc.string(), (prefix, text) => {
      expect(() => parseText(prefix + text)).not.toThrow();
    }),
  );
});
