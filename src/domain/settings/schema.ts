import { z } from 'zod';
import { collectionRecordsSchema, sinkModelSchema, type Collection } from '../collection';
import { priceSchema } from '../money';
import { DEFAULT_PRICING_SETTINGS, pricingSettingsSchema } from '../pricing';

export const companySchema = z.object({
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  taxId: z.string(),
});

export const paperSizeSchema = z.enum(['a4', 'letter']);
export const displayUnitSchema = z.enum(['mm', 'in']);

export const settingsSchema = z.object({
  pricing: pricingSettingsSchema,
  senderName: z.string(),
  senderEmail: z.string(),
  displayUnit: displayUnitSchema,
  paperSize: paperSizeSchema,
  isClientView: z.boolean(),
  favoriteShadeIds: z.array(z.string()),
  /** Most recent first. */
  recentShadeIds: z.array(z.string()),
  customSinkModels: z.array(sinkModelSchema),
  /** Records from a backup that restored projects use and the installed collection lacks. */
  restoredRecords: collectionRecordsSchema,
  company: companySchema,
  defaultTaxPercent: priceSchema,
  quoteTerms: z.string(),
  nextQuoteNumber: z.number().int().positive(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type PaperSize = z.infer<typeof paperSizeSchema>;

export function createDefaultSettings(collectionCurrency: Collection['currency']): Settings {
  return {
    pricing: { ...DEFAULT_PRICING_SETTINGS, currency: collectionCurrency },
    senderName: '',
    senderEmail: '',
    displayUnit: 'mm',
    paperSize: 'a4',
    isClientView: false,
    favoriteShadeIds: [],
    recentShadeIds: [],
    customSinkModels: [],
    restoredRecords: { shades: [], sinks: [], edges: [] },
    company: { name: '', address: '', phone: '', email: '', taxId: '' },
    defaultTaxPercent: 0,
    quoteTerms: '',
    nextQuoteNumber: 1,
  };
}
