import { z } from 'zod';
import { manifestSchema } from '../../domain/collection';
import type { FileSystem } from '../../services/types';
import type { CollectionSource } from './installCollection';

export const BUNDLE_ASSET_PATH = 'collection/bundle.json';

const bundleSchema = z.object({
  manifest: manifestSchema,
  shades: z.unknown(),
  sinks: z.unknown(),
  edges: z.unknown(),
  imageFileNames: z.record(z.string(), z.string()),
});

/** Avoids parsing the bundle at each launch. Its only `version` key is the manifest's. */
export function findBundledVersion(bundleText: string): number {
  return Number(/"version":\s*(\d+)/.exec(bundleText)?.[1]);
}

export function createBundledSource(files: FileSystem, bundleText: string): CollectionSource {
  const { manifest, imageFileNames, ...records } = bundleSchema.parse(JSON.parse(bundleText));
  return {
    published: { ...manifest, ...records },
    saveImage: (imageUrl, destinationPath) =>
      files.copyAsset(`collection/images/${imageFileNames[imageUrl]}`, destinationPath),
  };
}
