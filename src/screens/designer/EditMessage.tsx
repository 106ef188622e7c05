import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineMessage } from '../../components/InlineMessage';
import { spacing } from '../../components/theme';
import { selectDesignMessage } from '../../store/designer/selectors';
import { useAppSelector } from '../../store/hooks';
import type { DesignProps } from './useDesign';

/** Explains the last edit's side effect, below the tab's content so that it never scrolls away. */
export function EditMessage({ projectId }: DesignProps): ReactNode {
  const message = useAppSelector(state => selectDesignMessage(state, projectId));
  return (
    message && (
      <View style={styles.message}>
        <InlineMessage message={message} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
