import { z } from 'zod';
import { optionalEmailAddressSchema } from '../emailSend';
import { createDecimalFieldSchema } from '../numberInput';
import { PERCENT_RANGE } from '../quote';

const MAX_LINE_LENGTH = 120;
const MAX_ADDRESS_LENGTH = 200;
export const MAX_TERMS_LENGTH = 2000;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export const senderFormSchema = z.object({
  senderName: createTextSchema(MAX_LINE_LENGTH),
  senderEmail: optionalEmailAddressSchema,
});

export const companyFormSchema = z.object({
  name: createTextSchema(MAX_LINE_LENGTH),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  phone: createTextSchema(40),
  email: optionalEmailAddressSchema,
  taxId: createTextSchema(40),
});

export const quoteDefaultsFormSchema = z.object({
  defaultTaxPercent: createDecimalFieldSchema(PERCENT_RANGE),
  quoteTerms: createTextSchema(MAX_TERMS_LENGTH),
});
