import { createFakeServices, type CollectionBundle, type FakeServices } from '../../../dev/fakes';
import type { EndpointMode } from '../../../dev/fakes/endpoint';
import type { OperationName } from '../../../dev/fakes/faults';
import {
  getInstalledCollection,
  listMissingImageUrls,
  replaceBundle,
  runUpdate,
} from '../../../dev/testing/collectionUpdates';
import { launchStore } from '../../../dev/testing/launchStore';
import { selectCollectionUpdate, selectWasCollectionRestored } from './selectors';
import type { UpdateFailureReason } from './slice';

jest.useFakeTimers();

type FaultSetup = (services: FakeServices) => void;

/** Few shades keep the number of steps small. */
function keepThreeShades(bundle: CollectionBundle) {
  return { ...bundle, shades: bundle.shades.slice(0, 3) };
}

function createSmallServices() {
  return replaceBundle(createFakeServices(), keepThreeShades);
}

function restartSmallStore(services: FakeServices) {
  return launchStore({ services: replaceBundle(services.restart(), keepThreeShades) });
}

async function launchWithSecondVersion() {
  const launch = await launchStore({ services: createSmallServices() });
  launch.services.endpoint.publishSecondVersion(bundle => ({
    ...bundle,
    shades: [...bundle.shades.slice(0, 3), ...bundle.shades.slice(-2)],
  }));
  return launch;
}

function setEndpointMode(mode: EndpointMode, match: string): FaultSetup {
  return services => services.endpoint.setMode(mode, { match });
}

function publishChanges(getChanges: (bundle: CollectionBundle) => object): FaultSetup {
  return services =>
    services.endpoint.publishSecondVersion(bundle => ({ ...bundle, ...getChanges(bundle) }));
}

function failOperation(operation: OperationName): FaultSetup {
  return services => services.faults.inject({ effect: 'fail', operations: [operation], count: 1 });
}

function reportImageSize(sizeBytes: number): FaultSetup {
  return services => jest.spyOn(services.files, 'getSizeBytes').mockResolvedValue(sizeBytes);
}

describe.each<[string, UpdateFailureReason, FaultSetup]>([
  ['no connection', 'serverUnavailable', services => services.connectivity.setOnline(false)],
  ['a manifest timeout', 'serverUnavailable', setEndpointMode('timeout', 'manifest')],
  ['a refused manifest', 'serverUnavailable', setEndpointMode('refuse', 'manifest')],
  ['a record file timeout', 'serverUnavailable', setEndpointMode('timeout', 'sinks')],
  ['an image timeout', 'serverUnavailable', setEndpointMode('timeout', '/images/')],
  ['a 404 for a record file', 'missingFile', setEndpointMode('notFound', 'edges')],
  ['a missing image', 'missingFile', setEndpointMode('notFound', 'harbour-dawn')],
  ['a truncated manifest', 'invalidData', setEndpointMode('truncateJson', 'manifest')],
  ['a truncated record file', 'invalidData', setEndpointMode('truncateJson', 'shades')],
  ['an invalid record', 'invalidData', publishChanges(() => ({ sinks: [{ id: 'k1' }] }))],
  ['an empty image', 'invalidData', reportImageSize(0)],
  ['an image over 2 MB', 'imageTooLarge', reportImageSize(2 * 1024 * 1024 + 1)],
  [
    'another currency',
    'differentCurrency',
    publishChanges(({ manifest }) => ({ manifest: { ...manifest, currency: 'EUR' } })),
  ],
  [
    'a duplicate id',
    'duplicateIds',
    publishChanges(({ edges }) => ({ edges: [...edges, edges[0]] })),
  ],
  ['a full disk at a download', 'storage', failOperation('files.download')],
  ['a full disk at a copy', 'storage', failOperation('files.copyFile')],
  ['a full disk at the records', 'storage', failOperation('files.writeText')],
  ['a failed rename', 'storage', failOperation('files.move')],
  ['a failed storage write', 'storage', failOperation('storage.setMany')],
])('an update with %s', (_description, reason, setUpFault) => {
  test(`fails as ${reason} and changes nothing`, async () => {
    const { store, services } = await launchWithSecondVersion();
    const collection = getInstalledCollection(store);
    const filePaths = services.files.listAllFiles();
    const storageEntries = new Map(services.storage.entries);
    setUpFault(services);

    await runUpdate(store);

    expect(selectCollectionUpdate(store.getState())).toEqual({ status: 'failed', reason });
    expect(getInstalledCollection(store)).toBe(collection);
    expect(services.files.listAllFiles()).toEqual(filePaths);
    expect(services.storage.entries).toEqual(storageEntries);
  });
});

test('a retry succeeds after a failure whose cleanup also failed', async () => {
  const { store, services } = await launchWithSecondVersion();
  services.faults.inject({ effect: 'fail', operations: ['storage.setMany'] });
  services.faults.inject({ effect: 'fail', operations: ['files.remove'], nth: 3 });
  await runUpdate(store);
  services.faults.clear();

  await runUpdate(store);

  expect(getInstalledCollection(store).version).toBe(2);
});

async function expectOneWholeCollection(killedServices: FakeServices, version: number) {
  const { store, services } = await restartSmallStore(killedServices);
  const collection = getInstalledCollection(store);
  expect(collection.version).toBe(version);
  expect(collection.shades).toHaveLength(version === 1 ? 3 : 5);
  expect(listMissingImageUrls(services, collection)).toEqual([]);
  expect(selectWasCollectionRestored(store.getState())).toBe(false);
  expect(await services.files.listDirectory('collections')).toEqual([String(version)]);
}

test('an app killed at any step of an update restarts with one whole collection', async () => {
  const killedOperations = new Set();
  for (let step = 1; ; step++) {
    const { store, services } = await launchWithSecondVersion();
    services.faults.inject({ effect: 'kill', nth: step });
    await runUpdate(store);
    const wasKilled = services.faults.isKilled;

    await expectOneWholeCollection(services, wasKilled ? 1 : 2);

    if (!wasKilled) {
      break;
    }
    killedOperations.add(services.faults.operationLog.at(-1));
  }
  expect([...killedOperations]).toEqual(
    expect.arrayContaining(['files.makeDirectory', 'files.move', 'storage.setMany']),
  );
});

test('an app killed at any step of its first launch restarts with one whole collection', async () => {
  for (let step = 1, wasKilled = true; wasKilled; step++) {
    const services = createSmallServices();
    services.faults.inject({ effect: 'kill', nth: step });
    await launchStore({ services });
    wasKilled = services.faults.isKilled;

    await expectOneWholeCollection(services, 1);
  }
});
