import fc from 'fast-check';
import {
  createCrowdedDocumentOptions,
  createDocumentOptionsArbitrary,
} from '../../../dev/fixtures/drawings';
import {
  listLayoutFaults,
  listTextBoxes,
  listTexts,
  readDimensionChains,
} from '../../../dev/testing/drawingLayout';
import { buildDrawingPage } from './drawingPage';
import { getPrintableBox } from './page';

const POINTS_PER_MM = 72 / 25.4;

function buildPage(options) {
  return buildDrawingPage({ quantity: 1, pageNumber: 1, pageCount: 1, ...options });
}

function assertForEveryPage(assertPage) {
  fc.assert(
    fc.property(createDocumentOptionsArbitrary(), options => {
      assertPage(buildPage(options), options);
    }),
    { seed: 5, numRuns: 200 },
  );
}

test('every chain of the top view adds up to the length or the depth', () => {
  assertForEveryPage((page, { project }) => {
    const [topViewChains] = readDimensionChains(page).values();

    expect(topViewChains).toHaveLength(project.sinkId ? 5 : 2);
    for (const chain of topViewChains) {
      expect(chain.reduce((sumMm, dimension) => sumMm + dimension.labelMm, 0)).toBe(
        chain[0].isHorizontal ? project.lengthMm : project.depthMm,
      );
    }
  });
});

test('every dimension line has the length of its label at the scale in its heading', () => {
  assertForEveryPage(page => {
    const chainsByHeading = readDimensionChains(page);

    expect(chainsByHeading.size).toBe(3);
    for (const [heading, chains] of chainsByHeading) {
      const denominator = Number(heading.split('1:')[1]);
      expect([1, 2, 5, 10, 20, 25, 50]).toContain(denominator);
      for (const { lineLength, labelMm } of chains.flat()) {
        expect((lineLength / POINTS_PER_MM) * denominator).toBeCloseTo(labelMm, 6);
      }
    }
  });
});

test('no label overlaps another or leaves the sheet', () => {
  assertForEveryPage((page, { paperSize }) => {
    expect(listLayoutFaults(listTextBoxes(page), getPrintableBox(paperSize))).toEqual([]);
  });
});

test('the whole project name is printed', () => {
  assertForEveryPage((page, { project }) => {
    expect(listTexts(page).join('').replaceAll(' ', '')).toContain(
      project.name.replaceAll(' ', ''),
    );
  });
});

test.each(['a4', 'letter'])('the fullest sheet keeps its labels apart on %s', paperSize => {
  const label = '標準客房'.repeat(15);

  const page = buildPage({ ...createCrowdedDocumentOptions(), paperSize, label, quantity: 999 });

  expect(listTexts(page).filter(text => text.startsWith('! '))).toHaveLength(8);
  expect(listLayoutFaults(listTextBoxes(page), getPrintableBox(paperSize))).toEqual([]);
});
