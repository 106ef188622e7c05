import DxfParser from 'dxf-parser';
import fc from 'fast-check';
import { createTestCollection, createTestSinkModel } from '../../../dev/fixtures/collection';
import { createDocumentOptionsArbitrary } from '../../../dev/fixtures/drawings';
import { createTestProject, createTestProjectWithSink } from '../../../dev/fixtures/project';
import { buildProjectDxf } from './buildProjectDxf';

function parseProjectDxf(project, collection = createTestCollection()) {
  return new DxfParser().parseSync(buildProjectDxf(project, collection));
}

function listEntities(layer, project, collection) {
  return parseProjectDxf(project, collection).entities.filter(entity => entity.layer === layer);
}

function listCutouts(sinkOverrides) {
  const collection = createTestCollection({ sinks: [createTestSinkModel(sinkOverrides)] });
  return listEntities('CUTOUTS', createTestProjectWithSink(), collection);
}

function listNotes(name) {
  return listEntities('NOTES', createTestProject({ name })).map(entity => entity.text);
}

function listPoints(polyline) {
  return polyline.vertices.map(({ x, y }) => `${x},${y}`);
}

function getBounds({ vertices }) {
  const xs = vertices.map(vertex => vertex.x);
  const ys = vertices.map(vertex => vertex.y);
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    front: Math.min(...ys),
    back: Math.max(...ys),
  };
}

test('declares millimetres', () => {
  expect(parseProjectDxf(createTestProject()).header).toMatchObject({
    $INSUNITS: 4,
    $MEASUREMENT: 1,
  });
});

test('declares a UTF-8 version, and the code page without which readers misread it', () => {
  expect(parseProjectDxf(createTestProject()).header).toMatchObject({
    $ACADVER: 'AC1021',
    $DWGCODEPAGE: 'ANSI_1252',
  });
});

test('has a layer for each kind of contour and for the notes', () => {
  expect(Object.keys(parseProjectDxf(createTestProject()).tables.layer.layers)).toEqual([
    '0',
    'OUTLINE',
    'CUTOUTS',
    'HOLES',
    'UPSTANDS',
    'BUILD_UP',
    'NOTES',
  ]);
});

test('draws the outline at 1:1 from the front left corner', () => {
  expect(listEntities('OUTLINE', createTestProject()).map(listPoints)).toEqual([
    ['0,0', '1200,0', '1200,500', '0,500'],
  ]);
});

test('draws a rectangular cutout with four quarter circles', () => {
  const [{ vertices }] = listCutouts({});

  expect(listPoints({ vertices })).toEqual([
    '432,90',
    '768,90',
    '828,150',
    '828,330',
    '768,390',
    '432,390',
    '372,330',
    '372,150',
  ]);
  expect(
    vertices.map(({ bulge = 0 }) => Math.round((4 * Math.atan(bulge) * 180) / Math.PI)),
  ).toEqual([0, 90, 0, 90, 0, 90, 0, 90]);
});

test('repeats no vertex when the radius takes the whole depth of the cutout', () => {
  expect(listCutouts({ cutoutRadiusMm: 150 }).map(listPoints)).toEqual([
    ['522,90', '678,90', '828,240', '678,390', '522,390', '372,240'],
  ]);
});

test.each([
  [400, { x: 200, y: 0 }, 0.75],
  [240, { x: 0, y: 150 }, 0.8],
])(
  'draws an oval cutout of %d × 300 as a full ellipse',
  (cutoutWidthMm, majorAxisEndPoint, axisRatio) => {
    expect(listCutouts({ shape: 'oval', cutoutWidthMm })).toMatchObject([
      {
        type: 'ELLIPSE',
        center: { x: 600, y: 240 },
        majorAxisEndPoint,
        axisRatio,
        startAngle: 0,
        endAngle: 2 * Math.PI,
      },
    ]);
  },
);

test('draws a round cutout as a circle', () => {
  expect(listCutouts({ shape: 'oval', cutoutWidthMm: 300 })).toMatchObject([
    { type: 'CIRCLE', radius: 150 },
  ]);
});

test('draws widespread holes to half a millimetre', () => {
  const project = createTestProjectWithSink({ faucetHolePattern: 'widespread' });

  expect(listEntities('HOLES', project)).toMatchObject(
    [498.5, 600, 701.5].map(x => ({ type: 'CIRCLE', center: { x, y: 445 }, radius: 17.5 })),
  );
});

test('gives a vessel a drain hole and no cutout', () => {
  const project = createTestProjectWithSink({
    sinkId: 'dual-oval',
    sinkMount: 'vessel',
    faucetHolePattern: 'none',
  });

  expect(listEntities('CUTOUTS', project)).toEqual([]);
  expect(listEntities('HOLES', project)).toMatchObject([{ center: { x: 562.5 }, radius: 22.5 }]);
});

test('lays upstands and build-up strips flat, at their cut sizes, on their own layers', () => {
  const project = createTestProject({
    wallSides: ['left'],
    upstandOn: true,
    upstandSides: ['back', 'left'],
  });

  const polylines = parseProjectDxf(project).entities.filter(entity => entity.vertices);

  expect(
    polylines.map(polyline => {
      const { left, right, front, back } = getBounds(polyline);
      return [polyline.layer, right - left, back - front];
    }),
  ).toEqual([
    ['OUTLINE', 1200, 500],
    ['UPSTANDS', 1200, 100],
    ['UPSTANDS', 488, 100],
    ['BUILD_UP', 1200, 25],
  ]);
});

describe('in every design', () => {
  function assertForEveryDesign(assertContours) {
    fc.assert(
      fc.property(createDocumentOptionsArbitrary(), ({ project, collection }) => {
        const { entities } = parseProjectDxf(project, collection);
        assertContours(
          entities.filter(({ type }) => !['TEXT', 'CIRCLE', 'ELLIPSE'].includes(type)),
        );
      }),
      { seed: 5, numRuns: 100 },
    );
  }

  test('each contour is closed', () => {
    assertForEveryDesign(polylines => {
      expect(polylines.every(polyline => polyline.shape)).toBe(true);
    });
  });

  test('no vertex is repeated', () => {
    assertForEveryDesign(polylines => {
      const points = polylines.flatMap(listPoints);

      expect(new Set(points).size).toBe(points.length);
    });
  });

  test('no two parts touch', () => {
    assertForEveryDesign(polylines => {
      const parts = polylines.filter(({ layer }) => layer !== 'CUTOUTS').map(getBounds);

      expect(parts.slice(1).every((part, index) => part.front > parts[index].back)).toBe(true);
    });
  });
});

test('keeps Cyrillic and Chinese in a note', () => {
  expect(listNotes('Ванная 浴室')).toContain('Ванная 浴室');
});

test('keeps a name with line breaks in one note', () => {
  expect(listNotes('Hotel\r\n0\nEOF')).toContain('Hotel 0 EOF');
});

test('separates the control sequences in a name', () => {
  expect(listNotes('50%%d \\U+0041 a^J')).toContain('50% %d \\ U+0041 a^ J');
});

test('refuses a project whose sink does not fit', () => {
  expect(() => parseProjectDxf(createTestProjectWithSink({ depthMm: 350 }))).toThrow(
    'Sink does not fit this top',
  );
});
