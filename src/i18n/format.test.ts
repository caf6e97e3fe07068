import {
  formatAddress,
  formatArrivalTime,
  formatDate,
  formatDistance,
  formatDuration,
  formatFare,
} from './format';
import { translators } from './translate';

test.each([
  [13, '₱13'],
  [17.25, '₱17.25'],
  [10.5, '₱10.50'],
])('formatFare(%d) is %s', (pesos, expected) => {
  expect(formatFare(pesos)).toBe(expected);
});

test.each([
  [224, '220 m'],
  [994, '990 m'],
  [996, '1.0 km'],
  [3440, '3.4 km'],
])('formatDistance(%d) is %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  [0.2, '1 min'],
  [59, '59 min'],
  [75, '1 h 15 min'],
])('formatDuration(%d) is %s', (durationMin, expected) => {
  expect(formatDuration(translators.en, durationMin)).toBe(expected);
});

test.each([
  ['en', 'Oct 8, 2023'],
  ['hil', 'Okt 8, 2023'],
] as const)('formatDate in %s is %s', (language, expected) => {
  expect(formatDate(translators[language], '2023-10-08')).toBe(expected);
});

test.each([
  ['Lacson Street', 'Capitol Park', 'Lacson Street, near Capitol Park, Bacolod'],
  ['Lacson Street', null, 'Lacson Street, Bata, Bacolod'],
  [null, 'Capitol Park', 'Near Capitol Park, Bacolod'],
])('formatAddress with street %s and landmark %s is "%s"', (streetName, landmarkName, expected) => {
  const address = { streetName, landmarkName, barangay: 'Bata', areaName: 'Bacolod' };

  expect(formatAddress(translators.en, address)).toBe(expected);
});

test.each([
  ['07:30', 26, '8:00 AM'],
  ['07:30', 30.2, '8:00 AM'],
  ['11:45', 17, '12:05 PM'],
  ['23:50', 21, '12:15 AM'],
])(
  'leaving at %s in Manila, a trip of %d minutes arrives around %s',
  (time, durationMin, expected) => {
    const nowMs = Date.parse(`2027-01-09T${time}:20+08:00`);

    expect(formatArrivalTime(translators.en, nowMs, durationMin)).toBe(expected);
  },
);
