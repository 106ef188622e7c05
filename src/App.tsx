import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { HapticsProvider } from './components/HapticsProvider';
import { ImageUriProvider } from './components/ImageUriProvider';
import { ToastProvider } from './components/ToastProvider';
import { getAssetPath } from './domain/svg';
import { AppShell } from './screens/shell/AppShell';
import type { FileSystem, Services } from './services/types';
import { getCollectionImagePath } from './store/collection/paths';
import { selectInstalledCollection } from './store/collection/selectors';
import { createAppStore } from './store/createAppStore';
import { connectivityChanged, foregroundChanged } from './store/deviceSlice';
import { useAppSelector } from './store/hooks';
import { launchApp } from './store/launch/launchApp';

function InstalledImageProvider({
  files,
  children,
}: {
  files: FileSystem;
  children: ReactNode;
}): ReactNode {
  const version = useAppSelector(state => selectInstalledCollection(state).version);
  const getImageUri = useCallback(
    (imageReference: string) => {
      const assetPath = getAssetPath(imageReference);
      return assetPath
        ? files.getAssetUri(assetPath)
        : files.getUri(getCollectionImagePath(version, imageReference));
    },
    [files, version],
  );
  return <ImageUriProvider value={getImageUri}>{children}</ImageUriProvider>;
}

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
