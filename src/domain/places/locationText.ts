import { decode as decodeGeohash } from 'ngeohash';

import type { Area } from '@/domain/dataset/types';
import { formatCoordinates, toGeoPoint, type LatLng } from '@/domain/geo/coordinates';

import { hasAreaName, isFullAddress } from './addressText';
import { findArea } from './coverage';
import { findPlusCodeLocality, findPoint } from './pointText';
import type { PlaceMatch } from './types';

/** Fits a chat message with the longest of map links. */
export const MAX_LOCATION_TEXT_LENGTH = 2000;
const MAX_LABEL_LENGTH = 80;

type LocationText =
  | { kind: 'point'; match: PlaceMatch }
  /** `words` is what to look up: for an unreadable link, the message around it. */
  | { kind: 'typed' | 'address' | 'unreadableLink'; words: string }
  | { kind: 'outsideArea' | 'tooLong' };

/** What a link points at. `name` is empty if the link has none. */
interface LinkTarget {
  point: LatLng | null;
  name: string;
}

/** A URL, a geo: URI, or a link without its scheme, such as "maps.app.goo.gl/x". */
const LINK = /\b(?:https?:\/\/|geo:|(?:[a-z]{1,20}\.){1,3}(?:com|org|gl|ly|ph|apple|codes)\/)\S+/gi;
const TRAILING_PUNCTUATION = /[.,;!?)"'”>]+$/;

/** Parameters of Google, Apple and Waze links and of geo: URIs, in order of precedence. */
const TARGET_PARAMETERS = ['destination', 'daddr', 'q', 'query', 'name', 'address'];
const POINT_PARAMETERS = ['coordinate', 'to', 'll', 'latlng'];

/** Classifies what a rider typed or pasted into place search, or what another app sent. */
export function parseLocationText(text: string, areas: Area[]): LocationText {
  if (text.length > MAX_LOCATION_TEXT_LENGTH) return { kind: 'tooLong' };
  const referencePoint = areas[0].outline[0];
  // Apps send geo: URIs with unescaped spaces.
  const links = /^geo:\S+[?&]q=.*$/i.test(text) ? [text] : (text.match(LINK) ?? []);
  const message = links.reduce((remainder, link) => remainder.replace(link, '\n'), text).trim();
  const targets = links.map((link) => readLink(link, referencePoint));

  for (const { point, name } of targets) {
    if (point) return locatePoint(point, name, areas);
  }
  const point = findPoint(message, referencePoint);
  if (point) {
    const locality = findPlusCodeLocality(message);
    const isElsewhere = locality !== null && !hasAreaName(locality, areas);
    return isElsewhere ? { kind: 'outsideArea' } : locatePoint(point, '', areas);
  }
  const linkedName = targets.find(({ name }) => name !== '')?.name;
  if (linkedName) return { kind: 'address', words: linkedName };
  if (links.length > 0) return { kind: 'unreadableLink', words: message };
  return { kind: isFullAddress(text) ? 'address' : 'typed', words: text };
}

function locatePoint(point: LatLng, name: string, areas: Area[]): LocationText {
  const area = findArea(areas, point);
  if (!area) return { kind: 'outsideArea' };
  const label = name.split(',')[0].trim().slice(0, MAX_LABEL_LENGTH);
  const match: PlaceMatch = {
    ...toGeoPoint(point),
    label: label || formatCoordinates(point),
    source: label ? 'search' : 'pin',
    category: null,
    streetName: null,
    landmarkName: null,
    barangay: null,
    areaName: area.name,
  };
  return { kind: 'point', match };
}

function readLink(link: string, referencePoint: LatLng): LinkTarget {
  try {
    const absoluteLink = /^(?:https?|geo):/i.test(link) ? link : `https://${link}`;
    const url = new URL(absoluteLink.replace(TRAILING_PUNCTUATION, ''));
    // Messenger wraps each link in a redirect.
    const wrappedLink = url.searchParams.get('u');
    return readUrl(wrappedLink?.startsWith('http') ? new URL(wrappedLink) : url, referencePoint);
  } catch {
    // `URL` and `decodeURIComponent` throw on a malformed or truncated link.
    return { point: null, name: '' };
  }
}

function readUrl(url: URL, referencePoint: LatLng): LinkTarget {
  const target = getParameter(url, TARGET_PARAMETERS) || getGooglePathTarget(url);
  const targetPoint = findPoint(target, referencePoint);
  // A label follows the coordinates in brackets: "10.67,122.95(Meeting point)".
  if (targetPoint) return { point: targetPoint, name: /\(([^)]*)/.exec(target)?.[1] ?? '' };

  const path = decodeURIComponent(url.pathname);
  // After a search or directions, "@lat,lng" is only the centre of the sender's view.
  const isViewport = /\/(?:search|dir)\//.test(path);
  // "geo:0,0" stands for no position.
  const isPlaceholder = /^[0.,]+$/.test(path);
  const point =
    findGooglePin(path + url.search) ??
    findPoint(getParameter(url, POINT_PARAMETERS).replace(/^ll\./, ''), referencePoint) ??
    findWazeGeohash(path) ??
    findPoint(getOpenStreetMapPosition(url), referencePoint) ??
    (isViewport || isPlaceholder ? null : findPoint(path, referencePoint));
  return { point, name: target };
}

function getParameter({ searchParams }: URL, names: string[]): string {
  return names.map((name) => searchParams.get(name)?.trim()).find(Boolean) ?? '';
}

/** Returns NAME of "/maps/place/NAME/@…" or "/maps/search/NAME", or the last stop of "/maps/dir". */
function getGooglePathTarget({ pathname }: URL): string {
  const stops = /\/maps\/(?:place|search|dir)(\/.*?)??\/?(?:\/@|\/data=|$)/.exec(pathname)?.[1];
  return decodeURIComponent((stops?.split('/').at(-1) ?? '').replaceAll('+', ' '));
}

/** Reads the last marker of a link's data: "!3dLAT!4dLNG" for a place, "!1dLNG!2dLAT" for a stop. */
function findGooglePin(data: string): LatLng | null {
  const place = /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/.exec(data);
  if (place) return [Number(place[1]), Number(place[2])];
  const stop = /^.*!1d(-?[\d.]+)!2d(-?[\d.]+)/.exec(data);
  return stop && [Number(stop[2]), Number(stop[1])];
}

/** Returns the marker of "?mlat=LAT&mlon=LNG", or else the view's centre of "#map=ZOOM/LAT/LNG". */
function getOpenStreetMapPosition({ searchParams, hash }: URL): string {
  if (searchParams.has('mlat')) return `${searchParams.get('mlat')},${searchParams.get('mlon')}`;
  return /^#map=\d+\/([^&]+)/.exec(hash)?.[1] ?? '';
}

function findWazeGeohash(path: string): LatLng | null {
  const geohash = /^\/ul\/h([0-9b-hjkmnp-z]{7,12})$/.exec(path)?.[1];
  if (!geohash) return null;
  const { latitude, longitude } = decodeGeohash(geohash);
  return [latitude, longitude];
}
