import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InlineMessage } from '../../components/InlineMessage';
import { StackScreen } from '../../components/StackScreen';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import type { Project } from '../../domain/project';
import { useAppSelector } from '../../store/hooks';
import { selectProject } from '../../store/projects/selectors';
import { CurrentShade } from './CurrentShade';
import { ShadeBrowser } from './ShadeBrowser';
import { useShadeChoice } from './useShadeChoice';

function ShadePicker({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { currentShade, blockingMessage, formatShadeTotal, applyShade } = useShadeChoice(project);
  const isKeyboardVisible = useIsKeyboardVisible();
  const selectedIds = useMemo(() => [project.shadeId], [project.shadeId]);
  return (
    <StackScreen
      title="Choose a shade"
      onBack={navigation.goBack}
      header={
        <>
          {currentShade && !isKeyboardVisible && (
            <CurrentShade shade={currentShade} totalText={formatShadeTotal(currentShade)} />
          )}
          <InlineMessage message={blockingMessage} />
        </>
      }
      scrollable={false}
      wide
    >
      <ShadeBrowser
        cellRole="radio"
        selectedIds={selectedIds}
        formatTotal={formatShadeTotal}
        onPressShade={applyShade}
        bottomInset={insets.bottom}
      />
    </StackScreen>
  );
}

export function ShadePickerScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const project = useAppSelector(state => selectProject(state, route.params.projectId));
  return project && <ShadePicker project={project} />;
}
