import type { Collection } from '../../domain/collection';
import type { Services } from '../../services/types';
import type { AppThunk } from '../types';
import { BUNDLE_ASSET_PATH, createBundledSource, findBundledVersion } from './bundledSource';
import { installCollection, removeUnusedVersions } from './installCollection';
import { collectionLoaded } from './slice';
import { readStoredCollection } from './storedCollection';

async function installBundleIfNewer(
  services: Services,
  bundleText: string,
  stored: Collection | null,
): Promise<Collection> {
  if (stored && stored.version >= findBundledVersion(bundleText)) {
    return stored;
  }
  try {
    return await installCollection(
      services,
      createBundledSource(services.files, bundleText),
      stored,
    );
  } catch (error) {
    if (!stored) {
      throw error;
    }
    // The app opens on the older version, and the next launch tries again.
    services.errorReporter.reportError(error);
    return stored;
  }
}

/** Loads the higher version of the stored and the bundled collection. */
export function loadCollection(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const [stored, bundleText] = await Promise.all([
      readStoredCollection(services),
      services.files.readAssetText(BUNDLE_ASSET_PATH),
    ]);
    const collection = await installBundleIfNewer(services, bundleText, stored.collection);
    await removeUnusedVersions(services.files, collection.version).catch(error =>
      services.errorReporter.reportError(error),
    );
    dispatch(collectionLoaded({ collection, wasRestored: stored.isDamaged }));
  };
}
