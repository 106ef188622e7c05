import { z } from 'zod';
import { collectionRecordsSchema } from '../collection';
import { currencyCodeSchema } from '../money';
import { projectSchema } from '../project';
import { quoteRevisionSchema, quoteSchema } from '../quote';
import { settingsSchema } from '../settings';

export const BACKUP_FILE_TYPE = 'vanitone-backup';

export const backupSchema = z.object({
  fileType: z.literal(BACKUP_FILE_TYPE),
  createdAt: z.iso.datetime(),
  /** The currency of the prices in `records`, and the base of the exchange rate in `settings`. */
  collectionCurrency: currencyCodeSchema,
  settings: settingsSchema,
  projects: z.array(projectSchema),
  quotes: z.array(quoteSchema),
  revisions: z.array(quoteRevisionSchema),
  /** The maker's records that `projects` use. */
  records: collectionRecordsSchema,
});

export type Backup = z.infer<typeof backupSchema>;

/** Everything that the user has made, on a device or in a backup. */
export type UserData = Pick<Backup, 'settings' | 'projects' | 'quotes' | 'revisions'>;
