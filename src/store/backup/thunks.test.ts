import { createBackupText, createUserData } from '../../../dev/fixtures/backup';
import { createTestProject } from '../../../dev/fixtures/project';
import {
  createQuoteEntries,
  createTestQuote,
  createTestRevision,
  createTestServiceLine,
} from '../../../dev/fixtures/quote';
import { createTestCustomSink, createTestSettings } from '../../../dev/fixtures/settings';
import { launchStore, restartStore, type LaunchedStore } from '../../../dev/testing/launchStore';
import { MAX_BACKUP_SIZE_BYTES } from '../../domain/backup';
import { editProject } from '../designer/thunks';
import { selectUnreadableRecords } from '../persistence/slice';
import { selectSettings } from '../settings/selectors';
import { settingsChanged } from '../settings/slice';
import { selectUserData } from './selectors';
import { previewRestore, restoreBackup, shareBackup } from './thunks';

jest.useFakeTimers();

const DEALER_DATA = createUserData({
  settings: createTestSettings(
    { currency: 'EUR', exchangeRate: '0.92', shadePriceOverrides: { s101: '4100.5' } },
    { senderName: 'Zoë 李', customSinkModels: [createTestCustomSink()], nextQuoteNumber: 5 },
  ),
  projects: [createTestProject({ sinkId: 'own-sink', sinkLeftMm: 350 })],
  quotes: [createTestQuote({ serviceLines: [createTestServiceLine('250')] })],
  revisions: [createTestRevision()],
});

async function readBackupText({ store, services }: LaunchedStore) {
  await store.dispatch(shareBackup());
  return services.shareSheet.sharedFiles[0]!.text;
}

async function restoreText({ store, services }: LaunchedStore, text: string) {
  services.documentPicker.documents.push({ text });
  const preview = await store.dispatch(previewRestore());
  if (!preview || 'problem' in preview) {
    throw new Error(`text must be a valid backup, got ${JSON.stringify(preview)}`);
  }
  return store.dispatch(restoreBackup(preview.backup));
}

async function readStoredUserData({ services }: LaunchedStore) {
  return selectUserData((await restartStore({ services })).store.getState());
}

test('a backup restored on a new device gives the same data', async () => {
  const oldDevice = await launchStore({
    ...DEALER_DATA,
    storageEntries: createQuoteEntries(DEALER_DATA.quotes, DEALER_DATA.revisions),
  });
  const newDevice = await launchStore();

  await restoreText(newDevice, await readBackupText(oldDevice));

  expect(await readStoredUserData(newDevice)).toEqual(DEALER_DATA);
});

describe('shareBackup', () => {
  test('includes an edit that is not saved yet', async () => {
    const app = await launchStore({ projects: [createTestProject()] });
    app.store.dispatch(editProject('project-1', [{ type: 'setShade', shadeId: 's412' }]));

    expect(JSON.parse(await readBackupText(app)).projects).toMatchObject([{ shadeId: 's412' }]);
  });

  test('includes only the collection records that the projects use', async () => {
    const app = await launchStore(DEALER_DATA);

    expect(JSON.parse(await readBackupText(app)).records).toMatchObject({
      shades: [{ id: 's101' }],
      sinks: [],
      edges: [{ id: 'pencil' }],
    });
  });

  test('refuses a file that would be too large to restore', async () => {
    const { store } = await launchStore();
    store.dispatch(settingsChanged({ quoteTerms: 'é'.repeat(MAX_BACKUP_SIZE_BYTES / 2) }));

    expect(await store.dispatch(shareBackup())).toBe('tooLarge');
  });
});

describe('previewRestore', () => {
  test('refuses a file over the limit without reading it', async () => {
    const { store, services } = await launchStore();
    const readText = jest.fn();
    services.documentPicker.pickDocument = async () => ({
      sizeBytes: MAX_BACKUP_SIZE_BYTES + 1,
      readText,
    });

    expect(await store.dispatch(previewRestore())).toEqual({ problem: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  test('reports a file that cannot be read', async () => {
    const { store, services } = await launchStore();
    services.faults.inject({ effect: 'fail', operations: ['documentPicker.pickDocument'] });

    expect(await store.dispatch(previewRestore())).toEqual({ problem: 'unreadable' });
  });
});

describe('restoreBackup', () => {
  test('reads a file that an editor saved with a BOM, indentation and CRLF', async () => {
    const app = await launchStore();
    const indentedText = JSON.stringify(JSON.parse(createBackupText(DEALER_DATA)), null, 2);

    await restoreText(app, `\uFEFF${indentedText.replaceAll('\n', '\r\n')}`);

    expect(selectUserData(app.store.getState())).toEqual(DEALER_DATA);
  });

  test('stores everything in one write', async () => {
    const app = await launchStore();
    const setMany = jest.spyOn(app.services.storage, 'setMany');

    await restoreText(app, createBackupText(DEALER_DATA));

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries).length)).toEqual([4]);
  });

  test('reports a failed write, which stores none of the backup', async () => {
    const app = await launchStore();
    app.services.faults.inject({ effect: 'fail' });

    expect(await restoreText(app, createBackupText(DEALER_DATA))).toBe(false);
    expect(await readStoredUserData(app)).toEqual(createUserData());
  });

  test('keeps the next quote number above every restored number', async () => {
    const app = await launchStore();

    await restoreText(app, createBackupText({ quotes: [createTestQuote({ number: 41 })] }));

    expect(selectSettings(app.store.getState()).nextQuoteNumber).toBe(42);
  });

  test('replaces damaged records and removes their reports', async () => {
    const app = await launchStore({
      storageEntries: { 'project:project-1': '{', 'settings:current': '{' },
    });

    await restoreText(app, createBackupText(DEALER_DATA));

    expect(selectUnreadableRecords(app.store.getState())).toEqual([]);
    expect(await readStoredUserData(app)).toEqual(DEALER_DATA);
  });
});
