import { createTestCollection, createTestShade } from '../../../dev/fixtures/collection';
import { createDocumentOptions } from '../../../dev/fixtures/drawings';
import {
  createTestProject,
  createTestProjectWithSink,
  editTestProject,
} from '../../../dev/fixtures/project';
import { listTexts, readDimensionChains } from '../../../dev/testing/drawingLayout';
import { buildDrawingPage } from './drawingPage';

function buildPage(overrides = {}) {
  const page = { quantity: 1, pageNumber: 1, pageCount: 1 };
  return buildDrawingPage({ ...createDocumentOptions(), ...page, ...overrides });
}

function listPageTexts(overrides = {}) {
  return listTexts(buildPage(overrides));
}

function createProjectWithModel(sinkId, mount) {
  return editTestProject(createTestProject(), [{ type: 'setSinkModel', sinkId, mount }]);
}

test('dimensions the centreline, both offsets, the length, the setbacks and the depth', () => {
  const page = buildPage({ project: createTestProjectWithSink({ sinkLeftMm: 300 }) });

  const chains = readDimensionChains(page).get('TOP VIEW · 1:10');

  expect(chains.map(chain => chain.map(dimension => dimension.labelMm))).toEqual([
    [550, 650],
    [300, 500, 400],
    [1200],
    [110, 300, 90],
    [500],
  ]);
});

test('dimensions the thickness and the upstand height in the front view', () => {
  const project = createTestProject({ thicknessMm: 30, upstandOn: true, upstandHeightMm: 80 });

  const chains = readDimensionChains(buildPage({ project })).get('FRONT VIEW · 1:10');

  expect(chains.flat().map(dimension => dimension.labelMm)).toEqual([30, 80]);
});

test('names the project, the date and the shade', () => {
  expect(listPageTexts()).toEqual(
    expect.arrayContaining(['Hotel 2F', 'Vanity countertop · 10 Jan 2027', 'AC-101 Alpine White']),
  );
});

test('states an undermount in both views and in the title block', () => {
  expect(listPageTexts()).toEqual(
    expect.arrayContaining(['Undermount cutout', 'Undermount', 'Linea 50, undermount']),
  );
});

test('states a vessel in both views and in the title block', () => {
  const texts = listPageTexts({ project: createProjectWithModel('dual-oval', 'vessel') });

  expect(texts.filter(text => text === 'Vessel')).toHaveLength(2);
  expect(texts).toContain('Dual Oval, vessel');
});

test('gives a vessel a drain hole and not the cutout of its model', () => {
  const texts = listPageTexts({ project: createProjectWithModel('dual-oval', 'vessel') });

  expect(texts).toContain('Ø45 mm, no cutout');
  expect(texts.join()).not.toContain('381');
});

test('calls an oval cutout an ellipse', () => {
  const texts = listPageTexts({ project: createProjectWithModel('dual-oval', 'under') });

  expect(texts).toContain('381 × 290 mm, ellipse');
});

test('locates each faucet hole from the left end and the front edge, to half a millimetre', () => {
  const project = createTestProjectWithSink({ faucetHolePattern: 'widespread' });

  expect(listPageTexts({ project }).join('|')).toContain('Faucet holes|498.5, 600, 701.5|445');
});

test('says that a wall faucet is needed when the holes do not fit', () => {
  const project = createTestProjectWithSink({ depthMm: 390 });

  expect(listPageTexts({ project })).toContain('! A wall faucet is needed');
});

test('warns of a discontinued shade', () => {
  const collection = createTestCollection({ shades: [createTestShade({ active: false })] });

  expect(listPageTexts({ collection })).toContain('! Shade discontinued');
});

test('lists a side upstand at its cut length', () => {
  const project = createTestProject({
    wallSides: ['left'],
    upstandOn: true,
    upstandSides: ['back', 'left'],
  });

  expect(listPageTexts({ project }).join('|')).toContain('Left upstand|488 × 100 × 12');
});

test('gives mm beside inches and says that mm govern', () => {
  const project = createTestProject({ lengthMm: 1219 });

  expect(listPageTexts({ project, displayUnit: 'in' })).toEqual(
    expect.arrayContaining(['48" [1219]', 'Inches are rounded to 1/16; [mm] govern.']),
  );
});

test('draws a 60 inch double vanity at 1:10 on US Letter', () => {
  const project = editTestProject(createTestProjectWithSink({ depthMm: 559, upstandOn: true }), [
    { type: 'setOpening', valueMm: 1524 },
    { type: 'setSinkCount', count: 2 },
  ]);

  expect(listPageTexts({ project, displayUnit: 'in', paperSize: 'letter' })).toContain(
    'TOP VIEW · 1:10',
  );
});

test('prints the quantity', () => {
  expect(listPageTexts({ quantity: 40 }).join('|')).toContain('Quantity|40');
});

test('prints the label', () => {
  expect(listPageTexts({ label: 'Standard room' })).toContain('Standard room');
});

test('prints the page number beside the scale and the paper size', () => {
  expect(listPageTexts({ pageNumber: 3, pageCount: 5 })).toContain('Scale 1:10 · A4 · Page 3 of 5');
});

test('refuses a project whose sink does not fit', () => {
  const project = createTestProjectWithSink({ depthMm: 350 });

  expect(() => buildPage({ project })).toThrow('Sink does not fit this top');
});
