import { CollectionRejectedError, MAX_IMAGE_SIZE_MB, type Manifest } from '../../domain/collection';
import { BYTES_PER_MB } from '../../domain/fileSize';
import type { Services } from '../../services/types';
import type { StoreDependencies } from '../types';
import type { CollectionSource } from './installCollection';

const MAX_IMAGE_SIZE_BYTES = MAX_IMAGE_SIZE_MB * BYTES_PER_MB;

async function downloadImage(
  { api, files }: Services,
  imageUrl: string,
  destinationPath: string,
): Promise<void> {
  await files.download(api.resolveUrl(imageUrl), destinationPath);
  const sizeBytes = await files.getSizeBytes(destinationPath);
  if (sizeBytes === 0 || sizeBytes > MAX_IMAGE_SIZE_BYTES) {
    throw new CollectionRejectedError(
      sizeBytes === 0 ? 'invalidData' : 'imageTooLarge',
      `${imageUrl} must have 1 to ${MAX_IMAGE_SIZE_BYTES} bytes, got ${sizeBytes}`,
    );
  }
}

export async function fetchServerSource(
  { services, queryClient }: StoreDependencies,
  manifest: Manifest,
): Promise<CollectionSource> {
  const fetchRecords = (url: string): Promise<unknown> =>
    queryClient.query({
      queryKey: ['collection', 'records', url],
      queryFn: () => services.api.fetchRecords(url),
    });
  const [shades, sinks, edges] = await Promise.all(
    [manifest.shadesUrl, manifest.sinksUrl, manifest.edgesUrl].map(fetchRecords),
  );
  return {
    published: { ...manifest, shades, sinks, edges },
    saveImage: (imageUrl, destinationPath) => downloadImage(services, imageUrl, destinationPath),
  };
}
