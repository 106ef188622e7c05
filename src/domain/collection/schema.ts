import { z } from 'zod';
import { currencyCodeSchema, priceSchema } from '../money';

export const MAX_RECORD_COUNT = 5000;

const idSchema = z.string().min(1);
const sizeMmSchema = z.number().int().positive();
const radiusMmSchema = z.number().int().nonnegative();

export const sinkMountSchema = z.enum(['under', 'vessel']);

export const shadeSchema = z.object({
  id: idSchema,
  articleCode: z.string().min(1),
  name: z.string().min(1),
  group: z.string(),
  swatchUrl: z.string().min(1),
  /** The mean colour of the swatch, shown until the image loads and where none is available. */
  colorHex: z.string().regex(/^#[0-9a-f]{6}$/i),
  /** The size of the stone that the swatch shows. */
  textureWidthMm: sizeMmSchema,
  textureHeightMm: sizeMmSchema,
  basePricePerM2: priceSchema,
  active: z.boolean(),
});

export const sinkModelSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  mounts: z.array(sinkMountSchema).min(1),
  /** The outline of the body and of the cutout: a rounded rectangle or an ellipse. */
  shape: z.enum(['rectangle', 'oval']),
  widthMm: sizeMmSchema,
  depthMm: sizeMmSchema,
  heightMm: sizeMmSchema,
  /** The cutout size is 0 for a model that is only a vessel. */
  cutoutWidthMm: z.number().int().nonnegative(),
  cutoutDepthMm: z.number().int().nonnegative(),
  cutoutRadiusMm: radiusMmSchema,
  price: priceSchema,
  imageUrl: z.string().nullable(),
  active: z.boolean(),
  /** Marks the user's own model, whose price is in the user's currency. */
  isCustom: z.boolean().optional(),
});

export const edgeProfileSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  shape: z.enum(['square', 'round', 'bevel', 'bullnose', 'ogee', 'cove']),
  /** The radius, or the width of a bevel. A bullnose always takes half of the thickness. */
  radiusMm: radiusMmSchema,
  pricePerM: priceSchema,
  imageUrl: z.string().nullable(),
  active: z.boolean(),
});

export const manifestSchema = z.object({
  version: z.number().int().positive(),
  publishedAt: z.iso.datetime({ offset: true }),
  currency: currencyCodeSchema,
  isSample: z.boolean(),
  shadesUrl: z.string(),
  sinksUrl: z.string(),
  edgesUrl: z.string(),
});

export const collectionRecordsSchema = z.object({
  shades: z.array(shadeSchema).max(MAX_RECORD_COUNT),
  sinks: z.array(sinkModelSchema).max(MAX_RECORD_COUNT),
  edges: z.array(edgeProfileSchema).max(MAX_RECORD_COUNT),
});

export const collectionSchema = manifestSchema
  .pick({ version: true, publishedAt: true, currency: true, isSample: true })
  .extend(collectionRecordsSchema.shape);

export type SinkMount = z.infer<typeof sinkMountSchema>;
export type Shade = z.infer<typeof shadeSchema>;
export type SinkModel = z.infer<typeof sinkModelSchema>;
export type EdgeProfile = z.infer<typeof edgeProfileSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
export type CollectionRecords = z.infer<typeof collectionRecordsSchema>;
export type Collection = z.infer<typeof collectionSchema>;
