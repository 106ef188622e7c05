import fc from 'fast-check';
import { createProjectArbitrary } from '../../../dev/fixtures/arbitraries';
import {
  createTestCollection,
  createTestEdgeProfile,
  createTestShade,
} from '../../../dev/fixtures/collection';
import { createTestProject, editTestProject } from '../../../dev/fixtures/project';
import { createFurnishedProject } from '../../../dev/fixtures/scene';
import { intersectBoxes } from '../boxes';
import { edgeProfileSchema } from '../collection';
import { MAX_PLACED_ITEM_COUNT, type Project } from '../project';
import { INTERIOR_MODELS } from '../room/interiorModels';
import { flattenSvgNodes, type SvgPicture } from '../svg';
import { createProjectFromTemplate, PROJECT_TEMPLATES } from '../templates';
import { buildInteriorModelPicture, buildScenePicture, type ScenePictureOptions } from './pictures';
import { UNKNOWN_SHADE_COLOR } from './top';

const collection = createTestCollection();
const projectArbitrary = createProjectArbitrary(collection);
const NEW_PROJECT_INPUT = {
  id: 'project-1',
  name: 'Hotel 2F',
  createdAt: '2027-01-10T09:00:00.000Z',
  collection,
};
const PROPERTY_OPTIONS = { seed: 3, numRuns: 200 };

function buildPicture(
  project: Project,
  options: Partial<ScenePictureOptions> = {},
  records = collection,
) {
  return buildScenePicture(project, records, { aspectRatio: 1, detail: 'full', ...options });
}

function listValues(picture: SvgPicture, attributeName: string) {
  return flattenSvgNodes(picture.nodes).flatMap(node => node.attributes[attributeName] ?? []);
}

function listThumbnailPaths(project: Project) {
  return listValues(buildPicture(project, { detail: 'thumbnail', focus: 'shade' }), 'd');
}

function countElements(picture: SvgPicture) {
  return flattenSvgNodes(picture.nodes).length;
}

describe('buildScenePicture', () => {
  test('draws any thumbnail with at most 60 elements', () => {
    fc.assert(
      fc.property(projectArbitrary, fc.constantFrom(0.75, 1, 2), (project, aspectRatio) => {
        expect(
          countElements(buildPicture(project, { detail: 'thumbnail', aspectRatio })),
        ).toBeLessThanOrEqual(60);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('draws a thumbnail of the most items allowed with at most 60 elements', () => {
    const modelIds = [...INTERIOR_MODELS, ...INTERIOR_MODELS]
      .slice(0, MAX_PLACED_ITEM_COUNT)
      .map(model => model.id);

    const picture = buildPicture(createFurnishedProject({}, modelIds), { detail: 'thumbnail' });

    expect(countElements(picture)).toBeLessThanOrEqual(60);
  });

  test.each(PROJECT_TEMPLATES)('draws the $name template with at most 300 elements', template => {
    expect(
      countElements(buildPicture(createProjectFromTemplate(template, NEW_PROJECT_INPUT))),
    ).toBeLessThanOrEqual(300);
  });

  describe.each(PROJECT_TEMPLATES.filter(({ sink }) => sink))('the $name thumbnail', template => {
    test.each(['mirror', 'faucet'])('keeps its %s', kind => {
      const project = createProjectFromTemplate(template, NEW_PROJECT_INPUT);
      const placedItems = project.placedItems.filter(item => item.kind !== kind);
      const otherPaths = listThumbnailPaths({ ...project, placedItems });

      const itemPaths = listThumbnailPaths(project).filter(d => !otherPaths.includes(d));

      expect(itemPaths).not.toEqual([]);
    });
  });

  test('draws a furnished 3000 mm alcove with four sinks with at most 300 elements', () => {
    const alcove = createFurnishedProject({
      edgeSides: ['front'],
      wallSides: ['left', 'right'],
      upstandSides: ['back', 'left', 'right'],
    });
    const project = editTestProject(alcove, [
      { type: 'setLength', valueMm: 3000 },
      { type: 'setSinkCount', count: 4 },
    ]);

    expect(countElements(buildPicture(project))).toBeLessThanOrEqual(300);
  });

  test('bounds the tiles of a swatch that shows only 10 mm of stone', () => {
    const shades = [createTestShade({ textureWidthMm: 10, textureHeightMm: 10 })];

    const picture = buildPicture(
      createTestProject({ lengthMm: 3000 }),
      {},
      { ...collection, shades },
    );

    expect(countElements(picture)).toBeLessThanOrEqual(300);
  });

  test.each(['filter', 'mask', 'opacity'])(
    'uses no %s, for which Android allocates a bitmap',
    name => {
      expect(listValues(buildPicture(createFurnishedProject()), name)).toEqual([]);
    },
  );

  test('gives finite coordinates for any project', () => {
    fc.assert(
      fc.property(projectArbitrary, project => {
        expect(JSON.stringify(buildPicture(project))).not.toMatch(/NaN|Infinity|null|undefined/);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('defines each id that it refers to exactly once', () => {
    fc.assert(
      fc.property(projectArbitrary, fc.constantFrom('full', 'thumbnail'), (project, detail) => {
        const picture = buildPicture(project, { detail });
        const ids = listValues(picture, 'id');
        const referencedIds = JSON.stringify(picture).match(/(?<=#)scene-[\w-]+/g) ?? [];

        expect(new Set(ids).size).toBe(ids.length);
        expect(referencedIds.filter(id => !ids.includes(id))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('shares no id between the pictures of two designs', () => {
    const firstIds = listValues(buildPicture(createTestProject({ lengthMm: 1200 })), 'id');
    const secondIds = listValues(buildPicture(createTestProject({ lengthMm: 1201 })), 'id');

    expect(firstIds.filter(id => secondIds.includes(id))).toEqual([]);
  });

  test('draws no wall or floor tile out of view', () => {
    fc.assert(
      fc.property(projectArbitrary, project => {
        const { viewBox, nodes } = buildPicture(project);
        const tiles = nodes.filter(node => node.tag === 'image');
        const hiddenTiles = tiles.filter(({ attributes: { x, y, width, height } }) => {
          const tile = { x: Number(x), y: Number(y), width: Number(width), height: Number(height) };
          const overlap = intersectBoxes(tile, viewBox);
          return overlap.width * overlap.height === 0;
        });

        expect(hiddenTiles).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('has the requested aspect ratio', () => {
    const { viewBox } = buildPicture(createFurnishedProject(), { aspectRatio: 1.5 });

    expect(viewBox.width / viewBox.height).toBeCloseTo(1.5, 2);
  });

  test("paints the shade's colour under its texture", () => {
    const nodes = flattenSvgNodes(buildPicture(createTestProject(), { detail: 'thumbnail' }).nodes);
    const stone = flattenSvgNodes(nodes.filter(node => node.attributes.clipPath));

    expect(stone[1]?.attributes.fill).toBe('#f2f1ee');
    expect(nodes.map(node => node.attributes.href)).toContain('/media/s101.jpg');
  });

  test('paints an unknown shade neutral grey', () => {
    const picture = buildPicture(createTestProject({ shadeId: 'missing' }));

    expect(listValues(picture, 'fill')).toContain(UNKNOWN_SHADE_COLOR);
  });

  test('draws each of the six edge shapes differently', () => {
    const drawings = edgeProfileSchema.shape.shape.options.map(shape => {
      const records = { ...collection, edges: [createTestEdgeProfile({ shape })] };
      return JSON.stringify(buildPicture(createTestProject(), { idPrefix: 'scene' }, records));
    });

    expect(new Set(drawings).size).toBe(6);
  });
});

describe('buildInteriorModelPicture', () => {
  test('draws each model differently', () => {
    const drawings = INTERIOR_MODELS.map(model =>
      listValues(buildInteriorModelPicture(model), 'd').join(),
    );

    expect(new Set(drawings).size).toBe(INTERIOR_MODELS.length);
  });
});
