import { createTestEdgeProfile } from '../../../dev/fixtures/collection';
import { edgeProfileSchema } from '../collection';
import { buildEdgeSectionPicture } from './edgeSection';
import { describeEdgeSize } from './specification';

function getSectionPath(shape, thicknessMm) {
  const profile = createTestEdgeProfile({ shape });
  const colors = { fill: 'white', stroke: 'black' };
  return buildEdgeSectionPicture(profile, thicknessMm, colors).nodes[0].attributes.d;
}

test('draws each shape differently', () => {
  const shapes = edgeProfileSchema.shape.shape.options;

  expect(new Set(shapes.map(shape => getSectionPath(shape, 20))).size).toBe(shapes.length);
});

test('draws a thick top as the 12 mm sheet with a 25 mm wide build-up', () => {
  expect(getSectionPath('square', 30)).toBe('M0 0H42V30H17V12H0');
});

test.each([
  ['round', 6, 20, 'R6'],
  ['round', 15, 12, 'R12'],
  ['bullnose', 6, 25, 'R12.5'],
  ['bevel', 6, 20, '6 × 45°'],
  ['square', 0, 20, ''],
])('sizes a %s edge of %d mm on a %d mm top as "%s"', (shape, radiusMm, thicknessMm, expected) => {
  const profile = createTestEdgeProfile({ shape, radiusMm });

  expect(describeEdgeSize(profile, thicknessMm, String)).toBe(expected);
});
