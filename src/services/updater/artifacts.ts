import { DATASET_SCHEMA_VERSION, parseDataset } from '@/domain/dataset/parseDataset';
import type { Dataset } from '@/domain/dataset/types';
import type { IncrementalTask } from '@/domain/incrementalTask';
import { MAP_PACK_SCHEMA_VERSION, parseMapPack } from '@/domain/mapPack/parseMapPack';
import type { MapPack } from '@/domain/mapPack/types';

export type ArtifactKind = 'dataset' | 'mapPack';

/** A kind of file that the server publishes. Each has its own sequence of versions. */
export interface Artifact<Content> {
  /** Part of the storage key and the file name. */
  kind: ArtifactKind;
  /** The uncompressed size limit. The server applies the same limit when it publishes. */
  maxBytes: number;
  schemaVersion: number;
  parseContent: (json: unknown) => IncrementalTask<Content>;
}

export const datasetArtifact: Artifact<Dataset> = {
  kind: 'dataset',
  maxBytes: 5_000_000,
  schemaVersion: DATASET_SCHEMA_VERSION,
  parseContent: parseDataset,
};

export const mapPackArtifact: Artifact<MapPack> = {
  kind: 'mapPack',
  maxBytes: 20_000_000,
  schemaVersion: MAP_PACK_SCHEMA_VERSION,
  parseContent: parseMapPack,
};
