import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InlineMessage } from '../../components/InlineMessage';
import { ShadeSwatch } from '../../components/ShadeSwatch';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../components/theme';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import type { Shade } from '../../domain/collection';
import type { Project } from '../../domain/project';
import { useAppSelector } from '../../store/hooks';
import { selectProject } from '../../store/projects/selectors';
import { ShadeBrowser } from './ShadeBrowser';
import { useShadeChoice } from './useShadeChoice';

function CurrentShade({ shade, totalText }: { shade: Shade; totalText: string }): ReactElement {
  return (
    <View accessible style={styles.currentShade}>
      <ShadeSwatch shade={shade} size={40} radius={radii.small} />
      <View style={styles.currentName}>
        <Text variant="caption" tone={shade.active ? 'secondary' : 'warning'}>
          {shade.active ? 'Current shade' : 'Shade discontinued'}
        </Text>
        <Text variant="bodyStrong" numberOfLines={1}>
          {shade.name}
        </Text>
      </View>
      <View style={styles.total}>
        <Text variant="caption" tone="secondary" align="right">
          Project total
        </Text>
        <Text variant="bodyStrong" align="right">
          {totalText}
        </Text>
      </View>
    </View>
  );
}

function ShadePicker({ project }: { project: Project }): ReactElement {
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

const styles = StyleSheet.create({
  currentShade: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingBottom: spacing.xs,
  },
  currentName: { flexGrow: 1, flexBasis: 110 },
  total: { flexGrow: 1 },
});
