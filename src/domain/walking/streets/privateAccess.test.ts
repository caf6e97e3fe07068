import { createPoint } from '@test/fixtures/dataset';
import type { Offset } from '@test/fixtures/mapPack';
import {
  createStreet,
  createWalkRouter,
  findWalkBetweenPins,
  formatPath,
} from '@test/fixtures/streetWalks';

/** A public crescent, whose two arms a private lane with a side street connects. */
const MAP = {
  streets: [
    createStreet('0,-60 > 0,0 > 0,200 > 200,200 > 200,0 > 200,-60'),
    createStreet('0,0 > 100,0 > 200,0', { isPrivate: true }),
    createStreet('100,0 > 100,80', { isPrivate: true }),
    createStreet('0,0 > -80,0', { isPrivate: true }),
  ],
};

function traceWalk(from: Offset, to: Offset) {
  return formatPath(findWalkBetweenPins(MAP, from, to)?.geometry);
}

test('a walk between public streets does not cut through a private lane', () => {
  expect(traceWalk([0, -50], [200, -50])).toBe('0,-50 > 0,0 > 0,200 > 200,200 > 200,0 > 200,-50');
});

test('a walk enters private streets to reach a pin inside', () => {
  expect(traceWalk([0, -50], [100, 60])).toBe('0,-50 > 0,0 > 100,0 > 100,60');
});

test('a walk from a pin inside leaves by the nearer exit', () => {
  expect(traceWalk([100, 60], [200, -50])).toBe('100,60 > 100,0 > 200,0 > 200,-50');
});

test('a walk from one private street does not cut through another', () => {
  expect(traceWalk([-60, 0], [200, -50])).toBe('-60,0 > 0,0 > 0,200 > 200,200 > 200,0 > 200,-50');
});

test('a pin at the mouth of a private lane is not inside it', () => {
  expect(traceWalk([4, 0], [200, -50])).toContain('0,200 > 200,200');
});

test('a stop at the mouth of a private lane is not inside it', () => {
  const tree = createWalkRouter(MAP).buildWalkTree(createPoint(200, -50), 800);
  expect(formatPath(tree.findWalkTo(createPoint(12, 0))?.geometry)).toContain('200,200 > 0,200');
});
