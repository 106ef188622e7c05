import { createTestProject } from '../../../dev/fixtures/project';
import { launchStore } from '../../../dev/testing/launchStore';
import { createSvgNode } from '../../domain/svg';
import {
  createProjectDocument,
  getExportErrorMessage,
  MAX_PDF_SIZE_BYTES,
  PdfTooLargeError,
  renderDocumentPdf,
  shareProjectDxf,
  shareProjectPdf,
} from '.';

jest.useFakeTimers();

function createImageDocument(href) {
  return { title: 'Hotel 2F', paperSize: 'a4', pages: [[createSvgNode('image', { href })]] };
}

async function launchWithPdfSize(sizeBytes) {
  const { store, services } = await launchStore();
  jest.spyOn(services.files, 'getSizeBytes').mockResolvedValue(sizeBytes);
  return { store, services };
}

test('prints on the paper size in the settings', async () => {
  const { store, services } = await launchStore({ settings: { paperSize: 'letter' } });

  await store.dispatch(shareProjectPdf(createTestProject(), { includeEstimate: false }));

  expect(services.pdfRenderer.requests).toMatchObject([{ pageWidthPt: 792, pageHeightPt: 612 }]);
});

test('embeds the swatch and the textures of the wall and the floor', async () => {
  const { store, services } = await launchStore();
  const document = store.dispatch(
    createProjectDocument(createTestProject(), { includeEstimate: true }),
  );

  await store.dispatch(renderDocumentPdf(document, 'a.pdf'));

  expect(services.pdfRenderer.requests[0].html.match(/data:image\/jpeg;base64,/g)).toHaveLength(3);
});

test('prints without an image that the device lacks', async () => {
  const { store, services } = await launchStore();

  await store.dispatch(renderDocumentPdf(createImageDocument('/media/missing.jpg'), 'a.pdf'));

  expect(await services.files.exists('a.pdf')).toBe(true);
});

test('accepts a PDF of exactly 5 MB', async () => {
  const { store, services } = await launchWithPdfSize(MAX_PDF_SIZE_BYTES);

  await store.dispatch(renderDocumentPdf(createImageDocument('a.jpg'), 'a.pdf'));

  expect(await services.files.exists('a.pdf')).toBe(true);
});

test('refuses a PDF over 5 MB with a message that names the limit', async () => {
  const { store } = await launchWithPdfSize(MAX_PDF_SIZE_BYTES + 1);

  const message = await store
    .dispatch(renderDocumentPdf(createImageDocument('a.jpg'), 'a.pdf'))
    .catch(getExportErrorMessage);

  expect(message).toContain('The PDF is 5.1 MB, and the limit is 5 MB.');
});

test('removes a PDF that it refuses', async () => {
  const { store, services } = await launchWithPdfSize(MAX_PDF_SIZE_BYTES + 1);

  const result = store.dispatch(renderDocumentPdf(createImageDocument('a.jpg'), 'a.pdf'));

  await expect(result).rejects.toThrow(PdfTooLargeError);
  expect(await services.files.exists('a.pdf')).toBe(false);
});

test('leaves no file behind after sharing', async () => {
  const { store, services } = await launchStore();
  const pathsBefore = services.files.listAllFiles();

  await store.dispatch(shareProjectDxf(createTestProject()));

  expect(services.files.listAllFiles()).toEqual(pathsBefore);
});

test('removes the file of an export during which the app was killed', async () => {
  const { store, services } = await launchStore();
  await services.files.makeDirectory('exports');
  await services.files.writeText('exports/leftover', 'text');

  await store.dispatch(shareProjectDxf(createTestProject()));

  expect(await services.files.listDirectory('exports')).toEqual([]);
});

test('shares the right content when two exports overlap', async () => {
  const { store, services } = await launchStore();

  await Promise.all(
    ['North', 'South'].map(name => store.dispatch(shareProjectDxf(createTestProject({ name })))),
  );

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { fileName: 'North.dxf', text: expect.stringContaining('North') },
    { fileName: 'South.dxf', text: expect.stringContaining('South') },
  ]);
});

test('reports a failure of the renderer', async () => {
  const { store, services } = await launchStore();
  services.faults.inject({ effect: 'fail', operations: ['pdfRenderer.renderPdf'] });

  const result = store.dispatch(shareProjectPdf(createTestProject(), { includeEstimate: false }));

  await expect(result).rejects.toThrow();
  expect(services.errorReporter.errors).toHaveLength(1);
});

test('leaves out the images past a budget of 2 MB', async () => {
  const { store, services } = await launchStore();
  const base64Of750Kb = 'A'.repeat(1_000_000);
  jest.spyOn(services.files, 'readBase64').mockResolvedValue(base64Of750Kb);
  const images = ['a.jpg', 'b.jpg', 'c.jpg'].map(href => createSvgNode('image', { href }));

  await store.dispatch(
    renderDocumentPdf({ title: 'Hotel 2F', paperSize: 'a4', pages: [images] }, 'a.pdf'),
  );

  expect(services.pdfRenderer.requests[0].html.match(/data:image/g)).toHaveLength(2);
});
