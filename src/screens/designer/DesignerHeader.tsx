import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles, radii, shadows, spacing } from '../../components/theme';
import { selectCanRedo, selectCanUndo } from '../../store/designer/selectors';
import { editRedone, editUndone } from '../../store/designer/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { FloatingPill } from './FloatingPill';
import { useDesignField, type DesignProps } from './useDesign';

export function DesignerHeader({ projectId }: DesignProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const name = useDesignField(projectId, 'name');
  const canUndo = useAppSelector(state => selectCanUndo(state, projectId));
  const canRedo = useAppSelector(state => selectCanRedo(state, projectId));
  return (
    <View style={styles.header}>
      <FloatingPill
        icon={ChevronLeft}
        label={name}
        aria-label={`Back from ${name}`}
        onPress={navigation.goBack}
      />
      <View style={styles.history}>
        <IconButton
          icon={Undo2}
          iconSize={20}
          label="Undo"
          disabled={!canUndo}
          onPress={() => dispatch(editUndone(projectId))}
        />
        <IconButton
          icon={Redo2}
          iconSize={20}
          label="Redo"
          disabled={!canRedo}
          onPress={() => dispatch(editRedone(projectId))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  history: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceFloating,
    boxShadow: shadows.floating,
  },
}));
