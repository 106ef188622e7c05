import { findRecord, type CollectionRecords, type SinkModel } from '../collection';
import { formatLength, type DisplayUnit } from '../length';
import {
  canSinkFit,
  getCenteredSinkOffset,
  getSinkGroupWidth,
  getSinkOffsetRange,
  getSinkRightOffset,
  getSinkSetbackRange,
  getSinkSpacing,
  getSinkSpacingRange,
  hasSinkMarginsAlongLength,
  isSinkPlacementValid,
  MOUNT_LABELS,
  SINK_COUNT_RANGE,
  SINK_DOES_NOT_FIT_MESSAGE,
  SINK_MARGIN_MM,
  type EndSide,
  type Project,
} from '../project';
import { clampToRange, roundIntoRange } from '../range';
import type { EditResult, SinkEdit, SinkModelEdit } from './types';

function centerSinks(project: Project, model: SinkModel): Project {
  return { ...project, sinkLeftMm: getCenteredSinkOffset(project, model) };
}

/** An odd remainder can be on either side, since a mirrored project swaps the offsets. */
export function areSinksCentered(project: Project, model: SinkModel): boolean {
  return Math.abs(project.sinkLeftMm - getSinkRightOffset(project, model)) <= 1;
}

/** Centres the group at its default spacing. */
function resetSinkLayout(project: Project, model: SinkModel): Project {
  const spacingMm = getSinkSpacing({ ...project, sinkSpacingMm: null }, model);
  return centerSinks(
    { ...project, sinkSpacingMm: project.sinkCount > 1 ? spacingMm : null },
    model,
  );
}

export function setSinkModel(
  project: Project,
  edit: SinkModelEdit,
  collection: CollectionRecords,
): EditResult {
  if (edit.sinkId === null) {
    return {
      project: {
        ...project,
        sinkId: null,
        sinkCount: 1,
        sinkSpacingMm: null,
        sinkFrontSetbackMm: null,
      },
    };
  }
  const model = findRecord(collection.sinks, edit.sinkId);
  const sinkMount = [edit.mount ?? project.sinkMount, ...(model?.mounts ?? [])].find(
    mount => model && canSinkFit(project, model, mount),
  );
  if (!model || !sinkMount) {
    return { project, message: SINK_DOES_NOT_FIT_MESSAGE };
  }
  const isUnchanged = model.id === project.sinkId && sinkMount === project.sinkMount;
  if (isUnchanged && isSinkPlacementValid(project, model)) {
    return { project };
  }
  return {
    project: resetSinkLayout(
      { ...project, sinkId: model.id, sinkMount, sinkFrontSetbackMm: null },
      model,
    ),
  };
}

/**
 * Replaces the model with a corrected copy of it, and keeps the position where the margins hold. It
 * takes a copy that does not fit too: the project is then blocked, not cut to the earlier sizes.
 */
export function reviseSinkModel(
  project: Project,
  sinkId: string,
  collection: CollectionRecords,
): EditResult {
  const previousModel = findRecord(collection.sinks, project.sinkId);
  const model = findRecord(collection.sinks, sinkId);
  const sinkMount = model?.mounts.find(mount => mount === project.sinkMount) ?? model?.mounts[0];
  if (!previousModel || !model || !sinkMount) {
    return { project };
  }
  const sinkFrontSetbackMm = sinkMount === project.sinkMount ? project.sinkFrontSetbackMm : null;
  const revised = { ...project, sinkId, sinkMount, sinkFrontSetbackMm };
  if (model.widthMm === previousModel.widthMm) {
    return { project: revised };
  }
  const placed = areSinksCentered(project, previousModel) ? centerSinks(revised, model) : revised;
  return hasSinkMarginsAlongLength(placed, model)
    ? { project: placed }
    : {
        project: resetSinkLayout(revised, model),
        message: 'The sink was centred for its new width.',
      };
}

function setSinkOffset(
  project: Project,
  model: SinkModel,
  side: EndSide,
  valueMm: number,
  unit: DisplayUnit,
): EditResult {
  const requestedMm = Math.round(valueMm);
  const offsetMm = clampToRange(requestedMm, getSinkOffsetRange(project, model));
  const oppositeOffsetMm = project.lengthMm - getSinkGroupWidth(project, model) - offsetMm;
  return {
    project: { ...project, sinkLeftMm: side === 'left' ? offsetMm : oppositeOffsetMm },
    message:
      offsetMm === requestedMm
        ? undefined
        : `A sink needs ${formatLength(SINK_MARGIN_MM, unit)} of stone on each side.`,
  };
}

/** Spreads the sinks about the group's centre, and shifts the group where a margin needs it. */
function setSinkSpacing(project: Project, model: SinkModel, valueMm: number): Project {
  if (project.sinkCount === 1) {
    return project;
  }
  const spaced = {
    ...project,
    sinkSpacingMm: roundIntoRange(valueMm, getSinkSpacingRange(project, model)),
  };
  if (areSinksCentered(project, model)) {
    return centerSinks(spaced, model);
  }
  const growthMm = getSinkGroupWidth(spaced, model) - getSinkGroupWidth(project, model);
  const sinkLeftMm = Math.floor(project.sinkLeftMm - growthMm / 2);
  return { ...spaced, sinkLeftMm: clampToRange(sinkLeftMm, getSinkOffsetRange(spaced, model)) };
}

export function applySinkEdit(
  project: Project,
  model: SinkModel,
  edit: SinkEdit,
  unit: DisplayUnit,
): EditResult {
  switch (edit.type) {
    case 'setSinkMount':
      return model.mounts.includes(edit.mount)
        ? {
            project: {
              ...project,
              sinkMount: edit.mount,
              sinkFrontSetbackMm:
                edit.mount === project.sinkMount ? project.sinkFrontSetbackMm : null,
            },
          }
        : {
            project,
            message: `${model.name} has no ${MOUNT_LABELS[edit.mount].toLowerCase()} version.`,
          };
    case 'setSinkOffset':
      return setSinkOffset(project, model, edit.side, edit.valueMm, unit);
    case 'centerSinks':
      return { project: centerSinks(project, model) };
    case 'setSinkCount':
      return {
        project: resetSinkLayout(
          { ...project, sinkCount: clampToRange(edit.count, SINK_COUNT_RANGE) },
          model,
        ),
      };
    case 'setSinkSpacing':
      return { project: setSinkSpacing(project, model, edit.valueMm) };
    case 'setSinkSetback': {
      const range = getSinkSetbackRange(project.depthMm, model, project.sinkMount);
      const sinkFrontSetbackMm = edit.valueMm === null ? null : roundIntoRange(edit.valueMm, range);
      return { project: { ...project, sinkFrontSetbackMm } };
    }
    case 'setFaucetHolePattern':
      return { project: { ...project, faucetHolePattern: edit.pattern } };
  }
}

/**
 * Follows a change of length. A centred group stays centred. Any other keeps its left offset while
 * both margins hold, and is then centred. Only a group that is still too wide loses spacing.
 */
export function refitSinks(previous: Project, resized: Project, model: SinkModel): EditResult {
  const wasCentered = areSinksCentered(previous, model);
  const hasMargins =
    resized.sinkLeftMm >= SINK_MARGIN_MM && getSinkRightOffset(resized, model) >= SINK_MARGIN_MM;
  if (resized.lengthMm === previous.lengthMm || (hasMargins && !wasCentered)) {
    return { project: resized };
  }
  const sinkSpacingMm =
    resized.sinkSpacingMm &&
    clampToRange(resized.sinkSpacingMm, getSinkSpacingRange(resized, model));
  const project = centerSinks({ ...resized, sinkSpacingMm }, model);
  if (!isSinkPlacementValid(project, model)) {
    return { project };
  }
  if (sinkSpacingMm !== resized.sinkSpacingMm) {
    return { project, message: 'The sinks were moved closer together to fit.' };
  }
  return {
    project,
    message: wasCentered ? undefined : 'The sink was centred to fit the new length.',
  };
}
