import type { SinkModel, SinkMount } from '../collection';
import { clampToRange, type Range } from '../range';
import type { Project } from './schema';

/** The least stone between a sink's body and an end, or the next sink. */
export const SINK_MARGIN_MM = 50;
/** The least distance between two sinks' centrelines in the US plumbing code (30 in). */
export const CODE_SINK_SPACING_MM = 762;

const CUTOUT_DEPTH_MARGIN_MM = 40;
const VESSEL_DEPTH_MARGIN_MM = 20;
/** The automatic setback leaves this much behind the sink for a faucet, when the depth allows. */
const FAUCET_DECK_DEPTH_MM = 102;
const MAX_AUTOMATIC_SETBACK_MM = 90;

type SinkLayout = Pick<Project, 'lengthMm' | 'sinkCount' | 'sinkSpacingMm' | 'sinkLeftMm'>;
type SinkSpace = Pick<Project, 'lengthMm' | 'depthMm' | 'sinkCount'>;

/** `max` is below `min` when the sinks cannot fit at any spacing. */
export function getSinkSpacingRange(
  space: Pick<Project, 'lengthMm' | 'sinkCount'>,
  model: SinkModel,
): Range {
  const availableMm = space.lengthMm - 2 * SINK_MARGIN_MM - model.widthMm;
  return {
    min: model.widthMm + SINK_MARGIN_MM,
    max: Math.floor(availableMm / Math.max(1, space.sinkCount - 1)),
  };
}

/** Returns `sinkSpacingMm`, or the default spacing when that is null. */
export function getSinkSpacing(layout: SinkLayout, model: SinkModel): number {
  const preferredMm = Math.max(
    CODE_SINK_SPACING_MM,
    Math.floor(layout.lengthMm / layout.sinkCount),
  );
  return layout.sinkSpacingMm ?? clampToRange(preferredMm, getSinkSpacingRange(layout, model));
}

export function getSinkGroupWidth(layout: SinkLayout, model: SinkModel): number {
  return model.widthMm + (layout.sinkCount - 1) * getSinkSpacing(layout, model);
}

export function getSinkRightOffset(layout: SinkLayout, model: SinkModel): number {
  return layout.lengthMm - layout.sinkLeftMm - getSinkGroupWidth(layout, model);
}

/** The range of the left offset, and equally of the right one. */
export function getSinkOffsetRange(layout: SinkLayout, model: SinkModel): Range {
  return {
    min: SINK_MARGIN_MM,
    max: layout.lengthMm - getSinkGroupWidth(layout, model) - SINK_MARGIN_MM,
  };
}

export function getCenteredSinkOffset(layout: SinkLayout, model: SinkModel): number {
  return Math.floor((layout.lengthMm - getSinkGroupWidth(layout, model)) / 2);
}

/** Returns each sink's centreline, measured from the left end. */
export function getSinkCenters(layout: SinkLayout, model: SinkModel): number[] {
  const spacingMm = getSinkSpacing(layout, model);
  return Array.from(
    { length: layout.sinkCount },
    (_, index) => layout.sinkLeftMm + model.widthMm / 2 + index * spacingMm,
  );
}

/** Returns the smallest top that takes `sinkCount` sinks at their closest spacing. */
export function getMinimumTopSize(
  model: SinkModel,
  mount: SinkMount,
  sinkCount: number,
): Pick<Project, 'lengthMm' | 'depthMm'> {
  const bodyMarginMm = mount === 'vessel' ? VESSEL_DEPTH_MARGIN_MM : 0;
  return {
    lengthMm: sinkCount * (model.widthMm + SINK_MARGIN_MM) + SINK_MARGIN_MM,
    depthMm: Math.max(
      model.cutoutDepthMm + 2 * CUTOUT_DEPTH_MARGIN_MM,
      model.depthMm + 2 * bodyMarginMm,
    ),
  };
}

export function canSinkFit(space: SinkSpace, model: SinkModel, mount: SinkMount): boolean {
  const minimum = getMinimumTopSize(model, mount, space.sinkCount);
  return (
    model.mounts.includes(mount) &&
    space.lengthMm >= minimum.lengthMm &&
    space.depthMm >= minimum.depthMm
  );
}

/** Tells whether the margins hold at both ends and between the sinks. */
export function hasSinkMarginsAlongLength(layout: SinkLayout, model: SinkModel): boolean {
  return (
    getSinkSpacing(layout, model) >= getSinkSpacingRange(layout, model).min &&
    layout.sinkLeftMm >= SINK_MARGIN_MM &&
    getSinkRightOffset(layout, model) >= SINK_MARGIN_MM
  );
}

/** Tells whether the project's sinks fit where they are placed. */
export function isSinkPlacementValid(project: Project, model: SinkModel): boolean {
  return canSinkFit(project, model, project.sinkMount) && hasSinkMarginsAlongLength(project, model);
}

export function getSinkRim(model: SinkModel, mount: SinkMount): number {
  return mount === 'under' ? Math.ceil((model.depthMm - model.cutoutDepthMm) / 2) : 0;
}

/** Returns the depth of what shows on the top: an undermount's cutout or a vessel's bowl. */
export function getSinkOpeningDepth(model: SinkModel, mount: SinkMount): number {
  return mount === 'under' ? model.cutoutDepthMm : model.depthMm;
}

export function getSinkSetbackRange(depthMm: number, model: SinkModel, mount: SinkMount): Range {
  const min =
    mount === 'under'
      ? Math.max(CUTOUT_DEPTH_MARGIN_MM, getSinkRim(model, mount))
      : VESSEL_DEPTH_MARGIN_MM;
  return { min, max: Math.max(min, depthMm - getSinkOpeningDepth(model, mount) - min) };
}

/** Returns the distance from the front edge to the cutout or bowl. */
export function getSinkSetback(project: Project, model: SinkModel): number {
  const remainingDepthMm = project.depthMm - getSinkOpeningDepth(model, project.sinkMount);
  const automaticMm = Math.min(MAX_AUTOMATIC_SETBACK_MM, remainingDepthMm - FAUCET_DECK_DEPTH_MM);
  return clampToRange(
    project.sinkFrontSetbackMm ?? automaticMm,
    getSinkSetbackRange(project.depthMm, model, project.sinkMount),
  );
}
