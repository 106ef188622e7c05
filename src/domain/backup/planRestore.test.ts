import { createBackupText, createUserData } from '../../../dev/fixtures/backup';
import { createTestCollection, createTestShade } from '../../../dev/fixtures/collection';
import { createTestProject } from '../../../dev/fixtures/project';
import {
  createTestQuote,
  createTestRevision,
  createTestServiceLine,
} from '../../../dev/fixtures/quote';
import { createTestCustomSink, createTestSettings } from '../../../dev/fixtures/settings';
import { exceedsPriceLimit, planRestore, type DeviceData } from './planRestore';
import type { UserData } from './schema';

const EUROS = { currency: 'EUR', exchangeRate: '0.5' };
const OWN_SETTINGS = createTestSettings({ coefficient: '1.2', cutoutPrice: '700' });
const COMPANY = { name: 'Ana Stone', address: 'Porto', phone: '', email: '', taxId: 'PT1' };
const QUOTE_WITH_SERVICE = createTestQuote({
  serviceLines: [createTestServiceLine('50')],
});

function planTestRestore(backupData: Partial<UserData>, device: Partial<DeviceData> = {}) {
  return planRestore(JSON.parse(createBackupText(backupData)), {
    ...createUserData(),
    collection: createTestCollection(),
    newerFormatIds: new Set(),
    ...device,
  });
}

describe.each([
  ['projects', createTestProject],
  ['quotes', createTestQuote],
] as const)('%s', (listName, createRecord) => {
  test.each([
    ['2027-01-10T08:59:59.999Z', 'skipped'],
    ['2027-01-10T09:00:00Z', 'skipped'],
    ['2027-01-10T09:00:00.001Z', 'updated'],
  ] as const)('against a device copy of 09:00, one of %s is %s', (updatedAt, change) => {
    const plan = planTestRestore(
      { [listName]: [createRecord({ updatedAt })] },
      { [listName]: [createRecord()] },
    );

    expect(plan[listName][change]).toHaveLength(1);
  });
});

test('skips a project that a newer version of the app stored', () => {
  const plan = planTestRestore(
    { projects: [createTestProject()] },
    { newerFormatIds: new Set(['project-1']) },
  );

  expect(plan.projects).toMatchObject({ added: [], skipped: [{ id: 'project-1' }] });
});

test('adds only the revisions that the device lacks', () => {
  const revisions = [1, 2].map(revisionNumber => createTestRevision({ revisionNumber }));

  const plan = planTestRestore({ revisions }, { revisions: revisions.slice(0, 1) });

  expect(plan.revisions).toMatchObject({ added: [{ revisionNumber: 2 }], updated: [] });
});

describe('settings', () => {
  test("a device with untouched settings takes the backup's", () => {
    const settings = createTestSettings(EUROS, { senderName: 'Ana', displayUnit: 'in' });

    expect(planTestRestore({ settings }).settings).toEqual(settings);
  });

  test('a device that has only been browsed counts as untouched and keeps its favourites', () => {
    const settings = createTestSettings(
      { coefficient: '1' },
      { favoriteShadeIds: ['s412'], recentShadeIds: ['s412'] },
    );

    expect(planTestRestore({ settings: OWN_SETTINGS }, { settings }).settings).toMatchObject({
      pricing: { coefficient: '1.2' },
      favoriteShadeIds: ['s412'],
    });
  });

  test.each([{ displayUnit: 'in' }, { paperSize: 'letter' }, { senderEmail: 'new@example.com' }])(
    "a device with only %j set takes the backup's other settings",
    deviceChoice => {
      const settings = createTestSettings(
        { ...EUROS, coefficient: '1.4', cutoutPrice: '90' },
        { company: COMPANY, senderEmail: 'old@example.com', defaultTaxPercent: '23' },
      );

      const plan = planTestRestore(
        { settings },
        { settings: createTestSettings({}, deviceChoice) },
      );

      expect(plan.settings).toEqual({
        ...settings,
        ...deviceChoice,
      });
    },
  );

  test("a default price that was only converted takes the backup's, converted", () => {
    const plan = planTestRestore(
      { settings: createTestSettings({ cutoutPrice: '100' }) },
      { settings: createTestSettings({ ...EUROS, cutoutPrice: '300' }) },
    );

    expect(plan.settings.pricing).toMatchObject({ ...EUROS, cutoutPrice: '50' });
  });

  test("does not mix two companies' details", () => {
    const company = { ...COMPANY, name: 'Other', taxId: '' };

    const plan = planTestRestore(
      { settings: createTestSettings({}, { company: COMPANY }) },
      { settings: createTestSettings({}, { company }) },
    );

    expect(plan.settings.company).toEqual(company);
  });

  test('a device with a service line keeps its currency', () => {
    const plan = planTestRestore(
      { settings: createTestSettings(EUROS) },
      { quotes: [QUOTE_WITH_SERVICE] },
    );

    expect(plan.settings.pricing.currency).toBe('USD');
  });

  test('a device with its own prices keeps them and its currency, and gains what it lacks', () => {
    const backupSettings = createTestSettings(
      {
        ...EUROS,
        coefficient: '3',
        cutoutPrice: '300',
        upstandPricePerM: '400',
        shadePriceOverrides: { s101: '10', s412: '20' },
        edgePriceOverrides: { bevel: '30' },
      },
      {
        senderName: 'Ana',
        favoriteShadeIds: ['s412'],
        customSinkModels: [createTestCustomSink({ price: '40' })],
      },
    );

    const plan = planTestRestore(
      { settings: backupSettings },
      { settings: createTestSettings({ coefficient: '2', shadePriceOverrides: { s101: '7' } }) },
    );

    expect(plan.settings).toEqual(
      createTestSettings(
        {
          coefficient: '2',
          shadePriceOverrides: { s101: '7', s412: '40' },
          edgePriceOverrides: { bevel: '60' },
        },
        {
          senderName: 'Ana',
          favoriteShadeIds: ['s412'],
          customSinkModels: [createTestCustomSink({ price: '80' })],
        },
      ),
    );
  });

  test('does not convert within one currency whose rates differ', () => {
    const plan = planTestRestore(
      { settings: createTestSettings({ ...EUROS, shadePriceOverrides: { s101: '10' } }) },
      { settings: createTestSettings({ ...EUROS, exchangeRate: '0.9' }) },
    );

    expect(plan.settings.pricing.shadePriceOverrides).toEqual({ s101: '10' });
  });
});

test("converts a restored quote's service lines to the device's currency", () => {
  const plan = planTestRestore(
    { settings: createTestSettings(EUROS), quotes: [QUOTE_WITH_SERVICE] },
    { settings: OWN_SETTINGS },
  );

  expect(plan.quotes.added[0]?.serviceLines[0]?.amount).toBe('100');
});

test('detects a converted price over the limit', () => {
  const plan = planTestRestore(
    { settings: createTestSettings({ ...EUROS, shadePriceOverrides: { s101: '60000000' } }) },
    { settings: OWN_SETTINGS },
  );

  expect(exceedsPriceLimit(plan)).toBe(true);
});

test('keeps a used record that the collection lacks, as inactive', () => {
  const collection = createTestCollection({ shades: [createTestShade({ id: 'other' })] });

  const plan = planTestRestore({ projects: [createTestProject()] }, { collection });

  expect(plan.settings.restoredRecords).toEqual({
    shades: [createTestShade({ active: false })],
    sinks: [],
    edges: [],
  });
});
