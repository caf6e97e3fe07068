import type { Area } from '@/domain/dataset/types';

import { isStopWord, MAX_QUERY_WORD_COUNT, tokenizeQuery } from './lexicon';
import { normalizeText } from './normalizeText';

const MAX_PART_COUNT = 6;
const MAX_PART_LENGTH = 120;

/** A comma before "Sr." or "Inc." is inside a name. */
const PART_SEPARATOR = /[;\n]|,(?! ?(?:[js]r|inc|incorporated)\b)/i;

const REGION =
  'negros island region|neg(?:ros)? occ(?:idental)?|western visayas|region (?:6|vi)|philippines|pilipinas|phils|ph';

/** A postal code, the province and the country say nothing about a place in the covered area. */
const REGION_SUFFIX = new RegExp(`(?<!\\bof)(?:(?:^| )(?:6\\d{3}|${REGION}))+$`);

/** "Blk 5 Lot 3" and "2nd Floor" locate a door, which the gazetteer does not know. */
const PREMISES =
  /\b(?:blk|block|door|lot|rm|room|stall|unit) (?:no )?\w?\d\w*|\b(?:\d\w*|ground|second|third) (?:floor|flr)\b|^(?:\d|g) ?f\b/g;

function splitParts(text: string): string[] {
  return text.split(PART_SEPARATOR).map(normalizeText).filter(Boolean);
}

/**
 * Splits a query at its commas into the words of each part. The first part names the place, and
 * the others, such as its street, barangay and town, tell namesakes apart.
 */
export function tokenizeAddress(text: string): string[][] {
  const parts = splitParts(text);
  return parts
    .map((part, index) => {
      const name = part.replace(PREMISES, '');
      if (parts.length === 1) return name.replace(REGION_SUFFIX, '').trim() || part;
      return index === 0 ? name : name.replace(REGION_SUFFIX, '').replace(/ city$/, '');
    })
    .map((part) => tokenizeQuery(part.slice(0, MAX_PART_LENGTH)).slice(0, MAX_QUERY_WORD_COUNT))
    .filter((words) => (parts.length === 1 ? words.length > 0 : !words.every(isStopWord)))
    .slice(0, MAX_PART_COUNT);
}

/** Whether `text` is a postal address: a name, then a city, a postal code or the province. */
export function isFullAddress(text: string): boolean {
  return splitParts(text)
    .slice(1)
    .some((part) => REGION_SUFFIX.test(part) || part.endsWith(' city'));
}

/** Whether `text` is an address with a city or a postal code, and without any of `areas`. */
export function isAddressElsewhere(text: string, areas: Area[]): boolean {
  const parts = splitParts(text);
  const hasTown = parts.slice(1).some((part) => / city$|\b\d{4}\b|\bmetro manila\b/.test(part));
  return hasTown && !hasAreaName(text, areas);
}

export function hasAreaName(text: string, areas: Area[]): boolean {
  const normalizedText = normalizeText(text);
  return areas.some(({ name }) => normalizedText.includes(normalizeText(name)));
}
