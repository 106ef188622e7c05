import type { ReactElement, ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { Parallax } from '../../domain/scene';
import { sceneStyles } from './sceneStyles';

/** The `xMm` of each layer during a drag, by key. Empty otherwise. */
export type DragPositions = SharedValue<Record<string, number>>;

interface MoverProps {
  layerKey: string;
  xMm: number;
  parallax: Parallax;
  dragPositions: DragPositions;
  children: ReactElement;
}

function UprightMover({
  layerKey,
  xMm,
  parallax: { scale },
  dragPositions,
  children,
}: MoverProps): ReactNode {
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: (dragPositions.get()[layerKey] ?? xMm) * scale }],
  }));
  return <Animated.View style={[sceneStyles.plane, style]}>{children}</Animated.View>;
}

/**
 * A shape on the top shears as it moves off centre. Android drops a view's skew, so the shear is
 * applied as its singular value decomposition: a rotation, a stretch and, in a second view, a rotation.
 */
function FlatMover({
  layerKey,
  xMm,
  parallax: { scale, shear },
  dragPositions,
  children,
}: MoverProps): ReactNode {
  const motion = useDerivedValue(() => {
    const shownXMm = dragPositions.get()[layerKey] ?? xMm;
    const shearFactor = shownXMm * shear;
    return {
      translateX: shownXMm * scale,
      stretch: (shearFactor + Math.sqrt(shearFactor * shearFactor + 4)) / 2,
    };
  });
  const outerStyle = useAnimatedStyle(() => {
    const { translateX, stretch } = motion.get();
    return {
      transform: [
        { translateX },
        { rotate: `${Math.atan(1 / stretch)}rad` },
        { scaleX: stretch },
        { scaleY: 1 / stretch },
      ],
    };
  });
  const innerStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-Math.atan(motion.get().stretch)}rad` }],
  }));
  return (
    <Animated.View style={[sceneStyles.plane, outerStyle]}>
      <Animated.View style={[sceneStyles.plane, innerStyle]}>{children}</Animated.View>
    </Animated.View>
  );
}

/** Moves its child to `xMm`, or to its dragged position, with transforms alone. */
export function LayerMover(props: MoverProps): ReactNode {
  return props.parallax.shear === 0 ? <UprightMover {...props} /> : <FlatMover {...props} />;
}
