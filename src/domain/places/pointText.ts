import { convert } from 'geo-coordinates-parser';
import { decode, expand } from 'pluscodes';

import type { LatLng } from '@/domain/geo/coordinates';

const DECIMAL_DEGREES = String.raw`(-?\d{1,3}(?:\.\d+|,\d{4,}))\s?[°º]?`;
const DECIMAL_PAIR = new RegExp(
  String.raw`(?<![\d.])${DECIMAL_DEGREES}\s?([NS])?[\s,;/+]+(?:E\s?|(?:lng|lon[a-z]*)[\s:=]+)?${DECIMAL_DEGREES}(?:\s?([EW])\b)?`,
  'i',
);

const DEGREES_AND_MINUTES = String.raw`\d{1,3}\s?[°º]\s?[\d.]{1,12}\s?['′’]?(?:\s?[\d.]{1,12}\s?(?:["″”]|['′’]{2})?)?`;
const SEXAGESIMAL_PAIR = new RegExp(
  String.raw`(?:\b[NS]\s?|-)?${DEGREES_AND_MINUTES}\s?[NS]?[\s,;]*(?:[EW]\s?|-)?(?<!\d)${DEGREES_AND_MINUTES}(?:\s?[EW]\b)?`,
  'i',
);

/** Captures a full or short code up to its tenth digit, then any further digits. */
const PLUS_CODE =
  /\b((?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2})([2-9CFGHJMPQRVWX]{0,5})\b/i;
const FULL_PLUS_CODE_LENGTH = 11;

/**
 * Finds coordinates or a plus code anywhere in `text`. A short plus code resolves to its cell
 * nearest to `referencePoint`.
 */
export function findPoint(text: string, referencePoint: LatLng): LatLng | null {
  return findSexagesimalPair(text) ?? findDecimalPair(text) ?? findPlusCode(text, referencePoint);
}

/** Returns the town that completes a short plus code, as in "MXH2+HQ Iloilo City, Iloilo". */
export function findPlusCodeLocality(text: string): string | null {
  const match = PLUS_CODE.exec(text);
  if (!match || match[1].length === FULL_PLUS_CODE_LENGTH) return null;
  const followingText = text.slice(match.index + match[0].length);
  return /^(?: [A-Z][^\s,]*)+(?:,| City)/.test(followingText) ? followingText : null;
}

/** geo-coordinates-parser would read "10.40" as degrees and minutes, and rejects "123.0000". */
function findDecimalPair(text: string): LatLng | null {
  const match = DECIMAL_PAIR.exec(text);
  if (!match) return null;
  const first = toSignedDegrees(match[1], match[2]);
  const second = toSignedDegrees(match[3], match[4]);
  // GeoJSON tools put the longitude first.
  return Math.abs(first) > 90 ? [second, first] : [first, second];
}

function toSignedDegrees(degrees: string, hemisphere = ''): number {
  return Number(degrees.replace(',', '.')) * (/[SW]/i.test(hemisphere) ? -1 : 1);
}

function findSexagesimalPair(text: string): LatLng | null {
  const match = SEXAGESIMAL_PAIR.exec(text);
  if (!match) return null;
  try {
    const { decimalLatitude, decimalLongitude } = convert(match[0].replace(/\.$/, ''));
    return [decimalLatitude, decimalLongitude];
  } catch {
    // The parser throws on a value out of range, such as 75 minutes.
    return null;
  }
}

function findPlusCode(text: string, [latitude, longitude]: LatLng): LatLng | null {
  const match = PLUS_CODE.exec(text.toUpperCase());
  if (!match) return null;
  // `expand` assumes exactly two digits after the plus sign.
  const fullCode = expand(match[1], { latitude, longitude });
  const center = fullCode && decode(fullCode + match[2]);
  return center ? [center.latitude, center.longitude] : null;
}
