import { z } from 'zod';

/** A form field's trimmed text. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export const postalAddressSchema = createTextSchema(200);
export const phoneNumberSchema = createTextSchema(40);
