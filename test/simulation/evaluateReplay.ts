import { measureDistanceM } from '@/domain/geo/distance';
import { getRideLegs } from '@/domain/planner/tripOption';
import type { RideLeg, TripOption } from '@/domain/planner/types';

import type { ReplayFrame } from './replayFixes';
import type { ReceivedFix } from './simulateReception';
import type { TripSample } from './simulateTrip';

const GET_READY_RANGE_M = { min: 50, max: 600 };

/** "Get off here" is false further than this from the drop-off. */
const GET_OFF_RANGE_M = 150;

export type Frame = ReplayFrame<ReceivedFix>;

export type Fault =
  'falseWarning' | 'falseGetReady' | 'falseGetOff' | 'lateGetReady' | 'missingGetOff' | 'noArrival';

function findRideFaults(frames: Frame[], { geometry }: RideLeg, legIndex: number): Fault[] {
  const getReadyFixes = frames
    .filter(({ cues, step }) => cues.includes('getReady') && step.legIndex === legIndex)
    .map(({ fix }) => fix.truth);
  const getOffFixes = frames
    .filter(({ cues, step }) => cues.includes('getOff') && step.previousRide?.legIndex === legIndex)
    .map(({ fix }) => fix.truth);

  const isOnBoard = (fix: TripSample): boolean =>
    fix.legIndex === legIndex && fix.activity === 'riding';
  const measureToDropOffM = (fix: TripSample): number =>
    isOnBoard(fix) ? fix.remainingM : measureDistanceM(fix.point, geometry[geometry.length - 1]);
  const isFalse = (fixes: TripSample[], rangeM: number): boolean =>
    fixes.length > 1 || fixes.some((fix) => measureToDropOffM(fix) > rangeM);

  const faults: Fault[] = [];
  const firstFix = frames[0].fix.truth;
  const wasOverAtStart =
    firstFix.legIndex > legIndex || (firstFix.legIndex === legIndex && firstFix.remainingM === 0);
  if (isFalse(getReadyFixes, wasOverAtStart ? -1 : GET_READY_RANGE_M.max))
    faults.push('falseGetReady');
  if (isFalse(getOffFixes, wasOverAtStart ? -1 : GET_OFF_RANGE_M)) faults.push('falseGetOff');

  // A replay that starts at the end of the ride has no time for its alerts.
  if (!frames.some(({ fix }) => isOnBoard(fix.truth) && fix.truth.remainingM > GET_OFF_RANGE_M))
    return faults;
  if (!getReadyFixes.some((fix) => isOnBoard(fix) && fix.remainingM >= GET_READY_RANGE_M.min)) {
    faults.push('lateGetReady');
  }
  if (getOffFixes.length === 0) faults.push('missingGetOff');
  return faults;
}

/** Compares the replayed guidance of a rider who travelled `option` with the truth. */
export function findFaults(option: TripOption, frames: Frame[]): Fault[] {
  const faults = getRideLegs(option).flatMap((ride) =>
    findRideFaults(frames, ride, option.legs.indexOf(ride)),
  );
  const hasWarning = frames.some(({ session }) => session.deviation && session.fix?.isConfirmed);
  if (hasWarning) faults.push('falseWarning');
  if (frames[frames.length - 1].session.state !== 'ended') faults.push('noArrival');
  return faults;
}
