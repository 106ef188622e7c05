import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Browser } from '@playwright/test';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import type { PdfRequest } from '../../src/services/types';
import { launchChromium, printPage } from '../chromium.mts';

/** Serves `POST /print`, which prints a `PdfRequest` with Chromium as a phone's web view does. */
export function createPrintPlugin(): Plugin {
  let browserPromise: Promise<Browser> | undefined;

  async function printPdf(request: IncomingMessage): Promise<Buffer> {
    const { html, pageWidthPt, pageHeightPt } = (await json(request)) as PdfRequest;
    // Vite handles the signals; Chromium exits with this process.
    browserPromise ??= launchChromium({ handleSIGINT: false, handleSIGTERM: false });
    const page = await (await browserPromise).newPage({ offline: true });
    try {
      await page.setContent(html);
      return await printPage(page, pageWidthPt, pageHeightPt);
    } finally {
      await page.close();
    }
  }

  function addPrintRoute(server: ViteDevServer | PreviewServer): void {
    server.httpServer?.on('close', () => browserPromise?.then(browser => browser.close()));
    server.middlewares.use('/print', (request, response) => {
      printPdf(request).then(
        pdf => response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf),
        (error: Error) => response.writeHead(500).end(error.message),
      );
    });
  }

  return { name: 'print', configureServer: addPrintRoute, configurePreviewServer: addPrintRoute };
}
