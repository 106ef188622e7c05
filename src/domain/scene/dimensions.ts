import { findRecord, type CollectionRecords } from '../collection';
import { getSinkRightOffset, isSinkPlacementValid, type Project } from '../project';
import { getDepthScale, projectHeight, TOP_HEIGHT_MM } from './projection';

/** A horizontal dimension line in scene coordinates, at the depth of the top's front edge. */
export interface SceneDimension {
  valueMm: number;
  left: number;
  right: number;
  /** The lower edge of what is measured. The line is shown just below it. */
  y: number;
}

function createDimension(
  project: Project,
  startMm: number,
  valueMm: number,
  heightMm: number,
): SceneDimension {
  const scale = getDepthScale(project.depthMm);
  const left = (startMm - project.lengthMm / 2) * scale;
  return {
    valueMm,
    left,
    right: left + valueMm * scale,
    y: projectHeight(heightMm, project.depthMm),
  };
}

/** The length is shown below a wall-hung cabinet when `clearsCabinet`, else below the front edge. */
export function getLengthDimension(project: Project, clearsCabinet: boolean): SceneDimension {
  const cabinetBottomsMm = project.placedItems
    .filter(item => clearsCabinet && item.kind === 'cabinet')
    .map(item => TOP_HEIGHT_MM + item.yMm)
    .filter(bottomMm => bottomMm > 0);
  const heightMm = Math.min(TOP_HEIGHT_MM - project.thicknessMm, ...cabinetBottomsMm);
  return createDimension(project, 0, project.lengthMm, heightMm);
}

/** Returns the left and the right offset, or none without a sink that fits. */
export function listSinkOffsetDimensions(
  project: Project,
  collection: CollectionRecords,
): SceneDimension[] {
  const model = findRecord(collection.sinks, project.sinkId);
  if (!model || !isSinkPlacementValid(project, model)) {
    return [];
  }
  const undersideMm = TOP_HEIGHT_MM - project.thicknessMm;
  const rightOffsetMm = getSinkRightOffset(project, model);
  return [
    createDimension(project, 0, project.sinkLeftMm, undersideMm),
    createDimension(project, project.lengthMm - rightOffsetMm, rightOffsetMm, undersideMm),
  ];
}
