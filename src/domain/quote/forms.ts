import { z } from 'zod';
import { optionalEmailAddressSchema } from '../emailSend';
import { allowEmptyField, createDecimalFieldSchema, priceFieldSchema } from '../numberInput';
import { COEFFICIENT_RANGE } from '../pricing';
import { createTextSchema, phoneNumberSchema, postalAddressSchema } from '../textInput';
import { PERCENT_RANGE } from './schema';

const MAX_DETAIL_LENGTH = 80;
const MAX_LABEL_LENGTH = 60;

export const quoteDetailsFormSchema = z.object({
  client: z.object({
    name: createTextSchema(MAX_DETAIL_LENGTH).min(1, 'Enter the client’s name.'),
    address: postalAddressSchema,
    email: optionalEmailAddressSchema,
    phone: phoneNumberSchema,
  }),
  jobName: createTextSchema(MAX_DETAIL_LENGTH),
});

export const lineFormSchema = z.object({ label: createTextSchema(MAX_LABEL_LENGTH) });

export const serviceLineFormSchema = z.object({
  label: createTextSchema(MAX_LABEL_LENGTH).min(1, 'Enter what the service is, such as Delivery.'),
  amount: priceFieldSchema,
});

/** Accepts a percent sign, which a coefficient does not. An empty field is 0%. */
export const percentFieldSchema = z
  .string()
  .transform(text => text.replace(/%\s*$/, ''))
  .pipe(allowEmptyField(createDecimalFieldSchema(PERCENT_RANGE)))
  .transform(percent => percent ?? '0');

/** An empty field gives null, which uses the coefficient of the pricing settings. */
export const ownCoefficientFieldSchema = allowEmptyField(
  createDecimalFieldSchema(COEFFICIENT_RANGE),
);

export type QuoteDetails = z.infer<typeof quoteDetailsFormSchema>;
