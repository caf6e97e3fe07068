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

export const routeCollectionSchema = z.object({
  features: z
    .array(routeFeatureSchema)
    .refine(
      (features) =>
        new Set(features.map(({ properties }) => properties.id)).size === features.length,
      'properties.id must be unique',
    ),
});

export type RouteCollection = z.infer<typeof routeCollectionSchema>;

function toRouteLine(
  { properties: { id }, geometry }: RouteCollection['features'][number],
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
    streets: [],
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
