// The fixtures are what released versions wrote. Never edit one: when a format changes, add a
// fixture of the new version and keep the old one opening.
import { createFakeServices } from '../../../dev/fakes';
import backupV1 from '../../../dev/fixtures/formats/backup.v1.json';
import collectionV1 from '../../../dev/fixtures/formats/collection.v1.json';
import collectionVersionV1 from '../../../dev/fixtures/formats/collectionVersion.v1.json';
import projectV1 from '../../../dev/fixtures/formats/project.v1.json';
import quoteV1 from '../../../dev/fixtures/formats/quote.v1.json';
import revisionV1 from '../../../dev/fixtures/formats/revision.v1.json';
import sendV1 from '../../../dev/fixtures/formats/send.v1.json';
import settingsV1 from '../../../dev/fixtures/formats/settings.v1.json';
import { launchStore } from '../../../dev/testing/launchStore';
import { decodeBackup } from '../../domain/backup';
import { selectInstalledCollection } from '../collection/selectors';
import { sendTable } from '../outbox/table';
import { projectTable } from '../projects/table';
import { quoteTable, revisionTable } from '../quotes/tables';
import { settingsTable } from '../settings/table';

jest.useFakeTimers();

const COLLECTION_IMAGE_FILE_NAMES = [
  'image_2f_media_2f_s101.jpg',
  'image_2f_media_2f_s090.jpg',
  'image_2f_media_2f_linea-50.png',
];

function omitSchemaVersion(fixture: object) {
  return Object.fromEntries(Object.entries(fixture).filter(([key]) => key !== 'schemaVersion'));
}

test.each([
  ['project:project-1', projectTable, projectV1],
  ['settings:current', settingsTable, settingsV1],
  ['send:send-1', sendTable, sendV1],
  ['quote:quote-1', quoteTable, quoteV1],
  ['revision:quote-1-revision-1', revisionTable, revisionV1],
])('%s of version 1 opens with every field', async (key, table, fixture) => {
  const { store } = await launchStore({ storageEntries: { [key]: JSON.stringify(fixture) } });

  expect(Object.values(table.selectRecords(store.getState()))).toMatchObject([
    omitSchemaVersion(fixture),
  ]);
});

test('an installed collection of version 1 opens with every field', async () => {
  const services = createFakeServices({
    storageEntries: { collectionVersion: JSON.stringify(collectionVersionV1) },
  });
  await services.files.makeDirectory('collections/900/images');
  await services.files.writeText('collections/900/collection.json', JSON.stringify(collectionV1));
  for (const fileName of COLLECTION_IMAGE_FILE_NAMES) {
    await services.files.writeText(`collections/900/images/${fileName}`, 'image');
  }

  const { store } = await launchStore({ services });

  expect(selectInstalledCollection(store.getState())).toMatchObject(
    omitSchemaVersion(collectionV1),
  );
});

test('a backup of version 1 opens with every field', () => {
  expect(decodeBackup(JSON.stringify(backupV1), 'USD')).toMatchObject({
    backup: omitSchemaVersion(backupV1),
  });
});
