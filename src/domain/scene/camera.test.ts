import fc from 'fast-check';
import { createProjectArbitrary } from '../../../dev/fixtures/arbitraries';
import { createTestCollection } from '../../../dev/fixtures/collection';
import { createTestProject } from '../../../dev/fixtures/project';
import { getBottom, getRight } from '../boxes';
import { BUTTON_ROW_HEIGHT, getFocusCamera, mapBoxToViewport, type SceneFocus } from './camera';
import { getTopBox } from './top';

const VIEWPORT = { width: 390, height: 420, topInset: 99, bottomInset: 24 };
const WHOLE_TOP_FOCUSES: SceneFocus[] = [
  'size',
  'upstand',
  'shade',
  'sink',
  'room',
  'items',
  'overview',
];

describe('getFocusCamera', () => {
  test('shows the whole top in every focus but the edge, at any height of the scene', () => {
    const arbitraries = [
      createProjectArbitrary(createTestCollection()),
      fc.constantFrom(...WHOLE_TOP_FOCUSES),
      fc.integer({ min: 150, max: 850 }),
    ] as const;
    fc.assert(
      fc.property(...arbitraries, (project, focus, height) => {
        const camera = getFocusCamera(project, focus, { ...VIEWPORT, height });
        const top = mapBoxToViewport(getTopBox(project.lengthMm, project), camera);

        expect(Math.min(top.x, top.y)).toBeGreaterThan(0);
        expect(getRight(top)).toBeLessThan(VIEWPORT.width);
        expect(getBottom(top)).toBeLessThan(height - VIEWPORT.bottomInset);
      }),
      { seed: 3, numRuns: 300 },
    );
  });

  test('leaves room for the offsets between the top and the buttons of a small phone', () => {
    const viewport = { width: 360, height: 297, topInset: 76, bottomInset: 24 };
    const labelHeight = 28;
    const project = createTestProject();

    const camera = getFocusCamera(project, 'sink', viewport);

    const top = mapBoxToViewport(getTopBox(project.lengthMm, project), camera);
    const buttonsTop = viewport.height - viewport.bottomInset - BUTTON_ROW_HEIGHT;
    expect(getBottom(top) + labelHeight).toBeLessThanOrEqual(buttonsTop);
  });

  test('has at most 7 positions over all lengths in the size focus', () => {
    const cameras = Array.from({ length: 261 }, (_, index) =>
      JSON.stringify(
        getFocusCamera(createTestProject({ lengthMm: 400 + index * 10 }), 'size', VIEWPORT),
      ),
    );

    expect(new Set(cameras).size).toBeLessThanOrEqual(7);
  });

  test.each(['edge', 'upstand', 'sink'] as const)(
    'is closer for the %s than for the room',
    focus => {
      const project = createTestProject();

      expect(getFocusCamera(project, focus, VIEWPORT).scale).toBeGreaterThan(
        getFocusCamera(project, 'room', VIEWPORT).scale,
      );
    },
  );

  test('shows the left corner for the edge when only the left end is finished', () => {
    const project = createTestProject({ edgeSides: ['front', 'left'] });

    const top = mapBoxToViewport(
      getTopBox(1200, project),
      getFocusCamera(project, 'edge', VIEWPORT),
    );

    expect(top.x).toBeGreaterThan(0);
  });
});
