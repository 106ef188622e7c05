import { z } from 'zod';
import { optionalEmailAddressSchema } from '../emailSend';
import { percentFieldSchema } from '../quote';
import { createTextSchema, phoneNumberSchema, postalAddressSchema } from '../textInput';

const MAX_LINE_LENGTH = 120;
const MAX_TAX_ID_LENGTH = 40;
export const MAX_TERMS_LENGTH = 2000;

export const senderFormSchema = z.object({
  senderName: createTextSchema(MAX_LINE_LENGTH),
  senderEmail: optionalEmailAddressSchema,
});

export const companyFormSchema = z.object({
  name: createTextSchema(MAX_LINE_LENGTH),
  address: postalAddressSchema,
  phone: phoneNumberSchema,
  email: optionalEmailAddressSchema,
  taxId: createTextSchema(MAX_TAX_ID_LENGTH),
});

export const quoteDefaultsFormSchema = z.object({
  defaultTaxPercent: percentFieldSchema,
  quoteTerms: createTextSchema(MAX_TERMS_LENGTH),
});
