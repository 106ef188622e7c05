import { screen } from '@testing-library/react-native';
import { createBackupText } from '../../../../dev/fixtures/backup';
import { createTestCollection } from '../../../../dev/fixtures/collection';
import { createTestProject } from '../../../../dev/fixtures/project';
import type { LaunchOptions } from '../../../../dev/testing/launchStore';
import { openSettings } from '../../../../dev/testing/openSettings';
import { pressButton, pressByRole } from '../../../../dev/testing/renderApp';

jest.useFakeTimers();

const projects = [createTestProject()];
const BACKUP_TEXT = createBackupText({ projects });

async function chooseBackup(
  document: { text: string; sizeBytes?: number },
  options?: LaunchOptions,
) {
  const services = await openSettings('Backup and restore', options);
  services.documentPicker.documents.push(document);
  await pressButton('Choose a backup');
  return services;
}

test('shares the backup as a dated JSON file', async () => {
  const services = await openSettings('Backup and restore', { projects });

  await pressButton('Save a backup');

  expect(services.shareSheet.sharedFiles).toMatchObject([
    {
      fileName: expect.stringMatching(/^Vanitone backup \d+ \w{3} \d{4}\.json$/),
      mimeType: 'application/json',
    },
  ]);
});

test('says so when the backup cannot be written', async () => {
  const services = await openSettings('Backup and restore');
  services.faults.inject({ effect: 'fail', operations: ['files.writeText'] });

  await pressButton('Save a backup');

  expect(screen.getByRole('alert')).toHaveTextContent(/No backup was made.*free space/);
});

test('shows what a backup will add before it stores anything', async () => {
  const services = await chooseBackup({ text: BACKUP_TEXT });

  expect(screen.getByRole('heading', { name: 'Will be added' })).toBeOnTheScreen();
  expect(screen.getByText('Hotel 2F')).toBeOnTheScreen();
  expect(services.storage.entries.has('project:project-1')).toBe(false);
});

test('a restored project appears on the Projects tab', async () => {
  await chooseBackup({ text: BACKUP_TEXT });

  await pressButton('Restore');

  await pressButton('Back');
  await pressByRole('tab', 'Projects');
  expect(screen.getByRole('button', { name: /^Hotel 2F, \$4,200.00/ })).toBeOnTheScreen();
});

test('says when a backup holds nothing new', async () => {
  await chooseBackup({ text: BACKUP_TEXT }, { projects });

  expect(screen.getByRole('heading', { name: 'Nothing to restore' })).toBeOnTheScreen();
});

test('reports a restore that could not be stored', async () => {
  const services = await chooseBackup({ text: BACKUP_TEXT });
  services.faults.inject({ effect: 'fail' });

  await pressButton('Restore');

  expect(screen.getByText('The restore is not saved yet')).toBeOnTheScreen();
});

test.each([
  ['another kind of file', { text: '{"name":"vanitone"}' }, /not a Vanitone backup/],
  ['an empty file', { text: '' }, /not a Vanitone backup/],
  ['a truncated backup', { text: BACKUP_TEXT.slice(0, 300) }, /incomplete or damaged/],
  [
    'a backup with an invalid project',
    { text: BACKUP_TEXT.replace('"lengthMm":1200', '"lengthMm":9') },
    /incomplete or damaged/,
  ],
  [
    'a backup with a rate of 0',
    { text: BACKUP_TEXT.replace('"exchangeRate":1', '"exchangeRate":0') },
    /incomplete or damaged/,
  ],
  [
    'a newer format',
    { text: BACKUP_TEXT.replace('"schemaVersion":1', '"schemaVersion":2') },
    /Update the app/,
  ],
  [
    'another collection currency',
    { text: createBackupText({}, createTestCollection({ currency: 'EUR' })) },
    /another currency/,
  ],
  [
    'a file over the limit',
    { text: BACKUP_TEXT, sizeBytes: 50 * 1024 * 1024 + 1 },
    /larger than 50 MB/,
  ],
])('refuses %s', async (_name, document, expectedMessage) => {
  await chooseBackup(document);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('cancelling the picker shows no message', async () => {
  await openSettings('Backup and restore');

  await pressButton('Choose a backup');

  expect(screen.queryByRole('alert')).toBeNull();
});
