import { z } from 'zod';
import { sinkMountSchema } from '../collection';
import type { Range } from '../range';
import { createTextSchema } from '../textInput';
import {
  DEPTH_RANGE_MM,
  LENGTH_RANGE_MM,
  MAX_NAME_LENGTH,
  MAX_PLACED_ITEM_COUNT,
  SINK_COUNT_RANGE,
  THICKNESS_RANGE_MM,
  UPSTAND_HEIGHT_RANGE_MM,
} from './limits';

function createIntegerSchema(range: Range): z.ZodNumber {
  return z.number().int().min(range.min).max(range.max);
}

export const END_SIDES = ['left', 'right'] as const;
export const EDGE_SIDES = ['front', ...END_SIDES] as const;
export const UPSTAND_SIDES = ['back', ...END_SIDES] as const;
export const FAUCET_HOLE_PATTERNS = ['none', 'single', 'centerset', 'widespread'] as const;
export const ITEM_KINDS = ['mirror', 'faucet', 'cabinet', 'shelf'] as const;

export const projectNameSchema = createTextSchema(MAX_NAME_LENGTH).min(
  1,
  'Enter a name for the project.',
);

const placedItemSchema = z.object({
  /** Unique within the project. */
  id: z.string().min(1),
  kind: z.enum(ITEM_KINDS),
  modelId: z.string(),
  /** The item's centre, measured from the top's centre. */
  xMm: z.number().int(),
  /** The item's lower edge, measured up from the top's surface. */
  yMm: z.number().int(),
  /** Replaces the model's width. Cabinets are made to measure. */
  widthMm: z.number().int().positive().optional(),
});

export const projectSchema = z
  .object({
    id: z.string().min(1),
    name: projectNameSchema,
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    lengthMm: createIntegerSchema(LENGTH_RANGE_MM),
    depthMm: createIntegerSchema(DEPTH_RANGE_MM),
    thicknessMm: createIntegerSchema(THICKNESS_RANGE_MM),
    wallSides: z.array(z.enum(END_SIDES)),
    shadeId: z.string(),
    edgeProfileId: z.string(),
    edgeSides: z.array(z.enum(EDGE_SIDES)),
    upstandOn: z.boolean(),
    upstandHeightMm: createIntegerSchema(UPSTAND_HEIGHT_RANGE_MM),
    upstandSides: z.array(z.enum(UPSTAND_SIDES)),
    sinkId: z.string().nullable(),
    sinkMount: sinkMountSchema,
    /** From the left end to the first sink's body. Negative only while the sinks do not fit. */
    sinkLeftMm: z.number().int(),
    sinkCount: createIntegerSchema(SINK_COUNT_RANGE),
    /** Centre to centre; null for one sink. */
    sinkSpacingMm: z.number().int().positive().nullable(),
    /** From the front edge to the cutout or bowl; null is automatic. */
    sinkFrontSetbackMm: z.number().int().nonnegative().nullable(),
    faucetHolePattern: z.enum(FAUCET_HOLE_PATTERNS),
    wallFinishId: z.string(),
    floorFinishId: z.string(),
    placedItems: z.array(placedItemSchema).max(MAX_PLACED_ITEM_COUNT),
  })
  .refine(project => project.edgeSides.includes('front'), 'edgeSides must include "front"')
  .refine(
    project => project.wallSides.every(side => !project.edgeSides.includes(side)),
    'edgeSides must not include a side in wallSides',
  )
  .refine(
    project =>
      project.upstandSides.every(side => side === 'back' || project.wallSides.includes(side)),
    'a side in upstandSides must be "back" or in wallSides',
  );

export type Project = z.infer<typeof projectSchema>;
export type PlacedItem = z.infer<typeof placedItemSchema>;
export type ItemKind = (typeof ITEM_KINDS)[number];
export type EndSide = (typeof END_SIDES)[number];
export type EdgeSide = (typeof EDGE_SIDES)[number];
export type UpstandSide = (typeof UPSTAND_SIDES)[number];
export type FaucetHolePattern = (typeof FAUCET_HOLE_PATTERNS)[number];
