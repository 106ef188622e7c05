import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme';
import { GroupLabel } from './GroupLabel';

/** A wrapping row of chips or checkboxes, under an optional label. */
export function ControlGroup({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={label ? styles.labelledGroup : undefined}>
      {label && <GroupLabel>{label}</GroupLabel>}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelledGroup: { paddingTop: spacing.xs },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
