import {
  MAX_BACKUP_SIZE_MB,
  type ChoiceName,
  type RecordChanges,
  type RestorePlan,
} from '../../../domain/backup';
import { formatCount } from '../../../domain/count';
import type { RestoreProblem } from '../../../store/backup/thunks';
import { PRICE_LIMIT_MESSAGE } from '../messages';

const MAX_LISTED_NAME_COUNT = 3;

export const MESSAGE_BY_PROBLEM: Record<RestoreProblem, string> = {
  notBackup:
    'This file is not a Vanitone backup. Look for one named “Vanitone backup” with a date.',
  damaged:
    'This backup is incomplete or damaged. Download or copy it again, or choose another one.',
  newerVersion: 'A newer version of Vanitone made this backup. Update the app, then try again.',
  differentCurrency:
    'This backup was made with a collection in another currency, so its prices would be wrong here.',
  tooLarge: `This file is larger than ${MAX_BACKUP_SIZE_MB} MB, the limit for a backup.`,
  unreadable:
    'The file could not be opened. Check that it is a Vanitone backup and is downloaded to this device.',
  priceLimitExceeded: PRICE_LIMIT_MESSAGE,
};

const LABEL_BY_CHOICE: Record<ChoiceName, string> = {
  currency: 'Currency',
  coefficient: 'Coefficient',
  cutoutPrice: 'Cutout price',
  upstandPricePerM: 'Upstand price',
  senderName: 'Your name',
  senderEmail: 'Your email',
  displayUnit: 'Units',
  paperSize: 'Paper size',
  isClientView: 'Client view',
  defaultTaxPercent: 'Default tax',
  quoteTerms: 'Terms',
  company: 'Company details',
};

interface SummaryRow {
  title: string;
  subtitle?: string;
}

interface SummarySection {
  title: string;
  footer?: string;
  rows: SummaryRow[];
}

/** `Hotel 2F, Hotel 3F, Lobby and 4 more` */
function listNames(names: string[]): string {
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  const listedText = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  return unlistedCount > 0 ? `${listedText} and ${unlistedCount} more` : listedText;
}

function createCountRow(count: number, noun: string, subtitle?: string): SummaryRow[] {
  return count > 0 ? [{ title: formatCount(count, noun), subtitle }] : [];
}

function createSettingsRow(choiceNames: ChoiceName[]): SummaryRow[] {
  const subtitle = choiceNames.map(name => LABEL_BY_CHOICE[name]).join(', ');
  return choiceNames.length > 0 ? [{ title: 'Settings', subtitle }] : [];
}

function createRecordRows(plan: RestorePlan, change: keyof RecordChanges<unknown>): SummaryRow[] {
  const projectNames = plan.projects[change].map(project => project.name);
  const quoteNames = plan.quotes[change].map(quote => quote.client.name);
  return [
    ...createCountRow(projectNames.length, 'project', listNames(projectNames)),
    ...createCountRow(quoteNames.length, 'quote', listNames(quoteNames)),
    ...createCountRow(plan.revisions[change].length, 'quote revision'),
  ];
}

/** Leaves out the sections that have no rows. */
export function summarizeRestore(plan: RestorePlan): SummarySection[] {
  const { addedCounts, choices } = plan;
  const sections: SummarySection[] = [
    {
      title: 'Will be added',
      rows: [
        ...createRecordRows(plan, 'added'),
        ...createCountRow(addedCounts.overrides, 'own price', 'For shades and edges'),
        ...createCountRow(addedCounts.customSinks, 'own sink'),
        ...createCountRow(addedCounts.favorites, 'favourite'),
        ...createCountRow(
          addedCounts.restoredRecords,
          'discontinued item',
          'Used by a project, but not in this collection',
        ),
      ],
    },
    {
      title: 'Will be updated',
      footer: 'The backup’s version replaces the older one on this device.',
      rows: [...createRecordRows(plan, 'updated'), ...createSettingsRow(choices.updated)],
    },
    {
      title: 'Will be skipped',
      footer: 'This device keeps its own version.',
      rows: [...createRecordRows(plan, 'skipped'), ...createSettingsRow(choices.skipped)],
    },
  ];
  return sections.filter(section => section.rows.length > 0);
}
