/** Runtime counterparts of the generated API types. Every object schema ignores unknown fields. */
import { z } from 'zod';

import type { Area, FareRule, Landmark, RouteLine } from './types';

export const geoPointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

const latLngSchema = z.tuple([geoPointSchema.shape.lat, geoPointSchema.shape.lng]);
const vehicleKindSchema = z.enum(['traditional', 'modern']);
const idSchema = z.string().min(1);
const indexSchema = z.int().nonnegative();

export const areaIdSchema = z.enum(['city', 'silay', 'talisay', 'murcia']);

export const ringSchema = z.array(latLngSchema).min(4);

export const routeSchema = z.object({
  id: idSchema,
  code: z.string().min(1),
  name: z.string(),
  signboard: z.string(),
  area: areaIdSchema,
  vehicleKinds: z.array(vehicleKindSchema).min(1),
  path: z.array(latLngSchema).min(2),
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
