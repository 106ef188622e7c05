import { z } from 'zod';
import { optionalEmailAddressSchema } from '../emailSend';
import { percentFieldSchema } from '../quote';
import { createTextSchema } from '../textInput';

const MAX_LINE_LENGTH = 120;
const MAX_ADDRESS_LENGTH = 200;
export const MAX_TERMS_LENGTH = 2000;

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
  defaultTaxPercent: percentFieldSchema,
  quoteTerms: createTextSchema(MAX_TERMS_LENGTH),
});
