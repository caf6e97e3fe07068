import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpoCommand } from './expoCli';
import { BUILD_DIRECTORY } from './paths';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'phone-bundles');
const PLATFORMS = ['android', 'ios'];

/** Hermes ships its bytecode compiler for Linux on x64 only. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

export interface PhoneBundle {
  platform: string;
  bundlePath: string;
  /** The bundled modules, relative to the project directory. */
  modulePaths: string[];
  assets: { name: string; type: string; filePath: string }[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

type AssetMap = Record<string, { name: string; fileHashes: string[] }>;

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function readBundle(platform: string): PhoneBundle {
  const { bundle, assets } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const assetNamesByHash = Object.fromEntries(
    Object.values(readOutputJson<AssetMap>('assetmap.json')).flatMap(({ name, fileHashes }) =>
      fileHashes.map((hash) => [hash, name]),
    ),
  );
  return {
    platform,
    bundlePath: path.join(OUTPUT_DIRECTORY, bundle),
    modulePaths: sources.map((source) => source.replace(/^\//, '')),
    assets: assets.map((asset) => ({
      name: assetNamesByHash[path.basename(asset.path)],
      type: asset.ext,
      filePath: path.join(OUTPUT_DIRECTORY, asset.path),
    })),
  };
}

/** Builds the production bundles for Android and iOS. */
export async function exportPhoneBundles(): Promise<PhoneBundle[]> {
  await runExpoCommand([
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${OUTPUT_DIRECTORY}`,
    '--dump-assetmap',
    '--source-maps',
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
  return PLATFORMS.map(readBundle);
}
