import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { growBox, roundBoxOut, uniteBoxes } from '../../domain/boxes';
import { formatLength, type DisplayUnit } from '../../domain/length';
import type { Project } from '../../domain/project';
import {
  describeItem,
  hasTarget,
  mapBoxToViewport,
  moveBoxWithLayer,
  type Camera,
  type SceneLayer,
} from '../../domain/scene';
import { sizes } from '../theme';

/** Frames are rounded, so that a small change of size needs no layout. */
const FRAME_STEP = 16;
const SINK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ITEM_ACTIONS = [...SINK_ACTIONS, { name: 'activate' }, { name: 'remove', label: 'Remove' }];

/** `itemId` is null for the sinks. */
type TargetActionHandler = (itemId: string | null, actionName: string) => void;

interface AdjustableTargetProps {
  itemId: string | null;
  label: string;
  valueText: string;
  x: number;
  y: number;
  width: number;
  height: number;
  onAction: TargetActionHandler;
}

const AdjustableTarget = memo(function AdjustableTargetView({
  itemId,
  label,
  valueText,
  x,
  y,
  width,
  height,
  onAction,
}: AdjustableTargetProps) {
  return (
    <View
      accessible
      // iOS gives the swipe-to-adjust trait to this role alone, and not to `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={itemId === null ? SINK_ACTIONS : ITEM_ACTIONS}
      onAccessibilityAction={(event: AccessibilityActionEvent) =>
        onAction(itemId, event.nativeEvent.actionName)
      }
      style={[styles.target, { left: x, top: y, width, height }]}
    />
  );
});

function describePosition(xMm: number, displayUnit: DisplayUnit): string {
  return xMm === 0
    ? 'Centred'
    : `${formatLength(Math.abs(xMm), displayUnit)} ${xMm < 0 ? 'left' : 'right'} of centre`;
}

interface AdjustableTargetsProps {
  project: Project;
  layers: SceneLayer[];
  camera: Camera;
  displayUnit: DisplayUnit;
  onAction: TargetActionHandler;
}

/** Gives a screen reader one element for the sinks and one for each item. */
export function AdjustableTargets({
  project,
  layers,
  camera,
  displayUnit,
  onAction,
}: AdjustableTargetsProps): ReactNode {
  const targetLayers = layers.filter(hasTarget);
  const targets = [
    {
      itemId: null,
      label: project.sinkCount > 1 ? 'Sinks' : 'Sink',
      valueText: `${formatLength(project.sinkLeftMm, displayUnit)} from the left edge`,
    },
    ...project.placedItems.map(item => ({
      itemId: item.id,
      label: describeItem(item),
      valueText: describePosition(item.xMm, displayUnit),
    })),
  ];
  return targets.map(target => {
    const boxes = targetLayers
      .filter(layer => layer.target.itemId === target.itemId)
      .map(layer => moveBoxWithLayer(layer.target.frame, layer));
    if (boxes.length === 0) {
      return null;
    }
    const frame = roundBoxOut(
      growBox(mapBoxToViewport(uniteBoxes(boxes), camera), sizes.touchTarget),
      FRAME_STEP,
    );
    return (
      <AdjustableTarget key={target.itemId ?? 'sinks'} {...target} {...frame} onAction={onAction} />
    );
  });
}

const styles = StyleSheet.create({ target: { position: 'absolute' } });
