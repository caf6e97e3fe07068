import type { PassengerType } from '@/domain/fares/types';
import type { Cue } from '@/domain/guidance/cues';
import { getCurrentStep } from '@/domain/guidance/session';
import { getActivity, getReturnTarget, measureDistanceFromStartM } from '@/domain/guidance/steps';
import {
  findNextManeuver,
  getLegRemainingM,
  hasDeparted,
  findRideInDoubt,
} from '@/domain/guidance/tripProgress';
import type { Deviation, FeederStep, Guidance, RideStep } from '@/domain/guidance/types';
import { getRideFare, getRouteRides } from '@/domain/planner/tripOption';

import { describeFeeder, describePickup } from './describeFeeder';
import { describeWalkTarget } from './describeLeg';
import { describeManeuver } from './describeManeuver';
import { formatPlaceLabel } from './describePlace';
import {
  describeCrossing,
  describeDropOff,
  describeRideDirection,
  describeWhereToWait,
} from './describeStep';
import { endSentence, toDisplayDistance } from './format';
import type { Translate } from './translate';

/** Spells the unit out, because speech engines do not expand "m" in every language. */
function formatSpokenDistance(t: Translate, distanceM: number): string {
  const { value, unit } = toDisplayDistance(distanceM);
  return t(unit === 'km' ? 'voice.kilometres' : 'voice.metres', { value });
}

function describeWait(
  t: Translate,
  { leg, legIndex }: RideStep,
  { itinerary }: Guidance,
  passengerType: PassengerType,
): string[] {
  const fare = t('voice.pesos', { value: getRideFare(leg, passengerType) });
  return [
    t('voice.waitFor', { signboard: getRouteRides(leg)[0].route.signboard }),
    describeRideDirection(t, leg),
    describeWhereToWait(t, leg, itinerary.option.legs[legIndex - 1]),
    t('guidance.fareReady', { fare }),
  ];
}

/** Leaves the distance to the pickup and the age of an account to the screen. */
function describeFeederStep(t: Translate, step: FeederStep, { session }: Guidance): string[] {
  const { leg } = step;
  if (hasDeparted(step, session)) {
    const distance = formatSpokenDistance(t, getLegRemainingM(step, session));
    return [t('voice.inDistance', { distance, action: describeDropOff(t, leg) })];
  }
  const { pickupHint } = leg;
  return [
    describeFeeder(t, leg),
    'name' in pickupHint
      ? t(`feeder.pickup.${pickupHint.kind}`, { name: pickupHint.name })
      : describePickup(t, leg),
    t(`feeder.fareAdvice.${leg.mode}`),
    ...(leg.needsReturnArrangement ? [t('feeder.arrangeReturn')] : []),
  ];
}

/** Describes the rest of a walk, or the way back to a step that the rider has left. */
function describeRemainingWalk(t: Translate, guidance: Guidance): string {
  const step = getCurrentStep(guidance);
  const { session } = guidance;
  const distanceM =
    session.fix && getActivity(step) === 'waiting'
      ? measureDistanceFromStartM(step, session.fix)
      : getLegRemainingM(step, session);
  return t('steps.walkTo', {
    distance: formatSpokenDistance(t, distanceM),
    place: describeWalkTarget(t, getReturnTarget(step)),
  });
}

function describeNextManeuver(t: Translate, guidance: Guidance): string | null {
  const next = findNextManeuver(getCurrentStep(guidance), guidance.session);
  if (!next) return null;

  const action = describeManeuver(t, next.maneuver);
  if (next.maneuver.turn === 'depart') return action;
  const distance = formatSpokenDistance(t, next.distanceM);
  return t('voice.inDistance', { distance, action });
}

function describeStep(t: Translate, guidance: Guidance, passengerType: PassengerType): string[] {
  const step = getCurrentStep(guidance);
  switch (step.kind) {
    case 'feeder':
      return describeFeederStep(t, step, guidance);
    case 'walk':
      return [
        hasDeparted(step, guidance.session) ? null : describeCrossing(t, step.leg),
        describeRemainingWalk(t, guidance),
        describeNextManeuver(t, guidance),
      ].filter((sentence) => sentence !== null);
    case 'wait':
      return describeWait(t, step, guidance, passengerType);
    case 'ride': {
      const distance = formatSpokenDistance(t, getLegRemainingM(step, guidance.session));
      return [t('voice.inDistance', { distance, action: describeDropOff(t, step.leg) })];
    }
    case 'arrival':
      return [t('guidance.arrived'), formatPlaceLabel(t, guidance.itinerary.option.to)];
  }
}

export function describeDeviationAdvice(
  t: Translate,
  deviation: Deviation,
  guidance: Guidance,
): string {
  return t(`guidance.${findRideInDoubt(guidance) ? 'missedTransfer' : deviation}.advice`);
}

function describeCue(
  t: Translate,
  cue: Cue,
  guidance: Guidance,
  passengerType: PassengerType,
): string[] {
  switch (cue) {
    case 'step':
      return describeStep(t, guidance, passengerType);
    case 'maneuver':
      return [describeNextManeuver(t, guidance) ?? describeRemainingWalk(t, guidance)];
    case 'getReady':
      return [t('guidance.getReady'), describeDropOff(t, getCurrentStep(guidance).leg)];
    case 'getOff':
      return [t('guidance.getOff')];
    case 'signalLost': {
      const isWeak = guidance.session.signalProblem === 'weak';
      return [t(isWeak ? 'guidance.weakSignal' : 'guidance.signalLost'), t('voice.noAlerts')];
    }
    case 'offLeg':
    case 'wrongWay':
    case 'pastDropOff':
      return [t(`guidance.${cue}.title`), describeDeviationAdvice(t, cue, guidance)];
  }
}

/** Returns the text to speak for `cues`, which `guidance` has just produced. */
export function describeCues(
  t: Translate,
  cues: Cue[],
  guidance: Guidance,
  passengerType: PassengerType,
): string {
  const sentences = cues.flatMap((cue) => describeCue(t, cue, guidance, passengerType));
  return sentences.map(endSentence).join(' ');
}
