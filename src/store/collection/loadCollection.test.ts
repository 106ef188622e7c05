import bundle from '../../../collection/bundle.json';
import { createFakeServices, type CollectionBundle, type FakeServices } from '../../../dev/fakes';
import {
  getInstalledCollection,
  listMissingImageUrls,
  replaceBundle,
  runUpdate,
} from '../../../dev/testing/collectionUpdates';
import { launchStore, restartStore } from '../../../dev/testing/launchStore';
import { selectLaunchStatus } from '../launch/slice';
import { findBundledVersion } from './bundledSource';
import { getCollectionImagePath } from './paths';
import { selectWasCollectionRestored } from './selectors';
import { CURRENT_VERSION_KEY } from './storedCollection';

jest.useFakeTimers();

const FIRST_SHADE = bundle.shades[0]!;

function createVersionSetter(version: number) {
  return (original: CollectionBundle) => ({
    ...original,
    manifest: { ...original.manifest, version },
  });
}

/** Returns the services of the next launch on a device that has downloaded version 2. */
async function installSecondVersion() {
  const { store, services } = await launchStore();
  services.endpoint.publishSecondVersion();
  await runUpdate(store);
  return services.restart();
}

test('a first launch installs the bundled collection with every image, offline', async () => {
  const { store, services } = await launchStore({ isOnline: false });

  const collection = getInstalledCollection(store);
  expect(collection.shades).toEqual(bundle.shades);
  expect(listMissingImageUrls(services, collection)).toEqual([]);
});

test('a later launch writes no file', async () => {
  const firstLaunch = await launchStore();

  const { services } = await restartStore(firstLaunch);

  const fileOperations = services.faults.operationLog.filter(name => name.startsWith('files.'));
  expect(new Set(fileOperations)).toEqual(
    new Set(['files.readAssetText', 'files.readText', 'files.listDirectory']),
  );
});

test('a later launch does not parse the bundle', async () => {
  const services = (await launchStore()).services.restart();
  services.files.readAssetText = async () => '{"manifest": {"version": 1, not JSON';

  await launchStore({ services });

  expect(services.errorReporter.errors).toEqual([]);
});

test('finds the bundled version after a name that quotes a version key', () => {
  const text = JSON.stringify({ shades: [{ name: '"version": 9' }], manifest: { version: 12 } });

  expect(findBundledVersion(text)).toBe(12);
});

test('a downloaded version wins over a lower bundled one', async () => {
  const { store } = await launchStore({ services: await installSecondVersion() });

  expect(getInstalledCollection(store).version).toBe(2);
});

test('a bundled version wins over a lower downloaded one', async () => {
  const services = replaceBundle(await installSecondVersion(), createVersionSetter(3));

  const { store } = await launchStore({ services });

  expect(getInstalledCollection(store).version).toBe(3);
});

test('a downloaded shade that a higher bundled version lacks stays, inactive', async () => {
  const services = replaceBundle(await installSecondVersion(), createVersionSetter(3));

  const { store } = await launchStore({ services });

  const collection = getInstalledCollection(store);
  expect(collection.shades.at(-1)).toMatchObject({ name: 'Harbour Dawn', active: false });
  expect(listMissingImageUrls(services, collection)).toEqual([]);
});

test('opens on the stored version when a higher bundled one cannot be written', async () => {
  const services = replaceBundle(await installSecondVersion(), createVersionSetter(3));
  services.faults.inject({ effect: 'fail' });

  const { store } = await launchStore({ services });

  expect(selectLaunchStatus(store.getState())).toBe('complete');
  expect(getInstalledCollection(store).version).toBe(2);
});

test('the launch fails when the first installation cannot be written', async () => {
  const services = createFakeServices();
  services.faults.inject({ effect: 'fail', operations: ['files.copyAsset'] });

  const { store } = await launchStore({ services });

  expect(selectLaunchStatus(store.getState())).toBe('failed');
});

test('a launch removes the replaced version', async () => {
  const { services } = await launchStore({ services: await installSecondVersion() });

  expect(await services.files.listDirectory('collections')).toEqual(['2']);
});

describe.each<[string, (services: FakeServices) => Promise<void>]>([
  ['a missing directory', ({ files }) => files.remove('collections')],
  ['truncated records', ({ files }) => files.writeText('collections/2/collection.json', '{"sh')],
  [
    'a newer schemaVersion',
    ({ files }) => files.writeText('collections/2/collection.json', '{"schemaVersion":2}'),
  ],
  [
    'a missing image',
    ({ files }) => files.remove(getCollectionImagePath(2, FIRST_SHADE.swatchUrl)),
  ],
  ['an unreadable storage entry', ({ storage }) => storage.setMany({ [CURRENT_VERSION_KEY]: '' })],
])('a stored collection with %s', (_description, corruptCollection) => {
  test('is replaced by the whole bundled one', async () => {
    const services = await installSecondVersion();
    await corruptCollection(services);

    const { store } = await launchStore({ services });

    const collection = getInstalledCollection(store);
    expect(collection.shades).toEqual(bundle.shades);
    expect(listMissingImageUrls(services, collection)).toEqual([]);
  });

  test('is reported as restored', async () => {
    const services = await installSecondVersion();
    await corruptCollection(services);

    const { store } = await launchStore({ services });

    expect(selectWasCollectionRestored(store.getState())).toBe(true);
  });
});
