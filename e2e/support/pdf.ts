import type { Email } from 'postal-mime';
import { extractText, getDocumentProxy } from 'unpdf';

interface PdfContent {
  text: string;
  pages: { text: string; widthPt: number; heightPt: number }[];
}

export async function readPdf(bytes: ArrayBuffer | Uint8Array): Promise<PdfContent> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text: pageTexts } = await extractText(pdf);
  const pages = await Promise.all(
    pageTexts.map(async (text, index) => {
      const { width, height } = (await pdf.getPage(index + 1)).getViewport({ scale: 1 });
      return { text, widthPt: Math.round(width), heightPt: Math.round(height) };
    }),
  );
  return { text: pageTexts.join('\n'), pages };
}

export function readAttachedPdf(email: Email): Promise<PdfContent> {
  const attachment = email.attachments.find(({ mimeType }) => mimeType === 'application/pdf');
  if (!attachment) {
    throw new Error(`The email "${email.subject}" has no PDF attachment`);
  }
  return readPdf(attachment.content as ArrayBuffer);
}
