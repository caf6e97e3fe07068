import type { Dataset } from '@/domain/dataset/types';
import datasetJson from '@assets/data/dataset.json';

/** The server's publishing code generates and validates the file, so start-up skips validation. */
export const bundledDataset = datasetJson as unknown as Dataset;
