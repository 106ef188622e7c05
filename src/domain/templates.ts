import { getActiveRecords, type CollectionRecords, type SinkMount } from './collection';
import { applyProjectEdits, type ProjectEdit } from './edits';
import { canSinkFit, createProject, type NewProjectInput, type Project } from './project';
import type { InteriorModelId } from './room/interiorModels';
import { listFitWarnings } from './warnings';

export interface ProjectTemplate {
  id: string;
  name: string;
  /** Groups differ between collections, so this is a preference. */
  shadeGroup?: string;
  topEdits: ProjectEdit[];
  sink?: { mount: SinkMount; count: number };
  itemModelIds: InteriorModelId[];
}

const FINISHED_ENDS: ProjectEdit[] = [
  { type: 'setEdgeSide', side: 'left', isOn: true },
  { type: 'setEdgeSide', side: 'right', isOn: true },
];

export const DEFAULT_TEMPLATE: ProjectTemplate = {
  id: 'top-only',
  name: 'Top only',
  topEdits: [],
  itemModelIds: [],
};

export const PROJECT_TEMPLATES: ProjectTemplate[] = [
  DEFAULT_TEMPLATE,
  {
    id: 'classic',
    name: 'Classic vanity',
    shadeGroup: 'Veined',
    topEdits: [
      ...FINISHED_ENDS,
      { type: 'setThickness', valueMm: 30 },
      { type: 'setUpstandOn', isOn: true },
    ],
    sink: { mount: 'under', count: 1 },
    itemModelIds: ['cabinet-oak', 'mirror-halo', 'faucet-swan'],
  },
  {
    id: 'vessel',
    name: 'Vessel bowl',
    shadeGroup: 'Granite',
    topEdits: [
      ...FINISHED_ENDS,
      { type: 'setLength', valueMm: 1000 },
      { type: 'setThickness', valueMm: 40 },
      { type: 'setFinish', kind: 'wall', finishId: 'wall-cream-plaster' },
    ],
    sink: { mount: 'vessel', count: 1 },
    itemModelIds: ['cabinet-walnut', 'mirror-arch', 'faucet-arc', 'shelf-oak'],
  },
  {
    id: 'double',
    name: 'Double vanity',
    shadeGroup: 'Veined',
    topEdits: [
      ...FINISHED_ENDS,
      { type: 'setLength', valueMm: 1600 },
      { type: 'setDepth', valueMm: 560 },
      { type: 'setThickness', valueMm: 30 },
      { type: 'setUpstandOn', isOn: true },
      { type: 'setFinish', kind: 'wall', finishId: 'wall-cream-plaster' },
    ],
    sink: { mount: 'under', count: 2 },
    itemModelIds: ['cabinet-shaker', 'mirror-halo', 'mirror-halo', 'faucet-swan', 'faucet-swan'],
  },
  {
    id: 'powder-room',
    name: 'Powder room',
    shadeGroup: 'Terrazzo',
    topEdits: [
      ...FINISHED_ENDS,
      { type: 'setLength', valueMm: 750 },
      { type: 'setUpstandOn', isOn: true },
      { type: 'setFinish', kind: 'wall', finishId: 'wall-blush-tile' },
      { type: 'setFinish', kind: 'floor', finishId: 'floor-grey-terrazzo' },
    ],
    sink: { mount: 'under', count: 1 },
    itemModelIds: ['cabinet-sage', 'mirror-pill', 'faucet-arc'],
  },
];

function applyEdits(
  project: Project,
  edits: ProjectEdit[],
  collection: CollectionRecords,
): Project {
  return applyProjectEdits(project, edits, { collection, displayUnit: 'mm' }).project;
}

/** Takes the first model that fits without a warning, else the first that fits, else none. */
function addSinks(
  project: Project,
  { mount, count }: NonNullable<ProjectTemplate['sink']>,
  collection: CollectionRecords,
): Project {
  const candidates = getActiveRecords(collection.sinks)
    .filter(model => canSinkFit({ ...project, sinkCount: count }, model, mount))
    .map(model =>
      applyEdits(
        project,
        [
          { type: 'setSinkModel', sinkId: model.id, mount },
          { type: 'setSinkCount', count },
        ],
        collection,
      ),
    );
  const hasNoWarning = (candidate: Project): boolean =>
    listFitWarnings(candidate, { collection, displayUnit: 'mm' }).length === 0;
  return candidates.find(hasNoWarning) ?? candidates[0] ?? project;
}

export function createProjectFromTemplate(
  template: ProjectTemplate,
  input: NewProjectInput,
): Project {
  const { collection } = input;
  const shade = collection.shades.find(
    ({ active, group }) => active && group === template.shadeGroup,
  );
  const shadeEdits: ProjectEdit[] = shade ? [{ type: 'setShade', shadeId: shade.id }] : [];
  const top = applyEdits(createProject(input), [...shadeEdits, ...template.topEdits], collection);
  const topWithSinks = template.sink ? addSinks(top, template.sink, collection) : top;
  return applyEdits(
    topWithSinks,
    template.itemModelIds.map(modelId => ({ type: 'addItem', modelId })),
    collection,
  );
}
