import path from 'node:path';

import type { Dataset } from '@/domain/dataset/types';

import { SHARED_DIRECTORY } from './paths';
import { readRoutesFile } from '../planCommand/inputFiles';

/** Returns the public route network of `city` as a dataset. */
export function readSharedNetwork(city: string): Dataset {
  return readRoutesFile(path.join(SHARED_DIRECTORY, 'networks', `${city}.geojson`));
}
