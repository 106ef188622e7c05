import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { HapticsProvider } from './components/HapticsProvider';
import { ToastProvider } from './components/ToastProvider';
import { AppShell } from './screens/shell/AppShell';
import { InstalledImageProvider } from './screens/shell/InstalledImageProvider';
import type { Services } from './services/types';
import { createAppStore } from './store/createAppStore';
import { connectivityChanged, foregroundChanged } from './store/deviceSlice';
import { launchApp } from './store/launch/launchApp';

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    void store.dispatch(launchApp());
    const unsubscribeConnectivity = services.connectivity.subscribe(isOnline =>
      store.dispatch(connectivityChanged(isOnline)),
    );
    const appStateSubscription = AppState.addEventListener('change', state =>
      store.dispatch(foregroundChanged(state === 'active')),
    );
    return () => {
      unsubscribeConnectivity();
      appStateSubscription.remove();
    };
  }, [services, store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={store}>
            <HapticsProvider value={services.haptics}>
              <InstalledImageProvider files={services.files}>
                <ErrorBoundary onError={error => services.errorReporter.reportError(error)}>
                  <ToastProvider>
                    <AppShell />
                  </ToastProvider>
                </ErrorBoundary>
              </InstalledImageProvider>
            </HapticsProvider>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
