import { z } from 'zod';

export interface RecordFormat<T extends object> {
  schemaVersion: number;
  schema: z.ZodType<T>;
}

export type UnreadableReason = 'invalid' | 'newerVersion';
type DecodedRecord<T> = { record: T } | { reason: UnreadableReason };

const envelopeSchema = z.object({ schemaVersion: z.number().int().positive() });

/** Returns undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function encodeRecord<T extends object>(format: RecordFormat<T>, record: T): string {
  return JSON.stringify({ schemaVersion: format.schemaVersion, ...record });
}

export function decodeRecord<T extends object>(
  format: RecordFormat<T>,
  text: string,
): DecodedRecord<T> {
  const value = parseJson(text);
  const envelope = envelopeSchema.safeParse(value);
  if (!envelope.success) {
    return { reason: 'invalid' };
  }
  if (envelope.data.schemaVersion > format.schemaVersion) {
    return { reason: 'newerVersion' };
  }
  const result = format.schema.safeParse(value);
  return result.success ? { record: result.data } : { reason: 'invalid' };
}
