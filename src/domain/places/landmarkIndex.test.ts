import type { Landmark } from '@/domain/dataset/types';
import { createLandmark, createPoint } from '@test/fixtures/dataset';

import { buildLandmarkIndex } from './landmarkIndex';

const MINOR = { isMajor: false };

function findName(landmarks: Landmark[], maxDistanceM = 300) {
  return buildLandmarkIndex(landmarks).findLandmark(createPoint(0, 0), maxDistanceM)?.name;
}

test('returns the nearest of equally prominent landmarks', () => {
  expect(findName([createLandmark('Far', 90, 0), createLandmark('Near', 0, 60)])).toBe('Near');
});

test('prefers a major landmark that is slightly further away', () => {
  expect(findName([createLandmark('Inn', 30, 0, MINOR), createLandmark('Mall', 0, 90)])).toBe(
    'Mall',
  );
});

test('prefers a minor landmark that is much nearer', () => {
  expect(findName([createLandmark('Inn', 30, 0, MINOR), createLandmark('Mall', 0, 250)])).toBe(
    'Inn',
  );
});

test('applies maxDistanceM as a radius, to major landmarks too', () => {
  expect(findName([createLandmark('Mall', 90, 90)], 100)).toBeUndefined();
});

test('ignores the centre of a barangay', () => {
  expect(findName([createLandmark('Bata', 0, 0, { category: 'barangay' })])).toBeUndefined();
});
