import type { PrintDocument } from '../../domain/documents';
import type { SendSource } from '../../domain/emailSend';
import type { AppThunk } from '../../store/types';

/** What the Send screen needs to know about the project or quote that it emails. */
export interface SendSubject {
  source: SendSource;
  /** Names the attachment, and goes into the email's subject line. At most 120 characters. */
  title: string;
  defaultRecipient?: string;
  /** Says why nothing can be sent and what to do, or is null. */
  blockingMessage: string | null;
  estimateSwitchLabel: string;
  describeAttachment(includeEstimate: boolean): string;
  /** Dispatched once for each tap on Send. */
  createDocument(includeEstimate: boolean): AppThunk<PrintDocument>;
}
