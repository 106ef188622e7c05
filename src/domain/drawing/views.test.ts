import fc from 'fast-check';
import { createTestCollection } from '../../../dev/fixtures/collection';
import { createDocumentOptionsArbitrary } from '../../../dev/fixtures/drawings';
import { createTestProjectWithSink } from '../../../dev/fixtures/project';
import { listLayoutFaults, listTextBoxes, listTexts } from '../../../dev/testing/drawingLayout';
import { PRINT_COLORS } from '../documents';
import { buildDrawing } from './buildDrawing';
import { buildScreenDrawing } from './views';

const STYLE = { palette: PRINT_COLORS, fontSize: 12 };

function listScreenTexts(overrides) {
  const drawing = buildDrawing(createTestProjectWithSink(overrides), createTestCollection(), 'mm');
  return listTexts(buildScreenDrawing(drawing, 320, STYLE).nodes);
}

test('every design fits the width of any phone or tablet with its labels apart and unscaled', () => {
  const widths = fc.constantFrom(284, 324, 354, 644);
  fc.assert(
    fc.property(createDocumentOptionsArbitrary(), widths, (options, width) => {
      const drawing = buildDrawing(options.project, options.collection, options.displayUnit);

      const { viewBox, nodes } = buildScreenDrawing(drawing, width, STYLE);

      expect(viewBox.width).toBe(width);
      expect(listLayoutFaults(listTextBoxes(nodes), viewBox)).toEqual([]);
    }),
    { seed: 5, numRuns: 200 },
  );
});

test('moves the cutout note beneath the view when the cutout is too small for it', () => {
  expect(listScreenTexts({ lengthMm: 3000 })).toContain('Undermount cutout: 456 × 300, R60');
});

test('leaves out a sink that does not fit', () => {
  expect(listScreenTexts({ depthMm: 350 }).join()).not.toMatch(/sink|undermount/i);
});

test('leaves out the section of an unknown edge profile', () => {
  expect(listScreenTexts({ edgeProfileId: 'unknown' })).not.toContain('EDGE SECTION');
});
