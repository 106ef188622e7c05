import { findRecord } from '../collection';
import type { Project } from '../project';
import { applyItemEdit } from './itemEdits';
import { refitItems } from './refitItems';
import { applySinkEdit, refitSinks, reviseSinkModel, setSinkModel } from './sinkEdits';
import {
  setDepth,
  setEdgeSide,
  setLength,
  setOpening,
  setThickness,
  setUpstandHeight,
  setUpstandSide,
  setWallSide,
} from './topEdits';
import type { EditContext, EditResult, ItemEdit, ProjectEdit } from './types';

function applyCountertopEdit(
  project: Project,
  edit: Exclude<ProjectEdit, ItemEdit>,
  { collection, displayUnit }: EditContext,
): EditResult {
  const sinkModel = findRecord(collection.sinks, project.sinkId);
  const refitToLength = (resized: Project): EditResult =>
    sinkModel ? refitSinks(project, resized, sinkModel) : { project: resized };
  switch (edit.type) {
    case 'setLength':
      return refitToLength(setLength(project, edit.valueMm));
    case 'setOpening': {
      const walled = setOpening(project, edit.valueMm);
      const refitted = refitToLength(walled.project);
      const messages = [walled.message, refitted.message].filter(Boolean);
      return { ...refitted, message: messages.join(' ') || undefined };
    }
    case 'setDepth':
      return { project: setDepth(project, edit.valueMm) };
    case 'setThickness':
      return { project: setThickness(project, edit.valueMm) };
    case 'setWallSide':
      return setWallSide(project, edit.side, edit.isOn);
    case 'setEdgeSide':
      return setEdgeSide(project, edit.side, edit.isOn);
    case 'setEdgeProfile':
      return { project: { ...project, edgeProfileId: edit.edgeProfileId } };
    case 'setUpstandOn':
      return { project: { ...project, upstandOn: edit.isOn } };
    case 'setUpstandHeight':
      return { project: setUpstandHeight(project, edit.valueMm) };
    case 'setUpstandSide':
      return setUpstandSide(project, edit.side, edit.isOn);
    case 'setShade':
      return { project: { ...project, shadeId: edit.shadeId } };
    case 'setFinish':
      return {
        project: {
          ...project,
          [edit.kind === 'wall' ? 'wallFinishId' : 'floorFinishId']: edit.finishId,
        },
      };
    case 'setSinkModel':
      return setSinkModel(project, edit, collection);
    case 'reviseSinkModel':
      return reviseSinkModel(project, edit.sinkId, collection);
    default:
      return sinkModel ? applySinkEdit(project, sinkModel, edit, displayUnit) : { project };
  }
}

/** Applies one edit with all its consequences. A valid project always gives a valid one. */
export function applyProjectEdit(
  project: Project,
  edit: ProjectEdit,
  context: EditContext,
): EditResult {
  switch (edit.type) {
    case 'addItem':
    case 'removeItem':
    case 'moveItem':
    case 'setItemModel':
    case 'setCabinetWidth':
      return applyItemEdit(project, edit, context.collection);
    default: {
      const result = applyCountertopEdit(project, edit, context);
      return { ...result, project: refitItems(project, result.project, context.collection) };
    }
  }
}

/** Applies the edits in order. The message is the last one that an edit gave. */
export function applyProjectEdits(
  project: Project,
  edits: readonly ProjectEdit[],
  context: EditContext,
): EditResult {
  return edits.reduce<EditResult>(
    (previous, edit) => {
      const result = applyProjectEdit(previous.project, edit, context);
      return { project: result.project, message: result.message ?? previous.message };
    },
    { project },
  );
}
