/** Runtime counterparts of the generated API types. Every object schema ignores unknown fields. */
import { z } from 'zod';

import type { LatLng } from '@/domain/geo/coordinates';

import type { Area, FareRule, Landmark, RouteLine } from './types';

function isLatitude(value: unknown): boolean {
  return typeof value === 'number' && value >= -90 && value <= 90;
}

function isLongitude(value: unknown): boolean {
  return typeof value === 'number' && value >= -180 && value <= 180;
}

function isLatLng(value: unknown): boolean {
  return (
    Array.isArray(value) && value.length === 2 && isLatitude(value[0]) && isLongitude(value[1])
  );
}

/** Uses a plain predicate, because a `z.tuple` per vertex would dominate the validation time. */
function createPathSchema(minVertexCount: number): z.ZodType<LatLng[]> {
  return z.custom<LatLng[]>(
    (value) => Array.isArray(value) && value.length >= minVertexCount && value.every(isLatLng),
    `Expected at least ${minVertexCount} [lat, lng] vertices`,
  );
}

export const geoPointSchema = z.object({
  lat: z.custom<number>(isLatitude),
  lng: z.custom<number>(isLongitude),
});

const vehicleKindSchema = z.enum(['traditional', 'modern']);
const idSchema = z.string().min(1);
const indexSchema = z.int().nonnegative();

export const areaIdSchema = z.enum(['city', 'silay', 'talisay', 'murcia']);

export const ringSchema = createPathSchema(4);

export const routeSchema = z.object({
  id: idSchema,
  code: z.string().min(1),
  name: z.string(),
  signboard: z.string(),
  area: areaIdSchema,
  vehicleKinds: z.array(vehicleKindSchema).min(1),
  path: createPathSchema(2),
  direction: z.enum(['loop', 'bidirectional', 'oneway']),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  fareZoneId: idSchema,
  active: z.boolean(),
  terminals: z.array(z.object({ name: z.string(), pathIndex: indexSchema })),
  streets: z.array(z.object({ name: z.string().nullable(), startIndex: indexSchema })),
  pathQuality: z.enum(['traced', 'estimated']),
  source: z.string(),
  sourceDate: z.iso.date(),
}) satisfies z.ZodType<RouteLine>;

export const fareRuleSchema = z.object({
  id: idSchema,
  zoneId: idSchema,
  vehicleKind: vehicleKindSchema,
  baseFare: z.number().nonnegative(),
  baseKm: z.number().nonnegative(),
  perKm: z.number().nonnegative(),
  minFare: z.number().nonnegative(),
  effectiveDate: z.iso.date(),
  isEstimated: z.boolean(),
  source: z.string(),
}) satisfies z.ZodType<FareRule>;

export const landmarkSchema = geoPointSchema.extend({
  name: z.string(),
  aliases: z.array(z.string()),
  category: z.enum([
    'mall',
    'market',
    'school',
    'hospital',
    'church',
    'terminal',
    'park',
    'government',
    'attraction',
    'hotel',
    'food',
    'business',
    'junction',
    'subdivision',
    'barangay',
  ]),
  area: areaIdSchema,
  barangay: z.string().nullable(),
  isMajor: z.boolean(),
}) satisfies z.ZodType<Landmark>;

export const areaSchema = z.object({
  id: areaIdSchema,
  name: z.string(),
  outline: ringSchema,
}) satisfies z.ZodType<Area>;
