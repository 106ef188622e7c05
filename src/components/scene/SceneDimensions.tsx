import type { ReactNode } from 'react';
import type { CollectionRecords } from '../../domain/collection';
import { formatLength, formatLengthValue, type DisplayUnit } from '../../domain/length';
import type { Project } from '../../domain/project';
import { clampToRange } from '../../domain/range';
import {
  BUTTON_ROW_HEIGHT,
  getLengthDimension,
  isViewportShort,
  listSinkOffsetDimensions,
  type Camera,
  type SceneFocus,
  type Viewport,
} from '../../domain/scene';
import { DimensionLine } from './DimensionLine';

/** The minimum distance from a label's centre to a side of the scene. */
const LABEL_MARGIN = 44;
const LABEL_HEIGHT = 24;

interface SceneDimensionsProps {
  project: Project;
  collection: CollectionRecords;
  displayUnit: DisplayUnit;
  focus: SceneFocus;
  isBottomCovered?: boolean;
  camera: Camera;
  viewport: Viewport;
}

export function SceneDimensions({
  project,
  collection,
  displayUnit,
  focus,
  isBottomCovered,
  camera,
  viewport,
}: SceneDimensionsProps): ReactNode {
  if (focus === 'size') {
    const labelBottom =
      getLengthDimension(project, true).y * camera.scale + camera.y + LABEL_HEIGHT;
    const clearsButtons =
      !isBottomCovered || labelBottom <= viewport.height - viewport.bottomInset - BUTTON_ROW_HEIGHT;
    const dimension = getLengthDimension(project, clearsButtons && !isViewportShort(viewport));
    return (
      <DimensionLine
        dimension={dimension}
        camera={camera}
        label={formatLength(dimension.valueMm, displayUnit)}
      />
    );
  }
  if (focus !== 'sink') {
    return null;
  }
  const labelRange = { min: LABEL_MARGIN, max: viewport.width - LABEL_MARGIN };
  return listSinkOffsetDimensions(project, collection).map((dimension, index) => {
    const centerX = ((dimension.left + dimension.right) / 2) * camera.scale + camera.x;
    return (
      <DimensionLine
        key={index}
        dimension={dimension}
        camera={camera}
        label={formatLengthValue(dimension.valueMm, displayUnit)}
        labelShift={clampToRange(centerX, labelRange) - centerX}
      />
    );
  });
}
