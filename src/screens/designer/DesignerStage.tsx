import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { sizes, spacing } from '../../components/theme';
import { selectWarningSummary } from '../../store/designer/selectors';
import { useAppSelector } from '../../store/hooks';
import { DesignerHeader } from './DesignerHeader';
import { DesignScene, type DesignSceneProps } from './DesignScene';
import { WarningsButton } from './WarningsButton';

interface DesignerStageProps extends Omit<DesignSceneProps, 'topInset'> {
  /** The height at the bottom that the panel or the home bar covers. */
  bottomInset: number;
}

/** The scene with the controls that float over it. */
export function DesignerStage({ bottomInset, ...sceneProps }: DesignerStageProps): ReactNode {
  const { projectId } = sceneProps;
  const navigation = useNavigation();
  const warningSummary = useAppSelector(state => selectWarningSummary(state, projectId));
  const headerTop = useSafeAreaInsets().top + spacing.sm;
  const [hasRoomForControls, setHasRoomForControls] = useState(true);
  const minHeight = headerTop + sizes.touchTarget + bottomInset;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can measure 0.
    setHasRoomForControls(layout.height === 0 || layout.height >= minHeight);
  }

  return (
    <>
      <DesignScene
        {...sceneProps}
        isBottomCovered={warningSummary !== null}
        topInset={headerTop + sizes.touchTarget}
      />
      <View onLayout={handleLayout} style={styles.overlay}>
        <View
          style={[
            styles.controls,
            { paddingTop: headerTop, paddingBottom: bottomInset + spacing.sm },
            !hasRoomForControls && styles.hidden,
          ]}
        >
          <DesignerHeader projectId={projectId} />
          <View style={styles.bottomRow}>
            <IconButton
              variant="floating"
              icon={Maximize2}
              iconSize={18}
              label="Full screen"
              onPress={() => navigation.navigate('FullScene', { projectId })}
            />
            <WarningsButton projectId={projectId} summary={warningSummary} />
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  // Above a small phone's keyboard, the panel would cut the controls in half.
  hidden: { display: 'none' },
  controls: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  bottomRow: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
