import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Spinner } from '../../components/Spinner';
import { createThemedStyles, useTheme } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { launchApp } from '../../store/launch/launchApp';
import { selectLaunchStatus } from '../../store/launch/slice';
import { Navigation } from '../navigation';
import { WriteFailureBanner } from './WriteFailureBanner';

/** Shows the launch's progress or failure, and then the screens. */
export function AppShell(): ReactNode {
  const dispatch = useAppDispatch();
  const isLoading = useAppSelector(state => selectLaunchStatus(state) === 'loading');
  const hasFailed = useAppSelector(state => selectLaunchStatus(state) === 'failed');
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <View style={styles.shell}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {isLoading && <Spinner label="Opening Vanitone" size="large" />}
      {hasFailed && (
        <EmptyState
          illustration="error"
          title="Vanitone could not open"
          message="Your projects are safe. Free up some storage on this device, then try again."
          action={{ label: 'Try again', onPress: () => dispatch(launchApp()) }}
        />
      )}
      {!isLoading && !hasFailed && <Navigation theme={navigationTheme} />}
      <WriteFailureBanner />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shell: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
