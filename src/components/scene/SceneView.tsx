import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { getFinish } from '../../domain/room/finishes';
import { radii } from '../theme';
import { SceneStage, type SceneContentProps } from './SceneStage';

interface SceneViewProps extends SceneContentProps {
  /** The height that the status bar and floating buttons cover. */
  topInset: number;
}

/** The interactive scene. It fills its parent, and draws once it knows its size. */
export function SceneView({ topInset, ...contentProps }: SceneViewProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A covered screen can measure 0. Keeping its last size keeps the scene mounted.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }, []);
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
