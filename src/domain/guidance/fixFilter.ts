import { fromLngLat, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler, measureBearingDeg, measureDistanceM } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';

import {
  computeToleranceM,
  estimatePosition,
  GOOD_ACCURACY_M,
  type Position,
  type TimedFix,
} from './position';
import { MAX_SPEED_MPS } from './thresholds';

const MAX_USABLE_ACCURACY_M = 120;

/** A jump lasts one or two fixes, so this many that agree with each other are the rider's. */
const CONFIRMING_FIX_COUNT = 3;

/** The most outliers that two jumps in a row can explain. */
const MAX_OUTLIER_COUNT = 4;

const TRACK_DURATION_S = 12;

/** How far a fix may lie from the predicted course: noise, plus turns and changes of speed. */
const GATE = { baseM: 60, growthMps: 8 };

/** A shorter interval between two fixes is never a dropout. */
const MIN_DROPOUT_S = 6;

export interface FixFilter {
  /** The accepted fixes of the last few seconds, oldest first. */
  track: TimedFix[];
  /** The latest outliers that agree with each other. They replace `track` once confirmed. */
  candidateTrack: TimedFix[];
  /** The number of outliers since the last accepted fix. */
  outlierCount: number;
  lastConfirmedPosition: Position | null;
  /** When the last usable fix was received, on the device's clock and on the filter's. */
  clock: { nowMs: number; timeS: number };
}

interface FilterResult {
  filter: FixFilter;
  /** Null if the fix was discarded, or is held as an outlier. */
  position: Position | null;
  isSignalUsable: boolean;
}

export function createFixFilter(nowMs: number): FixFilter {
  const clock = { nowMs, timeS: 0 };
  return { track: [], candidateTrack: [], outlierCount: 0, lastConfirmedPosition: null, clock };
}

/** Every comparison with NaN is false, so this also rejects a missing number. */
function isUsable({ point: [lat, lng], accuracyM }: LocationFix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && accuracyM <= MAX_USABLE_ACCURACY_M;
}

function toFiniteOrNull(value: number | null): number | null {
  return Number.isFinite(value) ? value : null;
}

function measureDurationS(track: TimedFix[]): number {
  return track[track.length - 1].timeS - track[0].timeS;
}

/** Returns the mean interval between the fixes of `track`; Infinity if it has only one. */
function measureFixIntervalS(track: TimedFix[]): number {
  return track.length < 2 ? Infinity : measureDurationS(track) / (track.length - 1);
}

/** Returns where the rider is after `elapsedS` more at the velocity of `track`. */
function predictPoint(track: TimedFix[], elapsedS: number): LatLng {
  const [first, last] = [track[0], track[track.length - 1]];
  const durationS = Math.max(1, measureDurationS(track));
  const speedMps = last.speedMps || measureDistanceM(first.point, last.point) / durationS;
  const headingDeg = last.headingDeg ?? measureBearingDeg(first.point, last.point);
  const ruler = createRuler(last.point);
  return fromLngLat(ruler.destination(toLngLat(last.point), speedMps * elapsedS, headingDeg));
}

/** Checks whether `fix` lies near the line from the end of `track` to its predicted point. */
function continuesTrack(track: TimedFix[], fix: TimedFix): boolean {
  const last = track.at(-1);
  if (!last) return true;

  const elapsedS = fix.timeS - last.timeS;
  // The gate does not grow through a dropout, because the first fix after one is often wrong.
  const intervalS = Math.min(elapsedS, Math.max(MIN_DROPOUT_S, measureFixIntervalS(track)));
  const isSpeedKnown = track.length > 1 || last.headingDeg !== null;
  const growthM = intervalS * (isSpeedKnown ? GATE.growthMps : MAX_SPEED_MPS);
  const gateM = GATE.baseM + growthM + Math.max(computeToleranceM(last), computeToleranceM(fix));

  const ruler = createRuler(last.point);
  const point = toLngLat(fix.point);
  if (ruler.distance(point, toLngLat(last.point)) <= gateM) return true;
  const course = [last.point, predictPoint(track, elapsedS)].map(toLngLat);
  return ruler.distance(point, ruler.pointOnLine(course, point).point) <= gateM;
}

/** Averages an inaccurate `fix` with the previous one. A good fix is left as it is. */
function smoothFix(previous: TimedFix, fix: TimedFix): TimedFix {
  const weight = ((fix.timeS - previous.timeS) * GOOD_ACCURACY_M) / fix.accuracyM;
  if (fix.accuracyM <= GOOD_ACCURACY_M || weight >= 1) return fix;
  const [lat, lng] = previous.point;
  return {
    ...fix,
    point: [lat + weight * (fix.point[0] - lat), lng + weight * (fix.point[1] - lng)],
  };
}

function extendTrack(track: TimedFix[], fix: TimedFix): TimedFix[] {
  const previous = track.at(-1);
  return [...track, previous ? smoothFix(previous, fix) : fix].filter(
    ({ timeS }, index, fixes) =>
      fix.timeS - timeS <= TRACK_DURATION_S || fixes.length - index <= CONFIRMING_FIX_COUNT,
  );
}

/** Two jumps in a row can agree, so replacing a long `track` requires more outliers. */
function isTrackReplaced({ track, outlierCount }: FixFilter, candidateTrack: TimedFix[]): boolean {
  if (candidateTrack.length < CONFIRMING_FIX_COUNT) return false;
  return (
    outlierCount >= MAX_OUTLIER_COUNT ||
    measureDurationS(track) < TRACK_DURATION_S / 2 ||
    measureDurationS(candidateTrack) > TRACK_DURATION_S
  );
}

function acceptTrack(
  filter: FixFilter,
  track: TimedFix[],
  clock: FixFilter['clock'],
): FilterResult {
  const isConfirmed = track.length >= CONFIRMING_FIX_COUNT;
  const position = estimatePosition(track, filter.lastConfirmedPosition, isConfirmed);
  const lastConfirmedPosition = isConfirmed ? position : filter.lastConfirmedPosition;
  return {
    filter: { track, candidateTrack: [], outlierCount: 0, lastConfirmedPosition, clock },
    position,
    isSignalUsable: true,
  };
}

/** Turns raw fixes into positions: discards unusable ones, holds outliers and smooths weak ones. */
export function filterFix(filter: FixFilter, rawFix: LocationFix, nowMs: number): FilterResult {
  if (!isUsable(rawFix)) return { filter, position: null, isSignalUsable: false };

  // The watch asks for one fix a second. A busy phone delivers several of them at once.
  const timeS = filter.clock.timeS + Math.max(1, (nowMs - filter.clock.nowMs) / 1000);
  const clock = { nowMs, timeS };
  const fix = {
    point: rawFix.point,
    accuracyM: rawFix.accuracyM,
    timestampMs: rawFix.timestampMs,
    speedMps: toFiniteOrNull(rawFix.speedMps),
    headingDeg: toFiniteOrNull(rawFix.headingDeg),
    timeS,
  };
  if (continuesTrack(filter.track, fix)) {
    return acceptTrack(filter, extendTrack(filter.track, fix), clock);
  }

  const candidateTrack = continuesTrack(filter.candidateTrack, fix)
    ? extendTrack(filter.candidateTrack, fix)
    : [fix];
  if (isTrackReplaced(filter, candidateTrack)) return acceptTrack(filter, candidateTrack, clock);

  const outlierCount = filter.outlierCount + 1;
  return {
    filter: { ...filter, candidateTrack, outlierCount, clock },
    position: null,
    isSignalUsable: outlierCount <= MAX_OUTLIER_COUNT,
  };
}

/**
 * Returns the held outlier as an unconfirmed position, once the fix that would have confirmed or
 * refuted it is overdue.
 */
export function findOverdueOutlier(filter: FixFilter, nowMs: number): Position | null {
  if (filter.candidateTrack.length === 0) return null;
  const timeoutS = Math.min(
    CONFIRMING_FIX_COUNT * measureFixIntervalS(filter.track),
    TRACK_DURATION_S,
  );
  if (nowMs - filter.clock.nowMs < timeoutS * 1000) return null;
  return estimatePosition(filter.candidateTrack, filter.lastConfirmedPosition, false);
}
