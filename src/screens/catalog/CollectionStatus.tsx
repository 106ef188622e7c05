import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useIsLargeText } from '../../components/fontScale';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { formatDate } from '../../domain/dates';
import {
  selectCollectionUpdate,
  selectInstalledCollection,
} from '../../store/collection/selectors';
import { updateCollection } from '../../store/collection/updateCollection';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { CollectionNotices } from './CollectionNotices';

/** The installed version and its date, the update button and the notices. */
export function CollectionStatus(): ReactNode {
  const dispatch = useAppDispatch();
  const { version, publishedAt } = useAppSelector(selectInstalledCollection);
  const isUpdating = useAppSelector(state => selectCollectionUpdate(state).status === 'running');
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.status}>
      <View style={styles.versionRow}>
        <Text variant="caption" tone="secondary">
          Version {version} · {formatDate(publishedAt)}
        </Text>
        <Button
          label="Update collection"
          variant="text"
          size="compact"
          icon={RefreshCw}
          loading={isUpdating}
          onPress={() => dispatch(updateCollection())}
        />
      </View>
      <CollectionNotices />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's touch target already sets the row apart from the title, unless large text wraps it.
  status: { marginTop: -spacing.screen },
  versionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
