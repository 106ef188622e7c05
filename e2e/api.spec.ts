import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { readAttachedPdf } from './support/pdf';

test.beforeEach(({ launchApp }) => launchApp());

test("delivers a PDF from the app's API client to the SMTP server", async ({ page, server }) => {
  const recipient = 'workshop@example.com';

  await page.evaluate(
    async fields => {
      const { pdfRenderer, api } = window.preview.services;
      const request = { html: '<p>1200 × 500 mm</p>', pageWidthPt: 842, pageHeightPt: 595 };
      await pdfRenderer.renderPdf(request, 'drawing.pdf');
      await api.submitSend({
        ...fields,
        role: 'manufacturer',
        note: '',
        includeEstimate: false,
        documentKind: 'drawing',
        projectName: 'Hotel 2F',
        senderName: '',
        replyTo: '',
        pdfPath: 'drawing.pdf',
      });
    },
    { id: randomUUID(), recipient },
  );

  const pdf = await readAttachedPdf(await server.takeEmail(recipient));
  expect(pdf.pages).toEqual([{ text: '1200 × 500 mm', widthPt: 842, heightPt: 595 }]);
});

test("serves a newly published shade to the app's API client", async ({ page, server }) => {
  await server.publishCollection(
    csvText => `${csvText}s999,AC-999,Test,White,4321,images/ac-101.jpg,400\n`,
  );

  const fetchShades = () =>
    page.evaluate(async () => {
      const { api } = window.preview.services;
      return api.fetchRecords((await api.fetchManifest()).shadesUrl);
    });

  await expect
    .poll(fetchShades)
    .toContainEqual(expect.objectContaining({ id: 's999', basePricePerM2: 4321 }));
});
