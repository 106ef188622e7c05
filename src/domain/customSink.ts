import { z } from 'zod';
import { sinkModelSchema, sinkMountSchema, type SinkModel } from './collection';
import {
  createLengthFieldSchema,
  formatLength,
  formatLengthNumber,
  type DisplayUnit,
} from './length';
import { priceFieldSchema } from './numberInput';
import { MAX_NAME_LENGTH } from './project';
import { createTextSchema } from './textInput';

// prettier-ignore
const LENGTH_LIMITS = {
  widthMm: { minMm: 150, maxMm: 2900 },
  depthMm: { minMm: 150, maxMm: 700 },
  heightMm: { minMm: 30, maxMm: 400 },
  cutoutWidthMm: { minMm: 100, maxMm: 2900 },
  cutoutDepthMm: { minMm: 100, maxMm: 620 },
  cutoutRadiusMm: { minMm: 0, maxMm: 310 },
};

type LengthKey = keyof typeof LENGTH_LIMITS;
type SinkLengths = Record<LengthKey, number>;

const LENGTH_KEYS = Object.keys(LENGTH_LIMITS) as LengthKey[];

export type CustomSinkForm = Pick<SinkModel, 'name' | 'mounts' | 'shape'> &
  Record<LengthKey | 'price', string>;
export type CustomSinkInput = Pick<SinkModel, 'name' | 'mounts' | 'shape' | 'price' | LengthKey>;

/** A vessel has no cutout, and an oval cutout has no corners. */
export function isLengthRequired(
  key: LengthKey,
  { mounts, shape }: Pick<SinkModel, 'mounts' | 'shape'>,
): boolean {
  if (!key.startsWith('cutout')) {
    return true;
  }
  return mounts.includes('under') && (key !== 'cutoutRadiusMm' || shape === 'rectangle');
}

export function createCustomSinkForm(
  model: SinkModel | undefined,
  unit: DisplayUnit,
): CustomSinkForm {
  const lengthTexts = LENGTH_KEYS.map(key => [
    key,
    model && isLengthRequired(key, model) ? formatLengthNumber(model[key], unit) : '',
  ]);
  return {
    ...(Object.fromEntries(lengthTexts) as Record<LengthKey, string>),
    name: model?.name ?? '',
    mounts: model?.mounts ?? ['under'],
    shape: model?.shape ?? 'rectangle',
    price: String(model?.price ?? ''),
  };
}

function listCutoutErrors(lengths: SinkLengths, unit: DisplayUnit): [LengthKey, string][] {
  const largestRadiusMm = Math.floor(Math.min(lengths.cutoutWidthMm, lengths.cutoutDepthMm) / 2);
  const checks: [LengthKey, number, string][] = [
    ['cutoutWidthMm', lengths.widthMm, 'The cutout cannot be wider than the sink'],
    ['cutoutDepthMm', lengths.depthMm, 'The cutout cannot be deeper than the sink'],
    ['cutoutRadiusMm', largestRadiusMm, 'The radius cannot be more than half of the cutout'],
  ];
  return checks
    .filter(([key, limitMm]) => lengths[key] > limitMm)
    .map(([key, limitMm, reason]) => [key, `${reason} (${formatLength(limitMm, unit)}).`]);
}

/**
 * Reads the form as it stands: `form` decides which lengths are required. A length whose text is
 * unchanged keeps `editedModel`'s millimetres, which rounded inches would alter.
 */
export function createCustomSinkSchema(
  form: CustomSinkForm,
  editedModel: SinkModel | undefined,
  unit: DisplayUnit,
): z.ZodType<CustomSinkInput, CustomSinkForm> {
  const initialForm = createCustomSinkForm(editedModel, unit);
  function createLengthSchema(key: LengthKey): z.ZodType<number, string> {
    if (!isLengthRequired(key, form)) {
      return z.string().transform(() => 0);
    }
    const isUnchanged = editedModel && form[key] !== '' && form[key] === initialForm[key];
    return isUnchanged
      ? z.string().transform(() => editedModel[key])
      : createLengthFieldSchema({ ...LENGTH_LIMITS[key], unit });
  }
  const lengthSchemas = Object.fromEntries(LENGTH_KEYS.map(key => [key, createLengthSchema(key)]));
  return z
    .object({
      ...(lengthSchemas as Record<LengthKey, z.ZodType<number, string>>),
      name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name for the sink.'),
      mounts: z.array(sinkMountSchema).min(1, 'Choose at least one way to mount it.'),
      shape: sinkModelSchema.shape.shape,
      price: priceFieldSchema,
    })
    .superRefine((input, context) => {
      for (const [key, message] of listCutoutErrors(input, unit)) {
        context.addIssue({ code: 'custom', path: [key], message });
      }
    });
}

export function hasSameGeometry(first: CustomSinkInput, second: CustomSinkInput): boolean {
  return (
    first.shape === second.shape &&
    sinkMountSchema.options.every(
      mount => first.mounts.includes(mount) === second.mounts.includes(mount),
    ) &&
    LENGTH_KEYS.every(key => first[key] === second[key])
  );
}
