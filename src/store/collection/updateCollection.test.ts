import { ADDED_SHADE, CHANGED_PRICE_PER_M2, type CollectionBundle } from '../../../dev/fakes';
import {
  getInstalledCollection,
  listMissingImageUrls,
  runUpdate,
} from '../../../dev/testing/collectionUpdates';
import { launchStore, restartStore } from '../../../dev/testing/launchStore';
import { findRecord } from '../../domain/collection';
import { foregroundChanged } from '../deviceSlice';
import { selectLaunchStatus } from '../launch/slice';
import { IMAGE_CONCURRENCY } from './installCollection';
import { getCollectionImagePath } from './paths';
import {
  selectAvailableVersion,
  selectCollectionUpdate,
  selectIsCollectionOffline,
} from './selectors';
import { updateCollection } from './updateCollection';

jest.useFakeTimers();

async function launchWithSecondVersion(transform?: (bundle: CollectionBundle) => CollectionBundle) {
  const launch = await launchStore();
  launch.services.endpoint.publishSecondVersion(transform);
  return launch;
}

function listImageRequests(requestLog: string[]) {
  return requestLog.filter(request => request.includes('/images/'));
}

/** Gives each shade a new image URL that the endpoint serves. */
function replaceImages(getUrl: (index: number) => string) {
  return (bundle: CollectionBundle) => {
    const shades = bundle.shades.map((shade, index) => ({ ...shade, swatchUrl: getUrl(index) }));
    const fileName = bundle.imageFileNames[ADDED_SHADE.swatchUrl]!;
    const imageFileNames = Object.fromEntries(
      shades.map(shade => [
        new URL(shade.swatchUrl, 'https://api.vanitone.test').pathname,
        fileName,
      ]),
    );
    return { ...bundle, shades, imageFileNames };
  };
}

describe('the manifest check', () => {
  test('finds a higher version at launch and downloads nothing', async () => {
    const { services: previousServices } = await launchWithSecondVersion();

    const { store, services } = await restartStore({ services: previousServices });

    expect(selectAvailableVersion(store.getState())).toBe(2);
    expect(new Set(services.endpoint.requestLog)).toEqual(new Set(['GET /collection/manifest']));
  });

  test('does not block the launch', async () => {
    const { services } = await launchStore();
    services.endpoint.setMode('timeout');

    const { store } = await restartStore({ services });

    expect(selectLaunchStatus(store.getState())).toBe('complete');
  });

  test('runs on reconnecting', async () => {
    const { store, services } = await launchStore({ isOnline: false });
    services.endpoint.publishSecondVersion();

    services.connectivity.setOnline(true);
    await jest.advanceTimersByTimeAsync(100);

    expect(selectAvailableVersion(store.getState())).toBe(2);
  });

  test('ends the offline state when the server answers after a return to the app', async () => {
    const { store, services } = await launchStore();
    services.endpoint.setMode('serverError', { count: 1 });
    await runUpdate(store);

    store.dispatch(foregroundChanged(false));
    store.dispatch(foregroundChanged(true));
    await jest.advanceTimersByTimeAsync(100);

    expect(selectIsCollectionOffline(store.getState())).toBe(false);
    expect(selectCollectionUpdate(store.getState()).status).toBe('idle');
  });
});

describe('an update', () => {
  test('installs the higher version with every image', async () => {
    const { store, services } = await launchWithSecondVersion();

    await runUpdate(store);

    const collection = getInstalledCollection(store);
    expect(collection.shades[1]?.basePricePerM2).toBe(CHANGED_PRICE_PER_M2);
    expect(listMissingImageUrls(services, collection)).toEqual([]);
  });

  test('downloads only the image that the device lacks', async () => {
    const { store, services } = await launchWithSecondVersion();

    await runUpdate(store);

    expect(listImageRequests(services.endpoint.requestLog)).toEqual([
      `GET ${ADDED_SHADE.swatchUrl}`,
    ]);
  });

  test('that changes one price downloads no image', async () => {
    const { store, services } = await launchWithSecondVersion(bundle => ({
      ...bundle,
      shades: bundle.shades.slice(0, -1).map(shade => ({ ...shade, active: true })),
    }));

    await runUpdate(store);

    expect(selectCollectionUpdate(store.getState())).toMatchObject({
      changes: [{ type: 'repriced' }],
    });
    expect(listImageRequests(services.endpoint.requestLog)).toEqual([]);
  });

  test('makes the version current with one storage write', async () => {
    const { store, services } = await launchWithSecondVersion();
    services.storage.writtenKeys.length = 0;

    await runUpdate(store);

    expect(services.storage.writtenKeys).toEqual(['collectionVersion']);
  });

  test('keeps a removed shade inactive, with its last price and image', async () => {
    const { store, services } = await launchWithSecondVersion(bundle => ({
      ...bundle,
      shades: bundle.shades.slice(1),
    }));
    const removedShade = getInstalledCollection(store).shades[0]!;

    await runUpdate(store);

    const collection = getInstalledCollection(store);
    expect(findRecord(collection.shades, removedShade.id)).toEqual({
      ...removedShade,
      active: false,
    });
    expect(listMissingImageUrls(services, collection)).toEqual([]);
  });

  test('keeps a replaced image for the quotes that were issued with it', async () => {
    const { store, services } = await launchWithSecondVersion(
      replaceImages(() => '/media/images/new.jpg'),
    );
    const replacedUrl = getInstalledCollection(store).shades[0]!.swatchUrl;

    await runUpdate(store);

    expect(await services.files.exists(getCollectionImagePath(2, replacedUrl))).toBe(true);
  });

  test('limits the number of simultaneous downloads', async () => {
    const { store, services } = await launchWithSecondVersion(
      replaceImages(index => `/media/images/${index}.jpg`),
    );
    services.endpoint.setMode('timeout', { match: '/images/' });

    await runUpdate(store);

    expect(listImageRequests(services.endpoint.requestLog)).toHaveLength(IMAGE_CONCURRENCY);
  });

  test('stores an image whose URL names parent directories inside its own version', async () => {
    const { store, services } = await launchWithSecondVersion(
      replaceImages(() => '/media/../../outside.jpg'),
    );

    await runUpdate(store);

    expect(services.files.listAllFiles().filter(path => path.includes('outside'))).toEqual([
      expect.stringMatching(/^collections\/2\/images\/[^/]+$/),
    ]);
  });

  test('runs once when it is started twice', async () => {
    const { store, services } = await launchWithSecondVersion();

    void store.dispatch(updateCollection());
    await runUpdate(store);

    expect(listImageRequests(services.endpoint.requestLog)).toHaveLength(1);
  });

  test('does not go back to a lower version', async () => {
    const { store, services } = await launchWithSecondVersion();
    await runUpdate(store);
    services.endpoint.publishSecondVersion(bundle => ({
      ...bundle,
      manifest: { ...bundle.manifest, version: 1 },
    }));

    await runUpdate(store);

    expect(selectCollectionUpdate(store.getState()).status).toBe('upToDate');
    expect(getInstalledCollection(store).version).toBe(2);
  });
});
