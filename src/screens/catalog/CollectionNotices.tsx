import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { spacing } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { RecordChange } from '../../domain/collection';
import {
  selectAvailableVersion,
  selectCollectionUpdate,
  selectInstalledCollection,
  selectIsCollectionOffline,
  selectWasCollectionRestored,
} from '../../store/collection/selectors';
import {
  updateOutcomeDismissed,
  type CollectionUpdate,
  type UpdateFailureReason,
} from '../../store/collection/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { CollectionChangesSheet } from './CollectionChangesSheet';
import { UpdateProgress } from './UpdateProgress';
import { FAILURE_MESSAGES, summarizeChanges } from './updateText';

interface OutcomeProps {
  onDismiss: () => void;
}

function UpToDateBanner({ onDismiss }: OutcomeProps): ReactNode {
  const message = 'Your collection is up to date.';
  useAnnouncement(message);
  return <Banner icon={CircleCheck} message={message} onDismiss={onDismiss} />;
}

function UpdatedBanner({
  changes,
  onDismiss,
}: OutcomeProps & { changes: RecordChange[] }): ReactNode {
  const version = useAppSelector(state => selectInstalledCollection(state).version);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = `Updated to version ${version}`;
  const hasChanges = changes.length > 0;
  const action = { label: 'Details', onPress: () => setIsSheetOpen(true) };
  useAnnouncement(title);
  return (
    <>
      <Banner
        icon={CircleCheck}
        title={title}
        message={summarizeChanges(changes)}
        action={hasChanges ? action : undefined}
        onDismiss={hasChanges ? undefined : onDismiss}
      />
      {isSheetOpen && (
        <CollectionChangesSheet version={version} changes={changes} onClose={onDismiss} />
      )}
    </>
  );
}

function FailureBanner({
  reason,
  onDismiss,
}: OutcomeProps & { reason: UpdateFailureReason }): ReactNode {
  const isOffline = reason === 'serverUnavailable';
  return (
    <Banner
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? WifiOff : undefined}
      title={isOffline ? 'Offline' : 'Update failed'}
      message={`${FAILURE_MESSAGES[reason]} Your collection is unchanged.`}
      onDismiss={onDismiss}
    />
  );
}

function IdleNotice(): ReactNode {
  const wasRestored = useAppSelector(selectWasCollectionRestored);
  const availableVersion = useAppSelector(selectAvailableVersion);
  const isOffline = useAppSelector(selectIsCollectionOffline);
  if (wasRestored) {
    return (
      <Banner
        tone="warning"
        title="Your saved collection could not be read"
        message="Showing the one that came with the app. Update it for the latest prices."
      />
    );
  }
  return availableVersion === null || isOffline ? null : (
    <Banner icon={Sparkles} message={`Version ${availableVersion} is available.`} />
  );
}

function UpdateNotice({
  update,
  onDismiss,
}: OutcomeProps & { update: CollectionUpdate }): ReactNode {
  switch (update.status) {
    case 'idle':
      return <IdleNotice />;
    case 'running':
      return <UpdateProgress progress={update.progress} />;
    case 'upToDate':
      return <UpToDateBanner onDismiss={onDismiss} />;
    case 'updated':
      return <UpdatedBanner changes={update.changes} onDismiss={onDismiss} />;
    case 'failed':
      return <FailureBanner reason={update.reason} onDismiss={onDismiss} />;
  }
}

/** An update's availability, progress or outcome, and the Offline banner. */
export function CollectionNotices(): ReactNode {
  const dispatch = useAppDispatch();
  const update = useAppSelector(selectCollectionUpdate);
  const isOffline = useAppSelector(selectIsCollectionOffline);
  const doesUpdateShowConnection =
    update.status === 'running' ||
    (update.status === 'failed' && update.reason === 'serverUnavailable');
  return (
    <View style={styles.notices}>
      {isOffline && !doesUpdateShowConnection && (
        <Banner tone="warning" icon={WifiOff} message="Offline. Showing your saved collection." />
      )}
      <UpdateNotice update={update} onDismiss={() => dispatch(updateOutcomeDismissed())} />
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm } });
