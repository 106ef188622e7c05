import { listImageUrls, type Collection } from '../../src/domain/collection';
import { REQUEST_TIMEOUT_MS } from '../../src/services/api';
import { BUNDLE_ASSET_PATH } from '../../src/store/collection/bundledSource';
import { getCollectionImagePath } from '../../src/store/collection/paths';
import { selectInstalledCollection } from '../../src/store/collection/selectors';
import { updateCollection } from '../../src/store/collection/updateCollection';
import type { AppStore } from '../../src/store/createAppStore';
import type { CollectionBundle, FakeServices } from '../fakes';

/** Runs an update for long enough that a request can time out. */
export async function runUpdate(store: AppStore): Promise<void> {
  void store.dispatch(updateCollection());
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
}

export function getInstalledCollection(store: AppStore): Collection {
  return selectInstalledCollection(store.getState());
}

export function listMissingImageUrls(services: FakeServices, collection: Collection): string[] {
  const paths = new Set(services.files.listAllFiles());
  return listImageUrls(collection).filter(
    url => !paths.has(getCollectionImagePath(collection.version, url)),
  );
}

/** Makes `services` those of an app release that ships the transformed bundle. */
export function replaceBundle(
  services: FakeServices,
  transform: (bundle: CollectionBundle) => CollectionBundle,
): FakeServices {
  const { readAssetText } = services.files;
  services.files.readAssetText = async () =>
    JSON.stringify(transform(JSON.parse(await readAssetText(BUNDLE_ASSET_PATH))));
  return services;
}
