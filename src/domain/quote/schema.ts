import { z } from 'zod';
import { collectionSchema } from '../collection';
import { currencyCodeSchema, priceSchema } from '../money';
import { projectSchema } from '../project';
import type { Range } from '../range';
import { companySchema, displayUnitSchema, paperSizeSchema } from '../settings';

export const MAX_QUOTE_LINE_COUNT = 100;
export const MAX_SERVICE_LINE_COUNT = 20;
export const QUANTITY_RANGE: Range = { min: 1, max: 999 };
export const PERCENT_RANGE = { min: '0', max: '100' };

const idSchema = z.string().min(1);
const ordinalSchema = z.number().int().positive();
const quantitySchema = z.number().int().min(QUANTITY_RANGE.min).max(QUANTITY_RANGE.max);
const percentSchema = priceSchema.refine(
  percent => Number(percent) <= Number(PERCENT_RANGE.max),
  `a percentage must be at most ${PERCENT_RANGE.max}`,
);

const clientSchema = z.object({
  name: z.string(),
  address: z.string(),
  email: z.string(),
  phone: z.string(),
});

const quoteLineSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  /** The project's name when the line was added. It names the line once the project is deleted. */
  projectName: z.string(),
  /** Where the tops go, such as "Rooms 101–140". May be empty. */
  label: z.string(),
  quantity: quantitySchema,
});

/** `amount` is one of the user's own prices: the coefficient does not apply to it. */
const serviceLineSchema = z.object({ id: idSchema, label: z.string(), amount: priceSchema });

const printedFieldsSchema = z.object({
  number: ordinalSchema,
  jobName: z.string(),
  client: clientSchema,
  serviceLines: z.array(serviceLineSchema).max(MAX_SERVICE_LINE_COUNT),
  discountPercent: percentSchema,
  taxPercent: percentSchema,
  expiryDate: z.iso.date(),
});

/** The draft, which refers to projects and reprices live. */
export const quoteSchema = printedFieldsSchema.extend({
  id: idSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  lines: z.array(quoteLineSchema).max(MAX_QUOTE_LINE_COUNT),
  /** Replaces the coefficient of the pricing settings. */
  coefficient: priceSchema.nullable(),
});

const issuedLineSchema = z.object({
  project: projectSchema,
  label: z.string(),
  quantity: quantitySchema,
  unitTotal: priceSchema,
  total: priceSchema,
});

/** Everything that the document prints. The coefficient is only present inside the totals. */
const quoteContentSchema = printedFieldsSchema.extend({
  lines: z.array(issuedLineSchema).min(1).max(MAX_QUOTE_LINE_COUNT),
  totals: z.object({
    subtotal: priceSchema,
    discount: priceSchema,
    tax: priceSchema,
    total: priceSchema,
  }),
  currency: currencyCodeSchema,
  /** Holds only the records that the lines use. */
  collection: collectionSchema,
  company: companySchema,
  terms: z.string(),
  displayUnit: displayUnitSchema,
  paperSize: paperSizeSchema,
});

/** An immutable copy of a quote as it was issued. It refers to no other record but its quote. */
export const quoteRevisionSchema = z.object({
  id: idSchema,
  quoteId: idSchema,
  revisionNumber: ordinalSchema,
  issuedAt: z.iso.datetime(),
  /** The printed date, which must not follow the device into another time zone. */
  issueDate: z.iso.date(),
  content: quoteContentSchema,
});

export type Quote = z.infer<typeof quoteSchema>;
export type QuoteLine = z.infer<typeof quoteLineSchema>;
export type ServiceLine = z.infer<typeof serviceLineSchema>;
export type IssuedLine = z.infer<typeof issuedLineSchema>;
export type QuoteContent = z.infer<typeof quoteContentSchema>;
export type QuoteRevision = z.infer<typeof quoteRevisionSchema>;
