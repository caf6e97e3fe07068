import type { PassengerType } from '@/domain/fares/types';
import type { Cue } from '@/domain/guidance/cues';
import { getCurrentStep } from '@/domain/guidance/session';
import { findNextManeuver, getLegRemainingM } from '@/domain/guidance/tripProgress';
import type { Guidance } from '@/domain/guidance/types';
import { getRideFare } from '@/domain/planner/tripOption';
import type { RideLeg } from '@/domain/planner/types';

import { describeLeg, describeWalkTarget } from './describeLeg';
import { describeManeuver } from './describeManeuver';
import { describeDropOff, describeRideDirection } from './describeStep';
import { toDisplayDistance } from './format';
import type { Translate } from './translate';

/** Spells the unit out, because speech engines do not expand "m" in every language. */
function formatSpokenDistance(t: Translate, distanceM: number): string {
  const { value, unit } = toDisplayDistance(distanceM);
  return t(unit === 'km' ? 'voice.kilometres' : 'voice.metres', { value });
}

function describeWait(t: Translate, ride: RideLeg, passengerType: PassengerType): string[] {
  const fare = t('voice.pesos', { value: getRideFare(ride, passengerType) });
  return [
    t('voice.waitFor', { signboard: ride.route.signboard }),
    describeRideDirection(t, ride),
    t('guidance.fareReady', { fare }),
  ];
}

function describeRemainingWalk(t: Translate, guidance: Guidance): string {
  const step = getCurrentStep(guidance);
  return t('steps.walkTo', {
    distance: formatSpokenDistance(t, getLegRemainingM(step, guidance.session)),
    place: describeWalkTarget(t, step.leg.to),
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
      return [describeLeg(t, step.leg, passengerType)];
    case 'walk':
      return [describeRemainingWalk(t, guidance)].concat(describeNextManeuver(t, guidance) ?? []);
    case 'wait':
      return describeWait(t, step.leg, passengerType);
    case 'ride': {
      const distance = formatSpokenDistance(t, getLegRemainingM(step, guidance.session));
      return [t('voice.inDistance', { distance, action: describeDropOff(t, step.leg) })];
    }
    case 'arrival':
      return [t('guidance.arrived'), guidance.itinerary.option.to.label];
  }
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
    case 'signalLost':
      return [t(`guidance.${cue}`)];
    case 'offLeg':
    case 'wrongWay':
    case 'pastDropOff':
      return [t(`guidance.${cue}.title`), t(`guidance.${cue}.advice`)];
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
  return sentences.map((sentence) => `${sentence}.`).join(' ');
}
