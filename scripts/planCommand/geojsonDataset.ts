import { z } from 'zod';

import type { Dataset, RouteLine } from '@/domain/dataset/types';
import { fromLngLat } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';

const MAX_LOOP_GAP_M = 500;

const positionSchema = z.tuple(
  [z.number().min(-180).max(180), z.number().min(-90).max(90)],
  z.number(),
);

const routeFeatureSchema = z.object({
  properties: z.object({ id: z.union([z.string().min(1), z.number()]).transform(String) }),
  geometry: z.object({
    type: z.literal('LineString'),
    coordinates: z.array(positionSchema).min(2),
  }),
});

type RouteFeature = z.infer<typeof routeFeatureSchema>;

const markerFeatureSchema = z.object({
  geometry: z
    .object({ type: z.enum(['Point', 'MultiPoint', 'Polygon', 'MultiPolygon']) })
    .nullable(),
});

/** Route files often hold terminals and areas too, which are skipped. */
const featureSchema = z.preprocess(
  (feature) => (markerFeatureSchema.safeParse(feature).success ? null : feature),
  routeFeatureSchema.nullable(),
);

function hasUniqueIds(features: RouteFeature[]): boolean {
  return new Set(features.map(({ properties }) => properties.id)).size === features.length;
}

export const routeCollectionSchema = z.object({
  features: z
    .array(featureSchema)
    .transform((features) => features.filter((feature) => feature !== null))
    .refine((features) => features.length > 0, 'Expected at least one LineString')
    .refine(hasUniqueIds, 'Expected a different properties.id on each LineString'),
});

type RouteCollection = z.infer<typeof routeCollectionSchema>;

function toRouteLine(
  { properties: { id }, geometry }: RouteFeature,
  sourceDate: string,
): RouteLine {
  const path = geometry.coordinates.map(([lng, lat]) => fromLngLat([lng, lat]));
  const gapM = measureDistanceM(path[0], path[path.length - 1]);
  const isLoop = gapM <= MAX_LOOP_GAP_M;
  return {
    id,
    code: id,
    name: id,
    signboard: id,
    area: 'city',
    vehicleKinds: ['traditional'],
    path: isLoop && gapM > 0 ? [...path, path[0]] : path,
    direction: isLoop ? 'loop' : 'oneway',
    color: '#000000',
    fareZoneId: 'city',
    active: true,
    terminals: [],
    streets: [{ name: null, startIndex: 0 }],
    pathQuality: 'traced',
    source: 'GeoJSON',
    sourceDate,
  };
}

/** Returns a dataset with the fares of `base` and one traditional city route per LineString. */
export function buildGeojsonDataset(base: Dataset, collection: RouteCollection): Dataset {
  const routes = collection.features.map((feature) => toRouteLine(feature, base.publishedAt));
  return { ...base, routes };
}
