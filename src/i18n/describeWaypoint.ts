import { hasNearbyLandmark } from '@/domain/planner/options/waypoints';
import type { Roadside, RoadsideLandmark } from '@/domain/planner/options/waypointTypes';
import type { Waypoint } from '@/domain/planner/types';

import { formatPlaceLabel } from './describePlace';
import { capitalizeText, formatDistance } from './format';
import type { Translate } from './translate';

/** Nobody judges the distance from a landmark more finely. */
const LANDMARK_DISTANCE_STEP_M = 50;

export interface WaypointText {
  /** A heading: "Near SM City". */
  title: string;
  /** What else is known: "Rizal corner San Juan". */
  detail: string | null;
  /** Follows "Get off", with its own preposition: "near SM City". */
  location: string;
  /** `location`, then `detail`. */
  address: string;
  /** Follows "Walk to": "the road near SM City". */
  target: string;
}

/** One way to identify a point. A phrase that is no name, such as "near X", has no `noun`. */
interface Phrase {
  location: string;
  noun?: string;
}

function createNamePhrase(t: Translate, place: string): Phrase {
  return { noun: place, location: t('steps.place.at', { place }) };
}

function formatLandmarkDistance(distanceM: number): string {
  const stepCount = Math.round(distanceM / LANDMARK_DISTANCE_STEP_M);
  return formatDistance(stepCount * LANDMARK_DISTANCE_STEP_M);
}

function createLandmarkPhrase(t: Translate, roadsideLandmark: RoadsideLandmark): Phrase {
  const landmark = roadsideLandmark.name;
  switch (roadsideLandmark.relation) {
    case 'at':
      return createNamePhrase(t, landmark);
    case 'near':
      return { location: t('common.near', { landmark }) };
    case 'past': {
      const distance = formatLandmarkDistance(roadsideLandmark.distanceM);
      return { location: t('steps.place.past', { distance, landmark }) };
    }
    case 'away': {
      const distance = formatLandmarkDistance(roadsideLandmark.distanceM);
      const direction = t(`steps.heading.${roadsideLandmark.direction}`);
      return { location: t('steps.place.away', { distance, direction, landmark }) };
    }
  }
}

/** Riders say "Lacson corner Burgos". */
function shortenStreetName(streetName: string): string {
  return streetName.replace(/ (Street|Avenue)$/, '');
}

function formatCorner(t: Translate, streetName: string | null, crossStreetName: string): string {
  if (!streetName) return t('steps.place.cornerOf', { crossStreet: crossStreetName });
  const [street, crossStreet] = [streetName, crossStreetName].map(shortenStreetName);
  return t('steps.place.corner', { street, crossStreet });
}

/** Returns the most precise phrase first. */
function listPhrases(t: Translate, roadside: Roadside): Phrase[] {
  const { landmark, streetName: street, crossStreetName, barangayName: barangay } = roadside;
  const isByLandmark = hasNearbyLandmark(roadside);
  const phrases: Phrase[] = [];
  if (landmark && isByLandmark) phrases.push(createLandmarkPhrase(t, landmark));
  if (crossStreetName) phrases.push(createNamePhrase(t, formatCorner(t, street, crossStreetName)));
  if (landmark && !isByLandmark) phrases.push(createLandmarkPhrase(t, landmark));
  if (street && !crossStreetName) {
    phrases.push({ noun: street, location: t('steps.place.on', { street }) });
  }
  if (barangay) phrases.push({ noun: barangay, location: t('steps.place.inArea', { barangay }) });
  return phrases;
}

/** Words a leg's end for every screen, the voice and shared text. */
export function describeWaypoint(t: Translate, waypoint: Waypoint): WaypointText {
  const phrases = waypoint.roadside ? listPhrases(t, waypoint.roadside) : [];
  const { noun, location } = phrases.at(0) ?? createNamePhrase(t, formatPlaceLabel(t, waypoint));
  const details = phrases.slice(1).map((phrase) => phrase.noun ?? phrase.location);
  return {
    title: capitalizeText(noun ?? location),
    detail: details.length > 0 ? capitalizeText(details.join(', ')) : null,
    location,
    address: [location, ...details].join(', '),
    target: noun ?? t('steps.place.road', { location }),
  };
}
