import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { Spinner } from '../../components/Spinner';
import { StackScreen } from '../../components/StackScreen';
import { createThemedStyles, radii, spacing } from '../../components/theme';
import { useAppSelector } from '../../store/hooks';
import { selectIsFullyLoaded } from '../../store/launch/slice';
import { selectSortedSends } from '../../store/outbox/selectors';
import { SendRow } from './SendRow';

export function SendHistoryScreen(_props: StaticScreenProps<undefined>): ReactNode {
  const navigation = useNavigation();
  const sends = useAppSelector(selectSortedSends);
  const isFullyLoaded = useAppSelector(selectIsFullyLoaded);
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  if (!isFullyLoaded || sends.length === 0) {
    return (
      <StackScreen title="Send history" onBack={navigation.goBack}>
        {isFullyLoaded ? (
          <EmptyState
            illustration="sends"
            title="No emails yet"
            message="Open a project’s drawing and tap Send by email. Its status will show here."
            action={{
              label: 'Go to Projects',
              onPress: () => navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true }),
            }}
          />
        ) : (
          <Spinner label="Loading emails" fill />
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Send history" onBack={navigation.goBack} scrollable={false}>
      <FlashList
        data={sends}
        keyExtractor={send => send.id}
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === sends.length - 1 && styles.lastRow,
            ]}
          >
            {index > 0 && <Divider />}
            <SendRow send={item} showTitle />
          </View>
        )}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      />
    </StackScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
