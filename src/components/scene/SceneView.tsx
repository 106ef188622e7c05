import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFinish } from '../../domain/room/finishes';
import { radii } from '../theme';
import { SceneStage, type SceneContentProps } from './SceneStage';
import { useSettledSize } from './useSettledSize';

interface SceneViewProps extends SceneContentProps {
  /** The height that the status bar and floating buttons cover. */
  topInset: number;
}

/** The interactive scene. It fills its parent, and draws once it knows its size. */
export function SceneView({ topInset, ...contentProps }: SceneViewProps): ReactNode {
  const { width, height, handleLayout } = useSettledSize();
  // The rounded corners of the panel below overlap the scene.
  const viewport = useMemo(
    () => ({ width, height, topInset, bottomInset: radii.sheet }),
    [width, height, topInset],
  );
  const backgroundColor = getFinish('wall', contentProps.project.wallFinishId).colorHex;
  return (
    <View testID="scene" onLayout={handleLayout} style={[styles.scene, { backgroundColor }]}>
      {width > 0 && <SceneStage {...contentProps} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1, overflow: 'hidden' } });
