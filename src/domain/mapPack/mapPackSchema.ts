import { z } from 'zod';

import { areaIdSchema, landmarkSchema } from '@/domain/dataset/datasetSchema';

import type { MapPack } from './types';

export const MAP_PACK_SCHEMA_VERSION = 1;

/** The elements are too many for one synchronous pass; `decodeMapPack` checks each in slices. */
const indexColumnSchema = z.custom<number[]>(Array.isArray, 'Expected an array');

const polygonsSchema = z.array(z.array(z.string()).min(1));

/** Checks the shape of a pack and ignores unknown fields. `decodeMapPack` checks its references. */
export const mapPackSchema = z.object({
  schemaVersion: z.literal(MAP_PACK_SCHEMA_VERSION),
  /** 0 in a pack that is built but not yet published. */
  version: z.int().nonnegative(),
  publishedAt: z.iso.date(),
  streetGroups: z.array(
    z.object({
      name: z.string().nullable(),
      roadClass: z.enum(['major', 'secondary', 'local', 'service', 'footpath']),
      paths: z.array(z.string()),
    }),
  ),
  nodeCount: z.int().nonnegative(),
  edges: z.object({
    segmentCounts: indexColumnSchema,
    startNodes: indexColumnSchema,
    endNodes: indexColumnSchema,
  }),
  gradeSeparatedEdges: indexColumnSchema,
  compounds: z.array(z.object({ outline: z.string(), gates: z.string() })),
  places: z.array(landmarkSchema),
  barangays: z.array(z.object({ name: z.string(), area: areaIdSchema, outline: z.string() })),
  waterPolygons: polygonsSchema,
  parkPolygons: polygonsSchema,
  attribution: z.string(),
}) satisfies z.ZodType<MapPack>;
