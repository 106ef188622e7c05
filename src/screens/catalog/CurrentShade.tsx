import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShadeSwatch } from '../../components/ShadeSwatch';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../components/theme';
import type { Shade } from '../../domain/collection';

export function CurrentShade({ shade, totalText }: { shade: Shade; totalText: string }): ReactNode {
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
