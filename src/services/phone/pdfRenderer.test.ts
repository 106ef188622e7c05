import { generatePDF } from 'react-native-html-to-pdf';
import { fileContents } from '../../../dev/fakes/reactNativeFs';
import { createPdfRenderer } from './pdfRenderer';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../dev/fakes/reactNativeFs'));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

function createRequest(html) {
  return { html, pageWidthPt: 842, pageHeightPt: 595 };
}

beforeEach(() => {
  jest.useFakeTimers();
  fileContents.clear();
  let isConverting = false;
  generatePDF.mockReset().mockImplementation(async ({ html }) => {
    if (isConverting) {
      throw new Error('CONVERSION_IN_PROGRESS');
    }
    isConverting = true;
    await Promise.resolve();
    isConverting = false;
    fileContents.set(`/tmp/${html}.pdf`, html);
    return { filePath: `/tmp/${html}.pdf` };
  });
});

test('prints a white page of the requested size without padding', async () => {
  await createPdfRenderer().renderPdf(createRequest('a'), 'a.pdf');

  expect(generatePDF).toHaveBeenCalledWith({
    html: 'a',
    width: 842,
    height: 595,
    padding: 0,
    bgColor: '#FFFFFF',
  });
});

test('replaces the file at the output path', async () => {
  fileContents.set('/documents/a.pdf', 'old');

  await createPdfRenderer().renderPdf(createRequest('new'), 'a.pdf');

  expect([...fileContents]).toEqual([['/documents/a.pdf', 'new']]);
});

test('serializes simultaneous requests', async () => {
  const renderer = createPdfRenderer();

  await Promise.all(['a', 'b'].map(name => renderer.renderPdf(createRequest(name), name)));

  expect(Object.fromEntries(fileContents)).toEqual({ '/documents/a': 'a', '/documents/b': 'b' });
});

test('continues with the next request after a conversion that never settles', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const renderer = createPdfRenderer();
  const results = Promise.allSettled(
    ['a', 'b'].map(name => renderer.renderPdf(createRequest(name), name)),
  );

  await jest.advanceTimersByTimeAsync(35_000);

  expect((await results).map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
