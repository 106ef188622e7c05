import { useCallback, type ComponentProps, type ReactNode } from 'react';
import { SceneView } from '../../components/scene/SceneView';
import { selectEditContext } from '../../store/designer/selectors';
import { useAppSelector } from '../../store/hooks';
import { useDesign, useEditDesign, type DesignProps } from './useDesign';

export type DesignSceneProps = DesignProps &
  Pick<
    ComponentProps<typeof SceneView>,
    'focus' | 'topInset' | 'isBottomCovered' | 'selectedItemId' | 'onSelectItem'
  >;

/** Connects the scene to the store, so that an edit re-renders nothing around it. */
export function DesignScene({ projectId, ...viewProps }: DesignSceneProps): ReactNode {
  const project = useDesign(projectId);
  const { collection, displayUnit } = useAppSelector(selectEditContext);
  const editDesign = useEditDesign(projectId);
  const { onSelectItem } = viewProps;
  const moveItem = useCallback(
    (itemId: string, xMm: number) => editDesign({ type: 'moveItem', itemId, xMm }),
    [editDesign],
  );
  const moveSinks = useCallback(
    (valueMm: number) => editDesign({ type: 'setSinkOffset', side: 'left', valueMm }),
    [editDesign],
  );
  const removeItem = useCallback(
    (itemId: string) => {
      editDesign({ type: 'removeItem', itemId });
      onSelectItem(null);
    },
    [editDesign, onSelectItem],
  );
  return (
    <SceneView
      {...viewProps}
      project={project}
      collection={collection}
      displayUnit={displayUnit}
      onMoveItem={moveItem}
      onMoveSinks={moveSinks}
      onRemoveItem={removeItem}
    />
  );
}
