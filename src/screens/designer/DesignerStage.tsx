import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { sizes, spacing } from '../../components/theme';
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
  const headerTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <>
      <DesignScene {...sceneProps} topInset={headerTop + sizes.touchTarget} />
      <View
        style={[
          styles.controls,
          { paddingTop: headerTop, paddingBottom: bottomInset + spacing.sm },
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
          <WarningsButton projectId={projectId} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    inset: 0,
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
