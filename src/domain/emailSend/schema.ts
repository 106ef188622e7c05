import { z } from 'zod';

export const MAX_NOTE_LENGTH = 500;

/** Counts code points, as the server does. */
export const noteSchema = z
  .string()
  .trim()
  .refine(
    note => [...note].length <= MAX_NOTE_LENGTH,
    `Shorten the note to ${MAX_NOTE_LENGTH} characters or fewer.`,
  );

export const emailSendSchema = z.object({
  id: z.string().min(1),
  /** The idempotency key: `id`, until a retry after a failed delivery needs a new one. */
  submissionId: z.string().min(1),
  source: z.object({ kind: z.enum(['project', 'quote']), id: z.string() }),
  /** The project's name or the quote's title at the time of the send. */
  title: z.string(),
  recipient: z.string(),
  role: z.enum(['customer', 'designer', 'manufacturer']),
  note: z.string(),
  includeEstimate: z.boolean(),
  senderName: z.string(),
  replyTo: z.string(),
  status: z.enum(['queued', 'sending', 'sent', 'failed']),
  /** Shown to the user. */
  error: z.string().nullable(),
  /** The number of failed uploads since the user last asked for this send. */
  attemptCount: z.number().int().nonnegative(),
  /** Null once the email is sent, or the file is found missing. */
  pdfPath: z.string().nullable(),
  createdAt: z.iso.datetime(),
  /** When the server confirmed that it holds `submissionId`. */
  acceptedAt: z.iso.datetime().nullable(),
  sentAt: z.iso.datetime().nullable(),
});

/** What the server knows about a send that it accepted. */
export const deliveryStatusSchema = emailSendSchema.pick({ status: true, error: true });

export type EmailSend = z.infer<typeof emailSendSchema>;
export type DeliveryStatus = z.infer<typeof deliveryStatusSchema>;
export type SendSource = EmailSend['source'];
export type RecipientRole = EmailSend['role'];

/** A manufacturer receives no prices unless the user includes them. */
export function isEstimateIncludedByDefault(role: RecipientRole): boolean {
  return role !== 'manufacturer';
}
