import { collectionSchema } from '../../domain/collection';
import type { AppThunk } from '../types';
import { getCollectionImagePath } from './paths';
import { collectionInstalled } from './slice';

export function loadCollection(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { files } }) => {
    const bundle = JSON.parse(await files.readAssetText('collection/bundle.json'));
    const collection = collectionSchema.parse({ ...bundle.manifest, ...bundle });
    if (!(await files.exists(`collections/${collection.version}`))) {
      await files.makeDirectory(`collections/${collection.version}/images`);
      await Promise.all(
        Object.entries(bundle.imageFileNames).map(([url, name]) =>
          files.copyAsset(
            `collection/images/${name}`,
            getCollectionImagePath(collection.version, url),
          ),
        ),
      );
    }
    dispatch(collectionInstalled(collection));
  };
}
