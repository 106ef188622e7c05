import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { useIsLargeText } from '../../components/fontScale';
import { spacing } from '../../components/theme';
import { LiveTotal } from './LiveTotal';
import type { DesignProps } from './useDesign';

export function DesignerFooter({ projectId }: DesignProps): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  function openScreen(name: 'Estimate' | 'Drawing'): void {
    // Leaving the field commits its text, so the next screen shows the clamped value.
    Keyboard.dismiss();
    navigation.navigate(name, { projectId });
  }
  return (
    <ActionBar>
      <View style={styles.row}>
        <LiveTotal projectId={projectId} onPress={() => openScreen('Estimate')} />
        <Button
          label="Drawing"
          icon={isLargeText ? undefined : FileText}
          onPress={() => openScreen('Drawing')}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
