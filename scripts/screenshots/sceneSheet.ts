import type { Browser } from '@playwright/test';

import path from 'node:path';
import bundle from '../../collection/bundle.json';
import { createTestProject, editTestProject } from '../../dev/fixtures/project';
import { collectionRecordsSchema } from '../../src/domain/collection';
import { serializeSvg } from '../../src/domain/documents/serializeSvg';
import { mapSvgNodes } from '../../src/domain/documents/svgReferences';
import type { ProjectEdit } from '../../src/domain/edits';
import type { Project } from '../../src/domain/project';
import { INTERIOR_MODELS, type InteriorModelId } from '../../src/domain/room/interiorModels';
import { buildInteriorModelPicture, buildScenePicture } from '../../src/domain/scene';
import { getAssetPath, type SvgPicture } from '../../src/domain/svg';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SHEET_URL = 'http://scene-sheet.localhost/';

interface SheetScene {
  caption: string;
  project: Partial<Project>;
  edits?: ProjectEdit[];
  items?: InteriorModelId[];
}

const FINISHED: Partial<Project> = { edgeSides: ['front', 'left', 'right'], thicknessMm: 30 };
const ALCOVE: Partial<Project> = {
  wallSides: ['left', 'right'],
  upstandOn: true,
  upstandSides: ['back', 'left', 'right'],
};

function addSinks(sinkId: string, mount: Project['sinkMount'], count = 1): ProjectEdit[] {
  return [
    { type: 'setSinkModel', sinkId, mount },
    { type: 'setSinkCount', count },
  ];
}

// prettier-ignore
const SCENES: SheetScene[] = [
  { caption: 'A new project', project: {} },
  { caption: 'Classic vanity', project: { ...FINISHED, shadeId: 's412', upstandOn: true },
    edits: addSinks('linea-50', 'under'), items: ['cabinet-oak', 'mirror-halo', 'faucet-swan'] },
  { caption: 'Two vessels', project: { ...FINISHED, lengthMm: 1700, shadeId: 's431', edgeProfileId: 'bevel', upstandOn: true, upstandHeightMm: 60, wallFinishId: 'wall-cream-plaster' },
    edits: addSinks('luna-40', 'vessel', 2), items: ['cabinet-walnut', 'mirror-halo', 'mirror-halo', 'faucet-swan', 'faucet-swan'] },
  { caption: 'Powder room', project: { ...FINISHED, lengthMm: 750, shadeId: 's502', edgeProfileId: 'bullnose', upstandOn: true, wallFinishId: 'wall-blush-tile', floorFinishId: 'floor-grey-terrazzo' },
    edits: addSinks('ovale-48', 'under'), items: ['cabinet-sage', 'mirror-pill', 'faucet-arc', 'shelf-glass'] },
  { caption: 'The smallest top', project: { lengthMm: 400, depthMm: 350, thicknessMm: 12, shadeId: 's440', wallFinishId: 'wall-white-subway', floorFinishId: 'floor-terracotta' },
    edits: addSinks('piccola-30', 'vessel'), items: ['mirror-arch', 'faucet-arc'] },
  { caption: 'The largest top, four sinks', project: { ...FINISHED, lengthMm: 3000, depthMm: 700, thicknessMm: 40, shadeId: 's440', edgeProfileId: 'ogee', upstandOn: true, upstandHeightMm: 200, wallFinishId: 'wall-marble-tile', floorFinishId: 'floor-dark-slate' },
    edits: addSinks('linea-50', 'under', 4), items: ['cabinet-walnut', 'faucet-block', 'faucet-block', 'faucet-block', 'faucet-block', 'mirror-pill', 'mirror-pill', 'mirror-pill', 'mirror-pill'] },
  { caption: 'Alcove with side upstands', project: { ...ALCOVE, lengthMm: 1400, depthMm: 560, shadeId: 's214', wallFinishId: 'wall-ocean-zellige', floorFinishId: 'floor-oak-plank', faucetHolePattern: 'widespread' },
    edits: addSinks('linea-60', 'under'), items: ['cabinet-oak', 'mirror-panorama', 'faucet-swan'] },
  { caption: 'One wall end, no cabinet', project: { wallSides: ['left'], edgeSides: ['front', 'right'], upstandOn: true, upstandSides: ['left'], thicknessMm: 40, shadeId: 's608', edgeProfileId: 'cove', floorFinishId: 'floor-travertine' },
    edits: [...addSinks('vasca-60', 'vessel'), { type: 'setSinkOffset', side: 'left', valueMm: 120 }], items: ['mirror-arch', 'faucet-block', 'shelf-ladder'] },
  { caption: 'White on white, bare holes', project: { upstandOn: true, wallFinishId: 'wall-chalk-paint', floorFinishId: 'floor-white-marble', faucetHolePattern: 'centerset' },
    edits: [...addSinks('linea-40', 'under'), { type: 'setSinkOffset', side: 'right', valueMm: 50 }], items: ['shelf-oak'] },
  { caption: 'Black on black, wall faucet', project: { ...FINISHED, depthMm: 400, shadeId: 's602', wallFinishId: 'wall-charcoal-tile', floorFinishId: 'floor-concrete' },
    edits: addSinks('tondo-36', 'vessel'), items: ['cabinet-oak', 'mirror-halo', 'faucet-swan'] },
  { caption: 'Double vanity, floor cabinet', project: { ...FINISHED, lengthMm: 1600, depthMm: 560, shadeId: 's412', edgeProfileId: 'ogee', upstandOn: true, wallFinishId: 'wall-ivory-zellige', faucetHolePattern: 'widespread' },
    edits: addSinks('ovale-48', 'under', 2), items: ['cabinet-shaker', 'mirror-arch', 'mirror-arch', 'faucet-swan', 'faucet-swan'] },
  { caption: 'A sink that does not fit', project: { shadeId: 's302', wallFinishId: 'wall-clay-plaster' },
    edits: [...addSinks('linea-60', 'under'), { type: 'setDepth', valueMm: 350 }], items: ['cabinet-sage'] },
  { caption: 'Trough on brackets', project: { ...FINISHED, lengthMm: 2400, shadeId: 's515', wallFinishId: 'wall-forest-paneling', floorFinishId: 'floor-oak-plank', faucetHolePattern: 'none' },
    edits: addSinks('canale-120', 'under'), items: ['mirror-panorama', 'faucet-block', 'shelf-oak', 'shelf-glass'] },
  { caption: 'Narrow alcove', project: { ...ALCOVE, lengthMm: 600, upstandHeightMm: 200, shadeId: 's436', wallFinishId: 'wall-white-subway' },
    edits: addSinks('linea-40', 'under'), items: ['cabinet-shaker', 'mirror-pill', 'faucet-block'] },
  { caption: 'Unknown shade, offset cabinet', project: { lengthMm: 1800, shadeId: 'missing', wallFinishId: 'wall-oak-slats',
    placedItems: [{ id: '1', kind: 'cabinet', modelId: 'cabinet-sage', xMm: 560, yMm: -390, widthMm: 500 }] },
    edits: [...addSinks('ciottolo-56', 'vessel'), { type: 'setSinkOffset', side: 'left', valueMm: 200 }], items: ['faucet-arc', 'mirror-halo'] },
];

/** Returns the path of an image's file, from the root directory. */
function getImagePath(imageReference: string): string {
  const assetPath = getAssetPath(imageReference);
  const fileNames: Record<string, string> = bundle.imageFileNames;
  return assetPath ? `assets/${assetPath}` : `collection/images/${fileNames[imageReference]}`;
}

function formatFigure(picture: SvgPicture, caption = ''): string {
  const nodes = mapSvgNodes(picture.nodes, node =>
    node.tag === 'image'
      ? {
          ...node,
          attributes: { ...node.attributes, href: getImagePath(String(node.attributes.href)) },
        }
      : node,
  );
  return `<figure>${serializeSvg({ ...picture, nodes })}<figcaption>${caption}</figcaption></figure>`;
}

function buildSheetHtml(): string {
  const collection = collectionRecordsSchema.parse(bundle);
  const designs = SCENES.map(({ caption, project, edits = [], items = [] }) => {
    const itemEdits = items.map((modelId): ProjectEdit => ({ type: 'addItem', modelId }));
    return {
      caption,
      project: editTestProject(createTestProject(project), [...edits, ...itemEdits], collection),
    };
  });

  const scenes = designs.map(({ caption, project }) =>
    formatFigure(
      buildScenePicture(project, collection, { aspectRatio: 1, detail: 'full' }),
      caption,
    ),
  );
  const thumbnails = designs.map(({ project }) =>
    formatFigure(buildScenePicture(project, collection, { aspectRatio: 1, detail: 'thumbnail' })),
  );
  const models = INTERIOR_MODELS.map(model =>
    formatFigure(buildInteriorModelPicture(model), model.name),
  );
  const formatGrid = (figures: string[], columnCount: number): string =>
    `<section style="grid-template-columns: repeat(${columnCount}, 1fr)">${figures.join('')}</section>`;
  return `<!doctype html><meta charset="utf-8">
    <style>
      body { margin: 12px; background: #f7f4ef; font: 14px/28px sans-serif; }
      section { display: grid; gap: 8px; } figure { margin: 0; } svg { display: block; }
    </style>
    ${formatGrid(scenes, 5)}${formatGrid(thumbnails, thumbnails.length)}${formatGrid(models, models.length)}`;
}

/** Writes `scenes.png`: varied and extreme scenes, their thumbnails and every interior model. */
export async function renderSceneSheet(browser: Browser, outputDirectory: string): Promise<void> {
  const html = buildSheetHtml();
  const page = await browser.newPage({
    viewport: { width: 2000, height: 1200 },
    deviceScaleFactor: 2,
  });
  await page.route(`${SHEET_URL}**`, route =>
    route.fulfill({ path: path.join(ROOT_DIRECTORY, new URL(route.request().url()).pathname) }),
  );
  await page.route(SHEET_URL, route => route.fulfill({ contentType: 'text/html', body: html }));
  await page.goto(SHEET_URL);
  await page.screenshot({ path: path.join(outputDirectory, 'scenes.png'), fullPage: true });
  await page.close();
}
