import { z } from 'zod';

import type { Manifest, ReleaseInfo } from './types';

export const releaseInfoSchema = z.object({
  version: z.int().positive(),
  publishedAt: z.iso.date(),
  checksum: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/),
  url: z.string().min(1),
}) satisfies z.ZodType<ReleaseInfo>;

export const manifestSchema = releaseInfoSchema.extend({
  mapPack: releaseInfoSchema.nullish(),
}) satisfies z.ZodType<Manifest>;
