import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';
import { createThemedStyles } from './theme';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

function ErrorFallback({ onReset }: { onReset: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.fallback}>
      <EmptyState
        illustration="error"
        title="Something went wrong"
        message="This screen could not be shown. Your projects are safe."
        action={{ label: 'Back to Projects', onPress: onReset }}
      />
    </View>
  );
}

/** A reset mounts the children anew, so navigation starts again from its first screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  fallback: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
