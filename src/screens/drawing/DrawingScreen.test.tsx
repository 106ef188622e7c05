import { screen } from '@testing-library/react-native';
import { createTestProjectWithSink } from '../../../dev/fixtures/project';
import { openDesigner } from '../../../dev/testing/openDesigner';
import { pressButton, pressByRole } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

async function openDrawing(projectOverrides = {}, settings = {}) {
  const project = createTestProjectWithSink({
    sinkLeftMm: 300,
    upstandOn: true,
    ...projectOverrides,
  });
  const services = await openDesigner(project, 'Size', { settings });
  await pressButton('Drawing');
  return services;
}

function getViewWidth(name) {
  const [svg] = screen.getByRole('img', { name }).findAll(node => 'vbWidth' in node.props);
  return svg.props.vbWidth;
}

test('acceptance check 10: the drawing shows the size, upstand, both offsets and shade code', async () => {
  await openDrawing();

  expect(screen.getByRole('img', { name: 'Top view, front view and edge section' })).toBeVisible();
  expect(screen.getByText('1200 × 500 × 20 mm')).toBeVisible();
  expect(screen.getByText('100 mm: back')).toBeVisible();
  expect(screen.getByText('Left 300, right 400 mm')).toBeVisible();
  expect(screen.getByText('AC-101 Alpine White')).toBeVisible();
});

test('acceptance check 10: Export PDF opens the share sheet', async () => {
  const services = await openDrawing();

  await pressButton('Export PDF');
  await pressButton('Share PDF');

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { fileName: 'Hotel 2F.pdf', mimeType: 'application/pdf' },
  ]);
});

test('exports no prices unless the user includes the estimate', async () => {
  const services = await openDrawing();
  await pressButton('Export PDF');

  await pressButton('Share PDF');

  expect(services.pdfRenderer.requests[0].html).not.toContain('Total');
});

test('exports the estimate when the user includes it', async () => {
  const services = await openDrawing();
  await pressButton('Export PDF');
  await pressByRole('switch', 'Include the estimate');

  await pressButton('Share PDF');

  expect(services.pdfRenderer.requests[0].html).toContain('Total');
});

test('exports on the chosen paper size', async () => {
  const services = await openDrawing();
  await pressButton('Export PDF');
  await pressByRole('radio', 'US Letter');

  await pressButton('Share PDF');

  expect(services.pdfRenderer.requests[0].pageWidthPt).toBe(792);
});

test('shares a DXF', async () => {
  const services = await openDrawing();
  await pressButton('Export PDF');

  await pressButton(/^Export DXF/);

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { fileName: 'Hotel 2F.dxf', text: expect.stringContaining('$INSUNITS') },
  ]);
});

test('shows progress while the PDF is printing', async () => {
  const services = await openDrawing();
  services.faults.inject({ effect: 'hang', operations: ['pdfRenderer.renderPdf'] });
  await pressButton('Export PDF');

  await pressButton('Share PDF');

  expect(screen.getByRole('button', { name: 'Creating PDF…' })).toBeBusy();
});

async function exportWithFailure() {
  const services = await openDrawing();
  services.faults.inject({ effect: 'fail', operations: ['pdfRenderer.renderPdf'] });
  await pressButton('Export PDF');
  await pressButton('Share PDF');
}

test('explains a failed export', async () => {
  await exportWithFailure();
  expect(screen.getByText(/The file could not be created/)).toBeVisible();
});

test('offers a failed export again', async () => {
  await exportWithFailure();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
});

test('disables export and send with the reason when the sink does not fit', async () => {
  await openDrawing({ depthMm: 350 });

  expect(screen.getByText(/^Sink does not fit this top\. Change the design/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Send by email' })).toBeDisabled();
});

test('shows a fit warning with its measured value', async () => {
  await openDrawing({ wallSides: ['left'], sinkLeftMm: 50 });

  expect(screen.getByText('1 warning, shown below the views')).toBeVisible();
  expect(screen.getByText(/Centreline 303 mm from the left wall/)).toBeVisible();
});

test('gives mm beneath inches', async () => {
  await openDrawing({ lengthMm: 1219 }, { displayUnit: 'in' });

  expect(screen.getByText('48" × 19 11/16" × 13/16" [1219 × 500 × 20 mm]')).toBeVisible();
});

test('zooms into the printed page in the full-screen view', async () => {
  await openDrawing();
  await pressButton('Full screen');
  await pressByRole('radio', 'PDF page');

  await pressButton('Zoom in');

  expect(getViewWidth('The drawing as it prints')).toBeCloseTo(842 / 1.6);
});

test('opens Send by email for the project', async () => {
  await openDrawing();

  await pressButton('Send by email');

  expect(screen.getByRole('heading', { name: 'Send by email' })).toBeVisible();
});
