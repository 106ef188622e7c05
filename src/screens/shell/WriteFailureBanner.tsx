import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { PinnedTextLimit } from '../../components/fontScale';
import { createThemedStyles, spacing } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasWriteFailure } from '../../store/persistence/slice';
import { flushWrites } from '../../store/persistence/thunks';

/** Stays below every screen, covering nothing, until the changes are stored. */
export function WriteFailureBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const hasWriteFailure = useAppSelector(selectHasWriteFailure);
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  if (!hasWriteFailure) {
    return null;
  }
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <PinnedTextLimit>
        <Banner
          tone="danger"
          title="Changes not saved yet"
          message="Keep Vanitone open and free up some storage."
          action={{ label: 'Retry', onPress: () => dispatch(flushWrites()) }}
        />
      </PinnedTextLimit>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingHorizontal: spacing.sm, backgroundColor: colors.dangerMuted },
}));
