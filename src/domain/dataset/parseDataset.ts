import { z } from 'zod';

import { zArea, zDataset, zLandmark, zRouteLine } from '@/api/zod.gen';
import type { LatLng } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';

import { findFareRule } from './fareRules';
import { parseItems } from './schemas';
import type { Dataset, RouteLine } from './types';

export const DATASET_SCHEMA_VERSION = zDataset.shape.schemaVersion.value;

function isNumberWithin(value: unknown, maxMagnitude: number): boolean {
  return typeof value === 'number' && Math.abs(value) <= maxMagnitude;
}

function isLatLng(value: unknown): boolean {
  if (!Array.isArray(value) || value.length !== 2) return false;
  return isNumberWithin(value[0], 90) && isNumberWithin(value[1], 180);
}

/**
 * Replaces the generated `z.tuple` per vertex, which without a JIT makes the longest slice ten
 * times as long. serverContract.test.ts shows that this accepts whatever the server publishes.
 */
function createPathSchema(minVertexCount: number): z.ZodType<LatLng[]> {
  return z.custom<LatLng[]>(
    (value) => Array.isArray(value) && value.length >= minVertexCount && value.every(isLatLng),
    `Expected at least ${minVertexCount} [lat, lng] vertices`,
  );
}

const ringSchema = createPathSchema(4);
const routeSchema = zRouteLine.extend({ path: createPathSchema(2) });

/** Leaves the items of the long arrays to `parseItems`. */
const topLevelSchema = zDataset.extend({
  routes: z.array(z.unknown()).min(1),
  landmarks: z.array(z.unknown()),
  areas: z.array(zArea.extend({ outline: ringSchema })),
  seaOutline: ringSchema,
});

function assertUnique(keyName: string, keys: string[]): void {
  const duplicate = keys.find((key, index) => keys.indexOf(key) < index);
  if (duplicate !== undefined) throw new Error(`Duplicate ${keyName} "${duplicate}".`);
}

function assertRouteReferences(route: RouteLine, { areas, fareRules }: Dataset): void {
  if (!areas.some((area) => area.id === route.area)) {
    throw new Error(`Route "${route.id}" refers to the missing area "${route.area}".`);
  }
  for (const kind of route.vehicleKinds) {
    if (!findFareRule(fareRules, route.fareZoneId, kind)) {
      throw new Error(`Route "${route.id}" has no ${kind} fare rule in "${route.fareZoneId}".`);
    }
  }
  const maxIndex = Math.max(
    ...route.terminals.map((terminal) => terminal.pathIndex),
    ...route.streets.map((street) => street.startIndex),
  );
  if (maxIndex >= route.path.length) {
    throw new Error(`Route "${route.id}" refers to the missing path index ${maxIndex}.`);
  }
}

/** Validates the schema and the references of `json`. Throws on the first violation. */
export function* parseDataset(json: unknown): IncrementalTask<Dataset> {
  const fields = topLevelSchema.parse(json);
  const routes = yield* parseItems(routeSchema, fields.routes);
  const landmarks = yield* parseItems(zLandmark, fields.landmarks);
  const dataset = { ...fields, routes, landmarks };

  const routeIds = routes.map((route) => route.id);
  const fareKeys = dataset.fareRules.map((rule) => `${rule.zoneId}/${rule.vehicleKind}`);
  assertUnique('route id', routeIds);
  assertUnique('fare rule', fareKeys);
  for (const route of routes) assertRouteReferences(route, dataset);
  return dataset;
}
