import { CollectionRejectedError, listRecordChanges, type Manifest } from '../../domain/collection';
import { HttpError, InvalidResponseError, NetworkError } from '../../services/errors';
import type { AppThunk } from '../types';
import { installCollection } from './installCollection';
import { selectCollectionUpdate, selectInstalledCollection } from './selectors';
import { fetchServerSource } from './serverSource';
import {
  collectionUpdated,
  manifestReceived,
  serverFoundUnavailable,
  updateStateChanged,
  type UpdateFailureReason,
} from './slice';

function getFailureReason(error: unknown): UpdateFailureReason {
  if (error instanceof CollectionRejectedError) {
    return error.reason;
  }
  if (error instanceof InvalidResponseError) {
    return 'invalidData';
  }
  if (error instanceof HttpError) {
    return error.status === 404 ? 'missingFile' : 'serverUnavailable';
  }
  return error instanceof NetworkError ? 'serverUnavailable' : 'storage';
}

/** Also records whether the server responds, and which version it has. */
function fetchManifest(): AppThunk<Promise<Manifest>> {
  return async (dispatch, _getState, { services, queryClient }) => {
    try {
      const manifest = await queryClient.query({
        queryKey: ['collection', 'manifest'],
        queryFn: () => services.api.fetchManifest(),
      });
      dispatch(manifestReceived(manifest));
      return manifest;
    } catch (error) {
      dispatch(serverFoundUnavailable());
      throw error;
    }
  };
}

export function checkForUpdate(): AppThunk<Promise<void>> {
  return async dispatch => {
    // The Offline banner reports a failure.
    await dispatch(fetchManifest()).catch(() => undefined);
  };
}

/** Downloads and installs the server's version if it is higher. The outcome is in the store. */
export function updateCollection(): AppThunk<Promise<void>> {
  return async (dispatch, getState, dependencies) => {
    if (selectCollectionUpdate(getState()).status === 'running') {
      return;
    }
    const reportProgress = (progress: number | null): void => {
      dispatch(updateStateChanged({ status: 'running', progress }));
    };
    reportProgress(null);
    try {
      const previous = selectInstalledCollection(getState());
      const manifest = await dispatch(fetchManifest());
      if (manifest.version <= previous.version) {
        dispatch(updateStateChanged({ status: 'upToDate' }));
        return;
      }
      reportProgress(0);
      const source = await fetchServerSource(dependencies, manifest);
      const { services } = dependencies;
      const collection = await installCollection(services, source, previous, reportProgress);
      dispatch(collectionUpdated({ collection, changes: listRecordChanges(previous, collection) }));
    } catch (error) {
      const reason = getFailureReason(error);
      if (reason === 'serverUnavailable') {
        dispatch(serverFoundUnavailable());
      } else {
        dependencies.services.errorReporter.reportError(error);
      }
      dispatch(updateStateChanged({ status: 'failed', reason }));
    }
  };
}
